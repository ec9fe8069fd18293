"""Pushes generated entries to every writable collection of the registry."""

from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic.alias_generators import to_camel

from rivetlog.jobs import PERIODIC_JOBS
from rivetlog.organisations.modules import ALL_MODULES
from rivetlog.registry import COLLECTIONS
from rivetlog.sync.registry import get_collection
from tests.fuzzing.strategies import build_change_strategy, hostile_values, list_edge_changes
from tests.fuzzing.support import check_contract, limit_examples
from tests.support import build_create, build_delete, build_update
from tests.test_rights import PAYLOADS

WRITABLE_COLLECTIONS = [collection for collection in COLLECTIONS if collection.fields_schema]
ENTRY_COUNT = 8
HEADER_NAMES = [
    "collection",
    "docId",
    "op",
    "baseRev",
    "payload",
    "baseValues",
    "editedAt",
    "other",
]


@pytest.fixture(autouse=True)
def _enable_every_module(own):
    """An earlier test's edit of the organisation may have disabled some."""
    [organisation] = own.manager.pull_list("organisations")
    if set(organisation["enabledModules"]) != set(ALL_MODULES):
        own.manager.update("organisations", organisation, enabledModules=list(ALL_MODULES))


def build_id_chooser(collection, own, foreign):
    """Mostly name a record of the expected collection, of either organisation."""

    def choose_ids(field_name):
        target_names = [
            get_collection(reference.target).name
            for reference in collection.references
            if to_camel(reference.column.key) == field_name
        ] or list(own.records)
        own_ids = [own.records[name]["id"] for name in target_names]
        foreign_ids = [foreign.records[name]["id"] for name in target_names]
        return st.sampled_from(own_ids * 4 + foreign_ids) | st.sampled_from(
            [*own_ids, own.records["locations"]["id"], str(uuid4())]
        )

    return choose_ids


def build_valid_payload(collection, own):
    if collection.name not in PAYLOADS:
        return own.records[collection.name]
    build_payload, _ = PAYLOADS[collection.name]
    return build_payload({name: record["id"] for name, record in own.records.items()})


def push_checked(device, entries):
    response = device.client.post("/sync/push", json={"entries": entries})

    assert response.status_code == 200, response.json
    check_contract("PushResponse", response.json)
    results = response.json["results"]
    failed_entries = [
        entry
        for entry, result in zip(entries, results, strict=True)
        if result["error"] and result["error"]["code"] == "internal_error"
    ]
    assert failed_entries == []
    return results


def run_jobs(app):
    """A stored value must not break a job either."""
    for job in PERIODIC_JOBS:
        with app.app_context():
            job()


def draw_edits(data, collection, record, changes):
    edits = []
    for _ in range(ENTRY_COUNT):
        entry = build_update(collection.name, record)
        entry["payload"] = data.draw(changes)
        entry["baseValues"] = data.draw(st.just(record) | changes.map(lambda base: record | base))
        entry["editedAt"] = data.draw(
            st.sampled_from([None, "1900-01-01T00:00:00Z", "2999-12-31T23:59:59Z"])
        )
        edits.append(entry)
    return edits


@pytest.mark.parametrize("collection", WRITABLE_COLLECTIONS, ids=lambda item: item.name)
def test_another_organisations_record_is_neither_changed_nor_shown(collection, own, foreign):
    record = foreign.records[collection.name]
    payload = build_valid_payload(collection, own)
    foreign.manager.pull()

    results = push_checked(
        own.manager,
        [
            build_create(collection.name, **payload) | {"docId": record["id"]},
            build_update(collection.name, record, **payload),
            build_delete(collection.name, record),
        ],
    )

    assert [(result["status"], result["record"]) for result in results] == [("rejected", None)] * 3
    assert foreign.manager.pull_page()["changes"] == {}


def check_stored_values(own):
    check_contract("PullResponse", own.manager.pull_page())
    check_contract("PullResponse", own.technician.pull_page())
    run_jobs(own.manager.client.application)


@pytest.mark.parametrize("collection", WRITABLE_COLLECTIONS, ids=lambda item: item.name)
def test_every_edge_value_is_applied_or_rejected_with_a_reason(collection, own):
    changes = list_edge_changes(collection)
    record = own.records[collection.name]
    creates = [
        build_create(collection.name, **build_valid_payload(collection, own) | change)
        for change in changes
    ]

    if not any(result["record"] for result in push_checked(own.manager, creates)):
        # The collection's ids are derived, or only the server creates its records.
        for change in changes:
            [result] = push_checked(own.manager, [build_update(collection.name, record, **change)])
            record = result["record"] or record

    check_stored_values(own)


@pytest.mark.parametrize("collection", WRITABLE_COLLECTIONS, ids=lambda item: item.name)
def test_a_generated_entry_is_applied_or_rejected_with_a_reason(collection, own, foreign):
    changes = build_change_strategy(collection, build_id_chooser(collection, own, foreign))

    @limit_examples(2)
    @given(st.data(), st.sampled_from(["manager", "manager", "technician"]))
    def push_generated_entries(data, role):
        device = getattr(own, role)
        creates = [build_create(collection.name) for _ in range(ENTRY_COUNT)]
        for index, entry in enumerate(creates):
            change = data.draw(changes) if index else {}
            entry["payload"] = build_valid_payload(collection, own) | change
        new_record = push_checked(device, creates)[0]["record"]

        record = new_record or own.records[collection.name]
        push_checked(device, draw_edits(data, collection, record, changes))
        if new_record:
            push_checked(device, [build_delete(collection.name, new_record)])

    push_generated_entries()

    check_stored_values(own)


@limit_examples(20)
@given(st.lists(st.tuples(st.sampled_from(HEADER_NAMES), hostile_values), min_size=5, max_size=5))
def test_an_invalid_header_affects_only_its_entry(foreign, overrides):
    entries = [build_create("items", name="Belt") | {name: value} for name, value in overrides]

    results = push_checked(foreign.manager, [*entries, build_create("items", name="Belt")])

    assert results[-1]["status"] == "ok"
