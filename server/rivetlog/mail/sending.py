"""Sends queued mail. A mail leaves the queue only after the SMTP server has accepted it."""

from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused

from flask import current_app
from flask_mail import Connection
from sqlalchemy import Select, delete, select

from rivetlog.auth.tokens import find_active_user
from rivetlog.clock import get_current_time
from rivetlog.config import get_settings
from rivetlog.database import db
from rivetlog.mail.messages import build_message
from rivetlog.mail.models import QueuedMail
from rivetlog.mail.smtp import VerifiedConnection

MAX_AGE = timedelta(days=3)
# Multiplied by the attempt count. It must outlast an attempt, which it also reserves.
RETRY_DELAY = timedelta(minutes=5)


def select_due_mail() -> Select[QueuedMail]:
    is_due = QueuedMail.next_attempt_at <= get_current_time()
    return select(QueuedMail).where(is_due).order_by(QueuedMail.next_attempt_at).limit(1)


def discard_outdated_mail() -> None:
    is_outdated = QueuedMail.created_at < get_current_time() - MAX_AGE
    for mail_id in db.session.scalars(
        delete(QueuedMail).where(is_outdated).returning(QueuedMail.id)
    ):
        current_app.logger.error("Discarded mail %s, unsent after %s", mail_id, MAX_AGE)
    db.session.commit()


def claim_due_mail() -> QueuedMail | None:
    """Postpone the next due mail, so that no other worker takes it and a failure retries later."""
    mail = db.session.scalar(select_due_mail().with_for_update(skip_locked=True))
    if mail:
        mail.attempt_count += 1
        mail.next_attempt_at = get_current_time() + RETRY_DELAY * mail.attempt_count
    db.session.commit()
    return mail


def send_mail(connection: Connection, mail: QueuedMail) -> None:
    if recipient := find_active_user(mail.user_id):
        message = build_message(mail, recipient)
        # The message's link must work by the time it arrives.
        db.session.commit()
        connection.send(message)
    db.session.delete(mail)
    db.session.commit()


def send_queued_mail() -> None:
    discard_outdated_mail()
    if not get_settings().mail_server or db.session.scalar(select_due_mail()) is None:
        return
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            while mail := claim_due_mail():
                try:
                    send_mail(connection, mail)
                except (SMTPRecipientsRefused, SMTPDataError) as error:
                    current_app.logger.error("The SMTP server refused mail %s: %s", mail.id, error)
    except OSError as error:
        current_app.logger.error("The SMTP connection failed: %r", error)
