"""Reads an ICS calendar."""

import re
from collections.abc import Iterator
from dataclasses import replace
from datetime import date, datetime

from icalendar import Calendar, Component

from eighty.fixture_import.entries import Entry, Row
from eighty.fixture_import.errors import MAX_ROW_COUNT, FileError, TooManyRowsError
from eighty.fixture_import.readers.rows import clean_cell
from eighty.fixture_import.text.titles import parse_title, parse_venue

CALENDAR_START = re.compile(r"\s*BEGIN:VCALENDAR", re.IGNORECASE)
LINE_FOLD = re.compile(r"(?:\r\n?|\n)[ \t]")
# icalendar's time goes on decoding properties, so it is given only those that an import reads.
USED_PROPERTY = re.compile(
    r"(BEGIN|END|DTSTART|SUMMARY|LOCATION|STATUS|RRULE|RDATE|TZ[A-Z]+)[:;]"
    r"|DESCRIPTION[:;].*(k[./]?o\b|kick)",
    re.IGNORECASE,
)


def read_calendar(text: str) -> Iterator[Entry]:
    """Yield an entry for each event. Its row number is the event's position in the file."""
    if text.upper().count("BEGIN:VEVENT") > MAX_ROW_COUNT:
        raise TooManyRowsError
    for number, event in enumerate(_load_events(text), start=1):
        yield _read_event(number, event)


def _load_events(text: str) -> list[Component]:
    message = "That calendar file is damaged or cut short. Download it again."
    lines = LINE_FOLD.sub("", text).splitlines()
    used_lines = [line.strip() for line in lines if USED_PROPERTY.match(line)]
    try:
        # As bytes, since icalendar treats a one-line string as a path to open.
        calendars = Calendar.from_ical("\r\n".join(used_lines).encode(), multiple=True)
    # A damaged file raises value, key, type or attribute errors, depending on the property.
    except Exception as error:
        raise FileError(message) from error
    if not calendars:
        raise FileError(message)
    return [event for calendar in calendars for event in calendar.walk("VEVENT")]


def _read_event(number: int, event: Component) -> Entry:
    summary, location, description, status = (
        clean_cell(str(event.get(name, "")))
        for name in ("SUMMARY", "LOCATION", "DESCRIPTION", "STATUS")
    )
    title = parse_title(summary)
    if title.home is None and not title.is_pairing:
        title = replace(title, home=parse_venue(location))
    if status.upper() == "CANCELLED":
        title = replace(title, status=title.status or "cancelled")
    date_text, zone_text = _read_start(event)
    return Entry(
        row=Row(number, [summary]),
        title=title,
        date_text=date_text,
        time_text=title.time_text,
        zone_text=zone_text,
        location=location,
        description=description,
        team=title.squad,
        is_event=True,
        is_repeating="RRULE" in event,
    )


def _read_start(event: Component) -> tuple[str, str]:
    """Return the start in ISO 8601, and the name of its zone if icalendar does not know it."""
    start_property = event.get("DTSTART")
    if start_property is None:
        return "", ""
    try:
        start: date = start_property.dt
    except (AttributeError, ValueError):
        return str(start_property), ""
    if isinstance(start, datetime) and start.tzinfo is None:
        return start.isoformat(), start_property.params.get("TZID", "")
    return start.isoformat() if isinstance(start, date) else str(start), ""
