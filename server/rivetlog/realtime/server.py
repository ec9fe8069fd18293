"""The Socket.IO server. It only speeds up what a pull would deliver anyway."""

from http import HTTPStatus
from uuid import UUID

from flask import Flask, Response, request
from flask_socketio import SocketIO

from rivetlog.auth.bearer import read_access_claims
from rivetlog.realtime.connections import Connections
from rivetlog.realtime.publishing import publish_changes
from rivetlog.sync.transaction import add_commit_listener

MAX_CLIENT_MESSAGE_BYTES = 10_000


def register_realtime(app: Flask) -> None:
    socketio = SocketIO(  # type: ignore[call-arg]  # The stubs lack `transports`.
        app,
        async_mode="gevent",
        transports=["websocket"],
        message_queue=app.config["SETTINGS"].redis_url,
        # No origin check: a socket is authenticated by its token, and never by a cookie.
        cors_allowed_origins=[],
        max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
    )
    connections = app.extensions["connections"] = Connections(app, socketio)

    @socketio.on("connect")
    def accept_socket(auth: object = None) -> bool:
        token = auth.get("token") if isinstance(auth, dict) else None
        return isinstance(token, str) and connections.add(get_socket_id(), token)

    @socketio.on("disconnect")
    def forget_socket(reason: str) -> None:
        connections.remove(get_socket_id())

    @app.after_request
    def record_pull(response: Response) -> Response:
        is_pull = (request.method, request.path) == ("GET", "/sync/pull")
        if is_pull and response.status_code == HTTPStatus.OK:
            connections.record_pull(UUID(read_access_claims()["sid"]))
        return response

    add_commit_listener(publish_changes)


def get_socket_id() -> str:
    socket_id: str = request.sid  # type: ignore[attr-defined]
    return socket_id
