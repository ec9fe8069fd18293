"""Maintains `Equipment.assignee_ids`, which derives from interventions and the equipment tree."""

from collections.abc import Collection, Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, func, select, true, union, update
from sqlalchemy.orm import aliased

from rivetlog.database import db
from rivetlog.equipment.models import Equipment
from rivetlog.interventions.models import Intervention
from rivetlog.sync.queries import RECORD_IDS, is_any_of, select_subtree_ids


def build_assignee_ids(
    equipment_id: SQLColumnExpression[UUID], inherited_ids: SQLColumnExpression[Any]
) -> ColumnElement[Any]:
    """Return the sorted union of `inherited_ids` and the assignees of the equipment's own work."""
    inherited = select(func.unnest(inherited_ids).label("id")).correlate_except(None)
    own = (
        select(func.unnest(Intervention.assignee_ids))
        .where(Intervention.equipment_id == equipment_id, ~Intervention.deleted)
        .correlate_except(Intervention)
    )
    return func.array(union(inherited, own).order_by("id").scalar_subquery())


def select_outdated_rows() -> Select[*tuple[Any, ...]]:
    """Select the stored and the new `assignee_ids` that differ, in the subtrees of `record_ids`."""
    parent = aliased(Equipment)
    tree = (
        select(
            Equipment.id,
            Equipment.assignee_ids.label("stored_ids"),
            build_assignee_ids(Equipment.id, parent.assignee_ids).label("assignee_ids"),
        )
        .outerjoin(parent, parent.id == Equipment.parent_id)
        .where(is_any_of(Equipment.id, RECORD_IDS))
        .cte(recursive=True)
    )
    # OFFSET forces an index lookup for each parent. A join may read the whole table for each level.
    children = (
        select(Equipment.id, Equipment.assignee_ids)
        .where(Equipment.parent_id == tree.c.id)
        .offset(0)
        .lateral()
    )
    tree = tree.union_all(
        select(
            children.c.id,
            children.c.assignee_ids,
            build_assignee_ids(children.c.id, tree.c.assignee_ids),
        ).join_from(tree, children, true())
    )
    return select(tree).where(tree.c.assignee_ids != tree.c.stored_ids)


SELECT_OUTDATED_ROWS = select_outdated_rows()
SELECT_DESCENDANT_IDS = select_subtree_ids(Equipment, is_any_of(Equipment.parent_id, RECORD_IDS))


def list_topmost_ids(equipment_ids: Collection[UUID]) -> set[UUID]:
    """Return the `equipment_ids` that descend from none of the others."""
    if len(equipment_ids) <= 1:
        return set(equipment_ids)
    descendant_ids = db.session.scalars(SELECT_DESCENDANT_IDS, {"record_ids": list(equipment_ids)})
    return set(equipment_ids).difference(descendant_ids)


def refresh_assignee_ids(root_ids: Iterable[UUID]) -> dict[UUID, set[UUID]]:
    """Recompute `assignee_ids` in the subtrees of `root_ids`, which must not overlap.

    Call this after changing a root's parent, or the assignees of its work. It renumbers nothing.
    Return, by the id of each changed equipment, the user ids that it gained or lost.
    """
    rows = db.session.execute(SELECT_OUTDATED_ROWS, {"record_ids": list(root_ids)}).all()
    if values := [{"id": row.id, "assignee_ids": row.assignee_ids} for row in rows]:
        db.session.execute(update(Equipment), values)
    return {row.id: set(row.stored_ids) ^ set(row.assignee_ids) for row in rows}
