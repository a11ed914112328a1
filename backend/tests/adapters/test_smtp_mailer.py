import smtplib
import ssl
from contextlib import ExitStack

import pytest
from pydantic import SecretStr

from app.adapters.smtp_mailer import SmtpMailer
from dev.application import build_dev_settings
from dev.databases import DEFAULT_DATABASE_URL
from tests.support.certificates import generate_self_signed_pem
from tests.support.smtp_server import SmtpServer
from tests.support.threaded_server import LOOPBACK_HOST, serve_in_thread


@pytest.fixture(scope="module")
def pem_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("tls") / "server.pem"
    path.write_bytes(generate_self_signed_pem(LOOPBACK_HOST))
    return path


@pytest.fixture
def trusted_certificate(pem_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(pem_path))


@pytest.fixture
def start_server(pem_path):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(pem_path)
    with ExitStack() as stack:
        yield lambda security: stack.enter_context(serve_in_thread(SmtpServer(security, context)))


def send_mail(server, *, recipient="ruth@example.com", body="Hello", **overrides):
    smtp_settings = {
        "smtp_host": LOOPBACK_HOST,
        "smtp_port": server.port,
        "smtp_security": server.security,
        "smtp_from": "Porchlight <porchlight@example.com>",
    }
    settings = build_dev_settings(DEFAULT_DATABASE_URL).model_copy(update=smtp_settings | overrides)
    SmtpMailer(settings).send_mail(recipient=recipient, subject="Your code", body=body)


@pytest.mark.usefixtures("trusted_certificate")
@pytest.mark.parametrize(
    ("security", "is_encrypted"), [("none", False), ("starttls", True), ("tls", True)]
)
def test_mail_is_delivered_with_the_configured_security(start_server, security, is_encrypted):
    server = start_server(security)

    send_mail(server)

    delivery = server.receive_delivery()
    assert (delivery.recipient, delivery.is_encrypted) == ("ruth@example.com", is_encrypted)


def test_message_has_the_headers_that_receivers_require(start_server):
    server = start_server("none")

    send_mail(server)

    message = server.receive_delivery().message
    assert message["From"] == "Porchlight <porchlight@example.com>"
    assert message["To"] == "ruth@example.com"
    assert message["Subject"] == "Your code"
    assert message["Date"].datetime is not None
    assert message["Message-ID"].endswith("@example.com>")


def test_non_ascii_body_arrives_unchanged(start_server):
    server = start_server("none")

    send_mail(server, body="Grüße, 世界")

    assert server.receive_delivery().message.get_content().strip() == "Grüße, 世界"


def test_international_domain_is_sent_in_ascii_form(start_server):
    server = start_server("none")

    send_mail(server, recipient="ruth@bücher.example.com")

    assert server.receive_delivery().recipient == "ruth@xn--bcher-kva.example.com"


def test_recipient_that_resembles_an_encoded_word_is_not_decoded(start_server):
    server = start_server("none")
    recipient = "=?utf-8?q?daniel?=@example.com"

    send_mail(server, recipient=recipient)

    assert server.receive_delivery().recipient == recipient


@pytest.mark.usefixtures("trusted_certificate")
def test_mailer_authenticates_with_the_configured_credentials(start_server):
    server = start_server("starttls")

    send_mail(server, smtp_username="porchlight", smtp_password=SecretStr("secret"))

    assert server.receive_delivery().credentials == ("porchlight", "secret")


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_untrusted_certificate_is_refused(start_server, security):
    with pytest.raises(ssl.SSLCertVerificationError, match=r"self.signed"):
        send_mail(start_server(security))


@pytest.mark.usefixtures("trusted_certificate")
@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_certificate_for_another_host_is_refused(start_server, security):
    with pytest.raises(ssl.SSLCertVerificationError, match="Hostname mismatch"):
        send_mail(start_server(security), smtp_host="localhost")


def test_starttls_does_not_fall_back_to_plain_text(start_server):
    with pytest.raises(smtplib.SMTPNotSupportedError):
        send_mail(start_server("none"), smtp_security="starttls")
