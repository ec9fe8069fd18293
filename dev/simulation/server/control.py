"""The routes through which the simulation prepares and inspects the server."""

from typing import Any
from uuid import UUID

from flask import Blueprint, Response, current_app, request
from sqlalchemy import delete, text

from dev.simulation.server import instrumentation
from rivetlog.auth.models import DeviceSession
from rivetlog.auth.oauth import start_session
from rivetlog.database import db
from rivetlog.jobs import PERIODIC_JOBS
from rivetlog.mail.sending import send_queued_mail
from rivetlog.organisations.accounts import NewOrganisation, create_organisation
from rivetlog.organisations.models import User
from rivetlog.organisations.schemas import UserFields
from rivetlog.sync import pull
from rivetlog.sync.registry import list_collections
from rivetlog.sync.transaction import begin_write

blueprint = Blueprint("simulation", __name__, url_prefix="/simulation")


@blueprint.post("/clear")
def clear_database() -> dict[str, Any]:
    """Delete every row. In one statement, the order of the foreign keys does not matter."""
    deletes = ", ".join(
        f'delete_{name} as (delete from "{name}")'  # noqa: S608
        for name in db.metadata.tables
    )
    db.session.execute(text(f"with {deletes} select 1"))
    db.session.commit()
    return {}


@blueprint.post("/organisation")
def add_organisation() -> dict[str, Any]:
    """Create the organisation and its users, who sign in without a password."""
    pull.PAGE_SIZE = request.json["pageSize"]
    fields = NewOrganisation(code="simulation", name="Simulation", time_zone="Europe/Paris")
    organisation = create_organisation(fields)
    users = [
        User(**dict(UserFields.model_validate(values)), password_hash="unusable")  # noqa: S106
        for values in request.json["users"]
    ]
    with begin_write(organisation.id) as transaction:
        for user in users:
            transaction.create(user)
    return {"organisationId": organisation.id, "userIds": [user.id for user in users]}


@blueprint.post("/sign-in")
def sign_in() -> dict[str, Any]:
    tokens = start_session(db.session.get_one(User, UUID(request.json["userId"])))
    db.session.commit()
    return tokens


@blueprint.post("/revoke-sessions")
def revoke_sessions() -> dict[str, Any]:
    db.session.execute(delete(DeviceSession).filter_by(user_id=UUID(request.json["userId"])))
    db.session.commit()
    return {}


@blueprint.post("/jobs")
def run_jobs() -> dict[str, Any]:
    """Run the worker's periodic jobs. There is no mail server."""
    for job in PERIODIC_JOBS:
        if job is not send_queued_mail:
            job()
            db.session.remove()
    return {}


@blueprint.post("/new-generation")
def start_new_generation() -> dict[str, Any]:
    current_app.test_cli_runner().invoke(args=["sync", "new-generation"], catch_exceptions=False)
    return {}


@blueprint.post("/waiting")
def count_waiting_requests() -> dict[str, Any]:
    """Count the requests that are paused, or that wait for a lock."""
    blocked_count = db.session.scalar(
        text(
            "select count(*) from pg_stat_activity"
            " where datname = current_database() and wait_event_type = 'Lock'"
        )
    )
    return {"count": blocked_count + len(instrumentation.paused_requests)}


@blueprint.post("/resume")
def resume_requests() -> dict[str, Any]:
    instrumentation.resume_requests()
    return {}


@blueprint.post("/change-number")
def get_change_number() -> dict[str, Any]:
    return {"value": db.session.scalar(text("select value from change_counters"))}


@blueprint.post("/rows")
def list_rows() -> Response:
    """Return the raw rows of every collection, without the filters and serialization of a pull."""
    arrays = " union all ".join(
        f"select '{collection.name}' as name, coalesce(json_agg(t), '[]') as list"  # noqa: S608
        f' from "{collection.model.__tablename__}" t'
        for collection in list_collections()
    )
    query = text(f"select json_object_agg(name, list)::text from ({arrays}) arrays")  # noqa: S608
    return Response(db.session.scalar(query), mimetype="application/json")
