"""The wire format of interventions and time entries."""

from datetime import date
from typing import Literal
from uuid import UUID

from pydantic import Field

from rivetlog.procedures.schemas import Steps
from rivetlog.schemas import MAX_LIST_LENGTH, Instant, Line, Paragraph, RequiredLine, Schema
from rivetlog.sync.fields import RecordSchema

Status = Literal["planned", "assigned", "in_progress", "paused", "done", "validated", "cancelled"]
# Empty when nobody named a cause.
FailureCause = Literal[
    "", "wear", "lubrication", "contamination", "adjustment", "electrical", "misuse", "other"
]


class StepTick(Schema):
    step_id: str
    user_id: UUID
    at: Instant


class ImportedHistory(Schema):
    """The dates of work that an administrator imports, in any status."""

    created_at: Instant
    completed_at: Instant | None = None


class InterventionValues(Schema):
    title: RequiredLine
    equipment_id: UUID
    description: Paragraph = ""
    type: Literal["corrective", "preventive"] = "corrective"
    priority: Literal[1, 2, 3, 4] = 3
    status: Status = "planned"
    assignee_ids: list[UUID] = Field(default=[], max_length=MAX_LIST_LENGTH)
    planned_start: Instant | None = None
    planned_end: Instant | None = None
    procedure_id: UUID | None = None
    steps: Steps = Field(default=[])
    steps_done: list[RequiredLine] = Field(default=[], max_length=MAX_LIST_LENGTH)
    report: Paragraph = ""
    pause_reason: Line = ""
    failure_cause: FailureCause = ""
    downtime_start: Instant | None = None
    downtime_end: Instant | None = None
    signature_file_id: UUID | None = None
    signer_name: Line = ""
    follow_up_of_id: UUID | None = None
    questionnaire_id: UUID | None = None
    preventive_plan_id: UUID | None = None
    customer_id: UUID | None = None
    due_date: date | None = None
    missed_count: int = Field(default=0, ge=0, le=100_000)


class InterventionFields(InterventionValues):
    imported_history: ImportedHistory | None = Field(default=None, description="On a create only.")


class InterventionRecord(InterventionValues, RecordSchema):
    number: str
    step_ticks: list[StepTick]
    created_by_id: UUID | None
    created_at: Instant
    completed_at: Instant | None
    signed_at: Instant | None


class TimeEntryFields(Schema):
    intervention_id: UUID
    start: Instant
    end: Instant | None = None


class TimeEntryRecord(TimeEntryFields, RecordSchema):
    user_id: UUID
