"""Rate limits on guessing passwords and organisation codes, and on requesting mail."""

from http import HTTPStatus

from flask import Response, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from rivetlog.auth.tokens import hash_token
from rivetlog.pages import render_message

# Only failures count, so a crew that signs in from one address is not locked out.
FAILURES_PER_ACCOUNT = "10 per 15 minutes"
FAILURES_PER_ADDRESS = "300 per 15 minutes"
RESET_REQUESTS_PER_ACCOUNT = "3 per 15 minutes"
RESET_REQUESTS_PER_ADDRESS = "60 per 15 minutes"

limiter = Limiter(get_remote_address)


def get_account_key() -> str:
    """Identify the account that a form names, whether or not it exists."""
    email = request.form.get("email", "").strip().lower()
    organisation_code = (request.view_args or {})["organisation_code"].strip().lower()
    return hash_token(f"{organisation_code}/{email}")


def render_rate_limit_page(error: Exception) -> Response:
    return render_message("too_many_attempts", HTTPStatus.TOO_MANY_REQUESTS)
