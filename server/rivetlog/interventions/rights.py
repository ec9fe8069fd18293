"""Who may change what on an intervention."""

from uuid import UUID

from rivetlog.access.viewer import Viewer
from rivetlog.commercial.models import Customer
from rivetlog.commercial.rights import holds_module, require_party_module
from rivetlog.database import db
from rivetlog.equipment.models import Equipment
from rivetlog.errors import ApiError
from rivetlog.interventions.models import Intervention
from rivetlog.sync.registry import get_collection
from rivetlog.sync.write import Write

DOWNTIME_FIELDS = frozenset({"downtime_start", "downtime_end"})
SIGNATURE_FIELDS = frozenset({"signature_file_id", "signer_name"})
# What a participant records while doing the work. Every other field defines the work.
WORK_FIELDS = (
    frozenset({"status", "report", "steps_done", "pause_reason", "failure_cause"})
    | DOWNTIME_FIELDS
    | SIGNATURE_FIELDS
)
PROCEDURE_FIELDS = frozenset({"procedure_id", "steps"})
# What the work requires of its assignees, who therefore may not change it.
INSTRUCTION_FIELDS = PROCEDURE_FIELDS | {"questionnaire_id"}
# What makes the work an occurrence of a preventive plan.
OCCURRENCE_FIELDS = ("preventive_plan_id", "due_date", "missed_count")
SCHEDULE_FIELDS = frozenset({"assignee_ids", "planned_start", "planned_end"})


def can_plan_work(viewer: Viewer) -> bool:
    return viewer.is_manager or viewer.has_module_grant("planning", "use")


def authorize_equipment(viewer: Viewer, equipment_id: UUID) -> None:
    if not (viewer.is_manager or viewer.has_module_grant("interventions", "use")):
        get_collection(Equipment).require_right(viewer, equipment_id, "use")


def authorize_customer(viewer: Viewer, customer_id: UUID | None) -> None:
    """Check that `viewer` may set a job's customer to `customer_id`, or clear it."""
    require_party_module(viewer, "customer")
    if customer_id:
        get_collection(Customer).require_right(viewer, customer_id, "use")
    elif not holds_module(viewer, "sales", "use"):
        raise ApiError("forbidden", "No 'use' right on the sales module.")


def authorize_import(viewer: Viewer) -> None:
    if not viewer.is_admin:
        raise ApiError("forbidden", "Only an administrator may set importedHistory.")
    if not viewer.is_module_enabled("importExport"):
        raise ApiError("module_disabled", "The importExport module is disabled.")


def authorize_new_work(write: Write[Intervention]) -> None:
    viewer, intervention = write.viewer, write.record
    if intervention.imported_history:
        authorize_import(viewer)
    authorize_equipment(viewer, intervention.equipment_id)
    if intervention.customer_id:
        authorize_customer(viewer, intervention.customer_id)
    is_occurrence = any(getattr(intervention, name) for name in OCCURRENCE_FIELDS)
    if is_occurrence and not viewer.has_module_grant("preventives", "use"):
        viewer.require_manager("generate preventive work")
    # An occurrence goes to its plan's default assignee, whoever generates it.
    can_assign_others = can_plan_work(viewer) or intervention.preventive_plan_id is not None
    if set(intervention.assignee_ids) - {viewer.user_id} and not can_assign_others:
        raise ApiError("forbidden", "A technician may only assign new work to themselves.")


def authorize_assignment(write: Write[Intervention]) -> None:
    """A technician may take or join work in scope, and leave or hand over their own."""
    viewer, intervention = write.viewer, write.record
    current_ids, new_ids = set(intervention.assignee_ids), set(write.values["assignee_ids"])
    if current_ids - new_ids - {viewer.user_id}:
        raise ApiError("forbidden", "A technician may not remove another assignee.")
    if new_ids - current_ids - {viewer.user_id} and viewer.user_id not in current_ids:
        if viewer.user_id not in intervention.participant_ids:
            raise ApiError("forbidden", "Only an assignee may hand work over.")
        write.mark_conflict("assignee_ids")
    if viewer.user_id not in intervention.participant_ids or viewer.user_id in new_ids:
        get_collection(Intervention).require_right(viewer, intervention.id, "use")


def authorize_change(write: Write[Intervention]) -> None:
    viewer, intervention = write.viewer, write.record
    if "customer_id" in write.values:
        authorize_customer(viewer, write.values["customer_id"])
        get_collection(Intervention).require_right(viewer, intervention.id, "view")
    if viewer.is_manager:
        return
    fields = set(write.values) - {"customer_id"}
    if can_plan_work(viewer):
        fields -= SCHEDULE_FIELDS
    if "assignee_ids" in fields:
        authorize_assignment(write)

    is_participant = viewer.user_id in intervention.participant_ids
    is_author = viewer.user_id == intervention.created_by_id
    if fields & WORK_FIELDS and not is_participant:
        raise ApiError("forbidden", "Only an assignee may work on an intervention.")
    if fields & INSTRUCTION_FIELDS and not is_author:
        raise ApiError(
            "forbidden", "Only a manager or the author may change the procedure or questionnaire."
        )
    if fields - WORK_FIELDS - {"assignee_ids"}:
        if not (is_author or viewer.user_id in intervention.assignee_ids):
            raise ApiError("forbidden", "Only an assignee or the author may edit an intervention.")
        get_collection(Intervention).require_right(viewer, intervention.id, "use")
    if "equipment_id" in fields:
        authorize_equipment(viewer, write.values["equipment_id"])


def authorize_work_record(viewer: Viewer, intervention_id: UUID) -> Intervention:
    """Check that `viewer` may record time, parts or photos on the intervention, and return it."""
    intervention = db.session.get_one(Intervention, intervention_id)
    involved_ids = [*intervention.participant_ids, intervention.created_by_id]
    if not (viewer.is_manager or viewer.user_id in involved_ids):
        raise ApiError("forbidden", f"The user is not assigned to {intervention.id}.")
    if intervention.status == "validated":
        raise ApiError("work_locked", f"{intervention.id} is validated; a manager must reopen it.")
    return intervention
