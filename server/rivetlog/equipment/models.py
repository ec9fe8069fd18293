"""Equipment."""

from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rivetlog.database import PydanticJson
from rivetlog.equipment.schemas import Characteristic, EquipmentPart
from rivetlog.sync.queries import TreeRecord


class Equipment(TreeRecord):
    __tablename__ = "equipment"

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
