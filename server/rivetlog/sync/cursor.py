"""The pull cursor, which is opaque to devices."""

from typing import NamedTuple, Self
from uuid import UUID

from rivetlog.errors import ApiError


class Cursor(NamedTuple):
    # Every change up to this number was delivered.
    change_number: int
    # The counter's value when the download began. A device holds no earlier invisible record.
    download_start: int
    scope_version: int
    generation: UUID

    def encode(self) -> str:
        return ".".join(map(str, self))

    @classmethod
    def decode(cls, text: str | None) -> Self | None:
        if not text:
            return None
        try:
            change_number, download_start, scope_version, generation = text.split(".")
            return cls(
                int(change_number), int(download_start), int(scope_version), UUID(generation)
            )
        except ValueError as error:
            raise ApiError("invalid_request", "The cursor is malformed.") from error
