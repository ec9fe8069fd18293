"""The one way to write synced records, shared by routes, jobs and the CLI."""

from collections import defaultdict
from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from flask import current_app
from sqlalchemy import Uuid, func, inspect, literal, update
from sqlalchemy.dialects.postgresql import ARRAY, insert

from rivetlog.clock import get_current_time
from rivetlog.database import db
from rivetlog.schemas import MAX_LINE_LENGTH
from rivetlog.sync.fields import RecordSchema, Values, serialize_fields
from rivetlog.sync.models import ChangeCounter, HistoryEntry, NumberSequence, SyncedRecord
from rivetlog.sync.registry import get_collection, list_collections

HistoryAction = Literal["create", "update", "delete", "attach", "conflict"]
BOOKKEEPING_ATTRIBUTES = {*RecordSchema.model_fields, "organisation_id", "change_number"}


def read_values(record: SyncedRecord) -> Values:
    """Return the column values of `record`, without those that sync maintains."""
    names = inspect(type(record)).column_attrs.keys()
    return {name: getattr(record, name) for name in names if name not in BOOKKEEPING_ATTRIBUTES}


def omit_long_texts(changes: Values) -> Values:
    """Keep only the name of a long text: one that saves as it is typed changes many times."""
    return {
        name: None if isinstance(value, str) and len(value) > MAX_LINE_LENGTH else value
        for name, value in changes.items()
    }


class WriteTransaction:
    """Stamps each write with a change number, a revision and a history entry."""

    def __init__(self, counter: ChangeCounter) -> None:
        self.organisation_id = counter.organisation_id
        self.generation = counter.generation
        self.last_change_number = counter.value
        self.now = get_current_time()
        # The author of the current change and their device's time. A job has no author.
        self.user_id: UUID | None = None
        self.edited_at = self.now
        # The records written so far. It can name some whose savepoint was rolled back.
        self.written_ids: defaultdict[type[SyncedRecord], set[UUID]] = defaultdict(set)

    @property
    def effective_time(self) -> datetime:
        """`edited_at`, unless the device's clock puts it in the future."""
        return min(self.edited_at, self.now)

    def create(self, record: SyncedRecord) -> None:
        record.id = record.id or uuid4()
        self._insert(record)
        self._add_history(record, "create", read_values(record), {})

    def save(self, record: SyncedRecord, previous: Values, lost_values: Values) -> None:
        """Store what differs from `previous`, and the values that lost a conflict."""
        changes = {
            name: value for name, value in read_values(record).items() if value != previous[name]
        }
        if changes:
            self._stamp(record)
        if changes or lost_values:
            self._add_history(record, "update" if changes else "conflict", changes, lost_values)

    @contextmanager
    def edit(self, record: SyncedRecord) -> Iterator[None]:
        """Save the attributes of `record` that the block assigns."""
        previous = read_values(record)
        yield
        self.save(record, previous, {})

    def delete(self, record: SyncedRecord) -> None:
        record.deleted = True
        self._stamp(record)
        self._add_history(record, "delete", {}, {})

    def mark_attached(self, parent: SyncedRecord, child: SyncedRecord) -> None:
        """Raise the revision of `parent`, so that a delete made unaware of `child` conflicts."""
        self._stamp(parent)
        entry = self._add_history(parent, "attach", {}, {})
        entry.changes = {"collection": get_collection(type(child)).name, "id": str(child.id)}

    def issue_number(self, prefix: str) -> str:
        """Return the organisation's next human-readable number, such as `INT-1001`."""
        value = db.session.scalar(
            insert(NumberSequence)
            .values(organisation_id=self.organisation_id, prefix=prefix, value=1001)
            .on_conflict_do_update(
                constraint="pk_number_sequences", set_={"value": NumberSequence.value + 1}
            )
            .returning(NumberSequence.value)
        )
        return f"{prefix}-{value}"

    def renumber(self, model: type[SyncedRecord], record_ids: Iterable[UUID]) -> None:
        """Give records new change numbers, so that each device's next pull re-evaluates them."""
        ids = list(record_ids)
        rows = (
            func.unnest(literal(ids, ARRAY(Uuid)))
            .table_valued("id", with_ordinality="position")
            .render_derived()
        )
        db.session.execute(
            update(model)
            .where(model.id == rows.c.id)
            .values(change_number=self.last_change_number + rows.c.position),
            execution_options={"synchronize_session": False},
        )
        self.last_change_number += len(ids)

    def renumber_with_dependants(
        self, model: type[SyncedRecord], record_ids: Iterable[UUID]
    ) -> None:
        """Renumber records and, transitively, the records that inherit their visibility."""
        visited: defaultdict[type[SyncedRecord], set[UUID]] = defaultdict(set)
        pending = [(model, set(record_ids))]
        while pending:
            current_model, ids = pending.pop()
            ids -= visited[current_model]
            if not ids:
                continue
            visited[current_model] |= ids
            pending += [
                (collection.model, collection.list_dependant_ids(current_model, ids))
                for collection in list_collections()
            ]
        for visited_model, ids in visited.items():
            self.renumber(visited_model, ids)

    def _insert(self, record: SyncedRecord) -> None:
        record.organisation_id = self.organisation_id
        record.rev = 0
        record.deleted = False
        self._stamp(record)
        db.session.add(record)

    def _stamp(self, record: SyncedRecord) -> None:
        self.last_change_number += 1
        record.change_number = self.last_change_number
        record.rev += 1
        record.updated_at = self.now
        self.written_ids[type(record)].add(record.id)

    def _add_history(
        self, record: SyncedRecord, action: HistoryAction, changes: Values, lost_values: Values
    ) -> HistoryEntry:
        # The record goes first: the history entry's foreign keys may name it.
        db.session.flush()
        collection = get_collection(type(record))
        entry = HistoryEntry(
            id=uuid4(),
            collection=collection.name,
            record_id=record.id,
            record_rev=record.rev,
            action=action,
            user_id=self.user_id,
            edited_at=self.edited_at,
            changes=omit_long_texts(serialize_fields(collection.record_schema, changes)),
            lost_values=serialize_fields(collection.record_schema, lost_values),
        )
        self._insert(entry)
        return entry


CommitListener = Callable[[WriteTransaction], None]
_commit_listeners: set[CommitListener] = set()


def add_commit_listener(listener: CommitListener) -> None:
    """Call `listener` after each commit that wrote records, once the lock is released."""
    _commit_listeners.add(listener)


def call_commit_listeners(transaction: WriteTransaction) -> None:
    for listener in _commit_listeners:
        try:
            listener(transaction)
        except Exception:
            # The write is already committed, so its caller must not see a failure.
            current_app.logger.exception("A commit listener failed")
            db.session.rollback()


@contextmanager
def begin_write(organisation_id: UUID) -> Iterator[WriteTransaction]:
    """Lock the organisation's change counter, and commit when the block ends.

    The lock makes change numbers become visible in order, which is why a pull cursor skips no
    row. The block must do no network or file I/O.
    """
    try:
        counter = db.session.get_one(ChangeCounter, organisation_id, with_for_update=True)
        # Objects loaded before the lock was granted may be stale.
        db.session.expire_all()
        transaction = WriteTransaction(counter)
        yield transaction
        counter.value = transaction.last_change_number
        db.session.commit()
    except BaseException:
        db.session.rollback()
        raise
    if transaction.written_ids:
        call_commit_listeners(transaction)
