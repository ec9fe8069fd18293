"""Meters and their readings."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from rivetlog.sync.models import SyncedRecord
from rivetlog.sync.queries import build_target_index


class Meter(SyncedRecord):
    __tablename__ = "meters"
    __table_args__ = (build_target_index(),)

    equipment_id: Mapped[UUID] = mapped_column(ForeignKey("equipment.id"), index=True)
    name: Mapped[str]
    unit: Mapped[str]
    # The value of the reading with the latest `taken_at`.
    last_value: Mapped[Decimal | None]


class MeterReading(SyncedRecord):
    __tablename__ = "meter_readings"
    __table_args__ = (Index(None, "meter_id", "taken_at"),)

    meter_id: Mapped[UUID] = mapped_column(ForeignKey("meters.id"))
    value: Mapped[Decimal]
    taken_at: Mapped[datetime]
    # True for the first reading of a new physical meter.
    replaced: Mapped[bool]
    # What the old physical meter showed when it was replaced, if known.
    final_value: Mapped[Decimal | None]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
