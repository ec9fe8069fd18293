"""The `preventivePlans` collection."""

from typing import Any

from sqlalchemy import false, true

from rivetlog.access.viewer import Right, Viewer
from rivetlog.database import db
from rivetlog.equipment.models import Equipment
from rivetlog.equipment.scope import build_dependant_filter
from rivetlog.errors import ApiError
from rivetlog.interventions.models import Intervention
from rivetlog.interventions.status import OPEN_STATUSES
from rivetlog.meters.models import Meter, MeterReading
from rivetlog.organisations.models import User
from rivetlog.preventives.models import PreventivePlan
from rivetlog.preventives.progress import close_occurrence, correct_last_done_values
from rivetlog.preventives.schedule import clear_skip, derive_occurrence_id
from rivetlog.preventives.schemas import PreventivePlanFields, PreventivePlanRecord
from rivetlog.procedures.models import Procedure
from rivetlog.questionnaires.models import Questionnaire
from rivetlog.sync.collection import Collection, Filter, Reference
from rivetlog.sync.registry import get_collection
from rivetlog.sync.write import Write


def validate_triggers(plan: PreventivePlan) -> None:
    if (plan.meter_id is None) != (plan.meter_interval is None):
        raise ApiError("invalid_payload", "meterId and meterInterval must be set together.")
    if not (plan.interval_days or plan.calendar or plan.meter_id):
        raise ApiError("invalid_payload", "One of intervalDays, calendar or meterId is required.")
    if plan.calendar and (plan.interval_days or plan.meter_id or not plan.first_due_date):
        raise ApiError(
            "invalid_payload", "calendar requires firstDueDate, and no intervalDays or meterId."
        )
    if plan.meter_id and db.session.get_one(Meter, plan.meter_id).equipment_id != plan.equipment_id:
        raise ApiError("invalid_payload", "meterId must name a meter of equipmentId.")


def observe_work(write: Write[Intervention]) -> None:
    work = write.record
    if work.preventive_plan_id is None:
        return
    plan = db.session.get_one(PreventivePlan, work.preventive_plan_id)
    if write.is_create and plan.equipment_id != work.equipment_id:
        raise ApiError("invalid_payload", "equipmentId must be that of preventivePlanId.")
    was_open = write.previous.get("status") in OPEN_STATUSES
    is_closed = work.deleted or work.status not in OPEN_STATUSES
    if was_open and is_closed and not plan.deleted:
        close_occurrence(write.transaction, plan, work)


class PreventivePlans(Collection[PreventivePlan]):
    name = "preventivePlans"
    model = PreventivePlan
    fields_schema = PreventivePlanFields
    record_schema = PreventivePlanRecord
    module = "preventives"
    references = (
        Reference(PreventivePlan.equipment_id, Equipment, inherits_visibility=True),
        Reference(PreventivePlan.meter_id, Meter),
        Reference(PreventivePlan.procedure_id, Procedure, on_delete="keep"),
        Reference(PreventivePlan.questionnaire_id, Questionnaire, on_delete="keep"),
        Reference(PreventivePlan.assignee_id, User, on_delete="keep"),
    )
    field_groups = (
        frozenset({"interval_days", "calendar", "meter_id", "meter_interval", "first_due_date"}),
    )
    observed_models = (Intervention, MeterReading)

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        if viewer.is_manager or viewer.has_module_grant("preventives", right):
            return true()
        if right == "use":
            return false()
        return build_dependant_filter(PreventivePlan.equipment_id, viewer, right)

    def authorize_create(self, write: Write[PreventivePlan]) -> None:
        if not write.viewer.has_module_grant("preventives", "use"):
            write.viewer.require_manager("add a preventive plan")
        equipment = get_collection(Equipment)
        # A manager sees all equipment, and the query would flush each plan of an import.
        if not (write.viewer.is_manager and equipment.is_available(write.viewer)):
            equipment.require_right(write.viewer, write.record.equipment_id, "view")

    def authorize_update(self, write: Write[PreventivePlan]) -> None:
        super().authorize_update(write)
        write.refuse_changes("equipment_id")

    def authorize_delete(self, write: Write[PreventivePlan]) -> None:
        self.require_right(write.viewer, write.record.id, "use")

    def apply_rules(self, write: Write[PreventivePlan]) -> None:
        plan = write.record
        validate_triggers(plan)
        if plan.last_done_at:
            # A time in the future would outrank every completion until then.
            plan.last_done_at = min(plan.last_done_at, write.transaction.now)
        if write.is_create:
            plan.created_at = write.transaction.effective_time
            plan.occurrence_id = derive_occurrence_id(plan.id)
        if write.has_changed("last_done_at", "last_done_value", "meter_id", "first_due_date"):
            clear_skip(plan)

    def observe_write(self, write: Write[Any]) -> None:
        if isinstance(write.record, MeterReading):
            correct_last_done_values(write.transaction, write.record)
        else:
            observe_work(write)


COLLECTIONS: list[Collection[Any]] = [PreventivePlans()]
