import pytest

from tests.inventory.support import Inventory


@pytest.fixture
def inventory(manager):
    return Inventory(manager)


@pytest.fixture
def work(plant, technician):
    return plant.add_intervention(technician)
