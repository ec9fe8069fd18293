from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import pytest

from rivetlog.clock import get_current_time
from tests.support import build_create, build_delete, build_update, get_error_code

CONTENT = b"%PDF-1.4\n%%EOF\n"


def build_document(**payload):
    fields = {"name": "Manual", "mime": "application/pdf", "fileKey": str(uuid4()), "size": 15}
    return build_create("documents", **fields | payload)


def attach_document(device, equipment, document):
    return device.update("equipment", equipment, documentIds=[document["id"]])


def list_document_ids(device):
    return list(device.pull()["documents"])


def grant_access(manager, device, scope, right="view"):
    until = (get_current_time() + timedelta(days=1)).isoformat()
    manager.create("accessGrants", toUserId=device.user_id, scope=scope, right=right, until=until)


@pytest.fixture
def document(manager):
    return manager.push_accepted(build_document())


def test_technician_with_every_location_holds_the_whole_library(technician, document):
    assert list_document_ids(technician) == [document["id"]]


def test_limited_technician_holds_no_document_of_another_site(plant, north_technician, document):
    attach_document(plant.manager, plant.south_fan, document)

    assert list_document_ids(north_technician) == []


def test_limited_technician_holds_their_own_upload(north_technician):
    upload = north_technician.push_accepted(build_document())

    assert list_document_ids(north_technician) == [upload["id"]]


def test_attaching_delivers_the_document(plant, north_technician, document):
    north_technician.pull()

    attach_document(plant.manager, plant.north_pump, document)

    assert list_document_ids(north_technician) == [document["id"]]


def test_creating_equipment_delivers_its_documents(plant, north_technician, document):
    north_technician.pull()

    plant.add_equipment(plant.north_site, documentIds=[document["id"]])

    assert list_document_ids(north_technician) == [document["id"]]


def test_detaching_removes_the_document(plant, north_technician, document):
    pump = attach_document(plant.manager, plant.north_pump, document)
    north_technician.pull()

    plant.manager.update("equipment", pump, documentIds=[])

    assert list_document_ids(north_technician) == []


def test_moving_equipment_away_removes_its_documents(plant, north_technician, document):
    pump = attach_document(plant.manager, plant.north_pump, document)
    north_technician.pull()

    plant.manager.update("equipment", pump, locationId=plant.south_site["id"])

    assert list_document_ids(north_technician) == []


def test_deleting_equipment_removes_its_documents(plant, north_technician, document):
    pump = attach_document(plant.manager, plant.north_pump, document)
    north_technician.pull()

    plant.manager.push_accepted(build_delete("equipment", pump))

    assert list_document_ids(north_technician) == []


def test_assignment_delivers_the_documents_of_the_work(plant, north_technician):
    work = plant.add_intervention(equipment=plant.south_fan)
    permit = plant.manager.push_accepted(build_document(interventionIds=[work["id"]]))
    assert list_document_ids(north_technician) == []

    plant.manager.update("interventions", work, assigneeIds=[north_technician.user_id])

    assert list_document_ids(north_technician) == [permit["id"]]


def test_deleting_work_removes_its_documents(plant, north_technician):
    work = plant.add_intervention()
    plant.manager.push_accepted(build_document(interventionIds=[work["id"]]))
    assert list_document_ids(north_technician) != []

    plant.manager.push_accepted(build_delete("interventions", work))

    assert list_document_ids(north_technician) == []


def test_grant_on_equipment_delivers_its_documents(plant, north_technician, document):
    attach_document(plant.manager, plant.south_fan, document)
    north_technician.pull()

    grant_access(plant.manager, north_technician, plant.south_fan["id"])

    assert list_document_ids(north_technician) == [document["id"]]


def test_module_grant_delivers_the_whole_library(manager, north_technician, document):
    grant_access(manager, north_technician, "documents")

    assert list_document_ids(north_technician) == [document["id"]]


def test_naming_a_hidden_document_does_not_attach_it(plant, north_technician, document):
    work = plant.add_intervention(north_technician)
    document_ids = [document["id"]]

    results = north_technician.push(
        build_update("equipment", plant.north_pump, documentIds=document_ids),
        build_create(
            "equipment", name="Fan", locationId=plant.north_site["id"], documentIds=document_ids
        ),
        build_update("documents", document, interventionIds=[work["id"]]),
    )

    assert {get_error_code(result) for result in results} == {"forbidden"}
    assert list_document_ids(north_technician) == []


def test_view_grant_cannot_be_outlasted_by_attaching(plant, north_technician, document):
    grant_access(plant.manager, north_technician, "documents")

    result = north_technician.push_one(
        build_update("equipment", plant.north_pump, documentIds=[document["id"]])
    )

    assert get_error_code(result) == "forbidden"


def test_two_offline_attachments_are_both_kept(plant, north_technician, document):
    attach_document(plant.manager, plant.north_pump, document)
    upload = north_technician.push_accepted(build_document())

    pump = attach_document(north_technician, plant.north_pump, upload)

    assert pump["documentIds"] == [document["id"], upload["id"]]


def test_only_the_uploader_or_a_manager_renames_or_deletes(technician, document):
    results = technician.push(
        build_update("documents", document, name="Mine"), build_delete("documents", document)
    )

    assert {get_error_code(result) for result in results} == {"forbidden"}


def test_uploader_renames_their_document(technician):
    upload = technician.push_accepted(build_document())

    assert technician.update("documents", upload, name="Datasheet")["name"] == "Datasheet"


def test_file_cannot_be_replaced(manager, document):
    result = manager.push_one(build_update("documents", document, fileKey=str(uuid4())))

    assert get_error_code(result) == "invalid_payload"


@pytest.mark.parametrize("payload", [{"mime": "text/html"}, {"size": 0}, {"size": 60_000_000}])
def test_unsupported_file_is_invalid(manager, payload):
    assert get_error_code(manager.push_one(build_document(**payload))) == "invalid_payload"


def test_technician_cannot_attach_to_the_work_of_others(plant, technician):
    work = plant.add_intervention()

    result = technician.push_one(build_document(interventionIds=[work["id"]]))

    assert get_error_code(result) == "forbidden"


def test_validated_work_keeps_its_documents(plant, manager):
    work = plant.add_intervention(manager)
    permit = manager.push_accepted(build_document(interventionIds=[work["id"]]))
    work = manager.update("interventions", work, status="in_progress", report="Done.")
    work = manager.update("interventions", work, status="done")
    manager.update("interventions", work, status="validated")

    results = manager.push(
        build_update("documents", permit, interventionIds=[]), build_delete("documents", permit)
    )

    assert {get_error_code(result) for result in results} == {"work_locked"}


@pytest.mark.parametrize(("machine", "expected_status"), [("north_pump", 200), ("south_fan", 404)])
def test_file_is_served_only_with_its_document(
    plant, north_technician, document, machine, expected_status
):
    form = {"fileKey": document["fileKey"], "file": (BytesIO(CONTENT), "manual.pdf")}
    assert plant.manager.client.post("/media", data=form).status_code == 200
    attach_document(plant.manager, getattr(plant, machine), document)

    with north_technician.client.get(f"/media/{document['fileKey']}") as response:
        assert response.status_code == expected_status
