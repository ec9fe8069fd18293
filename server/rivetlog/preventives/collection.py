"""The collections of the preventives module."""

from typing import Any

from rivetlog.access.viewer import Right, Viewer
from rivetlog.preventives.models import PreventivePlan
from rivetlog.preventives.schemas import PreventivePlanFields, PreventivePlanRecord
from rivetlog.sync.collection import Collection, Filter
from rivetlog.sync.queries import match_all_if


class PreventivePlans(Collection[PreventivePlan]):
    name = "preventivePlans"
    model = PreventivePlan
    fields_schema = PreventivePlanFields
    record_schema = PreventivePlanRecord
    module = "preventives"

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        return match_all_if(viewer.is_manager)


COLLECTIONS: list[Collection[Any]] = [PreventivePlans()]
