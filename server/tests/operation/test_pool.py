"""The pool replaces the connections that PostgreSQL closed."""

import psycopg
import pytest
from sqlalchemy import func, select

from rivetlog import pool
from rivetlog.database import db
from tests.databases import get_libpq_url

TERMINATION_TIMEOUT_MS = 10_000


@pytest.fixture
def terminate_pooled_connection(app):
    def terminate():
        with app.app_context():
            process_id = db.session.scalar(select(func.pg_backend_pid()))
        with psycopg.connect(get_libpq_url(app)) as connection:
            statement = "SELECT pg_terminate_backend(%s, %s)"
            connection.execute(statement, [process_id, TERMINATION_TIMEOUT_MS])

    return terminate


def test_a_connection_that_closed_while_idle_fails_no_request(
    monkeypatch, manager, terminate_pooled_connection
):
    monkeypatch.setattr(pool, "MAX_UNCHECKED_IDLE_SECONDS", 0)
    terminate_pooled_connection()

    assert manager.client.get("/sync/pull").status_code == 200


def test_a_connection_that_closed_just_after_use_fails_one_request_with_503(
    monkeypatch, manager, terminate_pooled_connection
):
    monkeypatch.setattr(pool, "MAX_UNCHECKED_IDLE_SECONDS", 3600)
    terminate_pooled_connection()

    assert [manager.client.get("/sync/pull").status_code for _ in range(2)] == [503, 200]
