"""What a change to an intervention does to timers, visibility and notifications."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select

from rivetlog.access.models import AccessGrant
from rivetlog.database import db
from rivetlog.equipment.models import Equipment
from rivetlog.equipment.visibility_changes import (
    publish_assignee_changes,
    publish_assignment,
    publish_new_work,
)
from rivetlog.interventions.models import Intervention, TimeEntry
from rivetlog.interventions.status import OPEN_STATUSES
from rivetlog.interventions.timers import close_entry, list_open_entries, reconcile_status
from rivetlog.notifications.models import NotificationKind
from rivetlog.notifications.sending import notify_users
from rivetlog.organisations.queries import list_manager_ids
from rivetlog.sync.models import HistoryEntry
from rivetlog.sync.registry import get_collection
from rivetlog.sync.transaction import WriteTransaction
from rivetlog.sync.write import Write


def apply_effects(write: Write[Intervention]) -> None:
    if not (write.is_create and write.record.imported_history):
        send_notifications(write)
    publish_visibility_changes(write)
    if not write.is_create and write.has_changed("status", "assignee_ids"):
        stop_timers(write)


def stop_timers(write: Write[Intervention]) -> None:
    """Closing the work stops every timer. Leaving it stops that person's."""
    intervention, transaction = write.record, write.transaction
    removed_ids = set(write.previous["assignee_ids"]) - set(intervention.assignee_ids)
    for entry in list_open_entries(TimeEntry.intervention_id == intervention.id):
        if intervention.status not in OPEN_STATUSES or entry.user_id in removed_ids:
            close_entry(transaction, entry, transaction.effective_time)
    if removed_ids:
        reconcile_status(transaction, intervention)


def renumber_equipment(transaction: WriteTransaction, equipment_id: UUID) -> None:
    equipment = db.session.get_one(Equipment, equipment_id)
    get_collection(Equipment).renumber_visible_set(transaction, equipment)


def is_granted(intervention: Intervention) -> bool:
    query = select(AccessGrant.id).filter_by(
        organisation_id=intervention.organisation_id, scope=str(intervention.id), is_ended=False
    )
    return db.session.scalar(query.limit(1)) is not None


def publish_moved_or_deleted_work(write: Write[Intervention]) -> None:
    intervention, transaction = write.record, write.transaction
    equipment_ids = {write.previous["equipment_id"], intervention.equipment_id}
    publish_assignee_changes(transaction, equipment_ids)
    transaction.renumber_with_dependants(Intervention, [intervention.id])
    # A grant on the work exposes its equipment.
    if is_granted(intervention):
        for equipment_id in equipment_ids:
            renumber_equipment(transaction, equipment_id)


def publish_visibility_changes(write: Write[Intervention]) -> None:
    intervention, transaction = write.record, write.transaction
    previous_ids = write.previous.get("assignee_ids", [])
    if write.is_create:
        publish_new_work(transaction, intervention)
    elif intervention.deleted or write.has_changed("equipment_id"):
        publish_moved_or_deleted_work(write)
    elif set(intervention.assignee_ids) != set(previous_ids):
        publish_assignment(
            transaction, intervention.equipment_id, intervention.assignee_ids, previous_ids
        )


def find_overriding_user_id(write: Write[Intervention]) -> UUID | None:
    """Return who last cancelled or reassigned the work, other than the change's author."""
    changes = HistoryEntry.changes
    return db.session.scalar(
        select(HistoryEntry.user_id)
        .where(
            HistoryEntry.record_id == write.record.id,
            HistoryEntry.user_id != write.viewer.user_id,
            changes.has_key("assigneeIds") | changes.contains({"status": "cancelled"}),
        )
        .order_by(HistoryEntry.record_rev.desc())
        .limit(1)
    )


def is_completion_overridden(write: Write[Intervention]) -> bool:
    return (
        "status" in write.conflict_fields
        and write.values["status"] == "done"
        and (
            write.record.status == "cancelled"
            or write.viewer.user_id not in write.record.assignee_ids
        )
    )


def send_notifications(write: Write[Intervention]) -> None:
    intervention, transaction = write.record, write.transaction

    def notify(user_ids: Iterable[UUID], kind: NotificationKind) -> None:
        includes_author = kind == "work_overridden"
        notify_users(transaction, user_ids, kind, intervention, intervention.title, includes_author)

    previous_assignee_ids = write.previous.get("assignee_ids", [])
    notify(set(intervention.assignee_ids) - set(previous_assignee_ids), "assignment")
    if write.is_create:
        if not intervention.assignee_ids and not write.viewer.is_manager:
            notify(list_manager_ids(transaction.organisation_id), "work_request")
    elif is_completion_overridden(write):
        user_ids = [write.viewer.user_id, find_overriding_user_id(write)]
        notify(filter(None, user_ids), "work_overridden")
    elif write.has_changed("status"):
        if intervention.status == "done":
            notify(list_manager_ids(transaction.organisation_id), "work_done")
        elif intervention.status == "validated":
            notify(intervention.assignee_ids, "work_validated")
        elif write.previous["status"] not in OPEN_STATUSES:
            notify(intervention.assignee_ids, "work_reopened")
