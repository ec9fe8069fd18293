"""Rate limits on all requests, on guessing passwords and codes, and on requesting mail."""

from http import HTTPStatus

from flask import Response, request
from flask_limiter import ApplicationLimit, Limiter
from flask_limiter.util import get_remote_address

from rivetlog.auth.bearer import read_access_claims
from rivetlog.auth.tokens import hash_token
from rivetlog.config import get_settings
from rivetlog.pages import render_message

# Only failures count, so a crew that signs in from one address is not locked out.
FAILURES_PER_ACCOUNT = "10 per 15 minutes"
FAILURES_PER_ADDRESS = "1000 per 15 minutes"
RESET_REQUESTS_PER_ACCOUNT = "3 per 15 minutes"
RESET_REQUESTS_PER_ADDRESS = "300 per 15 minutes"


def get_client_key() -> str:
    """Count each signed-in device apart, so that a crew behind one address shares no limit."""
    return str(read_access_claims().get("sid") or get_remote_address())


def get_request_limit() -> str:
    return f"{get_settings().requests_per_minute} per minute"


limiter = Limiter(
    get_remote_address,
    application_limits=[ApplicationLimit(get_request_limit, key_function=get_client_key)],
    # While Redis is unreachable, each process counts on its own.
    in_memory_fallback_enabled=True,
    swallow_errors=True,
)


def get_account_key() -> str:
    """Identify the account that a form names, whether or not it exists."""
    email = request.form.get("email", "").strip().lower()
    organisation_code = (request.view_args or {})["organisation_code"].strip().lower()
    return hash_token(f"{organisation_code}/{email}")


def render_rate_limit_page(error: Exception) -> Response:
    return render_message("too_many_attempts", HTTPStatus.TOO_MANY_REQUESTS)
