"""Moves a plan on when its work closes."""

from datetime import timedelta
from itertools import takewhile

from sqlalchemy import bindparam, exists, select

from rivetlog.database import db
from rivetlog.interventions.models import Intervention
from rivetlog.interventions.status import FINISHED_STATUSES, OPEN_STATUSES
from rivetlog.meters.models import MeterReading
from rivetlog.preventives import schedule
from rivetlog.preventives.calendar import iterate_calendar_dates
from rivetlog.preventives.context import find_last_value, load_context
from rivetlog.preventives.models import PreventivePlan
from rivetlog.sync.transaction import WriteTransaction

SELECT_PLANS_DONE_SINCE = select(PreventivePlan).where(
    PreventivePlan.meter_id == bindparam("meter_id"),
    PreventivePlan.last_done_at >= bindparam("taken_at"),
    ~PreventivePlan.deleted,
    exists().where(
        Intervention.preventive_plan_id == PreventivePlan.id,
        Intervention.completed_at == PreventivePlan.last_done_at,
    ),
)


def advance_occurrence_id(plan: PreventivePlan) -> None:
    """Move `plan.occurrence_id` past every id that is in use, except by the plan's open work."""
    while work := db.session.get(Intervention, plan.occurrence_id):
        if work.preventive_plan_id == plan.id and work.status in OPEN_STATUSES and not work.deleted:
            return
        plan.occurrence_id = schedule.derive_occurrence_id(plan.occurrence_id)


def count_missed_dates(
    plan: PreventivePlan, context: schedule.PlanContext, work: Intervention
) -> int:
    """Count the calendar dates that passed while `work` was open."""
    if not (plan.calendar and plan.first_due_date):
        return 0
    after = schedule.find_latest_date(
        work.due_date,
        schedule.get_anchor_date(plan, context),
        context.get_day(plan.created_at) - timedelta(days=1),
    )
    dates = iterate_calendar_dates(plan.calendar, plan.first_due_date, after)
    return len(list(takewhile(lambda day: day <= context.today, dates)))


def close_occurrence(
    transaction: WriteTransaction, plan: PreventivePlan, work: Intervention
) -> None:
    """Record on `plan` that its open `work` was completed, cancelled or deleted."""
    context = load_context(plan, work.completed_at or transaction.effective_time)
    with transaction.edit(work):
        work.missed_count += count_missed_dates(plan, context, work)
    with transaction.edit(plan):
        if work.status in FINISHED_STATUSES:
            schedule.complete_occurrence(plan, context, work.due_date)
        elif work.id == plan.occurrence_id:
            schedule.skip_occurrence(plan, context)
        advance_occurrence_id(plan)


def correct_last_done_values(transaction: WriteTransaction, reading: MeterReading) -> None:
    """Apply `reading` to the completions that it precedes, but that reached the server first."""
    parameters = {"meter_id": reading.meter_id, "taken_at": reading.taken_at}
    for plan in db.session.scalars(SELECT_PLANS_DONE_SINCE, parameters).all():
        with transaction.edit(plan):
            is_earlier = MeterReading.taken_at <= plan.last_done_at
            plan.last_done_value = find_last_value(reading.meter_id, is_earlier)
