"""Finds kick-off times in text."""

import re
from datetime import UTC, time, tzinfo
from functools import cache, lru_cache
from zoneinfo import ZoneInfo

from dateutil.parser import isoparser
from icalendar.timezone.windows_to_olson import WINDOWS_TO_OLSON

from eighty.fixture_import.errors import RowError
from eighty.teams.schemas import get_time_zone_names

# No club kicks off at 2.30 in the morning, so hours up to this one mean the afternoon.
LAST_AFTERNOON_HOUR = 8

# People use the winter and summer abbreviations all year round, so each stands for the region.
ZONE_ABBREVIATIONS = {
    "Europe/London": "GMT BST",
    "Europe/Paris": "CET CEST",
    "America/New_York": "ET EST EDT",
    "America/Chicago": "CT CST CDT",
    "America/Denver": "MT MST MDT",
    "America/Los_Angeles": "PT PST PDT",
}

KICKOFF_WORD = r"\b(?:k[./]?o\b\.?|kick[- ]?off)"
MEET_WORD = (
    r"\b(?:meet(?:ing)?(?: up| time)?|arrive|(?:bus|coach)(?: leaves| departs)?|lunch|depart)\b"
)
CLOCK = r"\d\d?[:.h]\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]\.?m\b\.?)?|\d{1,4} ?[ap]\.?m\b\.?"
O_CLOCK = r" ?o['’ ]?clock"
# Digits alone are a time only in context: "KO 3", "3 o'clock", "1500 hrs" or a final "1500".
BARE_CLOCK = (
    rf"\d\d?(?={O_CLOCK})|(?:1\d|20)[0-5][05](?= ?(?:hrs|k\.?o|\||$))"
    r"|(?(kickoff)\d{1,4}\b(?![:./-]\d| min| hour)|(?!))"
)
ZONE = (
    r"z\b|(?:(?<=:\d\d:\d\d) ?[+-]|(?<=\.\d{3})[+-]| ?\+)\d\d:?\d\d"
    r"| (?:utc|gmt|bst|ces?t|[ecmp][sd]?t)\b"
)
TIME = re.compile(
    rf"(?:(?P<meet>{MEET_WORD})|(?P<kickoff>{KICKOFF_WORD}))?(?:[ :]*(?:\bat\b|@))?[ :]*"
    r"(?:\bT|(?<![\w.:]))"
    rf"(?P<clock>{CLOCK}|noon|midday|{BARE_CLOCK})"
    rf"(?P<zone>{ZONE})?(?!\w*\d)(?: ?hrs|{O_CLOCK})?"
    rf"(?: ?(?:{KICKOFF_WORD}|(?P<meet_after>{MEET_WORD}))(?![ :]*(?:at )?\d))?",
    re.IGNORECASE,
)
CLOCK_PARTS = re.compile(r"(\d\d??)[:.h]?(\d\d)?(?::[\d.]+)? ?(?:([ap])\.?m\.?)?", re.IGNORECASE)
UNKNOWN_TIME = re.compile(
    r"\W*(tb[acd]|t\.b\.[acd]|to be \w+|n/?a|none|null|unknown|all day|[ap]m)?\W*", re.IGNORECASE
)


def split_times(text: str) -> tuple[str, str]:
    """Return the text of the kick-off time, or "", and `text` without any of its times."""
    match = _search_kickoff(text)
    return (match[0].strip(" :") if match else ""), TIME.sub(" | ", text)


def parse_time(text: str) -> time | None:
    """Return the kick-off in a time cell, with `tzinfo` if it names a zone. None if unknown."""
    if UNKNOWN_TIME.fullmatch(text):
        return None
    if re.fullmatch(r"0[.,]\d{3,}|0[.,](5|75)", text):
        # A spreadsheet stores a time as a fraction of a day.
        minutes = round(float(text.replace(",", ".")) * 24 * 60)
        return time(minutes // 60 % 24, minutes % 60)
    if re.fullmatch(r"\d{1,4}", text):
        return _parse_clock(text, None)
    kickoff = find_time(text)
    if kickoff is None:
        raise RowError("time_unreadable")
    return kickoff


@lru_cache(maxsize=1024)
def find_time(text: str) -> time | None:
    """Return the kick-off in running text, or None if it has none."""
    match = _search_kickoff(text)
    if match is None:
        return None
    return _parse_clock(match["clock"], parse_zone(match["zone"] or ""))


def find_labelled_kickoff(text: str) -> time | None:
    """Return the time that follows "KO" or "Kick off" in `text`."""
    label = re.search(KICKOFF_WORD, text, re.IGNORECASE)
    try:
        return find_time(text[label.start() : label.end() + 16]) if label else None
    except RowError:
        return None


def parse_zone(text: str) -> tzinfo | None:
    """Return the zone with this IANA name, Windows name or UTC offset. None for no text."""
    name = text.strip()
    if not name:
        return None
    if zone_name := _get_zone_names().get(name.casefold()):
        return ZoneInfo(zone_name)
    try:
        return isoparser().parse_tzstr(name.upper().removeprefix("UTC")) or UTC
    except ValueError:
        raise RowError("time_zone_unknown") from None


@cache
def _get_zone_names() -> dict[str, str]:
    names = {name: name for name in get_time_zone_names()} | WINDOWS_TO_OLSON
    for zone_name, abbreviations in ZONE_ABBREVIATIONS.items():
        names |= dict.fromkeys(abbreviations.split(), zone_name)
    return {name.casefold(): zone_name for name, zone_name in names.items()}


def _search_kickoff(text: str) -> re.Match[str] | None:
    matches = [match for match in TIME.finditer(text) if not (match["meet"] or match["meet_after"])]
    labelled = [match for match in matches if re.search(KICKOFF_WORD, match[0], re.IGNORECASE)]
    return next(iter(labelled + matches), None)


def _parse_clock(text: str, zone: tzinfo | None) -> time:
    if text.casefold() in ("noon", "midday"):
        return time(12, tzinfo=zone)
    match = CLOCK_PARTS.fullmatch(text)
    if match is None:
        raise RowError("time_unreadable")
    hour, minute, half = int(match[1]), int(match[2] or 0), (match[3] or "").lower()
    is_exact = half == "a" or (zone is not None and text.startswith("0"))
    if (half == "p" and hour < 12) or (not is_exact and 1 <= hour <= LAST_AFTERNOON_HOUR):
        hour += 12
    elif half == "a" and hour == 12:
        hour = 0
    if hour > 23 or minute > 59:
        raise RowError("time_unreadable")
    return time(hour, minute, tzinfo=zone)
