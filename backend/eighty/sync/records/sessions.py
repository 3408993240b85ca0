from typing import Annotated, Literal

from pydantic import Field

from eighty.schemas import CalendarDate, Instant, RequestModel
from eighty.sync.records.base import Key, Kilograms, RecordData, SessionType, Text, TrainingLocation

SessionTemplate = Literal[
    "strengthA",
    "strengthB",
    "lightCombined",
    "maintenance",
    "power",
    "powerPrimer",
    "speed",
    "conditioning",
    "recovery",
    "prehab",
]
ProtectedCategory = Literal["neck", "shoulder", "scrum", "hamstring", "trunk", "calf", "speed"]
Reps = Annotated[int, Field(ge=0, le=1000)]
Seconds = Annotated[float, Field(ge=0, le=86_400)]
Metres = Annotated[float, Field(ge=0, le=100_000)]
Rpe = Annotated[float, Field(ge=1, le=10)]


class Reason(RequestModel):
    """Why the plan is as it is. `code` names a sentence and `ruleId` a coaching rule."""

    code: Key
    rule_id: Key
    values: dict[Text, Text | float] = Field(max_length=20)
    override_key: Text | None = Field(
        description="What an override adds to `Decision.overrides`; null if none is allowed."
    )


class ExerciseSlot(RequestModel):
    id: Text = Field(description="Unique within its session.")
    exercise_id: Key
    block: Literal["main", "accessory", "position", "protected", "conditioning", "mobility"]
    group_id: Text | None = Field(
        description="Consecutive slots with the same value form a superset or circuit."
    )
    protected_category: ProtectedCategory | None
    target_sets: int = Field(ge=0, le=100)
    target_reps: Reps | None
    target_seconds: Seconds | None
    target_metres: Metres | None
    target_kg: Kilograms | None = Field(
        description="Null for unloaded work, and for a lift whose load is not known yet."
    )
    percent_one_rm: float | None = Field(
        ge=0, le=100, description="Seeds the first load in this rep scheme."
    )
    rpe_cap: Rpe | None
    rest_seconds: Seconds
    reasons: list[Reason] = Field(max_length=20)


class Session(RecordData):
    """A session that the player started. `date` never changes."""

    plan_key: Key = Field(description="The key of the planned session it came from.")
    date: CalendarDate
    type: SessionType
    template: SessionTemplate
    equipment: TrainingLocation
    minutes: float = Field(ge=0, le=1440)
    slots: list[ExerciseSlot] = Field(max_length=60)
    started_at: Instant
    finished_at: Instant | None


class SetLog(RecordData):
    """`date` is its session's date."""

    session_id: Key
    slot_id: Text
    exercise_id: Key
    date: CalendarDate
    set_number: int = Field(ge=0, le=100)
    skipped: bool
    kg: Kilograms | None
    reps: Reps | None
    seconds: Seconds | None
    metres: Metres | None
    rpe: Rpe | None = Field(description="Null only when skipped.")
    logged_at: Instant


class OneRm(RecordData):
    """A one-rep max that the player entered."""

    exercise_id: Key
    kg: Kilograms
    source: Literal["estimated", "tested"]
    recorded_at: Instant


class ExerciseSwap(RecordData):
    """The id is the replaced exercise's id."""

    replacement_id: Key
