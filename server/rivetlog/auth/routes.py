"""The JSON routes of sign-in."""

from http import HTTPStatus
from typing import Any

from flask import Response, request, url_for
from flask_openapi3.blueprint import APIBlueprint
from pydantic import Field

from rivetlog import SERVER_VERSION
from rivetlog.auth.oauth import authorization_server
from rivetlog.auth.rate_limits import FAILURES_PER_ADDRESS, limiter
from rivetlog.auth.tokens import TokenResponse, revoke_session
from rivetlog.database import db
from rivetlog.errors import ERROR_RESPONSES, ApiError
from rivetlog.organisations.accounts import find_organisation
from rivetlog.request_bodies import check_json_depth
from rivetlog.schemas import Schema

TOKEN_FIELDS = ("grant_type", "client_id", "code", "code_verifier", "redirect_uri", "refresh_token")
TOKEN_REQUEST_BODY = {
    "required": True,
    "content": {
        "application/x-www-form-urlencoded": {
            "schema": {
                "type": "object",
                "required": ["grant_type", "client_id"],
                "properties": {name: {"type": "string"} for name in TOKEN_FIELDS},
            }
        }
    },
}

blueprint = APIBlueprint("auth", __name__, abp_responses=ERROR_RESPONSES, url_prefix="/auth")
blueprint.before_request(check_json_depth)


class DiscoverRequest(Schema):
    organisation_code: str = Field(max_length=200)


class DiscoverResponse(Schema):
    sign_in_url: str
    server_version: str


class SignOutRequest(Schema):
    refresh_token: str


@blueprint.post("/discover", responses={200: DiscoverResponse})
@limiter.limit(FAILURES_PER_ADDRESS, deduct_when=lambda response: response.status_code != 200)
def discover_organisation(body: DiscoverRequest) -> dict[str, Any]:
    """Find the sign-in page of an organisation."""
    organisation = find_organisation(body.organisation_code)
    if organisation is None:
        raise ApiError(
            "organisation_not_found", "No organisation has this code.", HTTPStatus.NOT_FOUND
        )
    url = url_for("sign_in.sign_in_user", organisation_code=organisation.code, _external=True)
    return DiscoverResponse(sign_in_url=url, server_version=SERVER_VERSION).model_dump()


@blueprint.post(
    "/token", responses={200: TokenResponse}, openapi_extensions={"requestBody": TOKEN_REQUEST_BODY}
)
def exchange_token() -> Response:
    """Exchange a one-time code or a refresh token for tokens. A refused refresh is a 401."""
    response = authorization_server.create_token_response()
    if response.status_code == HTTPStatus.OK:
        db.session.commit()
        return response

    error = response.get_json()
    message = error.get("error_description") or error["error"]
    if error["error"] != "invalid_grant":
        raise ApiError("invalid_request", message)
    if request.form["grant_type"] == "refresh_token":
        raise ApiError("invalid_grant", message, HTTPStatus.UNAUTHORIZED)
    raise ApiError("invalid_grant", message)


@blueprint.post("/sign-out", responses={204: None})
def sign_out_device(body: SignOutRequest) -> tuple[str, int]:
    """Revoke the tokens of one device."""
    revoke_session(body.refresh_token)
    db.session.commit()
    return "", HTTPStatus.NO_CONTENT
