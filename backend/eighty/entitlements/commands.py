"""Operator commands: `flask entitlements ...`."""

from datetime import timedelta
from typing import get_args

import click
from flask.cli import AppGroup

from eighty.accounts.models import User
from eighty.accounts.service import find_user
from eighty.entitlements.receipts import Product
from eighty.entitlements.service import end_entitlement, grant_operator_entitlement

commands = AppGroup("entitlements", help="Grant or end a player's access to the plan.")


def load_user(email: str) -> User:
    user = find_user(email.strip().lower())
    if user is None:
        raise click.BadParameter(f"no account has the address {email}", param_hint="EMAIL")
    return user


@commands.command("grant")
@click.argument("email")
@click.option("--days", type=click.IntRange(1, 3650), required=True)
@click.option("--product", type=click.Choice(get_args(Product)), default="monthly")
def run_grant(email: str, days: int, product: Product) -> None:
    """Give the account at EMAIL access for a number of days from now."""
    grant_operator_entitlement(load_user(email), product, timedelta(days=days))
    click.echo(f"Granted {product} for {days} days.")


@commands.command("end")
@click.argument("email")
def run_end(email: str) -> None:
    """End the access of the account at EMAIL now, whatever its source."""
    end_entitlement(load_user(email))
    click.echo("Ended the entitlement.")
