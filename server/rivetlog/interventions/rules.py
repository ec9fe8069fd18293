"""Merge rules, validation and server-owned fields of an intervention."""

from rivetlog.database import db
from rivetlog.errors import ApiError
from rivetlog.interventions.models import Intervention, TimeEntry
from rivetlog.interventions.rights import PROCEDURE_FIELDS, WORK_FIELDS
from rivetlog.interventions.schemas import StepTick
from rivetlog.interventions.status import (
    FINISHED_STATUSES,
    OPEN_STATUSES,
    STARTED_STATUSES,
    UNSTARTED_STATUSES,
    find_completion_error,
    find_transition_error,
)
from rivetlog.interventions.timers import list_open_entries
from rivetlog.procedures.models import Procedure
from rivetlog.sync.transaction import WriteTransaction
from rivetlog.sync.write import Write


def prepare_merge(write: Write[Intervention]) -> None:
    status = write.record.status
    if status == "validated":
        write.mark_conflict(*(write.values.keys() - {"status", "pause_reason"}))
    elif status == "done":
        write.mark_conflict(*(WORK_FIELDS | PROCEDURE_FIELDS) - {"status", "pause_reason"})
        if write.resolves_conflict:
            write.conflict_fields.discard("report")
    if status not in OPEN_STATUSES and not write.viewer.is_manager:
        write.mark_conflict("assignee_ids")

    # The latest reason stands, and only while the work is started.
    write.rebase("pause_reason")
    if status not in STARTED_STATUSES:
        write.values.pop("pause_reason", None)
    if "status" in write.values:
        prepare_status_merge(write)


def prepare_status_merge(write: Write[Intervention]) -> None:
    intervention, viewer = write.record, write.viewer
    new_status = write.values["status"]
    if not viewer.is_manager and viewer.user_id not in intervention.assignee_ids:
        write.mark_conflict("status")
        return

    # A colleague's start or pause does not contradict this user's start, pause or completion.
    if (
        intervention.status in STARTED_STATUSES
        and write.base_values.get("status") in ("assigned", *STARTED_STATUSES)
        and new_status in (*STARTED_STATUSES, "done")
    ):
        write.rebase("status")
    if new_status == "paused" and list_open_entries(
        TimeEntry.intervention_id == intervention.id, TimeEntry.user_id != viewer.user_id
    ):
        write.values["status"] = intervention.status


def derive_assignment_fields(intervention: Intervention) -> None:
    known_ids = intervention.participant_ids or []
    intervention.assignee_ids = list(dict.fromkeys(intervention.assignee_ids))
    intervention.participant_ids = list(dict.fromkeys([*known_ids, *intervention.assignee_ids]))
    if intervention.status in UNSTARTED_STATUSES:
        intervention.status = "assigned" if intervention.assignee_ids else "planned"


def initialize_intervention(transaction: WriteTransaction, intervention: Intervention) -> None:
    """Set the server-owned fields of a new intervention, whether a user or a job creates it."""
    intervention.number = transaction.issue_number("INT")
    intervention.created_by_id = transaction.user_id
    intervention.created_at = transaction.effective_time
    intervention.step_ticks = []
    if intervention.procedure_id and not intervention.steps:
        intervention.steps = db.session.get_one(Procedure, intervention.procedure_id).steps
    derive_assignment_fields(intervention)


def apply_rules(write: Write[Intervention]) -> None:
    intervention = write.record
    start, end = intervention.planned_start, intervention.planned_end
    if start and end and end < start:
        raise ApiError("invalid_payload", "plannedEnd must not be before plannedStart.")

    if write.is_create:
        if intervention.status not in UNSTARTED_STATUSES:
            raise ApiError("invalid_transition", "A new intervention is planned or assigned.")
        initialize_intervention(write.transaction, intervention)
    elif write.has_changed("status"):
        apply_transition(write)
    derive_assignment_fields(intervention)
    if write.has_changed("steps_done"):
        record_step_ticks(write)


def apply_transition(write: Write[Intervention]) -> None:
    intervention = write.record
    from_status, to_status = write.previous["status"], intervention.status
    error_code = find_transition_error(from_status, to_status, write.viewer.is_manager)
    if error_code is None and to_status == "done":
        error_code = find_completion_error(
            intervention.steps, intervention.steps_done, intervention.report
        )
    if error_code:
        raise ApiError(error_code, f"status cannot change from {from_status} to {to_status}.")

    if to_status == "done":
        intervention.completed_at = write.transaction.effective_time
    elif to_status not in FINISHED_STATUSES:
        intervention.completed_at = None
    if to_status != "paused":
        intervention.pause_reason = ""


def record_step_ticks(write: Write[Intervention]) -> None:
    intervention = write.record
    existing_ticks = {tick.step_id: tick for tick in intervention.step_ticks}
    intervention.step_ticks = [
        existing_ticks.get(step_id)
        or StepTick(
            step_id=step_id, user_id=write.viewer.user_id, at=write.transaction.effective_time
        )
        for step_id in intervention.steps_done
    ]
