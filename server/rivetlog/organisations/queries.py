"""Queries over users that several modules share."""

from uuid import UUID

from sqlalchemy import select

from rivetlog.database import db
from rivetlog.organisations.models import User


def list_manager_ids(organisation_id: UUID) -> list[UUID]:
    query = select(User.id).filter_by(
        organisation_id=organisation_id, role="manager", is_active=True
    )
    return list(db.session.scalars(query))
