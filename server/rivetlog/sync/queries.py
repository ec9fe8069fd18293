"""SQL building blocks for visibility filters and rules."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Uuid,
    any_,
    false,
    literal,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, aliased

from rivetlog.database import db
from rivetlog.errors import ApiError
from rivetlog.sync.models import SyncedRecord


class TreeRecord(SyncedRecord):
    """A record with an optional parent in the same table."""

    __abstract__ = True

    parent_id: Mapped[UUID | None]


def match_all_if(condition: bool) -> ColumnElement[bool]:
    return true() if condition else false()


def is_any_of(column: SQLColumnExpression[Any], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Like `IN`, with one array parameter however many `ids` there are."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


def select_subtree_ids(model: type[TreeRecord], root_filter: ColumnElement[bool]) -> Select[UUID]:
    """Select the ids of the rows that match `root_filter`, and of their descendants."""
    tree = select(model.id).where(root_filter).correlate(None).cte(recursive=True, nesting=True)
    child = aliased(model)
    tree = tree.union(select(child.id).where(child.parent_id == tree.c.id))
    return select(tree.c.id)


def select_ancestor_ids(model: type[TreeRecord], leaf_filter: ColumnElement[bool]) -> Select[UUID]:
    """Select the ids of the rows that match `leaf_filter`, and of their ancestors."""
    leaves = select(model.id, model.parent_id).where(leaf_filter).correlate(None)
    path = leaves.cte(recursive=True, nesting=True)
    parent = aliased(model)
    path = path.union(select(parent.id, parent.parent_id).where(parent.id == path.c.parent_id))
    return select(path.c.id)


def refuse_cycle(record: TreeRecord) -> None:
    model = type(record)
    ancestor_ids = db.session.scalars(select_ancestor_ids(model, model.id == record.parent_id))
    if record.id in set(ancestor_ids):
        raise ApiError("tree_cycle", f"parentId {record.parent_id} descends from {record.id}.")
