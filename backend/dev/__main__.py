"""`python -m dev`: prepares the development database and serves the API."""

import logging

import click
from sqlalchemy.exc import OperationalError, ProgrammingError
from werkzeug.serving import is_running_from_reloader, run_simple

from dev.app import create_app
from dev.database import prepare_database
from dev.seed import seed_database
from dev.settings import DevSettings


@click.command()
@click.option("--reset", is_flag=True, help="Drop and recreate the database first.")
@click.option("--seed/--no-seed", default=True, help="Create the test logins and their clubs.")
@click.option("--reload", is_flag=True, help="Restart when a source file changes.")
def run_server(reset: bool, seed: bool, reload: bool) -> None:
    settings = DevSettings()
    try:
        prepare_database(settings.sqlalchemy_url, reset=reset and not is_running_from_reloader())
    except (OperationalError, ProgrammingError) as error:
        reason = str(error.orig).splitlines()[0]
        raise click.ClickException(
            f"cannot use PostgreSQL at DATABASE_URL={settings.sqlalchemy_url}: {reason}"
        ) from None

    app = create_app()
    if seed:
        with app.app_context():
            seed_database()
    # A line per request would scroll Expo's QR code out of the terminal that the two share.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    click.echo(f"Eighty's API is on http://localhost:{settings.port}")
    # Every interface, so that a phone can connect. That is also why the debugger stays off.
    run_simple("0.0.0.0", settings.port, app, threaded=True, use_reloader=reload)


run_server()
