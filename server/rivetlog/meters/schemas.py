"""The wire format of meters and readings."""

from typing import Annotated
from uuid import UUID

from pydantic import Field

from rivetlog.schemas import Instant, Line, Quantity, RequiredLine, Schema
from rivetlog.sync.fields import RecordSchema

MeterValue = Annotated[Quantity, Field(ge=0)]


class MeterFields(Schema):
    equipment_id: UUID
    name: RequiredLine
    unit: Line = ""


class MeterRecord(MeterFields, RecordSchema):
    last_value: Quantity | None


class MeterReadingFields(Schema):
    meter_id: UUID
    value: MeterValue
    taken_at: Instant
    replaced: bool = False
    final_value: MeterValue | None = None


class MeterReadingRecord(MeterReadingFields, RecordSchema):
    user_id: UUID
