from datetime import datetime
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from eighty.accounts.models import Country
from eighty.schemas import (
    Name,
    QueryModel,
    RequestModel,
    ResponseModel,
    Uuid,
)
from eighty.sync.records.fixtures import Fixture

# `available_timezones` scans the file system on every call.
get_time_zone_names = cache(available_timezones)


def require_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("Enter a time zone, like Europe/London.")
    return name


TimeZone = Annotated[str, AfterValidator(require_time_zone)]
CodeText = Annotated[str, Field(max_length=40)]


class ClubQuery(QueryModel):
    country: Country


class NewClub(RequestModel):
    name: Name
    town: Name | None
    country: Country


class ClubSummary(ResponseModel):
    id: UUID
    name: str
    town: str | None


class ClubList(ResponseModel):
    clubs: list[ClubSummary]


class TeamSummary(ResponseModel):
    """A team as any signed-in player sees it."""

    id: UUID
    name: str
    member_count: int
    upcoming_fixture_count: int


class ClubDetail(ClubSummary):
    teams: list[TeamSummary]


class PartnerOffer(ResponseModel):
    club: ClubSummary
    # False for a minor, and for an adult who has already had the month.
    includes_free_month: bool


class Team(ResponseModel):
    """A team as one of its members sees it."""

    id: UUID
    name: str
    club_id: UUID
    club_name: str
    time_zone: str
    invite_code: str
    is_organiser: bool
    has_organiser: bool
    member_count: int


class TeamUpdate(RequestModel):
    name: Name
    time_zone: TimeZone


class NewTeam(TeamUpdate):
    """The client chooses `id`, so that a retry creates no second team."""

    id: Uuid
    # An existing club's id, or a new club.
    club: Uuid | NewClub
    partner_code: CodeText | None = None


class CodeSubmission(RequestModel):
    code: CodeText


class NewMembership(RequestModel):
    partner_code: CodeText | None = None


class OrganiserCode(ResponseModel):
    code: str
    expires_at: datetime


class TeamFixtureRecord(ResponseModel):
    """Null `data` is a tombstone."""

    id: UUID
    data: Fixture | None


class TeamFixturePage(ResponseModel):
    """`team` is null unless the caller is a member, since it holds the invite code."""

    team: Team | None
    records: list[TeamFixtureRecord]
    cursor: int
    has_more: bool
