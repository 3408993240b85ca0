"""Operator commands: `flask fixtures ...`."""

import json
import os
from collections.abc import Callable
from pathlib import Path
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

import click
from flask.cli import AppGroup

from eighty.fixture_import.errors import MAX_FILE_BYTES
from eighty.fixture_import.games import parse_file
from eighty.fixture_import.options import ImportOptions
from eighty.fixture_import.schemas import (
    MAX_SHIFT_MINUTES,
    ImportConfirmation,
    ImportedFixture,
    ImportForm,
    ImportRowError,
)
from eighty.fixture_import.service import build_row_error, confirm_import, get_today, preview_import
from eighty.teams.access import lock_team
from eighty.teams.commands import report_errors
from eighty.teams.schemas import get_time_zone_names

commands = AppGroup("fixtures", help="Read and import fixture files.")


def add_reading_options(command: Callable[..., None]) -> Callable[..., None]:
    """Add the options that both commands share. Their names are fields of `ImportForm`."""
    for name, help_text in (("--end-date", "Last day"), ("--start-date", "First day")):
        command = click.option(name, metavar="YYYY-MM-DD", help=f"{help_text} to keep.")(command)
    command = click.option(
        "--shift-minutes",
        type=click.IntRange(-MAX_SHIFT_MINUTES, MAX_SHIFT_MINUTES),
        default=0,
        help="Move every kick-off by this many minutes.",
    )(command)
    return click.option(
        "--month-first/--day-first", "is_month_first", default=None, help="Order of 03/10/2026."
    )(command)


@commands.command("preview")
@click.argument("file", type=click.Path(path_type=Path))
@click.option("--team-name", required=True, help="The team's name in the file.")
@click.option("--time-zone", default="Europe/London", show_default=True)
@add_reading_options
@report_errors()
def run_preview(file: Path, team_name: str, time_zone: str, **reading_options: Any) -> None:
    """Print as JSON the games of FILE that an import would tick. Needs no database."""
    if time_zone not in get_time_zone_names():
        raise click.BadParameter(f"{time_zone!r} is not an IANA name.", param_hint="--time-zone")
    form = ImportForm(**reading_options)
    options = ImportOptions(
        team_names=(team_name,),
        time_zone=ZoneInfo(time_zone),
        today=get_today(ZoneInfo(time_zone)),
        is_month_first=bool(form.is_month_first),
        start_date=form.start_date,
        end_date=form.end_date,
        shift_minutes=form.shift_minutes,
    )
    parsed = parse_file(read_file(file), options)
    if parsed.needs_team:
        raise create_team_error([team.name for team in parsed.teams])

    print_row_errors([build_row_error(row) for row in parsed.unreadable_rows])
    fixtures = [
        {
            "date": game.date.isoformat(),
            "kickoffTime": game.kickoff_time,
            "opponent": game.opponent,
            "home": game.home,
        }
        for game in parsed.games
        if game.is_playable
    ]
    if not fixtures:
        click.echo("No fixtures found.", err=True)
    click.echo(json.dumps({"fixtures": fixtures}, ensure_ascii=False))


@commands.command("import")
@click.argument("team_id", type=click.UUID)
@click.argument("file", type=click.Path(path_type=Path))
@click.option("--team-name", help="The team's name in the file, if it differs.")
@click.option("--dry-run", "is_dry_run", is_flag=True, help="Print the changes and apply none.")
@add_reading_options
@report_errors()
def run_import(team_id: UUID, file: Path, is_dry_run: bool, **reading_options: Any) -> None:
    """Apply to a team the changes that a preview of FILE would tick."""
    team = lock_team(team_id)
    preview = preview_import(team, read_file(file), ImportForm(**reading_options))
    if preview.teams and preview.team_name is None:
        raise create_team_error([file_team.name for file_team in preview.teams])

    print_row_errors(preview.row_errors)
    ticked = [change for change in preview.changes if change.is_ticked]
    for change in ticked:
        click.echo(f"{change.kind}\t{change.fixture.date}\t{change.fixture.opponent}")
    if not is_dry_run:
        confirmation = ImportConfirmation(
            list_version=preview.list_version,
            fixtures=[
                ImportedFixture(**change.fixture.model_dump())
                for change in ticked
                if change.kind != "removed"
            ],
            removed_ids=[UUID(change.fixture.id) for change in ticked if change.kind == "removed"],
        )
        confirm_import(team, confirmation)
    click.echo(f"Changes {'found' if is_dry_run else 'applied'}: {len(ticked)}.")


def read_file(path: Path) -> bytes:
    """Read `path`, up to one byte past the limit."""
    # `poetry -C` changes the working directory, but PWD still names the one the command ran in.
    candidates = [Path(os.environ.get("PWD", ".")) / path, path.absolute()]
    for candidate in candidates:
        if candidate.is_file():
            with candidate.open("rb") as file:
                return file.read(MAX_FILE_BYTES + 1)
    locations = " or ".join(dict.fromkeys(map(str, candidates)))
    raise click.BadParameter(f"There is no file at {locations}.", param_hint="FILE")


def create_team_error(names: list[str]) -> click.ClickException:
    return click.ClickException(f"Set --team-name to one of the file's teams: {', '.join(names)}.")


def print_row_errors(row_errors: list[ImportRowError]) -> None:
    for error in row_errors:
        location = f"{error.sheet} row" if error.sheet else "Row"
        cause = error.cause.replace("_", " ")
        click.echo(f"{location} {error.row_number}: {cause}: {error.text}", err=True)
