"""Builds the OpenAPI schemas of push and pull from the registered collections."""

from functools import reduce
from operator import or_
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field, PlainValidator, create_model

from rivetlog.schemas import Schema
from rivetlog.sync.protocol import (
    MAX_PUSH_ENTRY_COUNT,
    Entry,
    EntryHeader,
    Outcome,
    PullStatus,
    SyncStatus,
)
from rivetlog.sync.registry import list_collections


def create_schema(name: str, base: type[Schema] = Schema, /, **fields: Any) -> type[Schema]:  # noqa: ANN401
    return create_model(name, __base__=base, **fields)


def build_list_type(item_type: object) -> Any:  # noqa: ANN401
    return list.__class_getitem__(item_type)


def build_push_request_schema() -> type[Schema]:
    entry_schemas = [
        create_schema(
            f"{collection.model.__name__}Change",
            Entry,
            collection=(Literal[collection.name], ...),
            payload=(collection.payload_schema | None, None),
            base_values=(collection.payload_schema | None, None),
        )
        for collection in list_collections()
        if collection.fields_schema
    ]
    # OpenAPI shows the typed union, but only the header is validated here: one invalid entry
    # must not fail the request.
    entry_type: Any = Annotated[
        EntryHeader,
        PlainValidator(
            lambda entry: EntryHeader.model_validate(entry),
            json_schema_input_type=reduce(or_, entry_schemas),
        ),
    ]
    return create_schema(
        "PushRequest",
        cursor=(str | None, None),
        generation=(UUID | None, None),
        entries=(build_list_type(entry_type), Field(max_length=MAX_PUSH_ENTRY_COUNT)),
    )


def build_push_response_schema() -> type[Schema]:
    record_type = reduce(or_, [collection.record_schema for collection in list_collections()])
    result = create_schema("PushResult", Outcome, id=(UUID, ...), record=(record_type | None, ...))
    return create_schema("PushResponse", SyncStatus, results=(build_list_type(result), ...))


def build_pull_response_schema() -> type[Schema]:
    # A page omits the collections that have no changes.
    record_lists: dict[str, Any] = {
        collection.name: (build_list_type(collection.record_schema), Field(default_factory=list))
        for collection in list_collections()
    }
    return create_schema(
        "PullResponse",
        PullStatus,
        changes=(create_model("Changes", **record_lists), ...),
        removed_ids=(dict[str, list[UUID]], ...),
    )
