"""Creates notifications."""

from collections.abc import Iterable
from uuid import UUID

from rivetlog.notifications.models import Notification, NotificationKind
from rivetlog.sync.models import SyncedRecord
from rivetlog.sync.registry import get_collection
from rivetlog.sync.transaction import WriteTransaction


def notify_users(
    transaction: WriteTransaction,
    user_ids: Iterable[UUID],
    kind: NotificationKind,
    record: SyncedRecord,
    label: str,
    includes_author: bool = False,
    module: str | None = None,
) -> None:
    """Notify `user_ids` about `record`. The change's author is skipped by default.

    Disabling `module`, which defaults to that of `record`, hides the notification.
    """
    collection = get_collection(type(record))
    for user_id in dict.fromkeys(user_ids):
        if includes_author or user_id != transaction.user_id:
            notification = Notification(
                user_id=user_id,
                actor_id=transaction.user_id,
                kind=kind,
                ref_type=collection.name,
                ref_id=record.id,
                label=label,
                module=module or collection.module,
                read=False,
                created_at=transaction.now,
            )
            transaction.create(notification)
