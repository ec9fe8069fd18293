"""Creates chat records as the app does."""

from uuid import UUID

from rivetlog.chat.ids import derive_read_mark_id, derive_thread_id
from tests.support import build_entry


def build_thread(intervention):
    thread_id = derive_thread_id(UUID(intervention["id"]))
    return build_entry("chatThreads", str(thread_id), {"interventionId": intervention["id"]})


def build_read_mark(thread, device):
    mark_id = derive_read_mark_id(UUID(thread["id"]), UUID(device.user_id))
    return build_entry("chatReadMarks", str(mark_id), {"threadId": thread["id"]})


def create_group(author, *members):
    member_ids = [device.user_id for device in (author, *members)]
    return author.create("chatThreads", name="Night shift", memberIds=member_ids)


def post_message(author, thread, text="Hello"):
    return author.create("chatMessages", threadId=thread["id"], text=text)
