"""The wire format of the chat module."""

from uuid import UUID

from rivetlog.schemas import Instant, Line, Schema
from rivetlog.sync.fields import RecordSchema


class ChatThreadFields(Schema):
    name: Line = ""
    intervention_id: UUID | None = None


class ChatThreadRecord(ChatThreadFields, RecordSchema):
    pass


class ChatMessageFields(Schema):
    thread_id: UUID
    text: Line = ""
    sent_at: Instant


class ChatMessageRecord(ChatMessageFields, RecordSchema):
    user_id: UUID


class ChatReadMarkFields(Schema):
    thread_id: UUID


class ChatReadMarkRecord(ChatReadMarkFields, RecordSchema):
    user_id: UUID
