"""The `activities` collection: the history of interventions, as devices receive it."""

from typing import Any
from uuid import UUID

from sqlalchemy import select

from rivetlog.access.viewer import Right, Viewer
from rivetlog.database import db
from rivetlog.interventions.models import Intervention
from rivetlog.interventions.scope import build_open_work_child_filter
from rivetlog.schemas import Instant
from rivetlog.sync.collection import Collection, Filter, Reference
from rivetlog.sync.fields import RecordSchema
from rivetlog.sync.models import IS_ACTIVITY, HistoryEntry, SyncedRecord
from rivetlog.sync.queries import is_any_of
from rivetlog.sync.registry import get_collection
from rivetlog.sync.transaction import HistoryAction


class ActivityRecord(RecordSchema):
    record_id: UUID
    record_rev: int
    action: HistoryAction
    user_id: UUID | None
    edited_at: Instant
    changes: dict[str, Any]
    lost_values: dict[str, Any]


class Activities(Collection[HistoryEntry]):
    name = "activities"
    model = HistoryEntry
    record_schema = ActivityRecord
    module = "interventions"
    references = (
        Reference(HistoryEntry.record_id, Intervention, on_delete="keep", inherits_visibility=True),
    )

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        interventions = get_collection(Intervention)
        return interventions.build_reference_filter(HistoryEntry.record_id, viewer, right)

    def build_candidate_filter(self, viewer: Viewer) -> Filter:
        return IS_ACTIVITY

    def build_priority_filter(self, viewer: Viewer) -> Filter:
        return build_open_work_child_filter(HistoryEntry.record_id, viewer)

    def list_dependant_ids(self, model: type[SyncedRecord], ids: set[UUID]) -> set[UUID]:
        """Leave out the history entries that no device receives."""
        if model is not Intervention:
            return set()
        query = select(HistoryEntry.id).where(is_any_of(HistoryEntry.record_id, ids), IS_ACTIVITY)
        return set(db.session.scalars(query))
