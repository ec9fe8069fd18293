"""The wire format of preventive plans."""

from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from rivetlog.schemas import (
    EARLIEST_INSTANT,
    LATEST_INSTANT,
    Instant,
    Quantity,
    RequiredLine,
    Schema,
)
from rivetlog.sync.fields import RecordSchema

MAX_INTERVAL_DAYS = 36_500
MAX_LEAD_DAYS = 365
MAX_DURATION_MINUTES = 60_000

Calendar = Literal["weekly", "monthly", "quarterly", "yearly"]
BoundedDate = Annotated[date, Field(ge=EARLIEST_INSTANT.date(), lt=LATEST_INSTANT.date())]


class PreventivePlanFields(Schema):
    title: RequiredLine
    equipment_id: UUID
    procedure_id: UUID | None = None
    questionnaire_id: UUID | None = None
    assignee_id: UUID | None = None
    interval_days: Annotated[int, Field(ge=1, le=MAX_INTERVAL_DAYS)] | None = None
    calendar: Calendar | None = None
    meter_id: UUID | None = None
    meter_interval: Annotated[Quantity, Field(gt=0)] | None = None
    first_due_date: BoundedDate | None = None
    lead_days: int = Field(default=0, ge=0, le=MAX_LEAD_DAYS)
    duration_minutes: int = Field(default=60, ge=1, le=MAX_DURATION_MINUTES)
    last_done_at: Instant | None = None
    last_done_value: Quantity | None = None


class PreventivePlanRecord(PreventivePlanFields, RecordSchema):
    occurrence_id: UUID
    settled_date: date | None
    skipped_at: Instant | None
    skipped_value: Quantity | None
    created_at: Instant
