"""A change of visibility resends only what it must, and a large one resets only its users."""

from datetime import timedelta

import pytest

from rivetlog.clock import get_current_time
from rivetlog.equipment import visibility_changes
from tests.support import build_create, build_delete, build_update


@pytest.fixture(autouse=True)
def motor(plant):
    """With it, the south fan's subtree and the south site each hold two machines."""
    return plant.add_equipment(plant.south_site, name="Motor", parentId=plant.south_fan["id"])


@pytest.fixture
def set_limit(monkeypatch):
    return lambda limit: monkeypatch.setattr(
        visibility_changes, "MAX_RENUMBERED_EQUIPMENT_COUNT", limit
    )


def build_grant(grantee, record):
    until = (get_current_time() + timedelta(days=1)).isoformat()
    return build_create(
        "accessGrants", toUserId=grantee.user_id, scope=record["id"], right="view", until=until
    )


def build_work(equipment, assignee):
    return build_create(
        "interventions", title="Repair", equipmentId=equipment["id"], assigneeIds=[assignee.user_id]
    )


def build_assignment(plant, technician):
    work = plant.add_intervention(equipment=plant.south_fan)
    return build_update("interventions", work, assigneeIds=[technician.user_id])


def build_move_under_work(plant, technician):
    plant.add_intervention(technician)
    return build_update("equipment", plant.south_fan, parentId=plant.north_pump["id"])


def build_move_under_grant(plant, technician):
    plant.manager.push_accepted(build_grant(technician, plant.north_pump))
    return build_update("equipment", plant.south_fan, parentId=plant.north_pump["id"])


@pytest.fixture(
    params=[
        build_assignment,
        build_move_under_work,
        build_move_under_grant,
        pytest.param(lambda plant, user: build_grant(user, plant.south_fan), id="equipment grant"),
        pytest.param(lambda plant, user: build_grant(user, plant.south_site), id="location grant"),
    ]
)
def opening_change(request, plant, north_technician):
    """An entry that opens the south fan's subtree to the north technician, who is up to date."""
    entry = request.param(plant, north_technician)
    north_technician.pull()
    plant.manager.pull()
    return entry


def list_changed_ids(device):
    return [record["id"] for record in device.pull_page()["changes"].get("equipment", [])]


def test_a_change_at_the_limit_is_delivered_without_a_reset(
    manager, north_technician, motor, opening_change, set_limit
):
    set_limit(2)

    manager.push_accepted(opening_change)

    assert motor["id"] in list_changed_ids(north_technician)


def test_a_change_above_the_limit_resets_its_user(
    manager, north_technician, motor, opening_change, set_limit
):
    set_limit(1)

    manager.push_accepted(opening_change)

    assert north_technician.pull_page()["requiresReset"]
    assert motor["id"] in north_technician.pull()["equipment"]


def test_a_change_above_the_limit_resends_nothing_to_others(
    manager, motor, opening_change, set_limit
):
    set_limit(1)

    manager.push_accepted(opening_change)

    page = manager.pull_page()
    assert not page["requiresReset"]
    assert motor["id"] not in str(page["changes"])


def test_ending_a_grant_above_the_limit_withdraws_its_records(
    plant, manager, north_technician, set_limit
):
    set_limit(1)
    grant = manager.push_accepted(build_grant(north_technician, plant.south_site))
    north_technician.pull()

    manager.update("accessGrants", grant, isEnded=True)

    assert list(north_technician.pull()["equipment"]) == [plant.north_pump["id"]]


def test_an_assignment_above_the_limit_within_the_users_site_does_not_reset(plant, set_limit):
    set_limit(1)
    south_technician = plant.add_device(location_ids=[plant.south_site["id"]])
    south_technician.pull()

    plant.add_intervention(south_technician, equipment=plant.south_fan)

    assert not south_technician.pull_page()["requiresReset"]


def test_a_new_parent_that_changes_no_view_resends_no_descendant(plant, manager):
    manager.pull()

    manager.update("equipment", plant.south_fan, parentId=plant.north_pump["id"])

    assert list_changed_ids(manager) == [plant.south_fan["id"]]


def test_a_new_location_resends_no_descendant(plant, manager):
    manager.pull()

    manager.update("equipment", plant.south_fan, locationId=plant.north_site["id"])

    assert list_changed_ids(manager) == [plant.south_fan["id"]]


def test_a_new_location_delivers_the_equipments_history(plant, manager, north_technician):
    work = plant.add_intervention(equipment=plant.south_fan)
    north_technician.pull()

    manager.update("equipment", plant.south_fan, locationId=plant.north_site["id"])

    assert work["id"] in north_technician.pull()["interventions"]


def test_a_batch_above_the_limit_resets_only_the_users_above_it(
    plant, manager, north_technician, motor, set_limit
):
    set_limit(1)
    colleague = plant.add_device(location_ids=[plant.north_site["id"]])
    north_technician.pull()
    colleague.pull()

    manager.push(build_work(plant.south_fan, north_technician), build_work(motor, colleague))

    assert north_technician.pull_page()["requiresReset"]
    assert list_changed_ids(colleague) == [motor["id"]]


def test_an_assignment_resends_only_the_equipment_outside_the_users_site(plant, north_technician):
    valve = plant.add_equipment(plant.south_site, name="Valve", parentId=plant.north_pump["id"])
    north_technician.pull()

    plant.add_intervention(north_technician)

    assert list_changed_ids(north_technician) == [valve["id"]]


def test_deleting_unassigned_work_resends_no_equipment(plant, manager):
    work = plant.add_intervention(equipment=plant.south_fan)
    manager.pull()

    manager.push_accepted(build_delete("interventions", work))

    assert list_changed_ids(manager) == []


def test_moving_work_above_the_limit_resends_no_equipment(plant, north_technician, set_limit):
    set_limit(1)
    work = plant.add_intervention(north_technician, equipment=plant.south_fan)
    plant.manager.pull()

    plant.manager.update("interventions", work, equipmentId=plant.north_pump["id"])

    assert list_changed_ids(plant.manager) == []


def test_moving_work_delivers_its_activity(plant, manager, north_technician):
    work = plant.add_intervention(equipment=plant.south_fan)
    work = manager.update("interventions", work, title="Renamed")
    north_technician.pull()

    manager.update("interventions", work, equipmentId=plant.north_pump["id"])

    assert north_technician.pull()["activities"].keys() == manager.pull()["activities"].keys()


def test_moving_granted_work_exposes_only_its_new_equipment(plant, north_technician, motor):
    work = plant.add_intervention(equipment=plant.south_fan)
    plant.manager.push_accepted(build_grant(north_technician, work))
    north_technician.pull()

    plant.manager.update("interventions", work, equipmentId=motor["id"])

    assert north_technician.pull()["equipment"].keys() == {plant.north_pump["id"], motor["id"]}


def test_a_push_that_resets_its_author_says_so(plant, north_technician, set_limit):
    set_limit(1)
    work = plant.add_intervention(north_technician, equipment=plant.south_fan)
    north_technician.pull()
    entries = [build_update("interventions", work, assigneeIds=[])]

    response = north_technician.client.post(
        "/sync/push", json={"cursor": north_technician.cursor, "entries": entries}
    )

    assert response.json["requiresReset"]
