"""Applies a batch of outbox entries, each exactly once and independently of the others."""

from collections import defaultdict
from collections.abc import Iterable
from itertools import groupby
from typing import Any
from uuid import UUID

from flask import current_app
from psycopg.errors import NumericValueOutOfRange
from pydantic import ValidationError
from sqlalchemy import bindparam, select
from sqlalchemy.exc import DataError

from rivetlog.access.viewer import VIEWER_MODELS, Viewer, load_viewer
from rivetlog.auth.bearer import require_caller
from rivetlog.auth.caller import Caller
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

RECEIPTS = get_table(PushReceipt)
SELECT_RECEIPTS = select(RECEIPTS.c.entry_id, RECEIPTS.c.outcome).where(
    RECEIPTS.c.user_id == bindparam("user_id"), is_any_of(RECEIPTS.c.entry_id, RECORD_IDS)
)


def push_entries(
    organisation_id: UUID,
    headers: list[EntryHeader],
    cursor: Cursor | None,
    generation: UUID | None,
) -> dict[str, Any]:
    """Return the body of a push response. `generation` is the last one that the device saw."""

    def commit_push(isolates_entries: bool) -> dict[str, Any]:
        with begin_write(organisation_id) as transaction:
            is_restored = generation not in (None, transaction.generation) or (
                cursor is not None and cursor.generation != transaction.generation
            )
            # The user's rights may have changed during the wait for the lock.
            push = Push(transaction, require_caller(), isolates_entries)
            results = [] if is_restored else push.apply(headers)
            status = SyncStatus(
                requires_reset=is_restored
                or (cursor is not None and cursor.scope_version != push.get_scope_version()),
                generation=transaction.generation,
            )
        return {**status.model_dump(mode="json"), "results": results}

    with admit_push(organisation_id):
        # Few pushes contain an entry that fails, so the first attempt pays for no savepoint.
        try:
            return commit_push(isolates_entries=False)
        except TRANSIENT_ERRORS:
            raise
        except Exception:  # noqa: BLE001
            return commit_push(isolates_entries=True)


class Push:
    """One user's entries within one write transaction.

    With `isolates_entries`, an entry that raises is rejected. Without it, `apply` raises.
    """

    def __init__(
        self, transaction: WriteTransaction, caller: Caller, isolates_entries: bool
    ) -> None:
        self.transaction = transaction
        self.user_id = caller.user.id
        self.isolates_entries = isolates_entries
        self.initial_viewer = caller.load_viewer()
        self.initial_scope_version = caller.user.scope_version
        transaction.user_id = self.user_id

    def get_viewer(self) -> Viewer:
        """An earlier entry of the batch may have changed the user's rights."""
        if self.transaction.written_ids.keys() & VIEWER_MODELS:
            return load_viewer(self.user_id)
        return self.initial_viewer

    def get_scope_version(self) -> int:
        is_reset = self.user_id in self.transaction.reset_user_ids
        if is_reset or self.transaction.written_ids.keys() & VIEWER_MODELS:
            return db.session.get_one(User, self.user_id).scope_version
        return self.initial_scope_version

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
            for entry, outcome in zip(new_entries, self.apply_batch(new_entries), strict=True):
                outcomes[entry.id] = outcome.model_dump()
                self.transaction.add_receipt(entry.id, outcomes[entry.id])

        records = load_entry_records(self.get_viewer(), entries.values())
        return [
            {"id": header.id, **outcomes[header.id], "record": records.get(header.id)}
            for header in headers
        ]

    def apply_batch(self, entries: list[Entry]) -> list[Outcome]:
        if self.isolates_entries:
            return [self.apply_in_savepoint(entry) for entry in entries]
        self.transaction.defers_inserts = len(entries) > 1
        for collection, group in group_by_collection(entries).items():
            if len(group) > 1:
                self.transaction.records.preload_entries(collection, group)
        outcomes: list[Outcome] = []
        for _, run in groupby(entries, key=lambda entry: (entry.collection, entry.is_create)):
            outcomes += [self.apply_one(entry) for entry in run]
            self.transaction.apply_deferred_effects()
        return outcomes

    def apply_in_savepoint(self, entry: Entry) -> Outcome:
        try:
            with self.transaction.begin_savepoint():
                return self.apply_one(entry)
        except TRANSIENT_ERRORS:
            raise
        except Exception as error:  # noqa: BLE001
            return self.reject(entry, error)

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
        rows = db.session.connection().execute(SELECT_RECEIPTS, parameters)
        return {row.entry_id: row.outcome for row in rows}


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
