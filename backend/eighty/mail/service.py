"""Renders mail and hands it to the task queue."""

from celery import shared_task
from flask import render_template

from eighty.mail.message import MailDeliveryError, MailMessage
from eighty.services import get_services


@shared_task(autoretry_for=(MailDeliveryError,), retry_backoff=5, max_retries=8)
def deliver_mail(to: str, subject: str, text: str, html: str) -> None:
    get_services().mail_sender.send(MailMessage(to, subject, text, html))


def queue_mail(to: str, subject: str, template_name: str, **context: object) -> None:
    """Queue a mail rendered from `templates/mail/<template_name>.txt` and `.html`."""
    text = render_template(f"mail/{template_name}.txt", **context)
    html = render_template(f"mail/{template_name}.html", subject=subject, **context)
    # `argsrepr` keeps the address and the body out of Celery's logs and monitoring events.
    deliver_mail.apply_async((to, subject, text, html), argsrepr="(redacted)")  # type: ignore[call-arg]
