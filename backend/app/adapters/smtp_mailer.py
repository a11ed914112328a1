"""Sends mail through the operator's SMTP server."""

import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

from email_validator import validate_email

from app.settings import Settings

DEFAULT_PORTS = {"starttls": 587, "tls": 465, "none": 25}
TIMEOUT_SECONDS = 20


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        # Without an explicit context, smtplib verifies neither the certificate nor the host name.
        self._ssl_context = ssl.create_default_context()

    def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        settings = self._settings
        # With its domain in ASCII form, an address needs no SMTPUTF8 support from the server.
        address = validate_email(recipient, check_deliverability=False).ascii_email or recipient
        message = self._build_message(address, subject, body)
        with self._open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=self._ssl_context)
            if settings.smtp_username and settings.smtp_password:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            # The To header decodes a local part such as =?utf-8?q?a?= to a different address.
            connection.send_message(message, to_addrs=[address])

    def _open_connection(self) -> smtplib.SMTP:
        host = self._settings.smtp_host
        port = self._settings.smtp_port or DEFAULT_PORTS[self._settings.smtp_security]
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=TIMEOUT_SECONDS, context=self._ssl_context)
        return smtplib.SMTP(host, port, timeout=TIMEOUT_SECONDS)

    def _build_message(self, recipient: str, subject: str, body: str) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.smtp_from
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(body, cte="quoted-printable")
        return message
