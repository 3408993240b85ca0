"""The club directory."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert

from eighty.accounts.models import Country
from eighty.database import db
from eighty.errors import FieldError, NotFoundError
from eighty.teams.changes import commit_team_change
from eighty.teams.models import Club, Team
from eighty.teams.names import create_natural_key
from eighty.teams.schemas import NewClub

# One union covers the whole island, so its players share one directory.
IRISH_UNION_COUNTRIES = ("ireland", "northernIreland")


def list_clubs(country: Country) -> Sequence[Club]:
    countries = IRISH_UNION_COUNTRIES if country in IRISH_UNION_COUNTRIES else (country,)
    return db.session.scalars(
        select(Club).where(Club.country.in_(countries)).order_by(Club.name, Club.town)
    ).all()


def get_club(club_id: UUID) -> Club:
    club = db.session.get(Club, club_id)
    if club is None:
        raise NotFoundError("We can't find that club.")
    return club


def insert_new_clubs(clubs: Sequence[NewClub]) -> int:
    """Insert those of `clubs` that do not exist yet, and return their count. No commit."""
    if not clubs:
        return 0
    rows = [{**club.model_dump(), "natural_key": _create_club_key(club)} for club in clubs]
    statement = insert(Club).on_conflict_do_nothing().returning(Club.id)
    return len(db.session.scalars(statement, rows).all())


def get_or_create_club(values: NewClub) -> Club:
    """Return the club with this name, town and country, inserting it if absent. No commit."""
    insert_new_clubs([values])
    return db.session.scalars(_select_matching_club(values)).one()


def update_club(club: Club, values: NewClub) -> None:
    if db.session.scalar(_select_matching_club(values)) not in (None, club):
        raise FieldError("name", "Another club has this name and town.")
    club.name = values.name
    club.town = values.town
    club.country = values.country
    club.natural_key = _create_club_key(values)
    db.session.commit()
    # Members hold a copy of the club's name, which a new team version refreshes.
    for team in list_club_teams(club):
        db.session.refresh(team, with_for_update=True)
        commit_team_change(team)


def list_club_teams(club: Club) -> Sequence[Team]:
    return db.session.scalars(select(Team).where(Team.club_id == club.id).order_by(Team.name)).all()


def _create_club_key(values: NewClub) -> str:
    return f"{create_natural_key(values.name)}|{create_natural_key(values.town or '')}"


def _select_matching_club(values: NewClub) -> Select[Club]:
    return select(Club).filter_by(country=values.country, natural_key=_create_club_key(values))
