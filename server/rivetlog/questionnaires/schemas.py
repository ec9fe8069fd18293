"""The wire format of questionnaires and their responses."""

from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from rivetlog.schemas import (
    MAX_LIST_LENGTH,
    Instant,
    Line,
    Paragraph,
    Quantity,
    RequiredLine,
    Schema,
)
from rivetlog.sync.fields import RecordSchema

YES_NO_OPTIONS = ["yes", "no"]
# Half of a record's photo limit, so that every photo can be retaken during a correction.
MAX_PHOTO_QUESTION_COUNT = 5

QuestionId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9][A-Za-z0-9_-]{0,63}$")]


class Question(Schema):
    id: QuestionId
    type: Literal["yes_no", "number", "text", "choice", "photo"]
    label: RequiredLine
    required: bool = True
    options: list[RequiredLine] = Field(default=[], max_length=MAX_LIST_LENGTH)
    # For a yes/no or choice question. An empty list accepts every answer.
    acceptable_answers: list[RequiredLine] = Field(default=[], max_length=MAX_LIST_LENGTH)
    # For a number question: the inclusive bounds of the acceptable range.
    min: Quantity | None = None
    max: Quantity | None = None
    unit: Line = ""

    def list_options(self) -> list[str]:
        return YES_NO_OPTIONS if self.type == "yes_no" else self.options

    @model_validator(mode="after")
    def check_consistency(self) -> Self:
        if len(set(self.options)) < len(self.options):
            raise ValueError("options must be unique")
        if self.type == "choice" and len(self.options) < 2:
            raise ValueError("a choice question needs at least two options")
        if not set(self.acceptable_answers) <= set(self.list_options()):
            raise ValueError("acceptableAnswers must be among the options")
        if self.min is not None and self.max is not None and self.min > self.max:
            raise ValueError("min must not exceed max")
        return self


def check_questions(questions: list[Question]) -> list[Question]:
    if len({question.id for question in questions}) < len(questions):
        raise ValueError("question ids must be unique")
    if sum(question.type == "photo" for question in questions) > MAX_PHOTO_QUESTION_COUNT:
        raise ValueError(f"at most {MAX_PHOTO_QUESTION_COUNT} questions may have type photo")
    return questions


Questions = Annotated[
    list[Question], Field(max_length=MAX_LIST_LENGTH), AfterValidator(check_questions)
]


class Answer(Schema):
    question_id: QuestionId
    # By question type: `yes` or `no`, a decimal number, text, an option, or a photo's id.
    value: Paragraph


class QuestionnaireFields(Schema):
    title: RequiredLine
    questions: Questions = Field(default=[])
    status: Literal["draft", "published"] = "draft"


class QuestionnaireRecord(QuestionnaireFields, RecordSchema):
    pass


class QuestionnaireResponseFields(Schema):
    questionnaire_id: UUID
    intervention_id: UUID
    title: Line = ""
    questions: Questions = Field(default=[])
    answers: list[Answer] = Field(default=[], max_length=MAX_LIST_LENGTH)
    status: Literal["draft", "submitted", "validated", "rejected"] = "submitted"
    reviewer_note: Paragraph = ""


class QuestionnaireResponseRecord(QuestionnaireResponseFields, RecordSchema):
    user_id: UUID
    submitted_at: Instant | None
    reviewer_id: UUID | None
    reviewed_at: Instant | None
