import pytest
from pydantic import ValidationError

from rivetlog.config import Settings
from tests.auth.support import invite_user, pull_user, read_link, read_part, travel_forward
from tests.support import build_create


def list_recipients(messages):
    return sorted(message["To"] for message in messages)


def test_urgent_work_is_mailed_to_its_assignees(plant, technician, north_technician, inbox):
    plant.add_intervention(technician, north_technician, priority=1)

    assert list_recipients(inbox.receive()) == sorted([technician.email, north_technician.email])


def test_unassigned_urgent_work_is_mailed_to_the_managers(plant, manager, technician, inbox):
    colleague = plant.add_device(role="manager")
    technician.create("interventions", title="Leak", equipmentId=plant.north_pump["id"], priority=1)

    assert list_recipients(inbox.receive()) == sorted([manager.email, colleague.email])


def test_other_priorities_are_not_mailed(plant, technician, inbox):
    plant.add_intervention(technician, priority=2)

    assert inbox.receive() == []


def test_imported_urgent_work_is_not_mailed(plant, technician, inbox):
    history = {"createdAt": "2024-03-01T08:00:00Z"}
    plant.add_intervention(technician, priority=1, importedHistory=history)

    assert inbox.receive() == []


def test_editing_urgent_work_does_not_mail_it_again(plant, manager, technician, inbox):
    manager.update("interventions", plant.add_intervention(technician, priority=1), title="Leak")

    assert len(inbox.receive()) == 1


def test_a_replayed_push_mails_once(manager, inbox):
    entry = build_create("users", email="lea@example.org", displayName="Léa")
    manager.push(entry)
    manager.push(entry)

    assert len(inbox.receive()) == 1


def test_the_link_of_urgent_work_opens_the_app(flow, plant, technician, inbox):
    intervention = plant.add_intervention(technician, priority=1)

    page = flow.client.get(read_link(inbox.receive()[0])).text

    assert f"rivetlog://work/{intervention['id']}" in page


def test_mail_is_in_the_language_of_its_recipient(plant, technician, inbox):
    technician.update("users", pull_user(technician, technician.user_id), locale="fr")
    plant.add_intervention(technician, priority=1)

    assert "vous est affectée" in read_part(inbox.receive()[0], "plain")


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("=SUM(A1) {number} {{ 1 + 1 }}", "=SUM(A1) {number} {{ 1 + 1 }}"),
        ("<img src=x>", "<img src=x>"),
        ("Leak\r\nBcc: sam@example.org", "Leak Bcc: sam@example.org"),
        ("=?utf-8?q?Leak?=", "= ?utf-8?q?Leak?="),
        ("Échangeur " * 19 + "bouché", "Échangeur " * 19 + "bouché"),
    ],
)
def test_a_title_stays_text_in_the_subject(plant, technician, inbox, title, expected):
    number = plant.add_intervention(technician, priority=1, title=title)["number"]

    assert inbox.receive()[0]["Subject"] == f"Urgent: {expected} ({number})"


def test_markup_stays_text_in_the_body(plant, technician, inbox):
    plant.add_intervention(technician, priority=1, title="<img src=x>", description="<img src=x>")

    [message] = inbox.receive()

    assert "<img" not in read_part(message, "html")
    assert read_part(message, "plain").count("<img src=x>") == 2


def test_a_description_without_spaces_fits_the_smtp_line_limit(plant, technician, inbox):
    plant.add_intervention(technician, priority=1, description='"' * 20_000)

    assert len(inbox.receive()) == 1


def test_sent_mail_is_not_sent_again(manager, inbox):
    invite_user(manager)
    inbox.receive()

    with travel_forward(hours=1):
        assert inbox.receive() == []


def test_a_refused_mail_does_not_block_the_next(manager, inbox):
    inbox.refused_addresses = {invite_user(manager)["email"]}
    invite_user(manager, email="sam@example.org")

    assert list_recipients(inbox.receive()) == ["sam@example.org"]


@pytest.mark.parametrize(
    ("delay", "expected_count"), [({"minutes": 1}, 0), ({"minutes": 6}, 1), ({"days": 4}, 0)]
)
def test_a_refused_mail_is_retried_after_a_delay_for_three_days(
    manager, inbox, delay, expected_count
):
    inbox.refused_addresses = {invite_user(manager)["email"]}
    inbox.receive()
    inbox.refused_addresses = set()

    with travel_forward(**delay):
        assert len(inbox.receive()) == expected_count


@pytest.mark.parametrize(("name", "value"), [("mail_security", "starttls"), ("mail_server", None)])
def test_mail_waits_until_the_smtp_server_is_usable(app, manager, inbox, name, value):
    invite_user(manager)
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(app.config["SETTINGS"], name, value)
        assert inbox.receive() == []

    assert len(inbox.receive()) == 1


def test_mail_to_a_user_deactivated_meanwhile_is_dropped(manager, inbox):
    manager.update("users", invite_user(manager), isActive=False)

    assert inbox.receive() == []


def test_a_mail_server_requires_a_sender_and_a_public_url(app):
    values = app.config["SETTINGS"].model_dump() | {"mail_server": "smtp.example"}

    with pytest.raises(ValidationError, match="MAIL_SENDER and PUBLIC_URL"):
        Settings(**values)
