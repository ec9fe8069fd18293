"""The `equipment` collection."""

from uuid import UUID

from sqlalchemy import true

from rivetlog.access.viewer import Right, Viewer
from rivetlog.documents.models import Document
from rivetlog.equipment.models import Equipment
from rivetlog.equipment.schemas import EquipmentFields, EquipmentRecord
from rivetlog.equipment.scope import (
    build_equipment_filter_for_work,
    build_equipment_scope_filter,
    build_exposed_equipment_filter,
    has_unlimited_scope,
)
from rivetlog.equipment.visibility_changes import (
    are_subtrees_large,
    publish_new_parent,
    renumber_location_paths,
    renumber_subtrees,
)
from rivetlog.errors import ApiError
from rivetlog.interventions.scope import build_open_work_filter
from rivetlog.locations.models import Location
from rivetlog.locations.scope import build_location_scope_filter
from rivetlog.sync.collection import Collection, Filter, Reference
from rivetlog.sync.queries import refuse_cycle
from rivetlog.sync.registry import get_collection, list_collections
from rivetlog.sync.transaction import WriteTransaction
from rivetlog.sync.write import Write


def publish_new_location(
    transaction: WriteTransaction, equipment: Equipment, previous_location_id: UUID | None
) -> None:
    """The descendants are not renumbered, because each has a location of its own."""
    for collection in list_collections():
        if collection.model is not Equipment:
            dependant_ids = collection.list_dependant_ids(Equipment, {equipment.id})
            transaction.renumber_with_dependants(collection.model, dependant_ids)
    location_ids = [previous_location_id, equipment.location_id]
    renumber_location_paths(transaction, Location.id.in_(location_ids))


def authorize_documents(write: Write[Equipment]) -> None:
    """Attaching a document makes it visible, so the user must already hold a right on it."""
    previous_ids = set(write.previous.get("document_ids", []))
    new_ids = set(write.values.get("document_ids", previous_ids))
    if new_ids != previous_ids and not write.viewer.is_module_enabled("documents"):
        raise ApiError("module_disabled", "The documents module is disabled.")
    for document_id in new_ids - previous_ids:
        get_collection(Document).require_right(write.viewer, document_id, "use")


class EquipmentCollection(Collection[Equipment]):
    name = "equipment"
    model = Equipment
    fields_schema = EquipmentFields
    record_schema = EquipmentRecord
    module = "equipment"
    references = (
        Reference(Equipment.location_id, Location, inherits_visibility=True),
        Reference(Equipment.parent_id, Equipment, inherits_visibility=True),
        Reference(Equipment.document_ids, Document, on_delete="keep"),
    )
    set_fields = frozenset({"document_ids"})
    is_grantable = True

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        if right == "use":
            return build_equipment_scope_filter(viewer, right)
        if has_unlimited_scope(viewer):
            return true()
        in_locations = build_location_scope_filter(Equipment.location_id, viewer, right)
        return in_locations | build_exposed_equipment_filter(viewer)

    def build_priority_filter(self, viewer: Viewer) -> Filter:
        return build_equipment_filter_for_work(viewer, build_open_work_filter(viewer))

    def authorize_create(self, write: Write[Equipment]) -> None:
        authorize_documents(write)
        self.authorize_parent(write.viewer, write.record.parent_id)
        if write.record.parent_id is None:
            self.authorize_location(write.viewer, write.record.location_id)

    def authorize_update(self, write: Write[Equipment]) -> None:
        super().authorize_update(write)
        authorize_documents(write)
        self.authorize_parent(write.viewer, write.values.get("parent_id"))
        if "location_id" in write.values:
            self.authorize_location(write.viewer, write.values["location_id"])

    def authorize_delete(self, write: Write[Equipment]) -> None:
        write.viewer.require_manager("delete equipment")

    def authorize_parent(self, viewer: Viewer, parent_id: UUID | None) -> None:
        if parent_id and not viewer.is_manager:
            self.require_right(viewer, parent_id, "use")

    def authorize_location(self, viewer: Viewer, location_id: UUID | None) -> None:
        if viewer.location_ids is None or viewer.has_module_grant("equipment", "use"):
            return
        if location_id is None:
            raise ApiError("forbidden", "locationId must be one of the user's locations.")
        get_collection(Location).require_right(viewer, location_id, "use")

    def apply_rules(self, write: Write[Equipment]) -> None:
        equipment = write.record
        if write.has_changed("parent_id"):
            refuse_cycle(equipment)
        if write.is_create:
            equipment.assignee_ids = []
        if write.is_create and equipment.parent_id:
            parent = write.transaction.records.get_one(Equipment, equipment.parent_id)
            equipment.assignee_ids = list(parent.assignee_ids)
            equipment.location_id = equipment.location_id or parent.location_id
            if equipment.location_id != parent.location_id:
                self.authorize_location(write.viewer, equipment.location_id)

    def apply_effects(self, write: Write[Equipment]) -> None:
        equipment = write.record
        if write.is_create:
            # Whoever sees the parent's subtree already sees the path to the parent's location.
            parent_id = equipment.parent_id
            parent = parent_id and write.transaction.records.get_one(Equipment, parent_id)
            if parent and parent.location_id != equipment.location_id:
                renumber_location_paths(write.transaction, Location.id == equipment.location_id)
        elif equipment.deleted:
            renumber_location_paths(write.transaction, Location.id == equipment.location_id)
        else:
            if write.has_changed("parent_id"):
                publish_new_parent(write.transaction, equipment, write.previous["parent_id"])
            if write.has_changed("location_id"):
                publish_new_location(write.transaction, equipment, write.previous["location_id"])

    def is_visible_set_large(self, record: Equipment) -> bool:
        return are_subtrees_large([record.id])

    def renumber_visible_set(self, transaction: WriteTransaction, record: Equipment) -> None:
        renumber_subtrees(transaction, [record.id])
