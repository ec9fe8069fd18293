from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask_migrate import downgrade, upgrade
from sqlalchemy import text

from rivetlog.database import Base, db
from tests.assignee_support import compute_expected_assignees, read_stored_assignees
from tests.support import Plant, build_delete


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


def test_no_column_has_the_type_that_loads_as_bytes(app):
    query = text("""
        SELECT column_name FROM information_schema.columns
        WHERE table_schema = 'public' AND udt_name IN ('bpchar', '_bpchar')""")
    with app.app_context():
        assert db.session.scalars(query).all() == []


def test_the_backfill_of_assignees_follows_the_tree_and_skips_deleted_work(private_app):
    plant = Plant(private_app)
    first, second = plant.add_device(), plant.add_device()
    motor = plant.add_equipment(plant.north_site, parentId=plant.north_pump["id"])
    plant.add_equipment(plant.north_site, parentId=motor["id"])
    plant.add_intervention(first)
    plant.add_intervention(first, second, equipment=motor)
    deleted_work = plant.add_intervention(second, equipment=plant.south_fan)
    plant.manager.push_accepted(build_delete("interventions", deleted_work))

    with private_app.app_context():
        downgrade(revision="0003")
        upgrade()

    stored = read_stored_assignees(private_app, plant.organisation_id)
    assert stored == compute_expected_assignees(private_app, plant.organisation_id)
    assert sorted(map(len, stored.values())) == [0, 1, 2, 2]
