"""Seeds a club with two teams and a partner club, with fixtures dated from today."""

from collections.abc import Mapping
from datetime import date, timedelta
from uuid import uuid4

from eighty.accounts.models import User
from eighty.sync.records.fixtures import FixtureInput
from eighty.teams.changes import commit_team_change
from eighty.teams.clubs import get_or_create_club, insert_new_clubs, list_club_teams
from eighty.teams.fixtures import write_fixture
from eighty.teams.memberships import add_member
from eighty.teams.models import Club, Team, TeamFixture
from eighty.teams.schemas import NewClub, TeamUpdate
from eighty.teams.teams import add_team

FIRST_TEAM_INVITE_CODE = "K7M4PX"
VETERANS_INVITE_CODE = "R3TW9D"
PARTNER_CODE = "HAR4CE79"

OPPONENTS = ("Holt", "Ipswich", "Shelford", "Braintree", "Harlow", "Wymondham", "Sudbury", "Ely")
# Weeks are counted from the coming Saturday.
BYE_WEEKS = {-3, 2, 9, 14}
BIG_GAME_WEEKS = {1, 12}
POSTPONED_WEEK = 4


def seed_teams(today: date, members: Mapping[str, User]) -> None:
    """`prop` organises the 1st XV and `centre` the Vets. Other members play for the 1st XV."""
    club = get_or_create_club(NewClub(name="Riverside RFC", town="Norwich", country="england"))
    if list_club_teams(club):
        return
    saturday = today + timedelta(days=(5 - today.weekday()) % 7)

    first_team = add_seeded_team(club, "1st XV", saturday, range(-8, 18))
    first_team.invite_code = FIRST_TEAM_INVITE_CODE
    veterans = add_seeded_team(club, "Vets", saturday, range(-8, 18, 2))
    veterans.invite_code = VETERANS_INVITE_CODE
    for key, user in members.items():
        membership = add_member(veterans if key == "centre" else first_team, user)
        membership.is_organiser = key in ("prop", "centre")

    partner = get_or_create_club(NewClub(name="Harbourside RFC", town="Bristol", country="england"))
    partner.partner_code = PARTNER_CODE
    partner_team = add_seeded_team(partner, "1st XV", saturday, range(-8, 18))

    insert_new_clubs(
        [NewClub(name=f"{name} RFC", town=name, country="england") for name in OPPONENTS]
    )
    for team in (first_team, veterans, partner_team):
        commit_team_change(team)


def add_seeded_team(club: Club, name: str, saturday: date, weeks: range) -> Team:
    team = add_team(club, uuid4(), TeamUpdate(name=name, time_zone="Europe/London"))
    for index, week in enumerate(week for week in weeks if week not in BYE_WEEKS):
        values = FixtureInput(
            date=saturday + timedelta(weeks=week),
            kickoff_time="15:00" if index % 3 else "14:15",
            opponent=OPPONENTS[index % len(OPPONENTS)],
            home=index % 2 == 0,
            importance="big" if week in BIG_GAME_WEEKS else "normal",
            status="postponed" if week == POSTPONED_WEEK else "scheduled",
        )
        write_fixture(team, TeamFixture(team_id=team.id, id=uuid4()), values)
    return team
