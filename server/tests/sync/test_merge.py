from uuid import uuid4

import pytest

from rivetlog.sync.merge import merge_members
from tests.support import build_create, build_delete, build_entry, build_update


def test_edits_to_different_fields_both_apply(plant, manager, technician):
    manager.update("equipment", plant.north_pump, name="Feed pump")

    record = technician.update("equipment", plant.north_pump, code="PMP-1")

    assert (record["name"], record["code"]) == ("Feed pump", "PMP-1")


def test_the_same_new_value_is_no_conflict(plant, manager, technician):
    first = manager.update("equipment", plant.north_pump, name="Feed pump")

    assert technician.update("equipment", plant.north_pump, name="Feed pump") == first


def test_on_overlap_the_server_wins_and_the_other_fields_apply(plant, manager, technician):
    manager.update("equipment", plant.north_pump, name="Theirs")

    result = technician.push_one(build_update("equipment", plant.north_pump, name="Mine", code="P"))

    assert (result["status"], result["conflictFields"]) == ("conflict", ["name"])
    assert (result["record"]["name"], result["record"]["code"]) == ("Theirs", "P")


def test_a_value_that_lost_is_kept_in_the_history(plant, manager, technician):
    work = plant.add_intervention(technician)
    manager.update("interventions", work, report="Theirs")

    technician.push(build_update("interventions", work, report="Mine"))

    lost_values = [activity["lostValues"] for activity in manager.pull_list("activities")]
    assert {"report": "Mine"} in lost_values


def test_a_base_that_the_server_normalised_still_matches(plant, manager):
    manager.update("equipment", plant.north_pump, name=" Padded ")

    record = manager.update("equipment", plant.north_pump | {"name": " Padded "}, name="Second")

    assert record["name"] == "Second"


@pytest.mark.parametrize(("base_rev", "expected_status"), [(2, "ok"), (1, "conflict")])
def test_without_base_values_the_revision_decides(plant, manager, base_rev, expected_status):
    manager.update("equipment", plant.north_pump, name="Second")

    entry = build_entry("equipment", plant.north_pump["id"], {"name": "Third"}, base_rev=base_rev)

    assert manager.push_one(entry)["status"] == expected_status


def test_grouped_fields_lose_together(plant, manager):
    site = manager.update("locations", plant.north_site, lat=1, lng=1)
    manager.update("locations", site, lat=2)

    result = manager.push_one(build_update("locations", site, lat=1, lng=3))

    assert result["conflictFields"] == ["lat", "lng"]


@pytest.mark.parametrize(
    ("current", "base", "new", "expected"),
    [
        (["a"], [], ["b"], ["a", "b"]),
        (["a", "b"], ["a"], [], ["b"]),
        ([], ["a"], ["a", "b"], ["b"]),
        (["a"], [], ["a"], ["a"]),
    ],
    ids=[
        "both add",
        "removal keeps an addition",
        "a removed member stays removed",
        "same addition",
    ],
)
def test_sets_merge_per_member(current, base, new, expected):
    assert merge_members(current, base, new) == expected


def test_an_edit_to_a_deleted_record_conflicts(plant, manager, technician):
    manager.push_accepted(build_delete("equipment", plant.north_pump))

    result = technician.push_one(build_update("equipment", plant.north_pump, name="Mine"))

    assert (result["conflictFields"], result["record"]["deleted"]) == (["name"], True)


def test_a_delete_conflicts_with_a_colleagues_change(plant, manager, technician):
    technician.update("equipment", plant.north_pump, name="Changed")

    result = manager.push_one(build_delete("equipment", plant.north_pump))

    assert (result["status"], result["record"]["deleted"]) == ("conflict", False)


def test_a_delete_ignores_the_users_own_change(plant, manager):
    manager.update("equipment", plant.north_pump, name="Changed")

    assert manager.push_accepted(build_delete("equipment", plant.north_pump))["deleted"]


@pytest.mark.parametrize(
    "build_child",
    [
        lambda pump: build_create("interventions", title="Leak", equipmentId=pump["id"]),
        lambda pump: build_create(
            "photos", parentType="equipment", parentId=pump["id"], fileKey=str(uuid4())
        ),
    ],
    ids=["intervention", "photo"],
)
def test_a_delete_conflicts_with_a_colleagues_new_child(plant, manager, technician, build_child):
    technician.push_accepted(build_child(plant.north_pump))

    assert manager.push_one(build_delete("equipment", plant.north_pump))["status"] == "conflict"


def test_a_delete_takes_along_the_photos_that_the_user_saw(plant, manager, technician):
    pump_id = plant.north_pump["id"]
    technician.create("photos", parentType="equipment", parentId=pump_id, fileKey=str(uuid4()))

    manager.push_accepted(build_delete("equipment", manager.pull()["equipment"][pump_id]))

    assert manager.pull_list("photos") == []


def test_deleting_twice_is_ok(plant, manager):
    manager.push(build_delete("equipment", plant.north_pump))

    assert manager.push_one(build_delete("equipment", plant.north_pump))["status"] == "ok"


@pytest.mark.parametrize(("rev", "expected_status"), [(0, "ok"), (1, "rejected")])
def test_a_delete_of_a_record_that_a_restore_dropped_is_not_lost(manager, rev, expected_status):
    delete = build_delete("equipment", {"id": str(uuid4()), "rev": rev})

    assert manager.push_one(delete)["status"] == expected_status
