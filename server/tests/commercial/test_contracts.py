from datetime import timedelta
from zoneinfo import ZoneInfo

import pytest

from rivetlog.clock import get_current_time
from rivetlog.commercial.contracts import notify_ending_contracts
from tests.commercial.support import (
    add_grant,
    build_attachment,
    build_contract,
    disable_module,
    get_error_code,
)
from tests.support import build_delete


def get_day(day_offset):
    today = get_current_time().astimezone(ZoneInfo("Europe/Paris")).date()
    return (today + timedelta(days=day_offset)).isoformat()


def add_contract(manager, supplier, day_offset, **payload):
    dates = {"start": get_day(-365), "end": get_day(day_offset)}
    return manager.push_accepted(build_contract(supplier, **dates, **payload))


def run_job(app):
    with app.app_context():
        notify_ending_contracts()


def list_announcements(device):
    return [row for row in device.pull_list("notifications") if row["kind"] == "contract_ending"]


def test_managers_hear_of_the_contracts_in_their_notice_period(app, manager, supplier):
    for day_offset in (-1, 0, 30, 31):
        add_contract(manager, supplier, day_offset, title=str(day_offset))
    add_contract(manager, supplier, 80, title="long notice", noticeDays=90)

    run_job(app)

    assert {row["label"] for row in list_announcements(manager)} == {"0", "30", "long notice"}


def test_an_end_date_is_announced_once(app, manager, supplier):
    contract = add_contract(manager, supplier, 10)
    run_job(app)

    run_job(app)

    [notification] = list_announcements(manager)
    assert (notification["refId"], notification["label"]) == (contract["id"], "Bearings Ltd")


def test_a_new_end_date_is_announced_again(app, manager, supplier):
    contract = add_contract(manager, supplier, 10)
    run_job(app)
    manager.update("contracts", contract, end=get_day(20))

    run_job(app)

    assert len(list_announcements(manager)) == 2


def test_a_grantee_is_not_notified(app, manager, technician, supplier):
    add_grant(manager, technician, "contracts", "use")
    add_contract(manager, supplier, 10)

    run_job(app)

    assert list_announcements(technician) == []


def test_a_contract_hidden_by_its_party_module_is_not_announced(app, manager, supplier):
    add_contract(manager, supplier, 10)
    disable_module(manager, "purchasing")

    run_job(app)

    assert list_announcements(manager) == []


@pytest.mark.parametrize(
    "payload", [{"end": "2026-03-01"}, {"noticeDays": -1}, {"noticeDays": 366}]
)
def test_invalid_contracts_are_rejected(manager, supplier, payload):
    result = manager.push_one(build_contract(supplier, **payload))

    assert get_error_code(result) == "invalid_payload"


def test_deleting_a_contract_deletes_its_attachments(manager, supplier):
    contract = add_contract(manager, supplier, 100)
    manager.push_accepted(build_attachment("contracts", contract))
    assert len(manager.pull_list("attachments")) == 1

    manager.push_accepted(build_delete("contracts", contract))

    assert manager.pull_list("attachments") == []
