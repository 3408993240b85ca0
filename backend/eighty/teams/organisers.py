"""The organiser role, and the codes that organisers control."""

from datetime import timedelta

from eighty.accounts.models import User
from eighty.errors import ApiError
from eighty.services import get_now
from eighty.teams.access import find_membership
from eighty.teams.changes import commit_team_change
from eighty.teams.codes import INVITE_CODE_LENGTH, ORGANISER_CODE_LENGTH, generate_unused_code
from eighty.teams.memberships import has_organiser
from eighty.teams.models import Team
from eighty.teams.schemas import OrganiserCode

ORGANISER_CODE_LIFETIME = timedelta(days=7)


def claim_team(team: Team, user: User) -> None:
    """Make the member `user` the organiser of the locked `team`, if it has none."""
    membership = find_membership(team, user)
    if membership is None:
        raise ApiError(403, "membership_required", "Join the team first.")
    if not membership.is_organiser and has_organiser(team):
        raise ApiError(409, "team_has_organiser", "This team already has an organiser.")
    membership.is_organiser = True
    commit_team_change(team)


def issue_organiser_code(team: Team) -> OrganiserCode:
    """Return a new one-time code. Any earlier code of `team` stops working."""
    code = generate_unused_code(Team.organiser_code, ORGANISER_CODE_LENGTH)
    expires_at = get_now() + ORGANISER_CODE_LIFETIME
    team.organiser_code = code
    team.organiser_code_expires_at = expires_at
    commit_team_change(team)
    return OrganiserCode(code=code, expires_at=expires_at)


def replace_invite_code(team: Team) -> None:
    team.invite_code = generate_unused_code(Team.invite_code, INVITE_CODE_LENGTH)
    commit_team_change(team)
