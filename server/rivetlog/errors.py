"""The API's single error shape, and the handlers that produce it."""

from http import HTTPStatus
from typing import Literal

from flask import Flask, Response, current_app, jsonify, request
from flask_openapi3.types import ResponseDict
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from rivetlog.schemas import Schema

ErrorCode = Literal[
    "already_invoiced",
    "answers_required",
    "email_in_use",
    "excessive_receipt",
    "excessive_return",
    "file_key_in_use",
    "forbidden",
    "image_too_large",
    "insufficient_stock",
    "internal_error",
    "invalid_grant",
    "invalid_payload",
    "invalid_request",
    "invalid_transition",
    "last_administrator",
    "lines_required",
    "missing_parent",
    "module_disabled",
    "not_found",
    "order_not_open",
    "organisation_not_found",
    "quote_not_accepted",
    "rate_limited",
    "reading_out_of_order",
    "receipt_requires_store",
    "record_locked",
    "record_missing",
    "report_required",
    "steps_required",
    "too_large",
    "tree_cycle",
    "unauthorized",
    "unavailable",
    "unsupported_file_type",
    "work_locked",
]

CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: "not_found",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "too_large",
    HTTPStatus.TOO_MANY_REQUESTS: "rate_limited",
    HTTPStatus.INTERNAL_SERVER_ERROR: "internal_error",
}
TRANSIENT_ERRORS = (OperationalError, PoolTimeoutError)


class ErrorBody(Schema):
    code: ErrorCode
    message: str


ERROR_RESPONSES: ResponseDict = {"default": ErrorBody, 400: ErrorBody}


class ApiError(Exception):
    """Ends a request with `status`. Raised while a push entry is applied, it rejects the entry."""

    def __init__(self, code: ErrorCode, message: str, status: int = HTTPStatus.BAD_REQUEST) -> None:
        super().__init__(message)
        self.body = ErrorBody(code=code, message=message)
        self.status = status


def describe_validation_error(error: ValidationError) -> str:
    """Name each invalid field, without echoing its value."""
    return "; ".join(
        f"{'.'.join(map(str, detail['loc'])) or 'body'}: {detail['msg']}"
        for detail in error.errors()
    )


def render_api_error(error: ApiError) -> Response:
    response = jsonify(error.body.model_dump())
    response.status_code = error.status
    return response


def render_validation_error(error: ValidationError) -> Response:
    return render_api_error(ApiError("invalid_request", describe_validation_error(error)))


def render_http_error(error: HTTPException) -> Response:
    status = error.code or HTTPStatus.INTERNAL_SERVER_ERROR
    code = CODES_BY_STATUS.get(status, "invalid_request")
    message = error.description or error.name
    if code == "too_large":
        message = f"The body exceeds this route's limit of {request.max_content_length} bytes."
    response = render_api_error(ApiError(code, message, status))
    response.headers.extend(header for header in error.get_headers() if header[0] == "Allow")
    if code == "rate_limited":
        response.headers["Retry-After"] = "60"
    return response


def render_transient_error(error: Exception) -> Response:
    current_app.logger.error("Database unavailable", exc_info=error)
    return render_api_error(
        ApiError("unavailable", "The database is unavailable.", HTTPStatus.SERVICE_UNAVAILABLE)
    )


def render_unexpected_error(error: Exception) -> Response:
    """Flask's own handler would log the request's path, which can hold a secret."""
    current_app.logger.error("Unexpected error", exc_info=error)
    message = "The server raised an unexpected error."
    return render_api_error(ApiError("internal_error", message, HTTPStatus.INTERNAL_SERVER_ERROR))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(Exception, render_unexpected_error)
    app.register_error_handler(ApiError, render_api_error)
    app.register_error_handler(HTTPException, render_http_error)
    for error_type in TRANSIENT_ERRORS:
        app.register_error_handler(error_type, render_transient_error)
