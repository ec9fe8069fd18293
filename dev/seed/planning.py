"""The demo plant's planning."""

from dev.seed.plant import Plant


def seed_planning(plant: Plant) -> None:
    """Add the module's records."""
