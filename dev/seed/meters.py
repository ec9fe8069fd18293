"""The demo plant's meters."""

from dev.seed.plant import Plant


def seed_meters(plant: Plant) -> None:
    """Add the module's records."""
