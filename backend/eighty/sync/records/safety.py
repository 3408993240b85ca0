from typing import Literal

from pydantic import Field

from eighty.accounts.models import Country
from eighty.schemas import CalendarDate, Instant
from eighty.sync.records.base import Key, Keys, RecordData

BodyArea = Literal[
    "neck",
    "shoulder",
    "arm",
    "wrist",
    "chest",
    "upperBack",
    "lowerBack",
    "trunk",
    "hip",
    "groin",
    "quadriceps",
    "hamstring",
    "knee",
    "calf",
    "ankle",
]


class HeadInjuryEvent(RecordData):
    """Append-only: an event is never changed or deleted."""

    case_id: Key
    kind: Literal["opened", "clearCheck", "symptoms", "advanced", "doctorCleared", "ruledOut"]
    date: CalendarDate = Field(description="The player's local day of `recordedAt`.")
    recorded_at: Instant
    injury_date: CalendarDate | None = Field(description="Set on `opened`.")
    country: Country | None = Field(description="Set on `opened`: whose timeline the case follows.")
    stage: int | None = Field(ge=1, le=6, description="Set on `advanced`: the stage entered.")
    symptoms: Keys
    known_symptom_event_ids: list[Key] = Field(
        max_length=1000,
        description="Set on `doctorCleared` and `ruledOut`: the symptom events the phone held.",
    )


class PainReport(RecordData):
    area: BodyArea
    score: int = Field(ge=0, le=10)
    red_flags: Keys
    reported_at: Instant
    replaced_report_ids: Keys = Field(description="Earlier reports that this follow-up replaces.")
    assessed_at: Instant | None
    resolved_at: Instant | None


class IllnessReport(RecordData):
    symptoms: Keys
    reported_at: Instant
    assessed_at: Instant | None
    ended_at: Instant | None
