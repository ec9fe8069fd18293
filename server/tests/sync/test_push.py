from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import select, text

from rivetlog.database import db
from rivetlog.locations.collection import Locations
from rivetlog.sync.models import HistoryEntry
from rivetlog.sync.protocol import MAX_PUSH_ENTRY_COUNT
from tests.support import Plant, build_create, build_delete, build_entry, build_update


def list_statuses(results):
    return [result["status"] for result in results]


def list_location_names(device):
    return sorted(location["name"] for location in device.pull_list("locations"))


def test_a_replay_is_not_applied_again(plant, manager):
    rename = build_update("locations", plant.north_site, name="First")
    manager.update("locations", manager.push_accepted(rename), name="North")

    result = manager.push_one(rename)

    assert (result["status"], result["record"]["name"]) == ("ok", "North")


def test_a_replay_repeats_the_stored_conflict(plant, manager):
    renamed = manager.update("locations", plant.north_site, name="Theirs")
    stale_edit = build_update("locations", plant.north_site, name="Mine")
    manager.push(stale_edit)
    manager.update("locations", renamed, name="North")

    assert manager.push_one(stale_edit)["conflictFields"] == ["name"]


def test_concurrent_copies_of_an_entry_apply_once(plant, manager):
    entry = build_create("interventions", title="Leak", equipmentId=plant.north_pump["id"])

    with ThreadPoolExecutor(4) as executor:
        results = list(executor.map(manager.push_one, [entry] * 4))

    assert {(result["status"], result["record"]["rev"]) for result in results} == {("ok", 1)}


@pytest.mark.parametrize(
    ("bad_entry", "expected_code"),
    [
        (build_create("locations", name=""), "invalid_payload"),
        (build_create("locations", name="a\x00b"), "invalid_payload"),
        (build_create("locations", name="\ud800"), "invalid_payload"),
        (build_create("locations", name="Yard", lat=float("nan")), "invalid_payload"),
        (build_create("locations", name="Yard", parentId=str(uuid4())), "missing_parent"),
        (build_create("unknown", name="Yard"), "invalid_payload"),
        (build_create("activities"), "invalid_payload"),
        (build_entry("locations", "not a uuid", {"name": "Yard"}), "invalid_payload"),
        (build_entry("locations", str(uuid4()), {"name": "Yard"}, base_rev=3), "record_missing"),
    ],
    ids=[
        "empty text",
        "NUL",
        "lone surrogate",
        "NaN",
        "missing parent",
        "unknown collection",
        "read-only collection",
        "malformed docId",
        "edit of a missing record",
    ],
)
def test_a_bad_entry_is_rejected_alone(manager, bad_entry, expected_code):
    before, after = build_create("locations", name="A"), build_create("locations", name="B")

    results = manager.push(before, bad_entry, after)

    assert list_statuses(results) == ["ok", "rejected", "ok"]
    assert results[1]["error"]["code"] == expected_code


def test_an_unexpected_exception_rolls_back_only_its_entry(manager, monkeypatch):
    def fail_after_storing(self, write):
        if write.record.name == "Fault":
            raise ZeroDivisionError

    monkeypatch.setattr(Locations, "apply_effects", fail_after_storing)

    results = manager.push(
        build_create("locations", name="Fault"), build_create("locations", name="Yard")
    )

    assert results[0]["error"]["code"] == "internal_error"
    assert list_location_names(manager) == ["North", "South", "Yard"]


def test_an_exception_in_a_rejection_observer_blocks_no_other_entry(manager, monkeypatch):
    def run_failing_query(self, transaction, entry, error):
        db.session.execute(text("SELECT 1 / 0"))

    monkeypatch.setattr(Locations, "observe_rejection", run_failing_query)

    results = manager.push(
        build_create("locations", name=""), build_create("locations", name="Yard")
    )

    assert list_statuses(results) == ["rejected", "ok"]


def test_a_transient_database_error_leaves_the_entry_retriable(manager, monkeypatch):
    def exceed_timeout(self, write):
        db.session.execute(text("SET LOCAL statement_timeout = 1"))
        db.session.execute(text("SELECT pg_sleep(5)"))

    entry = build_create("locations", name="Yard")
    with monkeypatch.context() as patch:
        patch.setattr(Locations, "apply_effects", exceed_timeout)
        response = manager.client.post("/sync/push", json={"entries": [entry]})

    assert response.status_code == 503
    assert manager.push_one(entry)["record"]["name"] == "Yard"


@pytest.mark.parametrize(
    "body",
    [
        {},
        {"entries": [{"collection": "locations"}]},
        {"entries": [], "cursor": "malformed"},
        {"entries": [{"id": str(uuid4())}] * (MAX_PUSH_ENTRY_COUNT + 1)},
    ],
    ids=["no entries", "entry without id", "malformed cursor", "too many entries"],
)
def test_a_malformed_request_is_a_400(manager, body):
    response = manager.client.post("/sync/push", json=body)

    assert (response.status_code, response.json["code"]) == (400, "invalid_request")


def test_an_oversized_body_is_a_413(manager):
    entry = build_create("locations", name="x" * 5_000_000)

    response = manager.client.post("/sync/push", json={"entries": [entry]})

    assert (response.status_code, response.json["code"]) == (413, "too_large")


def test_server_owned_fields_are_not_taken_from_a_payload(plant, manager):
    forged = {"number": "INT-7", "rev": 99, "createdById": str(uuid4()), "deleted": True}

    work = plant.add_intervention(**forged, organisationId=str(uuid4()))

    assert {name: work[name] for name in forged} == {
        "number": "INT-1001",
        "rev": 1,
        "createdById": manager.user_id,
        "deleted": False,
    }


def test_a_create_of_an_existing_id_is_ok_and_changes_nothing(plant, manager):
    result = manager.push_one(build_entry("locations", plant.north_site["id"], {"name": "Other"}))

    assert (result["status"], result["record"]) == ("ok", plant.north_site)


def test_duplicate_codes_from_offline_devices_are_accepted(manager):
    entries = [build_create("equipment", name=name, code="PMP-1") for name in ("A", "B")]

    assert list_statuses(manager.push(*entries)) == ["ok", "ok"]


def test_the_record_is_null_when_the_user_may_not_see_it(plant, north_technician):
    result = north_technician.push_one(build_update("equipment", plant.south_fan, name="Mine"))

    assert (result["error"]["code"], result["record"]) == ("forbidden", None)


@pytest.mark.parametrize(
    "build_foreign_entry",
    [
        lambda site: build_update("locations", site, name="Taken"),
        lambda site: build_delete("locations", site),
        lambda site: build_entry("locations", site["id"], {"name": "Taken"}),
        lambda site: build_create("equipment", name="Pump", locationId=site["id"]),
    ],
    ids=["update", "delete", "create with its id", "reference"],
)
def test_another_organisations_record_is_out_of_reach(app, plant, build_foreign_entry):
    result = Plant(app).manager.push_one(build_foreign_entry(plant.north_site))

    assert (result["status"], result["record"]) == ("rejected", None)


def test_a_change_writes_who_changed_what_and_when(app, plant, manager):
    entry = build_update("locations", plant.north_site, name="Renamed")
    manager.push(entry | {"editedAt": "2026-03-01T08:30:00Z"})

    with app.app_context():
        history = db.session.scalars(
            select(HistoryEntry).filter_by(record_id=plant.north_site["id"], action="update")
        ).one()

    assert str(history.user_id) == manager.user_id
    assert history.edited_at.isoformat() == "2026-03-01T08:30:00+00:00"
    assert history.changes == {"name": "Renamed"}


def test_instants_come_back_in_utc_with_milliseconds(plant):
    work = plant.add_intervention(plannedStart="2026-10-20T00:30:00.123456+02:00")

    assert work["plannedStart"] == "2026-10-19T22:30:00.123Z"
