"""Applies one outbox entry to its record."""

from typing import Any

from pydantic.alias_generators import to_camel

from rivetlog.access.viewer import Viewer
from rivetlog.errors import ApiError
from rivetlog.media.ownership import claim_file_key
from rivetlog.sync.collection import Collection
from rivetlog.sync.fields import parse_valid_fields
from rivetlog.sync.merge import merge_fields, merge_set_fields
from rivetlog.sync.protocol import Entry, Outcome
from rivetlog.sync.references import (
    check_references,
    delete_with_children,
    has_restricting_children,
)
from rivetlog.sync.registry import find_collection, list_collections
from rivetlog.sync.transaction import WriteTransaction
from rivetlog.sync.values import read_values
from rivetlog.sync.write import Write

OK = Outcome(status="ok")


def apply_entry(transaction: WriteTransaction, viewer: Viewer, entry: Entry) -> Outcome:
    """Raise ApiError or ValidationError to reject `entry`."""
    collection = find_collection(entry.collection)
    if collection is None or collection.fields_schema is None:
        raise ApiError("invalid_payload", f"{entry.collection!r} is not a writable collection.")
    if collection.module and not viewer.is_module_enabled(collection.module):
        raise ApiError("module_disabled", f"The {collection.module} module is disabled.")
    if not collection.is_available(viewer):
        raise ApiError("forbidden", f"No right on the {collection.name} collection.")

    record = transaction.records.find(collection.model, entry.doc_id)
    if record is None and entry.is_create:
        fields = dict(collection.fields_schema.model_validate(entry.payload or {}))
        record = collection.model(id=entry.doc_id, **fields)
        return apply_create(collection, Write(transaction, viewer, record, fields))
    # A record with a revision can only be missing after a restore. Its author will send it again,
    # so accepting the delete now would lose it.
    if record is None and entry.op == "delete" and entry.base_rev == 0:
        return OK
    if record is None or record.organisation_id != viewer.organisation_id:
        raise ApiError("record_missing", f"{collection.name} {entry.doc_id} does not exist.")
    if entry.is_create:
        # Several devices may derive the same id, as for a preventive occurrence.
        collection.observe_duplicate(transaction, viewer, record)
        return OK

    write = Write(
        transaction, viewer, record, previous=read_values(record), base_rev=entry.base_rev
    )
    if entry.op == "delete":
        return apply_delete(collection, write)
    parse_update(collection, write, entry)
    return apply_update(collection, write)


def claim_file(collection: Collection[Any], write: Write[Any]) -> None:
    attribute = collection.file_key_attribute
    if attribute and write.has_changed(attribute) and getattr(write.record, attribute):
        claim_file_key(getattr(write.record, attribute), write.viewer.user_id)


def apply_effects(collection: Collection[Any], write: Write[Any]) -> None:
    collection.apply_effects(write)
    for observer in list_collections():
        if collection.model in observer.observed_models:
            observer.observe_write(write)


def apply_create(collection: Collection[Any], write: Write[Any]) -> Outcome:
    cascading_parents = check_references(collection, write)
    collection.authorize_create(write)
    collection.apply_rules(write)
    claim_file(collection, write)
    write.transaction.create(write.record)
    for parent in cascading_parents:
        write.transaction.mark_attached(parent, write.record)
    apply_effects(collection, write)
    return OK


def parse_update(collection: Collection[Any], write: Write[Any], entry: Entry) -> None:
    payload = collection.payload_schema.model_validate(entry.payload or {})
    write.values = {name: getattr(payload, name) for name in payload.model_fields_set}
    # A field without a base value is safe to apply only if the whole record is unchanged.
    implied_base = write.previous if entry.base_rev == write.record.rev else {}
    stated_base = parse_valid_fields(collection.payload_schema, entry.base_values or {})
    write.base_values = implied_base | stated_base
    write.resolves_conflict = entry.resolves_conflict


def apply_update(collection: Collection[Any], write: Write[Any]) -> Outcome:
    merge_set_fields(collection, write)
    collection.authorize_update(write)
    if write.record.deleted:
        write.conflict_fields.update(write.values)
    else:
        collection.prepare_merge(write)
        for name, value in merge_fields(collection, write).items():
            setattr(write.record, name, value)
        check_references(collection, write)
        collection.apply_rules(write)
        claim_file(collection, write)

    lost_values = {name: write.values[name] for name in write.conflict_fields}
    write.transaction.save(write.record, write.previous, lost_values)
    if not write.record.deleted:
        apply_effects(collection, write)
    if not lost_values:
        return OK
    return Outcome(status="conflict", conflict_fields=sorted(map(to_camel, lost_values)))


def apply_delete(collection: Collection[Any], write: Write[Any]) -> Outcome:
    collection.authorize_delete(write)
    record = write.record
    if record.deleted:
        return OK
    if write.was_changed_by_others() or has_restricting_children(record):
        write.transaction.save(record, write.previous, {"deleted": True})
        return Outcome(status="conflict", conflict_fields=["deleted"])
    delete_with_children(write.transaction, record)
    apply_effects(collection, write)
    return OK
