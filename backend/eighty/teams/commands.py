"""Operator commands: `flask clubs ...` and `flask teams ...`."""

import csv
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import get_args
from uuid import UUID, uuid4

import click
from flask.cli import AppGroup
from pydantic import ValidationError

from eighty.accounts.models import Country
from eighty.database import db
from eighty.errors import ApiError, get_field_messages
from eighty.teams.access import lock_team
from eighty.teams.club_import import ClubFileError, import_clubs
from eighty.teams.clubs import (
    get_club,
    get_or_create_club,
    list_club_teams,
    list_clubs,
    update_club,
)
from eighty.teams.models import Club, Team
from eighty.teams.names import create_natural_key
from eighty.teams.partners import end_partnership, start_partnership
from eighty.teams.schemas import NewClub, TeamUpdate
from eighty.teams.teams import add_team, update_team

COUNTRY_CHOICE = click.Choice(get_args(Country))

club_commands = AppGroup("clubs", help="Maintain the club directory and partner clubs.")
team_commands = AppGroup("teams", help="Maintain a club's teams.")


@contextmanager
def report_errors() -> Iterator[None]:
    """Turn a refusal from a service or schema into a one-line error and a non-zero exit code."""
    try:
        yield
    except ApiError as error:
        raise click.ClickException(error.message) from None
    except ValidationError as error:
        messages = [f"{field}: {message}" for field, message in get_field_messages(error).items()]
        raise click.ClickException("; ".join(messages)) from None


def print_club(club: Club) -> None:
    columns = [str(club.id), club.name, club.town or "-", club.country, club.partner_code or "-"]
    click.echo("\t".join(columns))


def print_team(team: Team) -> None:
    click.echo("\t".join([str(team.id), team.name, team.time_zone, team.invite_code]))


@club_commands.command("import")
@click.argument("path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option(
    "--where",
    "filters",
    type=(str, str),
    multiple=True,
    metavar="COLUMN VALUE",
    help="Import only the rows with this value. Repeatable.",
)
def run_club_import(path: Path, filters: tuple[tuple[str, str], ...]) -> None:
    """Add the clubs of a UTF-8 CSV file with name, country and optional town columns."""
    try:
        with path.open(encoding="utf-8-sig", newline="") as lines:
            report = import_clubs(lines, dict(filters))
    except (ClubFileError, UnicodeDecodeError, csv.Error) as error:
        raise click.ClickException(f"Cannot read {path}: {error}") from None
    for row_error in report.row_errors:
        click.echo(row_error, err=True)
    click.echo(
        f"Added {report.added_count}, already present {report.existing_count}, "
        f"filtered out {report.filtered_count}, invalid {len(report.row_errors)}."
    )


@club_commands.command("list")
@click.option("--country", type=COUNTRY_CHOICE, required=True)
@click.option("--name", default="", help="List only the clubs whose name contains this text.")
def run_club_list(country: Country, name: str) -> None:
    """Print each club's id, name, town, country and partner code."""
    for club in list_clubs(country):
        if create_natural_key(name) in club.natural_key:
            print_club(club)


@club_commands.command("add")
@click.argument("name")
@click.option("--country", type=COUNTRY_CHOICE, required=True)
@click.option("--town")
@report_errors()
def run_club_add(name: str, country: Country, town: str | None) -> None:
    """Add a club, or print the existing one with this name and town."""
    club = get_or_create_club(NewClub(name=name, town=town, country=country))
    db.session.commit()
    print_club(club)


@club_commands.command("edit")
@click.argument("club_id", type=click.UUID)
@click.option("--name")
@click.option("--country", type=COUNTRY_CHOICE)
@click.option("--town", help="An empty value removes the town.")
@report_errors()
def run_club_edit(
    club_id: UUID, name: str | None, country: Country | None, town: str | None
) -> None:
    """Change a club's name, town or country."""
    club = get_club(club_id)
    new_town = club.town if town is None else town or None
    update_club(
        club, NewClub(name=name or club.name, town=new_town, country=country or club.country)
    )
    print_club(club)


@club_commands.command("partner")
@click.argument("club_id", type=click.UUID)
@click.option("--end", "should_end", is_flag=True, help="End the partnership and its link.")
@report_errors()
def run_club_partner(club_id: UUID, should_end: bool) -> None:
    """Make a club a partner and print its link."""
    club = get_club(club_id)
    if should_end:
        end_partnership(club)
        click.echo(f"{club.name} is no longer a partner.")
    else:
        click.echo(start_partnership(club))


@team_commands.command("list")
@click.argument("club_id", type=click.UUID)
@report_errors()
def run_team_list(club_id: UUID) -> None:
    """Print the id, name, time zone and invite code of each of a club's teams."""
    for team in list_club_teams(get_club(club_id)):
        print_team(team)


@team_commands.command("add")
@click.argument("club_id", type=click.UUID)
@click.argument("name")
@click.option("--time-zone", default="Europe/London", show_default=True)
@report_errors()
def run_team_add(club_id: UUID, name: str, time_zone: str) -> None:
    """Add a team. It has no organiser until a member claims it."""
    team = add_team(get_club(club_id), uuid4(), TeamUpdate(name=name, time_zone=time_zone))
    db.session.commit()
    print_team(team)


@team_commands.command("edit")
@click.argument("team_id", type=click.UUID)
@click.option("--name")
@click.option("--time-zone")
@report_errors()
def run_team_edit(team_id: UUID, name: str | None, time_zone: str | None) -> None:
    """Change a team's name or time zone."""
    team = lock_team(team_id)
    update_team(team, TeamUpdate(name=name or team.name, time_zone=time_zone or team.time_zone))
    print_team(team)
