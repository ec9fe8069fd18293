"""Reads one page of the changes that a user may see."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row

from rivetlog.access.statements import execute_compiled_for_viewer
from rivetlog.access.viewer import UserRow
from rivetlog.auth.caller import Caller, CounterRow
from rivetlog.database import db
from rivetlog.sync.cursor import Cursor
from rivetlog.sync.page_queries import PLANNER_SETTINGS, select_page, select_priority_rows
from rivetlog.sync.protocol import PullStatus

PAGE_SIZE = 2000

# The rows of `page_queries.group_by_collection`.
Groups = Sequence[Row[*tuple[Any, ...]]]


def read_page(caller: Caller, cursor: Cursor | None) -> bytes:
    """Return the JSON of a pull response, from the snapshot that `caller` was read in."""
    user, counter = caller.user, caller.counter
    if cursor and not is_cursor_current(cursor, user, counter):
        status = PullStatus(
            requires_reset=True,
            generation=counter.generation,
            cursor=None,
            has_more=False,
            progress=0,
        )
        return render_page(status, [])
    if cursor and is_at_end(cursor, counter):
        return render_page(build_status(cursor, counter), [])

    viewer = caller.load_viewer()
    start = cursor or Cursor(0, counter.value, user.scope_version, counter.generation)
    db.session.execute(PLANNER_SETTINGS)
    groups = execute_compiled_for_viewer(
        select_page,
        viewer,
        PAGE_SIZE,
        after=start.change_number,
        download_start=start.download_start,
    ).all()
    end = start._replace(change_number=find_page_end(groups, counter))
    if cursor is None and not is_at_end(end, counter):
        priority_groups = execute_compiled_for_viewer(
            select_priority_rows, viewer, after=end.change_number, download_start=end.download_start
        )
        groups = [*groups, *priority_groups]
    return render_page(build_status(end, counter), groups)


def is_cursor_current(cursor: Cursor, user: UserRow, counter: CounterRow) -> bool:
    return (
        cursor.generation == counter.generation
        and cursor.scope_version == user.scope_version
        and 0 <= cursor.change_number <= counter.value
        and 0 <= cursor.download_start <= counter.value
    )


def is_at_end(cursor: Cursor, counter: CounterRow) -> bool:
    return cursor.change_number == counter.value


def find_page_end(groups: Groups, counter: CounterRow) -> int:
    """A page that is not full holds all that remained, so it covers every change number."""
    if sum(group.row_count for group in groups) < PAGE_SIZE:
        return counter.value
    page_end: int = max(group.last_change_number for group in groups)
    return page_end


def build_status(end: Cursor, counter: CounterRow) -> PullStatus:
    return PullStatus(
        requires_reset=False,
        generation=counter.generation,
        cursor=end.encode(),
        has_more=not is_at_end(end, counter),
        progress=end.change_number / counter.value,
    )


def render_page(status: PullStatus, groups: Groups) -> bytes:
    """Splice the JSON from PostgreSQL into the response without parsing it."""
    records_by_collection = defaultdict(list)
    for group in groups:
        if group.records:
            records_by_collection[group.collection].append(group.records)
    changes = b",".join(
        b'"%b":[%b]' % (name.encode(), b",".join(records))
        for name, records in records_by_collection.items()
    )
    removed_ids = ",".join(
        f'"{group.collection}":{group.removed_ids}' for group in groups if group.removed_ids
    )
    status_members = status.model_dump_json().removeprefix("{")
    other_members = f'"removedIds":{{{removed_ids}}},{status_members}'
    return b'{"changes":{%b},%b' % (changes, other_members.encode())
