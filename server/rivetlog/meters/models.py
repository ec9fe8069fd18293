"""The tables of the meters module."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rivetlog.sync.models import SyncedRecord


class Meter(SyncedRecord):
    __tablename__ = "meters"

    equipment_id: Mapped[UUID] = mapped_column(ForeignKey("equipment.id"), index=True)
    name: Mapped[str]
    unit: Mapped[str]
    last_value: Mapped[Decimal | None]


class MeterReading(SyncedRecord):
    __tablename__ = "meter_readings"

    meter_id: Mapped[UUID] = mapped_column(ForeignKey("meters.id"), index=True)
    value: Mapped[Decimal]
    taken_at: Mapped[datetime]
    replaced: Mapped[bool]
    final_value: Mapped[Decimal | None]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
