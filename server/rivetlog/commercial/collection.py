"""The commercial collections."""

from typing import Any

from rivetlog.commercial.attachments import Attachments
from rivetlog.commercial.contracts import Contracts
from rivetlog.commercial.parties import Customers, Suppliers
from rivetlog.commercial.prices import HourlyRates, ItemPrices
from rivetlog.commercial.trade import Invoices, Orders, Quotes
from rivetlog.sync.collection import Collection

COLLECTIONS: list[Collection[Any]] = [
    Customers(),
    Suppliers(),
    Quotes(),
    Invoices(),
    Orders(),
    Contracts(),
    Attachments(),
    ItemPrices(),
    HourlyRates(),
]
