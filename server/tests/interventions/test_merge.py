from uuid import uuid4

import pytest

from tests.interventions.support import (
    STEPS,
    complete_work,
    fetch_work,
    format_hours_ago,
    list_notification_kinds,
    push_edit,
    start_work,
)
from tests.support import build_create, build_delete, build_update


def test_steps_ticked_on_two_devices_merge_with_their_authors(plant, technician, colleague):
    work = plant.add_intervention(technician, colleague, steps=STEPS)
    technician.update("interventions", work, stepsDone=["lock"])

    merged_work = colleague.update("interventions", work, stepsDone=["clean"])

    authors = {tick["stepId"]: tick["userId"] for tick in merged_work["stepTicks"]}
    assert authors == {"lock": technician.user_id, "clean": colleague.user_id}


def test_two_technicians_who_take_the_same_work_are_both_assigned(plant, technician, colleague):
    work = plant.add_intervention()
    technician.update("interventions", work, assigneeIds=[technician.user_id])

    merged_work = colleague.update("interventions", work, assigneeIds=[colleague.user_id])

    assert merged_work["assigneeIds"] == [technician.user_id, colleague.user_id]


@pytest.mark.parametrize("span", ["planned", "downtime"])
def test_the_ends_of_a_span_lose_together(plant, manager, technician, span):
    start, end = f"{span}Start", f"{span}End"
    work = plant.add_intervention(
        technician, **{start: format_hours_ago(5), end: format_hours_ago(4)}
    )
    manager.update("interventions", work, **{start: work[start], end: format_hours_ago(3)})

    result = push_edit(technician, work, **{start: format_hours_ago(2), end: format_hours_ago(1)})

    assert result["conflictFields"] == [end, start]


def test_a_report_that_arrives_after_completion_conflicts(technician, done_work):
    result = push_edit(technician, done_work, report="Something else.")

    assert result["conflictFields"] == ["report"]


def test_a_step_that_arrives_after_completion_conflicts(technician, done_work):
    assert push_edit(technician, done_work, stepsDone=["clean"])["conflictFields"] == ["stepsDone"]


def test_the_manager_receives_the_report_that_lost(manager, technician, done_work):
    push_edit(technician, done_work, report="Something else.")

    lost_values = [activity["lostValues"] for activity in manager.pull_list("activities")]

    assert {"report": "Something else."} in lost_values


def test_resolving_a_conflict_changes_the_report_of_done_work(technician, done_work):
    entry = build_update("interventions", done_work, report="Mine.") | {"resolvesConflict": True}

    assert technician.push_accepted(entry)["report"] == "Mine."


def test_resolving_a_conflict_does_not_unlock_validated_work(technician, validated_work):
    entry = build_update("interventions", validated_work, report="Mine.")

    assert technician.push_one(entry | {"resolvesConflict": True})["conflictFields"] == ["report"]


def test_validated_work_is_locked_for_a_manager_too(manager, validated_work):
    assert push_edit(manager, validated_work, title="Other")["conflictFields"] == ["title"]


def test_a_delete_conflicts_with_a_colleagues_change(manager, technician, work):
    technician.update("interventions", work, report="Started.")

    assert manager.push_one(build_delete("interventions", work))["conflictFields"] == ["deleted"]


def push_offline_completion(device, work):
    """Push, in the app's order, everything from starting `work` to completing it."""
    start = format_hours_ago(2)
    time_entry = build_create("timeEntries", interventionId=work["id"], start=start)
    open_entry = {"id": time_entry["docId"], "rev": 0, "end": None}
    return device.push(
        build_update("interventions", work, status="in_progress"),
        time_entry,
        build_update("interventions", work, stepsDone=["lock"]),
        build_create(
            "photos", parentType="interventions", parentId=work["id"], fileKey=str(uuid4())
        ),
        build_update("interventions", work, report="Seal replaced."),
        build_update("interventions", work | {"status": "in_progress"}, status="done"),
        build_update("timeEntries", open_entry, end=format_hours_ago(1)),
    )


@pytest.fixture(params=["cancelled", "reassigned"])
def overridden_work(request, plant, manager, technician, colleague):
    """The work as the manager left it, after which an offline completion arrived."""
    work = plant.add_intervention(technician, steps=STEPS)
    changes = {
        "cancelled": {"status": "cancelled"},
        "reassigned": {"assigneeIds": [colleague.user_id]},
    }
    changed_work = manager.update("interventions", work, **changes[request.param])
    push_offline_completion(technician, work)
    return changed_work


def test_the_managers_change_stands_against_an_offline_completion(manager, overridden_work):
    work = fetch_work(manager, overridden_work)

    assert work["status"] == overridden_work["status"]
    assert work["assigneeIds"] == overridden_work["assigneeIds"]


def test_overridden_work_keeps_its_report_and_steps(manager, overridden_work):
    work = fetch_work(manager, overridden_work)

    assert (work["report"], work["stepsDone"]) == ("Seal replaced.", ["lock"])


@pytest.mark.usefixtures("overridden_work")
def test_overridden_work_keeps_its_photo(manager):
    assert len(manager.pull_list("photos")) == 1


def test_overridden_work_accepts_its_parts(manager, technician, overridden_work):
    stock = {
        "itemId": manager.create("items", name="Seal")["id"],
        "storeId": manager.create("stores", name="Main store")["id"],
        "at": format_hours_ago(1),
    }
    manager.create("stockMoves", **stock | {"at": format_hours_ago(9)}, kind="receipt", qty=2)

    issue = build_create(
        "stockMoves", **stock, kind="issue", qty=-1, interventionId=overridden_work["id"]
    )

    assert technician.push_one(issue)["status"] == "ok"


@pytest.mark.usefixtures("overridden_work")
def test_overridden_work_keeps_the_technicians_own_end_time(manager):
    (entry,) = manager.pull_list("timeEntries")

    assert entry["start"] < entry["end"] < format_hours_ago(0.5)


@pytest.mark.usefixtures("overridden_work")
def test_both_people_are_told_of_an_overridden_completion(manager, technician):
    assert "work_overridden" in list_notification_kinds(manager)
    assert "work_overridden" in list_notification_kinds(technician)


def test_work_taken_offline_and_cancelled_meanwhile_rejects_nothing(plant, manager, technician):
    work = plant.add_intervention(steps=STEPS)
    manager.update("interventions", work, status="cancelled")
    push_edit(technician, work, assigneeIds=[technician.user_id])

    results = push_offline_completion(technician, work | {"status": "assigned"})

    assert [result for result in results if result["status"] == "rejected"] == []


def test_joining_closed_work_leaves_its_team_unchanged(technician, colleague, work):
    complete_work(technician, work)

    result = push_edit(colleague, work, assigneeIds=[technician.user_id, colleague.user_id])

    assert result["record"]["assigneeIds"] == [technician.user_id]


def test_a_colleagues_start_is_no_conflict(plant, technician, colleague):
    work = plant.add_intervention(technician, colleague)
    start_work(colleague, work)

    assert push_edit(technician, work, status="in_progress")["status"] == "ok"
