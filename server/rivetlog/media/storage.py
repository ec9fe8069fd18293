"""Stores uploaded files in the media directory."""

import hashlib
import os
from http import HTTPStatus
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

import filetype
from werkzeug.datastructures import FileStorage

from rivetlog.config import get_settings
from rivetlog.database import db
from rivetlog.errors import ApiError
from rivetlog.media.ownership import claim_file_key

ALLOWED_MIME_TYPES = ("image/jpeg", "image/png", "image/webp", "application/pdf")


def get_file_path(file_key: UUID) -> Path:
    return get_settings().media_directory / file_key.hex[:2] / str(file_key)


def write_upload(upload: FileStorage, path: Path) -> str:
    """Write `upload` durably to `path`, and return its SHA-256 digest."""
    with path.open("w+b") as file:
        upload.save(file)
        file.flush()
        os.fsync(file.fileno())
        file.seek(0)
        return hashlib.file_digest(file, "sha256").hexdigest()


def store_upload(upload: FileStorage, file_key: UUID, user_id: UUID) -> None:
    """Store `upload` under `file_key`. Repeating an upload succeeds; other content conflicts."""
    path = get_file_path(file_key)
    path.parent.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(dir=path.parent) as temporary_directory:
        temporary_path = Path(temporary_directory) / "upload"
        sha256 = write_upload(upload, temporary_path)
        mime = filetype.guess_mime(temporary_path)
        if mime not in ALLOWED_MIME_TYPES:
            raise ApiError(
                "unsupported_file_type",
                f"The file's type must be one of {', '.join(ALLOWED_MIME_TYPES)}.",
                HTTPStatus.UNSUPPORTED_MEDIA_TYPE,
            )

        media_file = claim_file_key(file_key, user_id)
        if media_file.sha256 not in (None, sha256):
            raise ApiError(
                "file_key_in_use", f"fileKey {file_key} holds other content.", HTTPStatus.CONFLICT
            )
        temporary_path.replace(path)
        media_file.mime = mime
        media_file.sha256 = sha256
        db.session.commit()
