"""The Alembic environment. Flask-Migrate runs it inside the application context."""

from typing import Literal

from alembic import context

from rivetlog.database import Base, PydanticJson, db


def include_name(name: str | None, type_: str, parent_names: object) -> bool:
    """Leave out the tables that Celery's PostgreSQL broker creates."""
    return not (type_ == "table" and name and name.startswith("kombu_"))


def render_item(type_: str, item: object, autogen_context: object) -> str | Literal[False]:
    """Keep migrations independent of the application's schemas."""
    return "postgresql.JSONB()" if isinstance(item, PydanticJson) else False


with db.engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        include_name=include_name,
        render_item=render_item,
    )
    with context.begin_transaction():
        context.run_migrations()
