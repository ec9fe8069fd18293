import pytest

from tests.interventions.support import (
    fetch_record,
    fetch_work,
    format_hours_ago,
    push_edit,
    start_work,
)
from tests.support import build_create, build_delete, build_update


@pytest.fixture
def shared_work(plant, technician, colleague):
    return plant.add_intervention(technician, colleague, report="Seal replaced.")


def pause_work(device, work, entry):
    device.update("timeEntries", entry, end=format_hours_ago(1))
    return push_edit(device, work, status="paused")["record"]


def build_closed_entry(work, start_hours_ago=3, end_hours_ago=2):
    return build_create(
        "timeEntries",
        interventionId=work["id"],
        start=format_hours_ago(start_hours_ago),
        end=format_hours_ago(end_hours_ago),
    )


def test_a_second_timer_ends_the_first_where_it_starts(plant, technician, work):
    _, first_entry = start_work(technician, work)

    _, second_entry = start_work(technician, plant.add_intervention(technician), hours_ago=1)

    assert fetch_record(technician, "timeEntries", first_entry)["end"] == second_entry["start"]


def test_a_second_timer_pauses_the_first_work(plant, technician, work):
    start_work(technician, work)

    start_work(technician, plant.add_intervention(technician), hours_ago=1)

    assert fetch_work(technician, work)["status"] == "paused"


def test_work_stays_in_progress_while_a_colleagues_timer_runs(technician, colleague, shared_work):
    start_work(colleague, shared_work)

    work = pause_work(technician, *start_work(technician, shared_work))

    assert work["status"] == "in_progress"


def test_work_pauses_when_the_last_timer_stops(technician, colleague, shared_work):
    _, colleague_entry = start_work(colleague, shared_work)
    pause_work(technician, *start_work(technician, shared_work))

    colleague.update("timeEntries", colleague_entry, end=format_hours_ago(0))

    assert fetch_work(technician, shared_work)["status"] == "paused"


def test_completion_closes_every_timer(technician, colleague, shared_work):
    start_work(colleague, shared_work)
    work, _ = start_work(technician, shared_work)

    work = technician.update("interventions", work, status="done")

    ends = [entry["end"] for entry in technician.pull_list("timeEntries")]
    assert ends == [work["completedAt"]] * 2


def test_the_owners_end_replaces_the_servers_estimate(manager, technician, work):
    work, entry = start_work(technician, work)
    manager.update("interventions", work, status="cancelled")
    end = format_hours_ago(1)

    assert technician.update("timeEntries", entry, end=end)["end"] == end


def test_removing_the_only_working_assignee_pauses_the_work(manager, technician, work):
    work, _ = start_work(technician, work)

    assert manager.update("interventions", work, assigneeIds=[])["status"] == "paused"


def test_adding_past_time_leaves_the_running_timer_alone(technician, work):
    _, entry = start_work(technician, work, hours_ago=1)

    technician.push_accepted(build_closed_entry(work))

    assert fetch_record(technician, "timeEntries", entry)["end"] is None


def test_an_entry_cannot_end_before_it_starts(technician, work):
    result = technician.push_one(build_closed_entry(work, start_hours_ago=1, end_hours_ago=2))

    assert result["error"]["code"] == "invalid_payload"


def test_a_manager_corrects_a_technicians_entry(manager, technician, work):
    entry = technician.push_accepted(build_closed_entry(work))

    corrected_entry = manager.update("timeEntries", entry, end=format_hours_ago(1))

    assert corrected_entry["userId"] == technician.user_id


def test_a_technician_cannot_delete_a_colleagues_entry(technician, colleague, shared_work):
    entry = colleague.push_accepted(build_closed_entry(shared_work))

    assert technician.push_one(build_delete("timeEntries", entry))["error"]["code"] == "forbidden"


def test_only_people_involved_record_time(colleague, work):
    assert colleague.push_one(build_closed_entry(work))["error"]["code"] == "forbidden"


@pytest.mark.usefixtures("validated_work")
def test_the_time_of_validated_work_is_locked(technician):
    (entry,) = technician.pull_list("timeEntries")

    result = technician.push_one(build_update("timeEntries", entry, start=format_hours_ago(5)))

    assert result["error"]["code"] == "work_locked"
