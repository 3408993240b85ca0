"""The dependencies that an entry point passes to `create_app`."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime

from flask import current_app

from eighty.entitlements.receipts import ReceiptVerifier
from eighty.mail.message import MailSender
from eighty.settings import Settings

Clock = Callable[[], datetime]

EXTENSION_NAME = "eighty"


@dataclass(frozen=True)
class Services:
    settings: Settings
    clock: Clock
    mail_sender: MailSender
    receipt_verifier: ReceiptVerifier


def read_system_clock() -> datetime:
    return datetime.now(UTC)


def get_services() -> Services:
    services: Services = current_app.extensions[EXTENSION_NAME]
    return services


def get_settings() -> Settings:
    return get_services().settings


def get_now() -> datetime:
    return get_services().clock()
