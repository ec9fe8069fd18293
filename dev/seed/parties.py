"""Customers, suppliers, prices and hourly rates."""

from decimal import Decimal

from dev.seed.inventory import PARTS
from dev.seed.plant import Plant
from rivetlog.commercial.models import Customer, HourlyRate, ItemPrice, Supplier
from rivetlog.commercial.prices import derive_price_id

DAIRY = "Laiterie des Trois Vallées"
BREWERY = "Brasserie du Pont"
LOGISTICS = "Norvik Logistics"
BEARINGS = "Rollmark Bearings"
COMPRESSORS = "Aerolis Compressed Air"
BOILERS = "Thermaval Boiler Services"
ELECTRICAL = "Voltane Electrical"
FORKLIFTS = "Hexalift"

# Name, contact, domain and address. The phone numbers are in a range reserved for fiction.
CUSTOMERS = [
    (DAIRY, "Claire Aubert", "troisvallees", "12 route des Alpages\n74000 Annecy"),
    (BREWERY, "Yanis Moreau", "brasseriedupont", "4 quai des Tanneurs\n38000 Grenoble"),
    (LOGISTICS, "Ingrid Solberg", "norvik", "Parc des Lacs, bâtiment C\n69800 Saint-Priest"),
]
SUPPLIERS = [
    (BEARINGS, "Paul Renard", "rollmark", "88 rue de l'Industrie\n69200 Vénissieux"),
    (COMPRESSORS, "Sofia Marino", "aerolis", "5 allée des Forges\n73000 Chambéry"),
    (BOILERS, "Denis Weil", "thermaval", "21 avenue Carnot\n42000 Saint-Étienne"),
    (ELECTRICAL, "Nadia Benali", "voltane", "17 rue Ampère\n69100 Villeurbanne"),
    (FORKLIFTS, "Hugo Lambert", "hexalift", "2 chemin du Port\n26000 Valence"),
]
# By the prefix of the item's code: the usual supplier, and the range of unit costs.
PRICE_RANGES = {
    "SEA": (BEARINGS, 18, 140),
    "BRG": (BEARINGS, 7, 38),
    "DRV": (BEARINGS, 9, 45),
    "FIL": (COMPRESSORS, 22, 85),
    "LUB": (COMPRESSORS, 6, 14),
    "PNE": (COMPRESSORS, 1, 12),
    "ELE": (ELECTRICAL, 24, 95),
    "VAL": (BOILERS, 28, 160),
}
MARKUP = Decimal("1.35")


def seed_parties(plant: Plant) -> None:
    for model, rows in ((Customer, CUSTOMERS), (Supplier, SUPPLIERS)):
        for name, contact, domain, address in rows:
            plant.ids[name] = plant.create(
                model,
                name=name,
                contact=contact,
                email=f"{contact.split()[0].lower()}@{domain}.example",
                phone=f"04 65 71 {plant.randomizer.randint(10, 99)} 20",
                address=address,
            ).id


def seed_prices(plant: Plant) -> None:
    for part in PARTS:
        if price_range := PRICE_RANGES.get(part.code[:3]):
            supplier, lowest_cost, highest_cost = price_range
            cost = Decimal(plant.randomizer.randint(lowest_cost * 10, highest_cost * 10)) / 10
            plant.create(
                ItemPrice,
                derive_price_id(plant.ids[part.code]),
                item_id=plant.ids[part.code],
                cost=cost,
                sale_price=round(cost * MARKUP, 1),
                supplier_id=plant.ids[supplier],
            )
    default_rate_id = derive_price_id(plant.transaction.organisation_id)
    plant.create(HourlyRate, default_rate_id, cost=38, sale_price=62)
    senior_id = plant.technician.id
    plant.create(HourlyRate, derive_price_id(senior_id), user_id=senior_id, cost=44, sale_price=72)
