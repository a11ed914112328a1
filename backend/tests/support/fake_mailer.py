class FakeMailer:
    def __init__(self):
        self.messages = []

    def send_mail(self, *, recipient, subject, body):
        self.messages.append({"recipient": recipient, "subject": subject, "body": body})
