"""Merge rules, validation and server-owned fields of an intervention."""

from datetime import datetime

from rivetlog.database import db
from rivetlog.errors import ApiError
from rivetlog.interventions.models import Intervention, TimeEntry
from rivetlog.interventions.rights import PROCEDURE_FIELDS, SIGNATURE_FIELDS
from rivetlog.interventions.schemas import ImportedHistory, StepTick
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
        write.mark_conflict("report", "steps_done", *PROCEDURE_FIELDS)
        if write.resolves_conflict:
            write.conflict_fields.discard("report")
    if status not in OPEN_STATUSES and not write.viewer.is_manager:
        refuse_late_assignment(write)

    # The latest reason stands, and only while the work is started.
    write.rebase("pause_reason")
    if status not in STARTED_STATUSES:
        write.values.pop("pause_reason", None)
    if "status" in write.values:
        prepare_status_merge(write)


def refuse_late_assignment(write: Write[Intervention]) -> None:
    """Keep the team of closed work, but accept the work of a technician who took it offline."""
    write.mark_conflict("assignee_ids")
    intervention, user_id = write.record, write.viewer.user_id
    if user_id in write.values.get("assignee_ids", []):
        intervention.participant_ids = list(dict.fromkeys([*intervention.participant_ids, user_id]))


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


def apply_history(intervention: Intervention, history: ImportedHistory, now: datetime) -> None:
    if (history.completed_at is not None) != (intervention.status in FINISHED_STATUSES):
        raise ApiError(
            "invalid_payload", "importedHistory.completedAt must be set for finished work only."
        )
    if intervention.preventive_plan_id:
        raise ApiError("invalid_payload", "importedHistory excludes preventivePlanId.")
    intervention.created_at = min(history.created_at, now)
    intervention.completed_at = min(history.completed_at, now) if history.completed_at else None


def check_span(name: str, start: datetime | None, end: datetime | None) -> None:
    if start and end and end < start:
        raise ApiError("invalid_payload", f"{name}End must not be before {name}Start.")


def check_values(intervention: Intervention) -> None:
    check_span("planned", intervention.planned_start, intervention.planned_end)
    check_span("downtime", intervention.downtime_start, intervention.downtime_end)
    if (intervention.downtime_start is None) != (intervention.downtime_end is None):
        raise ApiError("invalid_payload", "downtimeStart and downtimeEnd must be set together.")
    if intervention.signature_file_id and not intervention.signer_name:
        raise ApiError("invalid_payload", "signatureFileId requires a signerName.")


def apply_rules(write: Write[Intervention]) -> None:
    intervention = write.record
    check_values(intervention)
    if write.is_create:
        if intervention.status not in UNSTARTED_STATUSES and not intervention.imported_history:
            raise ApiError("invalid_transition", "A new intervention is planned or assigned.")
        initialize_intervention(write.transaction, intervention)
        if intervention.imported_history:
            apply_history(intervention, intervention.imported_history, write.transaction.now)
    elif write.has_changed("status"):
        apply_transition(write)
    derive_assignment_fields(intervention)
    if write.has_changed("steps_done"):
        record_step_ticks(write)
    if write.has_changed(*SIGNATURE_FIELDS):
        is_signed = bool(intervention.signer_name)
        intervention.signed_at = write.transaction.effective_time if is_signed else None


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
