"""Settings, read from environment variables of the same names in upper case."""

from pathlib import Path
from typing import Literal, Self

from flask import current_app
from pydantic import Field, HttpUrl, SecretStr, ValidationError, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

APP_REDIRECT_URI = "rivetlog://auth/callback"
MIGRATIONS_DIRECTORY = Path(__file__).parent / "migrations"
MAX_BODY_BYTES = 64 * 1024
MAX_PUSH_BYTES = 4 * 1024 * 1024
MAX_UPLOAD_BYTES = 50 * 1024 * 1024
MAX_JSON_DEPTH = 32
MAX_IMAGE_EDGE = 30_000
MAX_IMAGE_PIXEL_COUNT = 210_000_000


class Settings(BaseSettings):
    # A validation error would otherwise print the secrets.
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    secret_key: str = Field(min_length=32)
    media_directory: Path
    redis_url: str | None = None
    database_pool_size: int = Field(default=15, ge=1)
    worker_concurrency: int = Field(default=2, ge=1)
    requests_per_minute: int = Field(default=6000, ge=1)
    allowed_origins: list[str] = []
    redirect_uris: list[str] = [APP_REDIRECT_URI]
    trusted_proxy_count: int = Field(default=0, ge=0)
    public_url: HttpUrl | None = None
    mail_server: str | None = None
    mail_port: int = Field(default=587, ge=1, le=65535)
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_sender: str | None = None

    @field_validator("database_url")
    @classmethod
    def select_driver(cls, database_url: str) -> str:
        """Accept `postgres://` and `postgresql://`, and connect with psycopg 3."""
        url = make_url(database_url).set(drivername="postgresql+psycopg")
        return url.render_as_string(hide_password=False)

    @field_validator("media_directory")
    @classmethod
    def resolve_directory(cls, media_directory: Path) -> Path:
        return media_directory.resolve()

    @model_validator(mode="after")
    def check_mail_settings(self) -> Self:
        if self.mail_server and not (self.mail_sender and self.public_url):
            raise ValueError("MAIL_SERVER requires MAIL_SENDER and PUBLIC_URL")
        return self


class InvalidSettingsError(Exception):
    """Names each environment variable that is missing or invalid."""


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = [
            ": ".join([*(str(name).upper() for name in detail["loc"]), detail["msg"]])
            for detail in error.errors()
        ]
        raise InvalidSettingsError("; ".join(problems)) from None


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
