from typing import Annotated

from pydantic import Field

from eighty.schemas import CalendarDate, RequestModel, TimeOfDay
from eighty.sync.records.base import (
    Key,
    RecordData,
    SessionMinutes,
    SessionType,
    Text,
    TrainingLocation,
)
from eighty.sync.records.sessions import Reason

Weekday = Annotated[int, Field(ge=0, le=6, description="0 is Monday.")]


class DateRange(RequestModel):
    start: CalendarDate
    end: CalendarDate


class TrainingNight(RequestModel):
    weekday: Weekday
    time: TimeOfDay


class Season(RecordData):
    preseason_start: CalendarDate
    season_start: CalendarDate
    season_end: CalendarDate
    breaks: list[DateRange] = Field(max_length=52)
    training_nights: list[TrainingNight] = Field(max_length=14)
    unavailable_weekdays: list[Weekday] = Field(max_length=7)


class Decision(RecordData):
    """The id is a planned session's key, `weekStart:type:index`.

    Overrides that apply to the whole week have the id `weekStart:week:0`.
    """

    week_start: CalendarDate
    moved_to: CalendarDate | None
    skipped: bool
    use_recovery: bool
    equipment: TrainingLocation | None
    minutes: SessionMinutes | None
    overrides: list[Text] = Field(max_length=200)


class SessionSummary(RequestModel):
    key: Key
    type: SessionType
    date: CalendarDate


class WeekSummary(RecordData):
    """The id is `weekStart`."""

    week_start: CalendarDate
    sessions: list[SessionSummary] = Field(max_length=21)
    match_dates: list[CalendarDate] = Field(
        max_length=100, description="From 4 days before the week to 3 days after it."
    )
    changes: list[Reason] = Field(max_length=30, description="What moved and why, until dismissed.")
