"""The wire format of equipment."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from rivetlog.schemas import MAX_LIST_LENGTH, Line, Quantity, RequiredLine, Schema
from rivetlog.sync.fields import RecordSchema


class Characteristic(Schema):
    key: RequiredLine
    value: Line


class EquipmentPart(Schema):
    item_id: UUID
    qty: Annotated[Quantity, Field(gt=0)]


class EquipmentFields(Schema):
    name: RequiredLine
    code: Line = ""
    tag_id: RequiredLine | None = None
    location_id: UUID | None = None
    parent_id: UUID | None = None
    criticality: Literal["low", "normal", "high"] = "normal"
    characteristics: list[Characteristic] = Field(default=[], max_length=MAX_LIST_LENGTH)
    parts: list[EquipmentPart] = Field(default=[], max_length=MAX_LIST_LENGTH)
    document_ids: list[UUID] = Field(default=[], max_length=MAX_LIST_LENGTH)


class EquipmentRecord(EquipmentFields, RecordSchema):
    pass
