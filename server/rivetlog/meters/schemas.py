"""The wire format of the meters module."""

from uuid import UUID

from rivetlog.schemas import Instant, Line, Quantity, RequiredLine, Schema
from rivetlog.sync.fields import RecordSchema


class MeterFields(Schema):
    equipment_id: UUID
    name: RequiredLine
    unit: Line = ""


class MeterRecord(MeterFields, RecordSchema):
    last_value: Quantity | None


class MeterReadingFields(Schema):
    meter_id: UUID
    value: Quantity
    taken_at: Instant
    replaced: bool = False
    final_value: Quantity | None = None


class MeterReadingRecord(MeterReadingFields, RecordSchema):
    user_id: UUID
