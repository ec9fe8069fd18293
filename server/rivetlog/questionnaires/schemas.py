"""The wire format of the questionnaires module."""

from uuid import UUID

from rivetlog.schemas import RequiredLine, Schema
from rivetlog.sync.fields import RecordSchema


class QuestionnaireFields(Schema):
    title: RequiredLine
    status: RequiredLine


class QuestionnaireRecord(QuestionnaireFields, RecordSchema):
    pass


class QuestionnaireResponseFields(Schema):
    questionnaire_id: UUID
    intervention_id: UUID
    status: RequiredLine


class QuestionnaireResponseRecord(QuestionnaireResponseFields, RecordSchema):
    pass
