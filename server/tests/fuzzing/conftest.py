import logging
from types import SimpleNamespace

import pytest

from rivetlog.auth.rate_limits import limiter
from tests.chat_support import build_read_mark
from tests.fuzzing.support import FAR_FUTURE
from tests.support import Plant, build_create
from tests.test_rights import add_records


def add_refused_issue(manager, records):
    issue = build_create(
        "stockMoves",
        kind="issue",
        qty=-1_000_000,
        at=FAR_FUTURE,
        itemId=records["items"]["id"],
        storeId=records["stores"]["id"],
        interventionId=records["interventions"]["id"],
    )
    manager.push(issue)
    return manager.pull_list("refusedIssues")[0]


def build_organisation(app):
    """Create an organisation with a record in every writable collection."""
    plant = Plant(app)
    technician = plant.add_device(location_ids=[plant.north_site["id"]])
    records = add_records(plant, technician)
    records["accessGrants"] = plant.manager.create(
        "accessGrants", toUserId=technician.user_id, scope="meters", right="use", until=FAR_FUTURE
    )
    read_mark = build_read_mark(records["chatThreads"], technician)
    records["chatReadMarks"] = technician.push_accepted(read_mark)
    records["notifications"] = technician.pull_list("notifications")[0]
    records["refusedIssues"] = add_refused_issue(plant.manager, records)
    return SimpleNamespace(
        manager=plant.manager, technician=technician, records=records, code=plant.code
    )


@pytest.fixture(scope="module")
def own(private_app):
    return build_organisation(private_app)


@pytest.fixture(scope="module")
def foreign(private_app):
    return build_organisation(private_app)


@pytest.fixture(autouse=True)
def _forbid_logged_errors(caplog):
    """Commit listeners and jobs log their errors rather than raise them."""
    yield
    limiter.reset()
    errors = [record for record in caplog.get_records("call") if record.levelno >= logging.ERROR]
    assert [(record.getMessage(), record.exc_info) for record in errors] == []
