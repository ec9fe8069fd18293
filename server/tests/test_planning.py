"""Rights and visibility of absences and working hours."""

from datetime import timedelta

import pytest

from rivetlog.clock import get_current_time
from tests.support import build_create, build_delete, build_update

DAYS = {"start": "2027-01-11", "end": "2027-01-13"}


@pytest.fixture
def absence(manager, technician):
    return manager.create("absences", userId=technician.user_id, **DAYS)


def grant_planning(manager, device, right):
    until = (get_current_time() + timedelta(days=1)).isoformat()
    manager.create(
        "accessGrants", toUserId=device.user_id, scope="planning", right=right, until=until
    )


def test_a_technician_receives_their_own_absence(technician, absence):
    assert technician.pull_list("absences") == [absence]


def test_a_colleagues_absence_is_neither_sent_nor_named(manager, technician, north_technician):
    north_technician.pull()
    manager.create("absences", userId=technician.user_id, **DAYS)

    page = north_technician.pull_page()

    assert not page["changes"].get("absences")
    assert "absences" not in page["removedIds"]


def test_a_view_grant_shows_every_absence(manager, north_technician, absence):
    grant_planning(manager, north_technician, "view")

    assert north_technician.pull_list("absences") == [absence]


def test_a_technician_cannot_write_their_own_absences(technician, absence):
    results = technician.push(
        build_create("absences", userId=technician.user_id, **DAYS),
        build_update("absences", absence, end="2027-02-01"),
        build_delete("absences", absence),
    )

    assert [result["error"]["code"] for result in results] == ["forbidden"] * 3


@pytest.mark.parametrize(("right", "expected_status"), [("view", "rejected"), ("use", "ok")])
def test_only_a_use_grant_lets_a_technician_add_absences(
    manager, technician, right, expected_status
):
    grant_planning(manager, technician, right)

    result = technician.push_one(build_create("absences", userId=manager.user_id, **DAYS))

    assert result["status"] == expected_status


def test_a_use_grant_lets_a_technician_set_hours(manager, technician, north_technician):
    grant_planning(manager, technician, "use")
    colleague = technician.pull()["users"][north_technician.user_id]

    assert technician.update("users", colleague, weeklyHours=28)["weeklyHours"] == 28


def test_an_absence_cannot_end_before_it_starts(manager, absence):
    result = manager.push_one(build_update("absences", absence, end="2027-01-10"))

    assert result["error"]["code"] == "invalid_payload"


def test_an_absence_cannot_move_to_another_user(manager, absence):
    result = manager.push_one(build_update("absences", absence, userId=manager.user_id))

    assert result["error"]["code"] == "invalid_payload"


def test_the_dates_of_an_absence_lose_a_conflict_together(manager, absence):
    manager.update("absences", absence, end="2027-01-11")

    result = manager.push_one(
        build_update("absences", absence, start="2027-01-12", end="2027-01-13")
    )

    assert result["conflictFields"] == ["end", "start"]
