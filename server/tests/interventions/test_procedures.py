import pytest

from tests.interventions.support import STEPS, fetch_work, grant_module
from tests.support import build_create, build_delete, build_update


@pytest.fixture
def procedure(manager):
    return manager.create("procedures", name="Seal replacement", steps=STEPS)


def test_editing_a_procedure_leaves_existing_work_alone(plant, manager, procedure):
    work = plant.add_intervention(procedureId=procedure["id"])

    manager.update("procedures", procedure, steps=STEPS[:1])

    assert fetch_work(manager, work)["steps"] == STEPS


def test_deleting_a_procedure_leaves_existing_work_alone(plant, manager, procedure):
    work = plant.add_intervention(procedureId=procedure["id"])

    manager.push_accepted(build_delete("procedures", procedure))

    assert fetch_work(manager, work)["steps"] == STEPS


def test_work_created_offline_keeps_the_steps_that_its_author_saw(plant, manager, procedure):
    manager.update("procedures", procedure, steps=STEPS[:1])

    assert plant.add_intervention(procedureId=procedure["id"], steps=STEPS)["steps"] == STEPS


def test_step_ids_must_be_unique(manager):
    entry = build_create("procedures", name="Twice", steps=[STEPS[0], STEPS[0]])

    assert manager.push_one(entry)["error"]["code"] == "invalid_payload"


def test_a_technician_cannot_edit_a_procedure(technician, procedure):
    entry = build_update("procedures", procedure, name="Other")

    assert technician.push_one(entry)["error"]["code"] == "forbidden"


def test_a_procedures_grant_allows_editing(manager, technician, procedure):
    grant_module(manager, technician, "procedures")

    assert technician.update("procedures", procedure, name="Other")["name"] == "Other"
