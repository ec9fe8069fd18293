"""The collections of the chat module."""

from typing import Any

from rivetlog.access.viewer import Right, Viewer
from rivetlog.chat.models import ChatMessage, ChatReadMark, ChatThread
from rivetlog.chat.schemas import (
    ChatMessageFields,
    ChatMessageRecord,
    ChatReadMarkFields,
    ChatReadMarkRecord,
    ChatThreadFields,
    ChatThreadRecord,
)
from rivetlog.sync.collection import Collection, Filter
from rivetlog.sync.queries import match_all_if


class ChatThreads(Collection[ChatThread]):
    name = "chatThreads"
    model = ChatThread
    fields_schema = ChatThreadFields
    record_schema = ChatThreadRecord
    module = "chat"

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        return match_all_if(viewer.is_manager)


class ChatMessages(Collection[ChatMessage]):
    name = "chatMessages"
    model = ChatMessage
    fields_schema = ChatMessageFields
    record_schema = ChatMessageRecord
    module = "chat"

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        return match_all_if(viewer.is_manager)


class ChatReadMarks(Collection[ChatReadMark]):
    name = "chatReadMarks"
    model = ChatReadMark
    fields_schema = ChatReadMarkFields
    record_schema = ChatReadMarkRecord
    module = "chat"

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        return match_all_if(viewer.is_manager)


COLLECTIONS: list[Collection[Any]] = [ChatThreads(), ChatMessages(), ChatReadMarks()]
