"""The real application under the simulation's control: `dev.simulation.server.wsgi:app`."""

# ruff: noqa: E402
import gc

from gevent import monkey

# gunicorn preloads this module, so its gevent worker would patch these too late for psycopg.
# Patching everything here would stop the master process from replacing a killed worker.
monkey.patch_select()
monkey.patch_ssl()

from dev.simulation.server import instrumentation

# The application's modules bind `uuid4` when they are imported.
instrumentation.seed_uuids()

from sqlalchemy.orm import configure_mappers

from dev.simulation.server import control
from rivetlog.app import create_app
from rivetlog.auth.rate_limits import limiter
from rivetlog.config import load_settings
from rivetlog.sync import admission

# Every concurrent push must wait in PostgreSQL, where the simulation can see it.
MAX_CONCURRENT_REQUEST_COUNT = 30
admission.MAX_ADMITTED_PUSH_COUNT = MAX_CONCURRENT_REQUEST_COUNT

settings = load_settings()
settings.database_pool_size = MAX_CONCURRENT_REQUEST_COUNT
app = create_app(settings)
# Its counters would carry over from one seed to the next, where time starts again.
limiter.enabled = False
app.register_blueprint(control.blueprint)
instrumentation.instrument_app(app)
# Done before the fork, so that the worker that replaces a killed one need not repeat it.
configure_mappers()
# Scanning SQLAlchemy's caches for garbage would take a large share of the run.
gc.freeze()
gc.set_threshold(100_000)
