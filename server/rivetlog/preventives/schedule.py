"""When a plan falls due. The app has the same rules, and both read tests/cases/preventives.json."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID, uuid5
from zoneinfo import ZoneInfo

from rivetlog.preventives.calendar import iterate_calendar_dates
from rivetlog.preventives.models import PreventivePlan

OCCURRENCE_NAMESPACE = UUID("5d0c3f0e-6f0b-4c55-9a43-7f1f6e2b8a19")
WORK_START_TIME = time(8)


class Replacement(NamedTuple):
    taken_at: datetime
    final_value: Decimal
    initial_value: Decimal


class MeterState(NamedTuple):
    last_value: Decimal | None
    replacements: Sequence[Replacement]


@dataclass(frozen=True)
class PlanContext:
    """The instant at which a plan is evaluated, and its meter at that instant."""

    now: datetime
    zone: ZoneInfo
    # None when the plan has no meter, or the meters module is disabled.
    meter: MeterState | None

    def get_day(self, instant: datetime) -> date:
        return instant.astimezone(self.zone).date()

    @property
    def today(self) -> date:
        return self.get_day(self.now)


class WorkDates(NamedTuple):
    due_date: date
    planned_start: datetime
    planned_end: datetime


def derive_occurrence_id(previous_id: UUID) -> UUID:
    """Return the id of the occurrence after `previous_id`. The first follows the plan's own id."""
    return uuid5(OCCURRENCE_NAMESPACE, str(previous_id))


def find_latest_date(*days: date | None) -> date | None:
    return max(filter(None, days), default=None)


def get_anchor_date(plan: PreventivePlan, context: PlanContext) -> date | None:
    """Return the day that the next due date follows, or None before the first occurrence."""
    last_done_date = context.get_day(plan.last_done_at) if plan.last_done_at else None
    return find_latest_date(last_done_date, plan.settled_date)


def get_due_date(plan: PreventivePlan, context: PlanContext) -> date | None:
    anchor_date = get_anchor_date(plan, context)
    if plan.calendar and plan.first_due_date:
        return next(iterate_calendar_dates(plan.calendar, plan.first_due_date, anchor_date))
    if anchor_date:
        return anchor_date + timedelta(days=plan.interval_days) if plan.interval_days else None
    if plan.first_due_date:
        return plan.first_due_date
    is_counting_on_meter = plan.interval_days is None and plan.last_done_value is not None
    return None if is_counting_on_meter else context.get_day(plan.created_at)


def get_due_value(plan: PreventivePlan, context: PlanContext) -> Decimal | None:
    """Return the reading of the current meter at which `plan` falls due."""
    start_at = plan.skipped_at or plan.last_done_at
    start_value = plan.skipped_value if plan.skipped_at else plan.last_done_value
    is_started = start_at is not None or start_value is not None
    if context.meter is None or plan.meter_interval is None or not is_started:
        return None
    due_value = (start_value or 0) + plan.meter_interval
    for replacement in context.meter.replacements:
        if replacement.taken_at > (start_at or plan.created_at):
            due_value += replacement.initial_value - replacement.final_value
    return due_value


def is_meter_due(plan: PreventivePlan, context: PlanContext) -> bool:
    due_value = get_due_value(plan, context)
    last_value = context.meter.last_value if context.meter else None
    return due_value is not None and last_value is not None and last_value >= due_value


def get_lead_limit(plan: PreventivePlan, context: PlanContext) -> date:
    """Return the latest due date that is within the plan's lead time."""
    return context.today + timedelta(days=plan.lead_days)


def is_date_in_lead_time(plan: PreventivePlan, context: PlanContext) -> bool:
    due_date = get_due_date(plan, context)
    return due_date is not None and due_date <= get_lead_limit(plan, context)


def is_ready_to_generate(plan: PreventivePlan, context: PlanContext) -> bool:
    return is_date_in_lead_time(plan, context) or is_meter_due(plan, context)


def get_work_dates(plan: PreventivePlan, context: PlanContext) -> WorkDates:
    """Work that the meter makes due has the lead time in which to be done."""
    lead_limit = get_lead_limit(plan, context)
    due_date = get_due_date(plan, context) or lead_limit
    if is_meter_due(plan, context):
        due_date = min(due_date, lead_limit)
    start = context.now
    if is_date_in_lead_time(plan, context):
        due_start = datetime.combine(due_date, WORK_START_TIME, context.zone)
        start = max(start, due_start.astimezone(UTC))
    return WorkDates(due_date, start, start + timedelta(minutes=plan.duration_minutes))


def clear_skip(plan: PreventivePlan) -> None:
    plan.settled_date = plan.skipped_at = plan.skipped_value = None


def complete_occurrence(plan: PreventivePlan, context: PlanContext, due_date: date | None) -> None:
    """Restart the intervals at `context.now`, unless a later completion is already recorded."""
    if plan.last_done_at and plan.last_done_at > context.now:
        return
    settled_date = find_latest_date(plan.settled_date, due_date)
    clear_skip(plan)
    if plan.calendar and settled_date and settled_date > context.today:
        plan.settled_date = settled_date
    plan.last_done_at = context.now
    plan.last_done_value = context.meter.last_value if context.meter else None


def skip_occurrence(plan: PreventivePlan, context: PlanContext) -> None:
    """Move on without a completion. Work that was generated ahead of time skips nothing."""
    if not is_ready_to_generate(plan, context):
        return
    due_date = get_due_date(plan, context) if is_date_in_lead_time(plan, context) else None
    plan.settled_date = find_latest_date(due_date, context.today)
    plan.skipped_at = context.now
    plan.skipped_value = context.meter.last_value if context.meter else None
