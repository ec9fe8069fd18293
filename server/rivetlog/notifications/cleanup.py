"""Deletes old notifications, on the server and on devices."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update

from rivetlog.clock import get_current_time
from rivetlog.database import db
from rivetlog.notifications.models import Notification
from rivetlog.sync.collection import Filter
from rivetlog.sync.models import HistoryEntry
from rivetlog.sync.queries import is_any_of
from rivetlog.sync.transaction import begin_write

READ_RETENTION = timedelta(days=90)
UNREAD_RETENTION = timedelta(days=365)
# The organisation's pushes wait for each batch.
BATCH_SIZE = 1000


def build_outdated_filter() -> Filter:
    now = get_current_time()
    return ~Notification.deleted & (
        (Notification.read & (Notification.created_at < now - READ_RETENTION))
        | (Notification.created_at < now - UNREAD_RETENTION)
    )


def delete_batch(organisation_id: UUID) -> int:
    """Keep each row as a tombstone, which tells devices to delete it. Return the row count."""
    query = select(Notification.id).filter_by(organisation_id=organisation_id)
    with begin_write(organisation_id) as transaction:
        ids = db.session.scalars(query.where(build_outdated_filter()).limit(BATCH_SIZE)).all()
        db.session.execute(
            update(Notification)
            .where(is_any_of(Notification.id, ids))
            .values(deleted=True, label="", rev=Notification.rev + 1, updated_at=transaction.now)
        )
        transaction.renumber(Notification, ids)
        db.session.execute(delete(HistoryEntry).where(is_any_of(HistoryEntry.record_id, ids)))
    return len(ids)


def delete_old_notifications() -> None:
    query = select(Notification.organisation_id).where(build_outdated_filter()).distinct()
    for organisation_id in db.session.scalars(query).all():
        row_count = BATCH_SIZE
        while row_count == BATCH_SIZE:
            row_count = delete_batch(organisation_id)
