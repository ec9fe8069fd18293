"""The status rules. The app has the same ones, and both read tests/cases/status.json."""

from collections.abc import Sequence

from rivetlog.errors import ErrorCode
from rivetlog.procedures.schemas import Step

UNSTARTED_STATUSES = ("planned", "assigned")
STARTED_STATUSES = ("in_progress", "paused")
OPEN_STATUSES = (*UNSTARTED_STATUSES, *STARTED_STATUSES)
FINISHED_STATUSES = ("done", "validated")

TRANSITIONS: dict[str, tuple[str, ...]] = {
    "planned": ("assigned", "cancelled"),
    "assigned": ("planned", "in_progress", "cancelled"),
    "in_progress": ("paused", "done", "cancelled"),
    "paused": ("in_progress", "done", "cancelled"),
    "done": ("validated", *UNSTARTED_STATUSES),
    "validated": UNSTARTED_STATUSES,
    "cancelled": UNSTARTED_STATUSES,
}


def is_manager_transition(from_status: str, to_status: str) -> bool:
    """Return whether the transition validates, cancels or reopens."""
    return to_status in ("validated", "cancelled") or from_status not in OPEN_STATUSES


def find_transition_error(from_status: str, to_status: str, is_manager: bool) -> ErrorCode | None:
    if to_status not in TRANSITIONS[from_status]:
        return "invalid_transition"
    if is_manager_transition(from_status, to_status) and not is_manager:
        return "forbidden"
    return None


def find_completion_error(
    steps: Sequence[Step], steps_done: Sequence[str], report: str
) -> ErrorCode | None:
    if any(step.required and step.id not in steps_done for step in steps):
        return "steps_required"
    if not report.strip():
        return "report_required"
    return None
