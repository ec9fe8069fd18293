"""The wire format of the inventory module."""

from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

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
    min_qty: Annotated[Quantity, Field(ge=0)] = Decimal(0)
    bin: Line = ""


class StockRecord(StockFields, RecordSchema):
    qty: Quantity
    last_move_number: int
    needs_recount: bool


class StockMoveFields(Schema):
    item_id: UUID
    store_id: UUID
    to_store_id: UUID | None = Field(default=None, description="The destination of a transfer.")
    qty: Quantity = Field(
        description="The change in `storeId`, negative for an issue or a transfer. "
        "For a count, the quantity counted."
    )
    kind: Literal["issue", "return", "receipt", "transfer", "count"]
    intervention_id: UUID | None = None
    order_id: UUID | None = None
    order_line_id: UUID | None = Field(
        default=None, description="The line that a receipt delivers."
    )
    at: Instant
    next_move_id: UUID | None = Field(
        default=None,
        description="For a count that was sent later than it was made: the first move of the "
        "stock that the same device recorded in between.",
    )


class StockMoveRecord(StockMoveFields, RecordSchema):
    user_id: UUID
    creation_number: int


class RefusedIssueFields(Schema):
    """A device can only delete the record."""


class RefusedIssueRecord(RefusedIssueFields, RecordSchema):
    move_id: UUID
    intervention_id: UUID
    item_id: UUID
    store_id: UUID
    qty: Quantity
    at: Instant
    user_id: UUID
