from typing import Literal

from eighty.schemas import CalendarDate, Name, RequestModel, TimeOfDay
from eighty.sync.records.base import RecordData

FixtureImportance = Literal["normal", "big"]
FixtureStatus = Literal["scheduled", "postponed", "cancelled"]


class FixtureInput(RequestModel):
    date: CalendarDate
    kickoff_time: TimeOfDay | None
    opponent: Name
    home: bool
    importance: FixtureImportance
    status: FixtureStatus


class Fixture(FixtureInput, RecordData):
    """A team's fixture, or a player's extra game."""


class Availability(RecordData):
    """The id is the fixture's id. `importance` replaces the fixture's for this player."""

    status: Literal["playing", "missing"]
    importance: FixtureImportance | None
