"""The production mail sender."""

import smtplib
import ssl
from typing import Literal

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message
from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from eighty.mail.message import MailDeliveryError, MailMessage


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="SMTP_", hide_input_in_errors=True, env_ignore_empty=True
    )

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: str
    timeout_seconds: float = 20


class VerifyingConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any certificate."""

    def __init__(self, settings: SmtpSettings) -> None:
        super().__init__(current_app.extensions["mail"])
        self.settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings = self.settings
        context = ssl.create_default_context()
        host: smtplib.SMTP
        if settings.security == "tls":
            host = smtplib.SMTP_SSL(
                settings.host, settings.port, timeout=settings.timeout_seconds, context=context
            )
        else:
            host = smtplib.SMTP(settings.host, settings.port, timeout=settings.timeout_seconds)
        if settings.security == "starttls":
            host.starttls(context=context)
        if settings.username and settings.password:
            host.login(settings.username, settings.password.get_secret_value())
        return host


class SmtpMailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings

    def init_app(self, app: Flask) -> None:
        """Register Flask-Mail, whose messages read their defaults from the current app."""
        Mail(app)

    def send(self, message: MailMessage) -> None:
        mime_message = Message(
            subject=message.subject,
            recipients=[message.to],
            body=message.text,
            html=message.html,
            sender=self.settings.sender,
        )
        try:
            with VerifyingConnection(self.settings) as connection:
                connection.send(mime_message)
        except OSError as error:
            # Celery logs the message, and an SMTP error's own text can quote the recipient.
            raise MailDeliveryError(f"SMTP delivery failed: {type(error).__name__}") from None
