"""Queues mail in the caller's transaction, so that a rolled-back change mails nobody."""

from uuid import UUID, uuid4

from rivetlog.clock import get_current_time
from rivetlog.database import db
from rivetlog.mail.models import MailKind, QueuedMail


def queue_mail(user_id: UUID, kind: MailKind, values: dict[str, str]) -> None:
    now = get_current_time()
    db.session.add(
        QueuedMail(
            id=uuid4(),
            user_id=user_id,
            kind=kind,
            values=values,
            created_at=now,
            attempt_count=0,
            next_attempt_at=now,
        )
    )
