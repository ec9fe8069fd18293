"""Sends a committed change to the devices of the users whom it concerns."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

import gevent
from flask import has_request_context
from sqlalchemy import bindparam, func, select

from rivetlog.access.viewer import USER_ROW_COLUMNS, UserRow, Viewer, build_viewer
from rivetlog.auth.bearer import read_access_claims
from rivetlog.auth.models import DeviceSession
from rivetlog.chat.models import ChatMessage
from rivetlog.config import get_settings
from rivetlog.database import db
from rivetlog.notifications.models import Notification
from rivetlog.organisations.models import Organisation, User
from rivetlog.realtime.audience import find_audience
from rivetlog.realtime.connections import get_connections
from rivetlog.realtime.jitter import MAX_DELAY_MS, MAX_PROMPT_DELAY_MS, get_max_delay_ms
from rivetlog.sync.models import SyncedRecord
from rivetlog.sync.queries import RECORD_IDS, is_any_of
from rivetlog.sync.registry import get_collection
from rivetlog.sync.serialization import load_visible_records
from rivetlog.sync.transaction import WriteTransaction

CARRIED_MODELS = {ChatMessage, Notification}
# Larger batches are left to the pull.
MAX_CARRIED_RECORD_COUNT = 100
EMIT_TIMEOUT_SECONDS = 2
SELECT_SESSIONS = (
    select(*USER_ROW_COLUMNS, Organisation.enabled_modules, func.array_agg(DeviceSession.id))
    .join_from(User, DeviceSession)
    .join(Organisation, Organisation.id == User.organisation_id)
    .where(
        is_any_of(User.id, RECORD_IDS),
        User.is_active,
        # The device that pushed the change pulls next in any case.
        DeviceSession.id.is_distinct_from(bindparam("own_session_id")),
    )
    .group_by(User.id, Organisation.id)
)


def find_requesting_session_id() -> UUID | None:
    claims = read_access_claims() if has_request_context() else None
    return UUID(claims["sid"]) if claims else None


def list_rooms_by_viewer(user_ids: Iterable[UUID]) -> list[tuple[Viewer, list[str]]]:
    """Address only sessions that are valid now, so a socket that awaits its drop gets nothing."""
    parameters = {"record_ids": list(user_ids), "own_session_id": find_requesting_session_id()}
    return [
        # Only the user's own requests end their expired grants, so none is trusted here.
        (build_viewer(UserRow(*user_values), modules, grants=[]), list(map(str, session_ids)))
        for *user_values, modules, session_ids in db.session.execute(SELECT_SESSIONS, parameters)
    ]


def load_carried_records(
    transaction: WriteTransaction, viewer: Viewer, models: set[type[SyncedRecord]]
) -> dict[str, list[Any]]:
    """Return, by collection, the written messages and notifications that `viewer` may see."""
    records = {}
    for model in models & CARRIED_MODELS:
        record_ids, collection = transaction.written_ids[model], get_collection(model)
        if len(record_ids) > MAX_CARRIED_RECORD_COUNT or not collection.is_available(viewer):
            continue
        if visible_records := load_visible_records(collection, viewer, record_ids):
            records[collection.name] = list(visible_records.values())
    return records


def carries_whole_change(models: set[type[SyncedRecord]], records: dict[str, list[Any]]) -> bool:
    """Return whether `records` are messages that a device can show without a pull."""
    messages = records.get(get_collection(ChatMessage).name)
    if models != {ChatMessage} or not messages:
        return False
    return not any(message["photoId"] for message in messages)


def emit_pull_event(room: str, event: dict[str, Any]) -> None:
    """Raise TimeoutError if Redis does not answer, because later pushes wait for this one.

    A socket timeout would also interrupt the idle subscription, which shares the Redis client.
    """
    try:
        with gevent.Timeout(EMIT_TIMEOUT_SECONDS):
            get_connections().socketio.emit("pull", event, to=room)
    except gevent.Timeout as error:
        raise TimeoutError(f"Redis did not answer within {EMIT_TIMEOUT_SECONDS} s.") from error


def publish_changes(transaction: WriteTransaction) -> None:
    connections = get_connections()
    # With Redis, the sockets may be connected to other processes.
    has_every_socket = not get_settings().redis_url
    if has_every_socket and not connections.includes_organisation(transaction.organisation_id):
        return
    if User in transaction.written_ids:
        connections.drop_unauthorized()
    if not (audience := find_audience(transaction)):
        return
    # Most changes concern only the device that pushed them.
    if has_every_socket and not connections.includes_users(audience, find_requesting_session_id()):
        return
    recipients = list_rooms_by_viewer(audience)
    device_count = sum(len(rooms) for _, rooms in recipients)
    max_delay_ms = get_max_delay_ms(device_count, MAX_PROMPT_DELAY_MS)
    for viewer, rooms in recipients:
        models = audience[viewer.user_id]
        records = load_carried_records(transaction, viewer, models)
        # Managers read every intervention's thread, and would otherwise pull for each message.
        can_wait = max_delay_ms > 0 and carries_whole_change(models, records)
        event = {"maxDelayMs": MAX_DELAY_MS if can_wait else max_delay_ms, "records": records}
        for room in rooms:
            emit_pull_event(room, event)
