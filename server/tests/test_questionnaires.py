"""Drafting, answering and reviewing questionnaires."""

import json
from datetime import timedelta
from pathlib import Path
from uuid import uuid4

import pytest

from rivetlog.clock import get_current_time
from rivetlog.questionnaires.answers import find_answer_error
from rivetlog.questionnaires.schemas import Question
from tests.support import build_create, build_delete, build_update, get_error_code

RESPONSES = "questionnaireResponses"
ANSWER_CASES = json.loads((Path(__file__).parents[2] / "tests/cases/answers.json").read_bytes())
GUARD_QUESTION = {"id": "guard", "type": "yes_no", "label": "Is the guard in place?"}
YES = [{"questionId": "guard", "value": "yes"}]
NO = [{"questionId": "guard", "value": "no"}]


@pytest.fixture
def questionnaire(manager):
    return manager.create(
        "questionnaires", title="Safety", status="published", questions=[GUARD_QUESTION]
    )


@pytest.fixture
def work(plant, technician, questionnaire):
    return plant.add_intervention(technician, questionnaireId=questionnaire["id"])


@pytest.fixture
def response(technician, work):
    return technician.push_accepted(build_response(work, answers=YES))


def build_response(work, **payload):
    ids = {"questionnaireId": work["questionnaireId"], "interventionId": work["id"]}
    return build_create(RESPONSES, **ids | payload)


def build_transition(response, status, **payload):
    """Build a status change as the app sends it, with the fields of its group."""
    group = {"answers": response["answers"], "reviewerNote": response["reviewerNote"]}
    return build_update(RESPONSES, response, status=status, **group | payload)


def build_photo(response):
    return build_create(
        "photos", parentType=RESPONSES, parentId=response["id"], fileKey=str(uuid4())
    )


def reject_response(manager, response):
    return manager.push_accepted(build_transition(response, "rejected", reviewerNote="Recheck"))


def grant_questionnaires(manager, device):
    until = (get_current_time() + timedelta(days=1)).isoformat()
    manager.create(
        "accessGrants", toUserId=device.user_id, scope="questionnaires", right="use", until=until
    )


@pytest.mark.parametrize("case", ANSWER_CASES, ids=lambda case: case["name"])
def test_answer_rules(case):
    question = Question(id="q", label="Question", **case["question"])

    assert find_answer_error(question, case["value"]) == case["error"]


@pytest.mark.parametrize(
    "questions",
    [
        [],
        [GUARD_QUESTION, GUARD_QUESTION],
        [GUARD_QUESTION | {"acceptableAnswers": ["maybe"]}],
        [GUARD_QUESTION | {"type": "choice", "options": ["Only"]}],
        [GUARD_QUESTION | {"type": "choice", "options": ["Same", "Same"]}],
        [GUARD_QUESTION | {"type": "number", "min": 2, "max": 1}],
        [{"id": str(index), "type": "photo", "label": "Photo"} for index in range(6)],
    ],
)
def test_inconsistent_questions_are_rejected(manager, questionnaire, questions):
    result = manager.push_one(build_update("questionnaires", questionnaire, questions=questions))

    assert get_error_code(result) == "invalid_payload"


def test_a_technician_receives_a_questionnaire_once_it_is_published(manager, technician):
    draft = manager.create("questionnaires", title="Safety", questions=[GUARD_QUESTION])
    assert technician.pull_list("questionnaires") == []

    published = manager.update("questionnaires", draft, status="published")

    assert technician.pull_list("questionnaires") == [published]


def test_a_technician_cannot_write_questionnaires(technician, questionnaire):
    results = technician.push(
        build_create("questionnaires", title="Mine"),
        build_update("questionnaires", questionnaire, title="Mine"),
        build_delete("questionnaires", questionnaire),
    )

    assert list(map(get_error_code, results)) == ["forbidden"] * 3


def test_publishing_is_final(manager, questionnaire):
    result = manager.push_one(build_update("questionnaires", questionnaire, status="draft"))

    assert get_error_code(result) == "record_locked"


def test_a_draft_questionnaire_cannot_be_answered(manager, technician, work):
    draft = manager.create("questionnaires", title="Secret", questions=[GUARD_QUESTION])

    result = technician.push_one(build_response(work, questionnaireId=draft["id"], answers=YES))

    assert get_error_code(result) == "forbidden"


def test_editing_a_questionnaire_leaves_its_responses_unchanged(manager, questionnaire, response):
    questions = [GUARD_QUESTION | {"label": "Is the guard missing?"}]

    manager.update("questionnaires", questionnaire, title="New", questions=questions)

    assert manager.pull_list(RESPONSES) == [response]


def test_answers_to_an_earlier_version_are_accepted(manager, technician, questionnaire, work):
    entry = build_response(work, questions=questionnaire["questions"], answers=YES)
    manager.update("questionnaires", questionnaire, questions=[GUARD_QUESTION | {"id": "other"}])

    assert technician.push_accepted(entry)["questions"] == questionnaire["questions"]


def test_answers_to_a_deleted_questionnaire_are_accepted(manager, technician, questionnaire, work):
    manager.push_accepted(build_delete("questionnaires", questionnaire))

    assert technician.push_one(build_response(work, answers=YES))["status"] == "ok"


@pytest.mark.parametrize(
    ("answers", "expected_code"),
    [
        ([], "answers_required"),
        (YES + NO, "invalid_payload"),
        ([*YES, {"questionId": "unknown", "value": "1"}], "invalid_payload"),
    ],
)
def test_answers_must_fit_the_questions(technician, work, answers, expected_code):
    result = technician.push_one(build_response(work, answers=answers))

    assert get_error_code(result) == expected_code


def test_two_offline_assignees_both_keep_their_answers(plant, manager, technician, questionnaire):
    colleague = plant.add_device()
    work = plant.add_intervention(technician, colleague, questionnaireId=questionnaire["id"])

    technician.push_accepted(build_response(work, answers=YES))
    colleague.push_accepted(build_response(work, answers=NO))

    answers = {record["userId"]: record["answers"] for record in manager.pull_list(RESPONSES)}
    assert answers == {technician.user_id: YES, colleague.user_id: NO}


def test_a_former_assignee_out_of_scope_can_still_submit(
    plant, manager, north_technician, questionnaire
):
    work = plant.add_intervention(
        north_technician, equipment=plant.south_fan, questionnaireId=questionnaire["id"]
    )
    draft = north_technician.push_accepted(build_response(work, status="draft"))
    manager.update("interventions", work, assigneeIds=[])

    north_technician.push_accepted(build_photo(draft))
    north_technician.push_accepted(build_transition(draft, "submitted", answers=YES))

    assert manager.pull_list(RESPONSES)[0]["answers"] == YES


def test_a_technician_who_was_never_assigned_cannot_answer(north_technician, work):
    result = north_technician.push_one(build_response(work, answers=YES))

    assert get_error_code(result) == "forbidden"


def test_a_response_is_visible_only_with_its_intervention(plant, manager, work, response):
    south_technician = plant.add_device(location_ids=[plant.south_site["id"]])
    assert south_technician.pull_list(RESPONSES) == []

    manager.update("interventions", work, assigneeIds=[south_technician.user_id])

    assert south_technician.pull_list(RESPONSES) == [response]


def test_photos_of_a_draft_reach_the_manager_on_submission(manager, technician, work):
    draft = technician.push_accepted(build_response(work, status="draft"))
    photo = technician.push_accepted(build_photo(draft))
    assert manager.pull_list("photos") == manager.pull_list(RESPONSES) == []

    technician.push_accepted(build_transition(draft, "submitted", answers=YES))

    assert manager.pull_list("photos") == [photo]


def test_a_submitted_response_is_locked(technician, response):
    results = technician.push(build_photo(response), build_update(RESPONSES, response, answers=NO))

    assert list(map(get_error_code, results)) == ["record_locked"] * 2


@pytest.mark.parametrize("status", ["validated", "rejected"])
def test_a_review_notifies_the_author(manager, technician, response, status):
    manager.push_accepted(build_transition(response, status, reviewerNote="Seen"))

    references = {note["kind"]: note["refId"] for note in technician.pull_list("notifications")}
    assert references[f"questionnaire_{status}"] == response["id"]


def test_a_technician_cannot_review(technician, north_technician, response):
    for device in (technician, north_technician):
        result = device.push_one(build_transition(response, "validated"))
        assert get_error_code(result) == "forbidden"


def test_a_use_grant_allows_reviewing_a_colleague(manager, north_technician, response):
    grant_questionnaires(manager, north_technician)

    record = north_technician.push_accepted(build_transition(response, "validated"))

    assert record["reviewerId"] == north_technician.user_id


def test_a_use_grant_does_not_allow_reviewing_oneself(manager, technician, response):
    grant_questionnaires(manager, technician)

    result = technician.push_one(build_transition(response, "validated"))

    assert get_error_code(result) == "forbidden"


def test_a_review_cannot_change_answers(manager, response):
    result = manager.push_one(build_transition(response, "validated", answers=NO))

    assert get_error_code(result) == "forbidden"


def test_a_rejection_needs_a_note(manager, response):
    result = manager.push_one(build_transition(response, "rejected", reviewerNote=" "))

    assert get_error_code(result) == "invalid_payload"


def test_answers_on_validated_work_cannot_be_rejected(manager, technician, work, response):
    started = technician.update("interventions", work, status="in_progress", report="Fixed")
    done = technician.update("interventions", started, status="done")
    manager.update("interventions", done, status="validated")

    result = manager.push_one(build_transition(response, "rejected", reviewerNote="Recheck"))

    assert get_error_code(result) == "work_locked"


def test_only_the_author_corrects_a_rejected_response(manager, technician, response):
    rejected = reject_response(manager, response)

    assert get_error_code(manager.push_one(build_transition(rejected, "submitted"))) == "forbidden"
    assert (
        technician.push_one(build_transition(rejected, "submitted", answers=NO))["status"] == "ok"
    )


def test_a_validation_of_answers_that_were_since_corrected_conflicts(manager, technician, response):
    stale_validation = build_transition(response, "validated")
    rejected = reject_response(manager, response)
    technician.push_accepted(build_transition(rejected, "submitted", answers=NO))

    result = manager.push_one(stale_validation)

    assert (result["status"], result["record"]["status"]) == ("conflict", "submitted")


def test_a_validated_response_is_final(manager, response):
    validated = manager.push_accepted(build_transition(response, "validated"))

    result = manager.push_one(build_transition(validated, "rejected", reviewerNote="Recheck"))

    assert get_error_code(result) == "record_locked"
