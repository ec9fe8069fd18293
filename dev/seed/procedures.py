"""The procedure library."""

from uuid import uuid4

from dev.seed.plant import Plant
from rivetlog.procedures.models import Procedure

# The last step of each procedure is optional.
PROCEDURES = {
    "Mechanical seal replacement": [
        "Lock out and tag the motor",
        "Drain the casing",
        "Fit the new seal",
        "Check shaft alignment",
        "Clean the work area",
    ],
    "Compressor 500-hour service": [
        "Isolate and vent the receiver",
        "Replace the air filter",
        "Check the oil level",
        "Test the condensate drain",
        "Wipe down the cooler",
    ],
    "Bearing lubrication": [
        "Lock out the drive",
        "Clean the grease nipples",
        "Give each bearing three shots",
        "Listen for noise on restart",
    ],
    "Conveyor inspection": [
        "Test the emergency stops",
        "Check belt tension and tracking",
        "Inspect rollers and guards",
        "Clean the sensors",
    ],
    "Monthly lift check": [
        "Check hydraulic hoses for leaks",
        "Test the brakes and the horn",
        "Inspect chains and forks",
        "Top up the battery",
    ],
}


def seed_procedures(plant: Plant) -> None:
    for name, texts in PROCEDURES.items():
        steps = [
            {"id": str(uuid4()), "text": text, "required": text != texts[-1]} for text in texts
        ]
        plant.ids[name] = plant.create(Procedure, name=name, steps=steps).id
