"""A real SMTP server on loopback."""

import socket
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from email import message_from_bytes, policy
from email.message import EmailMessage
from typing import Any

from aiosmtpd.controller import Controller


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


@dataclass
class Mailbox:
    port: int
    messages: list[EmailMessage] = field(default_factory=list)
    # How many of the coming messages are refused with a temporary error.
    refusal_count: int = 0

    async def handle_DATA(self, _server: object, _session: object, envelope: Any) -> str:  # noqa: N802
        if self.refusal_count > 0:
            self.refusal_count -= 1
            return f"451 Mailbox {envelope.rcpt_tos[0]} is busy"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_smtp_server(**options: Any) -> Iterator[Mailbox]:
    mailbox = Mailbox(find_free_port())
    controller = Controller(
        mailbox, hostname="127.0.0.1", port=mailbox.port, ready_timeout=30, **options
    )
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
