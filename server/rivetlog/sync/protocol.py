"""The messages of push and pull."""

from functools import cache
from typing import Any, Literal
from uuid import UUID

from pydantic import ConfigDict, Field

from rivetlog.errors import ErrorBody
from rivetlog.schemas import Instant, Schema

MAX_PUSH_ENTRY_COUNT = 500


class EntryHeader(Schema):
    """The part of an entry without which no result can be addressed."""

    model_config = ConfigDict(extra="allow")

    id: UUID


class Entry(Schema):
    id: UUID
    collection: str = Field(max_length=100)
    doc_id: UUID
    op: Literal["upsert", "delete"]
    base_rev: int = Field(ge=0, lt=2**31)
    payload: dict[str, Any] | None = None
    base_values: dict[str, Any] | None = None
    edited_at: Instant | None = None
    resolves_conflict: bool = Field(
        default=False, description="True when the user chose this value in a conflict note."
    )

    @property
    def is_create(self) -> bool:
        return self.op == "upsert" and self.base_rev == 0 and not self.base_values


class Outcome(Schema):
    status: Literal["ok", "conflict", "rejected"]
    conflict_fields: list[str] = Field(default=[])
    error: ErrorBody | None = None


class PullQuery(Schema):
    since: str | None = Field(default=None, description="The last cursor. Omit it to download all.")

    @classmethod
    @cache
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:  # type: ignore[override]  # noqa: ANN401
        """Cached, because flask-openapi3 calls it for every request."""
        return super().model_json_schema(*args, **kwargs)


class SyncStatus(Schema):
    requires_reset: bool
    generation: UUID = Field(description="Changes when the server is restored from a backup.")


class PullStatus(SyncStatus):
    cursor: str | None = Field(description="Null when `requiresReset` is true.")
    has_more: bool
    progress: float = Field(description="The share of change numbers covered, from 0 to 1.")
