"""The tables of the questionnaires module."""

from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rivetlog.sync.models import SyncedRecord


class Questionnaire(SyncedRecord):
    __tablename__ = "questionnaires"

    title: Mapped[str]
    status: Mapped[str]


class QuestionnaireResponse(SyncedRecord):
    __tablename__ = "questionnaire_responses"

    questionnaire_id: Mapped[UUID] = mapped_column(ForeignKey("questionnaires.id"), index=True)
    intervention_id: Mapped[UUID] = mapped_column(ForeignKey("interventions.id"), index=True)
    status: Mapped[str]
