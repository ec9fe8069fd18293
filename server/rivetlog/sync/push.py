"""Applies a batch of outbox entries, each exactly once and independently of the others."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from flask import current_app
from pydantic import ValidationError
from sqlalchemy import select

from rivetlog.access.viewer import Viewer, load_viewer
from rivetlog.database import db
from rivetlog.errors import TRANSIENT_ERRORS, ApiError, ErrorBody, describe_validation_error
from rivetlog.organisations.models import User
from rivetlog.sync.apply import apply_entry
from rivetlog.sync.cursor import Cursor
from rivetlog.sync.models import PushReceipt
from rivetlog.sync.protocol import Entry, EntryHeader, Outcome, SyncStatus
from rivetlog.sync.queries import is_any_of
from rivetlog.sync.registry import find_collection, list_available_collections
from rivetlog.sync.serialization import load_visible_records
from rivetlog.sync.transaction import WriteTransaction, begin_write


def push_entries(
    user: User, headers: list[EntryHeader], cursor: Cursor | None, generation: UUID | None
) -> dict[str, Any]:
    """Return the body of a push response. `generation` is the last one that the device saw."""
    with begin_write(user.organisation_id) as transaction:
        is_restored = generation not in (None, transaction.generation) or (
            cursor is not None and cursor.generation != transaction.generation
        )
        results = [] if is_restored else apply_entries(transaction, user, headers)
        status = SyncStatus(
            requires_reset=is_restored
            or (cursor is not None and cursor.scope_version != user.scope_version),
            generation=transaction.generation,
        )
    return {**status.model_dump(mode="json"), "results": results}


def apply_entries(
    transaction: WriteTransaction, user: User, headers: list[EntryHeader]
) -> list[dict[str, Any]]:
    transaction.user_id = user.id
    receipts = db.session.scalars(
        select(PushReceipt).where(
            PushReceipt.user_id == user.id,
            is_any_of(PushReceipt.entry_id, [header.id for header in headers]),
        )
    )
    outcomes = {receipt.entry_id: receipt.outcome for receipt in receipts}
    entries: dict[UUID, Entry] = {}
    for header in headers:
        try:
            entries[header.id] = Entry.model_validate(header.model_dump())
        except ValidationError as error:
            outcomes.setdefault(header.id, build_rejection(error).model_dump())
        if header.id not in outcomes:
            outcomes[header.id] = apply_once(transaction, user, entries[header.id])

    records = load_entry_records(load_viewer(user), entries)
    return [
        {"id": header.id, **outcomes[header.id], "record": records.get(header.id)}
        for header in headers
    ]


def apply_once(transaction: WriteTransaction, user: User, entry: Entry) -> dict[str, Any]:
    """Apply `entry` in a savepoint, and store its receipt in the same transaction."""
    transaction.edited_at = entry.edited_at or transaction.now
    try:
        with db.session.begin_nested():
            # An earlier entry of the batch may have changed the user's rights.
            outcome = apply_entry(transaction, load_viewer(user), entry)
    except TRANSIENT_ERRORS:
        raise
    except Exception as error:  # noqa: BLE001
        outcome = build_rejection(error)
    if outcome.error and (collection := find_collection(entry.collection)):
        collection.observe_rejection(transaction, entry, outcome.error)
    receipt = PushReceipt(
        user_id=user.id, entry_id=entry.id, outcome=outcome.model_dump(), created_at=transaction.now
    )
    db.session.add(receipt)
    return receipt.outcome


def build_rejection(error: Exception) -> Outcome:
    if isinstance(error, ApiError):
        body = error.body
    elif isinstance(error, ValidationError):
        body = ErrorBody(code="invalid_payload", message=describe_validation_error(error))
    else:
        current_app.logger.error("Unexpected error in a push entry", exc_info=error)
        body = ErrorBody(code="internal_error", message="The entry raised an unexpected error.")
    return Outcome(status="rejected", error=body)


def load_entry_records(viewer: Viewer, entries: dict[UUID, Entry]) -> dict[UUID, Any]:
    """Return, by entry id, the current record of each entry, where `viewer` may see it."""
    entries_by_collection = defaultdict(list)
    for entry in entries.values():
        entries_by_collection[entry.collection].append(entry)
    records: dict[UUID, Any] = {}
    for collection in list_available_collections(viewer):
        if collection_entries := entries_by_collection[collection.name]:
            ids = {entry.doc_id for entry in collection_entries}
            visible_records = load_visible_records(collection, viewer, ids)
            records |= {entry.id: visible_records.get(entry.doc_id) for entry in collection_entries}
    return records
