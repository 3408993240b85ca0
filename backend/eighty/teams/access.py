"""Loaders that check a team's existence and the caller's role in it."""

from uuid import UUID

from sqlalchemy import ColumnElement, select

from eighty.accounts.models import User
from eighty.database import db
from eighty.errors import ApiError, NotFoundError
from eighty.teams.models import Membership, Team


def find_and_lock_team(condition: ColumnElement[bool]) -> Team | None:
    """Return the team that meets `condition`, locked until the transaction ends."""
    return db.session.scalar(
        select(Team).where(condition).with_for_update().execution_options(populate_existing=True)
    )


def get_team(team_id: UUID) -> Team:
    return _require_team(db.session.get(Team, team_id))


def lock_team(team_id: UUID) -> Team:
    return _require_team(find_and_lock_team(Team.id == team_id))


def lock_team_as_organiser(team_id: UUID, user: User) -> Team:
    team = lock_team(team_id)
    membership = find_membership(team, user)
    if membership is None or not membership.is_organiser:
        raise ApiError(403, "organiser_required", "Only the team's organisers can change this.")
    return team


def find_membership(team: Team, user: User) -> Membership | None:
    return db.session.get(Membership, (team.id, user.id))


def _require_team(team: Team | None) -> Team:
    if team is None:
        raise NotFoundError("We can't find that team.")
    return team
