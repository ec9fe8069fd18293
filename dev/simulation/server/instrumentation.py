"""Applies the `Simulation` header of a request: its time, its random seed and its interruption."""

import json
import logging
import os
import signal
import time
import uuid
from collections.abc import Iterable
from contextvars import ContextVar
from dataclasses import dataclass
from random import Random
from typing import Literal
from wsgiref.types import StartResponse, WSGIEnvironment

import psycopg
import time_machine
from flask import Flask
from gevent.event import Event
from sqlalchemy import Engine, event


@dataclass
class Interruption:
    kind: Literal["pause", "kill"]
    # The number of SQL statements that run first. It happens at the commit if that comes sooner.
    # With None, it happens once the response is ready.
    statement_count: int | None


request_random: ContextVar[Random] = ContextVar("request_random")
pending_interruption: ContextVar[Interruption | None] = ContextVar("interruption", default=None)
paused_requests: list[Event] = []


def seed_uuids() -> None:
    def create_uuid() -> uuid.UUID:
        return uuid.UUID(bytes=request_random.get(Random()).randbytes(16), version=4)

    uuid.uuid4 = create_uuid


def interrupt_request() -> None:
    interruption = pending_interruption.get()
    if interruption is None:
        return
    pending_interruption.set(None)
    if interruption.kind == "kill":
        os.kill(os.getpid(), signal.SIGKILL)
    resumed = Event()
    paused_requests.append(resumed)
    resumed.wait()


def resume_requests() -> None:
    while paused_requests:
        paused_requests.pop().set()


@event.listens_for(Engine, "before_cursor_execute")
def count_statement(*_: object) -> None:
    interruption = pending_interruption.get()
    if interruption and interruption.statement_count is not None:
        interruption.statement_count -= 1
        if interruption.statement_count < 0:
            interrupt_request()


@event.listens_for(Engine, "commit")
def interrupt_before_commit(*_: object) -> None:
    interruption = pending_interruption.get()
    if interruption and interruption.statement_count is not None:
        interrupt_request()


@event.listens_for(Engine, "connect")
def skip_commit_flush(connection: psycopg.Connection, _: object) -> None:
    """PostgreSQL itself is never killed, so waiting for its disk would only cost time."""
    connection.execute("set synchronous_commit = off")
    connection.commit()


def instrument_app(app: Flask) -> None:
    # The master process would log each deliberate kill as an error.
    logging.getLogger("gunicorn.error").addFilter(lambda log: "SIGKILL" not in log.getMessage())
    handle_request = app.wsgi_app
    traveller = time_machine.travel(time.time(), tick=False).start()

    def handle_simulated_request(
        environ: WSGIEnvironment, start_response: StartResponse
    ) -> Iterable[bytes]:
        if header := environ.get("HTTP_SIMULATION"):
            settings = json.loads(header)
            # Half a millisecond keeps the float from rounding down to the previous one.
            traveller.move_to((settings["timeMs"] + 0.5) / 1000)
            request_random.set(Random(settings["seed"]))
            if fields := settings.get("interruption"):
                pending_interruption.set(Interruption(fields["kind"], fields["statementCount"]))
        body = handle_request(environ, start_response)
        interrupt_request()
        return body

    app.wsgi_app = handle_simulated_request  # type: ignore[method-assign]
