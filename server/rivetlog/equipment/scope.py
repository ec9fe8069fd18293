"""Which equipment a user's locations, assigned work and grants cover."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, exists, false, select, true

from rivetlog.access.viewer import Right, Viewer
from rivetlog.equipment.models import Equipment
from rivetlog.interventions.models import Intervention
from rivetlog.locations.scope import build_location_scope_filter
from rivetlog.sync.collection import Filter
from rivetlog.sync.queries import is_any_of, select_subtree_ids


def build_equipment_filter_for_work(viewer: Viewer, work_filter: Filter) -> Filter:
    """Match the equipment of the interventions that match `work_filter`."""
    if not viewer.is_module_enabled("interventions"):
        return false()
    equipment_ids = select(Intervention.equipment_id).where(work_filter, ~Intervention.deleted)
    return Equipment.id.in_(equipment_ids.correlate(None))


def select_extra_scope_ids(viewer: Viewer, right: Right) -> Select[UUID]:
    is_assigned = Intervention.assignee_ids.contains([viewer.user_id])
    roots = build_equipment_filter_for_work(viewer, is_assigned)
    if granted_ids := viewer.list_granted_ids("equipment", right):
        roots |= is_any_of(Equipment.id, granted_ids)
    return select_subtree_ids(Equipment, roots)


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
    return (
        exists()
        .where(Equipment.id == equipment_id_column, build_equipment_scope_filter(viewer, right))
        .correlate_except(Equipment)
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
