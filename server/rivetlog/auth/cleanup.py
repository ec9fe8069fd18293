"""Removes credentials that can no longer be used."""

from sqlalchemy import delete

from rivetlog.auth.models import AuthorizationCode, DeviceSession, PasswordLink
from rivetlog.clock import get_current_time
from rivetlog.database import db


def delete_expired_credentials() -> None:
    now = get_current_time()
    for model in (AuthorizationCode, DeviceSession, PasswordLink):
        db.session.execute(delete(model).where(model.expires_at < now))
    db.session.commit()
