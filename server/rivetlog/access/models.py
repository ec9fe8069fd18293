"""Access grants."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rivetlog.sync.models import SyncedRecord


class AccessGrant(SyncedRecord):
    __tablename__ = "access_grants"

    from_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    to_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # A module name, or the id of a record of `scope_collection`.
    scope: Mapped[str]
    scope_collection: Mapped[str | None]
    right: Mapped[str]
    until: Mapped[datetime]
    # Visibility reads this flag rather than the clock, so that ending a grant is a change.
    is_ended: Mapped[bool]
    # Orders grants by creation. A grant can only derive from an earlier one.
    creation_number: Mapped[int] = mapped_column(BigInteger)
