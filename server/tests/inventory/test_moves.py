import json
from datetime import timedelta
from pathlib import Path
from uuid import UUID

import pytest

from rivetlog.clock import get_current_time
from rivetlog.inventory.stock import derive_stock_id
from tests.inventory.support import push_for_error_code
from tests.support import build_create, build_delete, build_entry, build_update

CASES = json.loads((Path(__file__).parents[3] / "tests/cases/stock.json").read_bytes())


class TestQuantity:
    @pytest.mark.parametrize("case", CASES["quantities"], ids=lambda case: case["name"])
    def test_follows_the_shared_cases(self, inventory, case):
        for move in case["moves"]:
            inventory.record(**move)

        assert inventory.get_stock()["qty"] == case["expectedQty"]

    def test_stock_id_matches_the_one_devices_derive(self):
        case = CASES["stockId"]

        stock_id = derive_stock_id(UUID(case["itemId"]), UUID(case["storeId"]))

        assert str(stock_id) == case["expectedId"]

    def test_replayed_issue_applies_once(self, inventory, technician):
        inventory.record("receipt", 5)
        entry = inventory.build_move("issue", -2)

        results = [technician.push_one(entry), technician.push_one(entry)]

        assert [result["status"] for result in results] == ["ok", "ok"]
        assert inventory.get_stock()["qty"] == 3
        assert len(technician.pull_list("stockMoves")) == 2

    def test_stock_names_the_last_move_that_it_reflects(self, inventory):
        inventory.record("count", 5, "10:00")

        absorbed_move = inventory.record("issue", -1, "09:00")

        assert inventory.get_stock()["lastMoveNumber"] == absorbed_move["creationNumber"]

    def test_payload_cannot_set_it(self, inventory, manager):
        inventory.record("receipt", 5)

        assert manager.update("stocks", inventory.get_stock(), qty=99, bin="A1")["qty"] == 5

    def test_count_dated_in_the_future_does_not_absorb_later_issues(self, inventory):
        inventory.record("count", 5, at=(get_current_time() + timedelta(days=1)).isoformat())

        inventory.record("issue", -2, at=get_current_time().isoformat())

        assert inventory.get_stock()["qty"] == 3

    def test_transfer_moves_it_between_stores(self, inventory):
        inventory.record("receipt", 5)

        inventory.record("transfer", -2, toStoreId=inventory.van["id"])

        assert (inventory.get_stock()["qty"], inventory.get_stock(inventory.van)["qty"]) == (3, 2)

    def test_late_count_keeps_a_later_incoming_transfer(self, inventory):
        inventory.record("receipt", 5, "08:00")
        inventory.record("transfer", -2, "10:00", toStoreId=inventory.van["id"])

        inventory.record("count", 1, "09:00", storeId=inventory.van["id"])

        assert inventory.get_stock(inventory.van)["qty"] == 3

    def test_rejected_transfer_adds_nothing_to_its_destination(self, inventory, manager):
        entry = inventory.build_move("transfer", -2, toStoreId=inventory.van["id"])

        assert push_for_error_code(manager, entry) == "insufficient_stock"
        assert [stock["qty"] for stock in manager.pull_list("stocks")] == [0]


class TestValidation:
    @pytest.mark.parametrize(
        ("kind", "qty"),
        [
            ("issue", 1),
            ("issue", 0),
            ("receipt", -1),
            ("count", -1),
            ("return", 1),
            ("transfer", -1),
        ],
    )
    def test_malformed_move_is_rejected(self, inventory, manager, kind, qty):
        inventory.record("receipt", 5)

        assert push_for_error_code(manager, inventory.build_move(kind, qty)) == "invalid_payload"

    def test_transfer_to_the_same_store_is_rejected(self, inventory, manager):
        entry = inventory.build_move("transfer", -1, toStoreId=inventory.store["id"])

        assert push_for_error_code(manager, entry) == "invalid_payload"

    def test_move_is_immutable(self, inventory, manager):
        entry = build_update("stockMoves", inventory.record("receipt", 5), qty=50)

        assert push_for_error_code(manager, entry) == "record_locked"

    def test_second_stock_for_one_item_and_store_is_rejected(self, inventory, manager):
        inventory.record("receipt", 5)
        entry = build_create("stocks", itemId=inventory.item["id"], storeId=inventory.store["id"])

        assert push_for_error_code(manager, entry) == "invalid_payload"

    def test_minimum_set_offline_applies_to_a_stock_created_meanwhile(self, inventory, manager):
        inventory.record("receipt", 5)
        item_id, store_id = inventory.item["id"], inventory.store["id"]
        stock_id = str(derive_stock_id(UUID(item_id), UUID(store_id)))

        manager.push(
            build_entry("stocks", stock_id, {"itemId": item_id, "storeId": store_id}),
            build_entry("stocks", stock_id, {"minQty": 2}, base_values={"minQty": 0}),
        )

        assert (inventory.get_stock()["qty"], inventory.get_stock()["minQty"]) == (5, 2)

    def test_item_with_moves_is_not_deleted(self, inventory, manager):
        inventory.record("receipt", 5)

        assert manager.push_one(build_delete("items", inventory.item))["status"] == "conflict"
