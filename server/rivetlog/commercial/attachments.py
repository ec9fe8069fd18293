"""The `attachments` collection: the files of quotes, invoices, orders and contracts."""

from typing import Any

from sqlalchemy import false, or_

from rivetlog.access.viewer import Right, Viewer
from rivetlog.commercial.models import AGREEMENT_MODELS, Attachment
from rivetlog.commercial.schemas import AttachmentFields, AttachmentRecord
from rivetlog.sync.collection import Collection, Filter, Reference
from rivetlog.sync.registry import get_collection
from rivetlog.sync.write import Write


def list_parent_collections() -> list[Collection[Any]]:
    return [get_collection(model) for model in AGREEMENT_MODELS]


class Attachments(Collection[Attachment]):
    """An attachment has the rights of its parent, whatever the parent's status."""

    name = "attachments"
    model = Attachment
    fields_schema = AttachmentFields
    record_schema = AttachmentRecord
    references = tuple(
        Reference(
            Attachment.parent_id,
            model,
            on_delete="cascade",
            inherits_visibility=True,
            type_attribute="parent_type",
        )
        for model in AGREEMENT_MODELS
    )
    file_key_attribute = "file_key"

    def is_available(self, viewer: Viewer) -> bool:
        return any(parents.is_available(viewer) for parents in list_parent_collections())

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        parent_filters = [
            (Attachment.parent_type == parents.name)
            & parents.build_reference_filter(Attachment.parent_id, viewer, right)
            for parents in list_parent_collections()
        ]
        return or_(false(), *parent_filters)

    def authorize_create(self, write: Write[Attachment]) -> None:
        for parents in list_parent_collections():
            if parents.name == write.record.parent_type:
                parents.require_right(write.viewer, write.record.parent_id, "use")

    def authorize_update(self, write: Write[Attachment]) -> None:
        super().authorize_update(write)
        write.refuse_changes("parent_type", "parent_id", "mime", "file_key", "size")

    def authorize_delete(self, write: Write[Attachment]) -> None:
        self.require_right(write.viewer, write.record.id, "use")
