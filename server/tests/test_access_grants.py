from datetime import timedelta

import pytest
import time_machine

from rivetlog.clock import get_current_time
from tests.chat_support import build_thread, post_message
from tests.support import build_create, build_delete, build_update

# Both are shorter than an access token's lifetime.
SHORT = timedelta(minutes=5)
LONG = timedelta(minutes=10)


def build_grant(grantee, scope, right="view", duration=SHORT):
    return build_create(
        "accessGrants",
        toUserId=grantee.user_id,
        scope=scope if isinstance(scope, str) else scope["id"],
        right=right,
        until=(get_current_time() + duration).isoformat(),
    )


def give_grant(grantor, *args, **kwargs):
    return grantor.push_accepted(build_grant(*args, **kwargs))


def is_forbidden(device, entry):
    return (device.push_one(entry)["error"] or {}).get("code") == "forbidden"


def list_equipment_names(device):
    return sorted(record["name"] for record in device.pull_list("equipment"))


def update_user(manager, device, **payload):
    manager.update("users", manager.pull()["users"][device.user_id], **payload)


@pytest.fixture
def grantee(north_technician):
    north_technician.pull()
    return north_technician


@pytest.fixture
def north_colleague(plant):
    return plant.add_device(location_ids=[plant.north_site["id"]])


@pytest.fixture
def south_technician(plant):
    return plant.add_device(location_ids=[plant.south_site["id"]])


def test_a_grant_delivers_the_record_with_its_dependants(plant, manager, grantee):
    plant.add_equipment(plant.south_site, name="Motor", parentId=plant.south_fan["id"])
    work = plant.add_intervention(equipment=plant.south_fan)
    grantee.pull()

    give_grant(manager, grantee, plant.south_fan)

    assert list_equipment_names(grantee) == ["Fan", "Motor", "Pump"]
    assert work["id"] in grantee.records["interventions"]
    assert plant.south_site["id"] in grantee.records["locations"]


def test_expiry_removes_the_record_with_its_dependants(plant, manager, grantee):
    plant.add_intervention(equipment=plant.south_fan)
    give_grant(manager, grantee, plant.south_fan)
    grantee.pull()

    with time_machine.travel(get_current_time() + LONG):
        assert list_equipment_names(grantee) == ["Pump"]

    assert grantee.records["interventions"] == {}
    assert plant.south_site["id"] not in grantee.records["locations"]


def test_a_location_grant_delivers_its_equipment(plant, manager, grantee):
    give_grant(manager, grantee, plant.south_site)

    assert list_equipment_names(grantee) == ["Fan", "Pump"]


def test_an_intervention_grant_omits_the_equipments_other_work(plant, manager, grantee):
    work = plant.add_intervention(equipment=plant.south_fan)
    plant.add_intervention(equipment=plant.south_fan)

    give_grant(manager, grantee, work)

    assert list(grantee.pull()["interventions"]) == [work["id"]]


@pytest.mark.parametrize(("right", "expected_status"), [("view", "rejected"), ("use", "ok")])
def test_only_a_use_grant_allows_changes(plant, manager, grantee, right, expected_status):
    give_grant(manager, grantee, plant.south_fan, right)

    result = grantee.push_one(build_update("equipment", plant.south_fan, name="Extractor"))

    assert result["status"] == expected_status


@pytest.mark.parametrize(
    "build_revocation",
    [
        lambda grant: build_update("accessGrants", grant, isEnded=True),
        lambda grant: build_delete("accessGrants", grant),
    ],
)
def test_revoking_removes_the_record(plant, manager, grantee, build_revocation):
    grant = give_grant(manager, grantee, plant.south_fan)
    grantee.pull()

    manager.push_accepted(build_revocation(grant))

    assert list_equipment_names(grantee) == ["Pump"]


def test_a_grantee_cannot_extend_a_grant(plant, manager, grantee):
    grant = give_grant(manager, grantee, plant.south_fan)

    assert is_forbidden(grantee, build_update("accessGrants", grant, until="2999-01-01T00:00:00Z"))


def test_a_third_technician_cannot_revoke_a_grant(plant, manager, grantee, technician):
    grant = give_grant(manager, grantee, plant.south_fan)

    assert is_forbidden(technician, build_update("accessGrants", grant, isEnded=True))


def test_a_module_grant_resets_the_device_and_delivers_the_module(manager, grantee):
    give_grant(manager, grantee, "equipment")

    assert grantee.pull_page()["requiresReset"]
    assert list_equipment_names(grantee) == ["Fan", "Pump"]


def test_an_expired_module_grant_removes_the_module(manager, grantee):
    give_grant(manager, grantee, "equipment")
    grantee.pull()

    with time_machine.travel(get_current_time() + LONG):
        assert list_equipment_names(grantee) == ["Pump"]


def test_a_chat_grant_opens_the_threads_of_visible_work(plant, manager, grantee):
    for equipment in (plant.north_pump, plant.south_fan):
        work = plant.add_intervention(equipment=equipment)
        post_message(manager, manager.push_accepted(build_thread(work)), equipment["name"])

    give_grant(manager, grantee, "chat")

    assert [message["text"] for message in grantee.pull_list("chatMessages")] == ["Pump"]


def test_administration_cannot_be_granted(manager, grantee):
    assert is_forbidden(manager, build_grant(grantee, "importExport"))


@pytest.mark.parametrize("module", ["equipment", "planning"])
def test_a_technician_cannot_grant_a_module_that_they_lack(grantee, north_colleague, module):
    assert is_forbidden(north_colleague, build_grant(grantee, module))


def test_a_technician_cannot_grant_a_record_that_they_lack(plant, grantee, north_colleague):
    assert is_forbidden(north_colleague, build_grant(grantee, plant.south_fan))


def test_seeing_the_path_to_a_location_does_not_allow_granting_the_site(plant, manager, grantee):
    dock = manager.create("locations", name="Dock", parentId=plant.south_site["id"])
    dock_technician = plant.add_device(location_ids=[dock["id"]])

    assert is_forbidden(dock_technician, build_grant(grantee, plant.south_site))


def test_a_granted_intervention_does_not_allow_granting_its_equipment(
    plant, manager, grantee, north_colleague
):
    give_grant(manager, grantee, plant.add_intervention(equipment=plant.south_fan), duration=LONG)

    assert is_forbidden(grantee, build_grant(north_colleague, plant.south_fan))


def test_equipment_with_a_part_out_of_scope_cannot_be_granted(plant, grantee, south_technician):
    plant.add_equipment(plant.south_site, parentId=plant.north_pump["id"])

    assert is_forbidden(grantee, build_grant(south_technician, plant.north_pump))


def test_a_view_grant_cannot_be_passed_on_as_use(plant, manager, grantee, north_colleague):
    give_grant(manager, grantee, plant.south_fan, duration=LONG)

    assert is_forbidden(grantee, build_grant(north_colleague, plant.south_fan, "use"))


def test_a_grant_cannot_be_passed_on_for_longer(plant, manager, grantee, north_colleague):
    give_grant(manager, grantee, plant.south_fan)

    assert is_forbidden(grantee, build_grant(north_colleague, plant.south_fan, duration=LONG))


def test_revoking_a_grant_ends_those_derived_from_it(plant, manager, grantee, north_colleague):
    source = give_grant(manager, grantee, plant.south_fan, duration=LONG)
    give_grant(grantee, north_colleague, plant.south_fan)
    assert list_equipment_names(north_colleague) == ["Fan", "Pump"]

    manager.update("accessGrants", source, isEnded=True)

    assert list_equipment_names(north_colleague) == ["Pump"]


def test_two_grantees_cannot_keep_each_others_access_alive(
    plant, manager, grantee, north_colleague
):
    source = give_grant(manager, grantee, plant.south_fan, duration=LONG)
    derived = give_grant(grantee, north_colleague, plant.south_fan)
    north_colleague.create("accessGrants", **derived | {"toUserId": grantee.user_id})

    manager.update("accessGrants", source, isEnded=True)

    assert list_equipment_names(grantee) == ["Pump"]


@pytest.mark.parametrize("change", [{"isActive": False}, {"locationIds": []}])
def test_a_grant_ends_when_its_grantor_loses_the_right(
    plant, manager, grantee, south_technician, change
):
    give_grant(south_technician, grantee, plant.south_fan)
    grantee.pull()

    update_user(manager, south_technician, **change)

    assert list_equipment_names(grantee) == ["Pump"]


def test_the_grantor_sees_the_grant_end_before_the_grantee_syncs(
    plant, manager, grantee, south_technician
):
    grant = give_grant(south_technician, grantee, plant.south_fan)

    update_user(manager, south_technician, locationIds=[])

    assert south_technician.pull()["accessGrants"][grant["id"]]["isEnded"]


def test_a_grant_survives_its_module_being_disabled_for_a_while(
    plant, manager, grantee, south_technician
):
    work = plant.add_intervention(equipment=plant.south_fan)
    give_grant(south_technician, grantee, work)
    [organisation] = manager.pull_list("organisations")

    disabled = manager.update("organisations", organisation, enabledModules=["equipment"])
    grantee.pull()
    manager.update("organisations", disabled, enabledModules=["equipment", "interventions"])

    assert work["id"] in grantee.pull()["interventions"]


def test_the_grantee_is_notified_with_the_records_name(plant, manager, grantee):
    give_grant(manager, grantee, plant.south_fan)

    [notification] = grantee.pull_list("notifications")

    assert (notification["kind"], notification["label"]) == ("access_granted", "Fan")


def test_a_grant_that_arrives_after_its_end_gives_nothing(plant, manager, grantee):
    give_grant(manager, grantee, plant.south_fan, duration=-SHORT)

    assert list_equipment_names(grantee) == ["Pump"]
    assert grantee.records["notifications"] == {}
