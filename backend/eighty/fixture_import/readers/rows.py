"""Turns raw cells into clean rows, within the limits."""

import re
import unicodedata
from collections.abc import Iterable
from itertools import islice

from eighty.fixture_import.entries import Row
from eighty.fixture_import.errors import (
    MAX_COLUMN_COUNT,
    MAX_HEADER_ROW_COUNT,
    MAX_ROW_COUNT,
    MAX_TEXT_LENGTH,
    TooManyRowsError,
)

INVISIBLE_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1f\x7f-\x9f\xad\u200b-\u200f\u2060\ufeff]")
WORD_CHARACTER = re.compile(r"[^\W_]")


def clean_cell(text: str) -> str:
    """Return `text` on one line, with single spaces and no invisible characters."""
    visible_text = INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFKC", text))
    return " ".join(visible_text.split())[:MAX_TEXT_LENGTH]


def create_row(number: int, cells: list[str], sheet: str | None = None) -> Row:
    return Row(number, [clean_cell(cell) for cell in cells[:MAX_COLUMN_COUNT]], sheet)


def collect_rows(rows: Iterable[Row]) -> list[Row]:
    """Return the rows that hold a letter or digit. Stops reading as soon as there are too many."""
    limit = MAX_ROW_COUNT + MAX_HEADER_ROW_COUNT
    filled_rows = list(
        islice((row for row in rows if WORD_CHARACTER.search("".join(row.cells))), limit + 1)
    )
    if len(filled_rows) > limit:
        raise TooManyRowsError
    return filled_rows
