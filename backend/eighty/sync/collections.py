"""The per-player collections. Adding one here adds its routes, its version and its export."""

from dataclasses import dataclass

from eighty.sync.records.base import RecordData
from eighty.sync.records.fixtures import Availability, Fixture
from eighty.sync.records.planning import Decision, Season, WeekSummary
from eighty.sync.records.profile import Profile
from eighty.sync.records.readiness import CheckIn
from eighty.sync.records.safety import HeadInjuryEvent, IllnessReport, PainReport
from eighty.sync.records.sessions import ExerciseSwap, OneRm, Session, SetLog


@dataclass(frozen=True)
class Collection:
    name: str
    data_model: type[RecordData]
    requires_approval: bool = False
    # Where set, a record cannot be deleted and only these JSON fields of it can change.
    mutable_fields: tuple[str, ...] | None = None


HEAD_INJURY_EVENTS = Collection("headInjuryEvents", HeadInjuryEvent, mutable_fields=())

COLLECTIONS = (
    Collection("profile", Profile),
    Collection("seasons", Season),
    Collection("extraFixtures", Fixture),
    Collection("availability", Availability),
    Collection("decisions", Decision),
    Collection("weekSummaries", WeekSummary),
    Collection("sessions", Session, requires_approval=True),
    Collection("sets", SetLog, requires_approval=True),
    Collection("oneRms", OneRm, requires_approval=True),
    Collection("exerciseSwaps", ExerciseSwap),
    Collection("checkIns", CheckIn, requires_approval=True),
    HEAD_INJURY_EVENTS,
    Collection("painReports", PainReport, mutable_fields=("assessedAt", "resolvedAt")),
    Collection("illnessReports", IllnessReport, mutable_fields=("assessedAt", "endedAt")),
)
