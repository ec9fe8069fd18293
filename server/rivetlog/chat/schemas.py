"""The wire format of the chat module."""

from typing import Annotated
from uuid import UUID

from pydantic import Field

from rivetlog.schemas import MAX_LIST_LENGTH, Instant, Line, Paragraph, Schema
from rivetlog.sync.fields import RecordSchema


class ChatThreadFields(Schema):
    name: Line = ""
    intervention_id: UUID | None = None
    member_ids: Annotated[list[UUID], Field(max_length=MAX_LIST_LENGTH)] = Field(default=[])


class ChatThreadRecord(ChatThreadFields, RecordSchema):
    created_by_id: UUID


class ChatMessageFields(Schema):
    thread_id: UUID
    text: Paragraph = ""
    photo_id: UUID | None = None


class ChatMessageRecord(ChatMessageFields, RecordSchema):
    user_id: UUID
    sent_at: Instant
    position: int


class ChatReadMarkFields(Schema):
    thread_id: UUID
    position: Annotated[int, Field(ge=0, lt=2**53)] = 0


class ChatReadMarkRecord(ChatReadMarkFields, RecordSchema):
    user_id: UUID
