"""Filters over interventions that other collections share."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, select

from rivetlog.access.viewer import Viewer
from rivetlog.interventions.models import Intervention
from rivetlog.interventions.status import OPEN_STATUSES
from rivetlog.sync.collection import Filter
from rivetlog.sync.queries import has_member


def select_open_work_ids(viewer: Viewer) -> Select[UUID]:
    """A statement runs this once, because it reads every intervention assigned to `viewer`."""
    is_assigned = has_member(Intervention.assignee_ids, viewer.user_id)
    query = select(Intervention.id).where(is_assigned, Intervention.status.in_(OPEN_STATUSES))
    return viewer.share_query("open work", lambda: query)


def build_open_work_filter(viewer: Viewer) -> Filter:
    return Intervention.id.in_(select_open_work_ids(viewer))


def build_open_work_child_filter(
    intervention_id_column: SQLColumnExpression[Any], viewer: Viewer
) -> Filter:
    """Match rows whose `intervention_id_column` names open work assigned to `viewer`."""
    return intervention_id_column.in_(select_open_work_ids(viewer))
