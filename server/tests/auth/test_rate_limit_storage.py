import pytest
import time_machine

from rivetlog.auth.rate_limit_storage import PURGE_INTERVAL_SECONDS, ProcessStorage


@pytest.fixture
def clock():
    with time_machine.travel(0, tick=False) as traveller:
        yield traveller


def test_hits_add_up_until_the_window_of_the_first_ends(clock):
    storage = ProcessStorage()
    hit_counts = []

    for _ in range(4):
        hit_counts.append(storage.incr("device", expiry=10))
        clock.shift(4)

    assert hit_counts == [1, 2, 3, 1]


def test_an_expired_window_has_no_hits(clock):
    storage = ProcessStorage()
    storage.incr("device", expiry=10)

    clock.shift(10)

    assert storage.get("device") == 0


def test_a_purge_removes_only_expired_windows(clock):
    storage = ProcessStorage()
    storage.incr("expired", expiry=1)
    storage.incr("current", expiry=2 * PURGE_INTERVAL_SECONDS)

    clock.shift(PURGE_INTERVAL_SECONDS)
    storage.incr("new", expiry=1)

    assert storage.windows.keys() == {"current", "new"}
