"""Chooses a reader by the file's content, since phones report names and types unreliably."""

from itertools import islice

from eighty.errors import MEGABYTE
from eighty.fixture_import.entries import Entry
from eighty.fixture_import.errors import (
    MAX_ENTRY_COUNT,
    MAX_FILE_BYTES,
    MAX_ROW_COUNT,
    FileError,
    TooManyRowsError,
)
from eighty.fixture_import.readers.calendars import CALENDAR_START, read_calendar
from eighty.fixture_import.readers.delimited import read_text
from eighty.fixture_import.readers.workbooks import read_workbook

ZIP_SIGNATURE = b"PK\x03\x04"
UNSUPPORTED_FORMATS = {
    b"%PDF": "We can't read a PDF. Copy its text and paste it instead.",
    b"\xd0\xcf\x11\xe0": "That's an old or password-protected Office file. Save it as .xlsx.",
    b"\x89PNG": "We can't read a picture. Copy its text and paste it instead.",
    b"\xff\xd8\xff": "We can't read a picture. Copy its text and paste it instead.",
}
NOT_UTF8_MESSAGE = "That file isn't saved as UTF-8 text. Save it as “CSV UTF-8” or .xlsx."


def read_entries(content: bytes) -> list[Entry]:
    if len(content) > MAX_FILE_BYTES:
        message = f"That is larger than the limit of {MAX_FILE_BYTES // MEGABYTE} MB."
        raise FileError(message, "too_large")
    for signature, message in UNSUPPORTED_FORMATS.items():
        if content.startswith(signature):
            raise FileError(message)

    if content.startswith(ZIP_SIGNATURE):
        reader = read_workbook(content)
    else:
        text = _decode_text(content)
        reader = read_calendar(text) if CALENDAR_START.match(text) else read_text(text)
    entries = list(islice(reader, MAX_ENTRY_COUNT + 1))
    row_count = len({(entry.row.sheet, entry.row.number) for entry in entries})
    if len(entries) > MAX_ENTRY_COUNT:
        raise FileError(f"That has more than the limit of {MAX_ENTRY_COUNT:,} games.", "too_large")
    if row_count > MAX_ROW_COUNT:
        raise TooManyRowsError
    return entries


def _decode_text(content: bytes) -> str:
    # UTF-16 without a byte order mark is also valid UTF-8, but full of NUL bytes.
    if b"\x00" in content:
        raise FileError(NOT_UTF8_MESSAGE)
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError:
        raise FileError(NOT_UTF8_MESSAGE) from None
