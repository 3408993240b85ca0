"""What the readers produce."""

from dataclasses import dataclass, field

from eighty.fixture_import.text.headings import Section
from eighty.fixture_import.text.titles import Title


@dataclass(frozen=True)
class Row:
    """A row that is not empty. `number` counts from 1, as a spreadsheet does."""

    number: int
    cells: list[str]
    sheet: str | None = None


@dataclass(frozen=True)
class Entry:
    """One possible game. Its date and time are still text, since they depend on the whole file."""

    row: Row
    title: Title
    date_text: str
    time_text: str = ""
    zone_text: str = ""
    location: str = ""
    description: str = ""
    # The team of the entry's column, row or section, where the file gives one.
    team: str | None = None
    section: Section = field(default_factory=Section)
    # True where the title may be about anything, as that of a calendar's event is.
    is_event: bool = False
    is_repeating: bool = False
