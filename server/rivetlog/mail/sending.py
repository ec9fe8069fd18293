"""Sends queued mail."""


def send_queued_mail() -> None:
    """Send the mail that is waiting."""
