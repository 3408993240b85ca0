"""Reads an XLSX workbook."""

import re
import warnings
from collections.abc import Iterator
from contextlib import closing
from datetime import datetime, time, timedelta
from io import BytesIO
from itertools import groupby
from zipfile import ZipFile

from openpyxl import load_workbook

from eighty.errors import MEGABYTE
from eighty.fixture_import.entries import Entry, Row
from eighty.fixture_import.errors import MAX_UNPACKED_BYTES, FileError, TooManyRowsError
from eighty.fixture_import.readers.lines import read_lines
from eighty.fixture_import.readers.rows import collect_rows, create_row
from eighty.fixture_import.readers.tables import has_header, read_table
from eighty.fixture_import.text.headings import MONTH_HEADING, SEASON

# openpyxl yields every empty row before a filled one, however far down that is.
MAX_SCANNED_ROW_COUNT = 100_000
GENERIC_SHEET_NAME = re.compile(r"(sheet|table) ?\d*|fixtures|results|\d{4}", re.IGNORECASE)

# These warn of styles and extensions that openpyxl drops, which an import does not need.
warnings.filterwarnings("ignore", category=UserWarning, module="openpyxl")


def read_workbook(content: bytes) -> Iterator[Entry]:
    """Read every visible sheet that has a header row, or else the first sheet line by line."""
    sheets = [list(rows) for _, rows in groupby(_load_rows(content), key=lambda row: row.sheet)]
    tables = [rows for rows in sheets if has_header(rows)]
    if sheets and not tables:
        yield from read_lines(sheets[0])
    for rows in tables:
        sheet_name = rows[0].sheet or ""
        names_team = len(tables) > 1 and _is_team_name(sheet_name)
        yield from read_table(rows, team=sheet_name if names_team else None)


def _load_rows(content: bytes) -> list[Row]:
    try:
        _check_unpacked_size(content)
        return collect_rows(_iterate_rows(content))
    except FileError:
        raise
    # openpyxl has no base error: a damaged file raises zip, XML, key, type or value errors.
    except Exception as error:
        message = "We can't open that spreadsheet. Save it again as .xlsx or CSV."
        raise FileError(message) from error


def _check_unpacked_size(content: bytes) -> None:
    # `ZipFile` never reads past a member's declared size, so the declared sizes can be trusted.
    with ZipFile(BytesIO(content)) as archive:
        unpacked_bytes = sum(member.file_size for member in archive.infolist())
    if unpacked_bytes > MAX_UNPACKED_BYTES:
        raise FileError(
            f"That spreadsheet unpacks to more than the limit of {MAX_UNPACKED_BYTES // MEGABYTE}"
            " MB. Copy the fixtures into a new one.",
            "too_large",
        )


def _iterate_rows(content: bytes) -> Iterator[Row]:
    scanned_row_count = 0
    with closing(load_workbook(BytesIO(content), read_only=True, data_only=True)) as workbook:
        for sheet in workbook.worksheets:
            if sheet.sheet_state != "visible":
                continue
            # Some programs declare a range smaller than the one they fill.
            sheet.reset_dimensions()
            for number, values in enumerate(sheet.iter_rows(values_only=True), start=1):
                scanned_row_count += 1
                if scanned_row_count > MAX_SCANNED_ROW_COUNT:
                    raise TooManyRowsError
                yield create_row(number, [_format_cell(value) for value in values], sheet.title)


def _format_cell(value: object) -> str:
    if value is None:
        return ""
    if isinstance(value, datetime):
        # A time with no date is stored on the spreadsheet's first day.
        if value.year <= 1904:
            return f"{value:%H:%M}"
        return f"{value:%Y-%m-%d}" if value.time() == time.min else f"{value:%Y-%m-%d %H:%M}"
    if isinstance(value, time | timedelta):
        return str(value)
    if isinstance(value, float) and 1 <= value < 24:
        # A kick-off typed as 14.30 is stored as the number 14.3.
        return f"{value:.2f}"
    return str(value)


def _is_team_name(sheet_name: str) -> bool:
    patterns = (GENERIC_SHEET_NAME, MONTH_HEADING, SEASON)
    return not any(pattern.fullmatch(sheet_name) for pattern in patterns)
