"""The production application: real mail, the system clock, and no default for any secret."""

from typing import Literal

from apiflask import APIFlask
from pydantic import Field

import eighty.app
from eighty.entitlements.receipts import UnavailableReceiptVerifier
from eighty.logs import configure_logging
from eighty.mail.smtp import SmtpMailSender, SmtpSettings
from eighty.services import read_system_clock
from eighty.settings import Settings


class ProductionSettings(Settings):
    # An origin with no path. Passkeys need HTTPS, and a parent's link is a credential.
    public_url: str = Field(pattern=r"^https://[^/]+/?$")
    redis_url: str = Field()
    trusted_proxy_count: int = Field(ge=0)
    socket_async_mode: Literal["threading", "gevent"] = "gevent"


def create_app() -> APIFlask:
    configure_logging()
    mail_sender = SmtpMailSender(SmtpSettings())
    app = eighty.app.create_app(
        ProductionSettings(),
        clock=read_system_clock,
        mail_sender=mail_sender,
        receipt_verifier=UnavailableReceiptVerifier(),
    )
    mail_sender.init_app(app)
    return app
