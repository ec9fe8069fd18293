"""SQL building blocks for visibility filters and rules."""

from collections.abc import Iterable, Sequence
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Index,
    Select,
    SQLColumnExpression,
    Uuid,
    any_,
    bindparam,
    false,
    func,
    inspect,
    literal,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY, array
from sqlalchemy.orm import Mapped, aliased

from rivetlog.database import db, get_table
from rivetlog.errors import ApiError
from rivetlog.sync.models import SyncedRecord

RECORD_IDS = bindparam("record_ids", type_=ARRAY(Uuid))


class TreeRecord(SyncedRecord):
    """A record with an optional parent in the same table."""

    __abstract__ = True

    parent_id: Mapped[UUID | None]


def match_all_if(condition: bool) -> ColumnElement[bool]:
    return true() if condition else false()


def is_any_of(
    column: SQLColumnExpression[Any], ids: Iterable[UUID] | BindParameter[Any]
) -> ColumnElement[bool]:
    """Like `IN`, with one array parameter however many `ids` there are."""
    parameter = ids if isinstance(ids, BindParameter) else literal(list(ids), ARRAY(Uuid))
    return column == any_(parameter)


@cache
def select_records(model: type[SyncedRecord]) -> Select[SyncedRecord]:
    return select(model).where(is_any_of(model.id, RECORD_IDS))


def load_records(model: type[SyncedRecord], record_ids: Iterable[UUID]) -> Sequence[SyncedRecord]:
    return db.session.scalars(select_records(model), {"record_ids": list(record_ids)}).all()


def has_member(
    column: SQLColumnExpression[Any], member_id: UUID | SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    """Match rows whose array `column` holds `member_id`, which may be a bind parameter."""
    return column.contains(array([member_id], type_=Uuid))


def matches_target(
    id_column: SQLColumnExpression[Any], target: type[SyncedRecord], condition: ColumnElement[bool]
) -> ColumnElement[bool]:
    """Match rows whose `id_column` names a row of `target` that meets `condition`.

    This costs one index lookup a row. For `EXISTS`, PostgreSQL may read all of `target` instead.
    """
    query = select(condition).select_from(target).where(target.id == id_column)
    return query.correlate_except(target).scalar_subquery().is_(True)


def build_target_index() -> Index:
    """Index a frequent target of `matches_target`. A hash lookup is faster than the primary key."""
    return Index(None, "id", postgresql_using="hash")


def select_subtree_ids(model: type[TreeRecord], root_filter: ColumnElement[bool]) -> Select[UUID]:
    """Select the ids of the rows that match `root_filter` and of their descendants, with repeats.

    Each level is one array, whose children take one index scan. For a recursive join, PostgreSQL
    may read the whole table once for each level.
    """
    roots = func.array(select(model.id).where(root_filter).correlate(None).scalar_subquery())
    levels = select(roots.label("ids")).cte(recursive=True, nesting=True)
    child = get_table(model).alias()
    child_ids = select(child.c.id).where(child.c.parent_id == any_(levels.c.ids)).correlate(levels)
    # The recursion ends when a level repeats, which the empty array does.
    levels = levels.union(select(func.array(child_ids.scalar_subquery())).select_from(levels))
    return select(func.unnest(levels.c.ids, type_=Uuid()).label("id"))


def select_ancestor_ids(model: type[TreeRecord], leaf_filter: ColumnElement[bool]) -> Select[UUID]:
    """Select the ids of the rows that match `leaf_filter`, and of their ancestors."""
    leaves = select(model.id, model.parent_id).where(leaf_filter).correlate(None)
    path = leaves.cte(recursive=True, nesting=True)
    parent = aliased(model)
    path = path.union(select(parent.id, parent.parent_id).where(parent.id == path.c.parent_id))
    return select(path.c.id)


def refuse_cycle(record: TreeRecord) -> None:
    if record.parent_id is None or inspect(record).transient:
        # A record that is not stored yet has no descendants.
        return
    model = type(record)
    ancestor_ids = db.session.scalars(select_ancestor_ids(model, model.id == record.parent_id))
    if record.id in set(ancestor_ids):
        raise ApiError("tree_cycle", f"parentId {record.parent_id} descends from {record.id}.")
