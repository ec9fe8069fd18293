"""The wire format of documents."""

from typing import Literal
from uuid import UUID

from pydantic import Field

from rivetlog.config import MAX_UPLOAD_BYTES
from rivetlog.schemas import MAX_LIST_LENGTH, RequiredLine, Schema
from rivetlog.sync.fields import RecordSchema


class FileFields(Schema):
    name: RequiredLine
    mime: Literal["application/pdf", "image/jpeg", "image/png", "image/webp"]
    file_key: UUID
    size: int = Field(gt=0, le=MAX_UPLOAD_BYTES)


class DocumentFields(FileFields):
    intervention_ids: list[UUID] = Field(default=[], max_length=MAX_LIST_LENGTH)


class DocumentRecord(DocumentFields, RecordSchema):
    user_id: UUID
