"""Dates a move on the server's clock, keeping the order in which its device recorded it."""

from datetime import datetime, timedelta

from sqlalchemy import func, select

from rivetlog.database import db
from rivetlog.inventory.models import StockMove
from rivetlog.inventory.refusals import find_refusal
from rivetlog.sync.transaction import WriteTransaction

TICK = timedelta(milliseconds=1)


def find_previous_time(move: StockMove, next_move: StockMove | None) -> datetime | None:
    """Return the time of the last move of the item that the same user recorded before `move`."""
    query = select(func.max(StockMove.at)).filter_by(item_id=move.item_id, user_id=move.user_id)
    if next_move:
        query = query.where(StockMove.creation_number < next_move.creation_number)
    return db.session.scalar(query)


def correct_time(transaction: WriteTransaction, move: StockMove) -> datetime:
    """A count that is dated too late absorbs the moves made until then."""
    if move.intervention_id and (refusal := find_refusal(move.id)):
        return refusal.at
    next_move = db.session.get(StockMove, move.next_move_id) if move.next_move_id else None
    if next_move and next_move.organisation_id != transaction.organisation_id:
        next_move = None

    at = move.at
    # The device's clock is fast by at least this much.
    clock_error = max(transaction.edited_at, at) - transaction.now
    if clock_error > timedelta(0):
        at -= clock_error
        if previous_time := find_previous_time(move, next_move):
            at = max(at, min(previous_time + TICK, move.at))
    return min(at, next_move.at - TICK) if next_move else at
