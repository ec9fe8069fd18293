"""Looks up the collections that the application registered."""

from collections.abc import Iterable
from typing import Any

from rivetlog.access.viewer import Viewer
from rivetlog.sync.collection import Collection, RecordT, Reference
from rivetlog.sync.models import SyncedRecord

_collections_by_name: dict[str, Collection[Any]] = {}
_collections_by_model: dict[type[SyncedRecord], Collection[Any]] = {}


def register_collections(collections: Iterable[Collection[Any]]) -> None:
    for collection in collections:
        _collections_by_name[collection.name] = collection
        _collections_by_model[collection.model] = collection


def list_collections() -> list[Collection[Any]]:
    return list(_collections_by_name.values())


def list_available_collections(viewer: Viewer) -> list[Collection[Any]]:
    return [collection for collection in list_collections() if collection.is_available(viewer)]


def find_collection(name: str) -> Collection[Any] | None:
    return _collections_by_name.get(name)


def get_collection(model: type[RecordT]) -> Collection[RecordT]:
    return _collections_by_model[model]


def list_references_to(target: type[SyncedRecord]) -> list[tuple[type[SyncedRecord], Reference]]:
    """Return each reference to `target`, with the model that holds it."""
    return [
        (collection.model, reference)
        for collection in list_collections()
        for reference in collection.references
        if reference.target is target
    ]
