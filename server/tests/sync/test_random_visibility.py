"""Visibility under seeded random moves, assignments, grants and deletions."""

from datetime import timedelta
from random import Random

import pytest

from rivetlog.clock import get_current_time
from rivetlog.equipment import visibility_changes
from tests.assignee_support import compute_expected_assignees, read_stored_assignees
from tests.support import build_create, build_delete, build_update

PUSH_COUNT = 20
BATCH_SIZE = 3
# The share of pushes that hold only new work, whose visibility changes are published together.
IMPORT_SHARE = 0.15
SEEDS = range(2)


@pytest.fixture
def technicians(plant, north_technician):
    return [north_technician, plant.add_device(location_ids=[])]


@pytest.fixture(autouse=True)
def _add_assets(plant, manager):
    parent = plant.south_fan
    for name in ("Motor", "Bearing"):
        yard = manager.create("locations", name="Yard", parentId=plant.south_site["id"])
        parent = plant.add_equipment(yard, name=name, parentId=parent["id"])
        manager.create("meters", name="Hours", unit="h", equipmentId=parent["id"])


def build_random_change(random, records, technicians):
    """Some of these are rejected or conflict, such as a cycle or the delete of a parent."""

    def pick_record(collection):
        return random.choice(list(records[collection].values()))

    machine, target_id = pick_record("equipment"), pick_record("equipment")["id"]
    parent_id, location_id = random.choice([target_id, None]), pick_record("locations")["id"]
    team = [user.user_id for user in technicians if random.random() < 0.5]
    entries = [
        build_create("equipment", name="Part", parentId=target_id),
        build_update("equipment", machine, parentId=parent_id),
        build_update("equipment", machine, locationId=location_id),
        build_update("equipment", machine, parentId=parent_id, locationId=location_id),
        build_delete("equipment", machine),
        build_create("interventions", title="Repair", equipmentId=target_id, assigneeIds=team),
        build_create(
            "accessGrants",
            toUserId=random.choice(technicians).user_id,
            scope=random.choice([target_id, location_id]),
            right="view",
            until=(get_current_time() + timedelta(days=1)).isoformat(),
        ),
    ]
    if records["interventions"]:
        work = pick_record("interventions")
        entries += [
            build_update("interventions", work, assigneeIds=team),
            build_update("interventions", work, equipmentId=target_id),
            build_delete("interventions", work),
        ]
    if records["accessGrants"]:
        entries.append(build_delete("accessGrants", pick_record("accessGrants")))
    return random.choice(entries)


def build_random_work(random, records, technicians):
    return build_create(
        "interventions",
        title="Repair",
        equipmentId=random.choice(list(records["equipment"])),
        assigneeIds=[random.choice(technicians).user_id],
    )


def push_random_changes(seed, manager, technicians):
    """Yield after each push."""
    random = Random(seed)  # noqa: S311
    for _ in range(PUSH_COUNT):
        records = manager.pull()
        build_entry = build_random_work if random.random() < IMPORT_SHARE else build_random_change
        manager.push(*(build_entry(random, records, technicians) for _ in range(BATCH_SIZE)))
        yield


def list_held_ids(device):
    return {name: set(records) for name, records in device.pull().items() if records}


@pytest.mark.parametrize("seed", SEEDS)
def test_the_assignees_of_equipment_equal_their_definition(app, plant, technicians, seed):
    for _ in push_random_changes(seed, plant.manager, technicians):
        stored = read_stored_assignees(app, plant.organisation_id)

        assert stored == compute_expected_assignees(app, plant.organisation_id)


@pytest.mark.parametrize("seed", SEEDS)
@pytest.mark.parametrize("renumbering_limit", [1, 500])
def test_a_device_equals_a_new_download(monkeypatch, manager, technicians, seed, renumbering_limit):
    monkeypatch.setattr(visibility_changes, "MAX_RENUMBERED_EQUIPMENT_COUNT", renumbering_limit)
    for _ in push_random_changes(seed, manager, technicians):
        for device in technicians:
            held_ids = list_held_ids(device)
            device.cursor = None
            device.records.clear()

            assert held_ids == list_held_ids(device)
