"""The server refuses to start on settings that would be unsafe."""

import subprocess

import pytest

from rivetlog.config import InvalidSettingsError, load_settings
from tests.operation.processes import API_COMMAND, TIMEOUT_SECONDS, build_environment


def start_api(environment):
    command = [*API_COMMAND, "--bind", "127.0.0.1:0"]
    return subprocess.run(
        command, env=environment, capture_output=True, text=True, timeout=TIMEOUT_SECONDS
    )


def test_the_api_refuses_to_start_without_a_secret_key(app):
    environment = build_environment(app)
    del environment["SECRET_KEY"]

    result = start_api(environment)

    assert result.returncode != 0
    assert "SECRET_KEY: Field required" in result.stderr


def test_several_processes_refuse_to_start_without_redis(app):
    result = start_api(build_environment(app, WEB_CONCURRENCY="2"))

    assert result.returncode != 0
    assert "requires REDIS_URL" in result.stderr


def test_a_short_secret_key_is_refused_without_being_printed(app, monkeypatch):
    for name, value in build_environment(app, SECRET_KEY="too-short").items():
        monkeypatch.setenv(name, value)

    with pytest.raises(InvalidSettingsError, match="SECRET_KEY") as error:
        load_settings()

    assert "too-short" not in str(error.value)
