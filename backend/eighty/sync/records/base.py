"""Field types shared by the records. Bounds keep a record small; coaching rules are the app's."""

from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from eighty.schemas import RequestModel, reject_control_characters

Key = Annotated[str, Field(pattern=r"^[A-Za-z0-9_.:-]+$", max_length=120)]
Text = Annotated[str, Field(max_length=240), AfterValidator(reject_control_characters)]
Keys = Annotated[list[Key], Field(max_length=100)]
Kilograms = Annotated[float, Field(ge=0, le=1000)]

TrainingLocation = Literal["gym", "home"]
SessionMinutes = Literal[45, 60, 75]
SessionType = Literal["strength", "power", "conditioning", "recovery", "speed", "prehab"]


class RecordData(RequestModel):
    """The `data` of a sync record. It is stored as sent, so a field's default is never applied."""

    id: Key
