"""Reads a CSV file or pasted text."""

import csv
from collections.abc import Iterator
from itertools import islice

from eighty.fixture_import.entries import Entry, Row
from eighty.fixture_import.errors import MAX_HEADER_ROW_COUNT, FileError
from eighty.fixture_import.readers.lines import read_lines
from eighty.fixture_import.readers.rows import collect_rows, create_row
from eighty.fixture_import.readers.tables import has_header, read_table

DELIMITERS = "\t;,|"


def read_text(text: str) -> Iterator[Entry]:
    """Read `text` as a table if some delimiter reveals a header row, or else line by line."""
    lines = text.splitlines(keepends=True)
    first_lines = list(islice(filter(str.strip, lines), MAX_HEADER_ROW_COUNT))
    for delimiter in DELIMITERS:
        if has_header([create_row(0, line.split(delimiter)) for line in first_lines]):
            return read_table(collect_rows(_split_rows(lines, delimiter)))
    numbered_lines = enumerate(lines, start=1)
    rows = (create_row(number, line.split("\t")) for number, line in numbered_lines if line.strip())
    return read_lines(collect_rows(rows))


def _split_rows(lines: list[str], delimiter: str) -> Iterator[Row]:
    number = 0
    try:
        # In strict mode an unclosed quotation mark is an error, and does not swallow later rows.
        reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
        for number, cells in enumerate(reader, start=1):
            if any(cells):
                yield create_row(number, cells)
    except csv.Error:
        message = f"Row {number + 1} has a stray quotation mark. Remove it and try again."
        raise FileError(message) from None
