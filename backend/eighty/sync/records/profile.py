from typing import Literal

from eighty.sync.records.base import RecordData, SessionMinutes, TrainingLocation


class Profile(RecordData):
    """The id is always `profile`."""

    position_group: Literal["frontRow", "secondRow", "backRow", "halfBacks", "centres", "backThree"]
    lineout_role: Literal["jumper", "lifter", "both", "neither", "notApplicable"]
    over35: bool
    equipment: TrainingLocation
    session_minutes: SessionMinutes
    one_rm_mode: Literal["estimated", "tested"]
