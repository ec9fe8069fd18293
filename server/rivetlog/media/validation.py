"""Checks an upload's type and dimensions, from its content."""

from http import HTTPStatus
from pathlib import Path

import filetype
from PIL import Image

from rivetlog.config import MAX_IMAGE_EDGE, MAX_IMAGE_PIXEL_COUNT
from rivetlog.errors import ApiError
from rivetlog.threads import run_in_thread

ALLOWED_MIME_TYPES = ("image/jpeg", "image/png", "image/webp", "application/pdf")

# The server never decodes pixels, and Pillow's own limit is below a phone camera's resolution.
Image.MAX_IMAGE_PIXELS = None


def read_image_size(path: Path) -> tuple[int, int] | None:
    try:
        with Image.open(path, formats=("JPEG", "PNG", "WEBP")) as image:
            return image.size
    except (OSError, ValueError):
        return None


def check_image_size(path: Path) -> None:
    """Refuse a small file that would exhaust the memory of the phones that display it."""
    # Pillow searches a damaged JPEG byte by byte.
    size = run_in_thread(lambda: read_image_size(path))
    if size is None:
        raise ApiError(
            "unsupported_file_type",
            "The image's header is unreadable.",
            HTTPStatus.UNSUPPORTED_MEDIA_TYPE,
        )
    width, height = size
    if max(width, height) > MAX_IMAGE_EDGE or width * height > MAX_IMAGE_PIXEL_COUNT:
        raise ApiError(
            "image_too_large",
            f"The image is {width} by {height} pixels. The limits are {MAX_IMAGE_EDGE} "
            f"on each side and {MAX_IMAGE_PIXEL_COUNT} in total.",
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
        )


def validate_content(path: Path) -> str:
    """Return the MIME type of the file at `path`, or raise ApiError."""
    mime: str | None = filetype.guess_mime(path)
    if mime is None or mime not in ALLOWED_MIME_TYPES:
        raise ApiError(
            "unsupported_file_type",
            f"The file's type must be one of {', '.join(ALLOWED_MIME_TYPES)}.",
            HTTPStatus.UNSUPPORTED_MEDIA_TYPE,
        )
    if mime.startswith("image/"):
        check_image_size(path)
    return mime
