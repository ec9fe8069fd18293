"""The Celery application: `celery -A rivetlog.worker worker --beat`."""

from collections.abc import Callable
from datetime import timedelta

from celery import Celery

from rivetlog.app import create_app
from rivetlog.auth.cleanup import delete_expired_credentials
from rivetlog.config import Settings
from rivetlog.mail.sending import send_queued_mail
from rivetlog.preventives.generation import generate_due_work

# Each job must be idempotent: the PostgreSQL broker can lose a task, and the next run covers it.
PERIODIC_JOBS: dict[Callable[[], None], timedelta] = {
    delete_expired_credentials: timedelta(hours=1),
    generate_due_work: timedelta(minutes=5),
    send_queued_mail: timedelta(seconds=10),
}

settings = Settings()
flask_app = create_app(settings)
app = Celery("rivetlog", broker=settings.redis_url or f"sqla+{settings.database_url}")
app.conf.task_ignore_result = True


def schedule_job(job: Callable[[], None], interval: timedelta) -> None:
    @app.task(name=job.__name__)
    def run_job() -> None:
        with flask_app.app_context():
            job()

    app.add_periodic_task(interval.total_seconds(), run_job.s(), name=job.__name__)


for periodic_job, job_interval in PERIODIC_JOBS.items():
    schedule_job(periodic_job, job_interval)
