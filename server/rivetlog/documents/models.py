"""Documents. Equipment lists its own in `Equipment.document_ids`."""

from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rivetlog.database import build_array_index
from rivetlog.sync.models import SyncedRecord


class Document(SyncedRecord):
    __tablename__ = "documents"
    __table_args__ = (build_array_index("intervention_ids"),)

    name: Mapped[str]
    mime: Mapped[str]
    file_key: Mapped[UUID] = mapped_column(index=True)
    size: Mapped[int]
    intervention_ids: Mapped[list[UUID]]
    # The uploader.
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
