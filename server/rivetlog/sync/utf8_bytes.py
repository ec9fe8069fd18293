"""Loads long text as its UTF-8 bytes. Decoding and encoding a page would add a tenth to a pull."""

from typing import Any

import psycopg
from psycopg.abc import Buffer
from psycopg.adapt import Loader
from sqlalchemy import ColumnElement, Engine, event, func


class BytesLoader(Loader):
    def load(self, data: Buffer) -> bytes:
        return bytes(data)


def register_bytes_loader(engine: Engine) -> None:
    """psycopg chooses a loader by type. No column is a `bpchar`, and text converts to it as is."""

    @event.listens_for(engine, "connect")
    def register_loader(connection: psycopg.Connection, _entry: object) -> None:
        connection.adapters.register_loader("bpchar", BytesLoader)


def cast_to_utf8_bytes(text: ColumnElement[Any]) -> ColumnElement[bytes]:
    """The engine's options set the client encoding to UTF-8. A `bytea` would be sent as hex."""
    return func.bpchar(text)
