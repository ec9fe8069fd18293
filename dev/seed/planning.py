"""Part-time hours and absences around today."""

from dev.seed.plant import Plant
from rivetlog.planning.models import Absence


def seed_planning(plant: Plant) -> None:
    jonas, mei, karim = plant.colleagues
    plant.act_as(plant.manager, plant.get_time(-20, 9))
    plant.update(mei, weekly_hours=21)
    absences = [
        (karim, "training", -4, -4),
        (jonas, "leave", 3, 5),
        (plant.technician, "training", 4, 4),
        (mei, "leave", 15, 26),
    ]
    for user, reason, first_offset, last_offset in absences:
        plant.create(
            Absence,
            user_id=user.id,
            reason=reason,
            start=plant.get_time(first_offset, 12).date(),
            end=plant.get_time(last_offset, 12).date(),
        )
