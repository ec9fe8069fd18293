"""Makes the next pull reflect that an equipment subtree entered or left a user's view."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import Select, any_, func, select

from rivetlog.access.models import AccessGrant
from rivetlog.access.statements import execute_for_viewer
from rivetlog.access.viewer import Viewer, build_viewer
from rivetlog.database import db
from rivetlog.equipment.assignees import list_topmost_ids, refresh_assignee_ids
from rivetlog.equipment.models import Equipment
from rivetlog.interventions.models import Intervention
from rivetlog.locations.models import Location
from rivetlog.locations.scope import build_location_scope_filter
from rivetlog.organisations.models import User
from rivetlog.sync.collection import Filter
from rivetlog.sync.queries import RECORD_IDS, is_any_of, select_ancestor_ids, select_subtree_ids
from rivetlog.sync.transaction import WriteTransaction

# Renumbering holds the organisation's counter lock, and makes every device pull the records again.
# Above this count, only the devices of the users concerned download again.
MAX_RENUMBERED_EQUIPMENT_COUNT = 500


def exceeds_renumbering_limit(equipment_ids: Select[UUID]) -> bool:
    rows = equipment_ids.limit(MAX_RENUMBERED_EQUIPMENT_COUNT + 1).subquery()
    row_count = db.session.execute(select(func.count()).select_from(rows)).scalar_one()
    return row_count > MAX_RENUMBERED_EQUIPMENT_COUNT


def renumber_location_paths(transaction: WriteTransaction, leaf_filter: Filter) -> None:
    transaction.renumber(Location, db.session.scalars(select_ancestor_ids(Location, leaf_filter)))


def select_merged_subtree_ids(root_ids: Collection[UUID]) -> Select[UUID]:
    """Start from no root whose parent is a root too, which would repeat its subtree."""
    has_root_parent = is_any_of(Equipment.parent_id, root_ids)
    is_root = is_any_of(Equipment.id, root_ids) & has_root_parent.is_not(True)
    return select_subtree_ids(Equipment, is_root)


def renumber_subtrees(transaction: WriteTransaction, root_ids: Collection[UUID]) -> None:
    """Renumber everything that a user gains or loses together with the equipment `root_ids`."""
    transaction.renumber_with_dependants(Equipment, root_ids)
    subtree_ids = func.array(select_merged_subtree_ids(root_ids).scalar_subquery())
    location_ids = select(Equipment.location_id).where(Equipment.id == any_(subtree_ids))
    renumber_location_paths(transaction, Location.id.in_(location_ids))


def are_subtrees_large(root_ids: Collection[UUID]) -> bool:
    if len(root_ids) > MAX_RENUMBERED_EQUIPMENT_COUNT:
        return True
    return exceeds_renumbering_limit(select_merged_subtree_ids(root_ids))


def publish_subtree_changes(
    transaction: WriteTransaction, root_ids_by_user: dict[User, set[UUID]]
) -> None:
    """Renumber the subtrees that each user gained or lost, or reset the user if they are large."""
    all_root_ids = set().union(*root_ids_by_user.values())
    may_need_reset = bool(all_root_ids) and are_subtrees_large(all_root_ids)
    renumbered_ids: set[UUID] = set()
    for user, root_ids in root_ids_by_user.items():
        if may_need_reset and are_subtrees_large(root_ids):
            user.scope_version += 1
            transaction.reset_user_ids.add(user.id)
        else:
            renumbered_ids |= root_ids
    if renumbered_ids:
        renumber_subtrees(transaction, renumbered_ids)


def select_outside_locations(viewer: Viewer) -> Select[UUID]:
    in_locations = build_location_scope_filter(Equipment.location_id, viewer, "view")
    return select(Equipment.id).where(
        is_any_of(Equipment.id, RECORD_IDS), in_locations.is_not(True)
    )


def find_affected_users(
    transaction: WriteTransaction, user_ids_by_equipment: dict[UUID, set[UUID]]
) -> dict[User, set[UUID]]:
    """Return, by user, the equipment outside their locations. They see the rest regardless."""
    equipment_ids_by_user = defaultdict(set)
    for equipment_id, user_ids in user_ids_by_equipment.items():
        for user_id in user_ids:
            equipment_ids_by_user[user_id].add(equipment_id)

    # Users with the same locations share a query.
    outside_ids_by_scope: dict[frozenset[UUID], set[UUID]] = {}
    affected_users = {}
    for user in transaction.records.find_all(User, set(equipment_ids_by_user)):
        viewer = build_viewer(user, enabled_modules=[], grants=[])
        if viewer.location_ids is None:
            continue
        scope = frozenset(viewer.location_ids)
        if scope not in outside_ids_by_scope:
            rows = execute_for_viewer(
                select_outside_locations, viewer, record_ids=list(user_ids_by_equipment)
            )
            outside_ids_by_scope[scope] = set(rows.scalars())
        if outside_ids := equipment_ids_by_user[user.id] & outside_ids_by_scope[scope]:
            affected_users[user] = outside_ids
    return affected_users


def publish_assignee_changes(transaction: WriteTransaction, equipment_ids: set[UUID]) -> None:
    """Call this after the assignees of work on `equipment_ids` changed."""
    changes = refresh_assignee_ids(list_topmost_ids(equipment_ids))
    publish_subtree_changes(transaction, find_affected_users(transaction, changes))


def publish_assignment(
    transaction: WriteTransaction,
    equipment_id: UUID,
    assignee_ids: Iterable[UUID],
    previous_ids: Iterable[UUID],
) -> None:
    """Call this after work on the equipment changed from `previous_ids` to `assignee_ids`."""
    root = db.session.get_one(Equipment, equipment_id)
    # Otherwise nobody left the work, and those who joined it already have the subtree.
    if not set(previous_ids) <= set(assignee_ids) <= set(root.assignee_ids):
        publish_assignee_changes(transaction, {equipment_id})


def publish_new_work(transaction: WriteTransaction, work: Intervention) -> None:
    root = db.session.get_one(Equipment, work.equipment_id)
    if not set(work.assignee_ids) <= set(root.assignee_ids):
        transaction.defer_effect(publish_assignee_changes, root.id)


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
    changes = refresh_assignee_ids([root.id])
    if grantee_ids := list_ancestor_grantee_ids(root, parent_ids):
        subtree_ids = db.session.scalars(select_subtree_ids(Equipment, Equipment.id == root.id))
        changes = {item: changes.get(item, set()) | grantee_ids for item in subtree_ids}
    publish_subtree_changes(transaction, find_affected_users(transaction, changes))
