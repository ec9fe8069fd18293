"""The `interventions` collection."""

from sqlalchemy import true

from rivetlog.access.viewer import Right, Viewer
from rivetlog.commercial.models import Customer
from rivetlog.equipment.models import Equipment
from rivetlog.equipment.scope import build_dependant_filter
from rivetlog.errors import ApiError
from rivetlog.interventions import effects, rights, rules
from rivetlog.interventions.models import Intervention
from rivetlog.interventions.schemas import InterventionFields, InterventionRecord
from rivetlog.interventions.scope import build_open_work_filter
from rivetlog.interventions.status import FINISHED_STATUSES
from rivetlog.organisations.models import User
from rivetlog.preventives.models import PreventivePlan
from rivetlog.procedures.models import Procedure
from rivetlog.questionnaires.models import Questionnaire
from rivetlog.sync.collection import Collection, Filter, Reference
from rivetlog.sync.queries import is_any_of
from rivetlog.sync.transaction import WriteTransaction
from rivetlog.sync.write import Write


class Interventions(Collection[Intervention]):
    name = "interventions"
    model = Intervention
    fields_schema = InterventionFields
    record_schema = InterventionRecord
    module = "interventions"
    references = (
        Reference(Intervention.equipment_id, Equipment, inherits_visibility=True),
        Reference(Intervention.assignee_ids, User, on_delete="keep"),
        Reference(Intervention.procedure_id, Procedure, on_delete="keep"),
        Reference(Intervention.follow_up_of_id, Intervention, on_delete="keep"),
        Reference(Intervention.questionnaire_id, Questionnaire, on_delete="keep"),
        Reference(Intervention.preventive_plan_id, PreventivePlan, on_delete="keep"),
        Reference(Intervention.customer_id, Customer, on_delete="keep"),
    )
    set_fields = frozenset({"assignee_ids", "steps_done"})
    field_groups = (
        frozenset({"planned_start", "planned_end"}),
        rights.PROCEDURE_FIELDS,
        rights.DOWNTIME_FIELDS,
        rights.SIGNATURE_FIELDS,
    )
    file_key_attribute = "signature_file_id"
    is_grantable = True

    def get_label(self, record: Intervention) -> str:
        return record.title

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        if viewer.has_module_grant("interventions", right):
            return true()
        in_scope = build_dependant_filter(Intervention.equipment_id, viewer, right)
        if granted_ids := viewer.list_granted_ids(self.name, right):
            in_scope |= is_any_of(Intervention.id, granted_ids)
        return in_scope

    def build_priority_filter(self, viewer: Viewer) -> Filter:
        return build_open_work_filter(viewer)

    def authorize_create(self, write: Write[Intervention]) -> None:
        rights.authorize_new_work(write)

    def authorize_update(self, write: Write[Intervention]) -> None:
        if "imported_history" in write.values:
            raise ApiError("invalid_payload", "importedHistory is accepted only on a create.")
        rights.authorize_change(write)
        write.refuse_changes(*rights.OCCURRENCE_FIELDS, "follow_up_of_id")

    def authorize_delete(self, write: Write[Intervention]) -> None:
        intervention = write.record
        if write.viewer.user_id != intervention.created_by_id:
            write.viewer.require_manager("delete another user's intervention")
        if intervention.status in FINISHED_STATUSES:
            raise ApiError(
                "work_locked", f"A {intervention.status} intervention cannot be deleted."
            )

    def authorize_attachment(self, viewer: Viewer, record: Intervention) -> None:
        rights.authorize_work_record(viewer, record.id)

    def prepare_merge(self, write: Write[Intervention]) -> None:
        rules.prepare_merge(write)

    def apply_rules(self, write: Write[Intervention]) -> None:
        rules.apply_rules(write)

    def apply_effects(self, write: Write[Intervention]) -> None:
        effects.apply_effects(write)

    def renumber_visible_set(self, transaction: WriteTransaction, record: Intervention) -> None:
        effects.renumber_equipment(transaction, record.equipment_id)
