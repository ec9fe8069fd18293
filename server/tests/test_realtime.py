from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from rivetlog.auth.oauth import start_session
from rivetlog.clock import get_current_time
from rivetlog.database import db
from rivetlog.organisations.models import User
from tests.chat_support import build_thread, create_group, post_message
from tests.support import Device, build_create


@pytest.fixture
def open_socket(app):
    sockets = []

    def open_with_auth(auth):
        sockets.append(app.extensions["socketio"].test_client(app, auth=auth))
        return sockets[-1]

    yield open_with_auth
    for socket in sockets:
        if socket.is_connected():
            socket.disconnect()


@pytest.fixture
def connect(open_socket):
    return lambda device: open_socket({"token": device.tokens["access_token"]})


@pytest.fixture
def sweep_after(app):
    def sweep(**duration):
        with time_machine.travel(get_current_time() + timedelta(**duration)):
            app.extensions["connections"].sweep()

    return sweep


def list_events(socket):
    return [event["args"][0] for event in socket.get_received()]


def list_records(socket, collection):
    events = list_events(socket)
    return [record for event in events for record in event["records"].get(collection, [])]


def sign_in_again(app, device):
    with app.app_context():
        tokens = start_session(db.session.get_one(User, device.user_id))
        db.session.commit()
    return Device(app, device.user_id, device.email, tokens)


def sign_out(device):
    device.client.post("/auth/sign-out", json={"refreshToken": device.tokens["refresh_token"]})


@pytest.mark.parametrize("auth", [None, "text", {}, {"token": None}, {"token": "not a token"}])
def test_a_socket_without_a_valid_token_is_refused(open_socket, auth):
    assert not open_socket(auth).is_connected()


def test_a_refresh_token_does_not_open_a_socket(open_socket, technician):
    assert not open_socket({"token": technician.tokens["refresh_token"]}).is_connected()


def test_a_message_reaches_the_members_of_its_group(connect, manager, technician):
    group = create_group(manager, technician)
    socket = connect(technician)

    message = post_message(manager, group)

    assert list_records(socket, "chatMessages") == [message]


def test_a_manager_outside_a_group_hears_nothing_of_it(connect, manager, technician):
    socket = connect(manager)

    post_message(technician, create_group(technician))

    assert list_events(socket) == []


def test_a_former_assignee_receives_no_message(connect, plant, manager, technician):
    work = plant.add_intervention(technician)
    thread = manager.push_accepted(build_thread(work))
    socket = connect(technician)

    manager.update("interventions", work, assigneeIds=[])
    post_message(manager, thread)

    assert list_records(socket, "chatMessages") == []


def test_a_batch_gives_each_user_only_their_own_messages(connect, manager, technician):
    threads = {"Shared": create_group(manager, technician), "Private": create_group(manager)}
    socket = connect(technician)

    manager.push(
        *(
            build_create("chatMessages", threadId=thread["id"], text=text)
            for text, thread in threads.items()
        )
    )

    assert [message["text"] for message in list_records(socket, "chatMessages")] == ["Shared"]


def test_a_rejected_message_is_not_sent(connect, manager, technician, north_technician):
    group = create_group(manager, technician)
    socket = connect(technician)

    north_technician.push(build_create("chatMessages", threadId=group["id"], text="Hello"))

    assert list_events(socket) == []


def test_each_assignee_receives_only_their_own_notification(
    connect, plant, technician, north_technician
):
    socket = connect(technician)

    plant.add_intervention(technician, north_technician)

    assert [item["userId"] for item in list_records(socket, "notifications")] == [
        technician.user_id
    ]


def test_a_change_to_my_work_makes_me_pull_at_once(connect, plant, manager, technician):
    work = plant.add_intervention(technician)
    socket = connect(technician)

    manager.update("interventions", work, title="Replace both seals")

    assert list_events(socket) == [{"maxDelayMs": 0, "records": {}}]


def test_reading_a_notification_reaches_my_other_device_only(app, connect, plant, technician):
    plant.add_intervention(technician)
    [notification] = technician.pull_list("notifications")
    own_socket, other_socket = connect(technician), connect(sign_in_again(app, technician))

    technician.update("notifications", notification, read=True)

    assert [item["read"] for item in list_records(other_socket, "notifications")] == [True]
    assert list_events(own_socket) == []


def test_a_change_that_concerns_only_its_own_device_costs_no_query(
    connect, manager, plant, record_statements
):
    work = plant.add_intervention()
    with record_statements() as statements_without_socket:
        work = manager.update("interventions", work, title="Replace the seal")
    connect(manager)

    with record_statements() as statements:
        manager.update("interventions", work, title="Replace both seals")

    assert statements == statements_without_socket


def test_a_message_is_sent_once_when_another_entry_of_its_batch_is_rejected(
    connect, manager, technician
):
    group = create_group(manager, technician)
    socket = connect(technician)

    manager.push(
        build_create("chatMessages", threadId=group["id"], text="Hello"),
        build_create("locations", name=""),
    )

    assert [message["text"] for message in list_records(socket, "chatMessages")] == ["Hello"]


def test_other_changes_are_announced_at_most_every_30_seconds(
    connect, sweep_after, plant, technician
):
    socket = connect(technician)
    event_counts = []

    for seconds in (10, 31, 45, 62):
        plant.add_equipment(plant.north_site)
        sweep_after(seconds=seconds)
        event_counts.append(len(list_events(socket)))

    assert event_counts == [0, 1, 0, 1]


def test_a_message_to_few_devices_makes_them_pull_at_once(connect, manager, technician):
    group = create_group(manager, technician)
    socket = connect(technician)

    post_message(manager, group)

    assert [event["maxDelayMs"] for event in list_events(socket)] == [0]


def test_a_message_to_many_devices_is_carried_at_once_and_postpones_their_pulls(
    app, connect, manager, technician
):
    group = create_group(manager, technician)
    sockets = [connect(sign_in_again(app, technician)) for _ in range(11)]

    message = post_message(manager, group)

    expected_event = {"maxDelayMs": 60_000, "records": {"chatMessages": [message]}}
    assert list_events(sockets[0]) == [expected_event]


def test_a_photo_message_to_many_devices_only_spreads_their_pulls(
    app, connect, manager, technician
):
    group = create_group(manager, technician)
    sockets = [connect(sign_in_again(app, technician)) for _ in range(11)]

    manager.create("chatMessages", threadId=group["id"], text="", photoId=str(uuid4()))

    # The technician's first session is the twelfth.
    assert [event["maxDelayMs"] for event in list_events(sockets[0])] == [3000]


def test_the_people_concerned_wait_30_seconds_at_most(app, connect, plant, technician):
    socket = connect(technician)
    for _ in range(130):
        sign_in_again(app, technician)

    plant.add_intervention(technician)

    assert [event["maxDelayMs"] for event in list_events(socket)] == [30_000]


def test_the_first_message_of_a_thread_only_spreads_the_pulls_of_many_devices(
    app, connect, plant, manager, technician
):
    thread = build_thread(plant.add_intervention(technician))
    sockets = [connect(sign_in_again(app, technician)) for _ in range(11)]

    manager.push(thread, build_create("chatMessages", threadId=thread["docId"], text="Hello"))

    assert [event["maxDelayMs"] for event in list_events(sockets[0])] == [3000]


@pytest.mark.parametrize(
    ("device_count", "expected_ms"), [(1, 10_000), (60, 15_000), (300, 60_000)]
)
def test_an_announcement_is_spread_more_in_a_larger_organisation(
    connect, sweep_after, plant, technician, device_count, expected_ms
):
    sockets = [connect(technician) for _ in range(device_count)]
    plant.add_equipment(plant.north_site)

    sweep_after(seconds=31)

    assert list_events(sockets[0]) == [{"maxDelayMs": expected_ms}]


def test_a_pull_postpones_the_next_announcement(connect, sweep_after, plant, technician):
    socket = connect(technician)
    with time_machine.travel(get_current_time() + timedelta(seconds=20)):
        technician.pull()
    plant.add_equipment(plant.north_site)
    event_counts = []

    for seconds in (31, 51):
        sweep_after(seconds=seconds)
        event_counts.append(len(list_events(socket)))

    assert event_counts == [0, 1]


def test_nothing_is_announced_without_a_change(connect, sweep_after, technician):
    socket = connect(technician)

    sweep_after(seconds=31)

    assert list_events(socket) == []


def test_deactivating_a_user_drops_their_socket(connect, manager, technician):
    socket = connect(technician)

    manager.update("users", manager.pull()["users"][technician.user_id], isActive=False)

    assert not socket.is_connected()


def test_a_signed_out_device_receives_nothing(connect, manager, technician):
    group = create_group(manager, technician)
    socket = connect(technician)

    sign_out(technician)
    post_message(manager, group)

    assert list_events(socket) == []


def test_signing_out_drops_only_that_devices_socket(app, connect, sweep_after, technician):
    socket, other_socket = connect(technician), connect(sign_in_again(app, technician))

    sign_out(technician)
    sweep_after(seconds=5)

    assert (socket.is_connected(), other_socket.is_connected()) == (False, True)


def test_a_socket_is_dropped_when_its_token_expires(connect, sweep_after, technician):
    socket = connect(technician)

    sweep_after(minutes=16)

    assert not socket.is_connected()


def test_a_socket_failure_does_not_fail_the_push(app, monkeypatch, connect, manager, technician):
    def raise_connection_error(*args, **kwargs):
        raise ConnectionError

    group = create_group(manager, technician)
    connect(technician)
    monkeypatch.setattr(app.extensions["socketio"], "emit", raise_connection_error)

    message = post_message(manager, group)

    assert technician.pull_list("chatMessages") == [message]
