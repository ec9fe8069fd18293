import json
from datetime import timedelta
from pathlib import Path
from uuid import UUID

import pytest

from rivetlog.clock import get_current_time
from rivetlog.inventory.stock import derive_stock_id
from tests.support import build_create, build_delete, build_entry, build_update

CASES = json.loads((Path(__file__).parents[2] / "tests/cases/stock.json").read_bytes())
COLLECTION_NAMES = ("items", "stores", "stocks", "stockMoves")


def build_instant(time):
    return f"2026-01-12T{time}:00Z"


class Inventory:
    """One item, and two stores without stock."""

    def __init__(self, manager):
        self.manager = manager
        self.item = manager.create("items", name="Seal", code="SEAL-35")
        self.store = manager.create("stores", name="Main store")
        self.van = manager.create("stores", name="Van")

    def build_move(self, kind, qty, time="12:00", **payload):
        fields = {"itemId": self.item["id"], "storeId": self.store["id"], "at": build_instant(time)}
        return build_create("stockMoves", kind=kind, qty=qty, **fields | payload)

    def record(self, kind, qty, time="12:00", **payload):
        return self.manager.push_accepted(self.build_move(kind, qty, time, **payload))

    def get_stock(self, store=None):
        stocks = self.manager.pull_list("stocks")
        return next(stock for stock in stocks if stock["storeId"] == (store or self.store)["id"])

    def set_minimum(self, min_qty):
        self.manager.update("stocks", self.get_stock(), minQty=min_qty)

    def list_notifications(self, kind):
        return [entry for entry in self.manager.pull_list("notifications") if entry["kind"] == kind]


@pytest.fixture
def inventory(manager):
    return Inventory(manager)


@pytest.fixture
def work(plant, technician):
    return plant.add_intervention(technician)


def push_for_error_code(device, entry):
    error = device.push_one(entry)["error"]
    return error and error["code"]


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


class TestLowStock:
    @pytest.fixture(autouse=True)
    def _stock_five_with_a_minimum_of_three(self, inventory):
        inventory.record("receipt", 5)
        inventory.set_minimum(3)

    def test_reaching_the_minimum_notifies_nobody(self, inventory):
        inventory.record("issue", -2)

        assert inventory.list_notifications("low_stock") == []

    def test_falling_twice_notifies_once(self, inventory):
        inventory.record("issue", -3)
        inventory.record("issue", -1)

        [notification] = inventory.list_notifications("low_stock")
        assert (notification["refType"], notification["refId"]) == ("items", inventory.item["id"])

    def test_each_crossing_notifies(self, inventory):
        inventory.record("issue", -3)
        inventory.record("receipt", 4)
        inventory.record("issue", -4)

        assert len(inventory.list_notifications("low_stock")) == 2

    def test_raising_the_minimum_above_the_quantity_notifies(self, inventory):
        inventory.set_minimum(6)

        assert len(inventory.list_notifications("low_stock")) == 1

    def test_technician_is_not_notified(self, inventory, technician):
        technician.push_accepted(inventory.build_move("issue", -3))

        assert technician.pull_list("notifications") == []


class TestRecount:
    @pytest.fixture
    def second_issue(self, inventory, technician, north_technician):
        """The issue of the last part by a second offline phone, not pushed yet."""
        inventory.record("receipt", 1, "08:00")
        north_technician.push_accepted(inventory.build_move("issue", -1, "09:00"))
        return inventory.build_move("issue", -1, "09:30")

    def test_second_issue_of_the_last_part_is_rejected(self, technician, second_issue):
        assert push_for_error_code(technician, second_issue) == "insufficient_stock"

    def test_rejected_issue_asks_managers_to_recount(self, inventory, technician, second_issue):
        technician.push(second_issue)
        technician.push(second_issue)

        assert len(inventory.list_notifications("recount")) == 1
        assert inventory.get_stock()["needsRecount"]

    def test_count_ends_the_request(self, inventory, technician, second_issue):
        technician.push(second_issue)

        inventory.record("count", 0, "10:00")

        assert not inventory.get_stock()["needsRecount"]

    def test_issue_is_accepted_after_the_recount(self, inventory, technician, second_issue):
        technician.push(second_issue)
        inventory.record("count", 0, "10:00")

        technician.create("stockMoves", **second_issue["payload"])

        assert inventory.get_stock()["qty"] == 0

    def test_result_below_zero_asks_managers_to_recount(self, inventory):
        inventory.record("receipt", 5, "08:00")
        inventory.record("issue", -2, "10:00")

        inventory.record("count", 1, "09:00")

        assert len(inventory.list_notifications("recount")) == 1


class TestPartsOfWork:
    @pytest.fixture
    def issue(self, inventory, work):
        inventory.record("receipt", 5, "08:00")
        return inventory.build_move("issue", -2, interventionId=work["id"])

    def test_unused_part_returns_to_stock(self, inventory, technician, work, issue):
        technician.push_accepted(issue)

        technician.push_accepted(inventory.build_move("return", 1, interventionId=work["id"]))

        assert inventory.get_stock()["qty"] == 4

    def test_return_cannot_exceed_what_was_issued(self, inventory, technician, work, issue):
        technician.push_accepted(issue)
        entry = inventory.build_move("return", 3, interventionId=work["id"])

        assert push_for_error_code(technician, entry) == "excessive_return"

    def test_other_technician_cannot_issue_to_it(self, north_technician, issue):
        assert push_for_error_code(north_technician, issue) == "forbidden"

    @pytest.mark.parametrize("override", [{"status": "cancelled"}, {"assigneeIds": []}])
    def test_parts_arrive_when_a_completion_is_overridden(
        self, inventory, technician, work, issue, override
    ):
        started_work = technician.update("interventions", work, status="in_progress", report="Done")
        inventory.manager.update("interventions", started_work, **override)

        results = technician.push(issue, build_update("interventions", started_work, status="done"))

        assert [result["status"] for result in results] == ["ok", "conflict"]
        assert inventory.get_stock()["qty"] == 3

    def test_validated_work_takes_no_parts(self, manager, technician, work, issue):
        work = technician.update("interventions", work, status="in_progress", report="Done")
        work = technician.update("interventions", work, status="done")
        manager.update("interventions", work, status="validated")

        assert push_for_error_code(technician, issue) == "work_locked"


class TestRights:
    @pytest.fixture
    def entries(self, inventory):
        inventory.record("receipt", 5, "08:00")
        return {
            "count": inventory.build_move("count", 4),
            "issue": inventory.build_move("issue", -1),
            "receipt": inventory.build_move("receipt", 1),
            "transfer": inventory.build_move("transfer", -1, toStoreId=inventory.van["id"]),
            "create item": build_create("items", name="Belt"),
            "edit item": build_update("items", inventory.item, name="Gasket"),
            "create store": build_create("stores", name="Annex"),
            "delete store": build_delete("stores", inventory.manager.create("stores", name="Old")),
            "set minimum": build_update("stocks", inventory.get_stock(), minQty=1),
        }

    def list_accepted(self, device, entries):
        results = device.push(*entries.values())
        return [name for name, result in zip(entries, results, strict=True) if not result["error"]]

    def grant_module(self, manager, technician, right):
        until = (get_current_time() + timedelta(days=1)).isoformat()
        manager.create(
            "accessGrants", toUserId=technician.user_id, scope="inventory", right=right, until=until
        )

    def test_technician_only_counts_and_issues(self, technician, entries):
        assert self.list_accepted(technician, entries) == ["count", "issue"]

    def test_view_grant_adds_no_right(self, manager, technician, entries):
        self.grant_module(manager, technician, "view")

        assert self.list_accepted(technician, entries) == ["count", "issue"]

    def test_use_grant_allows_everything(self, manager, technician, entries):
        self.grant_module(manager, technician, "use")

        assert self.list_accepted(technician, entries) == list(entries)

    def test_technician_limited_to_a_site_sees_the_inventory(self, inventory, north_technician):
        inventory.record("receipt", 5)

        records = north_technician.pull()

        assert [len(records[name]) for name in COLLECTION_NAMES] == [1, 2, 1, 1]

    def test_disabled_module_is_neither_sent_nor_written(self, manager, technician, entries):
        [organisation] = manager.pull_list("organisations")
        manager.update("organisations", organisation, enabledModules=["equipment"])

        assert not any(technician.pull()[name] for name in COLLECTION_NAMES)
        assert push_for_error_code(technician, entries["count"]) == "module_disabled"
