"""Builds the wire format of records in PostgreSQL, which is twice as fast as the ORM."""

from collections.abc import Iterable
from functools import cache
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    JSON,
    Column,
    ColumnElement,
    DateTime,
    Integer,
    Select,
    Text,
    Uuid,
    and_,
    cast,
    func,
    literal_column,
    select,
)

from rivetlog.access.statements import execute_compiled_for_viewer
from rivetlog.access.viewer import Viewer
from rivetlog.database import PydanticJson, db, get_table
from rivetlog.sync.collection import Collection, Filter
from rivetlog.sync.queries import RECORD_IDS, is_any_of

# `to_char` writes in the connection's time zone, which the engine's options set to UTC.
INSTANT_FORMAT: Any = literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'""")


def build_value_format(column: Column[Any]) -> tuple[str, ColumnElement[Any]]:
    """Return the `format` placeholder and argument that write the JSON value of `column`."""
    value = func.to_char(column, INSTANT_FORMAT) if isinstance(column.type, DateTime) else column
    if column.nullable:
        return "%s", func.coalesce(func.to_json(value), literal_column("'null'"))
    # The text of these four types needs no escaping.
    if isinstance(column.type, Uuid | DateTime):
        return '"%s"', value
    if isinstance(column.type, Integer | PydanticJson):
        return "%s", value
    return "%s", func.to_json(value)


@cache
def build_record_json(collection: Collection[Any]) -> ColumnElement[str]:
    """Return a record's JSON text. `to_json` of a whole row would escape each key in each row."""
    table = get_table(collection.model)
    members, arguments = [], []
    for name in collection.record_schema.model_fields:
        placeholder, argument = build_value_format(table.c[name])
        members.append(f'"{to_camel(name)}":{placeholder}')
        arguments.append(argument)
    template = "{" + ",".join(members) + "}"
    return func.format(literal_column(f"'{template}'"), *arguments, type_=Text())


def build_candidate_filter(collection: Collection[Any], viewer: Viewer) -> Filter:
    return and_(
        collection.model.organisation_id == viewer.organisation_id,
        collection.build_candidate_filter(viewer),
    )


def select_candidates(collection: Collection[Any], viewer: Viewer) -> Select[*tuple[Any, ...]]:
    """Select no column yet, from the rows that `viewer` may see or may have seen."""
    return select().select_from(collection.model).where(build_candidate_filter(collection, viewer))


def select_visible_records(viewer: Viewer, collection: Collection[Any]) -> Select[*tuple[Any, ...]]:
    return (
        select_candidates(collection, viewer)
        .add_columns(collection.model.id, cast(build_record_json(collection), JSON))
        .where(
            is_any_of(collection.model.id, RECORD_IDS),
            collection.build_access_filter(viewer, "view"),
        )
    )


def load_visible_records(
    collection: Collection[Any], viewer: Viewer, record_ids: Iterable[UUID]
) -> dict[UUID, dict[str, Any]]:
    db.session.flush()
    rows = execute_compiled_for_viewer(
        select_visible_records, viewer, collection, record_ids=list(record_ids)
    )
    return {record_id: record for record_id, record in rows}  # noqa: C416
