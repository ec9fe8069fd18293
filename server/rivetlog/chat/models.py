"""The tables of the chat module."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rivetlog.sync.models import SyncedRecord


class ChatThread(SyncedRecord):
    __tablename__ = "chat_threads"

    name: Mapped[str]
    intervention_id: Mapped[UUID | None] = mapped_column(ForeignKey("interventions.id"), index=True)


class ChatMessage(SyncedRecord):
    __tablename__ = "chat_messages"

    thread_id: Mapped[UUID] = mapped_column(ForeignKey("chat_threads.id"), index=True)
    text: Mapped[str]
    sent_at: Mapped[datetime]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)


class ChatReadMark(SyncedRecord):
    __tablename__ = "chat_read_marks"

    thread_id: Mapped[UUID] = mapped_column(ForeignKey("chat_threads.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
