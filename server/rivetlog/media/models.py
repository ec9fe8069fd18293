"""Uploaded files."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rivetlog.database import Base


class MediaFile(Base):
    """A file key and its owner. The content columns are None until the upload arrives."""

    __tablename__ = "media_files"

    key: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
    mime: Mapped[str | None]
    sha256: Mapped[str | None]
    # When the cleanup job first found that no record names the key.
    orphaned_at: Mapped[datetime | None]
