"""Writes demo records through the server's own rules, as if devices had pushed them."""

import random
from dataclasses import dataclass, field
from datetime import datetime, time, timedelta
from typing import Any
from uuid import UUID, uuid4

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python

from rivetlog.access.viewer import load_viewer
from rivetlog.database import db
from rivetlog.organisations.models import User
from rivetlog.sync.apply import apply_entry
from rivetlog.sync.collection import RecordT
from rivetlog.sync.models import SyncedRecord
from rivetlog.sync.protocol import Entry
from rivetlog.sync.registry import get_collection
from rivetlog.sync.transaction import WriteTransaction

HISTORY_DAYS = 180


@dataclass
class Plant:
    transaction: WriteTransaction
    now: datetime
    administrator: User
    manager: User
    technician: User
    south_technician: User
    colleagues: list[User]
    randomizer: random.Random = field(default_factory=lambda: random.Random(1))
    # Locations and procedures by name, and equipment by code.
    ids: dict[str, UUID] = field(default_factory=dict)

    def get_time(self, day_offset: int, hour: float) -> datetime:
        """Return `hour` o'clock, local time, `day_offset` days from today."""
        day = self.now.astimezone().date() + timedelta(days=day_offset)
        return datetime.combine(day, time()).astimezone() + timedelta(hours=hour)

    def act_as(self, user: User, at: datetime) -> None:
        """Attribute the following writes to `user` at the time `at`."""
        self.transaction.user_id = user.id
        self.transaction.now = self.transaction.edited_at = min(at, self.now)

    def create(
        self, model: type[RecordT], record_id: UUID | None = None, /, **payload: object
    ) -> RecordT:
        record_id = record_id or uuid4()
        self._push(model, record_id, 0, payload)
        return db.session.get_one(model, record_id)

    def update(self, record: SyncedRecord, **payload: object) -> None:
        self._push(type(record), record.id, record.rev, payload)

    def _push(
        self, model: type[SyncedRecord], record_id: UUID, base_rev: int, payload: dict[str, Any]
    ) -> None:
        collection = get_collection(model)
        entry = Entry(
            id=uuid4(),
            collection=collection.name,
            doc_id=record_id,
            op="upsert",
            base_rev=base_rev,
            payload={to_camel(name): to_jsonable_python(value) for name, value in payload.items()},
        )
        viewer = load_viewer(self.transaction.user_id or self.administrator.id)
        outcome = apply_entry(self.transaction, viewer, entry)
        if outcome.status != "ok":
            raise RuntimeError(f"Seeding {collection.name} {record_id} gave {outcome}.")
