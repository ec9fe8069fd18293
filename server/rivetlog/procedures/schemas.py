"""The wire format of procedures."""

from pydantic import Field

from rivetlog.schemas import MAX_LIST_LENGTH, Paragraph, RequiredLine, Schema
from rivetlog.sync.fields import RecordSchema


class Step(Schema):
    id: RequiredLine
    text: Paragraph
    required: bool = True


class ProcedureFields(Schema):
    name: RequiredLine
    steps: list[Step] = Field(default=[], max_length=MAX_LIST_LENGTH)


class ProcedureRecord(ProcedureFields, RecordSchema):
    pass
