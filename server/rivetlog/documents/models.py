"""The tables of the documents module."""

from uuid import UUID

from sqlalchemy.orm import Mapped

from rivetlog.sync.models import SyncedRecord


class Document(SyncedRecord):
    __tablename__ = "documents"

    name: Mapped[str]
    mime: Mapped[str]
    file_key: Mapped[UUID]
    size: Mapped[int]
