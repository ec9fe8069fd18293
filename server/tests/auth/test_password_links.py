import pytest
from sqlalchemy import select

from rivetlog.database import db
from rivetlog.sync.models import HistoryEntry
from tests.auth.support import (
    NEW_PASSWORD,
    PUBLIC_URL,
    invite_user,
    pull_user,
    read_link,
    travel_forward,
)

RESEND_TIME = "2030-01-01T00:00:00Z"


@pytest.fixture
def invitee(manager, inbox):
    return invite_user(manager)


@pytest.fixture
def invitation_link(invitee, inbox):
    return read_link(inbox.receive()[0])


@pytest.fixture
def reset_link(flow, technician, inbox):
    flow.request_reset(technician.email)
    return read_link(inbox.receive()[0])


def test_an_invited_user_sets_a_password_and_signs_in(flow, invitee, invitation_link):
    flow.set_password(invitation_link)

    assert flow.submit(invitee["email"], NEW_PASSWORD).status_code == 303


def test_setting_the_password_ends_the_invitation(flow, manager, invitee, invitation_link):
    assert pull_user(manager, invitee["id"])["invitedAt"] is not None

    flow.set_password(invitation_link)

    assert pull_user(manager, invitee["id"])["invitedAt"] is None


def test_the_password_hash_stays_out_of_the_history(app, flow, invitee, invitation_link):
    flow.set_password(invitation_link)

    with app.app_context():
        query = select(HistoryEntry.changes).filter_by(record_id=invitee["id"])
        assert "argon2" not in str(db.session.scalars(query).all())


def test_a_link_works_once(flow, invitation_link):
    assert [flow.set_password(invitation_link).status_code for _ in range(2)] == [200, 410]


def test_opening_a_link_does_not_use_it(flow, invitation_link):
    assert [flow.client.get(invitation_link).status_code for _ in range(2)] == [200, 200]


@pytest.mark.parametrize(("days", "expected_status"), [(6, 200), (8, 410)])
def test_an_invitation_lasts_seven_days(flow, invitation_link, days, expected_status):
    with travel_forward(days=days):
        assert flow.set_password(invitation_link).status_code == expected_status


@pytest.mark.parametrize(("minutes", "expected_status"), [(59, 200), (61, 410)])
def test_a_reset_link_lasts_one_hour(flow, reset_link, minutes, expected_status):
    with travel_forward(minutes=minutes):
        assert flow.set_password(reset_link).status_code == expected_status


@pytest.mark.parametrize("passwords", [("short",), (NEW_PASSWORD, "something else entirely")])
def test_a_refused_password_leaves_the_link_valid(flow, invitation_link, passwords):
    assert flow.set_password(invitation_link, *passwords).status_code == 400
    assert flow.set_password(invitation_link).status_code == 200


@pytest.mark.parametrize("payload", [{"isActive": False}, {"email": "fixed@example.org"}], ids=str)
def test_an_account_change_revokes_the_link(flow, manager, invitee, invitation_link, payload):
    manager.update("users", invitee, **payload)

    assert flow.set_password(invitation_link).status_code == 410


@pytest.mark.usefixtures("invitation_link")
def test_a_corrected_email_is_invited(manager, invitee, inbox):
    manager.update("users", invitee, email="fixed@example.org")

    assert [message["To"] for message in inbox.receive()] == ["fixed@example.org"]


def test_using_a_resent_link_revokes_the_first(flow, manager, invitee, invitation_link, inbox):
    manager.update("users", invitee, invitedAt=RESEND_TIME)

    assert flow.set_password(read_link(inbox.receive()[0])).status_code == 200
    assert flow.set_password(invitation_link).status_code == 410


def test_a_resend_after_the_user_joined_is_ignored(flow, manager, invitee, invitation_link, inbox):
    flow.set_password(invitation_link)

    user = manager.update("users", invitee, invitedAt=RESEND_TIME)

    assert (user["invitedAt"], inbox.receive()) == (None, [])


def test_a_reset_replaces_the_password(flow, technician, reset_link):
    flow.set_password(reset_link)

    assert flow.submit(technician.email).status_code == 401
    assert flow.submit(technician.email, NEW_PASSWORD).status_code == 303


def test_a_reset_ends_the_sessions(flow, technician, reset_link):
    flow.set_password(reset_link)

    assert flow.refresh(technician.tokens).status_code == 401


def test_a_reset_request_does_not_reveal_the_account(flow, technician):
    known = flow.request_reset(technician.email)
    unknown = flow.request_reset("nobody@example.org")

    assert (known.status_code, known.text) == (unknown.status_code, unknown.text)


def test_reset_requests_are_limited_whether_or_not_the_account_exists(flow, technician):
    for email in (technician.email, "nobody@example.org"):
        assert [flow.request_reset(email).status_code for _ in range(4)] == [200, 200, 200, 429]


def test_reset_requests_are_limited_per_address(flow):
    statuses = [flow.request_reset(f"{index}@example.org").status_code for index in range(301)]

    assert statuses[-2:] == [200, 429]


def test_a_deactivated_user_gets_no_reset_mail(flow, manager, technician, inbox):
    manager.update("users", pull_user(manager, technician.user_id), isActive=False)
    flow.request_reset(technician.email)

    assert inbox.receive() == []


def test_the_link_ignores_the_host_header(flow, technician, inbox):
    flow.request_reset(technician.email, headers={"Host": "other.example"})

    assert read_link(inbox.receive()[0]).startswith(f"{PUBLIC_URL}/password/")
