"""The `questionnaireResponses` collection."""

from rivetlog.access.viewer import Right, Viewer
from rivetlog.database import db
from rivetlog.errors import ApiError
from rivetlog.interventions.models import Intervention
from rivetlog.interventions.scope import build_open_work_child_filter
from rivetlog.notifications.models import NotificationKind
from rivetlog.notifications.sending import notify_users
from rivetlog.questionnaires.answers import find_submission_error
from rivetlog.questionnaires.models import Questionnaire, QuestionnaireResponse
from rivetlog.questionnaires.rights import authorize_author, authorize_reviewer
from rivetlog.questionnaires.schemas import (
    QuestionnaireResponseFields,
    QuestionnaireResponseRecord,
)
from rivetlog.sync.collection import Collection, Filter, Reference
from rivetlog.sync.registry import get_collection
from rivetlog.sync.write import Write

# By previous status. None stands for a new response.
TRANSITIONS: dict[str | None, set[str]] = {
    None: {"draft", "submitted"},
    "draft": {"submitted"},
    "submitted": {"validated", "rejected"},
    "rejected": {"submitted"},
    "validated": set(),
}
EDITABLE_STATUSES = {"draft", "rejected"}
REVIEW_NOTIFICATIONS: dict[str, NotificationKind] = {
    "validated": "questionnaire_validated",
    "rejected": "questionnaire_rejected",
}


def initialize_response(response: QuestionnaireResponse) -> None:
    questionnaire = db.session.get_one(Questionnaire, response.questionnaire_id)
    if questionnaire.status != "published":
        raise ApiError("forbidden", f"Questionnaire {questionnaire.id} is not published.")
    response.title = response.title or questionnaire.title
    response.questions = response.questions or questionnaire.questions
    response.reviewer_note = ""


def apply_submission(write: Write[QuestionnaireResponse]) -> None:
    response = write.record
    authorize_author(write.viewer, response)
    if not write.is_create and write.has_changed("reviewer_note"):
        raise ApiError("forbidden", "A submission cannot change reviewerNote.")
    if error_code := find_submission_error(response.questions, response.answers):
        raise ApiError(error_code, "answers must fit the questions and cover the required ones.")
    response.submitted_at = write.transaction.effective_time


def apply_review(write: Write[QuestionnaireResponse]) -> None:
    response = write.record
    authorize_reviewer(write.viewer, response)
    if write.has_changed("answers"):
        raise ApiError("forbidden", "A review cannot change answers.")
    if response.status == "rejected":
        if not response.reviewer_note.strip():
            raise ApiError("invalid_payload", "reviewerNote must not be empty in a rejection.")
        if db.session.get_one(Intervention, response.intervention_id).status == "validated":
            raise ApiError("work_locked", "Answers on validated work cannot be corrected.")
    response.reviewer_id = write.viewer.user_id
    response.reviewed_at = write.transaction.effective_time


class QuestionnaireResponses(Collection[QuestionnaireResponse]):
    name = "questionnaireResponses"
    model = QuestionnaireResponse
    fields_schema = QuestionnaireResponseFields
    record_schema = QuestionnaireResponseRecord
    module = "questionnaires"
    references = (
        Reference(QuestionnaireResponse.questionnaire_id, Questionnaire, on_delete="keep"),
        Reference(QuestionnaireResponse.intervention_id, Intervention, inherits_visibility=True),
    )
    # A review carries the answers that it judged, so it conflicts if they were corrected since.
    field_groups = (frozenset({"status", "answers", "reviewer_note"}),)

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        interventions = get_collection(Intervention)
        return self.build_candidate_filter(viewer) & interventions.build_reference_filter(
            QuestionnaireResponse.intervention_id, viewer, right
        )

    def build_candidate_filter(self, viewer: Viewer) -> Filter:
        is_own = QuestionnaireResponse.user_id == viewer.user_id
        return is_own | (QuestionnaireResponse.status != "draft")

    def build_priority_filter(self, viewer: Viewer) -> Filter:
        return build_open_work_child_filter(QuestionnaireResponse.intervention_id, viewer)

    def authorize_create(self, write: Write[QuestionnaireResponse]) -> None:
        write.record.user_id = write.viewer.user_id
        authorize_author(write.viewer, write.record)

    def authorize_update(self, write: Write[QuestionnaireResponse]) -> None:
        if write.record.user_id != write.viewer.user_id:
            authorize_reviewer(write.viewer, write.record)
            self.require_right(write.viewer, write.record.id, "view")
        write.refuse_changes("questionnaire_id", "intervention_id", "title", "questions")

    def authorize_attachment(self, viewer: Viewer, record: QuestionnaireResponse) -> None:
        authorize_author(viewer, record)
        if record.status not in EDITABLE_STATUSES:
            raise ApiError("record_locked", f"Photos of a {record.status} response are final.")

    def apply_rules(self, write: Write[QuestionnaireResponse]) -> None:
        from_status, to_status = write.previous.get("status"), write.record.status
        if from_status == to_status:
            if write.has_changed("answers", "reviewer_note"):
                raise ApiError("record_locked", "answers and reviewerNote change with status only.")
            return
        if to_status not in TRANSITIONS[from_status]:
            raise ApiError("record_locked", f"status cannot go from {from_status} to {to_status}.")

        if write.is_create:
            initialize_response(write.record)
        if to_status == "submitted":
            apply_submission(write)
        elif to_status in REVIEW_NOTIFICATIONS:
            apply_review(write)

    def apply_effects(self, write: Write[QuestionnaireResponse]) -> None:
        response = write.record
        if write.is_create or not write.has_changed("status"):
            return
        if write.previous["status"] == "draft":
            self.renumber_visible_set(write.transaction, response)
        if kind := REVIEW_NOTIFICATIONS.get(response.status):
            notify_users(write.transaction, [response.user_id], kind, response, response.title)
