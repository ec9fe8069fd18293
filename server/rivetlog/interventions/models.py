"""Interventions and the time spent on them."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from rivetlog.database import PydanticJson, build_array_index
from rivetlog.interventions.schemas import ImportedHistory, StepTick
from rivetlog.procedures.schemas import Step
from rivetlog.sync.models import SyncedRecord


class Intervention(SyncedRecord):
    __tablename__ = "interventions"
    __allow_unmapped__ = True
    __table_args__ = (build_array_index("assignee_ids"),)

    number: Mapped[str]
    title: Mapped[str]
    description: Mapped[str]
    equipment_id: Mapped[UUID] = mapped_column(ForeignKey("equipment.id"), index=True)
    type: Mapped[str]
    priority: Mapped[int]
    status: Mapped[str]
    assignee_ids: Mapped[list[UUID]]
    # Everyone who is or was assigned. Their offline work is accepted after a reassignment.
    participant_ids: Mapped[list[UUID]]
    planned_start: Mapped[datetime | None]
    planned_end: Mapped[datetime | None]
    procedure_id: Mapped[UUID | None] = mapped_column(ForeignKey("procedures.id"))
    # A copy, so that editing the procedure never changes existing work.
    steps: Mapped[list[Step]] = mapped_column(PydanticJson(list[Step]))
    steps_done: Mapped[list[str]]
    step_ticks: Mapped[list[StepTick]] = mapped_column(PydanticJson(list[StepTick]))
    report: Mapped[str]
    pause_reason: Mapped[str]
    failure_cause: Mapped[str]
    downtime_start: Mapped[datetime | None]
    downtime_end: Mapped[datetime | None]
    # A signer who cannot draw signs by name alone, without a file.
    signature_file_id: Mapped[UUID | None] = mapped_column(index=True)
    signer_name: Mapped[str] = mapped_column(default="")
    signed_at: Mapped[datetime | None]
    follow_up_of_id: Mapped[UUID | None] = mapped_column(ForeignKey("interventions.id"))
    questionnaire_id: Mapped[UUID | None] = mapped_column(ForeignKey("questionnaires.id"))
    preventive_plan_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("preventive_plans.id"), index=True
    )
    customer_id: Mapped[UUID | None] = mapped_column(ForeignKey("customers.id"))
    # A preventive occurrence's due day, which rescheduling the work does not move.
    due_date: Mapped[date | None]
    # The earlier occurrences of the plan that were skipped in favour of this one.
    missed_count: Mapped[int]
    created_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]

    # Not a column: it is set only while the entry that imports the work is applied.
    imported_history: ImportedHistory | None = None


class TimeEntry(SyncedRecord):
    __tablename__ = "time_entries"
    __table_args__ = (Index(None, "user_id", postgresql_where=text('"end" IS NULL')),)

    intervention_id: Mapped[UUID] = mapped_column(ForeignKey("interventions.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    start: Mapped[datetime]
    end: Mapped[datetime | None]
    # True while `end` is the server's estimate, which the owner's own value replaces.
    is_end_estimated: Mapped[bool] = mapped_column(default=False)
