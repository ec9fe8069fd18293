"""The demo plant's questionnaires."""

from dev.seed.plant import Plant


def seed_questionnaires(plant: Plant) -> None:
    """Add the module's records."""
