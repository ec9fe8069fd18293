"""Two stores, their spare parts, and the parts used on recent work."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from dev.seed.interventions import SOUTH_CODES
from dev.seed.plant import Plant
from rivetlog.database import db
from rivetlog.equipment.models import Equipment
from rivetlog.interventions.models import Intervention
from rivetlog.inventory.models import Item, Stock, StockMove, Store
from rivetlog.organisations.models import User


class Part(NamedTuple):
    code: str
    name: str
    bin: str
    # The main store's stock today, before any issue to the work in progress.
    qty: float
    min_qty: float
    unit: str = ""


MAIN_STORE = "Main store"
SOUTH_STORE = "South cabinet"
PARTS = [
    Part("SEA-0035", "Mechanical seal 35 mm", "A1", 5, 2),
    Part("SEA-0045", "Mechanical seal 45 mm", "A1", 3, 1),
    Part("SEA-0110", "O-ring kit, NBR", "A2", 7, 2),
    Part("SEA-0120", "Casing gasket DN65", "A2", 9, 4),
    Part("SEA-0130", "Graphite packing 10 mm", "A2", 6.5, 2, "m"),
    Part("SEA-0140", "Cylinder seal kit 63 mm", "A3", 2, 1),
    Part("BRG-6205", "Ball bearing 6205-2RS", "B1", 14, 6),
    Part("BRG-6308", "Ball bearing 6308-2Z", "B1", 3, 4),
    Part("BRG-0207", "Pillow block UCP 207", "B2", 6, 2),
    Part("BRG-0500", "Conveyor roller 50 mm", "B3", 22, 10),
    Part("DRV-1250", "V-belt SPA 1250", "C1", 8, 4),
    Part("DRV-1800", "V-belt SPB 1800", "C1", 5, 3),
    Part("DRV-0600", "PVC conveyor belt 600 mm", "C2", 24, 18, "m"),
    Part("DRV-0012", "Roller chain 12B-1", "C3", 12.5, 5, "m"),
    Part("DRV-0038", "Coupling spider 38", "C3", 6, 2),
    Part("FIL-0101", "Compressor air filter", "D1", 0, 2),
    Part("FIL-0102", "Compressor oil filter", "D1", 4, 2),
    Part("FIL-0103", "Oil separator cartridge", "D1", 2, 1),
    Part("FIL-0200", "Hydraulic return filter", "D2", 5, 2),
    Part("FIL-0300", "Booth ceiling filter", "D3", 16, 8),
    Part("FIL-0400", "Filter drier 7/8 in", "D2", 3, 1),
    Part("LUB-0046", "Compressor oil ISO 46", "E1", 42.5, 20, "L"),
    Part("LUB-0032", "Hydraulic oil ISO 32", "E1", 60, 25, "L"),
    Part("LUB-0220", "Gear oil ISO 220", "E2", 18, 10, "L"),
    Part("LUB-0002", "Lithium grease EP2", "E2", 7.2, 3, "kg"),
    Part("3017620425035", "Threadlocker, medium", "E3", 4, 2),
    Part("ELE-0018", "Photocell M18", "F1", 6, 3),
    Part("ELE-0012", "Inductive sensor M12", "F1", 9, 4),
    Part("ELE-0025", "Contactor 25 A", "F2", 4, 2),
    Part("ELE-0016", "Fuse gG 16 A", "F2", 30, 10),
    Part("ELE-0040", "Guard safety switch", "F3", 1, 2),
    Part("ELE-0050", "Flame sensor", "F3", 2, 1),
    Part("ELE-0060", "Ignition electrode", "F3", 3, 2),
    Part("PNE-0008", "Air tube 8 mm", "G1", 75, 25, "m"),
    Part("PNE-0108", "Push-in fitting 8 mm", "G1", 48, 20),
    Part("PNE-0052", "Solenoid valve 5/2", "G2", 5, 2),
    Part("PNE-0300", "Suction cup 30 mm", "G2", 36, 12),
    Part("VAL-0025", "Steam trap DN25", "H1", 3, 1),
    Part("VAL-0063", "Pressure gauge 16 bar", "H1", 7, 3),
    Part("036000291452", "Hex bolt M10, zinc", "H2", 180, 50),
]
SOUTH_QUANTITIES = {"SEA-0140": 1, "FIL-0200": 2, "LUB-0032": 20, "BRG-0500": 6, "ELE-0016": 10}

# By the prefix of the equipment's code.
PARTS_LISTS: dict[str, dict[str, float]] = {
    "PMP-004": {"SEA-0035": 1, "SEA-0120": 1, "BRG-6308": 2, "DRV-0038": 1},
    "MTR-01": {"BRG-6205": 2},
    "BLR": {"ELE-0050": 1, "ELE-0060": 2, "VAL-0025": 1, "VAL-0063": 1},
    "CMP-000": {"FIL-0101": 1, "FIL-0102": 1, "FIL-0103": 1, "LUB-0046": 18},
    "CNV-01": {"DRV-0600": 18, "BRG-0500": 24, "BRG-0207": 4, "ELE-0018": 2},
    "FAN-0040": {"DRV-1250": 3, "BRG-0207": 2},
    "PKG-0106": {"PNE-0300": 12, "PNE-0052": 4, "ELE-0040": 2},
    "DCK-000": {"SEA-0140": 1, "FIL-0200": 1, "LUB-0032": 8},
}
# By the intervention's title.
PARTS_USED: dict[str, dict[str, float]] = {
    "Replace mechanical seal": {"SEA-0035": 1},
    "500-hour service": {"FIL-0102": 1, "LUB-0046": 1.5},
    "Grease fan bearings": {"LUB-0002": 0.2},
    "Conveyor belt drifts left": {"BRG-0500": 1},
    "Sensor fault stops the line": {"ELE-0018": 1},
    "Air leak at the valve block": {"PNE-0008": 1.5, "PNE-0108": 2},
    "Does not return to rest": {"LUB-0032": 2},
}


def record_move(
    plant: Plant, kind: str, code: str, qty: float, store: str = MAIN_STORE, **references: UUID
) -> None:
    plant.create(
        StockMove,
        kind=kind,
        item_id=plant.ids[code],
        store_id=plant.ids[store],
        qty=qty,
        at=plant.transaction.now,
        **references,
    )


def seed_stores(plant: Plant) -> None:
    for name, site in ((MAIN_STORE, "North plant"), (SOUTH_STORE, "South warehouse")):
        plant.ids[name] = plant.create(Store, name=name, location_id=plant.ids[site]).id
    plant.act_as(plant.manager, plant.get_time(-30, 9))
    for part in PARTS:
        item = plant.create(Item, code=part.code, name=part.name, unit=part.unit)
        plant.ids[part.code] = item.id
        store_id = plant.ids[MAIN_STORE]
        plant.create(Stock, item_id=item.id, store_id=store_id, bin=part.bin, min_qty=part.min_qty)
        record_move(plant, "receipt", part.code, part.qty + SOUTH_QUANTITIES.get(part.code, 0) + 2)
    plant.act_as(plant.manager, plant.get_time(-21, 14))
    for code, qty in SOUTH_QUANTITIES.items():
        record_move(plant, "transfer", code, -qty, to_store_id=plant.ids[SOUTH_STORE])


def seed_parts_lists(plant: Plant) -> None:
    machines = select(Equipment).filter_by(organisation_id=plant.transaction.organisation_id)
    for machine in db.session.scalars(machines).all():
        for prefix, quantities in PARTS_LISTS.items():
            if machine.code.startswith(prefix):
                parts = [
                    {"itemId": plant.ids[code], "qty": qty} for code, qty in quantities.items()
                ]
                plant.update(machine, parts=parts)


def seed_parts_used(plant: Plant, statuses: list[str]) -> None:
    query = select(Intervention).where(
        Intervention.organisation_id == plant.transaction.organisation_id,
        Intervention.status.in_(statuses),
    )
    for work in db.session.scalars(query.order_by(Intervention.updated_at)).all():
        plant.act_as(db.session.get_one(User, work.assignee_ids[0]), work.updated_at)
        is_south = db.session.get_one(Equipment, work.equipment_id).code in SOUTH_CODES
        for code, qty in PARTS_USED.get(work.title, {}).items():
            store = SOUTH_STORE if is_south and code in SOUTH_QUANTITIES else MAIN_STORE
            record_move(plant, "issue", code, -qty, store, intervention_id=work.id)


def seed_latest_count(plant: Plant) -> None:
    """Bring the main store to the quantities of `PARTS`, whatever finished work has taken."""
    plant.act_as(plant.colleagues[0], plant.get_time(-1, 18))
    for part in PARTS:
        record_move(plant, "count", part.code, part.qty)


def seed_inventory(plant: Plant) -> None:
    seed_stores(plant)
    seed_parts_lists(plant)
    seed_parts_used(plant, ["done"])
    seed_latest_count(plant)
    seed_parts_used(plant, ["in_progress", "paused"])
