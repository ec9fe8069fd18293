"""The state of one outbox entry while a collection's hooks process it."""

from dataclasses import dataclass, field
from typing import Generic

from pydantic.alias_generators import to_camel

from rivetlog.access.viewer import Viewer
from rivetlog.errors import ApiError
from rivetlog.sync.collection import RecordT
from rivetlog.sync.fields import Values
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
