import pytest

from tests.inventory.support import push_for_error_code
from tests.support import build_update


class TestPartsOfWork:
    @pytest.fixture
    def issue(self, inventory, work):
        inventory.record("receipt", 5, "08:00")
        return inventory.build_move("issue", -2, interventionId=work["id"])

    def test_unused_part_returns_to_stock(self, inventory, technician, work, issue):
        technician.push_accepted(issue)

        technician.push_accepted(inventory.build_move("return", 1, interventionId=work["id"]))

        assert inventory.get_stock()["qty"] == 4

    def test_return_cannot_exceed_what_was_issued(self, inventory, technician, work, issue):
        technician.push_accepted(issue)
        entry = inventory.build_move("return", 3, interventionId=work["id"])

        assert push_for_error_code(technician, entry) == "excessive_return"

    def test_other_technician_cannot_issue_to_it(self, north_technician, issue):
        assert push_for_error_code(north_technician, issue) == "forbidden"

    @pytest.mark.parametrize("override", [{"status": "cancelled"}, {"assigneeIds": []}])
    def test_parts_arrive_when_a_completion_is_overridden(
        self, inventory, technician, work, issue, override
    ):
        started_work = technician.update("interventions", work, status="in_progress", report="Done")
        inventory.manager.update("interventions", started_work, **override)

        results = technician.push(issue, build_update("interventions", started_work, status="done"))

        assert [result["status"] for result in results] == ["ok", "conflict"]
        assert inventory.get_stock()["qty"] == 3

    def test_validated_work_takes_no_parts(self, manager, technician, work, issue):
        work = technician.update("interventions", work, status="in_progress", report="Done")
        work = technician.update("interventions", work, status="done")
        manager.update("interventions", work, status="validated")

        assert push_for_error_code(technician, issue) == "work_locked"
