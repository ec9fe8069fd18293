"""The health check."""

from typing import Any, Literal

from flask_openapi3.blueprint import APIBlueprint
from sqlalchemy import select

from rivetlog.database import db
from rivetlog.errors import ERROR_RESPONSES
from rivetlog.schemas import Schema

blueprint = APIBlueprint("health", __name__, abp_responses=ERROR_RESPONSES)


class HealthResponse(Schema):
    status: Literal["ok"] = "ok"


@blueprint.get("/health", responses={200: HealthResponse})
def get_health() -> dict[str, Any]:
    """Check that the server reaches its database."""
    db.session.execute(select(1))
    return HealthResponse().model_dump()
