import pytest

from tests.interventions.support import STEPS, format_hours_ago, grant_module, push_edit
from tests.support import build_create, build_delete


def push_new_work(device, equipment, **payload):
    entry = build_create("interventions", title="Leak", equipmentId=equipment["id"], **payload)
    return device.push_one(entry)


def test_a_technician_cannot_create_work_outside_their_sites(plant, north_technician):
    assert push_new_work(north_technician, plant.south_fan)["error"]["code"] == "forbidden"


def test_a_technician_cannot_create_work_for_a_colleague(plant, technician, colleague):
    result = push_new_work(technician, plant.north_pump, assigneeIds=[colleague.user_id])

    assert result["error"]["code"] == "forbidden"


def test_a_technician_cannot_take_work_outside_their_sites(plant, north_technician):
    work = plant.add_intervention(equipment=plant.south_fan)

    result = push_edit(north_technician, work, assigneeIds=[north_technician.user_id])

    assert result["error"]["code"] == "forbidden"


def test_an_assignee_hands_work_over(technician, colleague, work):
    assert push_edit(technician, work, assigneeIds=[colleague.user_id])["status"] == "ok"


def test_a_technician_cannot_remove_a_colleague(colleague, work):
    assert push_edit(colleague, work, assigneeIds=[])["error"]["code"] == "forbidden"


@pytest.mark.parametrize(
    "payload",
    [
        {"status": "in_progress"},
        {"report": "Fixed."},
        {"failureCause": "wear"},
        {"signerName": "Sam"},
        {"title": "Other"},
    ],
    ids=", ".join,
)
def test_a_technician_cannot_change_a_colleagues_work(colleague, work, payload):
    assert push_edit(colleague, work, **payload)["error"]["code"] == "forbidden"


@pytest.mark.parametrize("payload", [{"steps": []}, {"questionnaireId": None}], ids=", ".join)
def test_an_assignee_cannot_change_what_the_work_requires(plant, technician, payload):
    work = plant.add_intervention(technician, steps=STEPS)

    assert push_edit(technician, work, **payload)["error"]["code"] == "forbidden"


def test_a_planning_grant_moves_assignees_and_dates(manager, colleague, work):
    grant_module(manager, colleague, "planning")

    result = push_edit(colleague, work, assigneeIds=[], plannedStart=format_hours_ago(-24))

    assert result["status"] == "ok"


@pytest.mark.parametrize("payload", [{"dueDate": "2026-11-01"}, {"missedCount": 2}], ids=", ".join)
def test_a_technician_cannot_create_a_preventive_occurrence(plant, technician, payload):
    assert push_new_work(technician, plant.north_pump, **payload)["error"]["code"] == "forbidden"


def test_a_preventives_grant_creates_an_occurrence(plant, manager, technician):
    grant_module(manager, technician, "preventives")

    assert push_new_work(technician, plant.north_pump, dueDate="2026-11-01")["status"] == "ok"


def test_the_due_date_of_an_occurrence_never_changes(plant, manager):
    work = plant.add_intervention(dueDate="2026-11-01")

    assert push_edit(manager, work, dueDate="2026-12-01")["error"]["code"] == "invalid_payload"


def test_a_technician_deletes_their_own_request(plant, technician):
    work = push_new_work(technician, plant.north_pump)["record"]

    assert technician.push_one(build_delete("interventions", work))["status"] == "ok"


def test_an_assignee_cannot_delete_a_managers_work(technician, work):
    assert technician.push_one(build_delete("interventions", work))["error"]["code"] == "forbidden"


def test_done_work_cannot_be_deleted(manager, done_work):
    result = manager.push_one(build_delete("interventions", done_work))

    assert result["error"]["code"] == "work_locked"


def test_assignment_shows_work_outside_a_technicians_sites(plant, manager, north_technician):
    work = plant.add_intervention(equipment=plant.south_fan)
    north_technician.pull()

    manager.update("interventions", work, assigneeIds=[north_technician.user_id])

    records = north_technician.pull()
    assert work["id"] in records["interventions"]
    assert plant.south_fan["id"] in records["equipment"]


def test_unassignment_hides_work_outside_a_technicians_sites(plant, manager, north_technician):
    work = plant.add_intervention(north_technician, equipment=plant.south_fan)
    north_technician.pull()

    manager.update("interventions", work, assigneeIds=[])

    assert north_technician.pull_list("interventions") == []
