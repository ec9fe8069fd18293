"""Manuals and a wiring diagram, with their files."""

import hashlib
from uuid import uuid4

from dev.seed.pdf import BLUE, build_pdf, draw_box, draw_line, draw_text
from dev.seed.plant import Plant
from rivetlog.database import db
from rivetlog.documents.models import Document
from rivetlog.equipment.models import Equipment
from rivetlog.media.models import MediaFile
from rivetlog.media.storage import get_file_path
from rivetlog.sync.collection import RecordT

ISOLATION_STEPS = [
    "Tell the operator, then stop the machine.",
    "Open the isolator and fit your own padlock.",
    "Release stored pressure and let hot parts cool.",
    "Try the start button to prove the isolation.",
]
# Each manual's name, the codes of its equipment, and its steps by chapter.
MANUALS = [
    (
        "Feed pump service manual",
        ["PMP-0041", "PMP-0042"],
        {
            "Replacing the mechanical seal": [
                "Close the suction and discharge valves.",
                "Drain the casing through the lower plug.",
                "Remove the coupling guard and the gland plate.",
                "Fit the new seal with clean, wet hands.",
                "Tighten the gland nuts crosswise to 25 Nm.",
                "Align the shafts to within 0.05 mm.",
            ],
            "Isolation": ISOLATION_STEPS,
        },
    ),
    (
        "Compressor maintenance guide",
        ["CMP-0001", "CMP-0002"],
        {
            "Every 500 hours": [
                "Replace the air filter.",
                "Top up the oil to the middle of the sight glass.",
                "Blow the cooler clean from the inside.",
                "Test the condensate drain.",
            ],
            "Isolation": ISOLATION_STEPS,
        },
    ),
    (
        "Forklift inspection sheet",
        ["FLT-0001", "FLT-0002", "FLT-0003"],
        {
            "Monthly checks": [
                "Look for cracks at the heel of each fork.",
                "Measure the stretch of the lift chains.",
                "Test the brakes, the horn and the seat switch.",
            ]
        },
    ),
    ("Lockout procedure", [], {"Before any work": ISOLATION_STEPS}),
]
WIRING_DIAGRAM_NAME = "Feed pump wiring diagram"
WIRING_COMPONENTS = ["Q1  Isolator 40 A", "K1  Contactor", "F1  Overload 28 A", "M1  Motor 15 kW"]


def draw_heading(document_name: str, title: str) -> list[str]:
    return [
        draw_text(56, 780, f"Valmont Packaging · {document_name}", 12),
        draw_text(56, 735, title, 26, is_bold=True),
        draw_line(56, 715, 539, 715, BLUE),
    ]


def draw_chapter(document_name: str, title: str, steps: list[str]) -> list[str]:
    return draw_heading(document_name, title) + [
        draw_text(56, 705 - 40 * number, f"{number}.  {step}", 18)
        for number, step in enumerate(steps, start=1)
    ]


def draw_wiring_diagram() -> list[str]:
    operators = draw_heading(WIRING_DIAGRAM_NAME, "Direct-on-line starter, 400 V")
    for phase, x in enumerate((238, 298, 358), start=1):
        operators += [draw_text(x - 9, 665, f"L{phase}"), draw_line(x, 655, x, 180)]
    for index, component in enumerate(WIRING_COMPONENTS):
        y = 550 - 130 * index
        operators += [draw_box(188, y, 220, 56), draw_text(212, y + 22, component, 18, True)]
    return operators


def add_pdf(plant: Plant, model: type[RecordT], content: bytes, **payload: object) -> RecordT:
    file_key, mime = uuid4(), "application/pdf"
    record = plant.create(model, mime=mime, file_key=file_key, size=len(content), **payload)
    # `store_upload` commits, which would end the seed's transaction.
    path = get_file_path(file_key)
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(content)
    media_file = db.session.get_one(MediaFile, file_key)
    media_file.mime, media_file.sha256 = mime, hashlib.sha256(content).hexdigest()
    return record


def add_document(plant: Plant, name: str, codes: list[str], content: bytes) -> None:
    document = add_pdf(plant, Document, content, name=name)
    for code in codes:
        equipment = db.session.get_one(Equipment, plant.ids[code])
        plant.update(equipment, document_ids=[*equipment.document_ids, document.id])


def seed_documents(plant: Plant) -> None:
    for name, codes, chapters in MANUALS:
        pages = [draw_chapter(name, title, steps) for title, steps in chapters.items()]
        add_document(plant, name, codes, build_pdf(pages))
    add_document(
        plant, WIRING_DIAGRAM_NAME, ["PMP-0042", "MTR-0142"], build_pdf([draw_wiring_diagram()])
    )
