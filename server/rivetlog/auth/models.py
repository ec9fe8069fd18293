"""One-time codes, password links and the sessions of signed-in devices."""

from datetime import datetime
from uuid import UUID

from authlib.oauth2.rfc6749 import AuthorizationCodeMixin, TokenMixin
from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rivetlog.database import Base


class AuthorizationCode(Base, AuthorizationCodeMixin):
    __tablename__ = "authorization_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    redirect_uri: Mapped[str | None]
    code_challenge: Mapped[str]
    expires_at: Mapped[datetime]

    code_challenge_method = "S256"

    def get_redirect_uri(self) -> str | None:
        return self.redirect_uri

    def get_scope(self) -> None:
        return None


class PasswordLink(Base):
    """The link of an invitation or a password reset. Only the mail holds its token."""

    __tablename__ = "password_links"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]


class DeviceSession(Base, TokenMixin):
    """One sign-in on one device. Deleting the row revokes its tokens."""

    __tablename__ = "device_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The number of the newest refresh token. Its predecessor is also valid until it is used.
    refresh_number: Mapped[int]
    expires_at: Mapped[datetime]

    def check_client(self, client: object) -> bool:
        """The app is the only client."""
        return True

    def get_scope(self) -> None:
        return None
