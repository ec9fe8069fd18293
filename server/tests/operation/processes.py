"""Runs the server's real processes, and a Redis server, on free local ports."""

import os
import signal
import socket
import subprocess
import sys
import time
from contextlib import contextmanager, suppress
from dataclasses import dataclass

import redis

from rivetlog.config import Settings

TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05
API_COMMAND = [sys.executable, "-m", "gunicorn", "--config", "python:rivetlog.gunicorn_config"]
CELERY_COMMAND = [sys.executable, "-m", "celery", "--quiet", "--app", "rivetlog.worker"]
FLASK_COMMAND = [sys.executable, "-m", "flask", "--app", "rivetlog.app"]


@dataclass
class Server:
    process: subprocess.Popen
    url: str


def wait_until(is_done):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not is_done():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition stayed false for {TIMEOUT_SECONDS} seconds.")
        time.sleep(POLL_INTERVAL_SECONDS)


def build_environment(app, **overrides):
    """Return the variables that give a process the database, key and files of `app`."""
    settings = app.config["SETTINGS"]
    inherited = {
        name: value
        for name, value in os.environ.items()
        if name.lower() not in Settings.model_fields
    }
    return inherited | {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key,
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "LOG_LEVEL": "warning",
        **overrides,
    }


def kill_process(process):
    """Kill `process` and its children at once, as a power failure would."""
    if process.returncode is None:
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()


@contextmanager
def run_process(command, **options):
    process = subprocess.Popen(command, start_new_session=True, **options)
    try:
        yield process
    finally:
        kill_process(process)


@contextmanager
def run_api(environment, **options):
    """The socket listens from the start, so a first request waits for the process to be up."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        command = [*API_COMMAND, "--bind", f"fd://{listener.fileno()}"]
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        with run_process(
            command, env=environment, pass_fds=[listener.fileno()], **options
        ) as process:
            listener.close()
            yield Server(process, url)


def is_redis_up(url):
    with suppress(redis.ConnectionError), redis.from_url(url) as client:
        return client.ping()
    return False


@contextmanager
def run_redis(directory):
    with socket.create_server(("127.0.0.1", 0)) as probe:
        port = probe.getsockname()[1]
    url = f"redis://127.0.0.1:{port}"
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with run_process(command, cwd=directory, stdout=subprocess.DEVNULL) as process:
        wait_until(lambda: is_redis_up(url))
        yield Server(process, url)
