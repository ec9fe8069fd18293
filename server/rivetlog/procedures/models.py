"""Procedures: reusable lists of steps."""

from sqlalchemy.orm import Mapped, mapped_column

from rivetlog.database import PydanticJson
from rivetlog.procedures.schemas import Step
from rivetlog.sync.models import SyncedRecord


class Procedure(SyncedRecord):
    __tablename__ = "procedures"

    name: Mapped[str]
    steps: Mapped[list[Step]] = mapped_column(PydanticJson(list[Step]))
