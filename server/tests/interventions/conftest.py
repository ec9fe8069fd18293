import pytest

from tests.interventions.support import complete_work


@pytest.fixture
def colleague(plant):
    return plant.add_device()


@pytest.fixture
def work(plant, technician):
    return plant.add_intervention(technician)


@pytest.fixture
def done_work(technician, work):
    return complete_work(technician, work)


@pytest.fixture
def validated_work(manager, done_work):
    return manager.update("interventions", done_work, status="validated")
