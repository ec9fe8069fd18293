"""The demo plant. Each module adds its records in a file of its own."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update

from dev.seed import (
    chat,
    commercial,
    documents,
    equipment,
    interventions,
    inventory,
    meters,
    planning,
    preventives,
    procedures,
    questionnaires,
)
from dev.seed.plant import HISTORY_DAYS, Plant
from rivetlog.database import db
from rivetlog.mail.models import QueuedMail
from rivetlog.notifications.models import Notification
from rivetlog.organisations.models import User
from rivetlog.sync.transaction import WriteTransaction, begin_write

COLLEAGUE_NAMES = {"jonas": "Jonas Weber", "mei": "Mei Lin", "karim": "Karim Haddad"}
SEEDERS = [
    equipment.seed_equipment,
    procedures.seed_procedures,
    interventions.seed_interventions,
    inventory.seed_inventory,
    meters.seed_meters,
    documents.seed_documents,
    preventives.seed_preventives,
    questionnaires.seed_questionnaires,
    planning.seed_planning,
    chat.seed_chat,
    commercial.seed_commercial,
]


def create_colleague(transaction: WriteTransaction, local_part: str, name: str) -> User:
    """Create a technician without a password, who fills out the team."""
    user = User(
        email=f"{local_part}@demo.example",
        display_name=name,
        role="technician",
        is_admin=False,
        is_active=True,
        locale="en",
        weekly_hours=35,
    )
    transaction.create(user)
    return user


def discard_queued_mail(organisation_id: UUID) -> None:
    """The demo's history is not news to anyone."""
    user_ids = select(User.id).filter_by(organisation_id=organisation_id)
    db.session.execute(delete(QueuedMail).where(QueuedMail.user_id.in_(user_ids)))


def seed_demo_plant(users: list[User]) -> None:
    administrator, manager, technician, south_technician = users
    with begin_write(administrator.organisation_id) as transaction:
        colleagues = [create_colleague(transaction, *item) for item in COLLEAGUE_NAMES.items()]
        plant = Plant(
            transaction,
            transaction.now,
            administrator,
            manager,
            technician,
            south_technician,
            colleagues,
        )
        for seed_module in SEEDERS:
            plant.act_as(administrator, plant.get_time(-HISTORY_DAYS - 1, 8))
            seed_module(plant)
        db.session.execute(
            update(Notification)
            .where(
                Notification.organisation_id == administrator.organisation_id,
                Notification.created_at < plant.now - timedelta(days=1),
            )
            .values(read=True)
        )
        plant.act_as(administrator, plant.get_time(-2, 10))
        plant.create(User, email="lea@demo.example", display_name="Léa Marchand")
        discard_queued_mail(administrator.organisation_id)
