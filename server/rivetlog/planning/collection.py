"""The `absences` collection."""

from typing import Any

from sqlalchemy import true

from rivetlog.access.viewer import Right, Viewer
from rivetlog.errors import ApiError
from rivetlog.interventions.rights import can_plan_work
from rivetlog.organisations.models import User
from rivetlog.planning.models import Absence
from rivetlog.planning.schemas import AbsenceFields, AbsenceRecord
from rivetlog.sync.collection import Collection, Filter, Reference
from rivetlog.sync.queries import match_all_if
from rivetlog.sync.write import Write


class Absences(Collection[Absence]):
    name = "absences"
    model = Absence
    fields_schema = AbsenceFields
    record_schema = AbsenceRecord
    module = "planning"
    references = (Reference(Absence.user_id, User),)
    field_groups = (frozenset({"start", "end"}),)

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        if right == "use":
            return match_all_if(can_plan_work(viewer))
        if viewer.is_manager or viewer.has_module_grant("planning", "view"):
            return true()
        return Absence.user_id == viewer.user_id

    def build_candidate_filter(self, viewer: Viewer) -> Filter:
        # An absence never changes owner, and a change of role or module grant resets the device.
        return self.build_access_filter(viewer, "view")

    def authorize_create(self, write: Write[Absence]) -> None:
        if not can_plan_work(write.viewer):
            raise ApiError("forbidden", "No 'use' right on planning.")

    def authorize_update(self, write: Write[Absence]) -> None:
        super().authorize_update(write)
        write.refuse_changes("user_id")

    def authorize_delete(self, write: Write[Absence]) -> None:
        self.require_right(write.viewer, write.record.id, "use")

    def apply_rules(self, write: Write[Absence]) -> None:
        if write.record.end < write.record.start:
            raise ApiError("invalid_payload", "end must not be before start.")


COLLECTIONS: list[Collection[Any]] = [Absences()]
