from typing import Annotated, Literal

from pydantic import Field

from eighty.schemas import CalendarDate, Instant
from eighty.sync.records.base import RecordData

Rating = Annotated[int, Field(ge=1, le=5)]
JumpHeight = Annotated[float, Field(ge=0, le=200)]
ReadinessSignal = Literal["sleep", "soreness", "energy", "mood", "jump"]


class CheckIn(RecordData):
    """The id is `date`. Ratings run from 1 (worst) to 5 (best)."""

    date: CalendarDate
    jumps_cm: list[JumpHeight] = Field(max_length=3)
    sleep: Rating
    soreness: Rating
    energy: Rating
    mood: Rating
    score: float | None = Field(ge=-100, le=100, description="Null while the baseline is building.")
    colour: Literal["green", "amber", "red"]
    low_signals: list[ReadinessSignal] = Field(
        max_length=5, description="Signals below the player's normal, lowest first."
    )
    overridden: bool
    recorded_at: Instant
