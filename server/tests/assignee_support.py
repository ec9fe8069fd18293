"""Compares `Equipment.assignee_ids` with its definition."""

from sqlalchemy import select

from rivetlog.database import db
from rivetlog.equipment.models import Equipment
from rivetlog.interventions.models import Intervention


def read_stored_assignees(app, organisation_id):
    query = select(Equipment).filter_by(organisation_id=organisation_id)
    with app.app_context():
        return {equipment.id: equipment.assignee_ids for equipment in db.session.scalars(query)}


def compute_expected_assignees(app, organisation_id):
    parents_query = select(Equipment.id, Equipment.parent_id).filter_by(
        organisation_id=organisation_id
    )
    work_query = select(Intervention.equipment_id, Intervention.assignee_ids).filter_by(
        organisation_id=organisation_id, deleted=False
    )
    with app.app_context():
        parent_ids = dict(db.session.execute(parents_query).all())
        interventions = db.session.execute(work_query).all()

    def collect_user_ids(equipment_id):
        if equipment_id is None:
            return set()
        teams = [work.assignee_ids for work in interventions if work.equipment_id == equipment_id]
        return collect_user_ids(parent_ids[equipment_id]).union(*teams)

    return {equipment_id: sorted(collect_user_ids(equipment_id)) for equipment_id in parent_ids}
