from uuid import uuid4

import pytest

from tests.commercial.support import (
    add_grant,
    add_trade,
    build_line,
    disable_module,
    get_error_code,
)
from tests.support import build_create, build_update


@pytest.fixture
def order(manager, supplier):
    """Ten bearings and their delivery."""
    item = manager.create("items", name="Bearing")
    lines = [build_line(10, itemId=item["id"]), build_line(description="Delivery")]
    return add_trade(manager, "orders", supplier, "supplier", ["sent"], lines=lines)


@pytest.fixture
def build_receipt(manager, order):
    line = order["lines"][0]
    fields = {
        "kind": "receipt",
        "itemId": line["itemId"],
        "storeId": manager.create("stores", name="Main")["id"],
        "orderId": order["id"],
        "orderLineId": line["id"],
        "at": "2026-03-05T09:00:00Z",
    }
    return lambda qty, **payload: build_create("stockMoves", qty=qty, **fields | payload)


def read_quantities(device):
    """Return the stock, and the quantity received on the order's first line."""
    [order] = device.pull_list("orders")
    return sum(row["qty"] for row in device.pull_list("stocks")), order["lines"][0]["receivedQty"]


def test_partial_receipts_add_up(manager, build_receipt):
    manager.push(build_receipt(0.1), build_receipt(0.2), build_receipt(9.7))

    assert read_quantities(manager) == (10, 10)


def test_a_replayed_receipt_adds_stock_once(manager, build_receipt):
    entry = build_receipt(4)
    manager.push_accepted(entry)

    manager.push_accepted(entry)

    assert read_quantities(manager) == (4, 4)


def test_two_devices_that_derive_one_id_add_stock_once(manager, colleague, build_receipt):
    entry = build_receipt(4)
    manager.push_accepted(entry)

    colleague.push_accepted(entry | {"id": str(uuid4())})

    assert read_quantities(manager) == (4, 4)


def list_duplicate_labels(device):
    notifications = device.pull_list("notifications")
    return [row["label"] for row in notifications if row["kind"] == "duplicate_receipt"]


def test_whoever_repeats_a_delivery_is_told_once(manager, colleague, build_receipt):
    entries = [build_receipt(4), build_receipt(2)]
    manager.push(*entries)

    colleague.push(*(entry | {"id": str(uuid4())} for entry in entries))

    assert (list_duplicate_labels(manager), list_duplicate_labels(colleague)) == ([], ["PO-1001"])


def test_a_replay_is_not_reported_as_a_repeated_delivery(manager, build_receipt):
    entry = build_receipt(4)
    manager.push_accepted(entry)

    manager.push_accepted(entry)

    assert list_duplicate_labels(manager) == []


def test_a_repeated_delivery_does_not_name_a_hidden_order(manager, technician, build_receipt):
    entry = build_receipt(4)
    manager.push_accepted(entry)

    technician.push_one(entry | {"id": str(uuid4())})

    assert list_duplicate_labels(technician) == []


def test_an_item_is_not_received_without_a_stock_move(manager, order):
    entry = build_update("orders", order, receivedLineIds=[order["lines"][0]["id"]])

    assert get_error_code(manager.push_one(entry)) == "receipt_requires_store"


def test_an_item_is_received_like_a_service_while_inventory_is_off(manager, order):
    disable_module(manager, "inventory")

    record = manager.update("orders", order, receivedLineIds=[order["lines"][0]["id"]])

    assert [line["receivedQty"] for line in record["lines"]] == [10, 0]


def test_a_receipt_beyond_the_outstanding_quantity_adds_nothing(manager, colleague, build_receipt):
    manager.push_accepted(build_receipt(4))

    results = colleague.push(build_receipt(10), build_receipt(6))

    assert [get_error_code(result) for result in results] == ["excessive_receipt", None]
    assert read_quantities(manager) == (10, 10)


def test_a_cancelled_order_receives_nothing(manager, order, build_receipt):
    manager.update("orders", order, status="cancelled")

    assert get_error_code(manager.push_one(build_receipt(1))) == "order_not_open"
    assert read_quantities(manager) == (0, 0)


@pytest.mark.parametrize(
    "payload", [{"orderLineId": str(uuid4())}, {"orderLineId": None}, {"kind": "count"}]
)
def test_a_move_that_matches_no_line_is_rejected(manager, build_receipt, payload):
    assert get_error_code(manager.push_one(build_receipt(1, **payload))) == "invalid_payload"


def test_a_receipt_must_be_of_the_ordered_item(manager, build_receipt):
    entry = build_receipt(1, itemId=manager.create("items", name="Belt")["id"])

    assert get_error_code(manager.push_one(entry)) == "invalid_payload"


def test_two_devices_mark_a_service_received_without_a_conflict(manager, colleague, order):
    line_ids = [order["lines"][1]["id"]]
    manager.update("orders", order, receivedLineIds=line_ids)

    record = colleague.update("orders", order, receivedLineIds=line_ids)

    assert [line["receivedQty"] for line in record["lines"]] == [0, 1]


def test_a_status_change_made_before_a_receipt_still_applies(manager, order, build_receipt):
    manager.push_accepted(build_receipt(4))

    result = manager.push_one(build_update("orders", order, status="accepted"))

    assert (result["status"], read_quantities(manager)) == ("ok", (4, 4))


@pytest.mark.parametrize(
    ("scope", "expected_code"), [("purchasing", None), ("inventory", "forbidden")]
)
def test_receiving_needs_the_right_on_the_order(
    manager, technician, build_receipt, scope, expected_code
):
    add_grant(manager, technician, scope, "use")

    assert get_error_code(technician.push_one(build_receipt(1))) == expected_code
