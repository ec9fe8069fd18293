"""Spares a write transaction the repeated lookups of a batch."""

from collections.abc import Collection
from typing import cast
from uuid import UUID

from rivetlog.database import db
from rivetlog.sync.collection import RecordT
from rivetlog.sync.models import SyncedRecord
from rivetlog.sync.queries import load_records


class RecordCache:
    """Unlike the session's identity map, it keeps unreferenced records, and knows absent ones."""

    def __init__(self) -> None:
        self._records: dict[tuple[type[SyncedRecord], UUID], SyncedRecord | None] = {}

    def find(self, model: type[RecordT], record_id: UUID) -> RecordT | None:
        if (model, record_id) not in self._records:
            self._records[model, record_id] = db.session.get(model, record_id)
        return cast(RecordT | None, self._records[model, record_id])

    def preload(self, model: type[SyncedRecord], record_ids: Collection[UUID]) -> None:
        self._records |= {(model, record_id): None for record_id in record_ids}
        for record in load_records(model, record_ids):
            self.add(record)

    def add(self, record: SyncedRecord) -> None:
        self._records[type(record), record.id] = record

    def clear(self) -> None:
        self._records.clear()
