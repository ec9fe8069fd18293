"""Keeps a meter's readings in non-decreasing order by `taken_at`."""

from datetime import datetime, timedelta

from sqlalchemy import select

from rivetlog.database import db
from rivetlog.errors import ApiError
from rivetlog.meters.models import MeterReading
from rivetlog.sync.collection import Filter

# Readings of the same instant sort in the only order that `require_order` accepts.
SORT_COLUMNS = (MeterReading.taken_at, MeterReading.replaced, MeterReading.value)


def find_latest_reading(*filters: Filter) -> MeterReading | None:
    query = select(MeterReading).where(~MeterReading.deleted, *filters)
    return db.session.scalar(query.order_by(*(column.desc() for column in SORT_COLUMNS)).limit(1))


def find_earliest_reading(*filters: Filter) -> MeterReading | None:
    query = select(MeterReading).where(~MeterReading.deleted, *filters)
    return db.session.scalar(query.order_by(*SORT_COLUMNS).limit(1))


def clamp_future_time(reading: MeterReading, now: datetime) -> None:
    """Date a reading from a fast clock now, and after the meter's other readings.

    Left in the future, it would put an upper limit on every reading until then.
    """
    if reading.taken_at > now:
        latest = find_latest_reading(MeterReading.meter_id == reading.meter_id)
        reading.taken_at = max(now, latest.taken_at + timedelta(milliseconds=1)) if latest else now


def find_neighbours(reading: MeterReading) -> tuple[MeterReading | None, MeterReading | None]:
    """Return the readings of the same meter just before and just after `reading`."""
    is_sibling = (MeterReading.meter_id == reading.meter_id) & (MeterReading.id != reading.id)
    return (
        find_latest_reading(is_sibling, MeterReading.taken_at <= reading.taken_at),
        find_earliest_reading(is_sibling, MeterReading.taken_at > reading.taken_at),
    )


def require_order(earlier: MeterReading | None, later: MeterReading | None) -> None:
    """Raise ApiError if the physical meter that gave `earlier` shows less at `later`."""
    if earlier is None or later is None:
        return
    later_value = later.final_value if later.replaced else later.value
    if later_value is not None and later_value < earlier.value:
        raise ApiError(
            "reading_out_of_order",
            f"The value {later_value} is below {earlier.value}, which has an earlier takenAt.",
        )
