"""The web pages behind shared links. Each opens the app, and shows the code for a new install."""

from apiflask import APIBlueprint
from flask import render_template

from eighty.errors import NotFoundError
from eighty.teams.codes import INVITE_CODE_LENGTH, ORGANISER_CODE_LENGTH, normalize_code
from eighty.teams.partners import find_partner_club
from eighty.teams.routes.limits import code_limit_per_address

blueprint = APIBlueprint("team_pages", __name__, enable_openapi=False)


@blueprint.get("/join/<code_text>")
def show_invite_page(code_text: str) -> str:
    # The code is not looked up: a public page must not tell a guesser which codes exist.
    code = normalize_code(code_text)
    if len(code) not in (INVITE_CODE_LENGTH, ORGANISER_CODE_LENGTH):
        raise NotFoundError
    return render_template("pages/teams/invite.html", code=code, app_url=f"eighty://join/{code}")


@blueprint.get("/club/<code_text>")
@code_limit_per_address
def show_club_page(code_text: str) -> str:
    club = find_partner_club(code_text)
    if club is None:
        raise NotFoundError
    code = club.partner_code
    return render_template(
        "pages/teams/club.html", club=club, code=code, app_url=f"eighty://club/{code}"
    )
