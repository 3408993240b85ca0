"""Records as CSV that is safe to open in a spreadsheet."""

import csv
import io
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


def write_csv(columns: tuple[str, ...], rows: list[dict[str, Any]]) -> str:
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(columns)
    writer.writerows([format_cell(row.get(column)) for column in columns] for row in rows)
    return BYTE_ORDER_MARK + output.getvalue()
