"""What sharing statements and applying entries in batches must save, and must not change."""

from concurrent.futures import ThreadPoolExecutor
from threading import Semaphore

import pytest
from sqlalchemy import event

from rivetlog.database import db
from rivetlog.organisations.models import User
from rivetlog.sync.transaction import begin_write
from tests.support import build_create, build_update


@pytest.mark.parametrize("role", ["manager", "north_technician"])
def test_a_pull_with_nothing_new_runs_one_query(request, record_statements, role):
    device = request.getfixturevalue(role)
    device.pull()

    with record_statements() as statements:
        device.pull_page()

    assert len(statements) == 1


def test_a_pull_of_several_collections_runs_three_queries(
    plant, north_technician, record_statements
):
    north_technician.pull()
    plant.add_intervention(north_technician, equipment=plant.south_fan)

    with record_statements() as statements:
        page = north_technician.pull_page()

    assert {"equipment", "interventions", "notifications"} <= page["changes"].keys()
    assert len(statements) == 3


def test_a_push_of_a_report_runs_eight_statements(plant, north_technician, record_statements):
    work = plant.add_intervention(north_technician)

    with record_statements() as statements:
        north_technician.update("interventions", work, report="Fitted a new seal.")

    assert len(statements) == 8


@pytest.mark.parametrize(
    ("collection", "reference_field"), [("equipment", "parentId"), ("interventions", "equipmentId")]
)
def test_a_longer_import_runs_no_more_statements(
    plant, manager, record_statements, collection, reference_field
):
    plant.add_intervention()

    def count_statements(entry_count):
        machines = [plant.add_equipment(plant.north_site) for _ in range(entry_count)]
        entries = [
            build_create(collection, name="Seal", title="Leak", **{reference_field: machine["id"]})
            for machine in machines
        ]
        with record_statements() as statements:
            manager.push(*entries)
        return len(statements)

    assert count_statements(6) == count_statements(2)


@pytest.mark.parametrize("site_name", ["north_site", "south_site"])
def test_a_longer_import_of_assigned_work_runs_no_more_statements(
    plant, manager, record_statements, site_name
):
    plant.add_intervention()
    history = {"createdAt": "2024-03-04T08:00:00Z"}

    def count_statements(entry_count):
        entries = [
            build_create(
                "interventions",
                title="Leak",
                equipmentId=plant.add_equipment(getattr(plant, site_name))["id"],
                assigneeIds=[plant.add_device(location_ids=[plant.north_site["id"]]).user_id],
                importedHistory=history,
            )
            for _ in range(entry_count)
        ]
        with record_statements() as statements:
            results = manager.push(*entries)
        assert {result["status"] for result in results} == {"ok"}
        return len(statements)

    assert count_statements(6) == count_statements(2)


def test_a_longer_import_of_plans_runs_no_more_statements(plant, manager, record_statements):
    payload = {"title": "Service", "equipmentId": plant.north_pump["id"], "intervalDays": 7}

    def count_statements(entry_count):
        with record_statements() as statements:
            manager.push(*(build_create("preventivePlans", **payload) for _ in range(entry_count)))
        return len(statements)

    assert count_statements(6) == count_statements(2)


def test_a_deeper_imported_tree_runs_no_more_statements(plant, manager, record_statements):
    def count_statements(depth):
        entries = [build_create("equipment", name="Part", parentId=plant.north_pump["id"])]
        for _ in range(depth):
            entries.append(build_create("equipment", name="Part", parentId=entries[-1]["docId"]))
        with record_statements() as statements:
            manager.push(*entries)
        return len(statements)

    assert count_statements(6) == count_statements(2)


def test_a_batch_may_refer_to_and_edit_what_it_created(plant, manager):
    site = build_create("locations", name="East")
    machine = build_create("equipment", name="Press", locationId=site["docId"])
    part = build_create("equipment", name="Ram", parentId=machine["docId"])
    rename = build_update("equipment", {"id": part["docId"], "rev": 0, "name": "Ram"}, name="Die")

    results = manager.push(site, machine, part, rename)

    record = results[-1]["record"]
    assert (record["name"], record["locationId"], record["rev"]) == ("Die", site["docId"], 2)


def test_pushes_that_wait_for_the_counter_leave_connections_for_pulls(app, plant, technician):
    writers = [
        plant.add_device(role="manager") for _ in range(app.config["SETTINGS"].database_pool_size)
    ]
    authenticated = Semaphore(0)

    def count_authentication(statement, **_):
        if "device_sessions" in statement:
            authenticated.release()

    with ThreadPoolExecutor(len(writers)) as executor, app.app_context():
        event.listen(db.engine, "after_cursor_execute", count_authentication, named=True)
        with begin_write(plant.organisation_id), ThreadPoolExecutor(1) as reader:
            pushes = [executor.submit(writer.create, "locations", name="Bay") for writer in writers]
            assert all(authenticated.acquire(timeout=20) for _ in writers)
            records = reader.submit(technician.pull).result()
        event.remove(db.engine, "after_cursor_execute", count_authentication)

    assert len(records["locations"]) == 2
    assert [push.result()["name"] for push in pushes] == ["Bay"] * len(writers)


def test_a_push_that_waits_for_the_counter_has_the_rights_of_when_it_gets_it(app, plant):
    writer = plant.add_device(role="manager")
    authenticated = Semaphore(0)

    def count_authentication(**_):
        authenticated.release()

    with ThreadPoolExecutor(1) as executor, app.app_context():
        with begin_write(plant.organisation_id) as transaction:
            user = db.session.get_one(User, writer.user_id)
            event.listen(db.engine, "after_cursor_execute", count_authentication, named=True)
            push = executor.submit(writer.push_one, build_create("locations", name="Bay"))
            assert authenticated.acquire(timeout=20)
            with transaction.edit(user):
                user.role = "technician"
        result = push.result()
        event.remove(db.engine, "after_cursor_execute", count_authentication)

    assert result["error"]["code"] == "forbidden"


def test_users_who_share_a_statement_get_their_own_records(plant, north_technician):
    south_technician = plant.add_device(location_ids=[plant.south_site["id"]])

    assert north_technician.pull_list("equipment") == [plant.north_pump]
    assert south_technician.pull_list("equipment") == [plant.south_fan]


def test_an_entry_that_removes_a_right_binds_the_rest_of_its_batch(plant):
    administrator = plant.add_device(role="manager", is_admin=True)
    user = administrator.pull()["users"][administrator.user_id]

    results = administrator.push(
        build_update("users", user, role="technician"), build_create("locations", name="Yard")
    )

    assert [result["status"] for result in results] == ["ok", "rejected"]


def test_a_batch_with_a_rejected_entry_applies_the_others_once(plant, manager):
    work = plant.add_intervention()

    manager.push(
        build_update("interventions", work, title="Renamed"),
        build_create("interventions", title="Leak", equipmentId=plant.north_pump["id"]),
        build_create("locations", name=""),
    )

    records = manager.pull()
    assert [item["changes"] for item in records["activities"].values()] == [{"title": "Renamed"}]
    assert {(item["number"], item["rev"]) for item in records["interventions"].values()} == {
        ("INT-1001", 2),
        ("INT-1002", 1),
    }
