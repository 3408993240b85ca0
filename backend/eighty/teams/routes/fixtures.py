from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from eighty.auth.guard import get_current_user, token_auth
from eighty.sync.records.fixtures import Fixture, FixtureInput
from eighty.sync.schemas import PageQuery
from eighty.teams.access import get_team, lock_team_as_organiser
from eighty.teams.fixtures import delete_fixture, list_fixture_changes, save_fixture
from eighty.teams.routes.limits import edit_limit
from eighty.teams.schemas import TeamFixturePage
from eighty.teams.serializers import build_fixture, build_fixture_page

blueprint = APIBlueprint("team_fixtures", __name__, url_prefix="/teams/<uuid:team_id>/fixtures")


@blueprint.get("")
@blueprint.auth_required(token_auth)
@blueprint.input(PageQuery, location="query")
@blueprint.output(TeamFixturePage)
def get_fixture_page(team_id: UUID, query_data: PageQuery) -> TeamFixturePage:
    """Read a page of the fixtures that changed after the cursor `since`."""
    team = get_team(team_id)
    changes = list_fixture_changes(team, query_data.since)
    return build_fixture_page(team, changes, get_current_user())


@blueprint.put("/<uuid:fixture_id>")
@blueprint.auth_required(token_auth)
@edit_limit
@blueprint.input(FixtureInput)
@blueprint.output(Fixture)
@blueprint.doc(responses=[403, 409, 429])
def put_fixture(team_id: UUID, fixture_id: UUID, json_data: FixtureInput) -> Fixture:
    """Create or replace a fixture, under an id that the client chooses. Organisers only."""
    team = lock_team_as_organiser(team_id, get_current_user())
    return build_fixture(save_fixture(team, fixture_id, json_data))


@blueprint.delete("/<uuid:fixture_id>")
@blueprint.auth_required(token_auth)
@edit_limit
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(responses=[403, 429])
def delete_team_fixture(team_id: UUID, fixture_id: UUID) -> str:
    """Delete a fixture. Organisers only."""
    delete_fixture(lock_team_as_organiser(team_id, get_current_user()), fixture_id)
    return ""
