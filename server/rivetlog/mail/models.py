"""The mail that waits to be sent."""

from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from rivetlog.database import Base

MailKind = Literal["invitation", "password_reset", "urgent_assignment", "urgent_request"]


class QueuedMail(Base):
    """Holds no link: a password link is issued when its mail is sent."""

    __tablename__ = "queued_mail"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[MailKind] = mapped_column(Text)
    # The values of the placeholders in the mail's texts.
    values: Mapped[dict[str, Any]]
    created_at: Mapped[datetime]
    attempt_count: Mapped[int]
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
