"""The wire format of absences."""

from datetime import date
from typing import Literal
from uuid import UUID

from rivetlog.schemas import Schema
from rivetlog.sync.fields import RecordSchema


class AbsenceFields(Schema):
    user_id: UUID
    start: date
    end: date
    reason: Literal["leave", "sick", "training", "other"] = "leave"


class AbsenceRecord(AbsenceFields, RecordSchema):
    pass
