"""Conversations, their messages, and how far each user has read."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rivetlog.sync.models import SyncedRecord


class ChatThread(SyncedRecord):
    """The conversation of an intervention or, without one, a named group."""

    __tablename__ = "chat_threads"

    name: Mapped[str]
    intervention_id: Mapped[UUID | None] = mapped_column(ForeignKey("interventions.id"), index=True)
    # Empty for an intervention's thread, whose members are the people on the work.
    member_ids: Mapped[list[UUID]]
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))


class ChatMessage(SyncedRecord):
    __tablename__ = "chat_messages"

    thread_id: Mapped[UUID] = mapped_column(ForeignKey("chat_threads.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    text: Mapped[str]
    # No foreign key: the photo is the message's child, and is created after it.
    photo_id: Mapped[UUID | None]
    sent_at: Mapped[datetime]
    # The order of arrival at the server, which no device's clock affects.
    position: Mapped[int] = mapped_column(BigInteger)


class ChatReadMark(SyncedRecord):
    __tablename__ = "chat_read_marks"

    thread_id: Mapped[UUID] = mapped_column(ForeignKey("chat_threads.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The position of the last message that the user has read.
    position: Mapped[int] = mapped_column(BigInteger)
