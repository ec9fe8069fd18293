"""Assigned work opens its equipment's subtree, through the derived `Equipment.assignee_ids`."""

from datetime import timedelta

import pytest

from rivetlog.clock import get_current_time
from rivetlog.preventives.generation import generate_due_work
from tests.support import build_create, build_delete, build_update


def list_south_names(device):
    return sorted({record["name"] for record in device.pull_list("equipment")} - {"Pump"})


def build_work(equipment_id, *assignees):
    assignee_ids = [assignee.user_id for assignee in assignees]
    return build_create(
        "interventions", title="Repair", equipmentId=equipment_id, assigneeIds=assignee_ids
    )


@pytest.fixture
def motor(plant):
    """The middle of the tree Fan > Motor > Bearing, on the south site."""
    motor = plant.add_equipment(plant.south_site, name="Motor", parentId=plant.south_fan["id"])
    plant.add_equipment(plant.south_site, name="Bearing", parentId=motor["id"])
    return motor


@pytest.fixture
def fan_work(plant, north_technician, motor):
    """Work on the tree's root, which the north technician has pulled."""
    work = plant.add_intervention(north_technician, equipment=plant.south_fan)
    assert list_south_names(north_technician) == ["Bearing", "Fan", "Motor"]
    return work


def test_work_opens_the_descendants_but_not_the_ancestors(plant, north_technician, motor):
    plant.add_intervention(north_technician, equipment=motor)

    assert list_south_names(north_technician) == ["Bearing", "Motor"]


def test_a_colleagues_work_opens_nothing(plant, technician, north_technician, motor):
    plant.add_intervention(technician, equipment=motor)

    assert list_south_names(north_technician) == []


def test_unassigning_keeps_what_work_on_a_descendant_opens(
    plant, north_technician, motor, fan_work
):
    plant.add_intervention(north_technician, equipment=motor)

    plant.manager.update("interventions", fan_work, assigneeIds=[])

    assert list_south_names(north_technician) == ["Bearing", "Motor"]


@pytest.mark.usefixtures("fan_work")
def test_unassigning_keeps_what_work_on_an_ancestor_opens(plant, north_technician, motor):
    motor_work = plant.add_intervention(north_technician, equipment=motor)

    plant.manager.update("interventions", motor_work, assigneeIds=[])

    assert list_south_names(north_technician) == ["Bearing", "Fan", "Motor"]


def test_deleting_work_closes_the_subtree(manager, north_technician, fan_work):
    manager.push_accepted(build_delete("interventions", fan_work))

    assert list_south_names(north_technician) == []


def test_moving_work_to_a_descendant_closes_the_ancestor(
    manager, north_technician, motor, fan_work
):
    manager.update("interventions", fan_work, equipmentId=motor["id"])

    assert list_south_names(north_technician) == ["Bearing", "Motor"]


@pytest.mark.usefixtures("fan_work")
def test_a_subtree_that_moves_out_is_closed(manager, north_technician, motor):
    manager.update("equipment", motor, parentId=None)

    assert list_south_names(north_technician) == ["Fan"]


def test_a_subtree_that_moves_in_is_opened(plant, north_technician, motor):
    plant.add_intervention(north_technician)
    north_technician.pull()

    plant.manager.update("equipment", motor, parentId=plant.north_pump["id"])

    assert list_south_names(north_technician) == ["Bearing", "Motor"]


@pytest.mark.usefixtures("fan_work")
def test_an_ended_grant_keeps_what_work_opens(manager, north_technician, motor):
    grant = manager.create(
        "accessGrants",
        toUserId=north_technician.user_id,
        scope=motor["id"],
        right="view",
        until=(get_current_time() + timedelta(days=1)).isoformat(),
    )

    manager.update("accessGrants", grant, isEnded=True)

    assert list_south_names(north_technician) == ["Bearing", "Fan", "Motor"]


@pytest.mark.usefixtures("fan_work")
def test_work_opens_nothing_while_its_module_is_disabled(manager, north_technician):
    [organisation] = manager.pull_list("organisations")

    manager.update("organisations", organisation, enabledModules=["equipment"])

    assert list_south_names(north_technician) == []


@pytest.mark.usefixtures("motor")
def test_generated_preventive_work_opens_the_subtree(plant, north_technician):
    plant.manager.create(
        "preventivePlans",
        title="Service",
        equipmentId=plant.south_fan["id"],
        intervalDays=7,
        assigneeId=north_technician.user_id,
    )
    north_technician.pull()

    with plant.app.app_context():
        generate_due_work()

    assert list_south_names(north_technician) == ["Bearing", "Fan", "Motor"]


def test_a_part_added_after_an_assignment_in_one_push_is_opened(plant, north_technician, motor):
    plant.manager.push(
        build_create("equipment", name="Belt", parentId=motor["id"]),
        build_work(plant.south_fan["id"], north_technician),
        build_create("equipment", name="Shaft", parentId=motor["id"]),
    )

    assert list_south_names(north_technician) == ["Bearing", "Belt", "Fan", "Motor", "Shaft"]


def test_a_part_added_after_an_unassignment_in_one_push_is_closed(
    manager, north_technician, motor, fan_work
):
    manager.push(
        build_create("equipment", name="Belt", parentId=motor["id"]),
        build_update("interventions", fan_work, assigneeIds=[]),
        build_create("equipment", name="Shaft", parentId=motor["id"]),
    )

    assert list_south_names(north_technician) == []


def test_work_on_nested_equipment_in_one_push_opens_each_subtree(plant, north_technician, motor):
    colleague = plant.add_device(location_ids=[plant.north_site["id"]])
    north_technician.pull()
    colleague.pull()

    plant.manager.push(
        build_work(motor["id"], colleague), build_work(plant.south_fan["id"], north_technician)
    )

    assert list_south_names(north_technician) == ["Bearing", "Fan", "Motor"]
    assert list_south_names(colleague) == ["Bearing", "Motor"]


def test_work_that_one_push_creates_and_unassigns_opens_nothing(plant, north_technician, motor):
    entry = build_work(motor["id"], north_technician)
    work = {"id": entry["docId"], "rev": 0, "assigneeIds": [north_technician.user_id]}

    plant.manager.push(entry, build_update("interventions", work, assigneeIds=[]))

    assert list_south_names(north_technician) == []


def test_a_technicians_new_work_gives_rights_to_the_next_entry(plant, north_technician):
    valve = plant.add_equipment(plant.south_site, name="Valve", parentId=plant.north_pump["id"])

    results = north_technician.push(
        build_work(plant.north_pump["id"], north_technician), build_work(valve["id"])
    )

    assert [result["record"]["equipmentId"] for result in results] == [
        plant.north_pump["id"],
        valve["id"],
    ]


def test_an_assignment_beside_a_rejected_entry_opens_the_subtree(plant, north_technician, motor):
    north_technician.pull()

    plant.manager.push(build_work(motor["id"], north_technician), build_create("equipment"))

    assert list_south_names(north_technician) == ["Bearing", "Motor"]


@pytest.mark.usefixtures("fan_work")
def test_more_work_on_open_equipment_resends_no_history(plant, north_technician, motor):
    work = plant.add_intervention(north_technician, equipment=motor)

    assert north_technician.pull_page()["changes"]["interventions"] == [work]
