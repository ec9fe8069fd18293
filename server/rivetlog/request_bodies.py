"""Limits the size and the nesting of request bodies."""

from flask import request

from rivetlog.auth.bearer import require_access_token
from rivetlog.config import MAX_JSON_DEPTH, MAX_PUSH_BYTES
from rivetlog.errors import ApiError


def exceeds_depth(value: object, max_depth: int) -> bool:
    """Return whether `value` has more than `max_depth` levels of arrays and objects."""
    containers = [value] if isinstance(value, dict | list) else []
    for _ in range(max_depth):
        containers = [
            child
            for container in containers
            for child in (container.values() if isinstance(container, dict) else container)
            if isinstance(child, dict | list)
        ]
    return bool(containers)


def check_json_depth() -> None:
    if not (request.method == "POST" and request.is_json):
        return
    try:
        # The route reuses this result.
        is_too_deep = exceeds_depth(request.get_json(), MAX_JSON_DEPTH)
    except RecursionError:
        is_too_deep = True
    if is_too_deep:
        raise ApiError(
            "invalid_request", f"JSON must not nest deeper than {MAX_JSON_DEPTH} levels."
        )


def parse_form() -> None:
    """Refuse a large form before a rate limit reads it, and takes the error for a Redis failure."""
    request.get_data(parse_form_data=True)


def accept_push_body() -> None:
    """Read a large body only for a signed-in device."""
    if request.method == "POST":
        require_access_token()
        request.max_content_length = MAX_PUSH_BYTES
        check_json_depth()
