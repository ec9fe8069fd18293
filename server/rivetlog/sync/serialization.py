"""Builds the wire format of records in PostgreSQL, which is twice as fast as the ORM."""

from collections.abc import Iterable
from functools import cache
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Select,
    and_,
    func,
    join,
    literal_column,
    select,
    true,
)
from sqlalchemy.sql.selectable import NamedFromClause

from rivetlog.access.statements import execute_compiled_for_viewer
from rivetlog.access.viewer import Viewer
from rivetlog.database import db
from rivetlog.sync.collection import Collection, Filter
from rivetlog.sync.queries import RECORD_IDS, is_any_of

# `to_char` writes in the connection's time zone, which the engine's options set to UTC.
INSTANT_FORMAT: Any = literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'""")


@cache
def build_wire_row(collection: Collection[Any]) -> NamedFromClause:
    columns = []
    for name in collection.record_schema.model_fields:
        column = getattr(collection.model, name)
        if isinstance(column.type, DateTime):
            column = func.to_char(column, INSTANT_FORMAT)
        columns.append(column.label(to_camel(name)))
    return select(*columns).correlate(collection.model).lateral("wire")


def build_record_json(collection: Collection[Any]) -> ColumnElement[Any]:
    """Return a record's JSON, for use in `select_candidates`."""
    return func.to_json(build_wire_row(collection).table_valued())


def build_candidate_filter(collection: Collection[Any], viewer: Viewer) -> Filter:
    return and_(
        collection.model.organisation_id == viewer.organisation_id,
        collection.build_candidate_filter(viewer),
    )


def select_candidates(collection: Collection[Any], viewer: Viewer) -> Select[*tuple[Any, ...]]:
    """Select no column yet, from the rows that `viewer` may see or may have seen."""
    rows = join(collection.model, build_wire_row(collection), true())
    return select().select_from(rows).where(build_candidate_filter(collection, viewer))


def select_visible_records(viewer: Viewer, collection: Collection[Any]) -> Select[*tuple[Any, ...]]:
    return (
        select_candidates(collection, viewer)
        .add_columns(collection.model.id, build_record_json(collection))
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
