"""The Celery application: `celery --app rivetlog.worker worker --beat`."""

from collections.abc import Callable
from datetime import timedelta
from logging.config import dictConfig

from celery import Celery
from celery.signals import setup_logging

from rivetlog.app import create_app
from rivetlog.config import load_settings
from rivetlog.jobs import PERIODIC_JOBS
from rivetlog.logs.output import build_logging_config

settings = load_settings()
logging_config = build_logging_config()
flask_app = create_app(settings)
app = Celery("rivetlog", broker=settings.redis_url or f"sqla+{settings.database_url}")
app.conf.update(
    task_ignore_result=True,
    worker_concurrency=settings.worker_concurrency,
    # A long job must not hold back the mail job.
    worker_prefetch_multiplier=1,
)


@setup_logging.connect
def configure_logging(**_: object) -> None:
    dictConfig(logging_config)


def schedule_job(job: Callable[[], None], interval: timedelta) -> None:
    @app.task(name=job.__name__)
    def run_job() -> None:
        with flask_app.app_context():
            job()

    # The runs that piled up while no worker was running expire.
    seconds = interval.total_seconds()
    app.add_periodic_task(seconds, run_job.s(), name=job.__name__, expires=seconds * 6)


for periodic_job, job_interval in PERIODIC_JOBS.items():
    schedule_job(periodic_job, job_interval)
