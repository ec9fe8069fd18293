"""After a sync, a device holds exactly what its user may see."""

from uuid import uuid4

import pytest

from tests.support import build_create, build_delete, build_update


def list_names(device, collection):
    return sorted(record["name"] for record in device.pull_list(collection))


def list_held_ids(device):
    return {name: set(records) for name, records in device.pull().items() if records}


def download_again(device):
    device.cursor = None
    device.records.clear()
    return list_held_ids(device)


@pytest.fixture
def south_work(plant, manager):
    """Work on the south fan, with a photo, a time entry and history."""
    work = plant.add_intervention(equipment=plant.south_fan)
    manager.create("photos", parentType="interventions", parentId=work["id"], fileKey=str(uuid4()))
    manager.create(
        "timeEntries",
        interventionId=work["id"],
        start="2026-01-05T08:00:00Z",
        end="2026-01-05T09:00:00Z",
    )
    return manager.update("interventions", work, priority=2)


def test_a_technician_sees_whole_subtrees(plant, manager, north_technician):
    room = manager.create("locations", name="Room", parentId=plant.north_site["id"])
    plant.add_equipment(room, name="Boiler")

    assert list_names(north_technician, "equipment") == ["Boiler", "Pump"]


def test_a_technician_sees_the_path_above_their_location(plant, manager):
    room = manager.create("locations", name="Room", parentId=plant.north_site["id"])
    room_technician = plant.add_device(location_ids=[room["id"]])

    assert list_names(room_technician, "locations") == ["North", "Room"]
    assert list_names(room_technician, "equipment") == []


@pytest.mark.usefixtures("south_work")
def test_another_sites_work_is_not_sent(north_technician):
    held_collections = list_held_ids(north_technician).keys()

    assert held_collections.isdisjoint({"interventions", "photos", "timeEntries", "activities"})


def test_assigned_work_brings_its_equipments_history(plant, north_technician, south_work):
    north_technician.pull()

    plant.add_intervention(north_technician, equipment=plant.south_fan)

    records = north_technician.pull()
    assert south_work["id"] in records["interventions"]
    assert (len(records["photos"]), len(records["timeEntries"])) == (1, 1)


def test_unassigning_takes_the_equipment_away(plant, manager, north_technician):
    work = plant.add_intervention(north_technician, equipment=plant.south_fan)
    north_technician.pull()

    manager.update("interventions", work, assigneeIds=[])

    assert list_names(north_technician, "equipment") == ["Pump"]


CHANGES = {
    "work is unassigned": lambda plant, work: build_update("interventions", work, assigneeIds=[]),
    "work is deleted": lambda plant, work: build_delete("interventions", work),
    "work moves to other equipment": lambda plant, work: build_update(
        "interventions", work, equipmentId=plant.north_pump["id"]
    ),
    "equipment moves out": lambda plant, work: build_update(
        "equipment", plant.north_pump, locationId=plant.south_site["id"]
    ),
    "assigned equipment moves in": lambda plant, work: build_update(
        "equipment", plant.south_fan, locationId=plant.north_site["id"]
    ),
    "a site moves into the user's site": lambda plant, work: build_update(
        "locations", plant.south_site, parentId=plant.north_site["id"]
    ),
    "the user's site moves under another": lambda plant, work: build_update(
        "locations",
        plant.north_site,
        parentId=plant.manager.create("locations", name="Group")["id"],
    ),
    "assigned equipment gains a part elsewhere": lambda plant, work: build_create(
        "equipment",
        name="Motor",
        parentId=plant.south_fan["id"],
        locationId=plant.manager.create("locations", name="Workshop")["id"],
    ),
}


@pytest.mark.usefixtures("south_work")
@pytest.mark.parametrize("change", CHANGES)
def test_an_incremental_pull_ends_like_a_new_download(plant, manager, north_technician, change):
    plant.add_equipment(plant.south_site, name="Unrelated")
    work = plant.add_intervention(north_technician, equipment=plant.south_fan)
    ids_before = list_held_ids(north_technician)

    manager.push_accepted(CHANGES[change](plant, work))

    ids_after = list_held_ids(north_technician)
    assert ids_after != ids_before
    assert ids_after == download_again(north_technician)


def test_an_assignment_within_the_users_site_resends_no_history(plant, north_technician):
    plant.add_intervention()
    north_technician.pull()

    work = plant.add_intervention(north_technician)

    assert north_technician.pull_page()["changes"]["interventions"] == [work]


def test_removed_ids_do_not_name_colleagues_notifications(plant, technician, north_technician):
    north_technician.pull()

    plant.add_intervention(technician)

    assert "notifications" not in north_technician.pull_page()["removedIds"]


def disable_interventions(manager):
    [organisation] = manager.pull_list("organisations")
    return manager.update("organisations", organisation, enabledModules=["equipment"])


@pytest.mark.usefixtures("south_work")
def test_a_disabled_module_is_not_sent(manager):
    disable_interventions(manager)

    assert list_held_ids(manager).keys() == {"organisations", "users", "locations", "equipment"}


def test_a_disabled_module_refuses_writes(manager, south_work):
    disable_interventions(manager)

    result = manager.push_one(build_update("interventions", south_work, title="New"))

    assert (result["error"]["code"], result["record"]) == ("module_disabled", None)


def test_a_disabled_module_keeps_its_data(manager, south_work):
    organisation = disable_interventions(manager)

    manager.update("organisations", organisation, enabledModules=["equipment", "interventions"])

    assert manager.pull_list("interventions") == [south_work]


def test_deleted_equipment_no_longer_shows_its_location(plant, manager, north_technician):
    yard = manager.create("locations", name="Yard")
    motor = plant.add_equipment(yard, parentId=plant.south_fan["id"])
    plant.add_intervention(north_technician, equipment=plant.south_fan)
    assert yard["id"] in north_technician.pull()["locations"]

    manager.push_accepted(build_delete("equipment", motor))

    assert yard["id"] not in north_technician.pull()["locations"]


def test_a_deleted_location_no_longer_shows_its_path(plant, manager):
    yard = manager.create("locations", name="Yard", parentId=plant.south_site["id"])
    technician = plant.add_device(location_ids=[yard["id"]])
    assert plant.south_site["id"] in technician.pull()["locations"]

    manager.push_accepted(build_delete("locations", yard))

    assert technician.pull_list("locations") == []
