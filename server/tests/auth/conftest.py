import socket
from contextlib import ExitStack
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from sqlalchemy import delete

from rivetlog.auth.rate_limits import limiter
from rivetlog.database import db
from rivetlog.mail.models import QueuedMail
from rivetlog.mail.sending import send_queued_mail
from tests.auth.support import PUBLIC_URL, SignInFlow

MAIL_SETTINGS = {
    "public_url": PUBLIC_URL,
    "mail_server": "127.0.0.1",
    "mail_security": "none",
    "mail_sender": "rivetlog@example.org",
}


@pytest.fixture(autouse=True)
def _reset_rate_limits(app):
    limiter.reset()


@pytest.fixture
def flow(app, plant):
    return SignInFlow(app, plant.code)


class Inbox:
    """The handler of a real SMTP server."""

    def __init__(self, app):
        self.app = app
        self.messages = []
        self.refused_addresses = set()

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address in self.refused_addresses:
            return "450 Mailbox busy"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def receive(self):
        """Run the mail job, and return the messages that it delivered."""
        self.messages = []
        with self.app.app_context():
            send_queued_mail()
        return self.messages


@pytest.fixture
def start_inbox(app, monkeypatch):
    """Return a function that starts an SMTP server and points the settings at it."""
    with app.app_context():
        db.session.execute(delete(QueuedMail))
        db.session.commit()

    with ExitStack() as stack:

        def start(setting_overrides, **server_options):
            with socket.create_server(("127.0.0.1", 0)) as probe:
                port = probe.getsockname()[1]
            changes = MAIL_SETTINGS | {"mail_port": port} | setting_overrides
            settings = app.config["SETTINGS"].model_copy(update=changes)
            monkeypatch.setitem(app.config, "SETTINGS", settings)
            handler = Inbox(app)
            controller = Controller(
                handler, "127.0.0.1", port, server_hostname="localhost", **server_options
            )
            controller.start()
            stack.callback(controller.stop)
            return handler

        yield start


@pytest.fixture
def inbox(start_inbox):
    return start_inbox({})
