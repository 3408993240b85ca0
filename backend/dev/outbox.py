from eighty.mail.message import MailMessage


class Outbox:
    """A mail sender that keeps its messages in memory, newest first."""

    def __init__(self) -> None:
        self.messages: list[MailMessage] = []

    def send(self, message: MailMessage) -> None:
        self.messages.insert(0, message)

    def find_messages(self, to: str) -> list[MailMessage]:
        return [message for message in self.messages if message.to == to.strip().lower()]
