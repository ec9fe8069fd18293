from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from rivetlog.database import Base, db


def test_migrations_match_the_models(app):
    with app.app_context():
        context = MigrationContext.configure(db.session.connection())

        assert compare_metadata(context, Base.metadata) == []
