"""The sign-in page. It sets no cookie, so a shared tablet always asks for the password."""

from http import HTTPStatus

from authlib.oauth2 import OAuth2Error
from flask import Blueprint, Response, request

from rivetlog.auth.oauth import authorization_server
from rivetlog.auth.passwords import verify_password
from rivetlog.auth.rate_limits import (
    FAILURES_PER_ACCOUNT,
    FAILURES_PER_ADDRESS,
    get_account_key,
    limiter,
    render_rate_limit_page,
)
from rivetlog.database import db
from rivetlog.organisations.accounts import find_organisation, find_user
from rivetlog.organisations.models import Organisation, User
from rivetlog.pages import render_message, render_page
from rivetlog.request_bodies import parse_form
from rivetlog.threads import run_in_thread

blueprint = Blueprint("sign_in", __name__)
blueprint.before_request(parse_form)
blueprint.register_error_handler(HTTPStatus.TOO_MANY_REQUESTS, render_rate_limit_page)


def is_failed_attempt(response: Response) -> bool:
    return response.status_code == HTTPStatus.UNAUTHORIZED


def find_user_by_credentials(organisation: Organisation) -> User | None:
    user = find_user(organisation.id, request.form.get("email", ""))
    password_hash = user.password_hash if user and user.is_active else None
    password = request.form.get("password", "")
    # Free the database connection, or a crew that signs in at once would exhaust the pool.
    db.session.rollback()
    return user if run_in_thread(lambda: verify_password(password_hash, password)) else None


@blueprint.route("/auth/<organisation_code>/sign-in", methods=["GET", "POST"])
@limiter.limit(FAILURES_PER_ADDRESS, methods=["POST"], deduct_when=is_failed_attempt)
@limiter.limit(
    FAILURES_PER_ACCOUNT, key_func=get_account_key, methods=["POST"], deduct_when=is_failed_attempt
)
def sign_in_user(organisation_code: str) -> Response:
    organisation = find_organisation(organisation_code)
    if organisation is None:
        return render_message("invalid_link", HTTPStatus.NOT_FOUND)
    try:
        grant = authorization_server.get_consent_grant()
    except OAuth2Error:
        # Never redirect an invalid request: its redirect_uri may be unregistered.
        return render_message("invalid_link", HTTPStatus.BAD_REQUEST)

    if request.method != "POST":
        return render_page("sign_in.html", HTTPStatus.OK, organisation=organisation)
    user = find_user_by_credentials(organisation)
    if user is None:
        return render_page(
            "sign_in.html", HTTPStatus.UNAUTHORIZED, organisation=organisation, has_failed=True
        )
    response = authorization_server.create_authorization_response(grant_user=user, grant=grant)
    db.session.commit()
    return response
