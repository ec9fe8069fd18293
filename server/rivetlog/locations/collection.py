"""The `locations` collection."""

from typing import Annotated
from uuid import UUID

from pydantic import Field
from sqlalchemy import select, true

from rivetlog.access.viewer import Right, Viewer
from rivetlog.database import db
from rivetlog.equipment.models import Equipment
from rivetlog.equipment.scope import build_exposed_equipment_filter, has_unlimited_scope
from rivetlog.equipment.visibility_changes import exceeds_renumbering_limit
from rivetlog.locations.models import Location
from rivetlog.locations.scope import build_location_scope_filter
from rivetlog.schemas import RequiredLine, Schema
from rivetlog.sync.collection import Collection, Filter, Reference
from rivetlog.sync.fields import RecordSchema
from rivetlog.sync.queries import refuse_cycle, select_ancestor_ids, select_subtree_ids
from rivetlog.sync.transaction import WriteTransaction
from rivetlog.sync.write import Write


class LocationFields(Schema):
    name: RequiredLine
    parent_id: UUID | None = None
    lat: Annotated[float, Field(ge=-90, le=90)] | None = None
    lng: Annotated[float, Field(ge=-180, le=180)] | None = None


class LocationRecord(LocationFields, RecordSchema):
    pass


class Locations(Collection[Location]):
    name = "locations"
    model = Location
    fields_schema = LocationFields
    record_schema = LocationRecord
    references = (Reference(Location.parent_id, Location, inherits_visibility=True),)
    field_groups = (frozenset({"lat", "lng"}),)
    is_grantable = True

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        """A user sees their subtrees, the locations of other equipment they see, and the paths."""
        in_scope = build_location_scope_filter(Location.id, viewer, right)
        if right == "use":
            return in_scope
        if has_unlimited_scope(viewer):
            return true()
        exposed_ids = select(Equipment.location_id).where(
            build_exposed_equipment_filter(viewer), ~Equipment.deleted
        )
        leaves = (in_scope & ~Location.deleted) | Location.id.in_(exposed_ids.correlate(None))
        return Location.id.in_(select_ancestor_ids(Location, leaves))

    def build_priority_filter(self, viewer: Viewer) -> Filter:
        return true()

    def authorize_create(self, write: Write[Location]) -> None:
        write.viewer.require_manager("create a location")

    def authorize_update(self, write: Write[Location]) -> None:
        write.viewer.require_manager("edit a location")

    def authorize_delete(self, write: Write[Location]) -> None:
        write.viewer.require_manager("delete a location")

    def apply_rules(self, write: Write[Location]) -> None:
        if write.has_changed("parent_id"):
            refuse_cycle(write.record)

    def apply_effects(self, write: Write[Location]) -> None:
        if not write.is_create and (write.record.deleted or write.has_changed("parent_id")):
            self.renumber_visible_set(write.transaction, write.record)

    def is_visible_set_large(self, record: Location) -> bool:
        subtree_ids = select_subtree_ids(Location, Location.id == record.id)
        return exceeds_renumbering_limit(
            select(Equipment.id).where(Equipment.location_id.in_(subtree_ids))
        )

    def renumber_visible_set(self, transaction: WriteTransaction, record: Location) -> None:
        super().renumber_visible_set(transaction, record)
        # The subtree's equipment can expose paths anywhere in the tree.
        all_ids = select(Location.id).filter_by(organisation_id=record.organisation_id)
        transaction.renumber(Location, db.session.scalars(all_ids))
