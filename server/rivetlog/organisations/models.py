"""Organisations and their users."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from rivetlog.sync.models import SyncedRecord


class Organisation(SyncedRecord):
    __tablename__ = "organisations"

    code: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    time_zone: Mapped[str]
    currency: Mapped[str]
    enabled_modules: Mapped[list[str]]
    is_nfc_enabled: Mapped[bool]


class User(SyncedRecord):
    __tablename__ = "users"
    __table_args__ = (UniqueConstraint("organisation_id", "email"),)

    email: Mapped[str]
    password_hash: Mapped[str | None]
    # When the last invitation was requested. None once the user has a password.
    invited_at: Mapped[datetime | None]
    display_name: Mapped[str]
    role: Mapped[str]
    is_admin: Mapped[bool]
    is_active: Mapped[bool]
    locale: Mapped[str]
    weekly_hours: Mapped[Decimal]
    # None means every location.
    location_ids: Mapped[list[UUID] | None]
    # Raised when the set of records that the user may see changes wholesale.
    scope_version: Mapped[int] = mapped_column(default=0)
