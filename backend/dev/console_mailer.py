import json


class ConsoleMailer:
    """Prints each message to stdout as one JSON line, for developers and test runners to read."""

    def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        mail = {"recipient": recipient, "subject": subject, "body": body}
        print(json.dumps({"mail": mail}), flush=True)
