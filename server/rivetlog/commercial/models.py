"""Customers and suppliers, the records exchanged with them, and prices."""

import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rivetlog.commercial.schemas import TradeLine
from rivetlog.database import PydanticJson
from rivetlog.sync.models import SyncedRecord


class Party(SyncedRecord):
    __abstract__ = True

    name: Mapped[str]
    contact: Mapped[str]
    email: Mapped[str]
    phone: Mapped[str]
    address: Mapped[str]
    notes: Mapped[str]


class Customer(Party):
    __tablename__ = "customers"


class Supplier(Party):
    __tablename__ = "suppliers"


PARTY_MODELS: dict[str, type[Party]] = {"customer": Customer, "supplier": Supplier}


class Agreement(SyncedRecord):
    """A record that concerns one customer or one supplier."""

    __abstract__ = True

    party_type: Mapped[str]
    party_id: Mapped[UUID] = mapped_column(index=True)
    title: Mapped[str]
    reference: Mapped[str]
    notes: Mapped[str]

    @property
    def party_collection(self) -> str:
        return f"{self.party_type}s"


class TradeDocument(Agreement):
    """The shape that quotes, invoices and orders share."""

    __abstract__ = True

    number: Mapped[str]
    date: Mapped[datetime.date]
    due_date: Mapped[datetime.date | None]
    status: Mapped[str]
    lines: Mapped[list[TradeLine]] = mapped_column(PydanticJson(list[TradeLine]))
    total: Mapped[Decimal]
    intervention_id: Mapped[UUID | None] = mapped_column(ForeignKey("interventions.id"))
    # No foreign keys: quotes and orders would refer to each other.
    quote_id: Mapped[UUID | None] = mapped_column(index=True)
    order_id: Mapped[UUID | None]
    received_line_ids: Mapped[list[UUID]]


class Quote(TradeDocument):
    __tablename__ = "quotes"


class Invoice(TradeDocument):
    __tablename__ = "invoices"


class Order(TradeDocument):
    __tablename__ = "orders"


class Contract(Agreement):
    __tablename__ = "contracts"

    start: Mapped[datetime.date]
    end: Mapped[datetime.date]
    notice_days: Mapped[int]
    equipment_ids: Mapped[list[UUID]]
    # The value of `end` that managers were last notified of.
    notified_end: Mapped[datetime.date | None]


AGREEMENT_MODELS: tuple[type[Agreement], ...] = (Quote, Invoice, Order, Contract)


class Attachment(SyncedRecord):
    """A file of an agreement. It is not a `Document`, because technicians see those."""

    __tablename__ = "attachments"

    parent_type: Mapped[str]
    parent_id: Mapped[UUID] = mapped_column(index=True)
    name: Mapped[str]
    mime: Mapped[str]
    file_key: Mapped[UUID] = mapped_column(index=True)
    size: Mapped[int]


class ItemPrice(SyncedRecord):
    __tablename__ = "item_prices"

    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id"), index=True)
    cost: Mapped[Decimal | None]
    sale_price: Mapped[Decimal | None]
    supplier_id: Mapped[UUID | None] = mapped_column(ForeignKey("suppliers.id"))


class HourlyRate(SyncedRecord):
    __tablename__ = "hourly_rates"

    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    cost: Mapped[Decimal | None]
    sale_price: Mapped[Decimal | None]
