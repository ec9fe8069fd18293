"""Quotes, orders, invoices and contracts in each of their states."""

from datetime import date
from typing import Any, TypeVar
from uuid import uuid4

from sqlalchemy import select

from dev.seed import parties
from dev.seed.documents import add_pdf
from dev.seed.inventory import record_move
from dev.seed.pdf import BLUE, build_pdf, draw_line, draw_text
from dev.seed.plant import Plant
from rivetlog.commercial.contracts import announce_contracts
from rivetlog.commercial.models import (
    Attachment,
    Contract,
    Invoice,
    ItemPrice,
    Order,
    Quote,
    TradeDocument,
)
from rivetlog.commercial.prices import derive_price_id
from rivetlog.database import db
from rivetlog.interventions.models import Intervention
from rivetlog.inventory.models import Item

TradeT = TypeVar("TradeT", bound=TradeDocument)
Line = dict[str, Any]

CUSTOMER_NAMES = {name for name, *_ in parties.CUSTOMERS}
# The subject, the party, the first and last days from today, the equipment and the terms.
CONTRACTS = [
    (
        "Compressor servicing",
        parties.COMPRESSORS,
        (-346, 18),
        ["CMP-0001", "CMP-0002", "UTL-0020"],
        "Two visits a year, consumables included. On site within 8 working hours of a breakdown.",
    ),
    (
        "Boiler inspection and burner tuning",
        parties.BOILERS,
        (-120, 609),
        ["BLR-0001", "BLR-0002"],
        "Statutory inspection every year. Combustion test every quarter.",
    ),
    ("Forklift full service", parties.FORKLIFTS, (-425, -61), ["FLT-0001", "FLT-0002"], ""),
    ("Line 2 upkeep", parties.DAIRY, (-90, 274), ["PKG-0203", "CNV-0201"], "Billed monthly."),
]


def get_day(plant: Plant, day_offset: int) -> date:
    return plant.get_time(day_offset, 12).date()


def describe_party(plant: Plant, name: str) -> dict[str, object]:
    party_type = "customer" if name in CUSTOMER_NAMES else "supplier"
    return {"party_type": party_type, "party_id": plant.ids[name]}


def build_line(description: str, qty: float, unit_price: float) -> Line:
    return {"id": uuid4(), "description": description, "qty": qty, "unitPrice": unit_price}


def build_item_line(plant: Plant, code: str, qty: float) -> Line:
    item = db.session.get_one(Item, plant.ids[code])
    cost = db.session.get_one(ItemPrice, derive_price_id(item.id)).cost
    return build_line(item.name, qty, float(cost or 0)) | {"itemId": item.id}


def add_trade(
    plant: Plant,
    model: type[TradeT],
    party: str,
    day_offset: int,
    statuses: list[str],
    **payload: object,
) -> TradeT:
    plant.act_as(plant.manager, plant.get_time(day_offset, 10))
    dates = {"date": get_day(plant, day_offset), "due_date": get_day(plant, day_offset + 30)}
    document = plant.create(model, **describe_party(plant, party), **dates, **payload)
    for status in statuses:
        plant.update(document, status=status)
    return document


def attach_pdf(plant: Plant, parent: Contract | Invoice, party: str, name: str) -> None:
    page = [
        draw_text(56, 780, party, 12),
        draw_text(56, 735, name, 26, is_bold=True),
        draw_line(56, 715, 539, 715, BLUE),
        draw_text(56, 670, parent.title, 18),
    ]
    add_pdf(
        plant,
        Attachment,
        build_pdf([page]),
        name=name,
        parent_type=parent.__tablename__,
        parent_id=parent.id,
    )


def seed_sales(plant: Plant) -> None:
    overhaul = {
        "title": "Filler valve overhaul",
        "lines": [build_line("Labour", 14, 62), build_line("Valve seal kit", 24, 18.5)],
    }
    quote = add_trade(plant, Quote, parties.DAIRY, -70, ["sent", "accepted"], **overhaul)
    add_trade(plant, Invoice, parties.DAIRY, -52, ["sent", "paid"], quote_id=quote.id, **overhaul)
    for model, party, day_offset, statuses, title, line in [
        (Invoice, parties.LOGISTICS, -38, ["sent"], "Dock leveller repair", ("Labour", 6.5, 62)),
        (
            Quote,
            parties.LOGISTICS,
            -33,
            ["sent", "rejected"],
            "Door safety edges",
            ("Edge", 4, 215),
        ),
        (Quote, parties.BREWERY, -9, ["sent", "accepted"], "Conveyor rebelting", ("Belt", 18, 41)),
        (Invoice, parties.DAIRY, -6, ["sent"], "Line 2 upkeep", ("Monthly fee", 1, 1450)),
        (Quote, parties.DAIRY, -3, ["sent"], "Vibration survey", ("Machine measured", 12, 45)),
        (Quote, parties.BREWERY, -1, [], "Labeller changeover kit", ("Format set", 2, 380)),
    ]:
        add_trade(plant, model, party, day_offset, statuses, title=title, lines=[build_line(*line)])


def seed_part_orders(plant: Plant) -> None:
    lines = [build_item_line(plant, "BRG-6205", 10), build_item_line(plant, "BRG-6308", 6)]
    order = add_trade(
        plant, Order, parties.BEARINGS, -12, ["sent", "accepted"], title="Bearings", lines=lines
    )
    plant.act_as(plant.manager, plant.get_time(-7, 11))
    record_move(plant, "receipt", "BRG-6205", 10, order_id=order.id, order_line_id=lines[0]["id"])
    switches = [build_item_line(plant, "ELE-0040", 3), build_line("Delivery", 1, 12)]
    add_trade(plant, Order, parties.ELECTRICAL, -1, [], title="Guard switches", lines=switches)


def seed_contractor_work(plant: Plant) -> None:
    """Two jobs with a contractor: one is invoiced, and the other only ordered."""
    query = select(Intervention).filter_by(
        organisation_id=plant.transaction.organisation_id, status="validated", type="corrective"
    )
    latest_job, earlier_job = db.session.scalars(
        query.order_by(Intervention.completed_at.desc()).limit(2)
    )
    visit = {
        "title": f"Specialist visit: {earlier_job.title}",
        "lines": [build_line("Engineer on site", 4, 95), build_line("Travel", 1, 80)],
        "intervention_id": earlier_job.id,
    }
    party = parties.ELECTRICAL
    quote = add_trade(plant, Quote, party, -14, ["sent", "accepted"], reference="D-2291", **visit)
    order = add_trade(plant, Order, party, -13, ["sent", "accepted"], quote_id=quote.id, **visit)
    plant.update(order, received_line_ids=[line.id for line in order.lines])
    invoice = add_trade(
        plant, Invoice, party, -4, ["sent"], order_id=order.id, reference="F-7730", **visit
    )
    attach_pdf(plant, invoice, party, "Invoice F-7730")
    add_trade(
        plant,
        Order,
        parties.BEARINGS,
        -5,
        ["sent"],
        title="Laser alignment",
        lines=[build_line("Alignment and report", 1, 340)],
        intervention_id=latest_job.id,
    )


def seed_contracts(plant: Plant) -> None:
    for number, (title, party, (start, end), codes, notes) in enumerate(CONTRACTS, start=2041):
        contract = plant.create(
            Contract,
            **describe_party(plant, party),
            title=title,
            reference=f"C-{number}",
            start=get_day(plant, start),
            end=get_day(plant, end),
            equipment_ids=[plant.ids[code] for code in codes],
            notes=notes,
        )
        attach_pdf(plant, contract, party, "Signed contract")
    plant.act_as(plant.manager, plant.get_time(0, 0))
    plant.transaction.user_id = None
    announce_contracts(plant.transaction)


def seed_commercial(plant: Plant) -> None:
    parties.seed_parties(plant)
    parties.seed_prices(plant)
    seed_sales(plant)
    seed_part_orders(plant)
    seed_contractor_work(plant)
    seed_contracts(plant)
