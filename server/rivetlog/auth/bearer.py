"""Authenticates API requests."""

from http import HTTPStatus
from typing import Any

from flask import request

from rivetlog.access.grants import end_invalid_grants, list_invalid_grants
from rivetlog.access.viewer import UserRow
from rivetlog.auth.caller import Caller, find_caller
from rivetlog.auth.tokens import decode_token
from rivetlog.database import begin_snapshot, end_read
from rivetlog.errors import ApiError

BEARER_SECURITY: list[dict[str, list[Any]]] = [{"bearer": []}]
# Several hooks read the claims, so the request keeps them.
CLAIMS_KEY = "rivetlog.access_claims"


def get_bearer_token() -> str:
    """`request.authorization` would raise on Basic credentials that are not ASCII."""
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    return token.strip() if scheme.lower() == "bearer" else ""


def read_access_claims() -> dict[str, Any]:
    """Return the claims of a signed, unexpired bearer token, or none. It may have been revoked."""
    if CLAIMS_KEY not in request.environ:
        request.environ[CLAIMS_KEY] = decode_token("access", get_bearer_token()) or {}
    claims: dict[str, Any] = request.environ[CLAIMS_KEY]
    return claims


def build_unauthorized_error() -> ApiError:
    return ApiError(
        "unauthorized", "The access token is missing or invalid.", HTTPStatus.UNAUTHORIZED
    )


def require_access_token() -> None:
    """Refuse an anonymous request without a database query."""
    if not read_access_claims():
        raise build_unauthorized_error()


def require_caller() -> Caller:
    caller = find_caller(read_access_claims())
    if caller is None:
        raise build_unauthorized_error()
    return caller


def authenticate_request() -> UserRow:
    """Return the bearer token's user, whose grants are then up to date."""
    caller = require_caller()
    if caller.has_grants:
        end_invalid_grants(caller.user)
    return caller.user


def authenticate_in_snapshot() -> Caller:
    """Like `authenticate_request`. The caller is read from a snapshot, which stays open."""
    begin_snapshot()
    caller = require_caller()
    if not (caller.has_grants and list_invalid_grants(caller.user.id)):
        return caller
    # The snapshot could not lock a counter that has changed since it began.
    end_read()
    end_invalid_grants(caller.user)
    end_read()
    begin_snapshot()
    return require_caller()
