"""The collections of the planning module."""

from typing import Any

from rivetlog.access.viewer import Right, Viewer
from rivetlog.planning.models import Absence
from rivetlog.planning.schemas import AbsenceFields, AbsenceRecord
from rivetlog.sync.collection import Collection, Filter
from rivetlog.sync.queries import match_all_if


class Absences(Collection[Absence]):
    name = "absences"
    model = Absence
    fields_schema = AbsenceFields
    record_schema = AbsenceRecord
    module = "planning"

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        return match_all_if(viewer.is_manager)


COLLECTIONS: list[Collection[Any]] = [Absences()]
