"""The wheel, installed outside the checkout. Its dependencies are the locked ones."""

import json
import subprocess
import sys
from pathlib import Path
from types import SimpleNamespace

import pytest
import requests

from tests.databases import open_empty_app
from tests.operation.processes import FLASK_COMMAND, TIMEOUT_SECONDS, build_environment, run_api

SERVER_DIRECTORY = Path(__file__).parents[2]


def install_wheel(directory):
    build_options = ["--format=wheel", "--quiet", "--output", directory]
    subprocess.run(["poetry", "build", *build_options], cwd=SERVER_DIRECTORY, check=True)
    [wheel_path] = directory.glob("*.whl")
    install_options = ["--quiet", "--no-deps", "--no-index", "--target", directory / "packages"]
    subprocess.run(
        [sys.executable, "-m", "pip", "install", *install_options, wheel_path], check=True
    )
    return directory / "packages"


@pytest.fixture(scope="module")
def installation(tmp_path_factory):
    directory = tmp_path_factory.mktemp("wheel")
    package_directory = install_wheel(directory)
    log_path = directory / "api.log"
    with open_empty_app(tmp_path_factory.mktemp("media")) as app, log_path.open("w") as log:
        environment = build_environment(app, PYTHONPATH=str(package_directory), LOG_LEVEL="info")
        options = {"env": environment, "cwd": directory, "check": True}
        subprocess.run([*FLASK_COMMAND, "db", "upgrade"], **options)
        with run_api(environment, cwd=directory, stderr=log) as server:
            yield SimpleNamespace(
                get=lambda path: requests.get(server.url + path, timeout=TIMEOUT_SECONDS),
                options=options,
                package_directory=package_directory,
                log_path=log_path,
            )


def test_the_installed_package_is_the_one_that_runs(installation):
    command = [sys.executable, "-c", "import rivetlog; print(rivetlog.__file__)"]

    result = subprocess.run(command, capture_output=True, text=True, **installation.options)

    assert Path(result.stdout).is_relative_to(installation.package_directory)


def test_it_migrates_and_becomes_ready(installation):
    assert installation.get("/health/ready").json() == {"status": "ok"}


def test_it_serves_its_pages_and_static_files(installation):
    assert 'lang="fr"' in installation.get("/password/unknown?ui_locales=fr").text
    assert installation.get("/static/page.css").ok


def test_its_log_is_json_without_urls(installation):
    request_id = installation.get("/password/secret-token").headers["X-Request-Id"]

    log = installation.log_path.read_text()
    lines = [json.loads(line) for line in log.splitlines()]
    assert [line["status"] for line in lines if line.get("request_id") == request_id] == [410]
    assert "secret-token" not in log
