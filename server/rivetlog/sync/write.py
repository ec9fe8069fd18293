"""The state of one outbox entry while a collection's hooks process it."""

from dataclasses import dataclass, field
from typing import Generic

from pydantic.alias_generators import to_camel
from sqlalchemy import or_, select

from rivetlog.access.viewer import Viewer
from rivetlog.database import db
from rivetlog.errors import ApiError
from rivetlog.sync.collection import RecordT
from rivetlog.sync.fields import Values
from rivetlog.sync.models import HistoryEntry
from rivetlog.sync.transaction import WriteTransaction


@dataclass
class Write(Generic[RecordT]):
    transaction: WriteTransaction
    viewer: Viewer
    record: RecordT
    # The parsed payload and base values, by attribute name.
    values: Values = field(default_factory=dict)
    base_values: Values = field(default_factory=dict)
    # The record's values before this write. Empty for a create.
    previous: Values = field(default_factory=dict)
    # The revision that the device held when the user made the change.
    base_rev: int = 0
    conflict_fields: set[str] = field(default_factory=set)
    # True when the user chose these values in a conflict note, having seen the server's.
    resolves_conflict: bool = False

    @property
    def is_create(self) -> bool:
        return not self.previous

    def has_changed(self, *names: str) -> bool:
        """Return whether the record differs from `previous` in any of `names`, or is new."""
        return self.is_create or any(
            getattr(self.record, name) != self.previous[name] for name in names
        )

    def was_changed_by_others(self, *names: str) -> bool:
        """Return whether another user changed the record, or one of `names`, after `base_rev`."""
        query = select(HistoryEntry.id).where(
            HistoryEntry.record_id == self.record.id,
            HistoryEntry.record_rev > self.base_rev,
            HistoryEntry.action != "conflict",
            HistoryEntry.user_id.is_distinct_from(self.viewer.user_id),
        )
        if names:
            has_names = (HistoryEntry.changes.has_key(to_camel(name)) for name in names)
            query = query.where(HistoryEntry.action == "update", or_(*has_names))
        return db.session.scalar(query.limit(1)) is not None

    def refuse_changes(self, *names: str) -> None:
        """Reject an update whose payload changes any of the immutable fields `names`."""
        for name in names:
            if self.values.get(name, self.previous[name]) != self.previous[name]:
                raise ApiError("invalid_payload", f"{to_camel(name)} cannot be changed.")

    def rebase(self, name: str) -> None:
        """Let the payload's value of `name` win, whatever the server holds."""
        self.base_values[name] = getattr(self.record, name)

    def mark_conflict(self, *names: str) -> None:
        """Let the server's values of `names` win wherever the payload would change them."""
        self.conflict_fields.update(
            name
            for name in names
            if name in self.values and self.values[name] != getattr(self.record, name)
        )
