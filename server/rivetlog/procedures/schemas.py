"""The wire format of procedures."""

from typing import Annotated

from pydantic import AfterValidator, Field

from rivetlog.schemas import MAX_LIST_LENGTH, Paragraph, RequiredLine, Schema
from rivetlog.sync.fields import RecordSchema


class Step(Schema):
    id: RequiredLine
    text: Paragraph
    required: bool = True


def require_unique_ids(steps: list[Step]) -> list[Step]:
    if len({step.id for step in steps}) < len(steps):
        raise ValueError("each step must have a unique id")
    return steps


Steps = Annotated[list[Step], Field(max_length=MAX_LIST_LENGTH), AfterValidator(require_unique_ids)]


class ProcedureFields(Schema):
    name: RequiredLine
    steps: Steps = Field(default=[])


class ProcedureRecord(ProcedureFields, RecordSchema):
    pass
