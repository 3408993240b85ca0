"""Creating and editing teams."""

from uuid import UUID

from sqlalchemy import exists, select

from eighty.accounts.locking import lock_user
from eighty.accounts.models import User
from eighty.database import db
from eighty.errors import ApiError, FieldError
from eighty.teams.access import find_and_lock_team, find_membership
from eighty.teams.changes import commit_team_change
from eighty.teams.clubs import get_club, get_or_create_club
from eighty.teams.codes import INVITE_CODE_LENGTH, generate_unused_code
from eighty.teams.memberships import add_member
from eighty.teams.models import Club, Team
from eighty.teams.names import create_natural_key
from eighty.teams.partners import apply_partner_code
from eighty.teams.schemas import NewTeam, TeamUpdate


def add_team(club: Club, team_id: UUID, values: TeamUpdate) -> Team:
    """Insert a team without members. No commit."""
    _reserve_name(club, team_id, values.name)
    team = Team(
        id=team_id,
        club=club,
        name=values.name,
        natural_key=create_natural_key(values.name),
        time_zone=values.time_zone,
        invite_code=generate_unused_code(Team.invite_code, INVITE_CODE_LENGTH),
    )
    db.session.add(team)
    db.session.flush()
    return team


def create_team(values: NewTeam, organiser: User) -> Team:
    """Create a team led by `organiser`. A retry with the same id returns the same team."""
    lock_user(organiser)
    existing_team = find_and_lock_team(Team.id == values.id)
    if existing_team is not None:
        if find_membership(existing_team, organiser) is None:
            raise ApiError(409, "team_id_in_use", "Another team has this id.")
        return existing_team

    club = (
        get_club(values.club) if isinstance(values.club, UUID) else get_or_create_club(values.club)
    )
    team = add_team(club, values.id, values)
    add_member(team, organiser).is_organiser = True
    apply_partner_code(club, values.partner_code, organiser)
    commit_team_change(team)
    return team


def update_team(team: Team, values: TeamUpdate) -> None:
    """Rename the locked `team` and set its time zone. Kick-off times stay as they were entered."""
    _reserve_name(team.club, team.id, values.name)
    team.name = values.name
    team.natural_key = create_natural_key(values.name)
    team.time_zone = values.time_zone
    commit_team_change(team)


def _reserve_name(club: Club, team_id: UUID, name: str) -> None:
    """Check that no other team of `club` has `name`, and lock the club so that none can take it."""
    db.session.refresh(club, with_for_update=True)
    same_name = exists().where(
        Team.club_id == club.id, Team.natural_key == create_natural_key(name), Team.id != team_id
    )
    if db.session.scalar(select(same_name)):
        raise FieldError("name", f"{club.name} already has a team with this name.")
