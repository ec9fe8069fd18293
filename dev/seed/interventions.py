"""Months of finished work, and the open work around today."""

from datetime import datetime, timedelta
from itertools import product
from typing import NamedTuple

from dev.seed.equipment import AREAS, MACHINES
from dev.seed.planning import is_absent
from dev.seed.plant import HISTORY_DAYS, Plant
from rivetlog.interventions.models import Intervention, TimeEntry
from rivetlog.interventions.schemas import FailureCause
from rivetlog.organisations.models import User


class Job(NamedTuple):
    code_prefix: str
    title: str
    report: str = ""
    procedure: str | None = None
    is_preventive: bool = False
    failure_cause: FailureCause = ""


SEAL = Job(
    "PMP",
    "Replace mechanical seal",
    "Seal faces were scored. Fitted a new seal and realigned. No leak after 20 minutes.",
    "Mechanical seal replacement",
    failure_cause="wear",
)
SERVICE = Job(
    "CMP",
    "500-hour service",
    "Filter replaced, oil topped up.",
    "Compressor 500-hour service",
    True,
)
GREASING = Job(
    "FAN",
    "Grease fan bearings",
    "Both bearings greased. No play found.",
    "Bearing lubrication",
    True,
)
INSPECTION = Job(
    "CNV", "Conveyor inspection", "Tension adjusted. Guards in place.", "Conveyor inspection", True
)
LIFT_CHECK = Job("FLT", "Monthly forklift check", "No defect found.", "Monthly lift check", True)
BELT = Job(
    "CNV",
    "Conveyor belt drifts left",
    "Realigned the tail roller and retensioned the belt.",
    failure_cause="adjustment",
)
PAST_JOBS = [
    *(SEAL, SERVICE, GREASING, INSPECTION, LIFT_CHECK, BELT),
    Job(
        "PKG",
        "Sensor fault stops the line",
        "The photocell was loose. Refixed and retaught it.",
        failure_cause="electrical",
    ),
    Job(
        "PKG",
        "Air leak at the valve block",
        "Replaced a split 8 mm tube and its fitting.",
        failure_cause="wear",
    ),
    Job(
        "DCK",
        "Does not return to rest",
        "Bled the cylinder and topped up the hydraulic oil.",
        failure_cause="lubrication",
    ),
    Job(
        "BLR",
        "Burner lockout",
        "Cleaned the flame sensor. Three clean starts.",
        failure_cause="contamination",
    ),
    Job(
        "MTR",
        "Motor runs hot",
        "The cowl was blocked with dust. Cleaned; now 58 °C under load.",
        failure_cause="contamination",
    ),
    Job(
        "FLT", "Mast guard bent", "Hit a rack upright. Replaced the guard.", failure_cause="misuse"
    ),
]
# The share of corrective work for which the machine stopped.
STOPPAGE_RATE = 0.7
COMING_DAYS = 12
# The chance that a technician has a job in a given half of a working day. It grows from the first
# rate to the current one, as in a plant that records more and more of its work.
FIRST_BOOKING_RATE = 0.05
CURRENT_BOOKING_RATE = 0.65
UNVALIDATED_JOB_COUNT = 6
LINE_LEADERS = ["Lena Roth", "Marc Dubois", "Inês Carvalho"]
SOUTH_CODES = {
    description.split()[0] for area in AREAS["South warehouse"] for description in MACHINES[area]
}


def plan_job(
    plant: Plant,
    job: Job,
    code: str,
    assignee: User | None,
    start: datetime | None,
    hours: float = 2,
    priority: int = 3,
    lead_time: timedelta = timedelta(hours=20),
) -> Intervention:
    created_at = min((start or plant.now) - lead_time, plant.now - timedelta(hours=20))
    plant.act_as(plant.manager, created_at)
    return plant.create(
        Intervention,
        title=job.title,
        type="preventive" if job.is_preventive else "corrective",
        priority=priority,
        equipment_id=plant.ids[code],
        procedure_id=plant.ids.get(job.procedure or ""),
        assignee_ids=[assignee.id] if assignee else [],
        planned_start=start,
        planned_end=start and start + timedelta(hours=hours),
    )


def start_job(plant: Plant, work: Intervention, user: User, start: datetime) -> TimeEntry:
    plant.act_as(user, start)
    plant.update(work, status="in_progress")
    return plant.create(TimeEntry, intervention_id=work.id, start=start)


def pause_job(plant: Plant, work: Intervention, user: User, end: datetime, reason: str) -> None:
    entry = start_job(plant, work, user, end - timedelta(minutes=25))
    plant.act_as(user, end)
    plant.update(work, pause_reason=reason)
    plant.update(entry, end=end)


def complete_job(plant: Plant, job: Job, work: Intervention, user: User, start: datetime) -> None:
    start_job(plant, work, user, start)
    end = start + timedelta(minutes=plant.randomizer.randint(30, 170))
    has_stopped = not job.is_preventive and plant.randomizer.random() < STOPPAGE_RATE
    stopped_at = start - timedelta(minutes=plant.randomizer.randrange(10, 240, 5))
    plant.act_as(user, end)
    plant.update(
        work,
        steps_done=[step.id for step in work.steps],
        report=job.report,
        failure_cause=job.failure_cause,
        downtime_start=stopped_at if has_stopped else None,
        downtime_end=end if has_stopped else None,
        signer_name=plant.randomizer.choice(LINE_LEADERS) if has_stopped else "",
    )
    plant.update(work, status="done")


class Booking(NamedTuple):
    job: Job
    code: str
    user: User
    start: datetime
    lead_time: timedelta


def pick_job(plant: Plant, user: User) -> tuple[Job, str]:
    """Pick a job, and a machine that it suits at the site of `user`."""
    is_south = user is plant.south_technician
    codes = [code for code in plant.ids if (code in SOUTH_CODES) == is_south]
    codes_by_job = {
        job: [code for code in codes if code.startswith(job.code_prefix)] for job in PAST_JOBS
    }
    job = plant.randomizer.choice([job for job in PAST_JOBS if codes_by_job[job]])
    return job, plant.randomizer.choice(codes_by_job[job])


def pick_bookings(plant: Plant, day_offsets: range) -> list[Booking]:
    """Fill some mornings and afternoons of each technician's working days, in time order."""
    team = [plant.technician, plant.south_technician, *plant.colleagues]
    bookings = []
    for day_offset in day_offsets:
        if plant.get_time(day_offset, 0).weekday() >= 5:
            continue
        growth = min(1, 1 + day_offset / HISTORY_DAYS) ** 3
        rate = FIRST_BOOKING_RATE + (CURRENT_BOOKING_RATE - FIRST_BOOKING_RATE) * growth
        for first_hour, user in product((7, 12), team):
            if plant.randomizer.random() < rate and not is_absent(plant, user, day_offset):
                start = plant.get_time(day_offset, first_hour + plant.randomizer.randint(0, 1))
                lead_time = timedelta(hours=plant.randomizer.randint(20, 24 * COMING_DAYS))
                bookings.append(Booking(*pick_job(plant, user), user, start, lead_time))
    return bookings


def plan_booking(plant: Plant, booking: Booking) -> Intervention:
    job, code, user, start, lead_time = booking
    hours = plant.randomizer.choice([1, 2, 2, 3, 3])
    priority = 3 if job.is_preventive else plant.randomizer.randint(1, 3)
    return plan_job(plant, job, code, user, start, hours, priority, lead_time)


def seed_history(plant: Plant) -> None:
    bookings = pick_bookings(plant, range(-HISTORY_DAYS + COMING_DAYS, 0))
    for index, booking in enumerate(bookings):
        work = plan_booking(plant, booking)
        complete_job(plant, booking.job, work, booking.user, booking.start)
        if index < len(bookings) - UNVALIDATED_JOB_COUNT:
            plant.act_as(plant.manager, booking.start + timedelta(hours=4))
            plant.update(work, status="validated")


def seed_coming_days(plant: Plant) -> None:
    for booking in pick_bookings(plant, range(1, COMING_DAYS + 1)):
        if booking.start - booking.lead_time < plant.now:
            plan_booking(plant, booking)


def seed_today(plant: Plant) -> None:
    technician, colleague = plant.technician, plant.colleagues[0]
    quarter_hour = plant.now.replace(minute=plant.now.minute // 15 * 15, second=0, microsecond=0)

    plan_job(plant, BELT, "CNV-0101", technician, plant.get_time(-1, 15), priority=1)
    service = plan_job(plant, SERVICE, "CMP-0001", technician, quarter_hour - timedelta(hours=2), 6)
    pause_job(plant, service, technician, plant.now - timedelta(hours=1), "Waiting for parts")
    seal = plan_job(plant, SEAL, "PMP-0042", technician, quarter_hour - timedelta(hours=1), 4, 2)
    start_job(plant, seal, technician, plant.now - timedelta(minutes=47))
    plant.act_as(technician, plant.now - timedelta(minutes=10))
    plant.update(seal, steps_done=[step.id for step in seal.steps[:3]])

    greasing = plan_job(plant, GREASING, "FAN-0040", colleague, quarter_hour, 3)
    start_job(plant, greasing, colleague, plant.now - timedelta(minutes=12))
    plan_job(
        plant, LIFT_CHECK, "FLT-0001", plant.south_technician, quarter_hour + timedelta(hours=1)
    )
    plan_job(plant, Job("PKG", "Replace guard switch"), "PKG-0106", None, None, priority=2)
    plan_job(plant, Job("PMP", "Leak on line 2"), "PMP-0061", None, None, priority=2)

    plant.act_as(plant.colleagues[1], plant.now - timedelta(hours=5))
    plant.create(
        Intervention,
        title="Oil under the gearbox",
        description="A small puddle each morning. The level is still within the marks.",
        priority=2,
        equipment_id=plant.ids["CNV-0101"],
    )
    plant.act_as(plant.south_technician, plant.now - timedelta(hours=3))
    plant.create(
        Intervention,
        title="Noisy dock leveller",
        description="Grinding noise when the lip folds out. Still usable.",
        equipment_id=plant.ids["DCK-0002"],
    )


def seed_interventions(plant: Plant) -> None:
    seed_history(plant)
    seed_coming_days(plant)
    seed_today(plant)
