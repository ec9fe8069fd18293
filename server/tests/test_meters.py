import json
from datetime import datetime, timedelta
from pathlib import Path

import pytest

from rivetlog.clock import get_current_time
from tests.support import build_create, build_delete, build_update, get_error_code

CASES = json.loads((Path(__file__).parents[2] / "tests/cases/meter-readings.json").read_bytes())


def add_meter(manager, equipment):
    return manager.create("meters", equipmentId=equipment["id"], name="Running hours", unit="h")


def build_reading(meter, value, hour=9, **payload):
    taken_at = f"2026-03-02T{hour:02}:00:00.000Z"
    return build_create(
        "meterReadings", meterId=meter["id"], value=value, takenAt=taken_at, **payload
    )


def get_last_value(device, meter):
    return device.pull()["meters"][meter["id"]]["lastValue"]


def grant_meters_module(manager, device, right):
    until = (get_current_time() + timedelta(days=1)).isoformat()
    manager.create(
        "accessGrants", toUserId=device.user_id, scope="meters", right=right, until=until
    )


@pytest.fixture
def north_meter(plant):
    return add_meter(plant.manager, plant.north_pump)


@pytest.fixture
def south_meter(plant):
    return add_meter(plant.manager, plant.south_fan)


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_reading_is_checked_against_its_neighbours(manager, north_meter, case):
    for reading in case["readings"]:
        manager.create("meterReadings", meterId=north_meter["id"], **reading)

    result = manager.push_one(
        build_create("meterReadings", meterId=north_meter["id"], **case["added"])
    )

    assert get_error_code(result) == (None if case["isAccepted"] else "reading_out_of_order")
    assert get_last_value(manager, north_meter) == case["lastValue"]


def test_last_value_is_never_taken_from_a_payload(manager, north_meter):
    assert manager.update("meters", north_meter, lastValue=99)["lastValue"] is None


def test_negative_value_is_invalid(manager, north_meter):
    assert get_error_code(manager.push_one(build_reading(north_meter, -1))) == "invalid_payload"


def test_future_reading_is_stored_at_the_server_time(manager, north_meter):
    reading = manager.create(
        "meterReadings", meterId=north_meter["id"], value=1, takenAt="2999-01-01T00:00:00Z"
    )

    assert datetime.fromisoformat(reading["takenAt"]) <= get_current_time()


def test_correction_updates_last_value_and_keeps_the_author(manager, technician, north_meter):
    reading = technician.push_accepted(build_reading(north_meter, 12000))

    corrected = manager.update("meterReadings", reading, value=1200)

    assert corrected["userId"] == technician.user_id
    assert get_last_value(technician, north_meter) == 1200


def test_correction_above_the_next_reading_is_refused(manager, north_meter):
    reading = manager.push_accepted(build_reading(north_meter, 1200, hour=8))
    manager.push_accepted(build_reading(north_meter, 1203, hour=11))

    result = manager.push_one(build_update("meterReadings", reading, value=1300))

    assert get_error_code(result) == "reading_out_of_order"


def test_deleting_the_latest_reading_restores_the_previous_value(manager, north_meter):
    manager.push_accepted(build_reading(north_meter, 1200, hour=8))
    reading = manager.push_accepted(build_reading(north_meter, 12030, hour=11))

    manager.push_accepted(build_delete("meterReadings", reading))

    assert get_last_value(manager, north_meter) == 1200


def test_replacement_that_later_readings_depend_on_cannot_be_deleted(manager, north_meter):
    manager.push_accepted(build_reading(north_meter, 1200, hour=8))
    replacement = manager.push_accepted(build_reading(north_meter, 0, hour=9, replaced=True))
    manager.push_accepted(build_reading(north_meter, 2, hour=11))

    result = manager.push_one(build_delete("meterReadings", replacement))

    assert get_error_code(result) == "reading_out_of_order"


def test_deleting_a_meter_deletes_its_readings(manager, north_meter):
    manager.push_accepted(build_reading(north_meter, 1200))

    manager.push_accepted(build_delete("meters", north_meter))

    assert manager.pull_list("meterReadings") == []


def test_equipment_with_a_meter_cannot_be_deleted(manager, north_meter):
    pump = manager.pull()["equipment"][north_meter["equipmentId"]]

    result = manager.push_one(build_delete("equipment", pump))

    assert (result["status"], result["record"]["deleted"]) == ("conflict", False)


def test_technician_may_only_add_readings(plant, technician, north_meter):
    reading = technician.push_accepted(build_reading(north_meter, 1200))

    results = technician.push(
        build_create("meters", equipmentId=plant.north_pump["id"], name="Starts"),
        build_update("meters", north_meter, name="Starts"),
        build_delete("meters", north_meter),
        build_update("meterReadings", reading, value=1),
        build_delete("meterReadings", reading),
    )

    assert {get_error_code(result) for result in results} == {"forbidden"}


def test_technician_holds_only_the_meters_of_their_site(
    manager, north_technician, north_meter, south_meter
):
    reading = manager.push_accepted(build_reading(north_meter, 1))
    manager.push_accepted(build_reading(south_meter, 2))

    records = north_technician.pull()

    assert list(records["meters"]) == [north_meter["id"]]
    assert list(records["meterReadings"]) == [reading["id"]]


def test_technician_cannot_read_a_meter_of_another_site(north_technician, south_meter):
    assert get_error_code(north_technician.push_one(build_reading(south_meter, 1))) == "forbidden"


def test_assignment_delivers_the_readings_of_its_equipment(plant, north_technician, south_meter):
    reading = plant.manager.push_accepted(build_reading(south_meter, 2))
    north_technician.pull()

    plant.add_intervention(north_technician, equipment=plant.south_fan)

    assert list(north_technician.pull()["meterReadings"]) == [reading["id"]]


def test_moving_equipment_away_removes_its_readings(plant, north_technician, north_meter):
    plant.manager.push_accepted(build_reading(north_meter, 2))
    north_technician.pull()

    plant.manager.update("equipment", plant.north_pump, locationId=plant.south_site["id"])

    assert north_technician.pull_list("meterReadings") == []


def test_module_grant_delivers_every_meter_with_its_equipment(plant, north_technician, south_meter):
    grant_meters_module(plant.manager, north_technician, "view")

    records = north_technician.pull()

    assert south_meter["id"] in records["meters"]
    assert plant.south_fan["id"] in records["equipment"]


@pytest.mark.parametrize(("right", "expected_code"), [("view", "forbidden"), ("use", None)])
def test_reading_under_a_module_grant_needs_use(
    manager, north_technician, south_meter, right, expected_code
):
    grant_meters_module(manager, north_technician, right)

    assert get_error_code(north_technician.push_one(build_reading(south_meter, 1))) == expected_code


def test_readings_from_a_fast_clock_keep_their_order(manager, north_meter):
    fields = {"meterId": north_meter["id"], "takenAt": "2999-01-01T00:00:00Z"}

    manager.push(
        build_create("meterReadings", value=0, replaced=True, **fields),
        build_create("meterReadings", value=5, **fields),
    )

    assert get_last_value(manager, north_meter) == 5
