"""Stock moves from devices whose clocks are wrong, and issues that the server refuses."""

from datetime import timedelta

import pytest

from rivetlog.clock import get_current_time
from tests.support import build_delete, build_entry

CLOCK_ERROR_MINUTES = 120


@pytest.fixture
def inventory(inventory):
    inventory.record("receipt", 5)
    return inventory


def format_time(minutes_from_now):
    return (get_current_time() + timedelta(minutes=minutes_from_now)).isoformat()


def build_fast_move(inventory, kind, qty, minutes_ago=0, **payload):
    """Build a move that a device with a fast clock saves now."""
    at = format_time(CLOCK_ERROR_MINUTES - minutes_ago)
    move = inventory.build_move(kind, qty, at=at, **payload)
    return move | {"editedAt": format_time(CLOCK_ERROR_MINUTES)}


def build_retry(entry):
    return build_entry(entry["collection"], entry["docId"], entry["payload"])


class TestCountOnAFastClock:
    def test_keeps_its_device_s_issue_made_since_the_item_was_counted(self, inventory, technician):
        issue = build_fast_move(inventory, "issue", -2)
        technician.push_accepted(issue)

        technician.push_accepted(build_fast_move(inventory, "count", 10, nextMoveId=issue["docId"]))

        assert inventory.get_stock()["qty"] == 8

    def test_keeps_a_colleague_s_issue_made_since_the_item_was_counted(self, inventory, technician):
        inventory.record("issue", -2, at=format_time(-5))

        technician.push_accepted(build_fast_move(inventory, "count", 10, minutes_ago=10))

        assert inventory.get_stock()["qty"] == 8

    def test_falls_between_the_issues_of_one_offline_spell(self, inventory, technician):
        earlier_issue = build_fast_move(inventory, "issue", -1)
        later_issue = build_fast_move(inventory, "issue", -2)
        count = build_fast_move(inventory, "count", 10, 10, nextMoveId=later_issue["docId"])

        technician.push(earlier_issue, later_issue, count)

        assert inventory.get_stock()["qty"] == 8


class TestRefusedIssue:
    @pytest.fixture
    def issue(self, plant, inventory, technician):
        work = plant.add_intervention(technician)
        issue = build_fast_move(inventory, "issue", -6, interventionId=work["id"])
        assert technician.push_one(issue)["error"]["code"] == "insufficient_stock"
        return issue

    def test_reaches_the_manager(self, manager, technician, issue):
        [refusal] = manager.pull_list("refusedIssues")

        assert (refusal["interventionId"], refusal["qty"], refusal["userId"]) == (
            issue["payload"]["interventionId"],
            6,
            technician.user_id,
        )

    def test_is_listed_once_after_a_failed_retry(self, manager, technician, issue):
        technician.push(build_retry(issue))

        assert len(manager.pull_list("refusedIssues")) == 1

    def test_goes_when_the_issue_is_accepted(self, inventory, manager, technician, issue):
        technician.push(build_fast_move(inventory, "count", 7), build_retry(issue))

        assert manager.pull_list("refusedIssues") == []

    def test_leaves_its_recount_unchanged_on_a_fast_clock(self, inventory, technician, issue):
        technician.push(build_fast_move(inventory, "count", 7), build_retry(issue))

        assert inventory.get_stock()["qty"] == 7

    @pytest.mark.parametrize(
        ("user", "expected_status"),
        [("manager", "ok"), ("technician", "ok"), ("north_technician", "rejected")],
    )
    def test_is_removed_by_its_author_or_a_manager(
        self, request, manager, issue, user, expected_status
    ):
        [refusal] = manager.pull_list("refusedIssues")

        result = request.getfixturevalue(user).push_one(build_delete("refusedIssues", refusal))

        assert result["status"] == expected_status
