"""The `photos` collection."""

from typing import Literal
from uuid import UUID

from sqlalchemy import or_

from rivetlog.access.viewer import Right, Viewer
from rivetlog.chat.models import ChatMessage
from rivetlog.database import db
from rivetlog.equipment.models import Equipment
from rivetlog.errors import ApiError
from rivetlog.interventions.models import Intervention
from rivetlog.interventions.scope import build_open_work_child_filter
from rivetlog.photos.models import Photo
from rivetlog.questionnaires.models import QuestionnaireResponse
from rivetlog.schemas import Instant, Schema
from rivetlog.sync.collection import Collection, Filter, Reference
from rivetlog.sync.fields import RecordSchema
from rivetlog.sync.models import SyncedRecord
from rivetlog.sync.registry import get_collection
from rivetlog.sync.write import Write

PARENT_MODELS: dict[str, type[SyncedRecord]] = {
    "equipment": Equipment,
    "interventions": Intervention,
    "questionnaireResponses": QuestionnaireResponse,
    "chatMessages": ChatMessage,
}


class PhotoFields(Schema):
    parent_type: Literal["equipment", "interventions", "questionnaireResponses", "chatMessages"]
    parent_id: UUID
    file_key: UUID


class PhotoRecord(PhotoFields, RecordSchema):
    user_id: UUID
    taken_at: Instant


def authorize_parent(write: Write[Photo]) -> None:
    model = PARENT_MODELS[write.record.parent_type]
    collection = get_collection(model)
    if not collection.is_available(write.viewer):
        raise ApiError("module_disabled", f"The {collection.module} module is disabled.")
    collection.authorize_attachment(write.viewer, db.session.get_one(model, write.record.parent_id))


class Photos(Collection[Photo]):
    name = "photos"
    model = Photo
    fields_schema = PhotoFields
    record_schema = PhotoRecord
    references = tuple(
        Reference(
            Photo.parent_id,
            model,
            on_delete="cascade",
            inherits_visibility=True,
            type_attribute="parent_type",
        )
        for model in PARENT_MODELS.values()
    )
    file_key_attribute = "file_key"

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        return or_(
            *(
                (Photo.parent_type == parent_type)
                & get_collection(model).build_reference_filter(Photo.parent_id, viewer, right)
                for parent_type, model in PARENT_MODELS.items()
            )
        )

    def build_priority_filter(self, viewer: Viewer) -> Filter:
        return build_open_work_child_filter(Photo.parent_id, viewer)

    def authorize_create(self, write: Write[Photo]) -> None:
        authorize_parent(write)

    def authorize_update(self, write: Write[Photo]) -> None:
        raise ApiError("forbidden", "A photo cannot be edited.")

    def authorize_delete(self, write: Write[Photo]) -> None:
        if write.record.user_id != write.viewer.user_id:
            write.viewer.require_manager("delete another user's photo")
        authorize_parent(write)

    def apply_rules(self, write: Write[Photo]) -> None:
        write.record.user_id = write.viewer.user_id
        write.record.taken_at = write.transaction.effective_time
