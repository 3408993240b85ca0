"""Builds responses from rows. No response names another player."""

from sqlalchemy import func, select

from eighty.accounts.models import User
from eighty.database import db
from eighty.services import get_now
from eighty.sync.records.fixtures import Fixture
from eighty.teams import schemas
from eighty.teams.access import find_membership
from eighty.teams.fixtures import FixtureChanges
from eighty.teams.memberships import count_members, has_organiser
from eighty.teams.models import Club, Membership, Team, TeamFixture


def build_team(team: Team, member: User) -> schemas.Team:
    membership = find_membership(team, member)
    return schemas.Team(
        id=team.id,
        name=team.name,
        club_id=team.club_id,
        club_name=team.club.name,
        time_zone=team.time_zone,
        invite_code=team.invite_code,
        is_organiser=membership is not None and membership.is_organiser,
        has_organiser=has_organiser(team),
        member_count=count_members(team),
    )


def build_club_detail(club: Club) -> schemas.ClubDetail:
    member_count = select(func.count()).where(Membership.team_id == Team.id)
    upcoming_fixture_count = select(func.count()).where(
        TeamFixture.team_id == Team.id,
        ~TeamFixture.is_deleted,
        TeamFixture.status == "scheduled",
        TeamFixture.date >= get_now().date(),
    )
    rows = db.session.execute(
        select(
            Team.id,
            Team.name,
            member_count.label("member_count"),
            upcoming_fixture_count.label("upcoming_fixture_count"),
        )
        .where(Team.club_id == club.id)
        .order_by(Team.name)
    )
    teams = [schemas.TeamSummary.model_validate(row) for row in rows]
    return schemas.ClubDetail(id=club.id, name=club.name, town=club.town, teams=teams)


def build_fixture(fixture: TeamFixture) -> Fixture:
    return Fixture(
        id=str(fixture.id),
        date=fixture.date,
        kickoff_time=fixture.kickoff_time,
        opponent=fixture.opponent,
        home=fixture.home,
        importance=fixture.importance,
        status=fixture.status,
    )


def build_fixture_page(team: Team, changes: FixtureChanges, user: User) -> schemas.TeamFixturePage:
    records = [
        schemas.TeamFixtureRecord(
            id=fixture.id, data=None if fixture.is_deleted else build_fixture(fixture)
        )
        for fixture in changes.fixtures
    ]
    return schemas.TeamFixturePage(
        team=build_team(team, user) if find_membership(team, user) else None,
        records=records,
        cursor=changes.cursor,
        has_more=changes.has_more,
    )
