"""Which equipment a user's locations, assigned work and grants cover."""

from typing import Any

from sqlalchemy import SQLColumnExpression, select, true

from rivetlog.access.viewer import Right, Viewer
from rivetlog.equipment.models import Equipment
from rivetlog.interventions.models import Intervention
from rivetlog.locations.scope import build_location_scope_filter
from rivetlog.sync.collection import Filter
from rivetlog.sync.queries import (
    has_member,
    is_any_of,
    match_all_if,
    matches_target,
    select_subtree_ids,
)


def build_equipment_filter_for_work(viewer: Viewer, work_filter: Filter) -> Filter:
    """Match the equipment of the interventions that match `work_filter`."""
    is_enabled = match_all_if(viewer.is_module_enabled("interventions"))
    ids = select(Intervention.equipment_id).where(is_enabled, work_filter, ~Intervention.deleted)
    return Equipment.id.in_(ids.correlate(None))


def build_extra_scope_filter(viewer: Viewer, right: Right) -> Filter:
    """Match the equipment subtrees that assigned work or a grant adds to the user's locations."""
    is_enabled = match_all_if(viewer.is_module_enabled("interventions"))
    in_scope = is_enabled & has_member(Equipment.assignee_ids, viewer.user_id)
    if granted_ids := viewer.list_granted_ids("equipment", right):
        is_root = is_any_of(Equipment.id, granted_ids)
        ids = viewer.share_query(
            f"equipment/{right}", lambda: select_subtree_ids(Equipment, is_root)
        )
        in_scope |= Equipment.id.in_(ids)
    return in_scope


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
