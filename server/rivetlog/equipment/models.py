"""Equipment."""

from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rivetlog.database import PydanticJson, build_array_index
from rivetlog.equipment.schemas import Characteristic, EquipmentPart
from rivetlog.sync.queries import TreeRecord, build_target_index


class Equipment(TreeRecord):
    __tablename__ = "equipment"
    __table_args__ = (
        build_array_index("assignee_ids"),
        build_array_index("document_ids"),
        build_target_index(),
    )

    code: Mapped[str]
    tag_id: Mapped[str | None]
    name: Mapped[str]
    location_id: Mapped[UUID | None] = mapped_column(ForeignKey("locations.id"), index=True)
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("equipment.id"), index=True)
    criticality: Mapped[str]
    characteristics: Mapped[list[Characteristic]] = mapped_column(
        PydanticJson(list[Characteristic])
    )
    parts: Mapped[list[EquipmentPart]] = mapped_column(PydanticJson(list[EquipmentPart]))
    document_ids: Mapped[list[UUID]]
    # The assignees of the undeleted work on this equipment or on an ancestor, sorted. Visibility
    # reads it instead of a user's whole history. `equipment.assignees` maintains it.
    assignee_ids: Mapped[list[UUID]]
