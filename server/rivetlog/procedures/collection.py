"""The `procedures` collection."""

from rivetlog.access.viewer import Right, Viewer
from rivetlog.errors import ApiError
from rivetlog.procedures.models import Procedure
from rivetlog.procedures.schemas import ProcedureFields, ProcedureRecord
from rivetlog.sync.collection import Collection, Filter
from rivetlog.sync.queries import match_all_if
from rivetlog.sync.write import Write


def can_edit_procedures(viewer: Viewer) -> bool:
    return viewer.is_manager or viewer.has_module_grant("procedures", "use")


class Procedures(Collection[Procedure]):
    name = "procedures"
    model = Procedure
    fields_schema = ProcedureFields
    record_schema = ProcedureRecord
    module = "procedures"

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        return match_all_if(right == "view" or can_edit_procedures(viewer))

    def authorize_create(self, write: Write[Procedure]) -> None:
        if not can_edit_procedures(write.viewer):
            raise ApiError("forbidden", "No 'use' right on procedures.")

    def authorize_delete(self, write: Write[Procedure]) -> None:
        self.require_right(write.viewer, write.record.id, "use")
