"""The wire format of the planning module."""

from datetime import date
from uuid import UUID

from rivetlog.schemas import Schema
from rivetlog.sync.fields import RecordSchema


class AbsenceFields(Schema):
    user_id: UUID
    start: date
    end: date


class AbsenceRecord(AbsenceFields, RecordSchema):
    pass
