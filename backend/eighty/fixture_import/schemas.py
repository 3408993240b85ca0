from typing import Literal, Self

from apiflask.fields import UploadFile
from pydantic import Field, model_validator

from eighty.fixture_import.errors import MAX_ROW_COUNT, RowErrorCause
from eighty.fixture_import.games import Doubt
from eighty.fixture_import.schedule import DateOrder
from eighty.schemas import CalendarDate, QueryModel, RequestModel, ResponseModel, Uuid, Version
from eighty.sync.records.fixtures import Fixture, FixtureInput

MAX_SHIFT_MINUTES = 12 * 60

ChangeKind = Literal["added", "changed", "removed", "unchanged"]


class ImportForm(QueryModel):
    file: UploadFile | None = Field(None, description="A CSV, XLSX or ICS file of at most 2 MB.")
    text: str = Field("", description="Pasted rows. Read if there is no file.")
    team_name: str | None = Field(None, description="One of the preview's `teams`.")
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    shift_minutes: int = Field(0, ge=-MAX_SHIFT_MINUTES, le=MAX_SHIFT_MINUTES)
    is_month_first: bool | None = Field(None, description="By default true only in the USA.")


class ImportTeam(ResponseModel):
    name: str
    game_count: int


class ImportChange(ResponseModel):
    # Identifies the same row in another preview of the same file.
    key: str
    kind: ChangeKind
    # The fixture after the change, or the one to remove.
    fixture: Fixture
    # The stored fixture, where `kind` is "changed".
    previous: Fixture | None = None
    is_ticked: bool
    doubt: Doubt | None = None
    is_venue_guessed: bool = False


class ImportRowError(ResponseModel):
    row_number: int
    sheet: str | None
    cause: RowErrorCause
    text: str


class ImportPreview(ResponseModel):
    # The version of the fixture list with which the file was compared.
    list_version: int
    teams: list[ImportTeam]
    # Null while `teams` has entries means that the organiser must choose one.
    team_name: str | None
    changes: list[ImportChange]
    row_errors: list[ImportRowError]
    outside_season_count: int
    suggested_shift_minutes: int | None
    # Null unless the file's dates would fit either order.
    assumed_date_order: DateOrder | None


class ImportedFixture(FixtureInput):
    id: Uuid


class ImportConfirmation(RequestModel):
    list_version: Version
    fixtures: list[ImportedFixture] = Field(max_length=MAX_ROW_COUNT)
    removed_ids: list[Uuid] = Field(max_length=MAX_ROW_COUNT)

    @model_validator(mode="after")
    def require_unique_ids(self) -> Self:
        ids = [fixture.id for fixture in self.fixtures] + self.removed_ids
        if len(set(ids)) < len(ids):
            raise ValueError("Each fixture id may appear once.")
        return self
