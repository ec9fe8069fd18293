from datetime import timedelta

import pytest

from rivetlog.clock import get_current_time
from tests.inventory.support import push_for_error_code
from tests.support import build_create, build_delete, build_update

COLLECTION_NAMES = ("items", "stores", "stocks", "stockMoves")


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
