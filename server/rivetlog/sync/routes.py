"""The push and pull routes."""

from typing import Any

from flask import Response, request
from flask_openapi3.blueprint import APIBlueprint
from isal import igzip

from rivetlog.auth.bearer import BEARER_SECURITY, authenticate_in_snapshot, authenticate_request
from rivetlog.database import end_read
from rivetlog.errors import ERROR_RESPONSES
from rivetlog.sync.api_schemas import (
    build_pull_response_schema,
    build_push_request_schema,
    build_push_response_schema,
)
from rivetlog.sync.cursor import Cursor
from rivetlog.sync.protocol import PullQuery
from rivetlog.sync.pull import read_page
from rivetlog.sync.push import push_entries


def build_page_response(page: bytes) -> Response:
    """ISA-L compresses a page five times as fast as the zlib of Flask-Compress."""
    body, headers = page, {"Cache-Control": "no-store"}
    if request.accept_encodings["gzip"]:
        body, headers["Content-Encoding"] = igzip.compress(body, compresslevel=1), "gzip"
    return Response(body, mimetype="application/json", headers=headers)


def create_blueprint() -> APIBlueprint:
    """Call this after the collections are registered: the route schemas list them."""
    blueprint = APIBlueprint(
        "sync",
        __name__,
        abp_responses=ERROR_RESPONSES,
        url_prefix="/sync",
        abp_security=BEARER_SECURITY,
    )
    push_request_schema: Any = build_push_request_schema()

    @blueprint.post("/push", responses={200: build_push_response_schema()})
    def push_changes(body: push_request_schema) -> dict[str, Any]:
        """Apply outbox entries."""
        user = authenticate_request()
        cursor = Cursor.decode(body.cursor)
        return push_entries(user.organisation_id, body.entries, cursor, body.generation)

    @blueprint.get("/pull", responses={200: build_pull_response_schema()})
    def pull_changes(query: PullQuery) -> Response:
        """Read the next page of changes."""
        page = read_page(authenticate_in_snapshot(), Cursor.decode(query.since))
        end_read()
        return build_page_response(page)

    return blueprint
