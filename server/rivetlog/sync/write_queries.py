"""The statements of a write transaction, built once because every write runs them."""

from functools import cache

from sqlalchemy import BigInteger, Update, bindparam, func, select, text, update

from rivetlog.database import get_table
from rivetlog.sync.models import ChangeCounter, SyncedRecord
from rivetlog.sync.queries import RECORD_IDS

LOCK_COUNTER = (
    select(get_table(ChangeCounter))
    .filter_by(organisation_id=bindparam("organisation_id"))
    .with_for_update()
)
# `history` and `receipts` are JSON arrays of rows. One statement shortens the hold of the lock.
STORE_BOOKKEEPING = text("""
    WITH history AS (
        INSERT INTO history_entries
        SELECT * FROM json_populate_recordset(NULL::history_entries, CAST(:history AS json))
    ), receipts AS (
        INSERT INTO push_receipts
        SELECT * FROM json_populate_recordset(NULL::push_receipts, CAST(:receipts AS json))
    )
    UPDATE change_counters SET value = :last_change_number WHERE organisation_id = :organisation_id
""")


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
