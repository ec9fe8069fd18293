"""Filters that match documents through the records that they are attached to."""

from uuid import UUID

from sqlalchemy import Select, any_, false, func, select

from rivetlog.access.viewer import Viewer
from rivetlog.documents.models import Document
from rivetlog.equipment.models import Equipment
from rivetlog.interventions.models import Intervention
from rivetlog.sync.collection import Filter
from rivetlog.sync.queries import has_member


def select_equipment_document_ids(*equipment_filters: Filter) -> Select[UUID]:
    return select(func.unnest(Equipment.document_ids)).where(*equipment_filters).correlate(None)


def build_equipment_document_filter(viewer: Viewer, equipment_filter: Filter) -> Filter:
    """Match the documents of the equipment that matches `equipment_filter`.

    This costs one index lookup a document. For `EXISTS`, PostgreSQL may scan the equipment instead.
    """
    if not viewer.is_module_enabled("equipment"):
        return false()
    is_match = (
        (Equipment.organisation_id == viewer.organisation_id)
        & ~Equipment.deleted
        & equipment_filter
    )
    query = select(func.bool_or(is_match)).where(has_member(Equipment.document_ids, Document.id))
    return query.correlate_except(Equipment).scalar_subquery().is_(True)


def build_work_document_filter(viewer: Viewer, work_filter: Filter) -> Filter:
    """Match the documents of the interventions that match `work_filter`."""
    if not viewer.is_module_enabled("interventions"):
        return false()
    return (
        select(Intervention.id)
        .where(
            Intervention.id == any_(Document.intervention_ids),
            ~Intervention.deleted,
            work_filter,
        )
        .correlate(Document)
        .exists()
    )
