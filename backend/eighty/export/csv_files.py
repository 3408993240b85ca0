"""Records as CSV that is safe to open in a spreadsheet."""

import csv
import io
from collections.abc import Iterable, Iterator
from typing import Any

# A spreadsheet evaluates a cell that begins with one of these.
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
# Without it, Excel reads UTF-8 as the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"


def format_cell(value: object) -> object:
    if isinstance(value, list):
        return format_cell(" ".join(str(item) for item in value))
    if isinstance(value, bool):
        return "true" if value else "false"
    if isinstance(value, str) and value.lstrip(" ").startswith(FORMULA_PREFIXES):
        return f"'{value}"
    return value


def format_rows(rows: Iterable[Iterable[object]]) -> str:
    output = io.StringIO()
    csv.writer(output).writerows(map(format_cell, row) for row in rows)
    return output.getvalue()


def generate_csv(
    columns: tuple[str, ...], batches: Iterable[Iterable[dict[str, Any]]]
) -> Iterator[str]:
    yield BYTE_ORDER_MARK + format_rows([columns])
    for batch in batches:
        yield format_rows(map(data.get, columns) for data in batch)
