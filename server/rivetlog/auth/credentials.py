"""Issues password links, and replaces or revokes a user's credentials."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from rivetlog.auth.models import AuthorizationCode, DeviceSession, PasswordLink
from rivetlog.auth.tokens import find_active_user, hash_token
from rivetlog.clock import get_current_time
from rivetlog.database import db
from rivetlog.organisations.models import User
from rivetlog.sync.transaction import WriteTransaction


def issue_password_token(user_id: UUID, lifetime: timedelta) -> str:
    token = secrets.token_urlsafe(32)
    expires_at = get_current_time() + lifetime
    db.session.add(
        PasswordLink(token_hash=hash_token(token), user_id=user_id, expires_at=expires_at)
    )
    return token


def find_user_by_password_token(token: str) -> User | None:
    user_id = db.session.scalar(
        select(PasswordLink.user_id).where(
            PasswordLink.token_hash == hash_token(token),
            PasswordLink.expires_at > get_current_time(),
        )
    )
    return find_active_user(user_id) if user_id else None


def revoke_credentials(user_id: UUID) -> None:
    """End the user's sessions, one-time codes and password links."""
    for model in (AuthorizationCode, DeviceSession, PasswordLink):
        db.session.execute(delete(model).where(model.user_id == user_id))


def replace_password(transaction: WriteTransaction, user: User, password_hash: str) -> None:
    with transaction.edit(user):
        user.password_hash = password_hash
        user.invited_at = None
    revoke_credentials(user.id)
