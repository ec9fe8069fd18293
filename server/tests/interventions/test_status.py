import json
from pathlib import Path

import pytest

from rivetlog.interventions.status import find_completion_error, find_transition_error
from rivetlog.procedures.schemas import Step
from tests.interventions.support import STEPS, push_edit, start_work
from tests.support import build_create

CASES = json.loads((Path(__file__).parents[3] / "tests/cases/status.json").read_text())


@pytest.mark.parametrize("case", CASES["transitions"], ids="{0[from]}-{0[to]}".format)
@pytest.mark.parametrize("role", ["technician", "manager"])
def test_transition(case, role):
    error_code = find_transition_error(case["from"], case["to"], role == "manager")

    assert error_code == case[f"{role}Error"]


@pytest.mark.parametrize("case", CASES["completions"], ids="{0[name]}".format)
def test_completion(case):
    steps = [Step(**step) for step in CASES["steps"]]

    assert find_completion_error(steps, case["stepsDone"], case["report"]) == case["error"]


def test_work_created_on_two_devices_gets_distinct_numbers(plant, technician, colleague):
    payload = {"title": "Leak", "equipmentId": plant.north_pump["id"]}

    records = [device.create("interventions", **payload) for device in (technician, colleague)]

    assert [record["number"] for record in records] == ["INT-1001", "INT-1002"]


def test_new_work_cannot_be_done_already(plant, manager):
    entry = build_create(
        "interventions", title="Leak", equipmentId=plant.north_pump["id"], status="done"
    )

    assert manager.push_one(entry)["error"]["code"] == "invalid_transition"


def test_unstarted_work_without_assignees_is_planned(manager, work):
    assert manager.update("interventions", work, assigneeIds=[])["status"] == "planned"


def test_completion_is_rejected_while_a_required_step_is_left(plant, technician):
    work, _ = start_work(technician, plant.add_intervention(technician, steps=STEPS, report="Ok"))

    assert push_edit(technician, work, status="done")["error"]["code"] == "steps_required"


def test_a_technician_cannot_validate(technician, done_work):
    assert push_edit(technician, done_work, status="validated")["error"]["code"] == "forbidden"


def test_reopening_clears_the_completion_time(manager, validated_work):
    assert manager.update("interventions", validated_work, status="assigned")["completedAt"] is None
