"""The tables of the inventory module."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rivetlog.sync.models import SyncedRecord


class Item(SyncedRecord):
    __tablename__ = "items"

    name: Mapped[str]
    code: Mapped[str]
    unit: Mapped[str]


class Store(SyncedRecord):
    __tablename__ = "stores"

    name: Mapped[str]
    location_id: Mapped[UUID | None] = mapped_column(ForeignKey("locations.id"), index=True)


class Stock(SyncedRecord):
    __tablename__ = "stocks"

    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id"), index=True)
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), index=True)
    min_qty: Mapped[Decimal]
    bin: Mapped[str]
    qty: Mapped[Decimal]


class StockMove(SyncedRecord):
    __tablename__ = "stock_moves"

    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id"), index=True)
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), index=True)
    qty: Mapped[Decimal]
    kind: Mapped[str]
    intervention_id: Mapped[UUID | None] = mapped_column(ForeignKey("interventions.id"), index=True)
    at: Mapped[datetime]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
