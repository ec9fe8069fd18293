from uuid import uuid4

import pytest

from rivetlog.commercial.schemas import TradeLine
from rivetlog.commercial.trade_rules import can_change_status, compute_total
from tests.commercial.support import add_trade, build_line, build_trade, get_error_code, load_cases
from tests.support import build_delete, build_update


@pytest.mark.parametrize("case", load_cases("money"), ids=lambda case: case["name"])
def test_total(case):
    lines = [TradeLine.model_validate(line) for line in case["lines"]]

    assert float(compute_total(lines)) == case["total"]


@pytest.mark.parametrize(("collection", "flow"), load_cases("trade-status").items())
def test_status_flow(collection, flow):
    actual_flow = {
        status: {target for target in flow if can_change_status(collection, status, target)}
        for status in flow
    }

    assert actual_flow == {status: set(targets) for status, targets in flow.items()}


def test_the_server_ignores_the_number_total_and_received_quantity_of_a_payload(manager, customer):
    lines = [build_line(2, 10.5, receivedQty=2), build_line(1, 3)]

    quote = add_trade(manager, "quotes", customer, lines=lines, number="X-1", total=1)

    assert (quote["number"], quote["total"]) == ("QUO-1001", 24)
    assert [line["receivedQty"] for line in quote["lines"]] == [0, 0]


def test_an_edit_recomputes_the_total(manager, customer):
    quote = add_trade(manager, "quotes", customer)

    assert manager.update("quotes", quote, lines=[build_line(2.5, 4.05)])["total"] == 10.13


def test_customer_invoices_have_a_series_without_gaps(manager, customer, supplier):
    first = add_trade(manager, "invoices", customer)
    bill = add_trade(manager, "invoices", supplier, "supplier")
    manager.push_one(build_trade("invoices", customer, lines=[build_line(10**10, 10**10)]))
    second = add_trade(manager, "invoices", customer)

    assert [row["number"] for row in (first, bill, second)] == ["INV-1001", "BILL-1001", "INV-1002"]


@pytest.mark.parametrize(
    "payload",
    [
        {"lines": [build_line(qty=0)]},
        {"lines": [build_line(unit_price=-0.01)]},
        {"lines": [build_line(10**6, 10**5)]},
        {"lines": [build_line()] * 2},
        {"receivedLineIds": [str(uuid4())]},
    ],
    ids=["zero qty", "negative price", "overflowing total", "repeated line id", "order field"],
)
def test_invalid_quotes_are_rejected(manager, customer, payload):
    result = manager.push_one(build_trade("quotes", customer, **payload))

    assert get_error_code(result) == "invalid_payload"


def test_the_party_must_be_of_the_stated_type(manager, supplier):
    result = manager.push_one(build_trade("quotes", supplier, "customer"))

    assert get_error_code(result) == "missing_parent"


def test_a_status_cannot_be_skipped(manager, customer):
    result = manager.push_one(build_trade("invoices", customer, status="paid"))

    assert get_error_code(result) == "invalid_transition"


def test_a_draft_without_lines_cannot_be_sent(manager, customer):
    quote = add_trade(manager, "quotes", customer, lines=[])

    result = manager.push_one(build_update("quotes", quote, status="sent"))

    assert get_error_code(result) == "lines_required"


def test_an_edit_that_arrives_after_sending_loses(manager, colleague, customer):
    draft = add_trade(manager, "quotes", customer)
    manager.update("quotes", draft, status="sent")

    result = colleague.push_one(build_update("quotes", draft, lines=[build_line(9)], title="New"))

    assert (result["status"], result["conflictFields"]) == ("conflict", ["lines", "title"])
    assert (result["record"]["total"], result["record"]["title"]) == (10, "")


@pytest.mark.parametrize(
    ("changes", "expected_outcome"),
    [({"lines": [build_line(9)]}, ("conflict", "draft")), ({"title": "New"}, ("ok", "sent"))],
    ids=["lines", "title"],
)
def test_sending_loses_only_to_an_unseen_change_of_the_terms(
    manager, colleague, customer, changes, expected_outcome
):
    draft = add_trade(manager, "quotes", customer)
    colleague.update("quotes", draft, **changes)

    result = manager.push_one(build_update("quotes", draft, status="sent"))

    assert (result["status"], result["record"]["status"]) == expected_outcome


def test_a_draft_edited_then_sent_offline_is_sent(manager, customer):
    draft = add_trade(manager, "quotes", customer)

    _, result = manager.push(
        build_update("quotes", draft, lines=[build_line(9)]),
        build_update("quotes", draft, status="sent"),
    )

    assert (result["record"]["status"], result["record"]["total"]) == ("sent", 90)


def test_a_sent_record_can_still_be_linked_to_a_job(plant, manager, supplier):
    order = add_trade(manager, "orders", supplier, "supplier", ["sent"])
    work_id = plant.add_intervention()["id"]

    assert manager.update("orders", order, interventionId=work_id)["interventionId"] == work_id


def test_a_party_with_records_is_not_deleted(manager, customer):
    add_trade(manager, "quotes", customer)

    result = manager.push_one(build_delete("customers", customer))

    assert (result["status"], result["record"]["deleted"]) == ("conflict", False)


class TestConversion:
    @pytest.fixture
    def quote(self, manager, customer):
        return add_trade(manager, "quotes", customer, statuses=["sent", "accepted"])

    def test_two_devices_that_derive_one_id_make_one_invoice(
        self, manager, colleague, customer, quote
    ):
        entry = build_trade("invoices", customer, quoteId=quote["id"])
        manager.push_accepted(entry)

        invoice = colleague.push_accepted(entry | {"id": str(uuid4())})

        assert manager.pull_list("invoices") == [invoice]

    def test_a_second_invoice_is_rejected(self, manager, customer, quote):
        add_trade(manager, "invoices", customer, quoteId=quote["id"])

        result = manager.push_one(build_trade("invoices", customer, quoteId=quote["id"]))

        assert get_error_code(result) == "already_invoiced"

    def test_a_cancelled_invoice_can_be_replaced(self, manager, customer, quote):
        add_trade(manager, "invoices", customer, statuses=["cancelled"], quoteId=quote["id"])

        assert add_trade(manager, "invoices", customer, quoteId=quote["id"])["number"] == "INV-1002"

    def test_a_quote_that_is_not_accepted_cannot_be_invoiced(self, manager, customer):
        quote = add_trade(manager, "quotes", customer, statuses=["sent"])

        result = manager.push_one(build_trade("invoices", customer, quoteId=quote["id"]))

        assert get_error_code(result) == "quote_not_accepted"
