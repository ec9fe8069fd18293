"""Preventive plans: rights, generation, and how closing work moves a plan on."""

from datetime import timedelta
from zoneinfo import ZoneInfo

import pytest

from rivetlog.clock import get_current_time
from rivetlog.preventives.generation import generate_due_work
from tests.support import build_create, build_delete, build_entry, build_update


def get_instant(day_offset):
    return (get_current_time() + timedelta(days=day_offset)).isoformat()


def get_date(day_offset):
    today = get_current_time().astimezone(ZoneInfo("Europe/Paris")).date()
    return (today + timedelta(days=day_offset)).isoformat()


def build_plan(equipment, **payload):
    values = {"title": "Service", "equipmentId": equipment["id"], "intervalDays": 7} | payload
    return build_create("preventivePlans", **values)


def add_plan(plant, **payload):
    return plant.manager.push_accepted(build_plan(plant.north_pump, **payload))


def add_meter(plant, equipment):
    return plant.manager.create("meters", name="Hours", unit="h", equipmentId=equipment["id"])


def add_meter_plan(plant, **payload):
    meter = add_meter(plant, plant.north_pump)
    return add_plan(plant, intervalDays=None, meterId=meter["id"], meterInterval=500, **payload)


def add_reading(plant, plan, value, day_offset, **payload):
    taken_at = get_instant(day_offset)
    plant.manager.create(
        "meterReadings", meterId=plan["meterId"], value=value, takenAt=taken_at, **payload
    )


def build_generation(plan):
    payload = {
        "title": "Service",
        "equipmentId": plan["equipmentId"],
        "preventivePlanId": plan["id"],
    }
    return build_entry("interventions", plan["occurrenceId"], payload)


def run_job(plant):
    """Run the periodic job, and return the organisation's interventions."""
    with plant.app.app_context():
        generate_due_work()
    return plant.manager.pull_list("interventions")


def complete_work(manager, work):
    work = manager.update("interventions", work, assigneeIds=[manager.user_id], report="Done.")
    work = manager.update("interventions", work, status="in_progress")
    return manager.update("interventions", work, status="done")


def reload_plan(manager, plan):
    return manager.pull()["preventivePlans"][plan["id"]]


def grant_module(manager, user, right):
    manager.create(
        "accessGrants",
        toUserId=user.user_id,
        scope="preventives",
        right=right,
        until=get_instant(1),
    )


def list_notification_kinds(user):
    return [notification["kind"] for notification in user.pull_list("notifications")]


def test_technician_sees_only_the_plans_of_their_locations(plant, north_technician):
    north_plan = add_plan(plant)
    plant.manager.push_accepted(build_plan(plant.south_fan))

    assert list(north_technician.pull()["preventivePlans"]) == [north_plan["id"]]


def test_plan_leaves_the_device_with_its_equipment(plant, north_technician):
    add_plan(plant)
    north_technician.pull()

    pump = plant.manager.pull()["equipment"][plant.north_pump["id"]]
    plant.manager.update("equipment", pump, locationId=plant.south_site["id"])

    assert north_technician.pull_list("preventivePlans") == []


def test_view_grant_shows_every_plan(plant, north_technician):
    plant.manager.push_accepted(build_plan(plant.south_fan))

    grant_module(plant.manager, north_technician, "view")

    assert len(north_technician.pull_list("preventivePlans")) == 1


@pytest.mark.parametrize(
    ("right", "expected"), [(None, "rejected"), ("view", "rejected"), ("use", "ok")]
)
@pytest.mark.parametrize("action", ["create", "update", "delete", "generate"])
def test_technician_needs_a_use_grant(plant, technician, action, right, expected):
    plan = add_plan(plant)
    if right:
        grant_module(plant.manager, technician, right)
    entries = {
        "create": build_plan(plant.north_pump),
        "update": build_update("preventivePlans", plan, title="Renamed"),
        "delete": build_delete("preventivePlans", plan),
        "generate": build_generation(plan),
    }

    assert technician.push_one(entries[action])["status"] == expected


@pytest.mark.parametrize(
    "payload",
    [
        {"intervalDays": None},
        {"intervalDays": 0},
        {"meterInterval": 500},
        {"calendar": "weekly", "firstDueDate": "2027-01-04"},
        {"calendar": "weekly", "intervalDays": None},
        {"firstDueDate": "9999-12-31"},
    ],
)
def test_invalid_schedule_is_rejected(plant, payload):
    result = plant.manager.push_one(build_plan(plant.north_pump, **payload))

    assert result["error"]["code"] == "invalid_payload"


def test_meter_of_other_equipment_is_rejected(plant):
    meter = add_meter(plant, plant.south_fan)

    entry = build_plan(plant.north_pump, meterId=meter["id"], meterInterval=500)

    assert plant.manager.push_one(entry)["error"]["code"] == "invalid_payload"


def test_two_managers_and_the_job_generate_one_intervention(plant):
    plan = add_plan(plant)
    other_manager = plant.add_device(role="manager")

    run_job(plant)
    plant.manager.push_accepted(build_generation(plan))
    other_manager.push_accepted(build_generation(plan))

    assert [work["id"] for work in run_job(plant)] == [plan["occurrenceId"]]


def test_job_waits_for_the_lead_time(plant):
    add_plan(plant, title="Later", firstDueDate=get_date(4), leadDays=3)
    add_plan(plant, title="Sooner", firstDueDate=get_date(3), leadDays=3)

    assert [work["title"] for work in run_job(plant)] == ["Sooner"]


def test_generated_work_has_the_steps_of_the_procedure(plant):
    steps = [{"id": "grease", "text": "Grease", "required": True}]
    procedure = plant.manager.create("procedures", name="Greasing", steps=steps)
    add_plan(plant, procedureId=procedure["id"])

    [work] = run_job(plant)

    assert [step["text"] for step in work["steps"]] == ["Grease"]


def test_default_assignee_receives_the_work_outside_their_locations(plant, north_technician):
    plant.manager.push_accepted(build_plan(plant.south_fan, assigneeId=north_technician.user_id))
    north_technician.pull()

    run_job(plant)

    assert [work["status"] for work in north_technician.pull_list("interventions")] == ["assigned"]
    assert plant.south_fan["id"] in north_technician.records["equipment"]
    assert list_notification_kinds(north_technician) == ["preventive_due"]


def test_managers_are_notified_when_the_assignee_is_inactive(plant, technician):
    add_plan(plant, assigneeId=technician.user_id)
    plant.manager.update("users", plant.manager.pull()["users"][technician.user_id], isActive=False)

    [work] = run_job(plant)

    assert work["assigneeIds"] == []
    assert list_notification_kinds(plant.manager) == ["preventive_due"]


def test_job_skips_an_organisation_that_disabled_the_module(plant):
    add_plan(plant)
    [organisation] = plant.manager.pull_list("organisations")

    plant.manager.update(
        "organisations", organisation, enabledModules=["equipment", "interventions"]
    )

    assert run_job(plant) == []


def test_completion_moves_the_plan_on(plant):
    plan = add_plan(plant)
    [work] = run_job(plant)

    work = complete_work(plant.manager, work)

    assert reload_plan(plant.manager, plan)["lastDoneAt"] == work["completedAt"]
    assert len(run_job(plant)) == 1


@pytest.mark.parametrize("action", ["cancel", "delete"])
def test_skipped_work_is_followed_by_the_next_occurrence(plant, action):
    add_plan(plant, leadDays=7)
    [work] = run_job(plant)
    entries = {
        "cancel": build_update("interventions", work, status="cancelled"),
        "delete": build_delete("interventions", work),
    }

    plant.manager.push_accepted(entries[action])

    open_dates = [work["dueDate"] for work in run_job(plant) if work["status"] == "planned"]
    assert open_dates == [get_date(7)]


def test_reopened_work_holds_back_the_next_occurrence_until_it_closes(plant):
    add_plan(plant, leadDays=7)
    work = complete_work(plant.manager, run_job(plant)[0])

    work = plant.manager.update("interventions", work, status="assigned")
    assert len(run_job(plant)) == 1

    plant.manager.update("interventions", work, status="cancelled")
    assert len(run_job(plant)) == 2


def test_calendar_dates_that_passed_count_as_missed_on_one_intervention(plant):
    entry = build_plan(
        plant.north_pump, intervalDays=None, calendar="weekly", firstDueDate=get_date(-23)
    )
    plant.manager.push_accepted(entry | {"editedAt": get_instant(-30)})

    complete_work(plant.manager, run_job(plant)[0])

    assert [work["missedCount"] for work in run_job(plant)] == [3]


def test_due_date_of_generated_work_cannot_be_changed(plant):
    add_plan(plant)
    [work] = run_job(plant)

    result = plant.manager.push_one(build_update("interventions", work, dueDate=get_date(9)))

    assert result["error"]["code"] == "invalid_payload"


@pytest.mark.parametrize(("value", "expected_count"), [(299, 0), (300, 1)])
def test_usage_carries_over_to_a_replacement_meter(plant, value, expected_count):
    plan = add_meter_plan(plant, lastDoneValue=1000, lastDoneAt=get_instant(-9))
    add_reading(plant, plan, 1200, -3)
    add_reading(plant, plan, 0, -2, replaced=True)

    add_reading(plant, plan, value, -1)

    assert len(run_job(plant)) == expected_count


def test_reading_that_syncs_after_the_completion_sets_the_last_done_value(plant):
    plan = add_meter_plan(plant)
    add_reading(plant, plan, 1200, -3)
    complete_work(plant.manager, run_job(plant)[0])

    add_reading(plant, plan, 1250, -1)

    assert reload_plan(plant.manager, plan)["lastDoneValue"] == 1250


def test_equipment_with_a_plan_cannot_be_deleted(plant, manager):
    add_plan(plant)
    pump = manager.pull()["equipment"][plant.north_pump["id"]]

    assert manager.push_one(build_delete("equipment", pump))["status"] == "conflict"
