"""The days on which a person cannot be given work."""

from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rivetlog.sync.models import SyncedRecord


class Absence(SyncedRecord):
    __tablename__ = "absences"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    start: Mapped[date]
    # Inclusive.
    end: Mapped[date]
    reason: Mapped[str]
