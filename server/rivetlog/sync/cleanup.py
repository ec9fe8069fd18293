"""Deletes the receipts of entries that no device will send again."""

from datetime import timedelta

from sqlalchemy import delete

from rivetlog.clock import get_current_time
from rivetlog.database import db
from rivetlog.sync.models import PushReceipt

# A device whose reply was lost repeats the entry when it is next used, which can be months later.
RECEIPT_RETENTION = timedelta(days=400)


def delete_old_receipts() -> None:
    cutoff = get_current_time() - RECEIPT_RETENTION
    db.session.execute(delete(PushReceipt).where(PushReceipt.created_at < cutoff))
    db.session.commit()
