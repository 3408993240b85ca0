import socket
import ssl
from collections.abc import Iterator
from dataclasses import replace
from typing import Any

import pytest
import trustme
from aiosmtpd.smtp import AuthResult, LoginPassword
from flask import Flask
from flask.testing import FlaskClient

from eighty.mail.message import MailDeliveryError, MailMessage
from eighty.mail.smtp import SmtpMailSender, SmtpSettings
from eighty.services import EXTENSION_NAME
from tests.smtp_server import run_smtp_server

MESSAGE = MailMessage("jo@example.com", "Siân’s request", "Plain text", "<p>Markup</p>")


@pytest.fixture
def trusted_authority(monkeypatch: pytest.MonkeyPatch) -> Iterator[trustme.CA]:
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield authority


def create_server_context(authority: trustme.CA, hostname: str) -> ssl.SSLContext:
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(hostname).configure_cert(context)
    return context


def create_sender(app: Flask, port: int, **overrides: Any) -> SmtpMailSender:
    sender = SmtpMailSender(
        SmtpSettings(host="127.0.0.1", port=port, sender="Eighty <hi@example.com>", **overrides)
    )
    sender.init_app(app)
    return sender


def send_message(app: Flask, port: int, **overrides: Any) -> None:
    with app.app_context():
        create_sender(app, port, **overrides).send(MESSAGE)


def check_login(
    _server: Any, _session: Any, _envelope: Any, _method: str, login: Any
) -> AuthResult:
    return AuthResult(success=login == LoginPassword(b"eighty", b"secret"), handled=False)


@pytest.mark.filterwarnings("ignore:Session.login_data")
def test_delivers_text_and_html_over_starttls_with_a_login(
    app: Flask, trusted_authority: trustme.CA
) -> None:
    with run_smtp_server(
        tls_context=create_server_context(trusted_authority, "127.0.0.1"),
        require_starttls=True,
        auth_required=True,
        authenticator=check_login,
    ) as mailbox:
        send_message(app, mailbox.port, username="eighty", password="secret")

    [message] = mailbox.messages
    content_types = {part.get_content_type() for part in message.walk()}
    assert (message["To"], message["Subject"]) == ("jo@example.com", "Siân’s request")
    assert content_types >= {"text/plain", "text/html"}


def test_delivers_over_implicit_tls(app: Flask, trusted_authority: trustme.CA) -> None:
    context = create_server_context(trusted_authority, "127.0.0.1")
    with run_smtp_server(ssl_context=context) as mailbox:
        send_message(app, mailbox.port, security="tls")

    assert len(mailbox.messages) == 1


def test_refuses_a_certificate_for_another_host(app: Flask, trusted_authority: trustme.CA) -> None:
    context = create_server_context(trusted_authority, "other.example.com")

    with (
        run_smtp_server(tls_context=context) as mailbox,
        pytest.raises(MailDeliveryError, match="SSLCertVerificationError"),
    ):
        send_message(app, mailbox.port)


def test_refuses_a_certificate_from_an_unknown_authority(app: Flask) -> None:
    context = create_server_context(trustme.CA(), "127.0.0.1")

    with (
        run_smtp_server(tls_context=context) as mailbox,
        pytest.raises(MailDeliveryError, match="SSLCertVerificationError"),
    ):
        send_message(app, mailbox.port)


def test_does_not_fall_back_to_plain_text(app: Flask) -> None:
    with run_smtp_server() as mailbox, pytest.raises(MailDeliveryError, match="NotSupported"):
        send_message(app, mailbox.port)


def test_times_out_on_a_silent_server(app: Flask) -> None:
    with socket.create_server(("127.0.0.1", 0)) as listener, pytest.raises(MailDeliveryError):
        send_message(app, listener.getsockname()[1], timeout_seconds=0.2)


def test_a_refusal_does_not_quote_the_recipient(app: Flask) -> None:
    with run_smtp_server() as mailbox:
        mailbox.refusal_count = 1

        with pytest.raises(MailDeliveryError, match=r"^SMTP delivery failed: SMTPDataError$"):
            send_message(app, mailbox.port, security="none")


def test_a_passcode_is_delivered_after_two_temporary_failures(
    app: Flask, client: FlaskClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    with run_smtp_server() as mailbox:
        mailbox.refusal_count = 2
        sender = create_sender(app, mailbox.port, security="none")
        services = replace(app.extensions[EXTENSION_NAME], mail_sender=sender)
        monkeypatch.setitem(app.extensions, EXTENSION_NAME, services)

        client.post("/auth/code", json={"email": "jo@example.com"})

    assert [message["To"] for message in mailbox.messages] == ["jo@example.com"]
