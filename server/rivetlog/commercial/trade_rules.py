"""The status flows and the total of quotes, invoices and orders."""

from collections.abc import Iterable
from decimal import ROUND_HALF_UP, Decimal

from rivetlog.commercial.schemas import TradeLine
from rivetlog.errors import ApiError

CENT = Decimal("0.01")
# A total has at most 11 digits before the decimal point, like every quantity.
TOTAL_LIMIT = 10**11

NEXT_STATUSES: dict[str, dict[str, set[str]]] = {
    "quotes": {
        "draft": {"sent", "cancelled"},
        "sent": {"accepted", "rejected", "cancelled"},
        "accepted": {"cancelled"},
    },
    "orders": {
        "draft": {"sent", "cancelled"},
        "sent": {"accepted", "rejected", "cancelled"},
        "accepted": {"cancelled"},
    },
    "invoices": {
        "draft": {"sent", "cancelled"},
        "sent": {"paid", "cancelled"},
    },
}


def can_change_status(collection_name: str, status: str, next_status: str) -> bool:
    return next_status in NEXT_STATUSES[collection_name].get(status, set())


def compute_total(lines: Iterable[TradeLine]) -> Decimal:
    """Round the exact sum once, half up."""
    exact_total = sum((line.qty * line.unit_price for line in lines), Decimal(0))
    if exact_total + CENT / 2 >= TOTAL_LIMIT:
        raise ApiError("invalid_payload", f"The total of lines must be below {TOTAL_LIMIT}.")
    return exact_total.quantize(CENT, ROUND_HALF_UP)
