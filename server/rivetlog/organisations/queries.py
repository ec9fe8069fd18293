"""Queries over users that several modules share."""

from uuid import UUID

from sqlalchemy import bindparam, select

from rivetlog.database import db
from rivetlog.organisations.models import User

SELECT_MANAGER_IDS = select(User.id).filter_by(
    organisation_id=bindparam("organisation_id"), role="manager", is_active=True
)


def list_manager_ids(organisation_id: UUID) -> list[UUID]:
    return list(db.session.scalars(SELECT_MANAGER_IDS, {"organisation_id": organisation_id}))
