"""Preventive plans, with the occurrences of the last weeks."""

from datetime import datetime, timedelta
from typing import NamedTuple

from sqlalchemy import select

from dev.seed.interventions import GREASING, INSPECTION, LIFT_CHECK, SERVICE, Job, complete_job
from dev.seed.plant import Plant
from rivetlog.database import db
from rivetlog.interventions.models import Intervention, TimeEntry
from rivetlog.meters.models import MeterReading
from rivetlog.organisations.models import User
from rivetlog.preventives.context import find_last_value
from rivetlog.preventives.generation import generate_work
from rivetlog.preventives.models import PreventivePlan

PUMP_SERVICE = Job("PMP", "Pump bearing service", "", "Bearing lubrication", True)
GENERATOR_TEST = Job("ELC", "Generator test run", "Ran 30 minutes on load.", None, True)
BOILER_INSPECTION = Job("BLR", "Statutory boiler inspection", "", None, True)
THERMAL_SURVEY = Job("ELC", "Thermal survey", "", None, True)


class PastOccurrence(NamedTuple):
    due_day_offset: int
    # Days between the due date and the completion. None cancels the work.
    delay_days: int | None = 0


def add_plan(
    plant: Plant, job: Job, code: str, assignee: User | None, **schedule: object
) -> PreventivePlan:
    plant.act_as(plant.manager, plant.get_time(-100, 8))
    return plant.create(
        PreventivePlan,
        title=job.title,
        equipment_id=plant.ids[code],
        procedure_id=plant.ids.get(job.procedure or ""),
        assignee_id=assignee and assignee.id,
        **schedule,
    )


def generate_as_job(plant: Plant, plan: PreventivePlan, at: datetime) -> Intervention:
    plant.act_as(plant.manager, at)
    plant.transaction.user_id = None
    return generate_work(plant.transaction, plan)


def complete_past_job(
    plant: Plant, job: Job, work: Intervention, user: User, start: datetime
) -> None:
    """Also end the timer, as a device does: the server's estimate runs to the user's next one."""
    complete_job(plant, job, work, user, start)
    entry = db.session.scalars(select(TimeEntry).filter_by(intervention_id=work.id)).one()
    plant.update(entry, end=work.completed_at)


def add_plan_with_history(
    plant: Plant, job: Job, code: str, user: User, history: list[PastOccurrence], **schedule: object
) -> PreventivePlan:
    first_due_date = plant.get_time(history[0].due_day_offset, 12).date()
    plan = add_plan(plant, job, code, user, first_due_date=first_due_date, **schedule)
    for due_day_offset, delay_days in history:
        work = generate_as_job(plant, plan, plant.get_time(due_day_offset - plan.lead_days, 6))
        start = plant.get_time(due_day_offset + (delay_days or 0), 10)
        if delay_days is None:
            plant.act_as(plant.manager, start)
            plant.update(work, status="cancelled")
        else:
            complete_past_job(plant, job, work, user, start)
            plant.act_as(plant.manager, start + timedelta(hours=6))
            plant.update(work, status="validated")
    return plan


def seed_dated_plans(plant: Plant) -> None:
    jonas, mei, karim = plant.colleagues
    weekly_runs = [(-40, 0), (-33, 0), (-26, None), (-19, 0), (-12, 2), (-5, 0)]
    history = [PastOccurrence(*run) for run in weekly_runs]
    plan = add_plan_with_history(
        plant, GENERATOR_TEST, "ELC-0002", karim, history, calendar="weekly", lead_days=2
    )
    generate_as_job(plant, plan, plant.now)

    history = [PastOccurrence(-45), PastOccurrence(-31), PastOccurrence(-17)]
    add_plan_with_history(plant, GREASING, "FAN-0030", jonas, history, interval_days=14)
    history = [PastOccurrence(-81, 3), PastOccurrence(-48), PastOccurrence(-18)]
    add_plan_with_history(
        plant, INSPECTION, "CNV-0201", mei, history, interval_days=30, lead_days=3
    )
    for code, day_offset in (("FLT-0002", -9), ("FLT-0003", -22)):
        history = [PastOccurrence(day_offset)]
        add_plan_with_history(
            plant, LIFT_CHECK, code, plant.south_technician, history, calendar="monthly"
        )

    for job, code, calendar, day_offset in (
        (BOILER_INSPECTION, "BLR-0001", "yearly", 52),
        (THERMAL_SURVEY, "ELC-0001", "quarterly", 24),
    ):
        first_due_date = plant.get_time(day_offset, 12).date()
        schedule = {"calendar": calendar, "first_due_date": first_due_date, "lead_days": 14}
        add_plan(plant, job, code, None, duration_minutes=240, **schedule)


def seed_meter_plans(plant: Plant) -> None:
    add_plan(
        plant,
        PUMP_SERVICE,
        "PMP-0042",
        plant.technician,
        meter_id=plant.ids["Running hours PMP-0042"],
        meter_interval=500,
        last_done_value=650,
        last_done_at=plant.get_time(-100, 7),
        duration_minutes=90,
    )
    for code, day_offset in (("CMP-0001", -14), ("CMP-0002", -42)):
        meter_id, last_done_at = plant.ids[f"Running hours {code}"], plant.get_time(day_offset, 11)
        plan = add_plan(
            plant,
            SERVICE,
            code,
            plant.technician,
            interval_days=90,
            meter_id=meter_id,
            meter_interval=500,
            lead_days=3,
            duration_minutes=120,
        )
        plant.act_as(plant.manager, last_done_at)
        last_done_value = find_last_value(meter_id, MeterReading.taken_at <= last_done_at)
        plant.update(plan, last_done_at=last_done_at, last_done_value=last_done_value)


def seed_preventives(plant: Plant) -> None:
    seed_dated_plans(plant)
    seed_meter_plans(plant)
