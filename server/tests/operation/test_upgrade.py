"""Opens what each release stored, through every later migration."""

import json
import shutil
import sqlite3
import subprocess
from contextlib import closing
from datetime import datetime
from pathlib import Path
from types import SimpleNamespace

import pytest
import time_machine
from flask_migrate import upgrade
from sqlalchemy import inspect, text

from rivetlog.auth.models import DeviceSession
from rivetlog.auth.tokens import issue_tokens
from rivetlog.database import db
from rivetlog.organisations.models import User
from tests.assignee_support import compute_expected_assignees, read_stored_assignees
from tests.databases import get_libpq_url, open_empty_app
from tests.support import Device

RELEASES_DIRECTORY = Path(__file__).parents[3] / "tests/releases"
RELEASE_DIRECTORIES = sorted(RELEASES_DIRECTORY.iterdir())


def read_tables(columns_by_table):
    """Return the given columns of every row, as sorted JSON texts."""
    tables = {}
    for table_name, column_names in columns_by_table.items():
        columns = ", ".join(f'"{name}"' for name in column_names)
        query = f"select to_jsonb(row)::text from (select {columns} from {table_name}) row"  # noqa: S608
        tables[table_name] = set(db.session.scalars(text(query)))
    db.session.close()
    return tables


def list_columns_by_table():
    inspector = inspect(db.engine)
    return {
        table_name: [column["name"] for column in inspector.get_columns(table_name)]
        for table_name in inspector.get_table_names()
        if table_name != "alembic_version"
    }


def resume_session(app, user_id):
    """Return the phone, on the session that it had before the upgrade."""
    with app.app_context():
        session = db.session.query(DeviceSession).filter_by(user_id=user_id).one()
        user = db.session.get_one(User, user_id)
        return Device(app, user_id, user.email, issue_tokens(session, user))


def query_phone(directory, query):
    with closing(sqlite3.connect(":memory:")) as connection:
        connection.executescript((directory / "phone.sql").read_text(encoding="utf-8"))
        connection.row_factory = sqlite3.Row
        return [dict(row) for row in connection.execute(query)]


@pytest.fixture(scope="module", params=RELEASE_DIRECTORIES, ids=lambda path: path.name)
def release(request, tmp_path_factory):
    """An upgraded server that has received the released phone's outbox."""
    directory = request.param
    manifest = json.loads((directory / "manifest.json").read_bytes())
    media_directory = shutil.copytree(directory / "media", tmp_path_factory.mktemp("up") / "media")
    created_at = datetime.fromisoformat(manifest["createdAt"])
    with open_empty_app(media_directory) as app, time_machine.travel(created_at):
        options = [
            "--set=ON_ERROR_STOP=1",
            "--single-transaction",
            "--file",
            directory / "server.sql",
        ]
        subprocess.run(["psql", *options, get_libpq_url(app)], check=True, capture_output=True)
        with app.app_context():
            columns_by_table = list_columns_by_table()
            stored_tables = read_tables(columns_by_table)
            upgrade()
            upgraded_tables = read_tables(columns_by_table)
        organisation_id = manifest["account"]["organisationId"]
        upgraded_assignees = read_stored_assignees(app, organisation_id)
        expected_assignees = compute_expected_assignees(app, organisation_id)
        phone = resume_session(app, manifest["account"]["userId"])
        yield SimpleNamespace(
            app=app,
            directory=directory,
            phone=phone,
            stored_tables=stored_tables,
            upgraded_tables=upgraded_tables,
            upgraded_assignees=upgraded_assignees,
            expected_assignees=expected_assignees,
            push_request=manifest["pushRequest"],
            push_response=phone.client.post("/sync/push", json=manifest["pushRequest"]).json,
        )


def test_every_stored_value_survives_the_migrations(release):
    lost_rows = {
        table_name: rows - release.upgraded_tables[table_name]
        for table_name, rows in release.stored_tables.items()
    }

    assert lost_rows == {table_name: set() for table_name in release.stored_tables}


def test_the_migrations_fill_the_assignees_of_equipment(release):
    assert any(release.expected_assignees.values())
    assert release.upgraded_assignees == release.expected_assignees


def test_the_released_cursor_resumes_without_a_reset(release):
    cursor = release.push_request["cursor"]

    page = release.phone.client.get("/sync/pull", query_string={"since": cursor}).json

    assert not page["requiresReset"]


def test_every_entry_of_the_released_outbox_is_accepted(release):
    outcomes = [(result["id"], result["status"]) for result in release.push_response["results"]]

    assert outcomes == [(entry["id"], "ok") for entry in release.push_request["entries"]]


def test_the_entry_whose_reply_was_lost_is_not_applied_again(release):
    quantities = sorted(stock["qty"] for stock in release.phone.pull_list("stocks"))

    assert quantities == [5.1234, 7.1234]


def test_a_download_holds_every_record_that_the_phone_had(release):
    records = release.phone.pull()
    query = (
        "select list.name from sqlite_schema list, pragma_table_info(list.name) field "
        "where field.name = 'rev'"
    )

    for table in query_phone(release.directory, query):
        rows = query_phone(release.directory, f"select id from {table['name']}")  # noqa: S608
        assert {row["id"] for row in rows} <= records[table["name"]].keys(), table["name"]


def test_stored_files_are_still_served(release):
    files = query_phone(release.directory, "select * from localFiles where state = 'uploaded'")

    contents = [
        release.phone.client.get(f"/media/{file['fileKey']}", buffered=True).data for file in files
    ]

    assert set(contents) == {b"%PDF-1.4\n% synced\n%%EOF\n"}
