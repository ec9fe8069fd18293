"""Which locations a user's role and grants cover."""

from typing import Any

from sqlalchemy import SQLColumnExpression, true

from rivetlog.access.viewer import Right, Viewer
from rivetlog.locations.models import Location
from rivetlog.sync.collection import Filter
from rivetlog.sync.queries import is_any_of, select_subtree_ids


def build_location_scope_filter(
    location_id_column: SQLColumnExpression[Any], viewer: Viewer, right: Right
) -> Filter:
    """Match rows whose `location_id_column` lies in a subtree that `viewer` holds `right` on."""
    if viewer.location_ids is None or viewer.has_module_grant("equipment", right):
        return true()
    is_root = is_any_of(Location.id, viewer.location_ids)
    if granted_ids := viewer.list_granted_ids("locations", right):
        is_root |= is_any_of(Location.id, granted_ids)
    ids = viewer.share_query(f"locations/{right}", lambda: select_subtree_ids(Location, is_root))
    return location_id_column.in_(ids)
