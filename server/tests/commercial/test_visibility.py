"""What each module switch and each kind of grant opens."""

import json
from uuid import UUID

import pytest

from rivetlog.commercial.collection import COLLECTIONS
from rivetlog.commercial.prices import derive_price_id
from tests.commercial.support import (
    add_grant,
    add_trade,
    build_attachment,
    build_contract,
    build_trade,
    disable_module,
    get_error_code,
)
from tests.support import build_create, build_entry, build_update

COLLECTION_NAMES = {collection.name for collection in COLLECTIONS}
CUSTOMER_SIDE = {"customer", "other customer", "quote", "other quote", "quote file"}
SUPPLIER_SIDE = {"supplier", "order", "order file"}
CONTRACTS = {"customer contract", "supplier contract"}
PRICES = {"item price", "rate"}
EVERYTHING = CUSTOMER_SIDE | SUPPLIER_SIDE | CONTRACTS | PRICES


def add_price(manager, collection, owner_id, **payload):
    doc_id = str(derive_price_id(UUID(owner_id)))
    return manager.push_accepted(build_entry(collection, doc_id, payload))


@pytest.fixture
def records(plant, manager, customer, supplier):
    other_customer = manager.create("customers", name="Brewery")
    item_id = manager.create("items", name="Bearing")["id"]
    quote = add_trade(manager, "quotes", customer)
    order = add_trade(manager, "orders", supplier, "supplier")
    return {
        "customer": customer,
        "other customer": other_customer,
        "supplier": supplier,
        "quote": quote,
        "other quote": add_trade(manager, "quotes", other_customer),
        "order": order,
        "quote file": manager.push_accepted(build_attachment("quotes", quote)),
        "order file": manager.push_accepted(build_attachment("orders", order)),
        "customer contract": manager.push_accepted(build_contract(customer, "customer")),
        "supplier contract": manager.push_accepted(build_contract(supplier)),
        "item price": add_price(manager, "itemPrices", item_id, itemId=item_id, cost=7341.25),
        "rate": add_price(manager, "hourlyRates", str(plant.organisation_id), cost=7341.25),
    }


def list_visible_names(device, records):
    pulled = device.pull()
    ids = {record_id for name in COLLECTION_NAMES for record_id in pulled[name]}
    return {name for name, record in records.items() if record["id"] in ids}


def test_no_pull_of_a_technician_mentions_a_commercial_record(plant, manager, technician, records):
    work = plant.add_intervention(technician)
    pages = [technician.pull_page()]
    manager.update("interventions", work, customerId=records["customer"]["id"])
    manager.update("orders", records["order"], interventionId=work["id"], status="sent")
    manager.update("customers", records["customer"], contact="Claire")
    manager.update("itemPrices", records["item price"], salePrice=7341.25)
    manager.push_accepted(build_attachment("orders", records["order"]))

    pages.append(technician.pull_page())

    named_collections = {name for page in pages for name in page["changes"] | page["removedIds"]}
    assert "activities" in named_collections
    assert named_collections.isdisjoint(COLLECTION_NAMES)
    secrets = ["Dairy", "Claire", "Bearings Ltd", "7341.25", "PO-1001", records["order"]["id"]]
    assert [secret for secret in secrets if secret in json.dumps(pages)] == []


def test_a_push_reply_does_not_reveal_a_record_to_a_technician(technician, records):
    entry = build_entry("quotes", records["quote"]["id"], {})

    assert technician.push_one(entry)["record"] is None


@pytest.mark.parametrize(
    ("module", "hidden_names"),
    [
        ("sales", CUSTOMER_SIDE | {"customer contract"}),
        ("purchasing", SUPPLIER_SIDE | {"supplier contract"}),
        ("contracts", CONTRACTS),
        ("inventory", {"item price"}),
    ],
)
def test_a_disabled_module_hides_its_records(manager, records, module, hidden_names):
    assert list_visible_names(manager, records) == EVERYTHING

    disable_module(manager, module)

    assert list_visible_names(manager, records) == EVERYTHING - hidden_names


def test_a_disabled_module_refuses_writes_to_its_side(manager, customer, supplier):
    quote = add_trade(manager, "quotes", customer)
    disable_module(manager, "sales")

    results = manager.push(
        build_trade("quotes", customer),
        build_update("quotes", quote, title="New"),
        build_contract(customer, "customer"),
        build_trade("quotes", supplier, "supplier"),
    )

    assert [get_error_code(result) for result in results] == ["module_disabled"] * 3 + [None]


@pytest.mark.parametrize(
    ("scope", "expected_names"),
    [
        ("sales", CUSTOMER_SIDE | {"item price"}),
        ("purchasing", SUPPLIER_SIDE | {"item price"}),
        ("contracts", CONTRACTS | {"customer", "other customer", "supplier"}),
        ("indicators", set()),
        ("documents", set()),
        ("customer", {"customer", "quote", "quote file", "customer contract"}),
        ("quote", {"customer", "quote", "quote file"}),
        ("supplier contract", {"supplier", "supplier contract"}),
    ],
)
def test_a_grant_opens_its_scope_until_it_ends(manager, technician, records, scope, expected_names):
    technician.pull()
    grant = add_grant(manager, technician, records[scope]["id"] if scope in records else scope)
    assert list_visible_names(technician, records) == expected_names

    manager.update("accessGrants", grant, isEnded=True)

    assert list_visible_names(technician, records) == set()


def test_a_quote_that_changes_party_leaves_the_view_of_the_first(manager, technician, records):
    add_grant(manager, technician, records["customer"]["id"])
    technician.pull()

    manager.update("quotes", records["quote"], partyId=records["other customer"]["id"])

    assert list_visible_names(technician, records) == {"customer", "customer contract"}


def test_a_granted_quote_that_changes_party_brings_the_new_one(manager, technician, records):
    add_grant(manager, technician, records["quote"]["id"])
    technician.pull()

    manager.update("quotes", records["quote"], partyId=records["other customer"]["id"])

    assert list_visible_names(technician, records) == {"other customer", "quote", "quote file"}


@pytest.mark.parametrize(
    ("scope", "right", "expected_actions"),
    [
        ("sales", "view", set()),
        ("sales", "use", {"edit quote", "attach", "add quote", "add customer", "set customer"}),
        ("customer", "use", {"edit quote", "attach", "add quote", "set customer"}),
        ("quote", "use", {"edit quote", "attach"}),
        ("purchasing", "use", {"add order"}),
    ],
)
def test_a_grant_allows_only_its_writes(plant, technician, records, scope, right, expected_actions):
    add_grant(plant.manager, technician, records[scope]["id"] if scope in records else scope, right)
    work = plant.add_intervention()
    entries = {
        "edit quote": build_update("quotes", records["quote"], title="New"),
        "attach": build_attachment("quotes", records["quote"]),
        "add quote": build_trade("quotes", records["customer"]),
        "add customer": build_create("customers", name="Bakery"),
        "set customer": build_update("interventions", work, customerId=records["customer"]["id"]),
        "add order": build_trade("orders", records["supplier"], "supplier"),
        "set price": build_update("itemPrices", records["item price"], cost=1),
    }

    results = dict(zip(entries, technician.push(*entries.values()), strict=True))

    assert {name for name in results if results[name]["status"] == "ok"} == expected_actions


def test_an_assignee_cannot_clear_the_customer(plant, technician, customer):
    work = plant.add_intervention(technician, customerId=customer["id"])

    result = technician.push_one(build_update("interventions", work, customerId=None))

    assert get_error_code(result) == "forbidden"


def test_a_technician_cannot_pass_on_a_commercial_module(plant, technician):
    grant = {"scope": "sales", "right": "view", "until": "2999-01-01T00:00:00Z"}
    entry = build_create("accessGrants", toUserId=plant.add_device().user_id, **grant)

    assert get_error_code(technician.push_one(entry)) == "forbidden"


@pytest.mark.parametrize(
    ("held_scopes", "expected_code"),
    [
        (["quote"], "forbidden"),
        (["customer contract"], "forbidden"),
        (["contracts"], "forbidden"),
        (["sales"], "forbidden"),
        (["sales", "contracts"], None),
        (["customer"], None),
    ],
)
def test_passing_on_a_customer_needs_all_of_its_records(
    plant, technician, records, held_scopes, expected_code
):
    for scope in held_scopes:
        add_grant(plant.manager, technician, records[scope]["id"] if scope in records else scope)
    grant = {"scope": records["customer"]["id"], "right": "view", "until": "2998-01-01T00:00:00Z"}
    entry = build_create("accessGrants", toUserId=plant.add_device().user_id, **grant)

    assert get_error_code(technician.push_one(entry)) == expected_code


def test_a_price_needs_its_derived_id(manager):
    entry = build_create("itemPrices", itemId=manager.create("items", name="Belt")["id"])

    assert get_error_code(manager.push_one(entry)) == "invalid_payload"
