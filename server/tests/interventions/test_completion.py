from io import BytesIO
from uuid import uuid4

import pytest

from tests.interventions.support import format_hours_ago, push_edit
from tests.support import JPEG, build_delete


def sign_work(device, work):
    file_key = str(uuid4())
    upload = {"fileKey": file_key, "file": (BytesIO(JPEG), "signature.jpg")}
    assert device.client.post("/media", data=upload).status_code == 200
    return push_edit(device, work, signatureFileId=file_key, signerName="Lena Roth")


def download_signature(device, work):
    return device.client.get(f"/media/{work['signatureFileId']}", buffered=True)


@pytest.mark.parametrize(
    "payload",
    [
        {"failureCause": "gremlins"},
        {"downtimeStart": "2026-11-01T10:00:00Z"},
        {"downtimeStart": "2026-11-01T10:00:00Z", "downtimeEnd": "2026-11-01T09:00:00Z"},
        {"signatureFileId": "7f1c3b1e-52b0-4b6c-9d55-0c8f4f7a2e11"},
    ],
    ids=["unknown cause", "downtime without end", "reversed downtime", "signature without name"],
)
def test_invalid_completion_details_are_rejected(technician, work, payload):
    assert push_edit(technician, work, **payload)["error"]["code"] == "invalid_payload"


def test_the_failure_can_be_corrected_until_validation(technician, done_work):
    downtime = {"downtimeStart": format_hours_ago(3), "downtimeEnd": format_hours_ago(1)}

    assert push_edit(technician, done_work, failureCause="wear", **downtime)["status"] == "ok"


def test_done_work_can_be_signed(technician, done_work):
    assert sign_work(technician, done_work)["record"]["signedAt"] is not None


def test_validated_work_cannot_be_signed(technician, validated_work):
    assert sign_work(technician, validated_work)["status"] == "conflict"


def test_a_second_signature_loses_with_its_name(manager, technician, work):
    technician.update("interventions", work, signatureFileId=str(uuid4()), signerName="Sam")

    assert sign_work(manager, work)["conflictFields"] == ["signatureFileId", "signerName"]


def test_whoever_sees_the_work_downloads_its_signature(manager, technician, work):
    signed_work = sign_work(technician, work)["record"]

    assert download_signature(manager, signed_work).data == JPEG


def test_the_signature_of_hidden_work_is_not_served(plant, technician, north_technician):
    work = plant.add_intervention(technician, equipment=plant.south_fan)
    signed_work = sign_work(technician, work)["record"]

    assert download_signature(north_technician, signed_work).status_code == 404


def test_a_follow_up_does_not_prevent_deleting_its_source(plant, manager, work):
    plant.add_intervention(followUpOfId=work["id"])

    assert manager.push_one(build_delete("interventions", work))["status"] == "ok"
