"""The dates of a fixed calendar."""

from calendar import monthrange
from collections.abc import Iterator
from datetime import date, timedelta
from itertools import count

MONTH_COUNTS = {"monthly": 1, "quarterly": 3, "yearly": 12}


def add_months(day: date, month_count: int) -> date:
    """Add `month_count` months. A day that the target month lacks becomes its last day."""
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_count, 12)
    return date(year, month_index + 1, min(day.day, monthrange(year, month_index + 1)[1]))


def iterate_calendar_dates(calendar: str, first_date: date, after: date | None) -> Iterator[date]:
    """Yield, without end, the dates of `calendar` from `first_date` that are later than `after`."""
    for index in count():
        if calendar == "weekly":
            day = first_date + timedelta(weeks=index)
        else:
            day = add_months(first_date, index * MONTH_COUNTS[calendar])
        if after is None or day > after:
            yield day
