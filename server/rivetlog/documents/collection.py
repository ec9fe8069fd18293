"""The `documents` collection."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import Uuid, func, literal, select, true
from sqlalchemy.dialects.postgresql import ARRAY, array

from rivetlog.access.viewer import Right, Viewer
from rivetlog.database import db
from rivetlog.documents.models import Document
from rivetlog.documents.schemas import DocumentFields, DocumentRecord
from rivetlog.documents.scope import (
    build_equipment_document_filter,
    build_work_document_filter,
    select_equipment_document_ids,
)
from rivetlog.equipment.models import Equipment
from rivetlog.equipment.scope import build_equipment_filter_for_work, build_equipment_scope_filter
from rivetlog.errors import ApiError
from rivetlog.interventions.models import Intervention
from rivetlog.interventions.scope import build_open_work_filter
from rivetlog.sync.collection import Collection, Filter, Reference
from rivetlog.sync.models import SyncedRecord
from rivetlog.sync.queries import is_any_of
from rivetlog.sync.registry import get_collection
from rivetlog.sync.write import Write


def authorize_owner(write: Write[Document], action: str) -> None:
    if write.record.user_id != write.viewer.user_id:
        write.viewer.require_manager(f"{action} another user's document")


def authorize_interventions(viewer: Viewer, intervention_ids: Iterable[UUID]) -> None:
    """Check that `viewer` may change which documents these interventions have."""
    query = select(Intervention).where(
        is_any_of(Intervention.id, intervention_ids), ~Intervention.deleted
    )
    for intervention in db.session.scalars(query):
        get_collection(Intervention).authorize_attachment(viewer, intervention)


class Documents(Collection[Document]):
    name = "documents"
    model = Document
    fields_schema = DocumentFields
    record_schema = DocumentRecord
    module = "documents"
    references = (Reference(Document.intervention_ids, Intervention, on_delete="keep"),)
    set_fields = frozenset({"intervention_ids"})
    file_key_attribute = "file_key"
    observed_models = (Equipment,)

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        if viewer.location_ids is None or viewer.has_module_grant("documents", right):
            return true()
        work_filter = get_collection(Intervention).build_access_filter(viewer, right)
        return (
            (Document.user_id == viewer.user_id)
            | build_equipment_document_filter(viewer, build_equipment_scope_filter(viewer, right))
            | build_work_document_filter(viewer, work_filter)
        )

    def build_priority_filter(self, viewer: Viewer) -> Filter:
        work_filter = build_open_work_filter(viewer)
        equipment_filter = build_equipment_filter_for_work(viewer, work_filter)
        of_equipment = Document.id.in_(select_equipment_document_ids(equipment_filter))
        return of_equipment | build_work_document_filter(viewer, work_filter)

    def authorize_create(self, write: Write[Document]) -> None:
        write.record.user_id = write.viewer.user_id

    def authorize_update(self, write: Write[Document]) -> None:
        super().authorize_update(write)
        write.refuse_changes("mime", "file_key", "size")
        if "name" in write.values:
            authorize_owner(write, "rename")

    def authorize_delete(self, write: Write[Document]) -> None:
        authorize_owner(write, "delete")
        authorize_interventions(write.viewer, write.record.intervention_ids)

    def apply_rules(self, write: Write[Document]) -> None:
        previous_ids = write.previous.get("intervention_ids", [])
        changed_ids = set(write.record.intervention_ids) ^ set(previous_ids)
        if changed_ids and not write.viewer.is_module_enabled("interventions"):
            raise ApiError("module_disabled", "The interventions module is disabled.")
        authorize_interventions(write.viewer, changed_ids)

    def observe_write(self, write: Write[Equipment]) -> None:
        equipment = write.record
        attached_ids = set() if equipment.deleted else set(equipment.document_ids)
        if changed_ids := attached_ids ^ set(write.previous.get("document_ids", [])):
            write.transaction.renumber(Document, changed_ids)

    def list_dependant_ids(self, model: type[SyncedRecord], ids: set[UUID]) -> set[UUID]:
        if model is Equipment:
            query = select_equipment_document_ids(is_any_of(Equipment.id, ids))
        elif model is Intervention:
            # One index lookup for each id. `overlap` compares each row with all of them.
            work_id = func.unnest(literal(list(ids), ARRAY(Uuid))).column_valued()
            query = select(Document.id).where(Document.intervention_ids.contains(array([work_id])))
        else:
            return set()
        return set(db.session.scalars(query))


COLLECTIONS: list[Collection[Any]] = [Documents()]
