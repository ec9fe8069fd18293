from io import BytesIO
from uuid import uuid4

import pytest

from rivetlog.media import routes
from tests.support import JPEG, Plant, build_create, build_delete

OTHER_JPEG = JPEG + b"other"


def upload(device, file_key, content=JPEG):
    form = {"fileKey": file_key, "file": (BytesIO(content), "photo.jpg", "image/jpeg")}
    return device.client.post("/media", data=form)


def download(device, file_key):
    return device.client.get(f"/media/{file_key}", buffered=True)


def build_photo(equipment, file_key):
    return build_create(
        "photos", parentType="equipment", parentId=equipment["id"], fileKey=file_key
    )


@pytest.fixture
def file_key():
    return str(uuid4())


@pytest.fixture
def south_photo(plant, manager, file_key):
    upload(manager, file_key)
    return manager.push_accepted(build_photo(plant.south_fan, file_key))


@pytest.mark.usefixtures("south_photo")
def test_a_colleague_downloads_the_file_as_it_was_sent(technician, file_key):
    response = download(technician, file_key)

    assert (response.data, response.mimetype) == (JPEG, "image/jpeg")
    assert response.headers["X-Content-Type-Options"] == "nosniff"


def test_a_record_does_not_wait_for_its_file(plant, manager, file_key):
    manager.push_accepted(build_photo(plant.north_pump, file_key))
    assert download(manager, file_key).status_code == 404

    upload(manager, file_key)

    assert download(manager, file_key).data == JPEG


@pytest.mark.usefixtures("south_photo")
def test_repeating_an_upload_succeeds(manager, file_key):
    assert upload(manager, file_key).json == {"fileKey": file_key}


@pytest.mark.usefixtures("south_photo")
def test_an_upload_never_replaces_another_file(manager, file_key):
    assert upload(manager, file_key, OTHER_JPEG).status_code == 409
    assert download(manager, file_key).data == JPEG


def test_nobody_supplies_the_file_of_a_colleagues_photo(plant, manager, technician, file_key):
    manager.push_accepted(build_photo(plant.north_pump, file_key))

    assert upload(technician, file_key).json["code"] == "file_key_in_use"


@pytest.mark.usefixtures("south_photo")
def test_a_file_needs_the_right_to_its_record(north_technician, file_key):
    assert download(north_technician, file_key).status_code == 404


@pytest.mark.usefixtures("south_photo")
def test_naming_a_key_in_a_new_record_gives_no_access(plant, north_technician, file_key):
    result = north_technician.push_one(build_photo(plant.north_pump, file_key))

    assert result["error"]["code"] == "file_key_in_use"


@pytest.mark.usefixtures("south_photo")
def test_another_organisation_cannot_download(app, file_key):
    assert download(Plant(app).manager, file_key).status_code == 404


def test_a_deleted_photos_file_is_not_served(manager, south_photo, file_key):
    manager.push_accepted(build_delete("photos", south_photo))

    assert download(manager, file_key).status_code == 404


@pytest.mark.parametrize("content", [b"<script>alert(1)</script>", b""], ids=["HTML", "empty"])
def test_the_content_decides_the_type(manager, file_key, content):
    assert upload(manager, file_key, content).json["code"] == "unsupported_file_type"


def test_an_oversized_upload_is_refused(manager, file_key, monkeypatch):
    monkeypatch.setattr(routes, "MAX_UPLOAD_BYTES", len(JPEG) - 1)

    assert upload(manager, file_key).status_code == 413


def test_the_server_accepts_more_than_ten_photos_from_offline_devices(plant, manager):
    entries = [build_photo(plant.north_pump, str(uuid4())) for _ in range(11)]

    assert {result["status"] for result in manager.push(*entries)} == {"ok"}


@pytest.mark.parametrize(
    ("method", "path"),
    [("POST", "/media"), ("GET", f"/media/{uuid4()}"), ("GET", "/sync/pull")],
    ids=["upload", "download", "pull"],
)
def test_a_token_is_required(app, method, path):
    assert app.test_client().open(path, method=method).status_code == 401
