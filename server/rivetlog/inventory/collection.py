"""The `items`, `stores`, `stocks` and `stockMoves` collections."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, select, true

from rivetlog.access.viewer import Right, Viewer
from rivetlog.commercial.models import Order
from rivetlog.commercial.receiving import report_duplicate_receipt
from rivetlog.errors import ApiError, ErrorBody
from rivetlog.interventions.models import Intervention
from rivetlog.interventions.scope import build_open_work_child_filter
from rivetlog.inventory import refusals, rules, schemas, stock, timing
from rivetlog.inventory.models import Item, RefusedIssue, Stock, StockMove, Store
from rivetlog.locations.models import Location
from rivetlog.sync.collection import Collection, Filter, RecordT, Reference
from rivetlog.sync.protocol import Entry
from rivetlog.sync.queries import match_all_if
from rivetlog.sync.transaction import WriteTransaction
from rivetlog.sync.write import Write


def select_open_work_item_ids(viewer: Viewer) -> Select[UUID]:
    is_for_open_work = build_open_work_child_filter(StockMove.intervention_id, viewer)
    return select(StockMove.item_id).where(is_for_open_work)


class InventoryCollection(Collection[RecordT]):
    """Everyone sees the whole inventory. Managers, and holders of a `use` grant, change it."""

    module = "inventory"

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        return match_all_if(right == "view" or rules.can_manage_inventory(viewer))

    def authorize_create(self, write: Write[RecordT]) -> None:
        rules.require_inventory_manager(write.viewer, f"create {self.name}")


class Items(InventoryCollection[Item]):
    name = "items"
    model = Item
    fields_schema = schemas.ItemFields
    record_schema = schemas.ItemRecord

    def build_priority_filter(self, viewer: Viewer) -> Filter:
        return Item.id.in_(select_open_work_item_ids(viewer))

    def authorize_delete(self, write: Write[Item]) -> None:
        rules.require_inventory_manager(write.viewer, "delete an item")


class Stores(InventoryCollection[Store]):
    name = "stores"
    model = Store
    fields_schema = schemas.StoreFields
    record_schema = schemas.StoreRecord
    references = (Reference(Store.location_id, Location, on_delete="keep"),)

    def build_priority_filter(self, viewer: Viewer) -> Filter:
        return true()

    def authorize_delete(self, write: Write[Store]) -> None:
        rules.require_inventory_manager(write.viewer, "delete a store")


class Stocks(InventoryCollection[Stock]):
    name = "stocks"
    model = Stock
    fields_schema = schemas.StockFields
    record_schema = schemas.StockRecord
    references = (
        Reference(Stock.item_id, Item, on_delete="cascade"),
        Reference(Stock.store_id, Store, on_delete="cascade"),
    )

    def build_priority_filter(self, viewer: Viewer) -> Filter:
        return Stock.item_id.in_(select_open_work_item_ids(viewer))

    def authorize_update(self, write: Write[Stock]) -> None:
        super().authorize_update(write)
        write.refuse_changes("item_id", "store_id")

    def apply_rules(self, write: Write[Stock]) -> None:
        if write.is_create:
            if stock.find_stock(write.record.item_id, write.record.store_id):
                raise ApiError("invalid_payload", "itemId already has a stock in storeId.")
            stock.initialize_stock(write.record)

    def apply_effects(self, write: Write[Stock]) -> None:
        # A stock without moves is being set up: its quantity of 0 is not news.
        if write.record.last_move_number and write.has_changed("min_qty"):
            stock.report_low_stock(write.transaction, write.record, is_rate_limited=True)


class StockMoves(InventoryCollection[StockMove]):
    name = "stockMoves"
    model = StockMove
    fields_schema = schemas.StockMoveFields
    record_schema = schemas.StockMoveRecord
    references = (
        Reference(StockMove.item_id, Item),
        Reference(StockMove.store_id, Store),
        Reference(StockMove.to_store_id, Store),
        Reference(StockMove.intervention_id, Intervention),
        Reference(StockMove.order_id, Order),
    )

    def build_priority_filter(self, viewer: Viewer) -> Filter:
        return build_open_work_child_filter(StockMove.intervention_id, viewer)

    def authorize_create(self, write: Write[StockMove]) -> None:
        rules.authorize_move(write.viewer, write.record)

    def authorize_update(self, write: Write[StockMove]) -> None:
        raise ApiError("record_locked", "A stock move is immutable; record a count or a return.")

    def apply_rules(self, write: Write[StockMove]) -> None:
        move, transaction = write.record, write.transaction
        rules.validate_move(move)
        move.user_id = write.viewer.user_id
        move.creation_number = transaction.last_change_number + 1
        move.at = timing.correct_time(transaction, move)

    def apply_effects(self, write: Write[StockMove]) -> None:
        stock.apply_move(write.transaction, write.record)
        refusals.clear_refusal(write.transaction, write.record)

    def observe_duplicate(
        self, transaction: WriteTransaction, viewer: Viewer, record: StockMove
    ) -> None:
        if record.order_id:
            report_duplicate_receipt(transaction, viewer, record.order_id)

    def observe_rejection(
        self, transaction: WriteTransaction, entry: Entry, error: ErrorBody
    ) -> None:
        if error.code == "insufficient_stock":
            move = schemas.StockMoveFields.model_validate(entry.payload)
            short_stock = stock.ensure_stock(transaction, move.item_id, move.store_id)
            stock.request_recount(transaction, short_stock)
            refusals.record_refusal(transaction, entry.doc_id, move)


class RefusedIssues(InventoryCollection[RefusedIssue]):
    name = "refusedIssues"
    model = RefusedIssue
    fields_schema = schemas.RefusedIssueFields
    record_schema = schemas.RefusedIssueRecord
    references = (
        Reference(RefusedIssue.intervention_id, Intervention, on_delete="cascade"),
        Reference(RefusedIssue.item_id, Item, on_delete="cascade"),
        Reference(RefusedIssue.store_id, Store, on_delete="cascade"),
    )

    def authorize_create(self, write: Write[RefusedIssue]) -> None:
        raise ApiError("forbidden", "Only the server creates refusedIssues.")

    def authorize_delete(self, write: Write[RefusedIssue]) -> None:
        if write.record.user_id != write.viewer.user_id:
            rules.require_inventory_manager(write.viewer, "remove another user's refused issue")


COLLECTIONS: list[Collection[Any]] = [Items(), Stores(), Stocks(), StockMoves(), RefusedIssues()]
