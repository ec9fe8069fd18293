"""The demo plant's inventory."""

from dev.seed.plant import Plant


def seed_inventory(plant: Plant) -> None:
    """Add the module's records."""
