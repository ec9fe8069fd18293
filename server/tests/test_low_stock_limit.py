"""The limit on the low-stock notifications of an import or a stocktake."""

import pytest

from rivetlog.inventory.stock import BULK_NOTIFICATION_LIMIT
from tests.support import build_create


@pytest.fixture
def unreported_stock(manager):
    """The last of several stocks that a manager counted below their minimum, one over the limit."""
    store = manager.create("stores", name="Main store")
    for index in range(BULK_NOTIFICATION_LIMIT + 1):
        item = manager.create("items", name=f"Seal {index}")
        stock_fields = {"itemId": item["id"], "storeId": store["id"]}
        manager.create("stocks", minQty=5, **stock_fields)
        manager.create("stockMoves", kind="count", qty=2, at="2026-01-12T08:00:00Z", **stock_fields)
    return stock_fields


def build_move(stock_fields, kind, qty):
    return build_create("stockMoves", kind=kind, qty=qty, at="2026-01-12T09:00:00Z", **stock_fields)


def list_notified_item_ids(manager):
    return [notification["refId"] for notification in manager.pull_list("notifications")]


def test_counts_by_a_manager_notify_up_to_the_limit(manager, unreported_stock):
    assert len(list_notified_item_ids(manager)) == BULK_NOTIFICATION_LIMIT


def test_an_unreported_stock_notifies_at_its_next_issue(manager, unreported_stock):
    manager.push_accepted(build_move(unreported_stock, "issue", -1))

    assert unreported_stock["itemId"] in list_notified_item_ids(manager)


def test_a_count_by_a_technician_is_not_limited(manager, technician, unreported_stock):
    technician.push_accepted(build_move(unreported_stock, "count", 1))

    assert unreported_stock["itemId"] in list_notified_item_ids(manager)
