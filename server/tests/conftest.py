"""Each test process gets a throwaway database, and each test its own organisation in it."""

from contextlib import contextmanager

import pytest
from argon2 import PasswordHasher, profiles
from sqlalchemy import event

from rivetlog.auth import passwords
from rivetlog.database import db
from tests.databases import open_migrated_app
from tests.support import Plant


@pytest.fixture(scope="session")
def app(tmp_path_factory):
    with open_migrated_app(tmp_path_factory.mktemp("media")) as app:
        yield app


@pytest.fixture(scope="module")
def private_app(tmp_path_factory):
    """An application whose database only the tests of one file use."""
    with open_migrated_app(tmp_path_factory.mktemp("media")) as app:
        yield app


@pytest.fixture
def override_settings(app, monkeypatch):
    def override(**changes):
        settings = app.config["SETTINGS"].model_copy(update=changes)
        monkeypatch.setitem(app.config, "SETTINGS", settings)

    return override


@pytest.fixture
def record_statements(app):
    with app.app_context():
        engine = db.engine

    @contextmanager
    def record():
        statements = []

        def add_statement(statement, **_):
            statements.append(statement)

        event.listen(engine, "before_cursor_execute", add_statement, named=True)
        yield statements
        event.remove(engine, "before_cursor_execute", add_statement)

    return record


@pytest.fixture(autouse=True, scope="session")
def _use_fast_password_hashing():
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(passwords, "hasher", PasswordHasher.from_parameters(profiles.CHEAPEST))
        yield


@pytest.fixture
def plant(app):
    return Plant(app)


@pytest.fixture
def manager(plant):
    return plant.manager


@pytest.fixture
def technician(plant):
    """A technician with every location."""
    return plant.add_device()


@pytest.fixture
def north_technician(plant):
    """A technician limited to the north site."""
    return plant.add_device(location_ids=[plant.north_site["id"]])
