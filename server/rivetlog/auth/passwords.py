"""Password hashing with argon2."""

import secrets
from functools import cache

from argon2 import PasswordHasher
from argon2.exceptions import VerificationError

MIN_PASSWORD_LENGTH = 10

hasher = PasswordHasher()


def hash_password(password: str) -> str:
    return hasher.hash(password)


@cache
def get_decoy_hash() -> str:
    return hash_password(secrets.token_urlsafe())


def verify_password(password_hash: str | None, password: str) -> bool:
    """Take the same time for a missing `password_hash`, so timing does not reveal accounts."""
    try:
        return hasher.verify(password_hash or get_decoy_hash(), password)
    except VerificationError:
        return False
