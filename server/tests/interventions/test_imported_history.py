import pytest

from tests.auth.support import pull_organisation
from tests.interventions.support import format_hours_ago, list_notification_kinds, push_edit
from tests.support import build_create

CREATED_AT = "2024-03-01T08:00:00.000Z"
COMPLETED_AT = "2024-03-02T15:30:00.000Z"
OPEN_HISTORY = {"createdAt": CREATED_AT}
FINISHED_HISTORY = {"createdAt": CREATED_AT, "completedAt": COMPLETED_AT}


def push_import(device, plant, history=FINISHED_HISTORY, status="done", **payload):
    entry = build_create(
        "interventions",
        title="Replace seal",
        equipmentId=plant.north_pump["id"],
        status=status,
        importedHistory=history,
        **payload,
    )
    return device.push_one(entry)


def test_finished_work_keeps_its_dates_and_report(plant, manager):
    work = push_import(manager, plant, report="Seal replaced.")["record"]

    assert (work["createdAt"], work["completedAt"]) == (CREATED_AT, COMPLETED_AT)
    assert (work["status"], work["report"]) == ("done", "Seal replaced.")


@pytest.mark.parametrize(
    ("status", "history"),
    [
        ("planned", OPEN_HISTORY),
        ("in_progress", OPEN_HISTORY),
        ("paused", OPEN_HISTORY),
        ("cancelled", OPEN_HISTORY),
        ("validated", FINISHED_HISTORY),
    ],
)
def test_work_is_imported_in_any_status(plant, manager, status, history):
    assert push_import(manager, plant, history, status)["record"]["status"] == status


@pytest.mark.parametrize(
    ("status", "history"), [("done", OPEN_HISTORY), ("planned", FINISHED_HISTORY)]
)
def test_only_finished_work_has_a_completion_time(plant, manager, status, history):
    assert push_import(manager, plant, history, status)["error"]["code"] == "invalid_payload"


def test_a_future_completion_is_dated_now(plant, manager):
    history = {"createdAt": CREATED_AT, "completedAt": format_hours_ago(-48)}

    work = push_import(manager, plant, history)["record"]

    assert format_hours_ago(1) < work["completedAt"] <= format_hours_ago(0)


def test_importing_notifies_nobody(plant, manager, technician):
    push_import(manager, plant, OPEN_HISTORY, "assigned", assigneeIds=[technician.user_id])

    assert list_notification_kinds(technician) == []


def test_assigning_imported_work_later_notifies(plant, manager, technician):
    work = push_import(manager, plant, OPEN_HISTORY, "planned")["record"]

    manager.update("interventions", work, assigneeIds=[technician.user_id])

    assert list_notification_kinds(technician) == ["assignment"]


@pytest.mark.parametrize("role", ["technician", "manager"])
def test_only_an_administrator_imports(plant, role):
    assert push_import(plant.add_device(role=role), plant)["error"]["code"] == "forbidden"


def test_importing_needs_its_module(plant, manager):
    organisation = pull_organisation(manager)
    modules = [name for name in organisation["enabledModules"] if name != "importExport"]
    manager.update("organisations", organisation, enabledModules=modules)

    assert push_import(manager, plant)["error"]["code"] == "module_disabled"


def test_an_update_cannot_rewrite_history(plant, manager):
    result = push_edit(manager, plant.add_intervention(), importedHistory=OPEN_HISTORY)

    assert result["error"]["code"] == "invalid_payload"
