from uuid import UUID

from apiflask import APIBlueprint

from eighty.auth.guard import get_current_user, token_auth
from eighty.entitlements.service import can_receive_club_month
from eighty.errors import FieldError
from eighty.teams.clubs import get_club, list_clubs
from eighty.teams.partners import find_partner_club
from eighty.teams.routes.limits import code_limit_per_address, code_limit_per_user
from eighty.teams.schemas import (
    ClubDetail,
    ClubList,
    ClubQuery,
    ClubSummary,
    CodeSubmission,
    PartnerOffer,
)
from eighty.teams.serializers import build_club_detail

blueprint = APIBlueprint("clubs", __name__)


@blueprint.get("/clubs")
@blueprint.auth_required(token_auth)
@blueprint.input(ClubQuery, location="query")
@blueprint.output(ClubList)
def get_club_list(query_data: ClubQuery) -> ClubList:
    """List every club of a country. The app searches the list itself."""
    clubs = list_clubs(query_data.country)
    return ClubList(clubs=[ClubSummary.model_validate(club) for club in clubs])


@blueprint.get("/clubs/<uuid:club_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(ClubDetail)
def get_club_detail(club_id: UUID) -> ClubDetail:
    """Read a club and its teams."""
    return build_club_detail(get_club(club_id))


@blueprint.post("/clubs/partner-offer")
@blueprint.auth_required(token_auth)
@code_limit_per_user
@code_limit_per_address
@blueprint.input(CodeSubmission)
@blueprint.output(PartnerOffer)
@blueprint.doc(responses=[429])
def get_partner_offer(json_data: CodeSubmission) -> PartnerOffer:
    """Read the club behind a partner code. The free month starts on joining one of its teams."""
    club = find_partner_club(json_data.code)
    if club is None:
        raise FieldError("code", "No club has that code. Check it, or search for your club.")
    return PartnerOffer(
        club=ClubSummary.model_validate(club),
        includes_free_month=can_receive_club_month(get_current_user()),
    )
