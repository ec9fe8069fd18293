"""The demo plant's preventives."""

from dev.seed.plant import Plant


def seed_preventives(plant: Plant) -> None:
    """Add the module's records."""
