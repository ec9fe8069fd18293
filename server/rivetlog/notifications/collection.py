"""The `notifications` collection."""

from uuid import UUID

from sqlalchemy import Text, any_, literal
from sqlalchemy.dialects.postgresql import ARRAY

from rivetlog.access.viewer import Right, Viewer
from rivetlog.notifications.models import Notification, NotificationKind
from rivetlog.schemas import Instant, Schema
from rivetlog.sync.collection import Collection, Filter
from rivetlog.sync.fields import RecordSchema
from rivetlog.sync.write import Write


class NotificationFields(Schema):
    read: bool = False


class NotificationRecord(NotificationFields, RecordSchema):
    user_id: UUID
    actor_id: UUID | None
    kind: NotificationKind
    ref_type: str
    ref_id: UUID
    label: str
    created_at: Instant


class Notifications(Collection[Notification]):
    name = "notifications"
    model = Notification
    fields_schema = NotificationFields
    record_schema = NotificationRecord

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        modules = literal(list(viewer.enabled_modules), ARRAY(Text))
        is_shown = Notification.module.is_(None) | (Notification.module == any_(modules))
        return (Notification.user_id == viewer.user_id) & is_shown

    def build_candidate_filter(self, viewer: Viewer) -> Filter:
        return self.build_access_filter(viewer, "view")

    def prepare_merge(self, write: Write[Notification]) -> None:
        write.rebase("read")
