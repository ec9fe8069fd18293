"""The Socket.IO server."""

from flask import Flask


def register_realtime(app: Flask) -> None:
    """Attach the Socket.IO server to `app`."""
