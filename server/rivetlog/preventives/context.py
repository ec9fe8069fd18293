"""Loads what the schedule of a plan depends on."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from rivetlog.database import db
from rivetlog.meters.models import MeterReading
from rivetlog.organisations.models import Organisation
from rivetlog.preventives.models import PreventivePlan
from rivetlog.preventives.schedule import MeterState, PlanContext, Replacement
from rivetlog.sync.collection import Filter


def find_last_value(meter_id: UUID, time_filter: Filter) -> Decimal | None:
    return db.session.scalar(
        select(MeterReading.value)
        .where(MeterReading.meter_id == meter_id, ~MeterReading.deleted, time_filter)
        .order_by(MeterReading.taken_at.desc())
        .limit(1)
    )


def load_replacement(reading: MeterReading) -> Replacement:
    """Without a final value, the old meter's last reading stands for it."""
    final_value = reading.final_value
    if final_value is None:
        final_value = find_last_value(reading.meter_id, MeterReading.taken_at < reading.taken_at)
    if final_value is None:
        final_value = reading.value
    return Replacement(reading.taken_at, final_value, reading.value)


def load_meter_state(meter_id: UUID, at: datetime) -> MeterState:
    is_taken = MeterReading.taken_at <= at
    query = select(MeterReading).filter_by(meter_id=meter_id, replaced=True, deleted=False)
    readings = db.session.scalars(query.where(is_taken)).all()
    return MeterState(find_last_value(meter_id, is_taken), list(map(load_replacement, readings)))


def load_context(plan: PreventivePlan, at: datetime) -> PlanContext:
    organisation = db.session.get_one(Organisation, plan.organisation_id)
    meter = None
    if plan.meter_id and "meters" in organisation.enabled_modules:
        meter = load_meter_state(plan.meter_id, at)
    return PlanContext(at, ZoneInfo(organisation.time_zone), meter)
