"""Answer validation. The app has the same rules, and both read tests/cases/answers.json."""

import re
from collections.abc import Sequence

from rivetlog.errors import ErrorCode
from rivetlog.questionnaires.schemas import Answer, Question

NUMBER_PATTERN = re.compile(r"-?[0-9]{1,11}(\.[0-9]{1,4})?")


def find_answer_error(question: Question, value: str) -> ErrorCode | None:
    """An answer outside the acceptable ones is valid: reporting it is the point of the check."""
    if not value.strip():
        return "answers_required" if question.required else None
    if question.type == "number" and not NUMBER_PATTERN.fullmatch(value):
        return "invalid_payload"
    if question.type in ("yes_no", "choice") and value not in question.list_options():
        return "invalid_payload"
    return None


def find_submission_error(
    questions: Sequence[Question], answers: Sequence[Answer]
) -> ErrorCode | None:
    values = {answer.question_id: answer.value for answer in answers}
    if len(values) < len(answers) or values.keys() - {question.id for question in questions}:
        return "invalid_payload"
    errors = (find_answer_error(question, values.get(question.id, "")) for question in questions)
    return next(filter(None, errors), None)
