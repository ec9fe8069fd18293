"""Keeps the quantity received on each line of an order."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import exists, func, select

from rivetlog.access.viewer import Viewer
from rivetlog.commercial.models import Order, TradeDocument
from rivetlog.commercial.schemas import TradeLine
from rivetlog.database import db
from rivetlog.errors import ApiError
from rivetlog.inventory.models import Item, StockMove
from rivetlog.notifications.models import Notification
from rivetlog.notifications.sending import notify_users
from rivetlog.sync.queries import is_any_of
from rivetlog.sync.registry import get_collection
from rivetlog.sync.transaction import WriteTransaction

RECEIVABLE_STATUSES = ("sent", "accepted")


def require_receivable(order: TradeDocument) -> None:
    if order.status not in RECEIVABLE_STATUSES:
        raise ApiError("order_not_open", f"An order with status {order.status!r} is not open.")


def refuse_stock_lines(order: TradeDocument, line_ids: set[UUID]) -> None:
    """Raise ApiError if one of `line_ids` orders an item, which only a stock move may receive.

    A device that has not downloaded the item yet takes its line for a service.
    """
    item_ids = [line.item_id for line in order.lines if line.id in line_ids and line.item_id]
    is_stocked = exists().where(
        is_any_of(Item.id, item_ids), Item.organisation_id == order.organisation_id, ~Item.deleted
    )
    with db.session.no_autoflush:
        if db.session.scalar(select(is_stocked)):
            raise ApiError("receipt_requires_store", "receivedLineIds names a line with an item.")


def build_received_lines(order: TradeDocument) -> list[TradeLine]:
    """Return the lines of `order`, with `received_qty` recomputed from what was recorded."""
    query = (
        select(StockMove.order_line_id, func.sum(StockMove.qty))
        .filter_by(order_id=order.id)
        .group_by(StockMove.order_line_id)
    )
    with db.session.no_autoflush:
        qty_by_line_id = dict(db.session.execute(query).all())
    qty_by_line_id |= {
        line.id: line.qty for line in order.lines if line.id in order.received_line_ids
    }
    return [
        line.model_copy(update={"received_qty": qty_by_line_id.get(line.id, Decimal(0))})
        for line in order.lines
    ]


def apply_receipt(transaction: WriteTransaction, move: StockMove) -> None:
    """Add the stored `move` to its order line. Raise ApiError if the line does not allow it."""
    order = db.session.get_one(Order, move.order_id)
    require_receivable(order)
    if order.party_type != "supplier":
        raise ApiError("invalid_payload", "orderId must name an order to a supplier.")
    line = next((line for line in order.lines if line.id == move.order_line_id), None)
    if line is None or line.item_id != move.item_id:
        raise ApiError("invalid_payload", "orderLineId must name a line of orderId for itemId.")
    if move.qty > (outstanding_qty := line.qty - line.received_qty):
        raise ApiError(
            "excessive_receipt", f"qty {move.qty} exceeds the {outstanding_qty} outstanding."
        )
    with transaction.edit(order):
        order.lines = build_received_lines(order)


def report_duplicate_receipt(transaction: WriteTransaction, viewer: Viewer, order_id: UUID) -> None:
    """Tell `viewer` that their receipt added nothing: only they know if it was another delivery."""
    if not get_collection(Order).has_right(viewer, order_id, "view"):
        return
    # One delivery has a move for each of its lines.
    is_reported = exists().where(
        Notification.user_id == viewer.user_id,
        Notification.kind == "duplicate_receipt",
        Notification.ref_id == order_id,
        ~Notification.read,
    )
    if not db.session.scalar(select(is_reported)):
        order = db.session.get_one(Order, order_id)
        notify_users(
            transaction,
            [viewer.user_id],
            "duplicate_receipt",
            order,
            order.number,
            includes_author=True,
            module="purchasing",
        )
