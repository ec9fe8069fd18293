"""Applies a batch of outbox entries, each exactly once and independently of the others."""

from collections import defaultdict
from collections.abc import Iterable
from typing import Any
from uuid import UUID

from flask import current_app
from psycopg.errors import NumericValueOutOfRange
from pydantic import ValidationError
from sqlalchemy import bindparam, insert, select
from sqlalchemy.exc import DataError

from rivetlog.access.viewer import VIEWER_MODELS, Viewer, load_viewer
from rivetlog.database import db, get_table
from rivetlog.errors import TRANSIENT_ERRORS, ApiError, ErrorBody, describe_validation_error
from rivetlog.organisations.models import User
from rivetlog.sync.admission import admit_push
from rivetlog.sync.apply import apply_entry
from rivetlog.sync.collection import Collection
from rivetlog.sync.cursor import Cursor
from rivetlog.sync.models import PushReceipt
from rivetlog.sync.protocol import Entry, EntryHeader, Outcome, SyncStatus
from rivetlog.sync.queries import RECORD_IDS, is_any_of
from rivetlog.sync.registry import find_collection
from rivetlog.sync.serialization import load_visible_records
from rivetlog.sync.transaction import WriteTransaction, begin_write

SELECT_RECEIPTS = select(PushReceipt.entry_id, PushReceipt.outcome).where(
    PushReceipt.user_id == bindparam("user_id"), is_any_of(PushReceipt.entry_id, RECORD_IDS)
)
INSERT_RECEIPTS = insert(get_table(PushReceipt))


def push_entries(
    user: User, headers: list[EntryHeader], cursor: Cursor | None, generation: UUID | None
) -> dict[str, Any]:
    """Return the body of a push response. `generation` is the last one that the device saw."""
    # Taking the lock expires `user`, and reading its ids then would cost a query.
    user_id, organisation_id = user.id, user.organisation_id
    with admit_push(organisation_id), begin_write(organisation_id) as transaction:
        is_restored = generation not in (None, transaction.generation) or (
            cursor is not None and cursor.generation != transaction.generation
        )
        results = [] if is_restored else Push(transaction, user_id).apply(headers)
        status = SyncStatus(
            requires_reset=is_restored
            or (cursor is not None and cursor.scope_version != user.scope_version),
            generation=transaction.generation,
        )
    return {**status.model_dump(mode="json"), "results": results}


class Push:
    """One user's entries within one write transaction."""

    def __init__(self, transaction: WriteTransaction, user_id: UUID) -> None:
        self.transaction = transaction
        self.user_id = user_id
        self.initial_viewer = load_viewer(user_id)
        transaction.user_id = user_id

    def get_viewer(self) -> Viewer:
        """An earlier entry of the batch may have changed the user's rights."""
        if self.transaction.written_ids.keys() & VIEWER_MODELS:
            return load_viewer(self.user_id)
        return self.initial_viewer

    def apply(self, headers: list[EntryHeader]) -> list[dict[str, Any]]:
        """Return one result for each of `headers`. An entry with a receipt is not applied again."""
        outcomes = self.load_receipts([header.id for header in headers])
        entries: dict[UUID, Entry] = {}
        for header in headers:
            try:
                entries.setdefault(header.id, Entry.model_validate(header.model_dump()))
            except ValidationError as error:
                if header.id not in entries:
                    outcomes.setdefault(header.id, build_rejection(error).model_dump())

        if new_entries := [entry for entry in entries.values() if entry.id not in outcomes]:
            new_outcomes = {
                entry.id: outcome.model_dump()
                for entry, outcome in zip(new_entries, self.apply_batch(new_entries), strict=True)
            }
            self.store_receipts(new_outcomes)
            outcomes |= new_outcomes

        records = load_entry_records(self.get_viewer(), entries.values())
        return [
            {"id": header.id, **outcomes[header.id], "record": records.get(header.id)}
            for header in headers
        ]

    def apply_batch(self, entries: list[Entry]) -> list[Outcome]:
        """Apply `entries` in one savepoint. If one fails, apply each in a savepoint of its own."""
        try:
            with self.transaction.begin_savepoint(defers_inserts=len(entries) > 1):
                for collection, group in group_by_collection(entries).items():
                    if len(group) > 1:
                        self.transaction.records.preload_entries(collection, group)
                return [self.apply_one(entry) for entry in entries]
        except TRANSIENT_ERRORS:
            raise
        except Exception as error:  # noqa: BLE001
            if len(entries) == 1:
                return [self.reject(entries[0], error)]
        return [outcome for entry in entries for outcome in self.apply_batch([entry])]

    def apply_one(self, entry: Entry) -> Outcome:
        self.transaction.edited_at = entry.edited_at or self.transaction.now
        outcome = apply_entry(self.transaction, self.get_viewer(), entry)
        if not entry.is_create:
            # PostgreSQL must check these values before a later entry replaces them.
            db.session.flush()
        return outcome

    def reject(self, entry: Entry, error: Exception) -> Outcome:
        """A failure of the collection's reaction must not fail the push, which would repeat."""
        outcome = build_rejection(error)
        try:
            if outcome.error and (collection := find_collection(entry.collection)):
                with self.transaction.begin_savepoint():
                    collection.observe_rejection(self.transaction, entry, outcome.error)
        except TRANSIENT_ERRORS:
            raise
        except Exception as observer_error:  # noqa: BLE001
            return build_rejection(observer_error)
        return outcome

    def load_receipts(self, entry_ids: list[UUID]) -> dict[UUID, dict[str, Any]]:
        parameters = {"user_id": self.user_id, "record_ids": entry_ids}
        return {
            row.entry_id: row.outcome for row in db.session.execute(SELECT_RECEIPTS, parameters)
        }

    def store_receipts(self, outcomes: dict[UUID, dict[str, Any]]) -> None:
        common_values = {"user_id": self.user_id, "created_at": self.transaction.now}
        receipts = [
            {**common_values, "entry_id": entry_id, "outcome": outcome}
            for entry_id, outcome in outcomes.items()
        ]
        db.session.execute(INSERT_RECEIPTS, receipts)


def build_rejection(error: Exception) -> Outcome:
    if isinstance(error, ApiError):
        body = error.body
    elif isinstance(error, ValidationError):
        body = ErrorBody(code="invalid_payload", message=describe_validation_error(error))
    elif isinstance(error, DataError) and isinstance(error.orig, NumericValueOutOfRange):
        body = ErrorBody(code="invalid_payload", message="A resulting number is out of range.")
    else:
        current_app.logger.error("Unexpected error in a push entry", exc_info=error)
        body = ErrorBody(code="internal_error", message="The entry raised an unexpected error.")
    return Outcome(status="rejected", error=body)


def group_by_collection(entries: Iterable[Entry]) -> dict[Collection[Any], list[Entry]]:
    """Skip the entries that name an unknown collection."""
    groups = defaultdict(list)
    for entry in entries:
        if collection := find_collection(entry.collection):
            groups[collection].append(entry)
    return groups


def load_entry_records(viewer: Viewer, entries: Iterable[Entry]) -> dict[UUID, Any]:
    """Return, by entry id, the current record of each entry, where `viewer` may see it."""
    records: dict[UUID, Any] = {}
    for collection, group in group_by_collection(entries).items():
        if collection.is_available(viewer):
            doc_ids = {entry.doc_id for entry in group}
            visible_records = load_visible_records(collection, viewer, doc_ids)
            records |= {entry.id: visible_records.get(entry.doc_id) for entry in group}
    return records
