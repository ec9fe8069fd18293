"""The sockets that are connected to this process."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from flask import Flask, current_app
from flask_socketio import SocketIO, disconnect, join_room
from sqlalchemy import select

from rivetlog.auth.caller import find_caller
from rivetlog.auth.models import DeviceSession
from rivetlog.auth.tokens import decode_token
from rivetlog.clock import get_current_time
from rivetlog.database import db, end_read
from rivetlog.organisations.models import User
from rivetlog.realtime.jitter import get_max_delay_ms
from rivetlog.sync.models import ChangeCounter
from rivetlog.sync.queries import is_any_of

SWEEP_INTERVAL_SECONDS = 5
ANNOUNCEMENT_INTERVAL = timedelta(seconds=30)
MIN_ANNOUNCEMENT_DELAY_MS = 10_000


@dataclass
class Connection:
    session_id: UUID
    user_id: UUID
    organisation_id: UUID
    token_expires_at: datetime
    # The organisation's change number when the device last had a reason to pull, and when.
    announced_change_number: int
    announced_at: datetime


class Connections:
    """Each socket is in the room of its device session, which is how events are addressed."""

    def __init__(self, app: Flask, socketio: SocketIO) -> None:
        self.app = app
        self.socketio = socketio
        self.by_socket_id: dict[str, Connection] = {}
        self.socket_ids_by_user_id: defaultdict[UUID, set[str]] = defaultdict(set)
        self.pull_times_by_session_id: dict[UUID, datetime] = {}
        self.is_sweeping = False

    def add(self, socket_id: str, access_token: str) -> bool:
        """Return False if `access_token` is refused."""
        claims = decode_token("access", access_token)
        caller = find_caller(claims)
        if claims is None or caller is None:
            return False
        join_room(claims["sid"])
        self.by_socket_id[socket_id] = Connection(
            session_id=UUID(claims["sid"]),
            user_id=caller.user.id,
            organisation_id=caller.user.organisation_id,
            token_expires_at=datetime.fromtimestamp(claims["exp"], UTC),
            announced_change_number=caller.counter.value,
            announced_at=get_current_time(),
        )
        self.socket_ids_by_user_id[caller.user.id].add(socket_id)
        end_read()
        if not self.is_sweeping:
            self.is_sweeping = True
            self.socketio.start_background_task(self.sweep_forever)
        return True

    def remove(self, socket_id: str) -> None:
        if connection := self.by_socket_id.pop(socket_id, None):
            self.socket_ids_by_user_id[connection.user_id].remove(socket_id)

    def record_pull(self, session_id: UUID) -> None:
        """A device that pulls by itself needs no announcement for a whole interval."""
        if self.by_socket_id:
            self.pull_times_by_session_id[session_id] = get_current_time()

    def includes_organisation(self, organisation_id: UUID) -> bool:
        return any(item.organisation_id == organisation_id for item in self.by_socket_id.values())

    def includes_users(self, user_ids: Iterable[UUID], excluded_session_id: UUID | None) -> bool:
        return any(
            self.by_socket_id[socket_id].session_id != excluded_session_id
            for user_id in user_ids
            for socket_id in self.socket_ids_by_user_id.get(user_id, ())
        )

    def drop_unauthorized(self) -> None:
        """Drop the sockets whose token expired, device signed out or user was deactivated."""
        connections = dict(self.by_socket_id)
        session_ids = [connection.session_id for connection in connections.values()]
        query = select(DeviceSession.id).join(User).where(User.is_active)
        valid_ids = set(db.session.scalars(query.where(is_any_of(DeviceSession.id, session_ids))))
        now = get_current_time()
        for socket_id, connection in connections.items():
            if connection.session_id not in valid_ids or connection.token_expires_at <= now:
                self.remove(socket_id)
                disconnect(socket_id, namespace="/")

    def announce_changes(self) -> None:
        """Tell devices to pull if their organisation changed, at most once per interval.

        Reading the counters, rather than observing commits, also covers other processes' writes.
        """
        connections = dict(self.by_socket_id)
        device_counts = Counter(connection.organisation_id for connection in connections.values())
        counters = db.session.scalars(
            select(ChangeCounter).where(is_any_of(ChangeCounter.organisation_id, device_counts))
        )
        change_numbers = {counter.organisation_id: counter.value for counter in counters}
        now = get_current_time()
        pull_times, self.pull_times_by_session_id = self.pull_times_by_session_id, {}
        for socket_id, connection in connections.items():
            connection.announced_at = pull_times.get(connection.session_id, connection.announced_at)
            change_number = change_numbers[connection.organisation_id]
            is_due = now - connection.announced_at >= ANNOUNCEMENT_INTERVAL
            if is_due and change_number != connection.announced_change_number:
                connection.announced_change_number, connection.announced_at = change_number, now
                delay_ms = get_max_delay_ms(device_counts[connection.organisation_id])
                event = {"maxDelayMs": max(delay_ms, MIN_ANNOUNCEMENT_DELAY_MS)}
                self.socketio.emit("pull", event, to=socket_id)

    def sweep(self) -> None:
        with self.app.app_context():
            self.drop_unauthorized()
            self.announce_changes()
            end_read()

    def sweep_forever(self) -> None:
        while True:
            self.socketio.sleep(SWEEP_INTERVAL_SECONDS)
            try:
                if self.by_socket_id:
                    self.sweep()
            except Exception:
                self.app.logger.exception("The sweep of sockets failed")


def get_connections() -> Connections:
    connections: Connections = current_app.extensions["connections"]
    return connections
