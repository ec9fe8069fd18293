"""Meters with four months of weekly readings."""

from typing import NamedTuple

from dev.seed.interventions import SOUTH_CODES
from dev.seed.plant import Plant
from rivetlog.meters.models import Meter, MeterReading

WEEK_COUNT = 16


class DemoMeter(NamedTuple):
    code: str
    last_value: int
    weekly_usage: int
    name: str = "Running hours"
    unit: str = "h"


METERS = [
    DemoMeter("PMP-0042", 1200, 45),
    DemoMeter("CMP-0001", 8460, 110),
    DemoMeter("CMP-0002", 5210, 60),
    DemoMeter("FLT-0001", 3140, 32),
    DemoMeter("FLT-0002", 2275, 26),
    DemoMeter("FLT-0003", 940, 21),
    DemoMeter("BLR-0001", 184_300, 4200, "Gas consumption", "m³"),
    DemoMeter("PKG-0102", 2_640_000, 61_000, "Fill cycles", "cycles"),
]


def list_weekly_values(plant: Plant, demo_meter: DemoMeter) -> list[int]:
    """Return one value a week, oldest first, ending at `last_value`."""
    values = [demo_meter.last_value]
    while len(values) < WEEK_COUNT:
        usage = round(demo_meter.weekly_usage * plant.randomizer.uniform(0.4, 1.6))
        values.insert(0, values[0] - usage)
    return values


def seed_meters(plant: Plant) -> None:
    """Add each meter's id to `plant.ids` as "<name> <equipment code>"."""
    for demo_meter in METERS:
        code, _, _, name, unit = demo_meter
        plant.act_as(plant.manager, plant.get_time(-7 * WEEK_COUNT, 8))
        meter = plant.create(Meter, equipment_id=plant.ids[code], name=name, unit=unit)
        plant.ids[f"{name} {code}"] = meter.id
        reader = plant.south_technician if code in SOUTH_CODES else plant.technician
        for week, value in enumerate(list_weekly_values(plant, demo_meter), start=1 - WEEK_COUNT):
            taken_at = plant.get_time(7 * week - 1, 9)
            plant.act_as(reader, taken_at)
            plant.create(MeterReading, meter_id=meter.id, value=value, taken_at=taken_at)
