"""Loads, in one query, what most requests need to know of the device that sent them."""

from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, exists, select

from rivetlog.access.models import AccessGrant
from rivetlog.access.viewer import USER_ROW_COLUMNS, UserRow, Viewer, build_viewer, load_viewer
from rivetlog.auth.models import DeviceSession
from rivetlog.database import db
from rivetlog.organisations.models import Organisation, User
from rivetlog.sync.models import ChangeCounter

IS_PARTY = (AccessGrant.to_user_id == User.id) | (AccessGrant.from_user_id == User.id)
SELECT_CALLER = (
    select(
        *USER_ROW_COLUMNS,
        ChangeCounter.value,
        ChangeCounter.generation,
        Organisation.enabled_modules,
        exists().where(IS_PARTY, ~AccessGrant.is_ended),
    )
    .join_from(User, DeviceSession)
    .join(ChangeCounter, ChangeCounter.organisation_id == User.organisation_id)
    .join(Organisation, Organisation.id == User.organisation_id)
    .where(DeviceSession.id == bindparam("session_id"), User.is_active)
)


class CounterRow(NamedTuple):
    value: int
    generation: UUID


class Caller(NamedTuple):
    user: UserRow
    counter: CounterRow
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
    parameters = {"session_id": UUID(claims["sid"])}
    row = db.session.connection().execute(SELECT_CALLER, parameters).first()
    if row is None:
        return None
    *user_values, change_number, generation, enabled_modules, has_grants = row
    counter = CounterRow(change_number, generation)
    return Caller(UserRow(*user_values), counter, enabled_modules, has_grants)
