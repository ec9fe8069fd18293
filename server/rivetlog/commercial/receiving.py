"""Keeps the quantity received on each line of an order."""

from decimal import Decimal

from sqlalchemy import func, select

from rivetlog.commercial.models import Order, TradeDocument
from rivetlog.commercial.schemas import TradeLine
from rivetlog.database import db
from rivetlog.errors import ApiError
from rivetlog.inventory.models import StockMove
from rivetlog.sync.transaction import WriteTransaction

RECEIVABLE_STATUSES = ("sent", "accepted")


def require_receivable(order: TradeDocument) -> None:
    if order.status not in RECEIVABLE_STATUSES:
        raise ApiError("order_not_open", f"An order with status {order.status!r} is not open.")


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
