"""Maintains the tables that Celery's broker uses when there is no Redis."""

from sqlalchemy import inspect, text

from rivetlog.database import db


def delete_delivered_messages() -> None:
    """The broker only hides a delivered message."""
    if inspect(db.session.connection()).has_table("kombu_message"):
        db.session.execute(text("delete from kombu_message where not visible"))
        db.session.commit()
