"""A user's role and grants, as the visibility filters and write rules read them."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from typing import Literal, NamedTuple
from uuid import UUID

from sqlalchemy import CTE, Select, bindparam, select

from rivetlog.access.models import AccessGrant
from rivetlog.database import db
from rivetlog.errors import ApiError
from rivetlog.organisations.models import Organisation, User
from rivetlog.organisations.modules import Module

Right = Literal["view", "use"]

# A viewer is out of date after a write to one of these.
VIEWER_MODELS = {AccessGrant, Organisation, User}
SELECT_VIEWER = (
    select(User, Organisation.enabled_modules, AccessGrant)
    .join_from(User, Organisation, Organisation.id == User.organisation_id)
    .outerjoin(AccessGrant, (AccessGrant.to_user_id == User.id) & ~AccessGrant.is_ended)
    .where(User.id == bindparam("user_id"))
)


class UserRow(NamedTuple):
    """The columns of a user that decide their rights. They load faster than the whole entity."""

    id: UUID
    organisation_id: UUID
    role: str
    is_admin: bool
    location_ids: list[UUID] | None
    scope_version: int


USER_ROW_COLUMNS = [getattr(User, name) for name in UserRow._fields]


@dataclass(frozen=True)
class Viewer:
    user_id: UUID
    organisation_id: UUID
    is_manager: bool
    is_admin: bool
    # The roots of the location subtrees in scope. None means every location.
    location_ids: Sequence[UUID] | None
    enabled_modules: Sequence[str]
    grants: Sequence[AccessGrant]
    _shared_queries: dict[str, CTE] = field(default_factory=dict, init=False)

    def share_query(self, key: str, build_query: Callable[[], Select[UUID]]) -> Select[UUID]:
        """Select the ids of `build_query`, which a statement runs once for all uses of `key`."""
        if key not in self._shared_queries:
            self._shared_queries[key] = build_query().cte()
        return select(self._shared_queries[key].c.id)

    def is_module_enabled(self, module: Module) -> bool:
        return module in self.enabled_modules

    def list_grants(self, right: Right) -> list[AccessGrant]:
        """Return the grants that include `right`. A `use` grant includes `view`."""
        return [grant for grant in self.grants if grant.right in (right, "use")]

    def has_module_grant(self, module: Module, right: Right) -> bool:
        return self.is_module_enabled(module) and any(
            grant.scope == module for grant in self.list_grants(right)
        )

    def list_granted_ids(self, collection_name: str, right: Right) -> list[UUID]:
        return [
            UUID(grant.scope)
            for grant in self.list_grants(right)
            if grant.scope_collection == collection_name
        ]

    def require_manager(self, action: str) -> None:
        if not self.is_manager:
            raise ApiError("forbidden", f"Only a manager may {action}.")


def build_viewer(
    user: User | UserRow, enabled_modules: Sequence[str], grants: Sequence[AccessGrant]
) -> Viewer:
    is_manager = user.role == "manager"
    return Viewer(
        user_id=user.id,
        organisation_id=user.organisation_id,
        is_manager=is_manager,
        is_admin=user.is_admin,
        location_ids=None if is_manager else user.location_ids,
        enabled_modules=enabled_modules,
        grants=[] if is_manager else grants,
    )


def load_viewer(user_id: UUID) -> Viewer:
    rows = db.session.execute(SELECT_VIEWER, {"user_id": user_id}).all()
    user, enabled_modules, _ = rows[0]
    return build_viewer(user, enabled_modules, [grant for _, _, grant in rows if grant])
