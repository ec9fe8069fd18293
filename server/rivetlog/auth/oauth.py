"""The Authlib authorization server: one public client, PKCE, and rotating refresh tokens."""

from datetime import timedelta
from typing import Any
from uuid import uuid4

from authlib.integrations.flask_oauth2 import AuthorizationServer
from authlib.oauth2.rfc6749 import ClientMixin, OAuth2Request, grants
from authlib.oauth2.rfc7636 import CodeChallenge

from rivetlog.auth.models import AuthorizationCode, DeviceSession
from rivetlog.auth.tokens import find_active_user, hash_token, issue_tokens, rotate_session
from rivetlog.clock import get_current_time
from rivetlog.config import get_settings
from rivetlog.database import db
from rivetlog.organisations.models import User

CLIENT_ID = "rivetlog-app"
CODE_LIFETIME = timedelta(minutes=5)


class AppClient(ClientMixin):
    def get_client_id(self) -> str:
        return CLIENT_ID

    def get_default_redirect_uri(self) -> None:
        return None

    def get_allowed_scope(self, scope: str | None) -> str:
        return ""

    def check_redirect_uri(self, redirect_uri: str) -> bool:
        return redirect_uri in get_settings().redirect_uris

    def check_endpoint_auth_method(self, method: str, endpoint: str) -> bool:
        return method == "none"

    def check_response_type(self, response_type: str) -> bool:
        return response_type == "code"

    def check_grant_type(self, grant_type: str) -> bool:
        return grant_type in ("authorization_code", "refresh_token")


Request = OAuth2Request[AppClient, User]


class S256CodeChallenge(CodeChallenge):
    SUPPORTED_CODE_CHALLENGE_METHOD = ["S256"]  # noqa: RUF012


class CodeGrant(grants.AuthorizationCodeGrant[AppClient, User, AuthorizationCode]):
    TOKEN_ENDPOINT_AUTH_METHODS = ["none"]  # noqa: RUF012

    def save_authorization_code(self, code: str, request: Request) -> None:
        db.session.add(
            AuthorizationCode(
                code_hash=hash_token(code),
                user_id=request.user.id,
                redirect_uri=request.payload.redirect_uri,
                code_challenge=request.payload.data["code_challenge"],
                expires_at=get_current_time() + CODE_LIFETIME,
            )
        )

    def query_authorization_code(self, code: str, client: AppClient) -> AuthorizationCode | None:
        stored = db.session.get(AuthorizationCode, hash_token(code), with_for_update=True)
        return stored if stored and stored.expires_at > get_current_time() else None

    def delete_authorization_code(self, authorization_code: AuthorizationCode) -> None:
        db.session.delete(authorization_code)

    def authenticate_user(self, authorization_code: AuthorizationCode) -> User | None:
        return find_active_user(authorization_code.user_id)


class RefreshGrant(grants.RefreshTokenGrant[AppClient, User, DeviceSession]):
    TOKEN_ENDPOINT_AUTH_METHODS = ["none"]  # noqa: RUF012

    def authenticate_refresh_token(self, refresh_token: str) -> DeviceSession | None:
        return rotate_session(refresh_token)

    def authenticate_user(self, refresh_token: DeviceSession) -> User | None:
        return find_active_user(refresh_token.user_id)

    def issue_token(self, user: User, refresh_token: DeviceSession) -> dict[str, Any]:
        return issue_tokens(refresh_token, user)

    def revoke_old_credential(self, refresh_token: DeviceSession) -> None:
        """`rotate_session` has already retired the older tokens."""


def start_session(user: User, **_: object) -> dict[str, Any]:
    session = DeviceSession(id=uuid4(), user_id=user.id, refresh_number=1)
    tokens = issue_tokens(session, user)
    db.session.add(session)
    return tokens


authorization_server: AuthorizationServer[AppClient, User] = AuthorizationServer(
    query_client=lambda client_id: AppClient() if client_id == CLIENT_ID else None,
    # Tokens are signed rather than stored.
    save_token=lambda token, request: None,
)
authorization_server.register_token_generator("default", start_session)
authorization_server.register_grant(CodeGrant, [S256CodeChallenge()])
authorization_server.register_grant(RefreshGrant)
