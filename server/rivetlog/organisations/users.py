"""The `users` collection. Creating a user invites them by mail."""

from typing import Any

from sqlalchemy import select, true

from rivetlog.access.viewer import Right, Viewer
from rivetlog.auth.credentials import revoke_credentials
from rivetlog.database import db
from rivetlog.errors import ApiError
from rivetlog.interventions.models import Intervention
from rivetlog.locations.models import Location
from rivetlog.mail.queue import queue_mail
from rivetlog.mail.urgent_work import queue_urgent_work_mail
from rivetlog.organisations.accounts import require_unused_email
from rivetlog.organisations.models import User
from rivetlog.organisations.schemas import UserFields, UserRecord
from rivetlog.sync.collection import Collection, Filter, Reference
from rivetlog.sync.queries import match_all_if
from rivetlog.sync.write import Write

SELF_SERVICE_FIELDS = {"display_name", "locale"}
# Changing one of these invites a user who has no password again.
INVITATION_FIELDS = ("invited_at", "email", "is_active")


def require_administrator_left(user: User) -> None:
    """An administrator who is only invited does not count: their mail may never arrive."""
    administrators = select(User.id).where(
        User.organisation_id == user.organisation_id,
        User.is_admin,
        User.is_active,
        User.invited_at.is_(None),
    )
    if db.session.scalar(administrators.limit(1)) is None:
        raise ApiError("last_administrator", "No active administrator would remain.")


def needs_invitation(write: Write[User]) -> bool:
    user = write.record
    return user.password_hash is None and user.is_active and write.has_changed(*INVITATION_FIELDS)


class Users(Collection[User]):
    name = "users"
    model = User
    fields_schema = UserFields
    record_schema = UserRecord
    references = (Reference(User.location_ids, Location, on_delete="keep"),)
    observed_models = (Intervention,)

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        return match_all_if(right == "view" or viewer.is_admin)

    def build_priority_filter(self, viewer: Viewer) -> Filter:
        return true()

    def authorize_create(self, write: Write[User]) -> None:
        if not write.viewer.is_admin:
            raise ApiError("forbidden", "Only an administrator may invite a user.")
        require_unused_email(write.viewer.organisation_id, write.record.email)

    def authorize_update(self, write: Write[User]) -> None:
        viewer, user, fields = write.viewer, write.record, set(write.values)
        if user.id == viewer.user_id:
            fields -= SELF_SERVICE_FIELDS
        if viewer.is_manager or viewer.has_module_grant("planning", "use"):
            fields.discard("weekly_hours")
        if fields:
            super().authorize_update(write)
        if write.values.get("email", user.email) != user.email:
            if user.password_hash is not None:
                raise ApiError("record_locked", "email cannot change once the user has a password.")
            require_unused_email(user.organisation_id, write.values["email"])

    def prepare_merge(self, write: Write[User]) -> None:
        write.rebase("invited_at")

    def apply_rules(self, write: Write[User]) -> None:
        user = write.record
        if user.role != "manager":
            user.is_admin = False
        if user.password_hash is not None:
            user.invited_at = None
        elif write.has_changed(*INVITATION_FIELDS):
            user.invited_at = write.transaction.now
        if write.is_create:
            return
        if write.has_changed("is_admin", "is_active"):
            require_administrator_left(user)
        if write.has_changed("role", "is_admin", "location_ids"):
            user.scope_version += 1

    def apply_effects(self, write: Write[User]) -> None:
        if write.has_changed("email", "is_active"):
            revoke_credentials(write.record.id)
        if needs_invitation(write):
            author = db.session.get_one(User, write.viewer.user_id)
            queue_mail(write.record.id, "invitation", {"author": author.display_name})

    def observe_write(self, write: Write[Any]) -> None:
        if write.is_create:
            queue_urgent_work_mail(write.record)
