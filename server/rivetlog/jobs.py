"""The periodic jobs and their intervals. Each runs in an application context."""

from collections.abc import Callable
from datetime import timedelta

from rivetlog.auth.cleanup import delete_expired_credentials
from rivetlog.broker import delete_delivered_messages
from rivetlog.commercial.contracts import notify_ending_contracts
from rivetlog.mail.sending import send_queued_mail
from rivetlog.media.cleanup import delete_orphaned_files
from rivetlog.notifications.cleanup import delete_old_notifications
from rivetlog.preventives.generation import generate_due_work
from rivetlog.sync.cleanup import delete_old_receipts

# Each job must be idempotent: the PostgreSQL broker can lose a task, and the next run covers it.
PERIODIC_JOBS: dict[Callable[[], None], timedelta] = {
    delete_delivered_messages: timedelta(hours=1),
    delete_expired_credentials: timedelta(hours=1),
    delete_old_notifications: timedelta(hours=6),
    delete_old_receipts: timedelta(hours=6),
    delete_orphaned_files: timedelta(hours=6),
    generate_due_work: timedelta(minutes=5),
    notify_ending_contracts: timedelta(minutes=15),
    send_queued_mail: timedelta(seconds=10),
}
