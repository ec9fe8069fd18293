"""Converts individual fields between wire format and Python values."""

from contextlib import suppress
from functools import cache
from typing import Annotated, Any
from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from pydantic.alias_generators import to_camel

from rivetlog.schemas import Instant, Schema

Values = dict[str, Any]

get_wire_name = cache(to_camel)


class RecordSchema(Schema):
    id: UUID
    rev: int
    updated_at: Instant
    deleted: bool


@cache
def get_field_types(schema: type[Schema]) -> dict[str, Any]:
    """Return each field's type together with its constraints."""
    return {
        name: Annotated[field.annotation, *field.metadata] if field.metadata else field.annotation
        for name, field in schema.model_fields.items()
    }


@cache
def get_field_adapters(schema: type[Schema]) -> dict[str, TypeAdapter[Any]]:
    return {name: TypeAdapter(field_type) for name, field_type in get_field_types(schema).items()}


def parse_valid_fields(schema: type[Schema], wire_values: Values) -> Values:
    """Parse the fields of `wire_values` that are valid under `schema`, and skip the others."""
    values: Values = {}
    for name, adapter in get_field_adapters(schema).items():
        if get_wire_name(name) in wire_values:
            with suppress(ValidationError):
                values[name] = adapter.validate_python(wire_values[get_wire_name(name)])
    return values


def serialize_fields(schema: type[Schema], values: Values) -> Values:
    """Return the wire format of the `values` that are fields of `schema`."""
    return {
        get_wire_name(name): adapter.dump_python(values[name], mode="json", by_alias=True)
        for name, adapter in get_field_adapters(schema).items()
        if name in values
    }
