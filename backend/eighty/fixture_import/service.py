"""Previews an import against a team's stored fixtures, and applies the confirmed changes."""

from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select

from eighty.database import db
from eighty.errors import ApiError
from eighty.fixture_import.changes import list_changes
from eighty.fixture_import.games import UnreadableRow, parse_file
from eighty.fixture_import.options import ImportOptions
from eighty.fixture_import.schemas import (
    MAX_SHIFT_MINUTES,
    ImportConfirmation,
    ImportedFixture,
    ImportForm,
    ImportPreview,
    ImportRowError,
    ImportTeam,
)
from eighty.services import get_now
from eighty.sync.records.fixtures import FixtureInput
from eighty.teams.changes import commit_team_change
from eighty.teams.fixtures import (
    list_fixtures,
    require_fixture_capacity,
    write_fixture,
    write_tombstone,
)
from eighty.teams.models import Team, TeamFixture
from eighty.teams.serializers import build_fixture

MAX_LISTED_TEAM_COUNT = 200
MAX_QUOTED_ROW_LENGTH = 120


def get_today(time_zone: ZoneInfo) -> date:
    return get_now().astimezone(time_zone).date()


def preview_import(team: Team, content: bytes, form: ImportForm) -> ImportPreview:
    """Compare `content` with the fixtures of `team`. Changes nothing."""
    options = _create_options(team, form)
    parsed = parse_file(content, options)
    # Read before the fixtures: an edit between the two reads then fails the confirmation.
    list_version = _get_list_version(team)
    fixtures = [build_fixture(fixture) for fixture in list_fixtures(team)]
    shift = parsed.suggested_shift_minutes
    return ImportPreview(
        list_version=list_version,
        teams=[ImportTeam.model_validate(item) for item in parsed.teams[:MAX_LISTED_TEAM_COUNT]],
        team_name=parsed.team,
        changes=list_changes(parsed, fixtures, options),
        row_errors=[build_row_error(row) for row in parsed.unreadable_rows],
        outside_season_count=parsed.outside_season_count,
        suggested_shift_minutes=shift if abs(shift or 0) <= MAX_SHIFT_MINUTES else None,
        assumed_date_order=parsed.assumed_date_order,
    )


def confirm_import(team: Team, confirmation: ImportConfirmation) -> None:
    """Apply `confirmation` to the locked `team` in one transaction. A retry changes nothing."""
    rows = db.session.scalars(select(TeamFixture).where(TeamFixture.team_id == team.id))
    stored = {row.id: row for row in rows}
    writes = [item for item in confirmation.fixtures if not _is_stored(item, stored)]
    removals = [stored[key] for key in confirmation.removed_ids if key in stored]
    removals = [row for row in removals if not row.is_deleted]
    if not writes and not removals:
        return

    revives_deleted = any(item.id in stored and stored[item.id].is_deleted for item in writes)
    if revives_deleted or confirmation.list_version != _get_list_version(team):
        raise ApiError(409, "fixtures_changed", "The fixture list has changed since the preview.")
    for item in writes:
        write_fixture(team, stored.get(item.id) or TeamFixture(team_id=team.id, id=item.id), item)
    for row in removals:
        write_tombstone(team, row)
    require_fixture_capacity(team)
    commit_team_change(team)


def build_row_error(unreadable: UnreadableRow) -> ImportRowError:
    row = unreadable.row
    text = " · ".join(filter(None, row.cells))[:MAX_QUOTED_ROW_LENGTH]
    return ImportRowError(row_number=row.number, sheet=row.sheet, cause=unreadable.cause, text=text)


def _create_options(team: Team, form: ImportForm) -> ImportOptions:
    time_zone = ZoneInfo(team.time_zone)
    own_names = (f"{team.club.name} {team.name}", team.name)
    is_in_usa = team.club.country == "usa"
    return ImportOptions(
        team_names=(form.team_name,) if form.team_name else own_names,
        time_zone=time_zone,
        today=get_today(time_zone),
        is_month_first=is_in_usa if form.is_month_first is None else form.is_month_first,
        start_date=form.start_date,
        end_date=form.end_date,
        shift_minutes=form.shift_minutes,
    )


def _get_list_version(team: Team) -> int:
    """Return the version of the last fixture write. `team.version` also counts new members."""
    latest = select(func.max(TeamFixture.version)).where(TeamFixture.team_id == team.id)
    return db.session.scalar(latest) or 0


def _is_stored(item: ImportedFixture, stored: dict[UUID, TeamFixture]) -> bool:
    row = stored.get(item.id)
    if row is None or row.is_deleted:
        return False
    return all(getattr(row, name) == getattr(item, name) for name in FixtureInput.model_fields)
