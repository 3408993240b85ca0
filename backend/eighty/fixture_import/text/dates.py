"""Finds dates in text.

`dateutil.parser.parse` swaps day and month when the requested order is impossible, and fills a
missing part from today's date. Both misread silently, so patterns pick out the parts and dateutil
only looks up names and two-digit years.
"""

import re
from dataclasses import dataclass, replace
from datetime import date, timedelta

from dateutil.parser import parserinfo

from eighty.fixture_import.errors import RowError

PARSER_INFO = parserinfo()
SPREADSHEET_EPOCH = date(1899, 12, 30)
YEARS = range(2000, 2100)

MONTH = (
    r"(?P<month>jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?"
    r"|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])\.?"
)
WEEKDAY = r"\b(?P<weekday>mon|tue|wed|thu|fri|sat|sun)(?:s|rs?|nes|ur)?(?:day)?\b\.?"
ORDINAL = r"(?:st|nd|rd|th)?"
DAY = rf"(?P<day>\d\d?){ORDINAL}"
# The lookahead leaves the start of a time or a score alone.
YEAR = r"(?:[ ,/-]+'?(?P<year>\d{4}(?<!1[0-8]\d\d)|[23]\d)\b(?![:.-]\d| ?[ap]m\b))?"
DAY_RANGE = rf"{DAY}(?P<range>[/–-]| ?& ?| or | and )\d\d?{ORDINAL}"
START = r"(?<![\w/])(?<!\d[:.-])"

DATE_PATTERNS = [
    re.compile(START + pattern, re.IGNORECASE)
    for pattern in (
        r"(?P<year>\d{4})[-/.](?P<month>\d\d?)[-/.](?P<day>\d\d?)(?!\d)",
        rf"{DAY_RANGE} {MONTH}",
        rf"{MONTH} {DAY_RANGE}\b(?![:.]\d| ?[ap]m\b)",
        rf"{DAY}(?: of |[ ./-]*){MONTH}{YEAR}",
        rf"{MONTH}[ -]?{DAY}\b(?![:.]\d){YEAR}",
        r"(?P<first>\d\d?)(?P<mark>[-/.])(?P<second>\d\d?)(?P=mark)(?P<year>\d+)",
        r"(?P<first>\d\d?)/(?P<second>\d\d?)\b(?!/)",
    )
]
# These would match times and scores too, so they apply to a whole date cell only.
CELL_PATTERNS = [
    re.compile(rf"(?:{WEEKDAY},? )?{pattern}", re.IGNORECASE)
    for pattern in (
        DAY,
        r"(?P<first>\d\d?)[-. ](?P<second>\d\d?)(?:\.| (?P<year>\d{4}))?",
        r"(?P<year>20\d\d)(?P<month>\d\d)(?P<day>\d\d)",
    )
]
SPREADSHEET_SERIAL = re.compile(r"([3-7]\d{4})(?:\.0+)?")
WEEKDAY_BEFORE = re.compile(rf"{WEEKDAY}[ ,|-]*(?:the )?$", re.IGNORECASE)
WEEKDAY_AFTER = re.compile(rf"[ ,|(]*{WEEKDAY}\)?", re.IGNORECASE)


@dataclass(frozen=True)
class DateParts:
    """A date as written. An all-numeric one is held day first, with `is_order_assumed` set."""

    day: int
    month: int | None
    year: int | None
    weekday: int | None = None
    is_order_assumed: bool = False

    def swap_order(self) -> "DateParts":
        if not self.is_order_assumed or self.month is None:
            return self
        return replace(self, day=self.month, month=self.day)


def split_date(text: str) -> tuple[str, str]:
    """Return the first date in `text` with its weekday, or "", and the text around it."""
    match = _search_date(text)
    if match is None:
        return "", text
    before = WEEKDAY_BEFORE.search(text, 0, match.start())
    after = WEEKDAY_AFTER.match(text, match.end())
    start = (before or match).start()
    end = (after or match).end()
    return text[start:end], f"{text[:start]} | {text[end:]}"


def parse_date(text: str) -> tuple[DateParts, str]:
    """Return the parts of the one date in `text`, and the remaining text, which may hold a time."""
    if not text:
        raise RowError("date_missing")
    if serial := SPREADSHEET_SERIAL.fullmatch(text):
        day = SPREADSHEET_EPOCH + timedelta(days=int(serial[1]))
        return DateParts(day.day, day.month, day.year), ""
    for pattern in CELL_PATTERNS:
        if match := pattern.fullmatch(text):
            return _read_parts(match, text), ""

    match = _search_date(text)
    if match is None:
        raise RowError("date_unreadable")
    remainder = text[match.end() :]
    if "range" in match.groupdict() or _search_date(remainder):
        raise RowError("date_ambiguous")
    return _read_parts(match, text), f"{text[: match.start()]} {remainder}"


def build_date(parts: DateParts, midseason: date) -> date:
    """Return the date of `parts`. Without a year, it is the one nearest to `midseason`."""
    if parts.month is None or not 1 <= parts.month <= 12:
        raise RowError("date_unreadable")
    year = parts.year
    if year is None:
        month_offset = parts.month - midseason.month
        year = midseason.year - (month_offset + 6) // 12
    if year not in YEARS:
        raise RowError("date_unreadable")
    try:
        day = date(year, parts.month, parts.day)
    except ValueError:
        raise RowError("date_unreadable") from None
    if parts.weekday not in (None, day.weekday()):
        raise RowError("weekday_mismatch")
    return day


def parse_month(text: str) -> int | None:
    return int(text) if text.isdigit() else PARSER_INFO.month(text)


def parse_year(text: str) -> int:
    return PARSER_INFO.convertyear(int(text))


def _search_date(text: str) -> re.Match[str] | None:
    matches = [match for pattern in DATE_PATTERNS if (match := pattern.search(text))]
    return min(matches, key=lambda match: match.start(), default=None)


def _read_parts(match: re.Match[str], text: str) -> DateParts:
    groups = match.groupdict()
    month = groups.get("month") or groups.get("second")
    weekday = re.search(WEEKDAY, text, re.IGNORECASE)
    return DateParts(
        day=int(groups.get("day") or groups["first"]),
        month=parse_month(month) if month else None,
        year=parse_year(groups["year"]) if groups.get("year") else None,
        weekday=PARSER_INFO.weekday(weekday["weekday"]) if weekday else None,
        is_order_assumed="first" in groups,
    )
