"""Items, stores, the stock of an item in a store, and the moves that change it."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint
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
    __table_args__ = (UniqueConstraint("item_id", "store_id"),)

    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id"))
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), index=True)
    min_qty: Mapped[Decimal]
    bin: Mapped[str]
    qty: Mapped[Decimal]
    # The `creation_number` of the last move that `qty` reflects. Devices add the later ones.
    last_move_number: Mapped[int] = mapped_column(BigInteger)
    needs_recount: Mapped[bool]
    # True from a low-stock notification until `qty` reaches `min_qty` again.
    is_low_notified: Mapped[bool]


class StockMove(SyncedRecord):
    __tablename__ = "stock_moves"
    __table_args__ = (Index(None, "item_id", "at"),)

    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id"))
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), index=True)
    # A transfer is one record, so that its two sides are accepted or rejected together.
    to_store_id: Mapped[UUID | None] = mapped_column(ForeignKey("stores.id"), index=True)
    qty: Mapped[Decimal]
    kind: Mapped[str]
    intervention_id: Mapped[UUID | None] = mapped_column(ForeignKey("interventions.id"), index=True)
    # The order line that a receipt delivers.
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"), index=True)
    order_line_id: Mapped[UUID | None]
    at: Mapped[datetime]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Not a foreign key: that move may have been rejected.
    next_move_id: Mapped[UUID | None]
    # Orders moves by their arrival at the server.
    creation_number: Mapped[int] = mapped_column(BigInteger)


class RefusedIssue(SyncedRecord):
    """A part that an intervention used, and whose issue was refused for lack of stock."""

    __tablename__ = "refused_issues"

    # The id that the move keeps when its device sends it again.
    move_id: Mapped[UUID] = mapped_column(index=True)
    intervention_id: Mapped[UUID] = mapped_column(ForeignKey("interventions.id"), index=True)
    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id"))
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    qty: Mapped[Decimal]
    at: Mapped[datetime]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
