import pytest


@pytest.fixture
def customer(manager):
    return manager.create("customers", name="Dairy")


@pytest.fixture
def supplier(manager):
    return manager.create("suppliers", name="Bearings Ltd")


@pytest.fixture
def colleague(plant):
    """A second manager."""
    return plant.add_device(role="manager")
