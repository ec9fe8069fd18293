"""The interface through which a product module plugs a collection into sync."""

from abc import ABC, abstractmethod
from dataclasses import dataclass
from functools import cached_property
from typing import TYPE_CHECKING, Any, ClassVar, Generic, Literal, TypeVar
from uuid import UUID

from pydantic import Field, create_model
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, bindparam, false, select, true
from sqlalchemy.orm import InstrumentedAttribute

from rivetlog.access.statements import execute_for_viewer
from rivetlog.access.viewer import Right, Viewer
from rivetlog.database import db
from rivetlog.errors import ApiError, ErrorBody
from rivetlog.organisations.modules import Module
from rivetlog.schemas import Schema
from rivetlog.sync.fields import RecordSchema, get_field_types
from rivetlog.sync.models import SyncedRecord
from rivetlog.sync.protocol import Entry
from rivetlog.sync.queries import RECORD_IDS, is_any_of, matches_target

if TYPE_CHECKING:
    from rivetlog.sync.transaction import WriteTransaction
    from rivetlog.sync.write import Write

RecordT = TypeVar("RecordT", bound=SyncedRecord)
Filter = ColumnElement[bool]


@dataclass(frozen=True, eq=False)
class Reference:
    """A column that holds the id, or a list of ids, of records of `target`."""

    column: InstrumentedAttribute[Any]
    target: type[SyncedRecord]
    # What deleting the target does: conflict while this record exists, delete it too, or nothing.
    on_delete: Literal["restrict", "cascade", "keep"] = "restrict"
    # True when the visibility filter reads the target, so both must be renumbered together.
    inherits_visibility: bool = False
    # For a polymorphic reference: the attribute that names the target's collection.
    type_attribute: str | None = None

    @cached_property
    def referring_ids_query(self) -> Select[UUID]:
        """The ids of the records whose `column` is one of the `record_ids` parameter."""
        return select(self.column.class_.id).where(is_any_of(self.column, RECORD_IDS))


class Collection(ABC, Generic[RecordT]):
    """A synced collection. The write hooks run in the order of their definitions.

    A filter must depend on nothing but its arguments, and use the viewer's ids only in SQL
    expressions: `access.statements` shares it between users.
    """

    name: ClassVar[str]
    model: type[RecordT]
    # The fields that a payload may set, with their defaults. None for a read-only collection.
    fields_schema: ClassVar[type[Schema] | None] = None
    # The fields that a pull returns. Each is a column of `model`.
    record_schema: ClassVar[type[RecordSchema]]
    module: ClassVar[Module | None] = None
    references: ClassVar[tuple[Reference, ...]] = ()
    # List fields that merge per member.
    set_fields: ClassVar[frozenset[str]] = frozenset()
    # Groups of fields that win or lose a merge together.
    field_groups: ClassVar[tuple[frozenset[str], ...]] = ()
    # The attribute that holds the key of the record's media file.
    file_key_attribute: ClassVar[str | None] = None
    # True when an access grant may name a single record of this collection.
    is_grantable: ClassVar[bool] = False
    # True when a record grant can change `is_available`. No `removedIds` could withdraw the
    # records when it ends, so such a grant resets its holder's devices.
    is_restricted: ClassVar[bool] = False
    # The models of other modules whose writes `observe_write` receives.
    observed_models: ClassVar[tuple[type[SyncedRecord], ...]] = ()

    @cached_property
    def payload_schema(self) -> type[Schema]:
        """`fields_schema` with every field optional."""
        field_types = get_field_types(self.fields_schema) if self.fields_schema else {}
        optional_fields: dict[str, Any] = {
            name: (field_type, Field(default_factory=lambda: None))
            for name, field_type in field_types.items()
        }
        return create_model(f"{self.model.__name__}Payload", __base__=Schema, **optional_fields)

    def get_label(self, record: RecordT) -> str:
        """Name a record of a grantable collection to its grantee."""
        return str(getattr(record, "name", ""))

    def get_module(self, record: RecordT) -> Module | None:
        """Return the module whose switch hides the notifications about `record`."""
        return self.module

    def is_available(self, viewer: Viewer) -> bool:
        """Return whether `viewer` may know of this collection at all."""
        return self.module is None or viewer.is_module_enabled(self.module)

    @abstractmethod
    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        """Match the rows on which `viewer` holds `right`, deleted ones included."""

    def build_candidate_filter(self, viewer: Viewer) -> Filter:
        """Exclude rows that `viewer` can never have seen, so `removedIds` does not name them."""
        return true()

    def build_priority_filter(self, viewer: Viewer) -> Filter:
        """Match the rows that Today needs, which a download's first reply carries."""
        return false()

    def build_reference_filter(
        self, id_column: SQLColumnExpression[Any], viewer: Viewer, right: Right
    ) -> Filter:
        """Match rows of another table whose `id_column` names an accessible record."""
        if not self.is_available(viewer):
            return false()
        access_filter = self.build_access_filter(viewer, right)
        if access_filter.compare(true()):
            return access_filter
        return matches_target(id_column, self.model, access_filter)

    def select_accessible_id(self, viewer: Viewer, right: Right) -> Select[UUID]:
        return select(self.model.id).where(
            self.model.id == bindparam("record_id"),
            self.model.organisation_id == viewer.organisation_id,
            self.build_access_filter(viewer, right),
        )

    def has_right(self, viewer: Viewer, record_id: UUID, right: Right) -> bool:
        """Return whether the stored record `record_id` exists and `viewer` holds `right` on it."""
        if not self.is_available(viewer):
            return False
        rows = execute_for_viewer(self.select_accessible_id, viewer, right, record_id=record_id)
        return rows.first() is not None

    def require_right(self, viewer: Viewer, record_id: UUID, right: Right) -> None:
        if not self.has_right(viewer, record_id, right):
            raise ApiError("forbidden", f"No '{right}' right on {self.name} {record_id}.")

    def can_grant(self, viewer: Viewer, record_id: UUID, right: Right) -> bool:
        """Return whether `viewer` holds `right` on all that a grant on `record_id` opens."""
        return self.has_right(viewer, record_id, right)

    def authorize_create(self, write: "Write[RecordT]") -> None:
        """Raise ApiError to refuse. `write.record` holds the payload and is not stored yet."""
        raise ApiError("forbidden", f"Records of {self.name} cannot be created.")

    def authorize_update(self, write: "Write[RecordT]") -> None:
        """Raise ApiError to refuse. `write.record` is unchanged; `write.values` is the payload."""
        self.require_right(write.viewer, write.record.id, "use")

    def authorize_delete(self, write: "Write[RecordT]") -> None:
        raise ApiError("forbidden", f"Records of {self.name} cannot be deleted.")

    def authorize_attachment(self, viewer: Viewer, record: RecordT) -> None:
        """Raise ApiError unless `viewer` may attach a photo or a document to `record`."""
        self.require_right(viewer, record.id, "use")

    def prepare_merge(self, write: "Write[RecordT]") -> None:
        """Adjust an update's merge with `write.rebase` and `write.mark_conflict`."""

    def apply_rules(self, write: "Write[RecordT]") -> None:
        """Validate the merged `write.record` of a create or update, and set server-owned fields."""

    def apply_effects(self, write: "Write[RecordT]") -> None:
        """Change other records after a create, update or delete was stored."""

    def observe_write(self, write: "Write[Any]") -> None:
        """React to a stored write to one of `observed_models`, after that write's own effects."""

    def observe_duplicate(
        self, transaction: "WriteTransaction", viewer: Viewer, record: RecordT
    ) -> None:
        """React to an ignored create of the existing `record`, which `viewer` may not see."""

    def observe_rejection(
        self, transaction: "WriteTransaction", entry: Entry, error: ErrorBody
    ) -> None:
        """React to a rejected entry of this collection, whose own writes were rolled back."""

    def list_dependant_ids(self, model: type[SyncedRecord], ids: set[UUID]) -> set[UUID]:
        """Return this collection's records whose visibility depends on the `ids` of `model`."""
        dependant_ids: set[UUID] = set()
        for reference in self.references:
            if reference.target is model and reference.inherits_visibility:
                query = reference.referring_ids_query
                dependant_ids.update(db.session.scalars(query, {"record_ids": list(ids)}))
        return dependant_ids

    def is_visible_set_large(self, record: RecordT) -> bool:
        """Return whether a user who gains or loses `record` is reset, rather than it renumbered."""
        return False

    def renumber_visible_set(self, transaction: "WriteTransaction", record: RecordT) -> None:
        """Renumber everything that a user gains or loses together with `record`."""
        transaction.renumber_with_dependants(self.model, [record.id])
