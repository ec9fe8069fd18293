"""Throwaway databases, and applications on them."""

import os
from contextlib import contextmanager
from uuid import uuid4

from flask_migrate import upgrade
from sqlalchemy import make_url
from sqlalchemy_utils import create_database, drop_database

from rivetlog.app import create_app
from rivetlog.config import Settings
from rivetlog.database import db


@contextmanager
def open_empty_app(media_directory, **setting_overrides):
    """Yield an application on a new database that has no tables."""
    server_url = make_url(os.environ.get("DATABASE_URL", "postgresql://"))
    database_url = server_url.set(database=f"rivetlog_test_{uuid4().hex}")
    settings = Settings(
        database_url=database_url.render_as_string(hide_password=False),
        media_directory=media_directory,
        **{"secret_key": uuid4().hex, "redis_url": None} | setting_overrides,
    )
    app = create_app(settings)
    create_database(settings.database_url)
    try:
        yield app
    finally:
        with app.app_context():
            db.engine.dispose()
        drop_database(settings.database_url)


@contextmanager
def open_migrated_app(media_directory):
    with open_empty_app(media_directory) as app:
        with app.app_context():
            upgrade()
        yield app


def get_libpq_url(app):
    """Return the database's address as PostgreSQL's own programs take it."""
    url = make_url(app.config["SETTINGS"].database_url).set(drivername="postgresql")
    return url.render_as_string(hide_password=False)
