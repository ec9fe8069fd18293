"""The one way to write synced records, shared by routes, jobs and the CLI."""

from collections import defaultdict
from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from flask import current_app
from pydantic_core import to_json

from rivetlog.clock import get_current_time
from rivetlog.database import commit_without_expiring, db, end_read
from rivetlog.sync.dependants import collect_dependant_ids
from rivetlog.sync.fields import Values
from rivetlog.sync.models import NumberSequence, SyncedRecord
from rivetlog.sync.record_cache import RecordCache
from rivetlog.sync.registry import get_collection
from rivetlog.sync.values import (
    apply_column_defaults,
    omit_long_texts,
    read_values,
    serialize_values,
)
from rivetlog.sync.write_queries import LOCK_COUNTER, STORE_BOOKKEEPING, build_renumbering

HistoryAction = Literal["create", "update", "delete", "attach", "conflict"]
BatchEffect = Callable[["WriteTransaction", set[UUID]], None]


def load_sequence(organisation_id: UUID, prefix: str) -> NumberSequence:
    sequence = db.session.get(NumberSequence, (organisation_id, prefix))
    if sequence is None:
        sequence = NumberSequence(organisation_id=organisation_id, prefix=prefix, value=1000)
        db.session.add(sequence)
    return sequence


class WriteTransaction:
    """Stamps each write with a change number, a revision and a history entry."""

    def __init__(self, organisation_id: UUID, generation: UUID, last_change_number: int) -> None:
        self.organisation_id = organisation_id
        self.generation = generation
        self.last_change_number = last_change_number
        self.now = get_current_time()
        # The author of the current change and their device's time. A job has no author.
        self.user_id: UUID | None = None
        self.edited_at = self.now
        # The records written so far. It can name some whose savepoint was rolled back.
        self.written_ids: defaultdict[type[SyncedRecord], set[UUID]] = defaultdict(set)
        # The users whose `scope_version` a change of equipment visibility may have raised.
        self.reset_user_ids: set[UUID] = set()
        self.records = RecordCache()
        # When true, consecutive creates in one table share their insert and their batch effects.
        # A foreign key error or a refused right can then be spurious, so the caller must repeat a
        # failed transaction without it.
        self.defers_inserts = False
        self._deferred_effects: defaultdict[BatchEffect, set[UUID]] = defaultdict(set)
        self._pending_history: list[Values] = []
        self._pending_receipts: list[Values] = []
        self._sequences: dict[str, NumberSequence] = {}
        self._last_created_model: type[SyncedRecord] | None = None

    @property
    def effective_time(self) -> datetime:
        """`edited_at`, unless the device's clock puts it in the future."""
        return min(self.edited_at, self.now)

    def create(self, record: SyncedRecord) -> None:
        record.id = record.id or uuid4()
        record.organisation_id = self.organisation_id
        record.rev = 0
        record.deleted = False
        apply_column_defaults(record)
        self._stamp(record)
        self._add_history(record, "create", serialize_values(record, read_values(record)), {})
        self._insert(record)

    def save(self, record: SyncedRecord, previous: Values, lost_values: Values) -> None:
        """Store what differs from `previous`, and the values that lost a conflict."""
        changes = {
            name: value for name, value in read_values(record).items() if value != previous[name]
        }
        if changes:
            self._stamp(record)
        if changes or lost_values:
            self._add_history(
                record,
                "update" if changes else "conflict",
                serialize_values(record, changes),
                serialize_values(record, lost_values),
            )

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
        changes = {"collection": get_collection(type(child)).name, "id": str(child.id)}
        self._add_history(parent, "attach", changes, {})

    def defer_effect(self, effect: BatchEffect, record_id: UUID) -> None:
        """Call `effect` once for the `record_id` of all consecutive creates in one collection.

        Those creates do not see its result, so `effect` may add rights but must remove none.
        """
        self._deferred_effects[effect].add(record_id)
        if not self.defers_inserts:
            self.apply_deferred_effects()

    def apply_deferred_effects(self) -> None:
        while self._deferred_effects:
            effect, record_ids = self._deferred_effects.popitem()
            effect(self, record_ids)

    def add_receipt(self, entry_id: UUID, outcome: Values) -> None:
        """Store the outcome of the author's outbox entry. Call this outside any savepoint."""
        self._pending_receipts.append(
            {
                "user_id": self.user_id,
                "entry_id": entry_id,
                "outcome": outcome,
                "created_at": self.now,
            }
        )

    def issue_number(self, prefix: str) -> str:
        """Return the organisation's next human-readable number, such as `INT-1001`."""
        if prefix not in self._sequences:
            self._sequences[prefix] = load_sequence(self.organisation_id, prefix)
        self._sequences[prefix].value += 1
        return f"{prefix}-{self._sequences[prefix].value}"

    def renumber(self, model: type[SyncedRecord], record_ids: Iterable[UUID]) -> None:
        """Give records new change numbers, so that each device's next pull re-evaluates them."""
        if ids := list(record_ids):
            parameters = {"record_ids": ids, "last_change_number": self.last_change_number}
            db.session.execute(build_renumbering(model), parameters)
            self.last_change_number += len(ids)

    def renumber_with_dependants(
        self, model: type[SyncedRecord], record_ids: Iterable[UUID]
    ) -> None:
        """Renumber records and, transitively, the records that inherit their visibility."""
        for dependant_model, ids in collect_dependant_ids(model, set(record_ids)).items():
            self.renumber(dependant_model, ids)

    @contextmanager
    def begin_savepoint(self) -> Iterator[None]:
        """Undo the block's writes, history included, if it raises."""
        if self._pending_history:
            self.flush()
        try:
            with db.session.begin_nested():
                yield
                self.flush()
        except BaseException:
            self._pending_history.clear()
            self._sequences.clear()
            self.records.clear()
            raise

    def flush(self) -> None:
        """Store the history, the receipts and the counter. Until then, queries miss them."""
        db.session.flush()
        parameters = {
            "history": to_json(self._pending_history).decode(),
            "receipts": to_json(self._pending_receipts).decode(),
            "last_change_number": self.last_change_number,
            "organisation_id": self.organisation_id,
        }
        db.session.execute(STORE_BOOKKEEPING, parameters)
        self._pending_history, self._pending_receipts = [], []

    def _insert(self, record: SyncedRecord) -> None:
        # A flush keeps the order of one table's inserts, but does not order tables by foreign key.
        if type(record) is not self._last_created_model:
            db.session.flush()
        self._last_created_model = type(record)
        db.session.add(record)
        if not self.defers_inserts:
            db.session.flush()

    def _take_change_number(self) -> int:
        self.last_change_number += 1
        return self.last_change_number

    def _stamp(self, record: SyncedRecord) -> None:
        record.change_number = self._take_change_number()
        record.rev += 1
        record.updated_at = self.now
        self.written_ids[type(record)].add(record.id)
        self.records.add(record)

    def _add_history(
        self, record: SyncedRecord, action: HistoryAction, changes: Values, lost_values: Values
    ) -> None:
        """`changes` and `lost_values` are in wire format."""
        self._pending_history.append(
            {
                "id": uuid4(),
                "organisation_id": self.organisation_id,
                "rev": 1,
                "change_number": self._take_change_number(),
                "updated_at": self.now,
                "deleted": False,
                "collection": get_collection(type(record)).name,
                "record_id": record.id,
                "record_rev": record.rev,
                "action": action,
                "user_id": self.user_id,
                "edited_at": self.edited_at,
                "changes": omit_long_texts(changes),
                "lost_values": lost_values,
            }
        )


CommitListener = Callable[[WriteTransaction], None]
_commit_listeners: set[CommitListener] = set()


def add_commit_listener(listener: CommitListener) -> None:
    """Call `listener` after each commit that wrote records, once the lock is released."""
    _commit_listeners.add(listener)


def call_commit_listeners(transaction: WriteTransaction) -> None:
    for listener in _commit_listeners:
        try:
            listener(transaction)
            end_read()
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
        db.session.flush()
        # Objects loaded before the lock is granted may be stale by then.
        db.session.expire_all()
        counter = db.session.execute(LOCK_COUNTER, {"organisation_id": organisation_id}).one()
        transaction = WriteTransaction(organisation_id, counter.generation, counter.value)
        yield transaction
        transaction.flush()
        # The listeners read the written records, which would otherwise be loaded again.
        commit_without_expiring()
    except BaseException:
        db.session.rollback()
        raise
    if transaction.written_ids:
        call_commit_listeners(transaction)
    db.session.expire_all()
