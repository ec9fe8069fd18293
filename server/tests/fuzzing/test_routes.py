"""Sends generated requests to every route, in process."""

import json
import re
from io import BytesIO
from urllib.parse import quote, urlencode
from uuid import uuid4

import pytest
import schemathesis
from hypothesis import example, given
from hypothesis import strategies as st
from schemathesis.specs.openapi import checks as openapi_checks

from rivetlog.auth.credentials import issue_password_token
from rivetlog.auth.oauth import CODE_LIFETIME
from rivetlog.auth.rate_limits import limiter
from rivetlog.auth.routes import TOKEN_FIELDS
from rivetlog.database import db
from tests.auth.support import CODE_VERIFIER, PUBLIC_URL, SignInFlow
from tests.fuzzing.strategies import HOSTILE_TEXTS, hostile_texts, hostile_values
from tests.fuzzing.support import OPENAPI, check_contract, limit_examples
from tests.support import PASSWORD, build_image

OPERATIONS = [
    pytest.param(path, method, mode, id=f"{method} {path} {mode.value}")
    for path, item in OPENAPI["paths"].items()
    for method, operation in item.items()
    for mode in schemathesis.GenerationMode
    # A route without input has no invalid request.
    if mode.is_positive or {"parameters", "requestBody"} & operation.keys()
]
CHECKS = [
    schemathesis.checks.not_a_server_error,
    openapi_checks.status_code_conformance,
    openapi_checks.content_type_conformance,
    openapi_checks.response_schema_conformance,
]
JSON_FIELDS = [
    ("/auth/discover", "organisationCode"),
    ("/auth/sign-out", "refreshToken"),
    *(("/sync/push", name) for name in ("cursor", "generation", "entries")),
]
AUTHORIZE_QUERY = {
    "client_id": "rivetlog-app",
    "response_type": "code",
    "redirect_uri": "rivetlog://auth/callback",
    "code_challenge": CODE_VERIFIER[:43],
    "code_challenge_method": "S256",
    "state": "state",
    "scope": "all",
    "ui_locales": "en",
}
HEADER_NAMES = [
    "Authorization",
    "Accept-Language",
    "Accept-Encoding",
    "Origin",
    "Range",
    "Content-Type",
]


@pytest.fixture
def app(private_app):
    return private_app


@pytest.fixture(scope="module")
def schema(private_app):
    schema = schemathesis.openapi.from_dict(OPENAPI)
    schema.app = private_app
    return schema


def encode_form(fields):
    """A lone surrogate becomes bytes that are not UTF-8."""
    return urlencode(fields, errors="surrogatepass")


def post_form(client, url, fields):
    return client.post(
        url, data=encode_form(fields), content_type="application/x-www-form-urlencoded"
    )


def check_reply(response):
    assert response.status_code < 500
    if response.is_json and response.status_code >= 400:
        check_contract("ErrorBody", response.json)


@pytest.mark.parametrize(("path", "method", "mode"), OPERATIONS)
def test_every_reply_is_in_the_openapi_file(schema, own, path, method, mode):
    headers = {
        "Authorization": f"Bearer {own.manager.tokens['access_token']}",
        # The in-process transport does not decompress.
        "Accept-Encoding": "identity",
    }

    @limit_examples(10)
    @given(schema[path][method].as_strategy(generation_mode=mode))
    def call_operation(case):
        case.call_and_validate(headers=headers, checks=CHECKS)

    call_operation()


@pytest.mark.parametrize(("path", "field"), JSON_FIELDS)
def test_a_hostile_json_field(own, path, field):
    @limit_examples(15)
    @given(hostile_values)
    def post_value(value):
        check_reply(own.manager.client.post(path, json={"entries": [], field: value}))

    post_value()
    for text in HOSTILE_TEXTS:
        check_reply(own.manager.client.post(path, json={"entries": [], field: text}))


@limit_examples(30)
@given(st.sampled_from(JSON_FIELDS), st.binary(max_size=20) | hostile_values.map(json.dumps))
def test_a_body_that_is_not_the_expected_object(own, field, body):
    check_reply(own.manager.client.post(field[0], data=body, content_type="application/json"))


@limit_examples(30)
@given(st.integers(0, 3), hostile_texts | st.integers().map(str))
def test_an_altered_cursor(own, index, text):
    parts = own.manager.pull_page()["cursor"].split(".")
    parts[index] = text

    check_reply(own.manager.client.get("/sync/pull?" + encode_form({"since": ".".join(parts)})))


@limit_examples(60)
@given(st.sampled_from([*AUTHORIZE_QUERY, "email", "password"]), hostile_texts)
def test_a_sign_in_with_one_hostile_parameter(app, own, name, text):
    query = encode_form(AUTHORIZE_QUERY | {name: text})
    form = {"email": own.manager.email, "password": PASSWORD, name: text}
    url = f"{PUBLIC_URL}/auth/{own.code}/sign-in?{query}"
    limiter.reset()

    check_reply(app.test_client().get(url))
    check_reply(post_form(app.test_client(), url, form))


@limit_examples(40)
@given(
    st.sampled_from(["authorization_code", "refresh_token"]),
    st.sampled_from([*TOKEN_FIELDS, "scope", "client_secret"]),
    hostile_texts,
)
def test_a_token_request_with_one_hostile_parameter(app, own, grant_type, name, text):
    form = {
        "grant_type": grant_type,
        "client_id": AUTHORIZE_QUERY["client_id"],
        "redirect_uri": AUTHORIZE_QUERY["redirect_uri"],
        "code": SignInFlow(app, own.code).obtain_code(own.technician.email),
        "code_verifier": CODE_VERIFIER,
        "refresh_token": own.technician.tokens["refresh_token"],
    }

    check_reply(post_form(app.test_client(), f"{PUBLIC_URL}/auth/token", form | {name: text}))


@limit_examples(15)
@given(hostile_texts)
def test_hostile_text_in_the_password_pages(app, own, text):
    user = own.manager.create("users", displayName="New", email=f"{uuid4().hex}@example.org")
    with app.app_context():
        token = issue_password_token(user["id"], CODE_LIFETIME)
        db.session.commit()
    form = {"email": text, "password": text + PASSWORD, "confirmation": text + PASSWORD}

    for path in (f"/auth/{own.code}/forgot-password", f"/password/{token}"):
        check_reply(post_form(app.test_client(), PUBLIC_URL + path, form))


@pytest.mark.parametrize("text", HOSTILE_TEXTS, ids=lambda text: ascii(text[:8]))
def test_hostile_text_in_the_path_of_every_route(app, own, text):
    segment = quote(text, safe="", errors="surrogatepass")

    for rule in app.url_map.iter_rules():
        if rule.arguments:
            url = PUBLIC_URL + re.sub("<.*?>", segment, rule.rule)
            check_reply(own.manager.client.get(url, buffered=True))
            check_reply(own.manager.client.post(url, buffered=True))


@limit_examples(40)
@given(
    st.sampled_from(HEADER_NAMES),
    st.sampled_from(["", "Bearer ", "Basic ", "bytes=", "multipart/form-data; boundary="]),
    st.text(st.characters(codec="latin-1", exclude_characters="\r\n"), max_size=12),
)
@example("Authorization", "Basic ", "é")
def test_a_hostile_header(own, name, prefix, text):
    client, headers = own.manager.client, {name: prefix + text}

    check_reply(
        client.get(f"/media/{own.records['photos']['fileKey']}", headers=headers, buffered=True)
    )
    for path in ("/media", "/sync/push", "/auth/token", f"/auth/{own.code}/forgot-password"):
        check_reply(client.post(PUBLIC_URL + path, headers=headers, data=b"a=b"))


@limit_examples(40)
@given(
    st.sampled_from(["JPEG", "PNG", "WEBP"]),
    st.integers(0, 200),
    st.binary(max_size=8),
    st.booleans(),
)
def test_a_damaged_image(own, image_format, offset, replacement, is_truncated):
    image = build_image(image_format)
    offset %= len(image)
    ending = b"" if is_truncated else image[offset + len(replacement) :]
    content = image[:offset] + replacement + ending

    check_reply(own.manager.client.post("/media", data={"file": (BytesIO(content), "file")}))
