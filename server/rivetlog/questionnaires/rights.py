"""Who may draft, answer and review questionnaires."""

from rivetlog.access.viewer import Viewer
from rivetlog.errors import ApiError
from rivetlog.interventions.rights import authorize_work_record
from rivetlog.questionnaires.models import QuestionnaireResponse


def can_manage_questionnaires(viewer: Viewer) -> bool:
    return viewer.is_manager or viewer.has_module_grant("questionnaires", "use")


def authorize_author(viewer: Viewer, response: QuestionnaireResponse) -> None:
    if response.user_id != viewer.user_id:
        raise ApiError("forbidden", f"Only the author of response {response.id} may answer it.")
    authorize_work_record(viewer, response.intervention_id)


def authorize_reviewer(viewer: Viewer, response: QuestionnaireResponse) -> None:
    if not can_manage_questionnaires(viewer):
        raise ApiError("forbidden", "No 'use' right on questionnaires.")
    if response.user_id == viewer.user_id:
        viewer.require_manager("review their own response")
