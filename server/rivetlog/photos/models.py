"""Photos attached to other records."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rivetlog.sync.models import SyncedRecord


class Photo(SyncedRecord):
    __tablename__ = "photos"

    # The name of the parent's collection.
    parent_type: Mapped[str]
    parent_id: Mapped[UUID] = mapped_column(index=True)
    file_key: Mapped[UUID] = mapped_column(index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    taken_at: Mapped[datetime]
