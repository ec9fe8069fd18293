"""Decides whether a grant is valid, and ends those that are not."""

from dataclasses import replace
from typing import cast
from uuid import UUID

from rivetlog.access.models import AccessGrant
from rivetlog.access.viewer import Right, Viewer, list_active_grants, load_viewer
from rivetlog.clock import get_current_time
from rivetlog.database import db
from rivetlog.organisations.models import User
from rivetlog.organisations.modules import Module
from rivetlog.sync.registry import find_collection
from rivetlog.sync.transaction import WriteTransaction, begin_write

# A technician with every location holds all that a grant on one of these modules gives.
LOCATION_SCOPED_MODULES = {"equipment", "interventions", "meters", "documents"}


def holds_scope(viewer: Viewer, grant: AccessGrant) -> bool:
    """Return whether `viewer` holds the right that `grant` gives."""
    right = cast(Right, grant.right)
    if collection := find_collection(grant.scope_collection or ""):
        return collection.has_right(viewer, UUID(grant.scope), right)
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
    viewer = load_viewer(grantor)
    source_grants = [
        source
        for source in viewer.grants
        if source.creation_number < grant.creation_number
        and source.until >= grant.until
        and is_backed_by_grantor(source)
    ]
    return holds_scope(replace(viewer, grants=source_grants), grant)


def list_invalid_grants(user_id: UUID) -> list[AccessGrant]:
    now = get_current_time()
    return [
        grant
        for grant in list_active_grants(user_id)
        if grant.until <= now or not is_backed_by_grantor(grant)
    ]


def publish_visibility_change(transaction: WriteTransaction, grant: AccessGrant) -> None:
    """Make the grantee's next pull reflect that `grant` began or ended."""
    if collection := find_collection(grant.scope_collection or ""):
        record = db.session.get_one(collection.model, UUID(grant.scope))
        collection.renumber_visible_set(transaction, record)
    else:
        db.session.get_one(User, grant.to_user_id).scope_version += 1


def end_invalid_grants(user: User) -> None:
    """End the user's grants that expired, or whose grantor lost the right."""
    if not list_invalid_grants(user.id):
        return
    with begin_write(user.organisation_id) as transaction:
        for grant in list_invalid_grants(user.id):
            with transaction.edit(grant):
                grant.is_ended = True
            publish_visibility_change(transaction, grant)
