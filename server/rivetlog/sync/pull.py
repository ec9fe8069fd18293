"""Reads one page of the changes that a user may see."""

import json
from typing import Any
from uuid import UUID

from sqlalchemy import ScalarSelect, and_, func, or_, select, union_all

from rivetlog.access.viewer import Viewer, load_viewer
from rivetlog.database import db
from rivetlog.organisations.models import User
from rivetlog.sync.collection import Collection, Filter
from rivetlog.sync.cursor import Cursor
from rivetlog.sync.models import ChangeCounter
from rivetlog.sync.protocol import PullStatus
from rivetlog.sync.registry import list_available_collections
from rivetlog.sync.serialization import (
    build_candidate_filter,
    select_json_array,
    select_visible_rows,
)

PAGE_SIZE = 2000


def pull_page(user: User, cursor: Cursor | None) -> str:
    """Return the JSON text of a pull response, read from one snapshot."""
    user_id = user.id
    db.session.rollback()
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    user = db.session.get_one(User, user_id)
    counter = db.session.get_one(ChangeCounter, user.organisation_id)

    if cursor and not is_cursor_current(cursor, user, counter):
        status = PullStatus(
            requires_reset=True,
            generation=counter.generation,
            cursor=None,
            has_more=False,
            progress=0,
        )
        return render_page(status, {}, {})

    start = cursor or Cursor(0, counter.value, user.scope_version, counter.generation)
    page_end = counter.value
    changes: dict[str, str] = {}
    removed_ids: dict[str, list[UUID]] = {}
    if start.change_number < counter.value:
        viewer = load_viewer(user)
        if counter.value - start.change_number > PAGE_SIZE:
            page_end = find_page_end(viewer, start) or counter.value
        has_priority_rows = cursor is None and page_end < counter.value
        changes = load_changes(viewer, start, page_end, has_priority_rows)
        removed_ids = load_removed_ids(viewer, start, page_end)

    status = PullStatus(
        requires_reset=False,
        generation=counter.generation,
        cursor=start._replace(change_number=page_end).encode(),
        has_more=page_end < counter.value,
        progress=page_end / counter.value,
    )
    return render_page(status, changes, removed_ids)


def is_cursor_current(cursor: Cursor, user: User, counter: ChangeCounter) -> bool:
    return (
        cursor.generation == counter.generation
        and cursor.scope_version == user.scope_version
        and 0 <= cursor.change_number <= counter.value
        and 0 <= cursor.download_start <= counter.value
    )


def build_changed_filter(collection: Collection[Any], start: Cursor) -> Filter:
    """Match rows changed after the download began. The device may hold an older version."""
    changed_filter: Filter = collection.model.change_number > start.download_start
    return changed_filter


def find_page_end(viewer: Viewer, start: Cursor) -> int | None:
    """Return the change number of the page's last row, or None if fewer rows remain."""
    change_numbers = union_all(
        *(
            select(collection.model.change_number)
            .where(
                build_candidate_filter(collection, viewer),
                collection.model.change_number > start.change_number,
                or_(
                    build_changed_filter(collection, start),
                    and_(~collection.model.deleted, collection.build_access_filter(viewer, "view")),
                ),
            )
            .order_by(collection.model.change_number)
            .limit(PAGE_SIZE)
            for collection in list_available_collections(viewer)
        )
    ).subquery()
    query = select(change_numbers.c.change_number).order_by(change_numbers.c.change_number)
    page_end: int | None = db.session.scalar(query.offset(PAGE_SIZE - 1).limit(1))
    return page_end


def load_changes(
    viewer: Viewer, start: Cursor, page_end: int, has_priority_rows: bool
) -> dict[str, str]:
    """Return the JSON array of each collection's visible records."""
    arrays: dict[str, ScalarSelect[Any]] = {}
    for collection in list_available_collections(viewer):
        model = collection.model
        row_filter = model.change_number.between(start.change_number + 1, page_end)
        if has_priority_rows:
            row_filter |= collection.build_priority_filter(viewer)
        row_filter &= ~model.deleted | build_changed_filter(collection, start)
        arrays[collection.name] = select_json_array(
            select_visible_rows(collection, viewer, row_filter)
        )
    return dict(zip(arrays, db.session.execute(select(*arrays.values())).one(), strict=True))


def load_removed_ids(viewer: Viewer, start: Cursor, page_end: int) -> dict[str, list[UUID]]:
    if page_end <= start.download_start:
        return {}
    arrays = {
        collection.name: select(func.array_agg(collection.model.id))
        .where(
            build_candidate_filter(collection, viewer),
            collection.model.change_number.between(start.change_number + 1, page_end),
            build_changed_filter(collection, start),
            # A filter on a null column is null rather than false.
            ~func.coalesce(collection.build_access_filter(viewer, "view"), False),
        )
        .scalar_subquery()
        for collection in list_available_collections(viewer)
    }
    id_lists = db.session.execute(select(*arrays.values())).one()
    return {name: ids for name, ids in zip(arrays, id_lists, strict=True) if ids}


def render_page(
    status: PullStatus, changes: dict[str, str], removed_ids: dict[str, list[UUID]]
) -> str:
    """Splice the JSON arrays from PostgreSQL into the response without parsing them."""
    members = [f'"{name}":{array}' for name, array in changes.items() if array != "[]"]
    envelope = json.dumps({**status.model_dump(), "removedIds": removed_ids}, default=str)
    return f'{{"changes":{{{",".join(members)}}},{envelope.removeprefix("{")}'
