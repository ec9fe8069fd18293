"""Authenticates API requests."""

from http import HTTPStatus
from typing import Any

from flask import request

from rivetlog.access.grants import end_invalid_grants
from rivetlog.auth.tokens import find_user_by_access_token
from rivetlog.errors import ApiError
from rivetlog.organisations.models import User

BEARER_SECURITY: list[dict[str, list[Any]]] = [{"bearer": []}]


def authenticate_request() -> User:
    """Return the bearer token's user, whose grants are then up to date."""
    authorization = request.authorization
    token = authorization.token if authorization and authorization.type == "bearer" else None
    user = find_user_by_access_token(token) if token else None
    if user is None:
        raise ApiError(
            "unauthorized", "The access token is missing or invalid.", HTTPStatus.UNAUTHORIZED
        )
    end_invalid_grants(user)
    return user
