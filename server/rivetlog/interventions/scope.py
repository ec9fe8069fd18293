"""Filters over interventions that other collections share."""

from typing import Any

from sqlalchemy import SQLColumnExpression, select

from rivetlog.access.viewer import Viewer
from rivetlog.interventions.models import Intervention
from rivetlog.interventions.status import OPEN_STATUSES
from rivetlog.sync.collection import Filter
from rivetlog.sync.queries import has_member


def build_open_work_filter(viewer: Viewer) -> Filter:
    is_assigned = has_member(Intervention.assignee_ids, viewer.user_id)
    return is_assigned & Intervention.status.in_(OPEN_STATUSES)


def build_open_work_child_filter(
    intervention_id_column: SQLColumnExpression[Any], viewer: Viewer
) -> Filter:
    """Match rows whose `intervention_id_column` names open work assigned to `viewer`."""
    ids = select(Intervention.id).where(build_open_work_filter(viewer)).correlate(None)
    return intervention_id_column.in_(ids)
