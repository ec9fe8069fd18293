"""Keeps slow computation off the thread that serves every request of a process."""

from collections.abc import Callable
from threading import BoundedSemaphore
from typing import TypeVar

from gevent import get_hub

ResultT = TypeVar("ResultT")

# Each argon2 hash takes 64 MiB.
thread_slots = BoundedSemaphore(2)


def run_in_thread(function: Callable[[], ResultT]) -> ResultT:
    """Other requests run meanwhile. `function` has no application context."""
    with thread_slots:
        result: ResultT = get_hub().threadpool.apply(function)
    return result
