"""Mails new priority 1 work."""

from rivetlog.database import db
from rivetlog.equipment.models import Equipment
from rivetlog.interventions.models import Intervention
from rivetlog.interventions.status import OPEN_STATUSES
from rivetlog.mail.models import MailKind
from rivetlog.mail.queue import queue_mail
from rivetlog.organisations.models import User
from rivetlog.organisations.queries import list_manager_ids

URGENT_PRIORITY = 1


def queue_urgent_work_mail(intervention: Intervention) -> None:
    """Mail a new `intervention`, if it is urgent, to its assignees or else to the managers."""
    if intervention.priority != URGENT_PRIORITY or intervention.status not in OPEN_STATUSES:
        return
    if intervention.imported_history:
        return
    author_id = intervention.created_by_id
    values = {
        "intervention_id": str(intervention.id),
        "number": intervention.number,
        "title": intervention.title,
        "description": intervention.description,
        "equipment": db.session.get_one(Equipment, intervention.equipment_id).name,
        "author": db.session.get_one(User, author_id).display_name if author_id else "",
    }
    assignee_ids = [
        user_id
        for user_id in intervention.assignee_ids
        if db.session.get_one(User, user_id).is_active
    ]
    kind: MailKind = "urgent_assignment" if assignee_ids else "urgent_request"
    for user_id in assignee_ids or list_manager_ids(intervention.organisation_id):
        queue_mail(user_id, kind, values)
