import pytest
from sqlalchemy import select

from rivetlog.auth.cleanup import delete_expired_credentials
from rivetlog.auth.models import DeviceSession
from rivetlog.database import db
from tests.auth.support import pull_user, travel_forward
from tests.support import build_create


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (16, 401)])
def test_an_access_token_lasts_fifteen_minutes(flow, technician, minutes, expected_status):
    with travel_forward(minutes=minutes):
        assert flow.pull(technician.tokens["access_token"]).status_code == expected_status


def test_an_access_token_that_was_accepted_before_still_expires(flow, technician):
    technician.pull()

    with travel_forward(minutes=16):
        assert flow.pull(technician.tokens["access_token"]).status_code == 401


def test_a_request_without_a_token_is_a_401(flow):
    assert flow.client.get("/sync/pull").status_code == 401


def test_a_refresh_token_is_not_an_access_token(flow, technician):
    assert flow.pull(technician.tokens["refresh_token"]).status_code == 401


def test_an_access_token_is_not_a_refresh_token(flow, technician):
    assert flow.refresh({"refresh_token": technician.tokens["access_token"]}).status_code == 401


def test_a_refused_refresh_is_a_401(flow):
    response = flow.refresh({"refresh_token": "invalid"})

    assert (response.status_code, response.json["code"]) == (401, "invalid_grant")


def test_a_refresh_rotates_the_refresh_token(flow, technician):
    tokens = flow.refresh(technician.tokens).json

    assert tokens["refresh_token"] != technician.tokens["refresh_token"]


def test_a_lost_refresh_reply_retried_two_hours_later_continues_the_session(flow, technician):
    flow.refresh(technician.tokens)

    with travel_forward(hours=2):
        tokens = flow.refresh(technician.tokens).json

        assert flow.pull(tokens["access_token"]).status_code == 200
        assert flow.refresh(tokens).status_code == 200


def test_a_refresh_token_ends_when_its_successor_is_used(flow, technician):
    flow.refresh(flow.refresh(technician.tokens).json)

    assert flow.refresh(technician.tokens).status_code == 401


def test_each_device_rotates_its_own_tokens(flow, technician):
    flow.refresh(flow.refresh(flow.sign_in(technician.email)).json)

    assert flow.refresh(technician.tokens).status_code == 200


def test_an_unused_refresh_token_expires(flow, technician):
    with travel_forward(days=91):
        assert flow.refresh(technician.tokens).status_code == 401


def test_deactivation_refuses_both_tokens_at_once(flow, manager, technician):
    manager.update("users", pull_user(manager, technician.user_id), isActive=False)

    assert flow.pull(technician.tokens["access_token"]).status_code == 401
    assert flow.refresh(technician.tokens).status_code == 401


def test_reactivation_does_not_revive_old_tokens(flow, manager, technician):
    user = manager.update("users", pull_user(manager, technician.user_id), isActive=False)
    manager.update("users", user, isActive=True)

    assert flow.refresh(technician.tokens).status_code == 401


def test_a_role_change_applies_to_a_token_issued_before_it(plant, manager):
    colleague = plant.add_device(role="manager")
    manager.update("users", pull_user(manager, colleague.user_id), role="technician")

    result = colleague.push_one(build_create("procedures", name="Lockout"))

    assert result["error"]["code"] == "forbidden"


def sign_out(flow, tokens):
    flow.client.post("/auth/sign-out", json={"refreshToken": tokens["refresh_token"]})


def test_signing_out_revokes_both_tokens(flow, technician):
    sign_out(flow, technician.tokens)

    assert flow.pull(technician.tokens["access_token"]).status_code == 401
    assert flow.refresh(technician.tokens).status_code == 401


def test_signing_out_leaves_other_devices_signed_in(flow, technician):
    sign_out(flow, flow.sign_in(technician.email))

    assert flow.refresh(technician.tokens).status_code == 200


@pytest.mark.parametrize(("days", "expected_count"), [(89, 1), (91, 0)])
def test_cleanup_deletes_only_expired_sessions(app, technician, days, expected_count):
    with travel_forward(days=days), app.app_context():
        delete_expired_credentials()
        sessions = db.session.scalars(select(DeviceSession).filter_by(user_id=technician.user_id))

        assert len(sessions.all()) == expected_count
