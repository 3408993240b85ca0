"""Operator commands: `flask sync ...`."""

import click
from flask.cli import AppGroup
from sqlalchemy import update

from eighty.accounts.models import User
from eighty.database import db
from eighty.services import get_now

commands = AppGroup("sync", help="Keep phones in step with the database.")


@commands.command("mark-restored")
def run_mark_restored() -> None:
    """Run once after restoring a backup, before the web processes start.

    Each phone then resends its records and pulls from the start.
    """
    db.session.execute(update(User).values(restored_at=int(get_now().timestamp() * 1000)))
    db.session.commit()
    click.echo("Each phone will resend its records at its next sync.")
