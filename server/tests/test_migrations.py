from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import text

from rivetlog.database import Base, db


def test_migrations_match_the_models(app):
    with app.app_context():
        context = MigrationContext.configure(db.session.connection())

        assert compare_metadata(context, Base.metadata) == []


def test_no_array_index_keeps_a_pending_list(app):
    query = text("SELECT indexdef FROM pg_indexes WHERE indexdef LIKE '% USING gin %'")
    with app.app_context():
        definitions = db.session.scalars(query).all()

    assert definitions
    assert all(definition.endswith("WITH (fastupdate=off)") for definition in definitions)
