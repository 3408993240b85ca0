"""A team's fixture list. Each writer takes a locked team; `commit_team_change` publishes it."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import exists, func, select

from eighty.database import db
from eighty.errors import ApiError, FieldError
from eighty.sync.records.fixtures import FixtureInput
from eighty.sync.schemas import MAX_PAGE_SIZE
from eighty.teams.changes import commit_team_change, increment_version
from eighty.teams.models import Team, TeamFixture

# A phone stores a team's fixtures in one row, and Android cannot read a row of more than 2 MB.
MAX_FIXTURES_PER_TEAM = 2000


@dataclass(frozen=True)
class FixtureChanges:
    fixtures: Sequence[TeamFixture]
    cursor: int
    has_more: bool


def list_fixtures(team: Team) -> Sequence[TeamFixture]:
    """Return the fixtures of `team` in date order, without tombstones."""
    return db.session.scalars(
        select(TeamFixture)
        .where(TeamFixture.team_id == team.id, ~TeamFixture.is_deleted)
        .order_by(TeamFixture.date, TeamFixture.kickoff_time)
    ).all()


def list_fixture_changes(team: Team, since: int) -> FixtureChanges:
    """Return one page of the fixtures and tombstones written after version `since`."""
    # A row committed after `team` was read has a higher version, and waits for the next pull.
    fixtures = db.session.scalars(
        select(TeamFixture)
        .where(
            TeamFixture.team_id == team.id,
            TeamFixture.version > since,
            TeamFixture.version <= team.version,
        )
        .order_by(TeamFixture.version)
        .limit(MAX_PAGE_SIZE + 1)
    ).all()
    page = fixtures[:MAX_PAGE_SIZE]
    has_more = len(fixtures) > MAX_PAGE_SIZE
    return FixtureChanges(page, page[-1].version if has_more else team.version, has_more)


def write_fixture(team: Team, fixture: TeamFixture, values: FixtureInput) -> None:
    """Set `values` on the new or existing `fixture`. No commit."""
    fixture.date = values.date
    fixture.kickoff_time = values.kickoff_time
    fixture.opponent = values.opponent
    fixture.home = values.home
    fixture.importance = values.importance
    fixture.status = values.status
    fixture.version = increment_version(team)
    db.session.add(fixture)


def write_tombstone(team: Team, fixture: TeamFixture) -> None:
    """Mark `fixture` as deleted. No commit."""
    fixture.is_deleted = True
    fixture.version = increment_version(team)


def require_fixture_capacity(team: Team) -> None:
    """Refuse the uncommitted writes to `team` if they take it past `MAX_FIXTURES_PER_TEAM`."""
    query = select(func.count()).where(TeamFixture.team_id == team.id, ~TeamFixture.is_deleted)
    if db.session.execute(query).scalar_one() > MAX_FIXTURES_PER_TEAM:
        message = f"A team can have up to {MAX_FIXTURES_PER_TEAM:,} games."
        raise ApiError(409, "too_many_fixtures", message)


def save_fixture(team: Team, fixture_id: UUID, values: FixtureInput) -> TeamFixture:
    """Create or replace a fixture. The client chooses `fixture_id`, so a retry adds no copy."""
    fixture = db.session.get(TeamFixture, (team.id, fixture_id))
    if fixture is None:
        fixture = TeamFixture(team_id=team.id, id=fixture_id)
    elif fixture.is_deleted:
        raise ApiError(409, "fixture_deleted", "Another organiser has deleted this game.")
    if _is_duplicate(team, fixture_id, values):
        raise FieldError("opponent", "This game is already in the list.")
    write_fixture(team, fixture, values)
    require_fixture_capacity(team)
    commit_team_change(team)
    return fixture


def delete_fixture(team: Team, fixture_id: UUID) -> None:
    """Delete a fixture. Does nothing for an unknown or deleted one, so a retry succeeds."""
    fixture = db.session.get(TeamFixture, (team.id, fixture_id))
    if fixture is not None and not fixture.is_deleted:
        write_tombstone(team, fixture)
        commit_team_change(team)


def _is_duplicate(team: Team, fixture_id: UUID, values: FixtureInput) -> bool:
    same_game = exists().where(
        TeamFixture.team_id == team.id,
        TeamFixture.id != fixture_id,
        ~TeamFixture.is_deleted,
        TeamFixture.status == "scheduled",
        TeamFixture.date == values.date,
        TeamFixture.kickoff_time.is_not_distinct_from(values.kickoff_time),
        func.lower(TeamFixture.opponent) == func.lower(values.opponent),
    )
    return values.status == "scheduled" and db.session.execute(select(same_game)).scalar_one()
