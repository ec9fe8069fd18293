"""The tables of the preventives module."""

from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rivetlog.sync.models import SyncedRecord


class PreventivePlan(SyncedRecord):
    __tablename__ = "preventive_plans"

    title: Mapped[str]
    equipment_id: Mapped[UUID] = mapped_column(ForeignKey("equipment.id"), index=True)
