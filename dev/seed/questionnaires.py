"""Questionnaires, and responses in every status."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import select

from dev.seed.plant import Plant
from rivetlog.database import db
from rivetlog.interventions.models import Intervention
from rivetlog.organisations.models import User
from rivetlog.questionnaires.models import Questionnaire, QuestionnaireResponse


def build_question(id: str, type: str, label: str, **fields: object) -> dict[str, Any]:
    return {"id": id, "type": type, "label": label, **fields}


RESTART_QUESTIONS = [
    build_question("guards", "yes_no", "Are all guards back in place?", acceptable_answers=["yes"]),
    build_question("heat", "number", "Bearing temperature", min=10, max=70, unit="°C"),
    build_question(
        "noise",
        "choice",
        "How does it sound when running?",
        options=["Normal", "Slight hum", "Grinding"],
        acceptable_answers=["Normal", "Slight hum"],
    ),
    build_question("photo", "photo", "Photo of the finished work", required=False),
    build_question("remarks", "text", "Anything to watch?", required=False),
]
FORKLIFT_QUESTIONS = [
    build_question("brakes", "yes_no", "Do both brakes hold?", acceptable_answers=["yes"]),
    build_question("leaks", "yes_no", "Is any hydraulic oil leaking?", acceptable_answers=["no"]),
    build_question("forks", "number", "Fork heel thickness", min=36, unit="mm"),
]
HOT_WORK_QUESTIONS = [
    build_question("clear", "yes_no", "Is the area clear for 10 m?", acceptable_answers=["yes"]),
    build_question("watch", "text", "Who keeps the fire watch?"),
]
# The status, the answers to RESTART_QUESTIONS and the reviewer's note, latest work first.
RESPONSES = [
    ("submitted", {"heat": "78.5", "noise": "Grinding", "remarks": "Drive end is noisy."}, ""),
    ("submitted", {"heat": "44", "noise": "Normal"}, ""),
    ("rejected", {"heat": "21", "noise": "Normal"}, "Measure again after 20 minutes under load."),
    ("validated", {"heat": "52", "noise": "Slight hum"}, ""),
]


def list_work(plant: Plant, status: str) -> Sequence[Intervention]:
    query = select(Intervention).filter_by(
        organisation_id=plant.transaction.organisation_id, status=status
    )
    return db.session.scalars(query.order_by(Intervention.completed_at.desc())).all()


def seed_responses(plant: Plant, questionnaire: Questionnaire) -> None:
    for work, (status, values, note) in zip(list_work(plant, "done"), RESPONSES, strict=False):
        plant.act_as(plant.manager, work.created_at)
        with plant.transaction.edit(work):
            work.questionnaire_id = questionnaire.id
        plant.act_as(db.session.get_one(User, work.assignee_ids[0]), work.completed_at or plant.now)
        answers = {"guards": "yes", **values}
        response = plant.create(
            QuestionnaireResponse,
            questionnaire_id=questionnaire.id,
            intervention_id=work.id,
            answers=[{"question_id": id, "value": value} for id, value in answers.items()],
        )
        if status != "submitted":
            plant.act_as(plant.manager, plant.get_time(-1, 17))
            plant.update(response, status=status, reviewer_note=note)


def seed_questionnaires(plant: Plant) -> None:
    restart_check = plant.create(
        Questionnaire, title="Return to service", status="published", questions=RESTART_QUESTIONS
    )
    plant.create(
        Questionnaire, title="Forklift safety", status="published", questions=FORKLIFT_QUESTIONS
    )
    plant.create(Questionnaire, title="Hot work permit", questions=HOT_WORK_QUESTIONS)
    seed_responses(plant, restart_check)
    for work in list_work(plant, "in_progress"):
        plant.act_as(plant.manager, work.created_at)
        plant.update(work, questionnaire_id=restart_check.id)
