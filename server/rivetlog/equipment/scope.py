"""Which equipment a user's locations, assigned work and grants cover."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, select, true

from rivetlog.access.viewer import Right, Viewer
from rivetlog.equipment.models import Equipment
from rivetlog.interventions.models import Intervention
from rivetlog.locations.scope import build_location_scope_filter
from rivetlog.sync.collection import Filter
from rivetlog.sync.queries import (
    add_descendant_ids,
    has_member,
    is_any_of,
    match_all_if,
    matches_target,
)


def select_work_equipment_ids(viewer: Viewer, work_filter: Filter) -> Select[UUID]:
    is_enabled = match_all_if(viewer.is_module_enabled("interventions"))
    query = select(Intervention.equipment_id).where(is_enabled, work_filter, ~Intervention.deleted)
    return query.correlate(None)


def build_equipment_filter_for_work(viewer: Viewer, work_filter: Filter) -> Filter:
    """Match the equipment of the interventions that match `work_filter`."""
    return Equipment.id.in_(select_work_equipment_ids(viewer, work_filter))


def select_extra_scope_ids(viewer: Viewer, right: Right) -> Select[UUID]:
    is_assigned = has_member(Intervention.assignee_ids, viewer.user_id)
    root_ids = select_work_equipment_ids(viewer, is_assigned)
    if granted_ids := viewer.list_granted_ids("equipment", right):
        granted_roots = select(Equipment.id).where(is_any_of(Equipment.id, granted_ids))
        root_ids = select(root_ids.union_all(granted_roots).subquery())
    return add_descendant_ids(Equipment, root_ids)


def build_extra_scope_filter(viewer: Viewer, right: Right) -> Filter:
    """Match the equipment subtrees that assigned work or a grant adds to the user's locations."""
    ids = viewer.share_query(f"equipment/{right}", lambda: select_extra_scope_ids(viewer, right))
    return Equipment.id.in_(ids)


def build_equipment_scope_filter(viewer: Viewer, right: Right) -> Filter:
    """Match the equipment on which `viewer` holds `right`, its history included."""
    in_locations = build_location_scope_filter(Equipment.location_id, viewer, right)
    return in_locations | build_extra_scope_filter(viewer, right)


def build_dependant_filter(
    equipment_id_column: SQLColumnExpression[Any], viewer: Viewer, right: Right
) -> Filter:
    """Match rows, such as interventions, whose `equipment_id_column` is in the user's scope."""
    if viewer.location_ids is None:
        return true()
    return matches_target(
        equipment_id_column, Equipment, build_equipment_scope_filter(viewer, right)
    )


def has_unlimited_scope(viewer: Viewer) -> bool:
    """Return whether `viewer` sees every equipment record."""
    return (
        viewer.location_ids is None
        or viewer.has_module_grant("equipment", "view")
        or viewer.has_module_grant("interventions", "view")
        or viewer.has_module_grant("meters", "view")
    )


def build_exposed_equipment_filter(viewer: Viewer) -> Filter:
    """Match the equipment records that `viewer` sees wherever they are located.

    A granted intervention exposes its equipment's record, but not that equipment's history.
    """
    exposed = build_extra_scope_filter(viewer, "view")
    if granted_ids := viewer.list_granted_ids("interventions", "view"):
        exposed |= build_equipment_filter_for_work(viewer, is_any_of(Intervention.id, granted_ids))
    return exposed
