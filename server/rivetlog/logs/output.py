"""Writes each log record as one line of JSON, without secrets.

gunicorn imports this module before gevent patches Python, so it uses only the standard library.
"""

import json
import logging
import os
import re
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime
from typing import Any

# Libraries log tokens at the debug level, so it is not offered.
LOG_LEVELS = ("info", "warning", "error")
# The token of a password link, and the value of any query parameter.
URL_SECRET_PATTERN = re.compile(r"(/password/|[?&][\w%.-]+=)[^\s&'\"]+")
# The exceptions of these packages quote SQL parameters, rows or input values.
VALUE_QUOTING_PACKAGES = ("psycopg", "pydantic", "sqlalchemy")

request_id: ContextVar[str | None] = ContextVar("request_id", default=None)


def redact_urls(text: str) -> str:
    return URL_SECRET_PATTERN.sub(r"\1[redacted]", text)


def describe_exception(error: BaseException) -> dict[str, Any]:
    error_type = type(error)
    is_connection_error = error_type.__module__.startswith("psycopg") and (
        error_type.__name__ in ("OperationalError", "ConnectionTimeout")
    )
    quotes_values = error_type.__module__.startswith(VALUE_QUOTING_PACKAGES)
    description = {
        "type": f"{error_type.__module__}.{error_type.__qualname__}",
        "message": redact_urls(str(error)) if is_connection_error or not quotes_values else None,
        "statement": getattr(error, "statement", None),
        "constraint": getattr(getattr(error, "diag", None), "constraint_name", None),
        "traceback": "".join(traceback.format_tb(error.__traceback__)),
        "cause": describe_exception(error.__cause__) if error.__cause__ else None,
    }
    return {name: value for name, value in description.items() if value}


class JsonFormatter(logging.Formatter):
    """Also writes the members of `extra={"fields": {...}}`."""

    def format(self, record: logging.LogRecord) -> str:
        error = record.exc_info[1] if record.exc_info else None
        message = record.getMessage()
        if error:
            # Celery repeats the exception in its message.
            message = message.replace(repr(error), type(error).__name__)
        line = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname.lower(),
            "logger": record.name,
            "pid": record.process,
            "message": redact_urls(message),
            "request_id": request_id.get(),
            **getattr(record, "fields", {}),
            "exception": describe_exception(error) if error else None,
        }
        members = {name: value for name, value in line.items() if value is not None}
        return json.dumps(members, default=str)


def build_logging_config() -> dict[str, Any]:
    """Return the argument of `logging.config.dictConfig` for the LOG_LEVEL variable."""
    level = os.environ.get("LOG_LEVEL", "info").lower()
    if level not in LOG_LEVELS:
        raise ValueError(f"LOG_LEVEL must be one of {', '.join(LOG_LEVELS)}, not {level!r}")
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {"json": {"()": JsonFormatter}},
        "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
        "root": {"level": level.upper(), "handlers": ["stderr"]},
        "loggers": {
            "gunicorn.error": {"level": level.upper(), "propagate": True},
            # The application logs each request itself, without its URL.
            "gunicorn.access": {"level": "ERROR"},
        },
    }
