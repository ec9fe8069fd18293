import json
from pathlib import Path
from uuid import UUID, uuid4

import pytest

from rivetlog.chat.ids import derive_read_mark_id, derive_thread_id
from tests.chat_support import build_read_mark, build_thread, create_group, post_message
from tests.support import build_create, build_delete, build_update

CASES = json.loads((Path(__file__).parents[2] / "tests/cases/chat-ids.json").read_bytes())


def list_texts(device):
    messages = sorted(device.pull_list("chatMessages"), key=lambda message: message["position"])
    return [message["text"] for message in messages]


def push_for_error_code(device, entry):
    return device.push_one(entry)["error"]["code"]


def build_message(thread, **payload):
    return build_create("chatMessages", threadId=thread["id"], **{"text": "Hello", **payload})


def send_photo(author, thread):
    message = author.push_accepted(build_message(thread, text="", photoId=str(uuid4())))
    return author.create(
        "photos", parentType="chatMessages", parentId=message["id"], fileKey=str(uuid4())
    )


@pytest.fixture
def work(plant, technician):
    return plant.add_intervention(technician)


@pytest.fixture
def work_thread(manager, work):
    thread = manager.push_accepted(build_thread(work))
    post_message(manager, thread, "Parts are in")
    return thread


def test_ids_are_derived_as_in_the_app():
    thread_id = derive_thread_id(UUID(CASES["interventionId"]))

    assert str(thread_id) == CASES["threadId"]
    assert str(derive_read_mark_id(thread_id, UUID(CASES["userId"]))) == CASES["readMarkId"]


def test_two_devices_that_start_the_same_conversation_share_one_thread(
    technician, work, work_thread
):
    technician.push_accepted(build_thread(work))

    assert [thread["id"] for thread in technician.pull_list("chatThreads")] == [work_thread["id"]]


def test_an_interventions_thread_needs_the_derived_id(manager, work):
    entry = build_create("chatThreads", interventionId=work["id"])

    assert push_for_error_code(manager, entry) == "invalid_payload"


def test_a_group_cannot_take_an_interventions_thread_id(technician, work):
    entry = build_thread(work) | {"payload": {"name": "Ours", "memberIds": [technician.user_id]}}

    assert push_for_error_code(technician, entry) == "invalid_payload"


def test_assignees_and_every_manager_read_an_interventions_thread(plant, technician, work_thread):
    assert list_texts(technician) == ["Parts are in"]
    assert list_texts(plant.add_device(role="manager")) == ["Parts are in"]


def test_the_author_of_a_work_request_reads_its_thread(plant, manager, technician):
    request = technician.create("interventions", title="Leak", equipmentId=plant.north_pump["id"])
    post_message(manager, manager.push_accepted(build_thread(request)), "Where?")

    assert list_texts(technician) == ["Where?"]


def test_a_technician_who_only_sees_the_work_cannot_read_its_thread(north_technician, work_thread):
    assert list_texts(north_technician) == []


def test_a_technician_who_only_sees_the_work_cannot_post(north_technician, work_thread):
    assert push_for_error_code(north_technician, build_message(work_thread)) == "forbidden"


def test_a_reassignment_moves_the_thread_to_the_new_assignee(
    manager, technician, north_technician, work, work_thread
):
    technician.pull()
    north_technician.pull()

    manager.update("interventions", work, assigneeIds=[north_technician.user_id])

    assert list_texts(north_technician) == ["Parts are in"]
    assert list_texts(technician) == []
    assert technician.pull_list("chatThreads") == []


def test_a_former_assignees_offline_message_is_accepted(manager, technician, work, work_thread):
    manager.update("interventions", work, assigneeIds=[])

    post_message(technician, work_thread, "Valve is shut")

    assert list_texts(manager) == ["Parts are in", "Valve is shut"]


def test_deleting_an_intervention_removes_its_conversation(manager, technician, work, work_thread):
    technician.pull()

    manager.push_accepted(build_delete("interventions", work))

    assert list_texts(technician) == []


def test_disabling_interventions_hides_their_threads(manager, work_thread):
    [organisation] = manager.pull_list("organisations")

    manager.update("organisations", organisation, enabledModules=["equipment", "chat"])

    assert list_texts(manager) == []


def test_a_manager_does_not_read_a_group_that_they_are_not_in(manager, technician):
    post_message(technician, create_group(technician))

    assert list_texts(manager) == []


def test_a_new_member_receives_the_earlier_messages_and_photos(manager, technician):
    group = create_group(manager)
    photo = send_photo(manager, group)
    technician.pull()

    manager.update("chatThreads", group, memberIds=[manager.user_id, technician.user_id])

    assert list(technician.pull()["chatMessages"]) == [photo["parentId"]]
    assert list(technician.pull()["photos"]) == [photo["id"]]


def test_a_removed_member_loses_the_messages_and_photos(manager, technician):
    group = create_group(manager, technician)
    send_photo(manager, group)
    technician.pull()

    manager.update("chatThreads", group, memberIds=[manager.user_id])

    assert technician.pull_list("chatMessages") == []
    assert technician.pull_list("photos") == []


def test_an_outsider_cannot_join_a_group(manager, technician):
    group = create_group(manager)
    entry = build_update("chatThreads", group, memberIds=[manager.user_id, technician.user_id])

    assert push_for_error_code(technician, entry) == "forbidden"


def test_a_member_may_leave_a_group(manager, technician):
    group = create_group(manager, technician)

    technician.update("chatThreads", group, memberIds=[manager.user_id])

    assert technician.pull_list("chatThreads") == []


def test_a_technician_cannot_remove_a_member_from_a_colleagues_group(manager, technician):
    group = create_group(manager, technician)
    entry = build_update("chatThreads", group, memberIds=[technician.user_id])

    assert push_for_error_code(technician, entry) == "forbidden"


def test_messages_keep_their_order_of_arrival_whatever_the_clocks_say(manager, technician):
    group = create_group(manager, technician)

    manager.push(build_message(group, text="Question") | {"editedAt": "2099-01-01T00:00:00Z"})
    technician.push(build_message(group, text="Answer") | {"editedAt": "1999-01-01T00:00:00Z"})

    assert list_texts(manager) == ["Question", "Answer"]


def test_a_blank_message_is_rejected(manager):
    entry = build_message(create_group(manager), text=" \n")

    assert push_for_error_code(manager, entry) == "invalid_payload"


def test_only_its_author_attaches_a_photo_to_a_message(manager, technician):
    message = post_message(technician, create_group(manager, technician))
    entry = build_create(
        "photos", parentType="chatMessages", parentId=message["id"], fileKey=str(uuid4())
    )

    assert push_for_error_code(manager, entry) == "forbidden"


def test_a_read_mark_never_moves_back(technician, work_thread):
    mark = technician.push_accepted(build_read_mark(work_thread, technician))

    technician.update("chatReadMarks", mark, position=90)

    assert technician.update("chatReadMarks", mark, position=40)["position"] == 90


def test_a_read_mark_is_private(manager, technician, work_thread):
    technician.push_accepted(build_read_mark(work_thread, technician))

    assert manager.pull_list("chatReadMarks") == []
