"""The application factory."""

from pathlib import Path

from flask_compress import Compress
from flask_cors import CORS
from flask_mail import Mail
from flask_migrate import Migrate
from flask_openapi3.models.info import Info
from flask_openapi3.openapi import OpenAPI
from werkzeug.middleware.proxy_fix import ProxyFix

from rivetlog import SERVER_VERSION, health
from rivetlog.auth import password_pages, sign_in
from rivetlog.auth import routes as auth_routes
from rivetlog.auth.rate_limits import limiter
from rivetlog.config import MAX_BODY_BYTES, Settings
from rivetlog.database import db
from rivetlog.errors import ErrorBody, register_error_handlers, render_validation_error
from rivetlog.mail import pages as mail_pages
from rivetlog.media import routes as media_routes
from rivetlog.organisations import cli as organisations_cli
from rivetlog.realtime.server import register_realtime
from rivetlog.registry import COLLECTIONS
from rivetlog.sync import cli as sync_cli
from rivetlog.sync import routes as sync_routes
from rivetlog.sync.registry import register_collections

MIGRATIONS_DIRECTORY = Path(__file__).parent / "migrations"


def create_app(settings: Settings | None = None) -> OpenAPI:
    settings = settings or Settings()
    app = OpenAPI(
        "rivetlog",
        info=Info(title="Rivetlog API", version=SERVER_VERSION),
        security_schemes={"bearer": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}},
        validation_error_status=400,
        validation_error_model=ErrorBody,
        validation_error_callback=render_validation_error,
        doc_ui=False,
    )
    app.config.update(
        SETTINGS=settings,
        SECRET_KEY=settings.secret_key,
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_pre_ping": True,
            "hide_parameters": True,
            # JIT compilation of the visibility filters takes longer than running them.
            "connect_args": {"options": "-c timezone=UTC -c jit=off"},
        },
        RATELIMIT_STORAGE_URI=settings.redis_url or "memory://",
        COMPRESS_ALGORITHM="gzip",
        COMPRESS_LEVEL=3,
    )
    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=proxy_count, x_proto=proxy_count, x_host=proxy_count
    )

    db.init_app(app)
    limiter.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    Compress(app)
    Mail(app)
    CORS(app, origins=settings.allowed_origins, max_age=600)
    register_error_handlers(app)
    register_collections(COLLECTIONS)
    register_realtime(app)

    app.register_api(health.blueprint)
    app.register_api(auth_routes.blueprint)
    app.register_api(sync_routes.create_blueprint())
    app.register_api(media_routes.blueprint)
    app.register_blueprint(sign_in.blueprint)
    app.register_blueprint(password_pages.blueprint)
    app.register_blueprint(mail_pages.blueprint)
    app.cli.add_command(organisations_cli.commands)
    app.cli.add_command(sync_cli.commands)
    return app
