import pytest

from tests.interventions.support import list_notification_kinds


@pytest.mark.usefixtures("work")
def test_an_assignee_is_told_of_new_work(technician):
    assert list_notification_kinds(technician) == ["assignment"]


def test_taking_work_notifies_nobody(plant, manager, technician):
    technician.update("interventions", plant.add_intervention(), assigneeIds=[technician.user_id])

    assert list_notification_kinds(technician) + list_notification_kinds(manager) == []


def test_managers_are_told_of_a_work_request(plant, manager, technician):
    technician.create("interventions", title="Leak", equipmentId=plant.north_pump["id"])

    assert list_notification_kinds(manager) == ["work_request"]


@pytest.mark.usefixtures("done_work")
def test_managers_are_told_of_done_work(manager):
    assert list_notification_kinds(manager) == ["work_done"]


@pytest.mark.usefixtures("validated_work")
def test_an_assignee_is_told_of_validation(technician):
    assert list_notification_kinds(technician) == ["assignment", "work_validated"]


def test_an_assignee_is_told_of_reopening(manager, technician, done_work):
    manager.update("interventions", done_work, status="assigned")

    assert list_notification_kinds(technician) == ["assignment", "work_reopened"]
