from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from eighty.auth.guard import get_current_user, token_auth
from eighty.limiter import get_user_key, limiter
from eighty.teams.access import lock_team, lock_team_as_organiser
from eighty.teams.memberships import join_team, join_team_by_code, leave_team
from eighty.teams.organisers import claim_team, issue_organiser_code, replace_invite_code
from eighty.teams.routes.limits import code_limit_per_address, code_limit_per_user, edit_limit
from eighty.teams.schemas import (
    CodeSubmission,
    NewMembership,
    NewTeam,
    OrganiserCode,
    Team,
    TeamUpdate,
)
from eighty.teams.serializers import build_team
from eighty.teams.teams import create_team, update_team

blueprint = APIBlueprint("teams", __name__)


@blueprint.post("/teams")
@blueprint.auth_required(token_auth)
@limiter.limit("20 per hour", key_func=get_user_key)
@blueprint.input(NewTeam)
@blueprint.output(Team)
@blueprint.doc(responses=[404, 409, 429])
def post_team(json_data: NewTeam) -> Team:
    """Create a team, in an existing or a new club, with the caller as its organiser."""
    user = get_current_user()
    return build_team(create_team(json_data, user), user)


@blueprint.put("/teams/<uuid:team_id>")
@blueprint.auth_required(token_auth)
@edit_limit
@blueprint.input(TeamUpdate)
@blueprint.output(Team)
@blueprint.doc(responses=[403, 429])
def put_team(team_id: UUID, json_data: TeamUpdate) -> Team:
    """Change a team's name and time zone. Organisers only."""
    user = get_current_user()
    team = lock_team_as_organiser(team_id, user)
    update_team(team, json_data)
    return build_team(team, user)


@blueprint.post("/teams/join")
@blueprint.auth_required(token_auth)
@code_limit_per_user
@code_limit_per_address
@blueprint.input(CodeSubmission)
@blueprint.output(Team)
@blueprint.doc(responses=[409, 429])
def post_join_code(json_data: CodeSubmission) -> Team:
    """Join a team with its invite code, or as an organiser with a one-time code."""
    user = get_current_user()
    return build_team(join_team_by_code(json_data.code, user), user)


@blueprint.put("/teams/<uuid:team_id>/membership")
@blueprint.auth_required(token_auth)
@limiter.limit("20 per hour", key_func=get_user_key)
@blueprint.input(NewMembership)
@blueprint.output(Team)
@blueprint.doc(responses=[409, 429])
def put_membership(team_id: UUID, json_data: NewMembership) -> Team:
    """Join a team picked from its club's list."""
    user = get_current_user()
    return build_team(join_team(team_id, json_data.partner_code, user), user)


@blueprint.delete("/teams/<uuid:team_id>/membership")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_membership(team_id: UUID) -> str:
    """Leave a team."""
    leave_team(team_id, get_current_user().id)
    return ""


@blueprint.post("/teams/<uuid:team_id>/claim")
@blueprint.auth_required(token_auth)
@edit_limit
@blueprint.output(Team)
@blueprint.doc(responses=[403, 409, 429])
def post_claim(team_id: UUID) -> Team:
    """Become the organiser of a team that has none. Members only."""
    user = get_current_user()
    team = lock_team(team_id)
    claim_team(team, user)
    return build_team(team, user)


@blueprint.post("/teams/<uuid:team_id>/invite-code")
@blueprint.auth_required(token_auth)
@edit_limit
@blueprint.output(Team)
@blueprint.doc(responses=[403, 429])
def post_invite_code(team_id: UUID) -> Team:
    """Replace the invite code. Organisers only."""
    user = get_current_user()
    team = lock_team_as_organiser(team_id, user)
    replace_invite_code(team)
    return build_team(team, user)


@blueprint.post("/teams/<uuid:team_id>/organiser-code")
@blueprint.auth_required(token_auth)
@edit_limit
@blueprint.output(OrganiserCode)
@blueprint.doc(responses=[403, 429])
def post_organiser_code(team_id: UUID) -> OrganiserCode:
    """Issue a code that makes one player a co-organiser. Organisers only."""
    return issue_organiser_code(lock_team_as_organiser(team_id, get_current_user()))
