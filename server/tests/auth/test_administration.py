import pytest

from rivetlog.organisations.modules import ALL_MODULES, REQUIRED_MODULES
from tests.auth.support import CASES, invite_user, pull_organisation, pull_user
from tests.support import Plant, build_create, build_update


def push_error(device, entry):
    return (device.push_one(entry)["error"] or {}).get("code")


def switch_off(manager, module):
    modules = [name for name in ALL_MODULES if name != module]
    return manager.update("organisations", pull_organisation(manager), enabledModules=modules)


def test_the_required_modules_match_the_case_file():
    assert CASES["requiredModules"] == REQUIRED_MODULES


@pytest.mark.parametrize("case", CASES["switchingOff"], ids=lambda case: case["module"])
def test_switching_a_module_off_takes_its_dependants(manager, case):
    enabled_modules = switch_off(manager, case["module"])["enabledModules"]

    assert set(ALL_MODULES) - set(enabled_modules) == {case["module"], *case["alsoOff"]}


def test_a_module_switch_resets_every_device(manager, technician):
    technician.pull()
    switch_off(manager, "chat")

    assert technician.pull_page()["requiresReset"]


def test_a_module_keeps_its_data_while_it_is_off(manager):
    organisation = switch_off(manager, "equipment")
    assert manager.pull_list("equipment") == []

    manager.update("organisations", organisation, enabledModules=ALL_MODULES)

    assert len(manager.pull_list("equipment")) == 2


@pytest.mark.parametrize("role", ["technician", "manager"])
def test_only_an_administrator_changes_the_organisation(plant, role):
    device = plant.add_device(role=role)
    entry = build_update("organisations", pull_organisation(device), isNfcEnabled=True)

    assert push_error(device, entry) == "forbidden"


@pytest.mark.parametrize("payload", [{"timeZone": "Paris"}, {"currency": "euro"}, {"name": " "}])
def test_an_invalid_organisation_value_is_rejected(manager, payload):
    entry = build_update("organisations", pull_organisation(manager), **payload)

    assert push_error(manager, entry) == "invalid_payload"


@pytest.mark.parametrize("role", ["technician", "manager"])
def test_only_an_administrator_invites(plant, role):
    entry = build_create("users", email="lea@example.org", displayName="Léa")

    assert push_error(plant.add_device(role=role), entry) == "forbidden"


@pytest.mark.parametrize("case", CASES["emails"], ids=lambda case: case["input"])
def test_an_email_is_normalised_or_rejected(manager, case):
    record = manager.push_one(build_create("users", email=case["input"], displayName="L"))["record"]

    assert (record and record["email"]) == case["expected"]


def test_inviting_an_email_in_use_is_rejected(manager, technician):
    entry = build_create("users", email=technician.email.upper(), displayName="Léa")

    assert push_error(manager, entry) == "email_in_use"


def test_correcting_an_email_to_one_in_use_is_rejected(manager, technician):
    entry = build_update("users", invite_user(manager), email=technician.email)

    assert push_error(manager, entry) == "email_in_use"


def test_another_organisation_may_invite_the_same_email(app, technician):
    assert invite_user(Plant(app).manager, email=technician.email)["email"] == technician.email


def test_the_email_of_a_user_with_a_password_is_locked(manager, technician):
    entry = build_update("users", pull_user(manager, technician.user_id), email="x@example.org")

    assert push_error(manager, entry) == "record_locked"


def test_an_administrator_cannot_change_a_user_of_another_organisation(app, technician):
    entry = build_update("users", pull_user(technician, technician.user_id), isActive=False)

    assert push_error(Plant(app).manager, entry) == "record_missing"


@pytest.mark.parametrize(
    ("payload", "expected_error"),
    [
        ({"locale": "fr"}, None),
        ({"displayName": "Sam"}, None),
        ({"role": "manager"}, "forbidden"),
        ({"isAdmin": True}, "forbidden"),
        ({"locationIds": None}, "forbidden"),
        ({"email": "sam@example.org"}, "forbidden"),
    ],
    ids=str,
)
def test_a_user_changes_only_their_name_and_language(north_technician, payload, expected_error):
    user = pull_user(north_technician, north_technician.user_id)

    assert push_error(north_technician, build_update("users", user, **payload)) == expected_error


def test_a_technician_is_never_an_administrator(manager):
    assert invite_user(manager, role="technician", isAdmin=True)["isAdmin"] is False


def test_new_locations_change_what_the_device_holds(plant, manager, north_technician):
    user = pull_user(north_technician, north_technician.user_id)
    manager.update("users", user, locationIds=[plant.south_site["id"]])

    assert set(north_technician.pull()["equipment"]) == {plant.south_fan["id"]}


@pytest.mark.parametrize(
    "payload", [{"isAdmin": False}, {"isActive": False}, {"role": "technician"}], ids=str
)
def test_the_last_administrator_cannot_be_removed(manager, payload):
    entry = build_update("users", pull_user(manager, manager.user_id), **payload)

    assert push_error(manager, entry) == "last_administrator"


def test_an_invited_administrator_does_not_replace_the_last_one(manager):
    invite_user(manager, role="manager", isAdmin=True)
    entry = build_update("users", pull_user(manager, manager.user_id), isAdmin=False)

    assert push_error(manager, entry) == "last_administrator"


def test_one_of_two_administrators_may_step_down(plant, manager):
    plant.add_device(role="manager", is_admin=True)
    entry = build_update("users", pull_user(manager, manager.user_id), isAdmin=False)

    assert push_error(manager, entry) is None
