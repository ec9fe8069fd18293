"""Removes credentials that can no longer be used."""

from sqlalchemy import delete

from rivetlog.auth.models import AuthorizationCode, DeviceSession
from rivetlog.clock import get_current_time
from rivetlog.database import db


def delete_expired_credentials() -> None:
    now = get_current_time()
    db.session.execute(delete(AuthorizationCode).where(AuthorizationCode.expires_at < now))
    db.session.execute(delete(DeviceSession).where(DeviceSession.expires_at < now))
    db.session.commit()
