"""Keeps the pushes that wait for an organisation's counter from exhausting the connection pool."""

from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Semaphore
from uuid import UUID

from rivetlog.database import end_read

# One push holds the counter, one is ready to take it, and one publishes its changes.
MAX_ADMITTED_PUSH_COUNT = 3

_semaphores: defaultdict[UUID, Semaphore] = defaultdict(lambda: Semaphore(MAX_ADMITTED_PUSH_COUNT))


@contextmanager
def admit_push(organisation_id: UUID) -> Iterator[None]:
    """Wait, without a database connection, until few enough of the organisation's pushes run."""
    semaphore = _semaphores[organisation_id]
    if not semaphore.acquire(blocking=False):
        end_read()
        semaphore.acquire()
    try:
        yield
    finally:
        semaphore.release()
