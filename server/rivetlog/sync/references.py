"""Keeps references between records valid."""

from collections.abc import Sequence
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import Select, select

from rivetlog.database import db
from rivetlog.errors import ApiError
from rivetlog.sync.collection import Collection, Reference
from rivetlog.sync.models import SyncedRecord
from rivetlog.sync.registry import get_collection, list_references_to
from rivetlog.sync.transaction import WriteTransaction
from rivetlog.sync.write import Write


def is_reference_in_use(reference: Reference, record: SyncedRecord) -> bool:
    """Return False for the alternatives of a polymorphic reference that `record` does not name."""
    if reference.type_attribute is None:
        return True
    return bool(getattr(record, reference.type_attribute) == get_collection(reference.target).name)


def list_ids(value: object) -> list[Any]:
    if value is None:
        return []
    return value if isinstance(value, list) else [value]


def load_new_targets(reference: Reference, write: Write[Any]) -> list[SyncedRecord]:
    """Load the records that this write newly refers to. Raise if one does not exist."""
    name = reference.column.key
    previous_ids = list_ids(write.previous.get(name))
    targets = []
    for target_id in list_ids(getattr(write.record, name)):
        if target_id in previous_ids:
            continue
        with db.session.no_autoflush:
            target = write.transaction.records.find(reference.target, target_id)
        if (
            target is None
            or target.organisation_id != write.viewer.organisation_id
            or (target.deleted and reference.on_delete != "keep")
        ):
            raise ApiError("missing_parent", f"{to_camel(name)} {target_id} does not exist.")
        targets.append(target)
    return targets


def check_references(collection: Collection[Any], write: Write[Any]) -> list[SyncedRecord]:
    """Check the new references of `write.record`. Return the targets that would cascade to it."""
    cascading_targets = []
    for reference in collection.references:
        if is_reference_in_use(reference, write.record):
            targets = load_new_targets(reference, write)
            if reference.on_delete == "cascade":
                cascading_targets += targets
    return cascading_targets


def select_children(record: SyncedRecord, on_delete: str) -> Sequence[Select[SyncedRecord]]:
    return [
        select(model).where(reference.column == record.id, ~model.deleted)
        for model, reference in list_references_to(type(record))
        if reference.on_delete == on_delete
    ]


def has_restricting_children(record: SyncedRecord) -> bool:
    return any(db.session.scalar(query.limit(1)) for query in select_children(record, "restrict"))


def delete_with_children(transaction: WriteTransaction, record: SyncedRecord) -> None:
    transaction.delete(record)
    for query in select_children(record, "cascade"):
        for child in db.session.scalars(query).all():
            delete_with_children(transaction, child)
