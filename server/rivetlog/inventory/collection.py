"""The collections of the inventory module."""

from typing import Any

from rivetlog.access.viewer import Right, Viewer
from rivetlog.inventory.models import Item, Stock, StockMove, Store
from rivetlog.inventory.schemas import (
    ItemFields,
    ItemRecord,
    StockFields,
    StockMoveFields,
    StockMoveRecord,
    StockRecord,
    StoreFields,
    StoreRecord,
)
from rivetlog.sync.collection import Collection, Filter
from rivetlog.sync.queries import match_all_if


class Items(Collection[Item]):
    name = "items"
    model = Item
    fields_schema = ItemFields
    record_schema = ItemRecord
    module = "inventory"

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        return match_all_if(viewer.is_manager)


class Stores(Collection[Store]):
    name = "stores"
    model = Store
    fields_schema = StoreFields
    record_schema = StoreRecord
    module = "inventory"

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        return match_all_if(viewer.is_manager)


class Stocks(Collection[Stock]):
    name = "stocks"
    model = Stock
    fields_schema = StockFields
    record_schema = StockRecord
    module = "inventory"

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        return match_all_if(viewer.is_manager)


class StockMoves(Collection[StockMove]):
    name = "stockMoves"
    model = StockMove
    fields_schema = StockMoveFields
    record_schema = StockMoveRecord
    module = "inventory"

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        return match_all_if(viewer.is_manager)


COLLECTIONS: list[Collection[Any]] = [Items(), Stores(), Stocks(), StockMoves()]
