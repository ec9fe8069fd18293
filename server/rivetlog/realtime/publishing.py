"""Sends a committed change to the devices of the users whom it concerns."""

from collections import defaultdict
from dataclasses import replace
from typing import Any
from uuid import UUID

from flask import has_request_context, request
from sqlalchemy import select

from rivetlog.access.viewer import load_viewer
from rivetlog.auth.models import DeviceSession
from rivetlog.auth.tokens import decode_token
from rivetlog.chat.models import ChatMessage
from rivetlog.config import get_settings
from rivetlog.database import db
from rivetlog.notifications.models import Notification
from rivetlog.organisations.models import User
from rivetlog.realtime.audience import find_concerned_ids
from rivetlog.realtime.connections import get_connections
from rivetlog.sync.queries import is_any_of
from rivetlog.sync.registry import get_collection
from rivetlog.sync.serialization import load_visible_records
from rivetlog.sync.transaction import WriteTransaction

CARRIED_MODELS = (ChatMessage, Notification)
# Larger batches are left to the pull.
MAX_CARRIED_RECORD_COUNT = 100


def find_requesting_session_id() -> UUID | None:
    authorization = request.authorization if has_request_context() else None
    claims = decode_token("access", authorization.token or "") if authorization else None
    return UUID(claims["sid"]) if claims else None


def list_rooms_by_user(user_ids: set[UUID]) -> dict[User, list[str]]:
    """Address only sessions that are valid now, so a socket that awaits its drop gets nothing."""
    query = (
        select(User, DeviceSession.id)
        .join(DeviceSession)
        .where(
            is_any_of(User.id, user_ids),
            User.is_active,
            # The device that pushed the change pulls next in any case.
            DeviceSession.id.is_distinct_from(find_requesting_session_id()),
        )
    )
    rooms_by_user = defaultdict(list)
    for user, session_id in db.session.execute(query):
        rooms_by_user[user].append(str(session_id))
    return rooms_by_user


def load_carried_records(transaction: WriteTransaction, user: User) -> dict[str, list[Any]]:
    """Return, by collection, the written messages and notifications that `user` may see."""
    records = {}
    for model in CARRIED_MODELS:
        record_ids = transaction.written_ids.get(model, set())
        if not 0 < len(record_ids) <= MAX_CARRIED_RECORD_COUNT:
            continue
        # Only the user's own requests end their expired grants, so none is trusted here.
        viewer = replace(load_viewer(user), grants=[])
        collection = get_collection(model)
        if collection.is_available(viewer) and (
            visible_records := load_visible_records(collection, viewer, record_ids)
        ):
            records[collection.name] = list(visible_records.values())
    return records


def publish_changes(transaction: WriteTransaction) -> None:
    connections = get_connections()
    # With Redis, the sockets may be connected to other processes.
    if not (
        get_settings().redis_url or connections.includes_organisation(transaction.organisation_id)
    ):
        return
    if User in transaction.written_ids:
        connections.drop_unauthorized()
    for user, rooms in list_rooms_by_user(find_concerned_ids(transaction)).items():
        event = {"maxDelayMs": 0, "records": load_carried_records(transaction, user)}
        for room in rooms:
            connections.socketio.emit("pull", event, to=room)
