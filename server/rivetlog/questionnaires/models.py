"""Questionnaires and their responses."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rivetlog.database import PydanticJson
from rivetlog.questionnaires.schemas import Answer, Question
from rivetlog.sync.models import SyncedRecord


class Questionnaire(SyncedRecord):
    __tablename__ = "questionnaires"

    title: Mapped[str]
    questions: Mapped[list[Question]] = mapped_column(PydanticJson(list[Question]))
    status: Mapped[str]


class QuestionnaireResponse(SyncedRecord):
    """One user's answers on one intervention. Each assignee has their own, so none conflict."""

    __tablename__ = "questionnaire_responses"

    questionnaire_id: Mapped[UUID] = mapped_column(ForeignKey("questionnaires.id"), index=True)
    intervention_id: Mapped[UUID] = mapped_column(ForeignKey("interventions.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Copies of what the author saw, so that editing the questionnaire never changes a response.
    title: Mapped[str]
    questions: Mapped[list[Question]] = mapped_column(PydanticJson(list[Question]))
    answers: Mapped[list[Answer]] = mapped_column(PydanticJson(list[Answer]))
    # A response exists as a `draft` only to be the parent of photos taken before submission.
    status: Mapped[str]
    submitted_at: Mapped[datetime | None]
    reviewer_note: Mapped[str]
    reviewer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    reviewed_at: Mapped[datetime | None]
