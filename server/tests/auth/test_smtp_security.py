import ssl
from datetime import timedelta
from ipaddress import ip_address

import pytest
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from pydantic import SecretStr

from rivetlog.clock import get_current_time
from tests.auth.support import invite_user

SERVER_OPTION_NAMES = {"starttls": "tls_context", "tls": "ssl_context"}


@pytest.fixture
def certificate_path(tmp_path):
    """A self-signed certificate for the loopback address, followed by its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Test")
    now = get_current_time()
    addresses = x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))])
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), x509.random_serial_number())
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=1))
        .add_extension(addresses, critical=False)
        .sign(key, hashes.SHA256())
    )
    path = tmp_path / "certificate.pem"
    key_bytes = key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    path.write_bytes(certificate.public_bytes(Encoding.PEM) + key_bytes)
    return path


@pytest.fixture
def server_context(certificate_path):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path)
    return context


@pytest.fixture
def _trust_certificate(certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))


@pytest.mark.usefixtures("_trust_certificate")
@pytest.mark.parametrize("security", SERVER_OPTION_NAMES)
def test_mail_is_sent_to_a_trusted_server(manager, start_inbox, server_context, security):
    inbox = start_inbox(
        {"mail_security": security}, **{SERVER_OPTION_NAMES[security]: server_context}
    )
    invite_user(manager)

    assert len(inbox.receive()) == 1


@pytest.mark.parametrize("security", SERVER_OPTION_NAMES)
def test_mail_is_withheld_from_an_untrusted_server(manager, start_inbox, server_context, security):
    inbox = start_inbox(
        {"mail_security": security}, **{SERVER_OPTION_NAMES[security]: server_context}
    )
    invite_user(manager)

    assert inbox.receive() == []


@pytest.mark.usefixtures("_trust_certificate")
def test_the_configured_login_is_used(manager, start_inbox, server_context):
    def check_login(server, session, envelope, mechanism, login):
        return AuthResult(success=tuple(login) == (b"rivetlog", b"secret"), handled=False)

    login_settings = {"mail_username": "rivetlog", "mail_password": SecretStr("secret")}
    inbox = start_inbox(
        {"mail_security": "starttls", **login_settings},
        tls_context=server_context,
        auth_required=True,
        authenticator=check_login,
    )
    invite_user(manager)

    assert len(inbox.receive()) == 1
