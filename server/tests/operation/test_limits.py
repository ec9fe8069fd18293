import json
import struct
import zlib
from io import BytesIO
from uuid import uuid4

import pytest
from argon2 import PasswordHasher

from rivetlog.auth.rate_limits import limiter
from rivetlog.config import MAX_BODY_BYTES, MAX_JSON_DEPTH, MAX_PUSH_BYTES
from rivetlog.database import db
from rivetlog.schemas import MAX_LINE_LENGTH, MAX_PARAGRAPH_LENGTH
from rivetlog.sync.protocol import MAX_PUSH_ENTRY_COUNT
from tests.auth.support import SignInFlow
from tests.support import JPEG, build_create, build_image, build_update

CREW_SIZE = 200


@pytest.fixture(autouse=True)
def _reset_rate_limits(app):
    yield
    limiter.reset()


@pytest.fixture
def limit_requests(override_settings):
    def set_limit(request_count):
        override_settings(requests_per_minute=request_count)
        limiter.reset()

    return set_limit


def post_text(client, path, text):
    return client.post(path, data=text, content_type="application/json")


def read_refusal(response):
    return response.status_code, response.json["code"]


def build_nested_push(depth):
    """Build a valid push whose unknown field brings it to `depth` levels."""
    return '{"entries": [], "unknown": ' + "[" * (depth - 1) + "]" * (depth - 1) + "}"


def upload(device, content, **form):
    return device.client.post("/media", data={"file": (BytesIO(content), "file"), **form})


def build_png_header(width, height):
    """Build a PNG that declares a size without holding its pixels."""
    png = build_image("PNG")
    chunk = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + chunk + struct.pack(">I", zlib.crc32(chunk)) + png[33:]


@pytest.mark.parametrize(("excess", "expected_status"), [(0, 200), (1, 413)])
def test_a_push_may_be_as_large_as_its_limit(manager, excess, expected_status):
    text = '{"entries": []}'.ljust(MAX_PUSH_BYTES + excess)

    assert post_text(manager.client, "/sync/push", text).status_code == expected_status


def test_an_anonymous_route_takes_only_a_small_body(app):
    text = '{"organisationCode": "acme"}'.ljust(MAX_BODY_BYTES + 1)

    response = post_text(app.test_client(), "/auth/discover", text)

    assert read_refusal(response) == (413, "too_large")
    assert str(MAX_BODY_BYTES) in response.json["message"]


def test_a_large_push_with_an_expired_token_asks_for_a_refresh(app):
    response = post_text(app.test_client(), "/sync/push", " " * (MAX_BODY_BYTES + 1))

    assert read_refusal(response) == (401, "unauthorized")


def test_a_push_with_too_many_entries_applies_none(manager):
    entries = [build_create("items", name="Belt") for _ in range(MAX_PUSH_ENTRY_COUNT + 1)]

    response = manager.client.post("/sync/push", json={"entries": entries})

    assert read_refusal(response) == (400, "invalid_request")
    assert manager.pull_list("items") == []


@pytest.mark.parametrize(
    ("field", "max_length"), [("title", MAX_LINE_LENGTH), ("description", MAX_PARAGRAPH_LENGTH)]
)
def test_a_text_that_is_too_long_rejects_only_its_entry(plant, manager, field, max_length):
    work = plant.add_intervention()
    too_long, longest = (
        build_update("interventions", work, **{field: "é" * length})
        for length in (max_length + 1, max_length)
    )

    rejected, accepted = manager.push(too_long, longest)

    assert (rejected["error"]["code"], accepted["status"]) == ("invalid_payload", "ok")


@pytest.mark.parametrize(
    ("depth", "expected_status"), [(MAX_JSON_DEPTH, 200), (MAX_JSON_DEPTH + 1, 400), (100_000, 400)]
)
def test_json_may_nest_as_deep_as_its_limit(manager, depth, expected_status):
    response = post_text(manager.client, "/sync/push", build_nested_push(depth))

    assert response.status_code == expected_status


def test_a_sum_that_is_too_large_rejects_only_its_entry(manager):
    receipt = {
        "itemId": manager.create("items", name="Belt")["id"],
        "storeId": manager.create("stores", name="Main")["id"],
        "kind": "receipt",
        "qty": 99_999_999_999,
        "at": "2026-01-05T08:00:00Z",
    }

    accepted, rejected = manager.push(*(build_create("stockMoves", **receipt) for _ in range(2)))

    assert (accepted["status"], rejected["error"]["code"]) == ("ok", "invalid_payload")


def test_checking_a_password_holds_no_database_connection(app, plant, technician, monkeypatch):
    with app.app_context():
        pool = db.engine.pool
    connection_counts = []
    verify = PasswordHasher.verify

    def count_and_verify(*arguments):
        connection_counts.append(pool.checkedout())
        return verify(*arguments)

    monkeypatch.setattr(PasswordHasher, "verify", count_and_verify)

    SignInFlow(app, plant.code).sign_in(technician.email)

    assert connection_counts == [0]


def test_nested_json_inside_a_string_is_refused(manager):
    response = post_text(manager.client, "/sync/push", json.dumps(build_nested_push(100_000)))

    assert read_refusal(response) == (400, "invalid_request")


@pytest.mark.parametrize("file_key", ["[" * 10_000, "9" * 10_000], ids=["brackets", "digits"])
def test_a_long_upload_field_is_refused(manager, file_key):
    assert read_refusal(upload(manager, JPEG, fileKey=file_key)) == (400, "invalid_request")


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_each_image_format_is_accepted(manager, image_format):
    assert upload(manager, build_image(image_format)).status_code == 200


def test_the_photo_of_a_200_megapixel_camera_is_accepted(manager):
    assert upload(manager, build_png_header(16_320, 12_240)).status_code == 200


@pytest.mark.parametrize("size", [(30_001, 1), (1, 30_001), (15_000, 15_000)], ids=str)
def test_an_image_with_too_many_pixels_is_refused(manager, size):
    assert read_refusal(upload(manager, build_png_header(*size))) == (413, "image_too_large")


def test_an_image_without_a_readable_header_is_refused(manager):
    assert read_refusal(upload(manager, JPEG[:12])) == (415, "unsupported_file_type")


def test_a_device_over_the_request_rate_is_told_when_to_retry(manager, limit_requests):
    limit_requests(2)
    manager.pull_page()
    manager.push()

    response = manager.client.get("/sync/pull")

    assert read_refusal(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "60"


def test_a_device_over_the_request_rate_does_not_limit_its_crew(
    manager, technician, limit_requests
):
    limit_requests(1)

    responses = [device.client.get("/sync/pull") for device in (manager, manager, technician)]

    assert [response.status_code for response in responses] == [200, 429, 200]


def test_forged_tokens_share_the_limit_of_their_address(app, limit_requests):
    limit_requests(1)

    responses = [
        app.test_client().get("/sync/pull", headers={"Authorization": f"Bearer {uuid4()}"})
        for _ in range(2)
    ]

    assert [response.status_code for response in responses] == [401, 429]


def test_an_oversized_form_does_not_lift_the_limit_on_failed_sign_ins(app, plant, technician):
    flow = SignInFlow(app, plant.code)
    for _ in range(10):
        flow.submit(technician.email, "guess")

    responses = [flow.submit(technician.email, text) for text in ("x" * MAX_BODY_BYTES, "guess")]

    assert [response.status_code for response in responses] == [413, 429]


def test_health_checks_are_never_limited(app, limit_requests):
    limit_requests(1)

    assert {app.test_client().get("/health/live").status_code for _ in range(3)} == {200}


def test_a_crew_behind_one_address_signs_in_after_two_mistakes_each(app, plant, technician):
    flow = SignInFlow(app, plant.code)
    for index in range(CREW_SIZE * 2):
        flow.submit(f"{index % CREW_SIZE}@example.org", "mistyped")

    assert flow.sign_in(technician.email)["user_id"] == technician.user_id
