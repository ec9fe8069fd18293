"""The users whom a change concerns, and who therefore hear of it at once."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import select

from rivetlog.access.models import AccessGrant
from rivetlog.chat.membership import list_member_ids
from rivetlog.chat.models import ChatMessage, ChatReadMark, ChatThread
from rivetlog.database import db
from rivetlog.interventions.models import Intervention
from rivetlog.notifications.models import Notification
from rivetlog.organisations.models import Organisation, User
from rivetlog.sync.models import SyncedRecord
from rivetlog.sync.transaction import WriteTransaction

ADDRESSED_MODELS: tuple[type[SyncedRecord], ...] = (
    AccessGrant,
    ChatMessage,
    ChatReadMark,
    ChatThread,
    Intervention,
    Notification,
    Organisation,
    User,
)


def list_concerned_ids(record: SyncedRecord) -> list[UUID]:
    match record:
        case AccessGrant():
            return [record.from_user_id, record.to_user_id]
        case ChatMessage():
            return list_member_ids(db.session.get_one(ChatThread, record.thread_id))
        case ChatReadMark() | Notification():
            return [record.user_id]
        case ChatThread():
            return list_member_ids(record)
        case Intervention():
            return [*record.participant_ids, *filter(None, [record.created_by_id])]
        case Organisation():
            return list(db.session.scalars(select(User.id).filter_by(organisation_id=record.id)))
        case User():
            return [record.id]
    return []


def find_audience(transaction: WriteTransaction) -> dict[UUID, set[type[SyncedRecord]]]:
    """Return, by the id of each concerned user, the models of the records that concern them."""
    audience = defaultdict(set)
    for model in ADDRESSED_MODELS:
        if record_ids := transaction.written_ids.get(model):
            for record in transaction.records.find_all(model, record_ids):
                for user_id in list_concerned_ids(record):
                    audience[user_id].add(model)
    return audience
