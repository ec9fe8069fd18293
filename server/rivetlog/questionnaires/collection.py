"""The collections of the questionnaires module."""

from typing import Any

from rivetlog.access.viewer import Right, Viewer
from rivetlog.questionnaires.models import Questionnaire, QuestionnaireResponse
from rivetlog.questionnaires.schemas import (
    QuestionnaireFields,
    QuestionnaireRecord,
    QuestionnaireResponseFields,
    QuestionnaireResponseRecord,
)
from rivetlog.sync.collection import Collection, Filter
from rivetlog.sync.queries import match_all_if


class Questionnaires(Collection[Questionnaire]):
    name = "questionnaires"
    model = Questionnaire
    fields_schema = QuestionnaireFields
    record_schema = QuestionnaireRecord
    module = "questionnaires"

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        return match_all_if(viewer.is_manager)


class QuestionnaireResponses(Collection[QuestionnaireResponse]):
    name = "questionnaireResponses"
    model = QuestionnaireResponse
    fields_schema = QuestionnaireResponseFields
    record_schema = QuestionnaireResponseRecord
    module = "questionnaires"

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        return match_all_if(viewer.is_manager)


COLLECTIONS: list[Collection[Any]] = [Questionnaires(), QuestionnaireResponses()]
