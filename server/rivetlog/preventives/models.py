"""Preventive plans."""

from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rivetlog.sync.models import SyncedRecord


class PreventivePlan(SyncedRecord):
    __tablename__ = "preventive_plans"

    title: Mapped[str]
    equipment_id: Mapped[UUID] = mapped_column(ForeignKey("equipment.id"), index=True)
    procedure_id: Mapped[UUID | None] = mapped_column(ForeignKey("procedures.id"))
    questionnaire_id: Mapped[UUID | None] = mapped_column(ForeignKey("questionnaires.id"))
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    interval_days: Mapped[int | None]
    # Repeats from `first_due_date` whenever the work is done, in place of `interval_days`.
    calendar: Mapped[str | None]
    meter_id: Mapped[UUID | None] = mapped_column(ForeignKey("meters.id"), index=True)
    meter_interval: Mapped[Decimal | None]
    first_due_date: Mapped[date | None]
    lead_days: Mapped[int]
    duration_minutes: Mapped[int]
    last_done_at: Mapped[datetime | None]
    last_done_value: Mapped[Decimal | None]
    # The id that the intervention of the current occurrence has, or will have.
    occurrence_id: Mapped[UUID]
    # The next due date follows this day: that of a skipped, or early calendar, occurrence.
    settled_date: Mapped[date | None]
    # The time and meter value of a skip since the last completion.
    skipped_at: Mapped[datetime | None]
    skipped_value: Mapped[Decimal | None]
    created_at: Mapped[datetime]
