"""Keeps a meter's readings in non-decreasing order by `taken_at`."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select

from rivetlog.database import db
from rivetlog.errors import ApiError
from rivetlog.meters.models import MeterReading

# Readings of the same instant sort in the only order that `require_order` accepts.
SORT_COLUMNS = (MeterReading.taken_at, MeterReading.replaced, MeterReading.value)
SELECT_ONE = select(MeterReading).filter_by(meter_id=bindparam("meter_id"), deleted=False).limit(1)
SELECT_LATEST = SELECT_ONE.order_by(*(column.desc() for column in SORT_COLUMNS))
IS_OTHER = MeterReading.id != bindparam("id")
SELECT_PREVIOUS = SELECT_LATEST.where(IS_OTHER, MeterReading.taken_at <= bindparam("taken_at"))
SELECT_NEXT = SELECT_ONE.order_by(*SORT_COLUMNS).where(
    IS_OTHER, MeterReading.taken_at > bindparam("taken_at")
)


def find_latest_reading(meter_id: UUID) -> MeterReading | None:
    return db.session.scalar(SELECT_LATEST, {"meter_id": meter_id})


def clamp_future_time(reading: MeterReading, now: datetime) -> None:
    """Date a reading from a fast clock now, and after the meter's other readings.

    Left in the future, it would put an upper limit on every reading until then.
    """
    if reading.taken_at > now:
        latest = find_latest_reading(reading.meter_id)
        reading.taken_at = max(now, latest.taken_at + timedelta(milliseconds=1)) if latest else now


def find_neighbours(reading: MeterReading) -> tuple[MeterReading | None, MeterReading | None]:
    """Return the readings of the same meter just before and just after `reading`."""
    parameters = {"meter_id": reading.meter_id, "id": reading.id, "taken_at": reading.taken_at}
    return db.session.scalar(SELECT_PREVIOUS, parameters), db.session.scalar(
        SELECT_NEXT, parameters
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
