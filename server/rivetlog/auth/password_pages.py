"""The pages that request a password reset, and that set a password from a mailed link."""

from http import HTTPStatus

from flask import Blueprint, Response, request

from rivetlog.auth.credentials import find_user_by_password_token, replace_password
from rivetlog.auth.passwords import MIN_PASSWORD_LENGTH, hash_password
from rivetlog.auth.rate_limits import (
    RESET_REQUESTS_PER_ACCOUNT,
    RESET_REQUESTS_PER_ADDRESS,
    get_account_key,
    limiter,
    render_rate_limit_page,
)
from rivetlog.database import db
from rivetlog.mail.queue import queue_mail
from rivetlog.organisations.accounts import find_organisation, find_user
from rivetlog.organisations.models import Organisation, User
from rivetlog.pages import render_message, render_page
from rivetlog.request_bodies import parse_form
from rivetlog.sync.transaction import begin_write

blueprint = Blueprint("passwords", __name__)
blueprint.before_request(parse_form)
blueprint.register_error_handler(HTTPStatus.TOO_MANY_REQUESTS, render_rate_limit_page)


@blueprint.route("/auth/<organisation_code>/forgot-password", methods=["GET", "POST"])
@limiter.limit(RESET_REQUESTS_PER_ADDRESS, methods=["POST"])
@limiter.limit(RESET_REQUESTS_PER_ACCOUNT, key_func=get_account_key, methods=["POST"])
def request_reset(organisation_code: str) -> Response:
    """Answer every email address alike, so that the page does not reveal accounts."""
    organisation = find_organisation(organisation_code)
    if organisation is None:
        return render_message("invalid_link", HTTPStatus.NOT_FOUND)
    is_submitted = request.method == "POST"
    if is_submitted:
        user = find_user(organisation.id, request.form.get("email", ""))
        if user and user.is_active:
            queue_mail(user.id, "password_reset", {})
        db.session.commit()
    return render_page(
        "forgot_password.html", HTTPStatus.OK, organisation=organisation, is_submitted=is_submitted
    )


def find_password_error(password: str, confirmation: str) -> str | None:
    if len(password) < MIN_PASSWORD_LENGTH:
        return "too_short"
    return "mismatch" if password != confirmation else None


def render_password_form(user: User, error: str | None) -> Response:
    status = HTTPStatus.BAD_REQUEST if error else HTTPStatus.OK
    return render_page(
        "set_password.html", status, user=user, error=error, min_length=MIN_PASSWORD_LENGTH
    )


@blueprint.route("/password/<token>", methods=["GET", "POST"])
def set_password(token: str) -> Response:
    """A GET leaves the link valid, because mail scanners open links."""
    user = find_user_by_password_token(token)
    if user is None:
        return render_message("expired_link", HTTPStatus.GONE)
    if request.method != "POST":
        return render_password_form(user, None)
    password = request.form.get("password", "")
    if error := find_password_error(password, request.form.get("confirmation", "")):
        return render_password_form(user, error)

    password_hash = hash_password(password)
    with begin_write(user.organisation_id) as transaction:
        # A concurrent request may have used the link before the lock was granted.
        if find_user_by_password_token(token) is None:
            return render_message("expired_link", HTTPStatus.GONE)
        replace_password(transaction, user, password_hash)
    organisation = db.session.get_one(Organisation, user.organisation_id)
    return render_page("password_saved.html", HTTPStatus.OK, organisation=organisation)
