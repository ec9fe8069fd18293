"""The server's time source."""

from datetime import UTC, datetime


def truncate_to_milliseconds(instant: datetime) -> datetime:
    """Match the wire format's precision, so that a value compares equal after a round trip."""
    return instant.replace(microsecond=instant.microsecond // 1000 * 1000)


def get_current_time() -> datetime:
    return truncate_to_milliseconds(datetime.now(UTC))
