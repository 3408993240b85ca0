"""Gives an entry its date and kick-off, by conventions that are decided once for the whole file."""

from collections import Counter
from contextlib import suppress
from dataclasses import replace
from datetime import date, datetime, time, timedelta
from typing import Literal

from eighty.fixture_import.entries import Entry
from eighty.fixture_import.errors import FileError, RowError
from eighty.fixture_import.options import ImportOptions
from eighty.fixture_import.text.dates import YEARS, DateParts, build_date, parse_date
from eighty.fixture_import.text.times import find_time, parse_time, parse_zone

# From this month on, a date belongs to the season that ends in the next year.
FIRST_MONTH_OF_SEASON = 6
HALF_SEASON = timedelta(days=150)

DateOrder = Literal["day_first", "month_first"]


class Schedule:
    """Reads the dates and kick-offs of the entries of one file."""

    def __init__(self, entries: list[Entry], options: ImportOptions) -> None:
        self._options = options
        self._parsed_dates: dict[str, tuple[DateParts, str]] = {}
        for date_text in dict.fromkeys(entry.date_text for entry in entries):
            with suppress(RowError):
                self._parsed_dates[date_text] = self._parse_date(date_text)
        self._check_date_order(entries)
        self._midseason = self._find_midseason(entries)

    def read_start(self, entry: Entry) -> tuple[date, time | None]:
        """Return the date and kick-off of `entry` in the team's time zone, after any shift."""
        text = entry.date_text
        parts, remainder = self._parsed_dates.get(text) or self._parse_date(text)
        section = entry.section
        if parts.year is None and section.month and parts.month in (None, section.month):
            parts = replace(parts, month=section.month, year=section.year)
        start_year = section.season_start_year
        day = build_date(parts, date(start_year + 1, 1, 1) if start_year else self._midseason)

        kickoff = parse_time(entry.time_text) or find_time(remainder)
        # Exports write midnight for a time that is not known.
        if kickoff is None or (kickoff.tzinfo is None and kickoff == time.min):
            return day, None
        team_zone = self._options.time_zone
        zone = kickoff.tzinfo or parse_zone(entry.zone_text) or team_zone
        start = datetime.combine(day, kickoff, zone).astimezone(team_zone)
        if start.time() == time.min:
            return start.date(), None
        start += timedelta(minutes=self._options.shift_minutes)
        return start.date(), start.time()

    def find_assumed_order(self) -> DateOrder | None:
        """Return the order used if every numeric date would also be valid in the other one."""
        numeric_dates = [
            parts for parts, _ in self._parsed_dates.values() if parts.is_order_assumed
        ]
        is_proved = any(parts.day > 12 for parts in numeric_dates)
        if is_proved or all(parts.day == parts.month for parts in numeric_dates):
            return None
        return "month_first" if self._options.is_month_first else "day_first"

    def _parse_date(self, text: str) -> tuple[DateParts, str]:
        parts, remainder = parse_date(text)
        return (parts.swap_order() if self._options.is_month_first else parts), remainder

    def _check_date_order(self, entries: list[Entry]) -> None:
        """Refuse a file written in the other order, whose 03/10 would be misread silently."""
        numeric_dates = {
            text: parts for text, (parts, _) in self._parsed_dates.items() if parts.is_order_assumed
        }
        contrary = [
            text for text, parts in numeric_dates.items() if parts.day <= 12 < (parts.month or 0)
        ]
        if len(contrary) <= sum(parts.day > 12 for parts in numeric_dates.values()):
            return
        row = next(entry.row for entry in entries if entry.date_text == contrary[0])
        found, expected = ("day", "month") if self._options.is_month_first else ("month", "day")
        raise FileError(
            f"Row {row.number} has the date {contrary[0]}, with the {found} first. "
            f"We expected the {expected} first.",
            f"dates_{found}_first",
        )

    def _find_midseason(self, entries: list[Entry]) -> date:
        """Return the middle of the season to which the dates without a year belong."""
        all_parts = [parts for parts, _ in self._parsed_dates.values()]
        # A line such as "Updated 3 May 2026" is no guide to the season.
        game_date_texts = {entry.date_text for entry in entries if entry.title.looks_like_game}
        stated_seasons = Counter(
            _get_midseason(parts.year, parts.month)
            for text, (parts, _) in self._parsed_dates.items()
            if text in game_date_texts and parts.year and parts.year in YEARS and parts.month
        )
        if stated_seasons:
            return stated_seasons.most_common(1)[0][0]

        start, end, today = self._options.start_date, self._options.end_date, self._options.today
        if start and end:
            likeliest = start + (end - start) / 2
        elif start:
            likeliest = start + HALF_SEASON
        else:
            likeliest = end - HALF_SEASON if end else _get_midseason(today.year, today.month)
        # Weekdays identify the season, but a lone one that disagrees is more likely a slip.
        if sum(parts.weekday is not None for parts in all_parts) < 2:
            return likeliest
        candidates = [date(likeliest.year + offset, likeliest.month, 1) for offset in (0, 1, -1)]
        return max(candidates, key=lambda candidate: _count_valid_dates(all_parts, candidate))


def _get_midseason(year: int, month: int) -> date:
    return date(year + 1 if month >= FIRST_MONTH_OF_SEASON else year, 1, 1)


def _count_valid_dates(all_parts: list[DateParts], midseason: date) -> int:
    valid_count = 0
    for parts in all_parts:
        with suppress(RowError):
            build_date(parts, midseason)
            valid_count += 1
    return valid_count
