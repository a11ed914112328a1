"""A minimal SMTP server on the loopback interface, with STARTTLS, implicit TLS and AUTH PLAIN."""

import base64
import email
import email.policy
import queue
import socketserver
import ssl
from contextlib import suppress
from dataclasses import dataclass
from email.message import EmailMessage
from itertools import takewhile

from tests.support.threaded_server import LOOPBACK_HOST
from tests.support.waiting import TIMEOUT_SECONDS


@dataclass
class Delivery:
    is_encrypted: bool = False
    credentials: tuple[str, ...] = ()
    recipient: str | None = None
    message: EmailMessage | None = None


class SmtpServer(socketserver.ThreadingTCPServer):
    def __init__(self, security="none", ssl_context=None):
        super().__init__((LOOPBACK_HOST, 0), SmtpHandler)
        self.port = self.server_address[1]
        self.security = security
        self.ssl_context = ssl_context
        self.should_refuse_recipients = False
        self.deliveries = queue.Queue()

    def receive_delivery(self):
        return self.deliveries.get(timeout=TIMEOUT_SECONDS)


class SmtpHandler(socketserver.StreamRequestHandler):
    disable_nagle_algorithm = True

    def handle(self):
        self.delivery = Delivery()
        # A client that rejects the certificate aborts the connection.
        with suppress(ssl.SSLError, ConnectionError):
            if self.server.security == "tls":
                self.start_tls()
            self.send_reply("220 ready")
            while line := self.rfile.readline():
                command, _, argument = line.decode().strip().partition(" ")
                self.handle_command(command.upper(), argument)

    def finish(self):
        super().finish()
        self.request.close()

    def handle_command(self, command, argument):
        match command:
            case "EHLO":
                self.send_reply("250-localhost")
                if self.server.security == "starttls":
                    self.send_reply("250-STARTTLS")
                self.send_reply("250 AUTH PLAIN")
            case "STARTTLS":
                self.send_reply("220 start TLS")
                self.start_tls()
            case "AUTH":
                fields = base64.b64decode(argument.removeprefix("PLAIN ")).decode().split("\0")
                self.delivery.credentials = tuple(fields[1:])
                self.send_reply("235 authenticated")
            case "RCPT" if self.server.should_refuse_recipients:
                self.send_reply(f"550 unknown mailbox {argument}")
            case "RCPT":
                self.delivery.recipient = argument.partition(":")[2].strip("<>")
                self.send_reply("250 ok")
            case "DATA":
                self.send_reply("354 send the message")
                self.receive_message()
                self.send_reply("250 queued")
            case "QUIT":
                self.send_reply("221 closing")
            case _:
                self.send_reply("250 ok")

    def receive_message(self):
        content = b"".join(takewhile(lambda line: line != b".\r\n", self.rfile))
        self.delivery.message = email.message_from_bytes(content, policy=email.policy.default)
        self.server.deliveries.put(self.delivery)

    def start_tls(self):
        self.request = self.server.ssl_context.wrap_socket(self.request, server_side=True)
        self.setup()
        self.delivery.is_encrypted = True

    def send_reply(self, line):
        self.wfile.write(f"{line}\r\n".encode())
