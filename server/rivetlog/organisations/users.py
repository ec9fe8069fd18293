"""The `users` collection."""

from sqlalchemy import select, true

from rivetlog.access.viewer import Right, Viewer
from rivetlog.database import db
from rivetlog.errors import ApiError
from rivetlog.locations.models import Location
from rivetlog.organisations.models import User
from rivetlog.organisations.schemas import UserFields, UserRecord
from rivetlog.sync.collection import Collection, Filter, Reference
from rivetlog.sync.queries import match_all_if
from rivetlog.sync.write import Write

SELF_SERVICE_FIELDS = {"display_name", "locale"}


class Users(Collection[User]):
    name = "users"
    model = User
    fields_schema = UserFields
    record_schema = UserRecord
    references = (Reference(User.location_ids, Location, on_delete="keep"),)

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        return match_all_if(right == "view" or viewer.is_admin)

    def build_priority_filter(self, viewer: Viewer) -> Filter:
        return true()

    def authorize_update(self, write: Write[User]) -> None:
        viewer, fields = write.viewer, set(write.values)
        if write.record.id == viewer.user_id:
            fields -= SELF_SERVICE_FIELDS
        if viewer.is_manager or viewer.has_module_grant("planning", "use"):
            fields.discard("weekly_hours")
        if fields:
            super().authorize_update(write)

    def apply_rules(self, write: Write[User]) -> None:
        user = write.record
        if user.role != "manager":
            user.is_admin = False
        if write.has_changed("is_admin", "is_active"):
            administrators = select(User.id).where(
                User.organisation_id == user.organisation_id, User.is_admin, User.is_active
            )
            if db.session.scalar(administrators.limit(1)) is None:
                raise ApiError("last_administrator", "No active administrator would remain.")
        if write.has_changed("role", "is_admin", "location_ids"):
            user.scope_version += 1
