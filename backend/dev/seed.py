"""Seeds the test logins, with every date counted from today."""

from datetime import date, timedelta
from typing import Any
from uuid import uuid4

from sqlalchemy import select

from dev import logins
from dev.players import PlayerOptions, calculate_date_of_birth, create_player
from dev.seed_check_ins import seed_check_ins
from dev.seed_records import Json, format_instant, store_records
from dev.seed_teams import seed_teams
from dev.seed_training import seed_training
from eighty.accounts.models import User
from eighty.accounts.service import find_user
from eighty.database import db
from eighty.parents.service import request_approval
from eighty.services import get_now
from eighty.teams.models import Membership, TeamFixture

DEFAULT_PROFILE = {
    "id": "profile",
    "lineoutRole": "notApplicable",
    "over35": False,
    "equipment": "gym",
    "sessionMinutes": 60,
    "oneRmMode": "estimated",
}


def seed_database() -> None:
    """Do nothing if a test login exists, so that a restart keeps what was done in the app."""
    if any(find_user(login.email) for login in logins.LOGINS):
        return

    today = get_now().date()
    create_player(
        PlayerOptions(
            email=logins.NEW_PLAYER.email, first_name=None, date_of_birth=None, country=None
        )
    )
    players = {
        "prop": add_player(logins.PROP, "Tom", 27, entitlement="active"),
        "centre": add_player(logins.CENTRE, "Rhian", 38, entitlement="active"),
        "minor": add_player(logins.MINOR, "Alex", 14),
        "expired": add_player(logins.EXPIRED, "Kit", 31, entitlement="expired"),
        "injured": add_player(logins.INJURED, "Jo", 23, entitlement="active"),
    }
    profiles: dict[str, Json] = {
        "prop": {"positionGroup": "frontRow", "lineoutRole": "lifter"},
        "centre": {"positionGroup": "centres", "over35": True, "equipment": "home"},
        "minor": {"positionGroup": "halfBacks", "sessionMinutes": 45},
        "expired": {"positionGroup": "backThree"},
        "injured": {"positionGroup": "backRow", "lineoutRole": "jumper"},
    }
    for key, user in players.items():
        store_records(user, "profile", [DEFAULT_PROFILE | profiles[key]])
        store_records(user, "seasons", [build_season(today)])
    seed_teams(today, players)

    match_dates = list_match_dates(players["prop"])
    seed_training(players["prop"], today, match_dates)
    seed_check_ins(players["prop"], today, match_dates)
    request_approval(players["minor"], "parent@example.com")
    store_records(players["injured"], "headInjuryEvents", build_head_injury_case(today))


def add_player(login: logins.Login, first_name: str, age: int, **options: Any) -> User:
    return create_player(
        PlayerOptions(
            email=login.email,
            first_name=first_name,
            date_of_birth=calculate_date_of_birth(age),
            **options,
        )
    )


def build_season(today: date) -> Json:
    """A season around the seeded fixtures, which run from 8 weeks ago to 17 weeks ahead."""
    saturday = today + timedelta(days=(5 - today.weekday()) % 7)
    break_start = saturday + timedelta(weeks=8, days=2)
    return {
        "id": str(uuid4()),
        "preseasonStart": str(saturday - timedelta(weeks=15, days=5)),
        "seasonStart": str(saturday - timedelta(weeks=8)),
        "seasonEnd": str(saturday + timedelta(weeks=17)),
        "breaks": [{"start": str(break_start), "end": str(break_start + timedelta(days=6))}],
        "trainingNights": [{"weekday": 1, "time": "19:00"}, {"weekday": 3, "time": "19:00"}],
        "unavailableWeekdays": [],
    }


def list_match_dates(user: User) -> list[date]:
    return list(
        db.session.scalars(
            select(TeamFixture.date)
            .join(Membership, Membership.team_id == TeamFixture.team_id)
            .where(Membership.user_id == user.id, TeamFixture.status == "scheduled")
            .order_by(TeamFixture.date)
        )
    )


def build_head_injury_case(today: date) -> list[Json]:
    """A case opened four days ago that has reached stage 2."""
    case_id = str(uuid4())
    injury_date = today - timedelta(days=4)

    def build_event(kind: str, day_number: int, hour: int, **fields: object) -> Json:
        day = injury_date + timedelta(days=day_number)
        return {
            "id": str(uuid4()),
            "caseId": case_id,
            "kind": kind,
            "date": str(day),
            "recordedAt": format_instant(day, hour),
            "injuryDate": None,
            "country": None,
            "stage": None,
            "symptoms": [],
            "knownSymptomEventIds": [],
        } | fields

    return [
        build_event("opened", 0, 16, injuryDate=str(injury_date), country="england"),
        build_event("symptoms", 1, 8, symptoms=["headache", "fatigue"]),
        build_event("clearCheck", 2, 9),
        build_event("advanced", 2, 10, stage=2),
        build_event("clearCheck", 3, 8),
    ]
