"""The demo plant's documents."""

from dev.seed.plant import Plant


def seed_documents(plant: Plant) -> None:
    """Add the module's records."""
