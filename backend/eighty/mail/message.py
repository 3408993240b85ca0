from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class MailMessage:
    to: str
    subject: str
    text: str
    html: str


class MailDeliveryError(Exception):
    """A failure that a later attempt may not meet. Its message holds no address."""


class MailSender(Protocol):
    def send(self, message: MailMessage) -> None:
        """Deliver `message`, or raise `MailDeliveryError`."""
