"""The `accessGrants` collection."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import true

from rivetlog.access.grants import holds_scope, is_backed_by_grantor, publish_visibility_change
from rivetlog.access.models import AccessGrant
from rivetlog.access.viewer import Right, Viewer
from rivetlog.database import db
from rivetlog.errors import ApiError
from rivetlog.notifications.sending import notify_users
from rivetlog.organisations.models import User
from rivetlog.organisations.modules import ALL_MODULES
from rivetlog.schemas import Instant, RequiredLine, Schema
from rivetlog.sync.collection import Collection, Filter, Reference
from rivetlog.sync.fields import RecordSchema
from rivetlog.sync.registry import find_collection, list_collections
from rivetlog.sync.transaction import WriteTransaction
from rivetlog.sync.write import Write

RECORD_ID = TypeAdapter(UUID)


class AccessGrantFields(Schema):
    to_user_id: UUID
    scope: RequiredLine
    right: Right
    until: Instant
    is_ended: bool = False


class AccessGrantRecord(AccessGrantFields, RecordSchema):
    from_user_id: UUID
    scope_collection: str | None


def find_scope_collection(viewer: Viewer, record_id: UUID) -> str:
    for collection in list_collections():
        if collection.is_grantable and collection.has_right(viewer, record_id, "view"):
            return collection.name
    raise ApiError("forbidden", f"scope {record_id} is not a record that the user can share.")


def notify_grantee(transaction: WriteTransaction, grant: AccessGrant) -> None:
    """The label of a module grant is empty: the app names the module in the reader's language."""
    label = ""
    module: str | None = grant.scope
    if collection := find_collection(grant.scope_collection or ""):
        record = db.session.get_one(collection.model, UUID(grant.scope))
        label = collection.get_label(record)
        module = collection.get_module(record)
    notify_users(transaction, [grant.to_user_id], "access_granted", grant, label, module=module)


class AccessGrants(Collection[AccessGrant]):
    name = "accessGrants"
    model = AccessGrant
    fields_schema = AccessGrantFields
    record_schema = AccessGrantRecord
    references = (Reference(AccessGrant.to_user_id, User),)

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        if viewer.is_manager:
            return true()
        return (AccessGrant.from_user_id == viewer.user_id) | (
            AccessGrant.to_user_id == viewer.user_id
        )

    def build_candidate_filter(self, viewer: Viewer) -> Filter:
        return self.build_access_filter(viewer, "view")

    def build_priority_filter(self, viewer: Viewer) -> Filter:
        return AccessGrant.to_user_id == viewer.user_id

    def authorize_create(self, write: Write[AccessGrant]) -> None:
        grant, viewer = write.record, write.viewer
        grant.from_user_id = viewer.user_id
        grant.creation_number = write.transaction.last_change_number + 1
        if grant.scope == "importExport":
            raise ApiError("forbidden", "Administration cannot be granted.")
        if grant.to_user_id == viewer.user_id:
            raise ApiError("forbidden", "toUserId must differ from the grantor.")
        if grant.scope not in ALL_MODULES:
            record_id = RECORD_ID.validate_python(grant.scope)
            grant.scope = str(record_id)
            grant.scope_collection = find_scope_collection(viewer, record_id)
        elif grant.scope not in viewer.enabled_modules:
            raise ApiError("module_disabled", f"The {grant.scope} module is disabled.")
        if not (holds_scope(viewer, grant) and is_backed_by_grantor(grant)):
            raise ApiError("forbidden", "The grant exceeds the grantor's own right or its end.")

    def authorize_update(self, write: Write[AccessGrant]) -> None:
        super().authorize_update(write)
        if write.values != {"is_ended": True}:
            raise ApiError("forbidden", "The only change to a grant is isEnded: true.")

    def authorize_delete(self, write: Write[AccessGrant]) -> None:
        self.require_right(write.viewer, write.record.id, "use")

    def apply_rules(self, write: Write[AccessGrant]) -> None:
        # A grant that was made offline can arrive after its end.
        write.record.is_ended |= write.record.until <= write.transaction.now

    def apply_effects(self, write: Write[AccessGrant]) -> None:
        grant = write.record
        if write.is_create and grant.is_ended:
            return
        if grant.deleted:
            grant.is_ended = True
        if write.has_changed("is_ended"):
            publish_visibility_change(write.transaction, grant)
        if write.is_create:
            notify_grantee(write.transaction, grant)
