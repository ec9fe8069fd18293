"""Finds the records whose visibility follows that of others."""

from collections import defaultdict
from uuid import UUID

from rivetlog.sync.models import SyncedRecord
from rivetlog.sync.registry import get_collection, list_collections

IdsByModel = dict[type[SyncedRecord], set[UUID]]


def collect_own_dependant_ids(model: type[SyncedRecord], ids: set[UUID]) -> set[UUID]:
    """Return `ids` with their dependants in the same table, such as a tree's descendants."""
    found_ids: set[UUID] = set()
    while ids:
        found_ids |= ids
        ids = get_collection(model).list_dependant_ids(model, ids) - found_ids
    return found_ids


def collect_dependant_ids(model: type[SyncedRecord], ids: set[UUID]) -> IdsByModel:
    """Return `ids` and, transitively, the records that inherit their visibility."""
    found: IdsByModel = defaultdict(set)
    pending = [(model, ids)]
    while pending:
        current_model, current_ids = pending.pop()
        # A tree is completed first, so that the other tables are queried once for all its levels.
        new_ids = collect_own_dependant_ids(current_model, current_ids - found[current_model])
        found[current_model] |= new_ids
        pending += [
            (collection.model, collection.list_dependant_ids(current_model, new_ids))
            for collection in list_collections()
            if new_ids and collection.model is not current_model
        ]
    return found
