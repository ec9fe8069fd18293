"""The users whom a change concerns, and who therefore hear of it at once."""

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
from rivetlog.sync.queries import is_any_of
from rivetlog.sync.transaction import WriteTransaction

ADDRESSED_MODELS = (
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


def find_concerned_ids(transaction: WriteTransaction) -> set[UUID]:
    user_ids: set[UUID] = set()
    for model in ADDRESSED_MODELS:
        if record_ids := transaction.written_ids.get(model):
            for record in db.session.scalars(select(model).where(is_any_of(model.id, record_ids))):
                user_ids.update(list_concerned_ids(record))
    return user_ids
