"""The `timeEntries` collection."""

from itertools import pairwise
from operator import attrgetter

from rivetlog.access.viewer import Right, Viewer
from rivetlog.database import db
from rivetlog.errors import ApiError
from rivetlog.interventions.models import Intervention, TimeEntry
from rivetlog.interventions.rights import authorize_work_record
from rivetlog.interventions.schemas import TimeEntryFields, TimeEntryRecord
from rivetlog.interventions.scope import build_open_work_child_filter
from rivetlog.interventions.status import OPEN_STATUSES
from rivetlog.interventions.timers import close_entry, list_open_entries, reconcile_status
from rivetlog.sync.collection import Collection, Filter, Reference
from rivetlog.sync.registry import get_collection
from rivetlog.sync.transaction import WriteTransaction
from rivetlog.sync.write import Write


def stop_other_timers(transaction: WriteTransaction, entry: TimeEntry) -> None:
    """A user has one open entry: each earlier one ends where the next begins."""
    entries = list_open_entries(TimeEntry.user_id == entry.user_id)
    for earlier, later in pairwise(sorted(entries, key=attrgetter("start"))):
        close_entry(transaction, earlier, later.start)
        reconcile_status(transaction, db.session.get_one(Intervention, earlier.intervention_id))


def close_late_entry(
    transaction: WriteTransaction, entry: TimeEntry, intervention: Intervention
) -> None:
    """Close a timer that arrives after the work was closed or taken from its owner."""
    completed_at = intervention.completed_at
    end = completed_at if completed_at and completed_at > entry.start else transaction.now
    close_entry(transaction, entry, end)


class TimeEntries(Collection[TimeEntry]):
    name = "timeEntries"
    model = TimeEntry
    fields_schema = TimeEntryFields
    record_schema = TimeEntryRecord
    module = "interventions"
    references = (Reference(TimeEntry.intervention_id, Intervention, inherits_visibility=True),)

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        interventions = get_collection(Intervention)
        return interventions.build_reference_filter(TimeEntry.intervention_id, viewer, right)

    def build_priority_filter(self, viewer: Viewer) -> Filter:
        return build_open_work_child_filter(TimeEntry.intervention_id, viewer)

    def authorize_create(self, write: Write[TimeEntry]) -> None:
        write.record.user_id = write.viewer.user_id
        authorize_work_record(write.viewer, write.record.intervention_id)

    def authorize_update(self, write: Write[TimeEntry]) -> None:
        self.authorize_delete(write)
        write.refuse_changes("intervention_id")

    def authorize_delete(self, write: Write[TimeEntry]) -> None:
        if write.record.user_id != write.viewer.user_id:
            write.viewer.require_manager("change another user's time entry")
        authorize_work_record(write.viewer, write.record.intervention_id)

    def prepare_merge(self, write: Write[TimeEntry]) -> None:
        if write.record.is_end_estimated:
            write.rebase("end")

    def apply_rules(self, write: Write[TimeEntry]) -> None:
        entry = write.record
        if entry.end and entry.end < entry.start:
            raise ApiError("invalid_payload", "end must not be before start.")
        if "end" in write.values:
            entry.is_end_estimated = False

    def apply_effects(self, write: Write[TimeEntry]) -> None:
        entry, transaction = write.record, write.transaction
        intervention = db.session.get_one(Intervention, entry.intervention_id)
        is_running = entry.end is None and not entry.deleted
        was_running = not write.is_create and write.previous["end"] is None
        if is_running:
            is_assigned = entry.user_id in intervention.assignee_ids
            if is_assigned and intervention.status in OPEN_STATUSES:
                stop_other_timers(transaction, entry)
            else:
                close_late_entry(transaction, entry, intervention)
        if is_running or was_running:
            reconcile_status(transaction, intervention)
