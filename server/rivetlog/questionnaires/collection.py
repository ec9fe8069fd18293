"""The `questionnaires` collection."""

from typing import Any

from sqlalchemy import true

from rivetlog.access.viewer import Right, Viewer
from rivetlog.errors import ApiError
from rivetlog.questionnaires.models import Questionnaire
from rivetlog.questionnaires.responses import QuestionnaireResponses
from rivetlog.questionnaires.rights import can_manage_questionnaires
from rivetlog.questionnaires.schemas import QuestionnaireFields, QuestionnaireRecord
from rivetlog.sync.collection import Collection, Filter
from rivetlog.sync.queries import match_all_if
from rivetlog.sync.write import Write


class Questionnaires(Collection[Questionnaire]):
    name = "questionnaires"
    model = Questionnaire
    fields_schema = QuestionnaireFields
    record_schema = QuestionnaireRecord
    module = "questionnaires"

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        if right == "use":
            return match_all_if(can_manage_questionnaires(viewer))
        if viewer.is_manager or viewer.has_module_grant("questionnaires", "view"):
            return true()
        return Questionnaire.status == "published"

    def build_candidate_filter(self, viewer: Viewer) -> Filter:
        # Publishing is final, and a change of role or module grant resets the device.
        return self.build_access_filter(viewer, "view")

    def build_priority_filter(self, viewer: Viewer) -> Filter:
        return true()

    def authorize_create(self, write: Write[Questionnaire]) -> None:
        if not can_manage_questionnaires(write.viewer):
            raise ApiError("forbidden", "No 'use' right on questionnaires.")

    def authorize_delete(self, write: Write[Questionnaire]) -> None:
        self.require_right(write.viewer, write.record.id, "use")

    def apply_rules(self, write: Write[Questionnaire]) -> None:
        questionnaire = write.record
        if questionnaire.status == "published" and not questionnaire.questions:
            raise ApiError("invalid_payload", "A published questionnaire needs a question.")
        if questionnaire.status == "draft" and write.previous.get("status") == "published":
            raise ApiError("record_locked", "status cannot go from published to draft.")


COLLECTIONS: list[Collection[Any]] = [Questionnaires(), QuestionnaireResponses()]
