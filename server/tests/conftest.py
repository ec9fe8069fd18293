"""Each test process gets a throwaway database, and each test its own organisation in it."""

import os
from uuid import uuid4

import pytest
from argon2 import PasswordHasher, profiles
from flask_migrate import upgrade
from sqlalchemy import make_url
from sqlalchemy_utils import create_database, drop_database

from rivetlog.app import create_app
from rivetlog.auth import passwords
from rivetlog.config import Settings
from rivetlog.database import db
from tests.support import Plant


@pytest.fixture(scope="session")
def app(tmp_path_factory):
    server_url = make_url(os.environ.get("DATABASE_URL", "postgresql://"))
    database_url = server_url.set(database=f"rivetlog_test_{uuid4().hex}")
    settings = Settings(
        database_url=database_url.render_as_string(hide_password=False),
        secret_key=uuid4().hex,
        media_directory=tmp_path_factory.mktemp("media"),
        redis_url=None,
    )
    create_database(settings.database_url)
    app = create_app(settings)
    with app.app_context():
        upgrade()
    yield app
    with app.app_context():
        db.engine.dispose()
    drop_database(settings.database_url)


@pytest.fixture(autouse=True)
def _use_fast_password_hashing(monkeypatch):
    monkeypatch.setattr(passwords, "hasher", PasswordHasher.from_parameters(profiles.CHEAPEST))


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
