"""Spares a write transaction the repeated lookups of a batch."""

from collections.abc import Sequence
from contextlib import suppress
from typing import Any, cast
from uuid import UUID

from rivetlog.database import db
from rivetlog.sync.collection import Collection, RecordT
from rivetlog.sync.fields import get_wire_name
from rivetlog.sync.models import SyncedRecord
from rivetlog.sync.protocol import Entry
from rivetlog.sync.queries import load_records


def parse_ids(values: list[object]) -> set[UUID]:
    """Return the valid ids among `values`, which are not validated yet and may be lists."""
    ids = set()
    for value in values:
        for item in value if isinstance(value, list) else [value]:
            if isinstance(item, str):
                with suppress(ValueError):
                    ids.add(UUID(item))
    return ids


class RecordCache:
    """Unlike the session's identity map, it keeps unreferenced records, and knows absent ones."""

    def __init__(self) -> None:
        self._records: dict[tuple[type[SyncedRecord], UUID], SyncedRecord | None] = {}

    def find(self, model: type[RecordT], record_id: UUID) -> RecordT | None:
        if (model, record_id) not in self._records:
            self._records[model, record_id] = db.session.get(model, record_id)
        return cast(RecordT | None, self._records[model, record_id])

    def get_one(self, model: type[RecordT], record_id: UUID) -> RecordT:
        """Raise if the record is absent. A record whose insert is deferred costs no flush."""
        return self.find(model, record_id) or db.session.get_one(model, record_id)

    def find_all(self, model: type[RecordT], record_ids: set[UUID]) -> list[RecordT]:
        """Skip the ids that name no record."""
        if unknown_ids := {item for item in record_ids if (model, item) not in self._records}:
            self.preload(model, unknown_ids)
        return [record for item in record_ids if (record := self.find(model, item))]

    def preload_entries(self, collection: Collection[Any], entries: Sequence[Entry]) -> None:
        """Load the records that `entries` change or refer to, with one query for each field."""
        self.preload(collection.model, {entry.doc_id for entry in entries})
        for reference in collection.references:
            field = get_wire_name(reference.column.key)
            values = [(entry.payload or {}).get(field) for entry in entries]
            if target_ids := parse_ids(values):
                self.preload(reference.target, target_ids)

    def preload(self, model: type[SyncedRecord], record_ids: set[UUID]) -> None:
        self._records |= {(model, record_id): None for record_id in record_ids}
        for record in load_records(model, record_ids):
            self.add(record)

    def add(self, record: SyncedRecord) -> None:
        self._records[type(record), record.id] = record

    def clear(self) -> None:
        self._records.clear()
