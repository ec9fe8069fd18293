"""Ids that every device derives alike, so that offline devices create the same record."""

from uuid import UUID, uuid5

NAMESPACE = UUID("6d0f6c1e-3b0a-4f5e-9a57-0c8e2f41b7d3")
DERIVED_ID_VERSION = 5


def derive_thread_id(intervention_id: UUID) -> UUID:
    return uuid5(NAMESPACE, str(intervention_id))


def derive_read_mark_id(thread_id: UUID, user_id: UUID) -> UUID:
    return uuid5(NAMESPACE, f"{thread_id}/{user_id}")
