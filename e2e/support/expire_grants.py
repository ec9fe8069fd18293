"""Moves the end of a user's grants into the past, because the server's clock cannot be set."""

import sys
from datetime import timedelta

from sqlalchemy import update

from rivetlog.access.models import AccessGrant
from rivetlog.app import create_app
from rivetlog.database import db

with create_app().app_context():
    db.session.execute(
        update(AccessGrant)
        .where(AccessGrant.to_user_id == sys.argv[1])
        .values(until=AccessGrant.until - timedelta(days=2))
    )
    db.session.commit()
