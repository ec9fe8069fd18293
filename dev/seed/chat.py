"""The demo plant's chat."""

from dev.seed.plant import Plant


def seed_chat(plant: Plant) -> None:
    """Add the module's records."""
