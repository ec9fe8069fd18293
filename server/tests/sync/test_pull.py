import gzip
import json
from concurrent.futures import ThreadPoolExecutor

import pytest

from rivetlog.sync import pull
from rivetlog.sync.registry import find_collection
from tests.support import Plant, build_create, build_delete, build_update


@pytest.fixture
def small_pages(monkeypatch):
    monkeypatch.setattr(pull, "PAGE_SIZE", 10)


def add_machines(plant, location, count):
    entries = [
        build_create("equipment", name=f"Machine {index}", locationId=location["id"])
        for index in range(count)
    ]
    return [result["record"] for result in plant.manager.push(*entries)]


def list_ids(page, collection):
    return [record["id"] for record in page["changes"].get(collection, [])]


def test_a_pull_with_nothing_new_is_empty(manager):
    manager.pull()

    page = manager.pull_page()

    assert (page["changes"], page["removedIds"], page["hasMore"]) == ({}, {}, False)


def test_a_pull_returns_only_what_changed(plant, manager):
    manager.pull()
    renamed = manager.update("equipment", plant.north_pump, name="Renamed")

    assert manager.pull_page()["changes"] == {"equipment": [renamed]}


def test_records_match_their_published_schemas(plant, manager, technician):
    plant.add_intervention(technician, steps=[{"id": "1", "text": "Drain"}])

    for name, records in technician.pull().items():
        for record in records.values():
            schema = find_collection(name).record_schema
            assert schema.model_validate(record).model_dump(mode="json") == record


@pytest.mark.parametrize("text", ['"},{"id":', "C:\\%s\\ 100%", "a\n\tb", "Échangeur 🔧", "null"])
def test_a_text_arrives_unchanged(plant, manager, text):
    steps = [{"id": "1", "text": text.replace("\n\t", " "), "required": True}]
    plant.add_intervention(description=text, steps=steps)

    [work] = manager.pull_list("interventions")

    assert (work["description"], work["steps"]) == (text, steps)


def test_a_password_hash_is_never_sent(manager):
    assert "argon2" not in manager.client.get("/sync/pull").text


def test_a_deleted_record_arrives_flagged(plant, manager, technician):
    technician.pull()
    manager.push(build_delete("equipment", plant.north_pump))

    [record] = technician.pull_page()["changes"]["equipment"]

    assert (record["id"], record["deleted"]) == (plant.north_pump["id"], True)


def test_a_download_skips_records_deleted_before_it(plant, manager, technician):
    manager.push(build_delete("equipment", plant.north_pump))

    assert list_ids(technician.pull_page(), "equipment") == [plant.south_fan["id"]]


def test_a_page_is_gzipped(manager):
    response = manager.client.get("/sync/pull", headers={"Accept-Encoding": "gzip"})

    assert "locations" in json.loads(gzip.decompress(response.data))["changes"]


@pytest.mark.usefixtures("small_pages")
def test_pages_deliver_each_record_once(plant, manager):
    machines = [plant.north_pump, plant.south_fan, *add_machines(plant, plant.north_site, 35)]

    pages = [manager.pull_page()]
    while pages[-1]["hasMore"]:
        pages.append(manager.pull_page())

    delivered_ids = [record_id for page in pages for record_id in list_ids(page, "equipment")]
    assert sorted(delivered_ids) == sorted(machine["id"] for machine in machines)
    assert len(pages) == 5


@pytest.mark.usefixtures("small_pages")
def test_progress_rises_to_one(plant, manager):
    add_machines(plant, plant.north_site, 20)

    first, second, third = (manager.pull_page()["progress"] for _ in range(3))

    assert 0 < first < second < third == 1


@pytest.mark.usefixtures("small_pages")
def test_the_first_reply_carries_open_work_and_its_equipment(plant, technician):
    machine = add_machines(plant, plant.north_site, 30)[-1]
    work = plant.add_intervention(technician, equipment=machine)
    plant.add_intervention(equipment=machine)

    page = technician.pull_page()

    assert page["hasMore"]
    assert list_ids(page, "interventions") == [work["id"]]
    assert machine["id"] in list_ids(page, "equipment")


@pytest.mark.usefixtures("small_pages")
def test_a_record_that_leaves_the_view_during_a_download_is_removed(plant, north_technician):
    add_machines(plant, plant.north_site, 30)
    assert plant.north_pump["id"] in list_ids(north_technician.pull_page(), "equipment")

    plant.manager.update("equipment", plant.north_pump, locationId=plant.south_site["id"])

    assert plant.north_pump["id"] not in north_technician.pull()["equipment"]


def test_a_download_names_no_record_out_of_view(north_technician):
    assert north_technician.pull_page()["removedIds"] == {}


def test_concurrent_writers_never_make_the_cursor_skip(plant, manager):
    writers = [plant.add_device(role="manager") for _ in range(8)]

    def write_locations(writer):
        return [writer.create("locations", name="Bay")["id"] for _ in range(10)]

    with ThreadPoolExecutor(len(writers)) as executor:
        futures = [executor.submit(write_locations, writer) for writer in writers]
        while not all(future.done() for future in futures):
            manager.pull()

    written_ids = {record_id for future in futures for record_id in future.result()}
    assert written_ids <= manager.pull()["locations"].keys()


def test_organisations_never_see_each_other(app, plant, manager):
    other_records = Plant(app).manager.pull()

    for name, records in manager.pull().items():
        assert records.keys().isdisjoint(other_records[name])


@pytest.mark.parametrize(
    "build_changes",
    [lambda plant: {"role": "manager"}, lambda plant: {"locationIds": [plant.south_site["id"]]}],
    ids=["role", "locations"],
)
def test_a_change_of_scope_requires_a_reset(plant, manager, technician, build_changes):
    user = technician.pull()["users"][technician.user_id]

    manager.update("users", user, **build_changes(plant))

    assert technician.pull_page()["requiresReset"]


def test_a_change_of_modules_requires_a_reset(manager, technician):
    [organisation] = technician.pull_list("organisations")

    manager.update("organisations", organisation, enabledModules=["equipment"])

    assert technician.pull_page()["requiresReset"]


def test_a_push_still_applies_after_a_change_of_scope(plant, manager, technician):
    user = technician.pull()["users"][technician.user_id]
    manager.update("users", user, locationIds=[plant.north_site["id"]])

    assert technician.update("equipment", plant.north_pump, name="Renamed")["name"] == "Renamed"


def start_new_generation(app):
    assert app.test_cli_runner().invoke(args=["sync", "new-generation"]).exit_code == 0


def test_a_new_generation_requires_a_reset(app, manager):
    old_generation = manager.pull_page()["generation"]
    start_new_generation(app)

    page = manager.pull_page()

    assert page["requiresReset"]
    assert page["generation"] != old_generation


@pytest.mark.parametrize("field", ["cursor", "generation"])
def test_a_push_from_another_generation_applies_nothing(app, plant, manager, field):
    old_value = manager.pull_page()[field]
    start_new_generation(app)
    entry = build_update("equipment", plant.north_pump, name="Renamed")

    response = manager.client.post("/sync/push", json={field: old_value, "entries": [entry]})

    assert (response.json["results"], response.json["requiresReset"]) == ([], True)
    assert manager.pull()["equipment"][plant.north_pump["id"]] == plant.north_pump
