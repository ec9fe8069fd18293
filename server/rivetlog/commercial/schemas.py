"""The wire format of commercial records."""

import datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field

from rivetlog.documents.schemas import FileFields
from rivetlog.schemas import MAX_LIST_LENGTH, Line, Paragraph, Quantity, RequiredLine, Schema
from rivetlog.sync.fields import RecordSchema

PartyType = Literal["customer", "supplier"]
TradeStatus = Literal["draft", "sent", "accepted", "rejected", "paid", "cancelled"]
Price = Annotated[Quantity, Field(ge=0)]


class PartyFields(Schema):
    name: RequiredLine
    contact: Line = ""
    email: Line = ""
    phone: Line = ""
    address: Paragraph = ""
    notes: Paragraph = ""


class PartyRecord(PartyFields, RecordSchema):
    pass


class TradeLine(Schema):
    id: UUID = Field(default_factory=uuid4)
    description: Line = ""
    item_id: UUID | None = None
    qty: Annotated[Quantity, Field(gt=0)]
    unit_price: Price
    received_qty: Quantity = Field(default=Decimal(0), description="Set by the server, on orders.")


class TradeFields(Schema):
    party_type: PartyType = "customer"
    party_id: UUID
    title: Line = ""
    reference: Line = Field(default="", description="The other party's number for the record.")
    notes: Paragraph = ""
    date: datetime.date
    due_date: datetime.date | None = None
    status: TradeStatus = "draft"
    lines: list[TradeLine] = Field(default=[], max_length=MAX_LIST_LENGTH)
    intervention_id: UUID | None = None
    quote_id: UUID | None = Field(default=None, description="The source of an order or invoice.")
    order_id: UUID | None = Field(default=None, description="The order that an invoice bills.")
    received_line_ids: list[UUID] = Field(
        default=[],
        max_length=MAX_LIST_LENGTH,
        description="The lines of an order that were received in full without a stock move.",
    )


class OrderFields(TradeFields):
    party_type: PartyType = "supplier"


class TradeRecord(TradeFields, RecordSchema):
    number: str
    total: Quantity


class ContractFields(Schema):
    party_type: PartyType
    party_id: UUID
    title: Line = ""
    reference: Line = ""
    notes: Paragraph = ""
    start: datetime.date
    end: datetime.date
    notice_days: int = Field(
        default=30, ge=0, le=365, description="How long before `end` managers are notified."
    )
    equipment_ids: list[UUID] = Field(default=[], max_length=MAX_LIST_LENGTH)


class ContractRecord(ContractFields, RecordSchema):
    pass


class AttachmentFields(FileFields):
    parent_type: Literal["quotes", "invoices", "orders", "contracts"]
    parent_id: UUID


class AttachmentRecord(AttachmentFields, RecordSchema):
    pass


class PriceFields(Schema):
    cost: Price | None = None
    sale_price: Price | None = None


class ItemPriceFields(PriceFields):
    item_id: UUID
    supplier_id: UUID | None = None


class ItemPriceRecord(ItemPriceFields, RecordSchema):
    pass


class HourlyRateFields(PriceFields):
    user_id: UUID | None = Field(default=None, description="Null for the organisation's default.")


class HourlyRateRecord(HourlyRateFields, RecordSchema):
    pass
