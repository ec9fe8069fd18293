"""The wire format of the preventives module."""

from uuid import UUID

from rivetlog.schemas import RequiredLine, Schema
from rivetlog.sync.fields import RecordSchema


class PreventivePlanFields(Schema):
    title: RequiredLine
    equipment_id: UUID


class PreventivePlanRecord(PreventivePlanFields, RecordSchema):
    pass
