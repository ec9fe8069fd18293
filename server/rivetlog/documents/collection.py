"""The collections of the documents module."""

from typing import Any

from rivetlog.access.viewer import Right, Viewer
from rivetlog.documents.models import Document
from rivetlog.documents.schemas import DocumentFields, DocumentRecord
from rivetlog.sync.collection import Collection, Filter
from rivetlog.sync.queries import match_all_if


class Documents(Collection[Document]):
    name = "documents"
    model = Document
    fields_schema = DocumentFields
    record_schema = DocumentRecord
    module = "documents"

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        return match_all_if(viewer.is_manager)


COLLECTIONS: list[Collection[Any]] = [Documents()]
