"""The collections of the chat module."""

from typing import Any

from sqlalchemy import select

from rivetlog.access.viewer import Right, Viewer
from rivetlog.chat import schemas
from rivetlog.chat.ids import DERIVED_ID_VERSION, derive_read_mark_id, derive_thread_id
from rivetlog.chat.membership import authorize_posting, build_thread_filter
from rivetlog.chat.models import ChatMessage, ChatReadMark, ChatThread
from rivetlog.database import db
from rivetlog.errors import ApiError
from rivetlog.interventions.models import Intervention
from rivetlog.organisations.models import User
from rivetlog.sync.collection import Collection, Filter, Reference
from rivetlog.sync.registry import get_collection
from rivetlog.sync.write import Write


class ChatThreads(Collection[ChatThread]):
    name = "chatThreads"
    model = ChatThread
    fields_schema = schemas.ChatThreadFields
    record_schema = schemas.ChatThreadRecord
    module = "chat"
    references = (
        Reference(
            ChatThread.intervention_id, Intervention, on_delete="keep", inherits_visibility=True
        ),
        Reference(ChatThread.member_ids, User, on_delete="keep"),
    )
    set_fields = frozenset({"member_ids"})
    observed_models = (Intervention,)

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        return build_thread_filter(viewer, right)

    def authorize_create(self, write: Write[ChatThread]) -> None:
        thread = write.record
        thread.created_by_id = write.viewer.user_id
        if thread.intervention_id:
            if thread.id != derive_thread_id(thread.intervention_id):
                raise ApiError("invalid_payload", "docId must be derived from interventionId.")
        elif thread.id.version == DERIVED_ID_VERSION:
            raise ApiError("invalid_payload", "The docId of a group must not be a derived id.")
        authorize_posting(write.viewer, thread)

    def authorize_update(self, write: Write[ChatThread]) -> None:
        super().authorize_update(write)
        write.refuse_changes("intervention_id")
        thread, viewer = write.record, write.viewer
        kept_ids = write.values.get("member_ids", thread.member_ids)
        removes_others = set(thread.member_ids) - set(kept_ids) - {viewer.user_id}
        if removes_others and viewer.user_id != thread.created_by_id:
            viewer.require_manager("remove a member from another user's group")

    def apply_rules(self, write: Write[ChatThread]) -> None:
        thread = write.record
        if thread.intervention_id and (thread.name or thread.member_ids):
            raise ApiError("invalid_payload", "Only a group has a name and memberIds.")
        if not (thread.intervention_id or thread.name):
            raise ApiError("invalid_payload", "The name of a group must not be empty.")

    def apply_effects(self, write: Write[ChatThread]) -> None:
        if not write.is_create and write.has_changed("member_ids"):
            self.renumber_visible_set(write.transaction, write.record)

    def observe_write(self, write: Write[Intervention]) -> None:
        if not write.is_create and write.has_changed("assignee_ids"):
            query = select(ChatThread.id).filter_by(intervention_id=write.record.id)
            write.transaction.renumber_with_dependants(ChatThread, db.session.scalars(query))


class ChatMessages(Collection[ChatMessage]):
    name = "chatMessages"
    model = ChatMessage
    fields_schema = schemas.ChatMessageFields
    record_schema = schemas.ChatMessageRecord
    module = "chat"
    references = (Reference(ChatMessage.thread_id, ChatThread, inherits_visibility=True),)

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        threads = get_collection(ChatThread)
        return threads.build_reference_filter(ChatMessage.thread_id, viewer, right)

    def authorize_create(self, write: Write[ChatMessage]) -> None:
        authorize_posting(write.viewer, db.session.get_one(ChatThread, write.record.thread_id))

    def authorize_update(self, write: Write[ChatMessage]) -> None:
        raise ApiError("forbidden", "A message cannot be edited.")

    def authorize_attachment(self, viewer: Viewer, record: ChatMessage) -> None:
        if record.user_id != viewer.user_id:
            raise ApiError("forbidden", "Only its author may attach a photo to a message.")
        authorize_posting(viewer, db.session.get_one(ChatThread, record.thread_id))

    def apply_rules(self, write: Write[ChatMessage]) -> None:
        message = write.record
        if not (message.text.strip() or message.photo_id):
            raise ApiError("invalid_payload", "A message needs text or a photoId.")
        message.user_id = write.viewer.user_id
        message.sent_at = write.transaction.now
        message.position = write.transaction.last_change_number + 1


class ChatReadMarks(Collection[ChatReadMark]):
    """A mark reveals nothing of its thread, so it is accepted even from a former member."""

    name = "chatReadMarks"
    model = ChatReadMark
    fields_schema = schemas.ChatReadMarkFields
    record_schema = schemas.ChatReadMarkRecord
    module = "chat"
    references = (Reference(ChatReadMark.thread_id, ChatThread, on_delete="keep"),)

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        return ChatReadMark.user_id == viewer.user_id

    def build_candidate_filter(self, viewer: Viewer) -> Filter:
        return self.build_access_filter(viewer, "view")

    def authorize_create(self, write: Write[ChatReadMark]) -> None:
        mark = write.record
        mark.user_id = write.viewer.user_id
        if mark.id != derive_read_mark_id(mark.thread_id, mark.user_id):
            raise ApiError("invalid_payload", "docId must be derived from threadId and the user.")

    def authorize_update(self, write: Write[ChatReadMark]) -> None:
        super().authorize_update(write)
        write.refuse_changes("thread_id")

    def prepare_merge(self, write: Write[ChatReadMark]) -> None:
        """The device that has read furthest wins."""
        write.values["position"] = max(write.values.get("position", 0), write.record.position)
        write.rebase("position")


COLLECTIONS: list[Collection[Any]] = [ChatThreads(), ChatMessages(), ChatReadMarks()]
