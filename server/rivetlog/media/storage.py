"""Stores uploaded files in the media directory."""

import hashlib
import os
from http import HTTPStatus
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from werkzeug.datastructures import FileStorage

from rivetlog.config import get_settings
from rivetlog.database import db
from rivetlog.errors import ApiError
from rivetlog.media.ownership import claim_file_key
from rivetlog.media.validation import validate_content

UPLOAD_DIRECTORY_PREFIX = "tmp"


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


def flush_directory(directory: Path) -> None:
    """Make a rename in `directory` survive a power failure."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def store_upload(upload: FileStorage, file_key: UUID, user_id: UUID) -> None:
    """Store `upload` under `file_key`. Repeating an upload succeeds; other content conflicts."""
    path = get_file_path(file_key)
    path.parent.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(prefix=UPLOAD_DIRECTORY_PREFIX, dir=path.parent) as temporary_directory:
        temporary_path = Path(temporary_directory) / "upload"
        sha256 = write_upload(upload, temporary_path)
        mime = validate_content(temporary_path)

        media_file = claim_file_key(file_key, user_id)
        if media_file.sha256 not in (None, sha256):
            raise ApiError(
                "file_key_in_use", f"fileKey {file_key} holds other content.", HTTPStatus.CONFLICT
            )
        temporary_path.replace(path)
        flush_directory(path.parent)
        media_file.mime = mime
        media_file.sha256 = sha256
        db.session.commit()
