"""Reads and prepares the column values of a record."""

from sqlalchemy import inspect
from sqlalchemy.sql.schema import ScalarElementColumnDefault

from rivetlog.database import get_table
from rivetlog.schemas import MAX_LINE_LENGTH
from rivetlog.sync.fields import RecordSchema, Values, serialize_fields
from rivetlog.sync.models import SyncedRecord
from rivetlog.sync.registry import get_collection

BOOKKEEPING_ATTRIBUTES = {*RecordSchema.model_fields, "organisation_id", "change_number"}


def read_values(record: SyncedRecord) -> Values:
    """Return the column values of `record`, without those that sync maintains."""
    names = inspect(type(record)).column_attrs.keys()
    return {name: getattr(record, name) for name in names if name not in BOOKKEEPING_ATTRIBUTES}


def serialize_values(record: SyncedRecord, values: Values) -> Values:
    return serialize_fields(get_collection(type(record)).record_schema, values)


def omit_long_texts(changes: Values) -> Values:
    """Keep only the name of a long text: one that saves as it is typed changes many times."""
    return {
        name: None if isinstance(value, str) and len(value) > MAX_LINE_LENGTH else value
        for name, value in changes.items()
    }


def apply_column_defaults(record: SyncedRecord) -> None:
    """Set the defaults now that an insert would set, since the insert may come later."""
    for column in get_table(type(record)).columns:
        if (
            isinstance(column.default, ScalarElementColumnDefault)
            and getattr(record, column.key) is None
        ):
            setattr(record, column.key, column.default.arg)
