"""The statements of a write transaction, built once because every write runs them."""

from functools import cache

from sqlalchemy import BigInteger, Update, bindparam, func, insert, select, update

from rivetlog.database import get_table
from rivetlog.sync.models import ChangeCounter, HistoryEntry, SyncedRecord
from rivetlog.sync.queries import RECORD_IDS

LOCK_COUNTER = (
    select(ChangeCounter).filter_by(organisation_id=bindparam("organisation_id")).with_for_update()
)
INSERT_HISTORY = insert(get_table(HistoryEntry))


@cache
def build_renumbering(model: type[SyncedRecord]) -> Update:
    """Give the `record_ids` consecutive change numbers after `last_change_number`."""
    rows = func.unnest(RECORD_IDS).table_valued("id", with_ordinality="position").render_derived()
    table = get_table(model)
    return (
        update(table)
        .where(table.c.id == rows.c.id)
        .values(change_number=bindparam("last_change_number", type_=BigInteger()) + rows.c.position)
    )
