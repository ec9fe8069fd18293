"""Gives each request an id, and logs it when it is answered."""

import logging
import re
import time
from uuid import uuid4

from flask import Flask, Response, g, request

from rivetlog.auth.bearer import read_access_claims
from rivetlog.logs.output import request_id

REQUEST_ID_HEADER = "X-Request-Id"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{8,64}")

logger = logging.getLogger("rivetlog.requests")


def begin_request() -> None:
    """Keep a proxy's id, so that both logs name the request alike."""
    given_id = request.headers.get(REQUEST_ID_HEADER, "")
    request_id.set(given_id if REQUEST_ID_PATTERN.fullmatch(given_id) else uuid4().hex)
    g.request_start_seconds = time.perf_counter()


def log_request(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = str(request_id.get())
    fields = {
        "method": request.method,
        # The route's pattern, because a path or a query can hold a secret.
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.request_start_seconds) * 1000, 1),
        "address": request.remote_addr,
        "user_id": read_access_claims().get("sub"),
    }
    logger.info("Request answered", extra={"fields": fields})
    return response


def end_request(error: BaseException | None) -> None:
    request_id.set(None)


def register_request_logging(app: Flask) -> None:
    """Call this before adding any hook that can refuse a request."""
    app.before_request(begin_request)
    app.after_request(log_request)
    app.teardown_request(end_request)
