"""The application factory."""

from flask_compress import Compress
from flask_cors import CORS
from flask_mail import Mail
from flask_migrate import Migrate
from flask_openapi3.models.info import Info
from flask_openapi3.openapi import OpenAPI
from psycopg import RawCursor
from werkzeug.middleware.proxy_fix import ProxyFix

from rivetlog import SERVER_VERSION, health
from rivetlog.auth import password_pages, rate_limit_storage, sign_in
from rivetlog.auth import routes as auth_routes
from rivetlog.auth.rate_limits import limiter
from rivetlog.config import MAX_BODY_BYTES, MIGRATIONS_DIRECTORY, Settings, load_settings
from rivetlog.database import db
from rivetlog.errors import ErrorBody, register_error_handlers, render_validation_error
from rivetlog.logs.requests import register_request_logging
from rivetlog.mail import pages as mail_pages
from rivetlog.media import cli as media_cli
from rivetlog.media import routes as media_routes
from rivetlog.organisations import cli as organisations_cli
from rivetlog.pool import register_idle_ping
from rivetlog.realtime.server import register_realtime
from rivetlog.registry import COLLECTIONS
from rivetlog.request_bodies import accept_push_body
from rivetlog.security_headers import add_security_headers
from rivetlog.sync import cli as sync_cli
from rivetlog.sync import routes as sync_routes
from rivetlog.sync.registry import register_collections
from rivetlog.sync.utf8_bytes import register_bytes_loader

SESSION_PARAMETERS = {
    "timezone": "UTC",
    "client_encoding": "UTF8",
    # JIT compilation of the visibility filters takes longer than running them.
    "jit": "off",
    # PostgreSQL then frees the locks of a machine that vanished after a minute, not two hours.
    "tcp_keepalives_idle": "30",
    "tcp_keepalives_interval": "10",
    "tcp_keepalives_count": "3",
    "tcp_user_timeout": "60s",
}


def create_app(settings: Settings | None = None) -> OpenAPI:
    settings = settings or load_settings()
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
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        SQLALCHEMY_ENGINE_OPTIONS={
            # The connections used last hold the most prepared plans.
            "pool_use_lifo": True,
            "hide_parameters": True,
            # PostgreSQL's own placeholders, which psycopg does not have to rewrite in each query.
            "paramstyle": "numeric_dollar",
            "pool_size": settings.database_pool_size,
            "max_overflow": 0,
            "connect_args": {
                "cursor_factory": RawCursor,
                # Planning a pull takes longer than running it, so prepare on the second use.
                "prepare_threshold": 1,
                "connect_timeout": 10,
                "options": " ".join(
                    f"-c {name}={value}" for name, value in SESSION_PARAMETERS.items()
                ),
            },
        },
        RATELIMIT_STORAGE_URI=settings.redis_url or rate_limit_storage.STORAGE_URI,
        RATELIMIT_STORAGE_OPTIONS={"socket_timeout": 2} if settings.redis_url else {},
        COMPRESS_ALGORITHM="gzip",
        COMPRESS_LEVEL=3,
    )
    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=proxy_count, x_proto=proxy_count, x_host=proxy_count
    )

    register_request_logging(app)
    app.after_request(add_security_headers)
    db.init_app(app)
    with app.app_context():
        register_idle_ping(db.engine)
        register_bytes_loader(db.engine)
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
    sync_blueprint = sync_routes.create_blueprint()
    sync_blueprint.before_request(accept_push_body)
    app.register_api(sync_blueprint)
    app.register_api(media_routes.blueprint)
    app.register_blueprint(sign_in.blueprint)
    app.register_blueprint(password_pages.blueprint)
    app.register_blueprint(mail_pages.blueprint)
    app.cli.add_command(media_cli.commands)
    app.cli.add_command(organisations_cli.commands)
    app.cli.add_command(sync_cli.commands)
    return app
