"""The three-way merge of a payload into the server's record."""

from collections.abc import Hashable, Sequence
from typing import Any

from rivetlog.sync.collection import Collection
from rivetlog.sync.fields import Values
from rivetlog.sync.write import Write


def merge_members(
    current: Sequence[Hashable], base: Sequence[Hashable], new: Sequence[Hashable]
) -> list[Hashable]:
    """Apply to `current` the additions and removals that turn `base` into `new`."""
    removed = set(base) - set(new)
    added = [member for member in new if member not in base]
    return [member for member in dict.fromkeys([*current, *added]) if member not in removed]


def merge_set_fields(collection: Collection[Any], write: Write[Any]) -> None:
    """Rewrite the payload's set fields as their per-member merge, which cannot conflict."""
    for name in collection.set_fields & write.values.keys():
        write.values[name] = merge_members(
            write.previous[name], write.base_values.get(name, []), write.values[name]
        )
        write.rebase(name)


def merge_fields(collection: Collection[Any], write: Write[Any]) -> Values:
    """Return the payload values that apply, and add the others to `write.conflict_fields`."""
    stale_fields = {
        name
        for name in write.values
        if name not in write.base_values or write.base_values[name] != write.previous[name]
    }
    for group in collection.field_groups:
        if any(write.values[name] != write.previous[name] for name in group & stale_fields):
            stale_fields |= group
    write.mark_conflict(*stale_fields)
    return {
        name: value for name, value in write.values.items() if name not in write.conflict_fields
    }
