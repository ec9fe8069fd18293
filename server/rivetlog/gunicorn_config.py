"""Serves the API: `gunicorn --config python:rivetlog.gunicorn_config`.

gunicorn itself reads PORT, WEB_CONCURRENCY and GUNICORN_CMD_ARGS. This module must not import the
application, whose libraries have to load after gevent has patched Python.
"""

import gc
import os
from typing import TYPE_CHECKING

from gunicorn.glogging import Logger

from rivetlog.logs.output import build_logging_config

if TYPE_CHECKING:
    from gunicorn.arbiter import Arbiter
    from gunicorn.workers.base import Worker

YOUNG_GENERATION_SIZE = 5000


class LoggerWithoutAccessLog(Logger):  # type: ignore[misc]  # gunicorn has no types.
    """The application logs each request itself, without its URL."""

    def access(self, *arguments: object) -> None:
        """gunicorn would prepare a line for each request, even if the log level discards it."""


wsgi_app = "rivetlog.app:create_app()"
worker_class = "gevent"
# Each open app holds one WebSocket.
worker_connections = 10_000
# Longer than a proxy's usual idle timeout of 60 s, so that the proxy closes a connection first.
keepalive = 75
# WebSockets never finish, so a stop can take this long.
graceful_timeout = 10
# Its default path would be shared by all the servers of one user.
control_socket_disable = True
logger_class = LoggerWithoutAccessLog
logconfig_dict = build_logging_config()


def on_starting(server: "Arbiter") -> None:
    if server.cfg.workers > 1 and not os.environ.get("REDIS_URL"):
        raise RuntimeError(f"Running {server.cfg.workers} API processes requires REDIS_URL.")


def post_worker_init(worker: "Worker") -> None:
    """Exempt the loaded application from garbage collections, which pause every request."""
    gc.freeze()
    # At the default of 700, a request's objects survive collections and cause full ones.
    gc.set_threshold(YOUNG_GENERATION_SIZE)
