"""The upload and download routes."""

from http import HTTPStatus
from typing import Any
from uuid import UUID, uuid4

from flask import Response, request, send_file
from flask_openapi3.blueprint import APIBlueprint
from flask_openapi3.models.file import FileStorage
from pydantic import Field
from sqlalchemy import select

from rivetlog.access.viewer import Viewer, load_viewer
from rivetlog.auth.bearer import BEARER_SECURITY, authenticate_request
from rivetlog.config import MAX_UPLOAD_BYTES
from rivetlog.database import db
from rivetlog.errors import ERROR_RESPONSES, ApiError
from rivetlog.media.models import MediaFile
from rivetlog.media.storage import get_file_path, store_upload
from rivetlog.media.validation import ALLOWED_MIME_TYPES
from rivetlog.schemas import MAX_LINE_LENGTH, Schema
from rivetlog.sync.registry import list_available_collections

BINARY_RESPONSE = {
    "content": {
        mime: {"schema": {"type": "string", "format": "binary"}} for mime in ALLOWED_MIME_TYPES
    }
}

blueprint = APIBlueprint(
    "media", __name__, abp_responses=ERROR_RESPONSES, abp_security=BEARER_SECURITY
)


class UploadForm(Schema):
    file: FileStorage
    file_key: UUID = Field(default_factory=uuid4)


class FileReference(Schema):
    file_key: UUID


def check_upload_form() -> None:
    """flask-openapi3 takes text for a file, and fails on a long field that resembles JSON."""
    if "file" not in request.files:
        raise ApiError("invalid_request", "file: must be a file part of a multipart body")
    if any(len(value) > MAX_LINE_LENGTH for value in request.form.values()):
        raise ApiError("invalid_request", f"A form field exceeds {MAX_LINE_LENGTH} characters.")


@blueprint.before_request
def authenticate_before_reading_body() -> None:
    if request.method == "POST":
        authenticate_request()
        request.max_content_length = MAX_UPLOAD_BYTES
        # Free the database connection while a slow upload arrives.
        db.session.close()
        check_upload_form()


def can_view_file(viewer: Viewer, file_key: UUID) -> bool:
    return any(
        db.session.scalar(
            select(collection.model.id).where(
                getattr(collection.model, collection.file_key_attribute) == file_key,
                collection.model.organisation_id == viewer.organisation_id,
                ~collection.model.deleted,
                collection.build_access_filter(viewer, "view"),
            )
        )
        for collection in list_available_collections(viewer)
        if collection.file_key_attribute
    )


@blueprint.post("/media", responses={200: FileReference})
def upload_file(form: UploadForm) -> dict[str, Any]:
    """Store a file. Repeating an upload is safe."""
    store_upload(form.file, form.file_key, authenticate_request().id)
    return FileReference(file_key=form.file_key).model_dump()


@blueprint.get("/media/<fileKey>", responses={200: BINARY_RESPONSE})
def download_file(path: FileReference) -> Response:
    """Read the file of a record that the user may see."""
    viewer = load_viewer(authenticate_request().id)
    media_file = db.session.get(MediaFile, path.file_key)
    file_path = get_file_path(path.file_key)
    if not (media_file and can_view_file(viewer, path.file_key) and file_path.exists()):
        raise ApiError("not_found", f"No file has the key {path.file_key}.", HTTPStatus.NOT_FOUND)
    response = send_file(file_path, mimetype=media_file.mime)
    response.headers["Cache-Control"] = "private, no-store"
    return response
