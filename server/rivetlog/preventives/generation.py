"""Generates the work that plans make due."""

from uuid import UUID

from flask import current_app
from sqlalchemy import Select, select

from rivetlog.clock import get_current_time
from rivetlog.database import db
from rivetlog.equipment.visibility_changes import publish_new_work
from rivetlog.interventions.models import Intervention
from rivetlog.interventions.rules import initialize_intervention
from rivetlog.interventions.schemas import InterventionFields
from rivetlog.interventions.status import OPEN_STATUSES
from rivetlog.notifications.sending import notify_users
from rivetlog.organisations.models import Organisation, User
from rivetlog.organisations.queries import list_manager_ids
from rivetlog.preventives.context import load_context
from rivetlog.preventives.models import PreventivePlan
from rivetlog.preventives.progress import advance_occurrence_id
from rivetlog.preventives.schedule import get_work_dates, is_ready_to_generate
from rivetlog.procedures.models import Procedure
from rivetlog.questionnaires.models import Questionnaire
from rivetlog.sync.models import SyncedRecord
from rivetlog.sync.registry import get_collection
from rivetlog.sync.transaction import WriteTransaction, begin_write


def select_plans_without_open_work() -> Select[PreventivePlan]:
    open_work = select(Intervention.id).where(
        Intervention.preventive_plan_id == PreventivePlan.id,
        Intervention.status.in_(OPEN_STATUSES),
        ~Intervention.deleted,
    )
    return (
        select(PreventivePlan)
        .join(Organisation, Organisation.id == PreventivePlan.organisation_id)
        .where(
            Organisation.enabled_modules.contains(["preventives"]),
            ~PreventivePlan.deleted,
            ~open_work.exists(),
        )
    )


def filter_usable_id(model: type[SyncedRecord], record_id: UUID | None) -> UUID | None:
    """Return `record_id`, or None if its record is deleted or its module is disabled."""
    if record_id is None:
        return None
    record = db.session.get_one(model, record_id)
    modules = db.session.get_one(Organisation, record.organisation_id).enabled_modules
    return record_id if get_collection(model).module in modules and not record.deleted else None


def list_assignee_ids(plan: PreventivePlan) -> list[UUID]:
    query = select(User.id).filter_by(id=plan.assignee_id, is_active=True)
    return list(db.session.scalars(query))


def generate_work(transaction: WriteTransaction, plan: PreventivePlan) -> Intervention:
    """Create the intervention of the current occurrence of `plan`, which has no open work."""
    with transaction.edit(plan):
        advance_occurrence_id(plan)
    dates = get_work_dates(plan, load_context(plan, transaction.now))
    fields = InterventionFields(
        title=plan.title,
        type="preventive",
        equipment_id=plan.equipment_id,
        assignee_ids=list_assignee_ids(plan),
        procedure_id=filter_usable_id(Procedure, plan.procedure_id),
        questionnaire_id=filter_usable_id(Questionnaire, plan.questionnaire_id),
        preventive_plan_id=plan.id,
        due_date=dates.due_date,
        planned_start=dates.planned_start,
        planned_end=dates.planned_end,
    )
    work = Intervention(id=plan.occurrence_id, **dict(fields))
    initialize_intervention(transaction, work)
    transaction.create(work)
    publish_new_work(transaction, work)
    recipient_ids = work.assignee_ids or list_manager_ids(plan.organisation_id)
    notify_users(transaction, recipient_ids, "preventive_due", work, work.title)
    return work


def generate_if_ready(organisation_id: UUID, plan_id: UUID) -> None:
    """Check the plan again under the lock, because a device may have generated its work."""
    with begin_write(organisation_id) as transaction:
        query = select_plans_without_open_work().where(PreventivePlan.id == plan_id)
        plan = db.session.scalar(query)
        if plan and is_ready_to_generate(plan, load_context(plan, transaction.now)):
            generate_work(transaction, plan)


def generate_due_work() -> None:
    """Generate the due occurrences of every organisation. A failing plan stops no other."""
    now = get_current_time()
    ready_ids = [
        (plan.organisation_id, plan.id)
        for plan in db.session.scalars(select_plans_without_open_work()).all()
        if is_ready_to_generate(plan, load_context(plan, now))
    ]
    for organisation_id, plan_id in ready_ids:
        try:
            generate_if_ready(organisation_id, plan_id)
        except Exception:
            current_app.logger.exception("Generation failed for preventive plan %s", plan_id)
