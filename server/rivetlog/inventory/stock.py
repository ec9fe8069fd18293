"""Keeps each stock's quantity, and tells managers when it needs attention."""

from datetime import timedelta
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID, uuid5

from sqlalchemy import BindParameter, bindparam, case, func, select

from rivetlog.database import db
from rivetlog.errors import ApiError
from rivetlog.inventory.models import Item, Stock, StockMove
from rivetlog.inventory.schemas import StockFields
from rivetlog.notifications.models import Notification, NotificationKind
from rivetlog.notifications.sending import notify_users
from rivetlog.organisations.queries import list_manager_ids
from rivetlog.sync.transaction import WriteTransaction

# An import or a stocktake can find thousands of low stocks within minutes.
BULK_NOTIFICATION_LIMIT = 10
BULK_NOTIFICATION_WINDOW = timedelta(hours=1)

ITEM_ID: BindParameter[UUID] = bindparam("item_id")
STORE_ID: BindParameter[UUID] = bindparam("store_id")
SELECT_STOCK = select(Stock).filter_by(item_id=ITEM_ID, store_id=STORE_ID)
IS_IN_STORE = StockMove.store_id == STORE_ID
IS_INCOMING_TRANSFER = StockMove.to_store_id == STORE_ID
SELECT_LATER_MOVES = select(
    func.bool_or(IS_IN_STORE & (StockMove.kind == "count")),
    func.sum(case((IS_INCOMING_TRANSFER, -StockMove.qty), else_=StockMove.qty)),
).where(
    StockMove.item_id == ITEM_ID,
    IS_IN_STORE | IS_INCOMING_TRANSFER,
    StockMove.at > bindparam("at"),
)


class LaterMoves(NamedTuple):
    """The moves of a stock that were made after a given one."""

    # A later count already reflects the given move.
    has_count: bool
    # Meaningful only without a count.
    qty_change: Decimal


def derive_stock_id(item_id: UUID, store_id: UUID) -> UUID:
    """Return the id that every device gives this stock."""
    return uuid5(item_id, str(store_id))


def find_stock(item_id: UUID, store_id: UUID) -> Stock | None:
    return db.session.scalar(SELECT_STOCK, {"item_id": item_id, "store_id": store_id})


def initialize_stock(stock: Stock) -> None:
    """Set the server-owned fields of a new stock."""
    stock.qty = Decimal(0)
    stock.last_move_number = 0
    stock.needs_recount = stock.is_low_notified = False


def ensure_stock(transaction: WriteTransaction, item_id: UUID, store_id: UUID) -> Stock:
    stock = find_stock(item_id, store_id)
    if stock is None:
        fields = StockFields(item_id=item_id, store_id=store_id)
        stock = Stock(id=derive_stock_id(item_id, store_id), **dict(fields))
        initialize_stock(stock)
        transaction.create(stock)
    return stock


def notify_managers(transaction: WriteTransaction, stock: Stock, kind: NotificationKind) -> None:
    item = db.session.get_one(Item, stock.item_id)
    manager_ids = list_manager_ids(transaction.organisation_id)
    notify_users(transaction, manager_ids, kind, item, item.name, includes_author=True)


def has_reached_notification_limit(transaction: WriteTransaction) -> bool:
    """Count the author's own copies of the low-stock notifications, which only a manager has."""
    query = select(func.count()).where(
        Notification.user_id == transaction.user_id,
        Notification.actor_id == transaction.user_id,
        Notification.kind == "low_stock",
        Notification.created_at > transaction.now - BULK_NOTIFICATION_WINDOW,
    )
    return db.session.execute(query).scalar_one() >= BULK_NOTIFICATION_LIMIT


def report_low_stock(transaction: WriteTransaction, stock: Stock, is_rate_limited: bool) -> None:
    """Notify managers once each time `qty` falls below `min_qty`.

    With `is_rate_limited`, a notification over the limit waits for the stock's next move.
    """
    is_low = stock.qty < stock.min_qty
    if is_low and not stock.is_low_notified:
        if is_rate_limited and has_reached_notification_limit(transaction):
            return
        notify_managers(transaction, stock, "low_stock")
    with transaction.edit(stock):
        stock.is_low_notified = is_low


def request_recount(transaction: WriteTransaction, stock: Stock) -> None:
    if not stock.needs_recount:
        notify_managers(transaction, stock, "recount")
        with transaction.edit(stock):
            stock.needs_recount = True


def load_later_moves(stock: Stock, move: StockMove) -> LaterMoves:
    parameters = {"item_id": stock.item_id, "store_id": stock.store_id, "at": move.at}
    has_count, qty_change = db.session.execute(SELECT_LATER_MOVES, parameters).one()
    return LaterMoves(bool(has_count), qty_change or Decimal(0))


def apply_count(transaction: WriteTransaction, stock: Stock, qty: Decimal) -> None:
    """`qty` is the counted quantity plus the later moves."""
    with transaction.edit(stock):
        stock.qty = max(qty, Decimal(0))
        stock.needs_recount = False
    if qty < 0:
        request_recount(transaction, stock)


def apply_change(transaction: WriteTransaction, stock: Stock, change: Decimal) -> None:
    if stock.qty + change < 0:
        raise ApiError("insufficient_stock", f"qty {change} exceeds the stock of {stock.qty}.")
    with transaction.edit(stock):
        stock.qty += change


def apply_move(transaction: WriteTransaction, move: StockMove) -> None:
    """Update the stocks that `move` touches. Raise ApiError if one would go below 0."""
    changes = {move.store_id: move.qty}
    if move.to_store_id:
        changes[move.to_store_id] = -move.qty
    for store_id, change in changes.items():
        stock = ensure_stock(transaction, move.item_id, store_id)
        later_moves = load_later_moves(stock, move)
        with transaction.edit(stock):
            stock.last_move_number = move.creation_number
        if later_moves.has_count:
            continue
        if move.kind == "count":
            apply_count(transaction, stock, move.qty + later_moves.qty_change)
        else:
            apply_change(transaction, stock, change)
        report_low_stock(transaction, stock, is_rate_limited=move.kind == "count")
