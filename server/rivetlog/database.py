"""The SQLAlchemy base class, session and column types."""

from datetime import datetime
from decimal import Decimal
from typing import Any, TypeVar
from uuid import UUID

from flask_sqlalchemy import SQLAlchemy
from pydantic import TypeAdapter
from sqlalchemy import DateTime, Dialect, Index, MetaData, Numeric, Table, Text, TypeDecorator, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase

ValueT = TypeVar("ValueT")


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        Decimal: Numeric(15, 4),
        list[UUID]: ARRAY(Uuid),
        list[str]: ARRAY(Text),
        dict[str, Any]: JSONB,
    }


class PydanticJson(TypeDecorator[ValueT]):
    """A JSONB column, stored in wire format and loaded as `value_type`."""

    impl = JSONB
    cache_ok = True

    def __init__(self, value_type: type[ValueT]) -> None:
        super().__init__()
        self.value_type = value_type
        self.adapter = TypeAdapter(value_type)

    def process_bind_param(self, value: ValueT | None, dialect: Dialect) -> object:
        if value is None:
            return None
        return self.adapter.dump_python(value, mode="json", by_alias=True)

    def process_result_value(self, value: object, dialect: Dialect) -> ValueT | None:
        return None if value is None else self.adapter.validate_python(value)


db = SQLAlchemy(metadata=Base.metadata)


def get_table(model: type[Base]) -> Table:
    """Return the table of `model`, for a statement that needs nothing of the ORM."""
    return Base.metadata.tables[model.__tablename__]


def begin_snapshot() -> None:
    """Begin a transaction that reads from one snapshot. No transaction may be open."""
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


def end_read() -> None:
    """End a read-only transaction. A rollback would discard the connection's prepared plans."""
    db.session.commit()


def commit_without_expiring() -> None:
    """Commit, and keep the values of the loaded objects, which other transactions may outdate."""
    session = db.session()
    session.expire_on_commit = False
    try:
        session.commit()
    finally:
        session.expire_on_commit = True


def build_array_index(column_name: str) -> Index:
    """Index an array's members. Every lookup would read the whole pending list of `fastupdate`."""
    return Index(None, column_name, postgresql_using="gin", postgresql_with={"fastupdate": "off"})
