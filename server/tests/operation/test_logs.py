import json
import logging
from io import StringIO

import pytest
from pydantic import TypeAdapter
from sqlalchemy import text

from rivetlog.database import db
from rivetlog.logs.output import JsonFormatter, build_logging_config
from tests.auth.support import CODE_VERIFIER, SignInFlow
from tests.support import PASSWORD

SECRET = "Zq8-secret-value"


@pytest.fixture
def log(caplog):
    """The text that the production formatter writes."""
    caplog.set_level(logging.INFO)
    handler = logging.StreamHandler(StringIO())
    handler.setFormatter(JsonFormatter())
    logging.root.addHandler(handler)
    yield handler.stream
    logging.root.removeHandler(handler)


def read_lines(log):
    return [json.loads(line) for line in log.getvalue().splitlines()]


def replace_view(app, monkeypatch, function):
    monkeypatch.setitem(app.view_functions, "passwords.set_password", function)


def test_a_request_is_logged_with_its_id_and_user(manager, log):
    response = manager.client.get("/sync/pull")

    [line] = read_lines(log)
    assert (line["route"], line["status"], line["user_id"]) == ("/sync/pull", 200, manager.user_id)
    assert line["request_id"] == response.headers["X-Request-Id"]


@pytest.mark.parametrize(("given_id", "is_kept"), [("proxy-1234", True), ('"}{ forged', False)])
def test_a_proxys_request_id_is_kept_if_it_is_plain(app, given_id, is_kept):
    response = app.test_client().get("/health", headers={"X-Request-Id": given_id})

    assert (response.headers["X-Request-Id"] == given_id) is is_kept


def test_signing_in_logs_no_secret(app, plant, technician, log):
    flow = SignInFlow(app, plant.code)
    code = flow.obtain_code(technician.email)
    tokens = flow.exchange(code).json
    flow.refresh(tokens)
    flow.pull(tokens["access_token"])

    secrets = [PASSWORD, CODE_VERIFIER, code, tokens["access_token"], tokens["refresh_token"]]
    assert len(read_lines(log)) == 4
    assert [secret for secret in secrets if secret in log.getvalue()] == []


@pytest.mark.parametrize("path", [f"/password/{SECRET}", f"/unknown/{SECRET}?code={SECRET}"])
def test_a_url_is_not_logged(app, log, path):
    app.test_client().get(path)

    assert len(read_lines(log)) == 1
    assert SECRET not in log.getvalue()


def test_a_url_in_a_librarys_message_is_redacted(log):
    logging.getLogger("library").error("GET /password/%s and /auth?code=%s", SECRET, SECRET)

    assert read_lines(log)[0]["message"] == "GET /password/[redacted] and /auth?code=[redacted]"


def test_an_unexpected_error_is_logged_under_the_request_id(app, monkeypatch, log):
    replace_view(app, monkeypatch, lambda token: 1 / 0)

    response = app.test_client().get(f"/password/{SECRET}")

    error_line = read_lines(log)[0]
    assert (response.status_code, response.json["code"]) == (500, "internal_error")
    assert error_line["request_id"] == response.headers["X-Request-Id"]
    assert error_line["exception"]["message"] == "division by zero"
    assert SECRET not in log.getvalue()


@pytest.mark.parametrize(
    "raise_error",
    [
        lambda token: db.session.execute(text("select cast(:token as uuid)"), {"token": token}),
        lambda token: TypeAdapter(int).validate_python(token),
    ],
    ids=["SQL", "validation"],
)
def test_an_exception_that_quotes_a_value_is_logged_without_it(app, monkeypatch, log, raise_error):
    replace_view(app, monkeypatch, raise_error)

    app.test_client().get(f"/password/{SECRET}")

    assert read_lines(log)[0]["exception"]["traceback"]
    assert SECRET not in log.getvalue()


def test_the_debug_level_is_refused(monkeypatch):
    monkeypatch.setenv("LOG_LEVEL", "debug")

    with pytest.raises(ValueError, match="LOG_LEVEL"):
        build_logging_config()
