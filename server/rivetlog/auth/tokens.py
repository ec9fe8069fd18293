"""Signs and checks the access and refresh tokens."""

import hashlib
from datetime import timedelta
from functools import lru_cache
from typing import Any, Literal
from uuid import UUID

import jwt
from pydantic import BaseModel

from rivetlog.auth.models import DeviceSession
from rivetlog.clock import get_current_time
from rivetlog.config import get_settings
from rivetlog.database import db
from rivetlog.organisations.models import User

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=90)
ALGORITHM = "HS256"
MAX_CACHED_TOKEN_COUNT = 10_000

TokenKind = Literal["access", "refresh"]


class TokenResponse(BaseModel):
    """An OAuth 2 token response, so its field names are snake_case."""

    access_token: str
    refresh_token: str
    token_type: Literal["Bearer"]
    expires_in: int
    user_id: UUID
    organisation_id: UUID


def hash_token(token: str) -> str:
    """Hash a random, single-use `token` for storage."""
    return hashlib.sha256(token.encode()).hexdigest()


def load_signing_key(secret_key: str) -> jwt.Key:
    return jwt.Key.load(secret_key, ALGORITHM)


def encode_token(kind: TokenKind, session: DeviceSession, lifetime: timedelta) -> str:
    claims = {
        "aud": kind,
        "sub": str(session.user_id),
        "sid": str(session.id),
        "num": session.refresh_number,
        "exp": get_current_time() + lifetime,
    }
    return jwt.encode(claims, load_signing_key(get_settings().secret_key), ALGORITHM)


@lru_cache(maxsize=MAX_CACHED_TOKEN_COUNT)
def verify_token(kind: TokenKind, token: str, secret_key: str) -> dict[str, Any]:
    """Check all but the expiry. Cached, because a device sends one token for many requests."""
    key = load_signing_key(secret_key)
    return jwt.decode(token, key, [ALGORITHM], audience=kind, options={"verify_exp": False})


def decode_token(kind: TokenKind, token: str) -> dict[str, Any] | None:
    # PyJWT fails to encode an unpaired surrogate, with an error that is not its own.
    if not token.isascii():
        return None
    try:
        claims = verify_token(kind, token, get_settings().secret_key)
    except jwt.InvalidTokenError:
        return None
    return claims if claims["exp"] > get_current_time().timestamp() else None


def issue_tokens(session: DeviceSession, user: User) -> dict[str, Any]:
    session.expires_at = get_current_time() + REFRESH_TOKEN_LIFETIME
    return TokenResponse(
        access_token=encode_token("access", session, ACCESS_TOKEN_LIFETIME),
        refresh_token=encode_token("refresh", session, REFRESH_TOKEN_LIFETIME),
        token_type="Bearer",  # noqa: S106
        expires_in=int(ACCESS_TOKEN_LIFETIME.total_seconds()),
        user_id=user.id,
        organisation_id=user.organisation_id,
    ).model_dump(mode="json")


def find_active_user(user_id: UUID) -> User | None:
    user = db.session.get(User, user_id)
    return user if user and user.is_active else None


def rotate_session(refresh_token: str) -> DeviceSession | None:
    """Return the session of a valid `refresh_token`, advanced to the token's successor.

    A repeat of the previous token, after a lost reply, yields the same successor.
    """
    claims = decode_token("refresh", refresh_token)
    if claims is None:
        return None
    session = db.session.get(DeviceSession, UUID(claims["sid"]), with_for_update=True)
    if not session or claims["num"] < session.refresh_number - 1:
        return None
    if not find_active_user(session.user_id):
        return None
    session.refresh_number = claims["num"] + 1
    return session


def revoke_session(refresh_token: str) -> None:
    claims = decode_token("refresh", refresh_token)
    if claims and (session := db.session.get(DeviceSession, UUID(claims["sid"]))):
        db.session.delete(session)
