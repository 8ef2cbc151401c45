import ssl
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from email import message_from_bytes, policy
from ipaddress import ip_address

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from dev.ports import find_free_port
from kalitka.gateways.mail import (
    Mail,
    MailRecipientRefusedError,
    MailUnavailableError,
    PdfAttachment,
    SmtpMailGateway,
    SmtpSettings,
)

MAIL = Mail("anna@example.com", "Выписка за январь", "Здравствуйте!", [PdfAttachment("выписка.pdf", b"%PDF\xff")])


class RecordingHandler:
    """aiosmtpd finds its hooks by these names, hence the N802 suppressions."""

    def __init__(self):
        self.recipient_reply = "250 OK"
        self.recipients = []
        self.messages = []

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        self.recipients.append(address)
        return self.recipient_reply

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def check_password(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (b"kalitka", b"secret"), handled=False)


@contextmanager
def run_relay(**options):
    controller = Controller(
        RecordingHandler(),
        "127.0.0.1",
        find_free_port(),
        authenticator=check_password,
        auth_require_tls=False,
        enable_SMTPUTF8=False,
        **options,
    )
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def relay():
    with run_relay() as controller:
        yield controller


@pytest.fixture
def certificate_path(tmp_path):
    """A self-signed certificate and its key."""
    key = Ed25519PrivateKey.generate()
    name = x509.Name.from_rfc4514_string("CN=relay")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), 1, now - timedelta(days=1), now + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))]), critical=False)
        .sign(key, None)
    )
    path = tmp_path / "relay.pem"
    key_pem = key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    path.write_bytes(key_pem + certificate.public_bytes(Encoding.PEM))
    return path


@pytest.fixture
def secure_relay(security, certificate_path):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    options = {"ssl_context": context} if security == "tls" else {"tls_context": context, "require_starttls": True}
    with run_relay(**options) as controller:
        yield controller


@pytest.fixture
def create_gateway(relay):
    defaults = {"host": "127.0.0.1", "port": relay.port, "security": "none", "sender_address": "bills@example.com"}
    return lambda **fields: SmtpMailGateway(SmtpSettings(**defaults | fields))


async def test_cyrillic_text_is_delivered(create_gateway, relay):
    await create_gateway().send_mail(MAIL)

    [message] = relay.handler.messages
    assert (message["Subject"], message.get_body().get_content().strip()) == (MAIL.subject, MAIL.text)


async def test_attachment_is_delivered(create_gateway, relay):
    await create_gateway().send_mail(MAIL)

    [attachment] = relay.handler.messages[0].iter_attachments()
    assert PdfAttachment(attachment.get_filename(), attachment.get_content()) == MAIL.attachments[0]


async def test_cyrillic_domain_is_delivered_without_smtputf8(create_gateway, relay):
    await create_gateway().send_mail(Mail("anna@пример.рф", "Subject", "Text"))

    assert relay.handler.recipients == ["anna@xn--e1afmkfd.xn--p1ai"]


async def test_cyrillic_mailbox_name_is_a_recipient_error_without_smtputf8(create_gateway):
    with pytest.raises(MailRecipientRefusedError):
        await create_gateway().send_mail(Mail("анна@пример.рф", "Subject", "Text"))


async def test_correct_password_is_accepted(create_gateway, relay):
    await create_gateway(username="kalitka", password="secret").send_mail(MAIL)

    assert len(relay.handler.messages) == 1


async def test_wrong_password_fails(create_gateway):
    with pytest.raises(MailUnavailableError):
        await create_gateway(username="kalitka", password="wrong").send_mail(MAIL)


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_mail_is_delivered_over_tls(create_gateway, security, secure_relay, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    gateway = create_gateway(port=secure_relay.port, security=security, username="kalitka", password="secret")

    await gateway.send_mail(MAIL)

    assert len(secure_relay.handler.messages) == 1


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_untrusted_certificate_fails(create_gateway, security, secure_relay):
    with pytest.raises(MailUnavailableError):
        await create_gateway(port=secure_relay.port, security=security).send_mail(MAIL)


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_tls_does_not_fall_back_to_plain_text(create_gateway, security):
    with pytest.raises(MailUnavailableError):
        await create_gateway(security=security).send_mail(MAIL)


async def test_unreachable_relay_fails(create_gateway):
    with pytest.raises(MailUnavailableError):
        await create_gateway(port=find_free_port()).send_mail(MAIL)


@pytest.mark.parametrize(
    ("reply", "expected_error"), [("550 No such user", MailRecipientRefusedError), ("451 Later", MailUnavailableError)]
)
async def test_only_a_permanent_refusal_is_a_recipient_error(create_gateway, relay, reply, expected_error):
    relay.handler.recipient_reply = reply

    with pytest.raises(expected_error):
        await create_gateway().send_mail(MAIL)
