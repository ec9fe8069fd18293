"""Locations: sites, buildings and areas."""

from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rivetlog.sync.queries import TreeRecord


class Location(TreeRecord):
    __tablename__ = "locations"

    name: Mapped[str]
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("locations.id"), index=True)
    lat: Mapped[float | None]
    lng: Mapped[float | None]
