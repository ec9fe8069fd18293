"""The columns that every synced record has, and the tables of the sync protocol."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, event, literal_column
from sqlalchemy.orm import Mapped, Mapper, mapped_column

from rivetlog.database import Base


class SyncedRecord(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    organisation_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    rev: Mapped[int]
    change_number: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]
    deleted: Mapped[bool]


@event.listens_for(SyncedRecord, "after_mapper_constructed", propagate=True)
def add_pull_index(mapper: Mapper[Any], model: type[SyncedRecord]) -> None:
    Index(None, model.organisation_id, model.change_number)


class HistoryEntry(SyncedRecord):
    """One change to one record. `changes` and `lost_values` are in wire format."""

    __tablename__ = "history_entries"

    collection: Mapped[str]
    record_id: Mapped[UUID] = mapped_column(index=True)
    record_rev: Mapped[int]
    action: Mapped[str]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    edited_at: Mapped[datetime]
    changes: Mapped[dict[str, Any]]
    lost_values: Mapped[dict[str, Any]]


# The history entries that devices receive. The intervention itself says who created it and when.
# Bind parameters would keep a prepared plan from using the partial index.
IS_ACTIVITY = (HistoryEntry.collection == literal_column("'interventions'")) & (
    HistoryEntry.action != literal_column("'create'")
)
Index(
    "ix_history_entries_activities",
    HistoryEntry.organisation_id,
    HistoryEntry.change_number,
    postgresql_where=IS_ACTIVITY,
)


class ChangeCounter(Base):
    """An organisation's last change number. Every write transaction locks this row first."""

    __tablename__ = "change_counters"

    organisation_id: Mapped[UUID] = mapped_column(
        ForeignKey("organisations.id", deferrable=True, initially="DEFERRED"), primary_key=True
    )
    value: Mapped[int] = mapped_column(BigInteger)
    generation: Mapped[UUID]


class NumberSequence(Base):
    """The last human-readable number issued under a prefix such as `INT`."""

    __tablename__ = "number_sequences"

    organisation_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), primary_key=True)
    prefix: Mapped[str] = mapped_column(primary_key=True)
    value: Mapped[int]


class PushReceipt(Base):
    """The stored outcome of an outbox entry, which answers a replay."""

    __tablename__ = "push_receipts"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    entry_id: Mapped[UUID] = mapped_column(primary_key=True)
    outcome: Mapped[dict[str, Any]]
    created_at: Mapped[datetime]
