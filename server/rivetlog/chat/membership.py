"""Who belongs to a thread."""

from uuid import UUID

from sqlalchemy import exists, false, true

from rivetlog.access.viewer import Right, Viewer
from rivetlog.chat.models import ChatThread
from rivetlog.database import db
from rivetlog.errors import ApiError
from rivetlog.interventions.models import Intervention
from rivetlog.organisations.queries import list_manager_ids
from rivetlog.sync.collection import Filter
from rivetlog.sync.queries import has_member, matches_target
from rivetlog.sync.registry import get_collection


def build_work_filter(viewer: Viewer, right: Right) -> Filter:
    """Match the interventions on whose threads `viewer` holds `right`."""
    if not viewer.is_module_enabled("interventions"):
        return false()
    if viewer.is_manager:
        return true()
    is_involved = has_member(Intervention.assignee_ids, viewer.user_id) | (
        Intervention.created_by_id == viewer.user_id
    )
    if viewer.has_module_grant("chat", right):
        return is_involved | get_collection(Intervention).build_access_filter(viewer, "view")
    return is_involved


def build_thread_filter(viewer: Viewer, right: Right) -> Filter:
    is_about_own_work = matches_target(
        ChatThread.intervention_id,
        Intervention,
        ~Intervention.deleted & build_work_filter(viewer, right),
    )
    return has_member(ChatThread.member_ids, viewer.user_id) | is_about_own_work


def authorize_posting(viewer: Viewer, thread: ChatThread) -> None:
    """A former assignee may post, because they may have written offline before the change."""
    if thread.intervention_id is None:
        if viewer.user_id not in thread.member_ids:
            raise ApiError("forbidden", f"The user is not a member of thread {thread.id}.")
        return
    intervention = db.session.get_one(Intervention, thread.intervention_id)
    if not viewer.is_module_enabled("interventions"):
        raise ApiError("module_disabled", "The interventions module is disabled.")
    if intervention.deleted:
        raise ApiError("missing_parent", f"interventionId {intervention.id} does not exist.")
    is_member = exists().where(Intervention.id == intervention.id, build_work_filter(viewer, "use"))
    if not (
        viewer.user_id in intervention.participant_ids or db.session.scalar(is_member.select())
    ):
        raise ApiError("forbidden", f"The user is not on intervention {intervention.id}.")


def list_member_ids(thread: ChatThread) -> list[UUID]:
    if thread.intervention_id is None:
        return thread.member_ids
    intervention = db.session.get_one(Intervention, thread.intervention_id)
    author_ids = [intervention.created_by_id] if intervention.created_by_id else []
    return [*intervention.assignee_ids, *author_ids, *list_manager_ids(thread.organisation_id)]
