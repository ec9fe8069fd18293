"""The demo plant's conversations, and some shared access."""

from datetime import timedelta

from sqlalchemy import select

from dev.seed.plant import Plant
from rivetlog.access.models import AccessGrant
from rivetlog.chat.ids import derive_thread_id
from rivetlog.chat.models import ChatMessage, ChatThread
from rivetlog.database import db
from rivetlog.interventions.models import Intervention
from rivetlog.organisations.models import User

# Each line of a conversation: minutes ago, author and text.
Script = list[tuple[int, User, str]]


def post_messages(plant: Plant, thread: ChatThread, script: Script) -> None:
    for minutes_ago, author, text in script:
        plant.act_as(author, plant.now - timedelta(minutes=minutes_ago))
        plant.create(ChatMessage, thread_id=thread.id, text=text)


def create_group(plant: Plant, name: str, members: list[User]) -> ChatThread:
    plant.act_as(members[0], plant.get_time(-30, 8))
    return plant.create(ChatThread, name=name, member_ids=[member.id for member in members])


def create_work_thread(plant: Plant, equipment_code: str) -> ChatThread:
    """Start the thread of the technician's latest open work on the equipment."""
    work = db.session.scalars(
        select(Intervention)
        .where(
            Intervention.equipment_id == plant.ids[equipment_code],
            Intervention.status.in_(["in_progress", "paused"]),
        )
        .limit(1)
    ).one()
    thread = ChatThread(
        id=derive_thread_id(work.id),
        name="",
        intervention_id=work.id,
        member_ids=[],
        created_by_id=plant.technician.id,
    )
    plant.transaction.create(thread)
    return thread


def seed_conversations(plant: Plant) -> None:
    priya, tomas, awa = plant.manager, plant.technician, plant.south_technician
    jonas, mei, karim = plant.colleagues

    south = create_group(plant, "South warehouse", [priya, awa, plant.administrator])
    south_script = [
        (2900, priya, "The insurer inspects the dock levellers next week. Anything to fix first?"),
        (2870, awa, "Dock 2 grinds when the lip folds out. I will raise a request."),
    ]
    post_messages(plant, south, south_script)

    team = create_group(plant, "Day shift", [priya, tomas, jonas, mei, karim, plant.administrator])
    team_script = [
        (1500, priya, "Line 1 stops at 14:00 tomorrow for the format change. Use the window."),
        (1490, jonas, "I will take the fan bearings then."),
        (1460, tomas, "I have the belt on the infeed conveyor. It drifts again."),
        (130, mei, "Who has the laser alignment kit? It is not in the tool crib."),
        (122, tomas, "I do, in the boiler house. You can have it after the pump."),
        (95, karim, "Forklift 1 is on charge by the south dock. Please leave it until noon."),
    ]
    post_messages(plant, team, team_script)

    service_script = [
        (62, tomas, "Paused: the oil separator in the store is the wrong size."),
        (55, priya, "Ordered. The supplier delivers tomorrow morning."),
    ]
    post_messages(plant, create_work_thread(plant, "CMP-0001"), service_script)

    seal_script = [
        (44, tomas, "Pump 2 is locked out and drained."),
        (41, priya, "Thanks. Production runs on pump 1 until you hand it back."),
        (18, tomas, "The old seal faces are badly scored, and the sleeve has a light groove."),
        (9, priya, "Can it last until the summer stop?"),
        (8, priya, "If not, there is a spare sleeve in the main store."),
    ]
    post_messages(plant, create_work_thread(plant, "PMP-0042"), seal_script)


def seed_grants(plant: Plant) -> None:
    plant.act_as(plant.manager, plant.now - timedelta(hours=5))
    grants = [
        (plant.south_technician, plant.ids["CMP-0001"], "view", 7),
        (plant.colleagues[1], "planning", "use", 14),
    ]
    for grantee, scope, right, day_count in grants:
        until = plant.get_time(day_count, 24) - timedelta(milliseconds=1)
        plant.create(AccessGrant, to_user_id=grantee.id, scope=scope, right=right, until=until)


def seed_chat(plant: Plant) -> None:
    seed_conversations(plant)
    seed_grants(plant)
