import pytest

from tests.inventory.support import push_for_error_code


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
