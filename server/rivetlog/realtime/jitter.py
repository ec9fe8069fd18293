"""Spreads the pulls that one event causes, so that many devices never arrive together."""

MAX_IMMEDIATE_DEVICE_COUNT = 10
DELAY_PER_DEVICE_MS = 250
MAX_DELAY_MS = 60_000
# For the people whom a change concerns.
MAX_PROMPT_DELAY_MS = 30_000


def get_max_delay_ms(device_count: int, limit_ms: int = MAX_DELAY_MS) -> int:
    """Return the time of which each of `device_count` devices waits a random part."""
    if device_count <= MAX_IMMEDIATE_DEVICE_COUNT:
        return 0
    return min(device_count * DELAY_PER_DEVICE_MS, limit_ms)
