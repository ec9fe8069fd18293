"""Part-time hours and absences around today."""

from typing import NamedTuple

from dev.seed.plant import Plant
from rivetlog.organisations.models import User
from rivetlog.planning.models import Absence


class DemoAbsence(NamedTuple):
    user: User
    reason: str
    first_offset: int
    last_offset: int


def list_absences(plant: Plant) -> list[DemoAbsence]:
    jonas, mei, karim = plant.colleagues
    return [
        DemoAbsence(karim, "training", -4, -4),
        DemoAbsence(jonas, "leave", 3, 5),
        DemoAbsence(plant.technician, "training", 4, 4),
        DemoAbsence(mei, "leave", 15, 26),
    ]


def is_absent(plant: Plant, user: User, day_offset: int) -> bool:
    return any(
        absence.user is user and absence.first_offset <= day_offset <= absence.last_offset
        for absence in list_absences(plant)
    )


def seed_planning(plant: Plant) -> None:
    plant.act_as(plant.manager, plant.get_time(-20, 9))
    plant.update(plant.colleagues[1], weekly_hours=21)
    for user, reason, first_offset, last_offset in list_absences(plant):
        plant.create(
            Absence,
            user_id=user.id,
            reason=reason,
            start=plant.get_time(first_offset, 12).date(),
            end=plant.get_time(last_offset, 12).date(),
        )
