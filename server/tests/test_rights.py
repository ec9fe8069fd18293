"""Role and grant, by collection and action. Every record concerns work on the south fan."""

from io import BytesIO
from types import SimpleNamespace
from uuid import UUID, uuid4

import pytest

from rivetlog.commercial.prices import derive_price_id
from rivetlog.registry import COLLECTIONS
from tests.chat_support import build_thread, post_message
from tests.support import JPEG, Plant, build_create, build_delete, build_update

# The columns. The users from `outsider` on are technicians limited to the north site.
USERS = (
    "admin",
    "manager",
    "technician",  # has every location, and is not assigned
    "outsider",
    "assignee",
    "view_equipment",
    "use_equipment",
    "view_work",
    "use_module",  # holds `use` on the equipment module
)

# Each cell lists what is allowed: pull (R), create (C), update (U) and delete (D).
RIGHTS = {
    "organisations":          "RU   R    R    R    R    R    R    R    R",
    "users":                  "RCU  R    R    R    R    R    R    R    R",
    "locations":              "RCUD RCUD R    -    R    R    R    R    R",
    "equipment":              "RCUD RCUD RCU  -    RCU  R    RCU  R    RCU",
    "interventions":          "RCUD RCUD RC   -    RCU  R    RC   R    RC",
    "timeEntries":            "RCUD RCUD R    -    RC   R    R    R    R",
    "photos":                 "RCD  RCD  R    -    RC   R    R    R    R",
    "procedures":             "RCUD RCUD R    R    R    R    R    R    R",
    "items":                  "RCUD RCUD R    R    R    R    R    R    R",
    "stores":                 "RCUD RCUD R    R    R    R    R    R    R",
    "stocks":                 "RCU  RCU  R    R    R    R    R    R    R",
    "stockMoves":             "RC   RC   RC   RC   RC   RC   RC   RC   RC",
    "meters":                 "RCUD RCUD R    -    R    R    R    -    R",
    "meterReadings":          "RCUD RCUD RC   -    RC   R    RC   -    RC",
    "documents":              "RCUD RCUD RC   C    RC   RC   RC   C    RC",
    "preventivePlans":        "RCUD RCUD R    -    R    R    R    -    R",
    "questionnaires":         "RCUD RCUD R    R    R    R    R    R    R",
    "questionnaireResponses": "RCU  RCU  R    -    RC   R    R    R    R",
    "absences":               "RCUD RCUD -    -    R    -    -    -    -",
    "chatMessages":           "RC   RC   -    -    RC   -    -    -    -",
    "customers":              "RCUD RCUD -    -    -    -    -    -    -",
    "suppliers":              "RCUD RCUD -    -    -    -    -    -    -",
    "quotes":                 "RCU  RCU  -    -    -    -    -    -    -",
    "invoices":               "RCU  RCU  -    -    -    -    -    -    -",
    "orders":                 "RCU  RCU  -    -    -    -    -    -    -",
    "contracts":              "RCUD RCUD -    -    -    -    -    -    -",
    "attachments":            "RCUD RCUD -    -    -    -    -    -    -",
    "itemPrices":             "RCU  RCU  -    -    -    -    -    -    -",
    "hourlyRates":            "RCU  RCU  -    -    -    -    -    -    -",
}  # fmt: skip
# Nobody writes these freely, and they are tested with their own modules.
OTHER_COLLECTIONS = {
    "accessGrants",
    "activities",
    "notifications",
    "chatThreads",
    "chatReadMarks",
    "refusedIssues",
}

CELLS = [
    pytest.param(collection, user, cell, id=f"{collection}-{user}")
    for collection, row in RIGHTS.items()
    for user, cell in zip(USERS, row.split(), strict=True)
]
REFUSAL_CODES = ("forbidden", "record_locked")
AT = "2026-01-05T08:00:00Z"
DAY = "2026-01-05"
QUESTIONS = [{"id": "noise", "type": "text", "label": "Noise?"}]

# By collection: a valid payload, and the field that the update probe sends back unchanged.
PAYLOADS = {
    "organisations": (lambda ids: {"name": "Other"}, "name"),
    "users": (lambda ids: {"displayName": "New", "email": f"{uuid4().hex}@example.org"}, "role"),
    "locations": (lambda ids: {"name": "Room", "parentId": ids["locations"]}, "name"),
    "equipment": (lambda ids: {"name": "Motor", "parentId": ids["equipment"]}, "name"),
    "interventions": (lambda ids: {"title": "Noise", "equipmentId": ids["equipment"]}, "title"),
    "timeEntries": (
        lambda ids: {"interventionId": ids["interventions"], "start": AT, "end": AT},
        "end",
    ),
    "photos": (
        lambda ids: {
            "parentType": "interventions",
            "parentId": ids["interventions"],
            "fileKey": str(uuid4()),
        },
        "fileKey",
    ),
    "procedures": (lambda ids: {"name": "Greasing"}, "name"),
    "items": (lambda ids: {"name": "Belt"}, "name"),
    "stores": (lambda ids: {"name": "Van"}, "name"),
    "stocks": (lambda ids: {"itemId": ids["items"], "storeId": ids["stores"]}, "bin"),
    "stockMoves": (
        lambda ids: {
            "itemId": ids["items"],
            "storeId": ids["stores"],
            "kind": "count",
            "qty": 1,
            "at": AT,
        },
        "qty",
    ),
    "meters": (lambda ids: {"name": "Hours", "equipmentId": ids["equipment"]}, "name"),
    "meterReadings": (lambda ids: {"meterId": ids["meters"], "value": 1, "takenAt": AT}, "value"),
    "documents": (
        lambda ids: {"name": "Plan", "mime": "image/jpeg", "size": 1, "fileKey": str(uuid4())},
        "name",
    ),
    "preventivePlans": (
        lambda ids: {"title": "Grease", "equipmentId": ids["equipment"], "intervalDays": 7},
        "title",
    ),
    "questionnaires": (
        lambda ids: {"title": "Check", "questions": QUESTIONS, "status": "published"},
        "title",
    ),
    "questionnaireResponses": (
        lambda ids: {
            "questionnaireId": ids["questionnaires"],
            "interventionId": ids["interventions"],
            "answers": [{"questionId": "noise", "value": "None"}],
        },
        "reviewerNote",
    ),
    "absences": (
        lambda ids: {"userId": ids["users"], "start": "2026-01-05", "end": "2026-01-05"},
        "reason",
    ),
    "chatMessages": (lambda ids: {"threadId": ids["chatThreads"], "text": "Hello"}, "text"),
    "customers": (lambda ids: {"name": "Dairy"}, "name"),
    "suppliers": (lambda ids: {"name": "Bearings Ltd"}, "name"),
    "quotes": (lambda ids: {"partyId": ids["customers"], "date": DAY}, "title"),
    "invoices": (lambda ids: {"partyId": ids["customers"], "date": DAY}, "title"),
    "orders": (lambda ids: {"partyId": ids["suppliers"], "date": DAY}, "title"),
    "contracts": (
        lambda ids: {
            "partyType": "supplier",
            "partyId": ids["suppliers"],
            "start": DAY,
            "end": DAY,
        },
        "title",
    ),
    "attachments": (
        lambda ids: {
            "parentType": "orders",
            "parentId": ids["orders"],
            "name": "Order form",
            "mime": "image/jpeg",
            "size": 1,
            "fileKey": str(uuid4()),
        },
        "name",
    ),
    "itemPrices": (lambda ids: {"itemId": ids["items"]}, "cost"),
    "hourlyRates": (lambda ids: {"userId": ids["users"]}, "cost"),
}


def add_devices(plant):
    devices = {
        "admin": plant.add_device(role="manager", is_admin=True),
        "manager": plant.add_device(role="manager"),
        "technician": plant.add_device(),
    }
    north = [plant.north_site["id"]]
    return devices | {name: plant.add_device(location_ids=north) for name in USERS[3:]}


def add_records(plant, assignee):
    """Create one record per collection. Their author is none of the table's users."""
    author = plant.manager
    work = plant.add_intervention(assignee, equipment=plant.south_fan)
    records = {
        "organisations": author.pull_list("organisations")[0],
        "users": author.pull()["users"][assignee.user_id],
        "locations": plant.south_site,
        "equipment": plant.south_fan,
        "interventions": work,
        "chatThreads": author.push_accepted(build_thread(work)),
    }
    price_owners = {"itemPrices": "items", "hourlyRates": "users"}
    for collection, (build_payload, _) in PAYLOADS.items():
        if collection not in records:
            ids = {name: record["id"] for name, record in records.items()}
            entry = build_create(collection, **build_payload(ids))
            if owner := price_owners.get(collection):
                entry["docId"] = str(derive_price_id(UUID(ids[owner])))
            records[collection] = author.push_accepted(entry)
    author.update("equipment", plant.south_fan, documentIds=[records["documents"]["id"]])
    for collection in ("photos", "documents", "attachments"):
        form = {"fileKey": records[collection]["fileKey"], "file": (BytesIO(JPEG), "file.jpg")}
        author.client.post("/media", data=form)
    return records


@pytest.fixture(scope="module")
def world(app):
    """Shared by all cells, so no probe changes a record or a right."""
    plant = Plant(app)
    devices = add_devices(plant)
    records = add_records(plant, devices["assignee"])
    for user, scope, right in [
        ("view_equipment", plant.south_fan["id"], "view"),
        ("use_equipment", plant.south_fan["id"], "use"),
        ("view_work", records["interventions"]["id"], "view"),
        ("use_module", "equipment", "use"),
    ]:
        grant = {"scope": scope, "right": right, "until": "2999-01-01T00:00:00Z"}
        plant.manager.create("accessGrants", toUserId=devices[user].user_id, **grant)
    for device in devices.values():
        device.pull()
    return SimpleNamespace(author=plant.manager, devices=devices, records=records)


def build_probes(world, collection, user):
    record = world.records[collection]
    build_payload, field = PAYLOADS[collection]
    ids = {name: record["id"] for name, record in world.records.items()}
    # A user may always edit their own name, so the probe targets a colleague.
    if collection == "users":
        record = world.devices[user].records["users"][world.author.user_id]
    return {
        "C": build_create(collection, **build_payload(ids)),
        "U": build_update(collection, record, **{field: record[field]}),
        # An outdated revision makes an authorised delete conflict rather than apply.
        "D": build_delete(collection, record | {"rev": 0}),
    }


def test_the_table_covers_every_collection():
    assert RIGHTS.keys() | OTHER_COLLECTIONS == {collection.name for collection in COLLECTIONS}


@pytest.mark.parametrize(("collection", "user", "expected_cell"), CELLS)
def test_pull_and_push(world, collection, user, expected_cell):
    device, probes = world.devices[user], build_probes(world, collection, user)

    is_pulled = world.records[collection]["id"] in device.records[collection]
    results = dict(zip(probes, device.push(*probes.values()), strict=True))

    error_codes = {
        action: (result["error"] or {}).get("code") for action, result in results.items()
    }
    allowed = ["R"] * is_pulled + [
        action for action in probes if error_codes[action] not in REFUSAL_CODES
    ]
    assert ("".join(allowed) or "-") == expected_cell, error_codes


def select_cells(*collections):
    return [cell for cell in CELLS if cell.values[0] in collections]


@pytest.mark.parametrize(
    ("collection", "user", "expected_cell"), select_cells("photos", "documents", "attachments")
)
def test_media_follows_the_right_to_pull(world, collection, user, expected_cell):
    file_key = world.records[collection]["fileKey"]

    response = world.devices[user].client.get(f"/media/{file_key}", buffered=True)

    assert (response.status_code == 200) == ("R" in expected_cell)


@pytest.mark.parametrize(("collection", "user", "expected_cell"), select_cells("chatMessages"))
def test_the_socket_follows_the_right_to_pull(app, world, collection, user, expected_cell):
    token = world.devices[user].tokens["access_token"]
    socket = app.extensions["socketio"].test_client(app, auth={"token": token})

    message = post_message(world.author, world.records["chatThreads"])

    received_events = socket.get_received()
    socket.disconnect()
    assert (message["id"] in str(received_events)) == ("R" in expected_cell)
