"""Loads, in one query, what most requests need to know of the device that sent them."""

from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, exists, select

from rivetlog.access.models import AccessGrant
from rivetlog.access.viewer import Viewer, build_viewer, load_viewer
from rivetlog.auth.models import DeviceSession
from rivetlog.database import db
from rivetlog.organisations.models import Organisation, User
from rivetlog.sync.models import ChangeCounter

IS_PARTY = (AccessGrant.to_user_id == User.id) | (AccessGrant.from_user_id == User.id)
SELECT_CALLER = (
    select(
        User,
        ChangeCounter,
        Organisation.enabled_modules,
        exists().where(IS_PARTY, ~AccessGrant.is_ended),
    )
    .join_from(User, DeviceSession)
    .join(ChangeCounter, ChangeCounter.organisation_id == User.organisation_id)
    .join(Organisation, Organisation.id == User.organisation_id)
    .where(DeviceSession.id == bindparam("session_id"), User.is_active)
)


class Caller(NamedTuple):
    user: User
    counter: ChangeCounter
    enabled_modules: list[str]
    # True when the user gave or received a grant that has not been ended.
    has_grants: bool

    def load_viewer(self) -> Viewer:
        if self.has_grants:
            return load_viewer(self.user.id)
        return build_viewer(self.user, self.enabled_modules, grants=[])


def find_caller(claims: dict[str, Any] | None) -> Caller | None:
    """Return None without an access token's `claims`, or if its session or user is gone."""
    if not claims:
        return None
    row = db.session.execute(SELECT_CALLER, {"session_id": UUID(claims["sid"])}).first()
    return Caller(*row) if row else None
