"""Keeps each stock's quantity, and tells managers when it needs attention."""

from datetime import timedelta
from decimal import Decimal
from uuid import UUID, uuid5

from sqlalchemy import case, exists, func, select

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


def derive_stock_id(item_id: UUID, store_id: UUID) -> UUID:
    """Return the id that every device gives this stock."""
    return uuid5(item_id, str(store_id))


def find_stock(item_id: UUID, store_id: UUID) -> Stock | None:
    return db.session.scalar(select(Stock).filter_by(item_id=item_id, store_id=store_id))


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


def has_later_count(stock: Stock, move: StockMove) -> bool:
    """Return whether a count made after `move` already reflects it."""
    later_count = exists().where(
        StockMove.item_id == stock.item_id,
        StockMove.store_id == stock.store_id,
        StockMove.kind == "count",
        StockMove.at > move.at,
    )
    return bool(db.session.scalar(select(later_count)))


def sum_later_moves(stock: Stock, count: StockMove) -> Decimal:
    is_incoming_transfer = StockMove.to_store_id == stock.store_id
    change = case((is_incoming_transfer, -StockMove.qty), else_=StockMove.qty)
    query = select(func.sum(change)).where(
        StockMove.item_id == stock.item_id,
        (StockMove.store_id == stock.store_id) | is_incoming_transfer,
        StockMove.at > count.at,
    )
    return db.session.scalar(query) or Decimal(0)


def apply_count(transaction: WriteTransaction, stock: Stock, count: StockMove) -> None:
    qty = count.qty + sum_later_moves(stock, count)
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
        with transaction.edit(stock):
            stock.last_move_number = move.creation_number
        if has_later_count(stock, move):
            continue
        if move.kind == "count":
            apply_count(transaction, stock, move)
        else:
            apply_change(transaction, stock, change)
        report_low_stock(transaction, stock, is_rate_limited=move.kind == "count")
