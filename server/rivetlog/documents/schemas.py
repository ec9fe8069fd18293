"""The wire format of the documents module."""

from uuid import UUID

from rivetlog.schemas import RequiredLine, Schema
from rivetlog.sync.fields import RecordSchema


class DocumentFields(Schema):
    name: RequiredLine
    mime: RequiredLine
    file_key: UUID
    size: int


class DocumentRecord(DocumentFields, RecordSchema):
    pass
