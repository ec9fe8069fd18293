"""The health checks."""

import os
from functools import cache
from http import HTTPStatus
from typing import Any, Literal

from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from flask_openapi3.blueprint import APIBlueprint
from pydantic import Field
from sqlalchemy import select

from rivetlog.auth.rate_limits import limiter
from rivetlog.config import MIGRATIONS_DIRECTORY, get_settings
from rivetlog.database import db
from rivetlog.errors import ERROR_RESPONSES, ApiError
from rivetlog.schemas import Schema

blueprint = APIBlueprint("health", __name__, abp_responses=ERROR_RESPONSES)
limiter.exempt(blueprint)


class HealthResponse(Schema):
    status: Literal["ok"] = "ok"


class ReadinessResponse(Schema):
    status: Literal["ok", "degraded"] = Field(
        description="`degraded` while Redis is unreachable: sync works, without live updates."
    )


@cache
def list_outdated_revisions() -> list[str]:
    scripts = ScriptDirectory(MIGRATIONS_DIRECTORY).walk_revisions()
    return [script.revision for script in scripts if not script.is_head]


def has_pending_migrations() -> bool:
    """An unknown revision is a newer release's, as during a rolling upgrade."""
    revision = MigrationContext.configure(db.session.connection()).get_current_revision()
    return revision is None or revision in list_outdated_revisions()


@blueprint.get("/health", responses={200: HealthResponse})
def get_health() -> dict[str, Any]:
    """Check that the server reaches its database."""
    db.session.execute(select(1))
    return HealthResponse().model_dump()


@blueprint.get("/health/live", responses={200: HealthResponse})
def get_liveness() -> dict[str, Any]:
    """Check only that the process answers."""
    return HealthResponse().model_dump()


@blueprint.get("/health/ready", responses={200: ReadinessResponse})
def get_readiness() -> dict[str, Any]:
    """Check the database, its migrations, the media directory and Redis."""
    if has_pending_migrations():
        raise ApiError(
            "unavailable", "The database has pending migrations.", HTTPStatus.SERVICE_UNAVAILABLE
        )
    if not os.access(get_settings().media_directory, os.W_OK):
        raise ApiError(
            "unavailable",
            "MEDIA_DIRECTORY is missing or not writable.",
            HTTPStatus.SERVICE_UNAVAILABLE,
        )
    # The limiter's storage is Redis when REDIS_URL is set.
    return ReadinessResponse(status="ok" if limiter.storage.check() else "degraded").model_dump()
