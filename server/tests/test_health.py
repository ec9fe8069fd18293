from uuid import uuid4

import pytest
from flask_migrate import stamp
from sqlalchemy import make_url

from rivetlog.app import create_app
from tests.databases import open_empty_app


def test_health_needs_no_token(app):
    assert app.test_client().get("/health").json == {"status": "ok"}


def test_an_unknown_route_uses_the_error_shape(app):
    assert app.test_client().get("/unknown").json.keys() == {"code", "message"}


@pytest.fixture
def client_without_database(app):
    settings = app.config["SETTINGS"]
    missing_url = make_url(settings.database_url).set(database=f"rivetlog_missing_{uuid4().hex}")
    changes = {"database_url": missing_url.render_as_string(hide_password=False)}
    return create_app(settings.model_copy(update=changes)).test_client()


def test_a_migrated_server_is_ready(app):
    assert app.test_client().get("/health/ready").json == {"status": "ok"}


def test_a_server_without_its_database_is_live_but_not_ready(client_without_database):
    assert client_without_database.get("/health/live").status_code == 200
    assert client_without_database.get("/health/ready").status_code == 503


def test_a_server_with_pending_migrations_is_not_ready(tmp_path):
    with open_empty_app(tmp_path) as app:
        with app.app_context():
            stamp(revision="0001")

        assert "pending migrations" in app.test_client().get("/health/ready").json["message"]


def test_a_server_without_its_media_directory_is_not_ready(app, override_settings, tmp_path):
    override_settings(media_directory=tmp_path / "unmounted")

    assert app.test_client().get("/health/ready").status_code == 503
