from typing import Protocol


class Mailer(Protocol):
    def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        """Send a plain-text message. The call blocks, so run it as a background task."""
