import pytest

from rivetlog import SERVER_VERSION
from rivetlog.config import APP_REDIRECT_URI
from rivetlog.database import db
from rivetlog.organisations.models import User
from tests.auth.support import (
    SignInFlow,
    invite_user,
    pull_organisation,
    pull_user,
    travel_forward,
)
from tests.support import Plant


def discover(flow, organisation_code):
    return flow.client.post("/auth/discover", json={"organisationCode": organisation_code})


def test_discovery_ignores_case_and_spaces_in_the_code(flow, plant):
    reply = discover(flow, f" {plant.code.upper()} ").json

    assert reply["signInUrl"].endswith(f"/auth/{plant.code}/sign-in")
    assert reply["serverVersion"] == SERVER_VERSION


@pytest.mark.parametrize("code", ["unknown", "", "a\x00b"])
def test_discovery_of_an_unknown_code_is_a_404(flow, code):
    response = discover(flow, code)

    assert (response.status_code, response.json["code"]) == (404, "organisation_not_found")


def test_signing_in_redirects_to_the_app_with_the_state(flow, technician):
    location = flow.submit(technician.email.upper()).location

    assert location.startswith(f"{APP_REDIRECT_URI}?code=")
    assert location.endswith("&state=state-1")


def test_the_code_yields_tokens_that_authenticate_the_user(flow, technician):
    tokens = flow.sign_in(technician.email)

    assert tokens["user_id"] == technician.user_id
    assert flow.pull(tokens["access_token"]).status_code == 200


def test_signing_in_sets_no_cookie(flow, technician):
    assert "Set-Cookie" not in flow.submit(technician.email).headers


def test_passwords_are_stored_with_argon2(app, technician):
    with app.app_context():
        assert db.session.get_one(User, technician.user_id).password_hash.startswith("$argon2id$")


@pytest.mark.parametrize(
    "overrides",
    [
        {"redirect_uri": "https://other.example/callback"},
        {"redirect_uri": f"{APP_REDIRECT_URI}/extra"},
        {"redirect_uri": "https://other.example/callback", "response_type": "token"},
        {"redirect_uri": None},
        {"client_id": "other"},
        {"code_challenge": None, "code_challenge_method": None},
        {"code_challenge": None},
        {"code_challenge_method": None},
        {"code_challenge_method": "plain"},
    ],
    ids=str,
)
def test_an_invalid_authorization_request_is_never_redirected(flow, technician, overrides):
    response = flow.submit(technician.email, **overrides)

    assert (response.status_code, response.location) == (400, None)


@pytest.mark.parametrize(
    "overrides",
    [
        {"code_verifier": "w" * 64},
        {"code_verifier": None},
        {"redirect_uri": "rivetlog://other"},
        {"client_id": "other"},
    ],
    ids=str,
)
def test_a_code_is_refused_with_other_parameters(flow, technician, overrides):
    assert flow.exchange(flow.obtain_code(technician.email), **overrides).status_code == 400


def test_a_code_works_once(flow, technician):
    code = flow.obtain_code(technician.email)

    assert [flow.exchange(code).status_code for _ in range(2)] == [200, 400]


def test_a_code_expires(flow, technician):
    code = flow.obtain_code(technician.email)

    with travel_forward(minutes=6):
        assert flow.exchange(code).status_code == 400


def test_a_wrong_password_and_an_unknown_email_get_the_same_page(flow, technician):
    known = flow.submit(technician.email, "wrong")
    unknown = flow.submit("nobody@example.org", "wrong")

    assert known.status_code == unknown.status_code == 401
    assert known.text.replace(technician.email, "nobody@example.org") == unknown.text


def test_a_deactivated_user_cannot_sign_in(flow, manager, technician):
    manager.update("users", pull_user(manager, technician.user_id), isActive=False)

    assert flow.submit(technician.email).status_code == 401


def test_an_invited_user_cannot_sign_in_with_an_empty_password(flow, manager):
    assert flow.submit(invite_user(manager)["email"], "").status_code == 401


def test_a_user_cannot_sign_in_to_another_organisation(app, technician):
    assert SignInFlow(app, Plant(app).code).submit(technician.email).status_code == 401


def fail_ten_times(flow, email):
    for _ in range(10):
        flow.submit(email, "wrong")


def test_ten_failures_block_the_account_however_its_email_is_typed(flow, technician):
    fail_ten_times(flow, technician.email)

    assert flow.submit(f" {technician.email.upper()}").status_code == 429


def test_a_blocked_account_does_not_block_colleagues(flow, manager, technician):
    fail_ten_times(flow, technician.email)

    assert flow.submit(manager.email).status_code == 303


def test_the_block_ends_after_fifteen_minutes(flow, technician):
    fail_ten_times(flow, technician.email)

    with travel_forward(minutes=16):
        assert flow.submit(technician.email).status_code == 303


def test_successful_sign_ins_are_not_limited(flow, technician):
    assert {flow.submit(technician.email).status_code for _ in range(12)} == {303}


def test_guessing_organisation_codes_is_limited(flow):
    statuses = [discover(flow, "unknown").status_code for _ in range(1001)]

    assert statuses[-2:] == [404, 429]


def test_markup_stays_text_on_the_page(flow, manager):
    manager.update("organisations", pull_organisation(manager), name="<img src=x>")

    page = flow.submit('"><img src=x>', "wrong", state='"><img src=x>').text

    assert "<img src=x>" not in page
    assert "<h1>&lt;img src=x&gt;</h1>" in page


def test_the_page_uses_the_language_of_the_app(flow):
    assert "Se connecter" in flow.open_page(ui_locales="fr").text
