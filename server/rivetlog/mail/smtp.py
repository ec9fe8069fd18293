"""The connection to the SMTP server."""

import smtplib
import ssl

from flask_mail import Connection

from rivetlog.config import get_settings

TIMEOUT_SECONDS = 30


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any certificate."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        address = (str(settings.mail_server), settings.mail_port)
        context = ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(*address, timeout=TIMEOUT_SECONDS, context=context)
            if settings.mail_security == "tls"
            else smtplib.SMTP(*address, timeout=TIMEOUT_SECONDS)
        )
        try:
            if settings.mail_security == "starttls":
                host.starttls(context=context)
            if settings.mail_username and settings.mail_password:
                host.login(settings.mail_username, settings.mail_password.get_secret_value())
        except OSError:
            host.close()
            raise
        return host
