"""Shows on its intervention an issue that was refused for lack of stock, until it is accepted."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from rivetlog.database import db
from rivetlog.inventory.models import RefusedIssue, StockMove
from rivetlog.inventory.schemas import StockMoveFields
from rivetlog.sync.transaction import WriteTransaction


def find_refusal(move_id: UUID) -> RefusedIssue | None:
    return db.session.scalar(select(RefusedIssue).filter_by(move_id=move_id, deleted=False))


def record_refusal(transaction: WriteTransaction, move_id: UUID, move: StockMoveFields) -> None:
    if move.intervention_id and not find_refusal(move_id):
        refusal = RefusedIssue(
            move_id=move_id,
            intervention_id=move.intervention_id,
            item_id=move.item_id,
            store_id=move.store_id,
            qty=-move.qty,
            # Before any recount, even one later in the same push.
            at=min(move.at, transaction.now - timedelta(milliseconds=1)),
            user_id=transaction.user_id,
        )
        transaction.create(refusal)


def clear_refusal(transaction: WriteTransaction, move: StockMove) -> None:
    if move.intervention_id and (refusal := find_refusal(move.id)):
        transaction.delete(refusal)
