"""Internal notifications."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from rivetlog.sync.models import SyncedRecord

NotificationKind = Literal[
    "access_granted",
    "assignment",
    "contract_ending",
    "duplicate_receipt",
    "low_stock",
    "preventive_due",
    "questionnaire_rejected",
    "questionnaire_validated",
    "recount",
    "work_done",
    "work_overridden",
    "work_reopened",
    "work_request",
    "work_validated",
]


class Notification(SyncedRecord):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "change_number"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[str]
    ref_type: Mapped[str]
    ref_id: Mapped[UUID]
    # The record's name at the time, which outlives the record.
    label: Mapped[str]
    module: Mapped[str | None]
    read: Mapped[bool]
    created_at: Mapped[datetime]
