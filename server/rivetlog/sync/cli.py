"""Operator commands for sync."""

import click
from flask.cli import AppGroup
from sqlalchemy import func, update

from rivetlog.database import db
from rivetlog.sync.models import ChangeCounter

commands = AppGroup("sync", help="Maintain the sync state.")


@commands.command("new-generation")
def start_new_generation() -> None:
    """Make devices send recent work again and download afresh. Run after restoring a backup."""
    db.session.execute(update(ChangeCounter).values(generation=func.gen_random_uuid()))
    db.session.commit()
    click.echo("Started a new generation.")
