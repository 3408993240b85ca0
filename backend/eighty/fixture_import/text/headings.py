"""Heading rows, which give the month, season or team of the rows below them."""

import re
from dataclasses import dataclass, replace

from eighty.fixture_import.text.dates import MONTH, parse_month, parse_year, split_date
from eighty.fixture_import.text.names import SQUAD

MONTH_HEADING = re.compile(rf"\W*{MONTH}(?:[ '-]*(?P<year>20\d\d)|-(?P<short>[23]\d))?\W*", re.I)
SEASON = re.compile(r"(?<![\d/-])(?P<start>(?:20)?\d\d) ?[/–-] ?(?P<end>(?:20)?\d\d)(?![\d/-])")
SQUAD_HEADING = re.compile(
    rf"\W*(?P<team>{SQUAD.pattern})( (fixtures|games|results))?[\W\d]*", re.IGNORECASE
)


@dataclass(frozen=True)
class Section:
    team: str | None = None
    month: int | None = None
    # The year of `month`.
    year: int | None = None
    season_start_year: int | None = None


def apply_heading(section: Section, text: str) -> Section | None:
    """Return `section` as changed by the heading `text`, or None if `text` is not a heading."""
    if month := MONTH_HEADING.fullmatch(text):
        year = month["year"] or month["short"]
        return replace(
            section, month=parse_month(month["month"]), year=parse_year(year) if year else None
        )
    start_year = _find_season_start_year(text)
    squad = SQUAD_HEADING.fullmatch(text)
    if squad is None and start_year is None:
        return None
    return Section(
        team=squad["team"] if squad else section.team,
        season_start_year=start_year or section.season_start_year,
    )


def _find_season_start_year(text: str) -> int | None:
    """Return 2026 for a title that holds "2026/27" or "26/27 season", and no date."""
    match = SEASON.search(text)
    if match is None or split_date(SEASON.sub("", text))[0]:
        return None
    start_year = parse_year(match["start"])
    is_season = len(match["start"]) == 4 or re.search("season|fixtures", text, re.IGNORECASE)
    is_consecutive = parse_year(match["end"]) == start_year + 1
    return start_year if is_season and is_consecutive and start_year >= 2020 else None
