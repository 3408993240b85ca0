"""Joining and leaving teams."""

from uuid import UUID

from sqlalchemy import exists, func, select

from eighty.accounts.locking import lock_user
from eighty.accounts.models import User
from eighty.database import db
from eighty.errors import ApiError, FieldError
from eighty.realtime import notify_users
from eighty.services import get_now
from eighty.teams.access import find_and_lock_team, find_membership, lock_team
from eighty.teams.changes import commit_team_change, get_team_versions
from eighty.teams.codes import ORGANISER_CODE_LENGTH, normalize_code
from eighty.teams.models import Membership, Team
from eighty.teams.partners import apply_partner_code

MAX_TEAMS_PER_PLAYER = 10


def add_member(team: Team, user: User) -> Membership:
    """Return the membership of `user` in `team`, both locked, creating it if absent. No commit."""
    membership = find_membership(team, user)
    if membership is not None:
        return membership
    if len(get_team_versions(user.id)) >= MAX_TEAMS_PER_PLAYER:
        raise ApiError(
            409, "too_many_teams", f"You can be in up to {MAX_TEAMS_PER_PLAYER} teams at a time."
        )
    membership = Membership(team_id=team.id, user_id=user.id)
    db.session.add(membership)
    return membership


def join_team(team_id: UUID, partner_code: str | None, user: User) -> Team:
    lock_user(user)
    team = lock_team(team_id)
    add_member(team, user)
    apply_partner_code(team.club, partner_code, user)
    commit_team_change(team)
    return team


def join_team_by_code(code_text: str, user: User) -> Team:
    """Join the team with this invite code, or become an organiser with its one-time code."""
    lock_user(user)
    code = normalize_code(code_text)
    if len(code) == ORGANISER_CODE_LENGTH:
        return _redeem_organiser_code(code, user)
    team = find_and_lock_team(Team.invite_code == code)
    if team is None:
        raise FieldError("code", "No team has that code. Check it, or ask for a new one.")
    add_member(team, user)
    commit_team_change(team)
    return team


def _redeem_organiser_code(code: str, user: User) -> Team:
    team = find_and_lock_team(
        (Team.organiser_code == code) & (Team.organiser_code_expires_at > get_now())
    )
    if team is None:
        raise FieldError("code", "That code has been used or has run out. Ask for a new one.")
    membership = add_member(team, user)
    # An organiser who opens their own link must not use up the code.
    if not membership.is_organiser:
        membership.is_organiser = True
        team.organiser_code = None
    commit_team_change(team)
    return team


def leave_team(team_id: UUID, user_id: UUID) -> None:
    """Remove `user_id` from the team. Does nothing for a non-member, so a retry succeeds."""
    team = lock_team(team_id)
    membership = db.session.get(Membership, (team_id, user_id))
    if membership is None:
        return
    if membership.is_organiser:
        # The code was issued on an organiser's authority, which ends here.
        team.organiser_code = None
    db.session.delete(membership)
    commit_team_change(team)
    notify_users([user_id])


def leave_all_teams(user_id: UUID) -> None:
    """Leave each team of `user_id`, committing after each one."""
    for team_id in get_team_versions(user_id):
        leave_team(team_id, user_id)


def count_members(team: Team) -> int:
    return db.session.execute(
        select(func.count()).where(Membership.team_id == team.id)
    ).scalar_one()


def has_organiser(team: Team) -> bool:
    query = select(exists().where(Membership.team_id == team.id, Membership.is_organiser))
    return db.session.execute(query).scalar_one()
