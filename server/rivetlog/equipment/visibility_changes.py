"""Makes the next pull reflect that an equipment subtree entered or left a user's view."""

from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import Select, bindparam, func, literal_column, select

from rivetlog.access.models import AccessGrant
from rivetlog.access.statements import execute_for_viewer
from rivetlog.access.viewer import Viewer, build_viewer
from rivetlog.database import db
from rivetlog.equipment.assignees import refresh_assignee_ids
from rivetlog.equipment.models import Equipment
from rivetlog.locations.scope import build_location_scope_filter
from rivetlog.organisations.models import User
from rivetlog.sync.queries import matches_target, select_ancestor_ids, select_subtree_ids
from rivetlog.sync.registry import get_collection
from rivetlog.sync.transaction import WriteTransaction

# Renumbering holds the organisation's counter lock, and makes every device pull the records again.
# Above this count, only the devices of the users concerned download again.
MAX_RENUMBERED_EQUIPMENT_COUNT = 500


def exceeds_renumbering_limit(equipment_ids: Select[UUID]) -> bool:
    rows = equipment_ids.limit(MAX_RENUMBERED_EQUIPMENT_COUNT + 1).subquery()
    row_count = db.session.execute(select(func.count()).select_from(rows)).scalar_one()
    return row_count > MAX_RENUMBERED_EQUIPMENT_COUNT


def publish_subtree_change(
    transaction: WriteTransaction, root: Equipment, users: Collection[User]
) -> None:
    """`users` must include everyone who gained or lost a part of the subtree of `root`."""
    if not users:
        return
    if get_collection(Equipment).is_visible_set_large(root):
        for user in users:
            user.scope_version += 1
    else:
        get_collection(Equipment).renumber_visible_set(transaction, root)


def select_outside_locations(viewer: Viewer) -> Select[UUID]:
    in_locations = build_location_scope_filter(Equipment.location_id, viewer, "view")
    subtree = select_subtree_ids(Equipment, Equipment.id == bindparam("equipment_id")).subquery()
    is_outside = matches_target(subtree.c.id, Equipment, in_locations.is_not(True))
    return select(subtree.c.id).where(is_outside).limit(literal_column("1"))


def is_outside_locations(root: Equipment, user: User) -> bool:
    """Return whether `root`, or any of its descendants, is outside the user's locations."""
    viewer = build_viewer(user, enabled_modules=[], grants=[])
    if viewer.location_ids is None:
        return False
    rows = execute_for_viewer(select_outside_locations, viewer, equipment_id=root.id)
    return rows.first() is not None


def list_affected_users(
    transaction: WriteTransaction, root: Equipment, user_ids: Iterable[UUID]
) -> list[User]:
    """Leave out the users whose locations cover the subtree, because they see it regardless."""
    users = filter(None, (transaction.records.find(User, user_id) for user_id in user_ids))
    return [user for user in users if is_outside_locations(root, user)]


def update_assignees(root: Equipment) -> set[UUID]:
    """Refresh `assignee_ids` in the subtree, and return the ids that `root` gained or lost."""
    previous_ids = set(root.assignee_ids)
    refresh_assignee_ids([root.id])
    return previous_ids ^ set(root.assignee_ids)


def publish_assignment(
    transaction: WriteTransaction,
    equipment_id: UUID,
    assignee_ids: Iterable[UUID],
    previous_ids: Iterable[UUID] = (),
) -> None:
    """Call this after work on the equipment changed from `previous_ids` to `assignee_ids`."""
    root = db.session.get_one(Equipment, equipment_id)
    if set(previous_ids) <= set(assignee_ids) <= set(root.assignee_ids):
        # Nobody left the work, and those who joined it already have the subtree.
        return
    users = list_affected_users(transaction, root, update_assignees(root))
    publish_subtree_change(transaction, root, users)


def list_ancestor_grantee_ids(root: Equipment, parent_ids: Iterable[UUID]) -> set[UUID]:
    """Return the users with a grant on one of `parent_ids`, or on an ancestor of theirs."""
    ancestor_ids = db.session.scalars(select_ancestor_ids(Equipment, Equipment.id.in_(parent_ids)))
    query = select(AccessGrant.to_user_id).where(
        AccessGrant.organisation_id == root.organisation_id,
        AccessGrant.scope.in_([str(ancestor_id) for ancestor_id in ancestor_ids]),
        ~AccessGrant.is_ended,
    )
    return set(db.session.scalars(query))


def publish_new_parent(
    transaction: WriteTransaction, root: Equipment, previous_parent_id: UUID | None
) -> None:
    """The subtree leaves the work and the grants of its old ancestors for those of its new ones."""
    parent_ids = list(filter(None, [previous_parent_id, root.parent_id]))
    user_ids = update_assignees(root) | list_ancestor_grantee_ids(root, parent_ids)
    publish_subtree_change(transaction, root, list_affected_users(transaction, root, user_ids))
