"""Builds the wire format of records in PostgreSQL, which is twice as fast as the ORM."""

from collections.abc import Iterable
from functools import cache
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    DateTime,
    Label,
    ScalarSelect,
    Subquery,
    Text,
    and_,
    cast,
    func,
    literal_column,
    select,
)

from rivetlog.access.viewer import Viewer
from rivetlog.database import db
from rivetlog.sync.collection import Collection, Filter
from rivetlog.sync.queries import is_any_of

INSTANT_FORMAT: Any = literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'""")


@cache
def list_wire_columns(collection: Collection[Any]) -> list[Label[Any]]:
    columns = []
    for name in collection.record_schema.model_fields:
        column = getattr(collection.model, name)
        if isinstance(column.type, DateTime):
            column = func.to_char(func.timezone("UTC", column), INSTANT_FORMAT)
        columns.append(column.label(to_camel(name)))
    return columns


def build_candidate_filter(collection: Collection[Any], viewer: Viewer) -> Filter:
    return and_(
        collection.model.organisation_id == viewer.organisation_id,
        collection.build_candidate_filter(viewer),
    )


def select_visible_rows(
    collection: Collection[Any], viewer: Viewer, row_filter: Filter
) -> Subquery:
    return (
        select(*list_wire_columns(collection))
        .where(
            build_candidate_filter(collection, viewer),
            collection.build_access_filter(viewer, "view"),
            row_filter,
        )
        .subquery()
    )


def select_json_array(rows: Subquery) -> ScalarSelect[Any]:
    """Select `rows` as the text of a JSON array."""
    array = cast(func.json_agg(rows.table_valued()), Text)
    return select(func.coalesce(array, "[]")).select_from(rows).scalar_subquery()


def load_visible_records(
    collection: Collection[Any], viewer: Viewer, record_ids: Iterable[UUID]
) -> dict[UUID, dict[str, Any]]:
    rows = select_visible_rows(collection, viewer, is_any_of(collection.model.id, record_ids))
    query = select(rows.c.id, func.to_json(rows.table_valued()))
    return {record_id: record for record_id, record in db.session.execute(query)}  # noqa: C416
