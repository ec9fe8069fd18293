"""Decides whether a grant is valid, and ends those that are not."""

from dataclasses import replace
from typing import cast
from uuid import UUID

from sqlalchemy import bindparam, select

from rivetlog.access.models import AccessGrant
from rivetlog.access.viewer import Right, UserRow, Viewer, load_viewer
from rivetlog.clock import get_current_time
from rivetlog.database import db
from rivetlog.equipment.models import Equipment
from rivetlog.equipment.scope import build_equipment_scope_filter
from rivetlog.locations.models import Location
from rivetlog.locations.scope import build_location_scope_filter
from rivetlog.organisations.models import User
from rivetlog.organisations.modules import ALL_MODULES, Module
from rivetlog.sync.models import SyncedRecord
from rivetlog.sync.queries import select_subtree_ids
from rivetlog.sync.registry import find_collection, get_collection
from rivetlog.sync.transaction import WriteTransaction, begin_write

# A technician with every location holds all that a grant on one of these modules gives.
LOCATION_SCOPED_MODULES = {"equipment", "interventions", "meters", "documents"}
SELECT_ACTIVE_GRANTS = select(AccessGrant).where(
    (AccessGrant.to_user_id == bindparam("user_id"))
    | (AccessGrant.from_user_id == bindparam("user_id")),
    ~AccessGrant.is_ended,
)


def holds_record(viewer: Viewer, model: type[SyncedRecord], record_id: UUID, right: Right) -> bool:
    """Return whether `viewer` holds `right` on the record and on all that a grant on it opens.

    Seeing a record is not enough. A user also sees the path to their locations, and the equipment
    of a granted intervention, without what lies under them.
    """
    if model is Location:
        in_scope = build_location_scope_filter(Location.id, viewer, right)
        uncovered = select(Location.id).where(Location.id == record_id, in_scope.is_not(True))
    elif model is Equipment:
        in_scope = build_equipment_scope_filter(viewer, right)
        subtree_ids = select_subtree_ids(Equipment, Equipment.id == record_id)
        uncovered = select(Equipment.id).where(
            Equipment.id.in_(subtree_ids), ~Equipment.deleted, in_scope.is_not(True)
        )
    else:
        return get_collection(model).can_grant(viewer, record_id, right)
    return db.session.scalar(uncovered.limit(1)) is None


def holds_scope(viewer: Viewer, grant: AccessGrant) -> bool:
    """Return whether `viewer` holds the right that `grant` gives."""
    right = cast(Right, grant.right)
    if collection := find_collection(grant.scope_collection or ""):
        return holds_record(viewer, collection.model, UUID(grant.scope), right)
    return (
        viewer.is_manager
        or viewer.has_module_grant(cast(Module, grant.scope), right)
        or (viewer.location_ids is None and grant.scope in LOCATION_SCOPED_MODULES)
    )


def is_backed_by_grantor(grant: AccessGrant) -> bool:
    """Return whether the grantor holds the granted right at least until `grant.until`."""
    grantor = db.session.get_one(User, grant.from_user_id)
    if not grantor.is_active:
        return False
    if grantor.role == "manager":
        return True
    viewer = load_viewer(grantor.id)
    source_grants = [
        source
        for source in viewer.grants
        if source.creation_number < grant.creation_number
        and source.until >= grant.until
        and is_backed_by_grantor(source)
    ]
    # Disabling a module suspends the grants on it without ending them.
    return holds_scope(replace(viewer, grants=source_grants, enabled_modules=ALL_MODULES), grant)


def list_invalid_grants(user_id: UUID) -> list[AccessGrant]:
    now = get_current_time()
    return [
        grant
        for grant in db.session.scalars(SELECT_ACTIVE_GRANTS, {"user_id": user_id})
        if grant.until <= now or not is_backed_by_grantor(grant)
    ]


def publish_visibility_change(transaction: WriteTransaction, grant: AccessGrant) -> None:
    """Make the grantee's next pull reflect that `grant` began or ended."""
    collection = find_collection(grant.scope_collection or "")
    if collection and not collection.is_restricted:
        record = db.session.get_one(collection.model, UUID(grant.scope))
        if not collection.is_visible_set_large(record):
            collection.renumber_visible_set(transaction, record)
            return
    db.session.get_one(User, grant.to_user_id).scope_version += 1


def end_invalid_grants(user: UserRow) -> None:
    """End the grants to and from `user` that expired, or whose grantor lost the right."""
    if not list_invalid_grants(user.id):
        return
    with begin_write(user.organisation_id) as transaction:
        for grant in list_invalid_grants(user.id):
            with transaction.edit(grant):
                grant.is_ended = True
            publish_visibility_change(transaction, grant)
