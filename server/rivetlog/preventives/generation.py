"""Generates the work that plans make due."""


def generate_due_work() -> None:
    """Generate the due occurrences of every organisation."""
