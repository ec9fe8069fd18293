"""Checks that a pooled database connection is alive, unless it has just been in use."""

from time import monotonic

import psycopg
from sqlalchemy import Engine, event
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.pool import ConnectionPoolEntry

MAX_UNCHECKED_IDLE_SECONDS = 1


def register_idle_ping(engine: Engine) -> None:
    """Like `pool_pre_ping`, which would cost a busy server a round trip for each transaction."""

    @event.listens_for(engine, "checkin")
    def record_checkin(_connection: object, entry: ConnectionPoolEntry) -> None:
        entry.info["checked_in_at"] = monotonic()

    @event.listens_for(engine, "checkout")
    def ping_if_idle(connection: DBAPIConnection, entry: ConnectionPoolEntry, _: object) -> None:
        now = monotonic()
        if now - entry.info.get("checked_in_at", now) >= MAX_UNCHECKED_IDLE_SECONDS:
            try:
                engine.dialect.do_ping(connection)
            except psycopg.Error as error:
                # The pool then replaces the connection.
                raise DisconnectionError from error
