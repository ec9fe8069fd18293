"""Two sites and their machines."""

from dev.seed.plant import Plant
from rivetlog.database import db
from rivetlog.equipment.models import Equipment
from rivetlog.locations.models import Location
from rivetlog.organisations.models import Organisation

SITE_COORDINATES = {"North plant": (45.8102, 4.8631), "South warehouse": (45.6724, 4.8419)}
AREAS = {
    "North plant": ["Boiler house", "Utilities", "Line 1", "Line 2", "Paint shop"],
    "South warehouse": ["Loading dock", "Cold store", "Sorting hall"],
}

# By code prefix.
CHARACTERISTICS = {
    "PMP": {"Type": "Centrifugal, 3 stages", "Flow": "42 m³/h", "Motor": "15 kW · 400 V"},
    "BLR": {"Output": "4 t/h", "Pressure": "12 bar", "Fuel": "Natural gas"},
    "CMP": {"Type": "Rotary screw", "Pressure": "8 bar", "Motor": "55 kW · 400 V"},
    "CNV": {"Length": "18 m", "Belt": "PVC, 600 mm", "Speed": "0.8 m/s"},
    "FAN": {"Airflow": "12,000 m³/h", "Drive": "V-belt", "Motor": "7.5 kW · 400 V"},
    "PKG": {"Rate": "120 packs/min", "Air supply": "6 bar"},
    "MTR": {"Power": "15 kW", "Speed": "2,930 rpm", "Frame": "160M"},
    "CHL": {"Capacity": "180 kW", "Refrigerant": "R-513A"},
    "DCK": {"Capacity": "6 t", "Drive": "Hydraulic"},
    "FLT": {"Capacity": "2.5 t", "Battery": "48 V, 620 Ah"},
    "ELC": {"Rating": "630 A", "Supply": "400 V"},
    "UTL": {"Commissioned": "2019"},
}

# Each machine is "<code> <name>", followed by "< <parent code>" for a sub-assembly.
MACHINES = {
    "Boiler house": [
        "BLR-0001 Steam boiler 1",
        "BLR-0002 Steam boiler 2",
        "PMP-0041 Feed pump 1",
        "PMP-0042 Feed pump 2",
        "MTR-0141 Feed pump 1 motor < PMP-0041",
        "MTR-0142 Feed pump 2 motor < PMP-0042",
        "FAN-0142 Motor cooling fan < MTR-0142",
        "PMP-0043 Condensate pump",
        "UTL-0010 Water softener",
        "UTL-0011 Échangeur à plaques",
        "FAN-0020 Combustion air fan < BLR-0001",
    ],
    "Utilities": [
        "CMP-0001 Air compressor A",
        "CMP-0002 Air compressor B",
        "UTL-0020 Air dryer",
        "CHL-0001 Process chiller",
        "PMP-0050 Chilled water pump < CHL-0001",
        "FAN-0030 Cooling tower fan",
        "ELC-0001 Main switchboard",
        "ELC-0002 Standby generator",
    ],
    "Line 1": [
        "CNV-0101 Infeed conveyor",
        "MTR-0201 Infeed gearmotor < CNV-0101",
        "PKG-0102 Filler",
        "PKG-0103 Capper",
        "PKG-0104 Labeller",
        "PKG-0105 Checkweigher",
        "PKG-0106 Case packer",
        "PMP-0060 Vacuum pump < PKG-0106",
        "CNV-0107 Outfeed conveyor",
        "PKG-0108 Palletiser",
    ],
    "Line 2": [
        "CNV-0201 Bottle conveyor",
        "PKG-0202 Rinser",
        "PKG-0203 Rotary filler",
        "PMP-0061 Product pump < PKG-0203",
        "PKG-0204 Shrink tunnel",
        "PKG-0205 Date coder",
        "PKG-0206 Stretch wrapper",
        "ELC-0020 Line 2 control panel",
    ],
    "Paint shop": [
        "FAN-0040 Extraction fan",
        "UTL-0040 Spray booth",
        "UTL-0041 Curing oven",
        "CNV-0301 Overhead conveyor",
        "PMP-0070 Paint circulation pump",
    ],
    "Loading dock": [
        "DCK-0001 Dock leveller 1",
        "DCK-0002 Dock leveller 2",
        "DCK-0003 Dock leveller 3",
        "DCK-0010 Sectional door 1",
        "DCK-0011 Sectional door 2",
        "FLT-0001 Forklift 1",
        "FLT-0002 Forklift 2",
        "ELC-0030 Battery charger bank",
    ],
    "Cold store": [
        "CHL-0010 Refrigeration pack",
        "CMP-0010 Pack compressor 1 < CHL-0010",
        "CMP-0011 Pack compressor 2 < CHL-0010",
        "FAN-0050 Evaporator fan east",
        "FAN-0051 Evaporator fan west",
        "DCK-0020 Rapid roll door",
    ],
    "Sorting hall": [
        "CNV-0401 Sorter loop",
        "MTR-0401 Sorter drive < CNV-0401",
        "CNV-0402 Induction belt",
        "PKG-0403 Carton sealer",
        "FLT-0003 Reach truck",
    ],
}
CRITICAL_CODES = {"BLR-0001", "CMP-0001", "ELC-0001", "PKG-0102", "CHL-0010", "CNV-0401"}


def add_machine(plant: Plant, area: str, description: str) -> None:
    machine, _, parent_code = description.partition(" < ")
    code, name = machine.split(" ", 1)
    serial_number = f"{plant.randomizer.randint(10, 99)}-{plant.randomizer.randint(10_000, 99_999)}"
    characteristics = CHARACTERISTICS[code[:3]] | {"Serial number": serial_number}
    plant.ids[code] = plant.create(
        Equipment,
        code=code,
        name=name,
        location_id=plant.ids[area],
        parent_id=plant.ids.get(parent_code),
        criticality="high" if code in CRITICAL_CODES else "normal",
        characteristics=[{"key": key, "value": value} for key, value in characteristics.items()],
    ).id


def seed_equipment(plant: Plant) -> None:
    for site, (lat, lng) in SITE_COORDINATES.items():
        plant.ids[site] = plant.create(Location, name=site, lat=lat, lng=lng).id
        for area in AREAS[site]:
            plant.ids[area] = plant.create(Location, name=area, parent_id=plant.ids[site]).id
            for description in MACHINES[area]:
                add_machine(plant, area, description)
    organisation = db.session.get_one(Organisation, plant.administrator.organisation_id)
    plant.update(organisation, is_nfc_enabled=True)
    plant.update(plant.south_technician, location_ids=[plant.ids["South warehouse"]])
