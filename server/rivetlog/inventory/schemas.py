"""The wire format of the inventory module."""

from uuid import UUID

from rivetlog.schemas import Instant, Line, Quantity, RequiredLine, Schema
from rivetlog.sync.fields import RecordSchema


class ItemFields(Schema):
    name: RequiredLine
    code: Line = ""
    unit: Line = ""


class ItemRecord(ItemFields, RecordSchema):
    pass


class StoreFields(Schema):
    name: RequiredLine
    location_id: UUID | None = None


class StoreRecord(StoreFields, RecordSchema):
    pass


class StockFields(Schema):
    item_id: UUID
    store_id: UUID
    min_qty: Quantity
    bin: Line = ""


class StockRecord(StockFields, RecordSchema):
    qty: Quantity


class StockMoveFields(Schema):
    item_id: UUID
    store_id: UUID
    qty: Quantity
    kind: RequiredLine
    intervention_id: UUID | None = None
    at: Instant


class StockMoveRecord(StockMoveFields, RecordSchema):
    user_id: UUID
