"""Keeps open time entries and an intervention's status consistent."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select

from rivetlog.database import db
from rivetlog.interventions.models import Intervention, TimeEntry
from rivetlog.interventions.status import STARTED_STATUSES
from rivetlog.sync.collection import Filter
from rivetlog.sync.transaction import WriteTransaction


def list_open_entries(*filters: Filter) -> Sequence[TimeEntry]:
    query = select(TimeEntry).where(TimeEntry.end.is_(None), ~TimeEntry.deleted, *filters)
    return db.session.scalars(query).all()


def close_entry(transaction: WriteTransaction, entry: TimeEntry, end: datetime) -> None:
    with transaction.edit(entry):
        entry.end = max(entry.start, end)
        entry.is_end_estimated = True


def reconcile_status(transaction: WriteTransaction, intervention: Intervention) -> None:
    """Started work is in progress while anyone's timer runs, and paused otherwise."""
    if intervention.status not in STARTED_STATUSES:
        return
    is_running = bool(list_open_entries(TimeEntry.intervention_id == intervention.id))
    status = "in_progress" if is_running else "paused"
    if status != intervention.status:
        with transaction.edit(intervention):
            intervention.status = status
            if is_running:
                intervention.pause_reason = ""
