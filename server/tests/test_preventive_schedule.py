"""The schedule cases that the app's tests also run."""

import json
from datetime import date, datetime
from decimal import Decimal
from pathlib import Path
from uuid import UUID
from zoneinfo import ZoneInfo

import pytest

from rivetlog.preventives import schedule
from rivetlog.preventives.models import PreventivePlan
from rivetlog.preventives.schemas import PreventivePlanRecord
from rivetlog.sync.fields import parse_valid_fields

CASES_PATH = Path(__file__).parents[2] / "tests/cases/preventives.json"
CASES = json.loads(CASES_PATH.read_text(), parse_float=Decimal)


def parse_date(text):
    return text and date.fromisoformat(text)


def build_plan(case):
    values = CASES["basePlan"] | case["plan"]
    return PreventivePlan(**parse_valid_fields(PreventivePlanRecord, values))


def build_meter_state(meter):
    replacements = [
        schedule.Replacement(
            datetime.fromisoformat(item["takenAt"]), item["finalValue"], item["initialValue"]
        )
        for item in meter["replacements"]
    ]
    return schedule.MeterState(meter["lastValue"], replacements)


def build_context(case):
    meter = build_meter_state(case["meter"]) if "meter" in case else None
    now = datetime.fromisoformat(case["now"])
    return schedule.PlanContext(now, ZoneInfo(CASES["timeZone"]), meter)


@pytest.mark.parametrize("case", CASES["schedules"], ids=lambda case: case["name"])
def test_schedule(case):
    plan, context = build_plan(case), build_context(case)

    match case.get("closing"):
        case {"outcome": "done", "dueDate": due_date}:
            schedule.complete_occurrence(plan, context, parse_date(due_date))
        case {"outcome": "skipped"}:
            schedule.skip_occurrence(plan, context)

    assert schedule.get_due_date(plan, context) == parse_date(case["expected"]["dueDate"])
    assert schedule.get_due_value(plan, context) == case["expected"]["dueValue"]
    assert schedule.is_ready_to_generate(plan, context) == case["expected"]["isReady"]


@pytest.mark.parametrize("case", CASES["workDates"], ids=lambda case: case["name"])
def test_work_dates(case):
    expected = case["expected"]

    assert schedule.get_work_dates(build_plan(case), build_context(case)) == (
        parse_date(expected["dueDate"]),
        datetime.fromisoformat(expected["plannedStart"]),
        datetime.fromisoformat(expected["plannedEnd"]),
    )


def test_occurrence_id_is_derived_from_the_plan():
    case = CASES["occurrenceIds"]

    assert schedule.derive_occurrence_id(UUID(case["planId"])) == UUID(case["expected"])
