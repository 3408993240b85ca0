"""The limits of an import, and its two kinds of failure."""

from typing import Literal

from eighty.errors import MEGABYTE, FieldError

MAX_FILE_BYTES = 2 * MEGABYTE
MAX_UNPACKED_BYTES = 20 * MEGABYTE
MAX_ROW_COUNT = 5000
# The header and the titles above it, which do not count towards `MAX_ROW_COUNT`.
MAX_HEADER_ROW_COUNT = 30
MAX_COLUMN_COUNT = 100
# A row has one entry for each team column.
MAX_ENTRY_COUNT = 25_000
# Bounds the work of the text patterns on one cell or line.
MAX_TEXT_LENGTH = 400

RowErrorCause = Literal[
    "date_missing",
    "date_unreadable",
    "date_ambiguous",
    "weekday_mismatch",
    "time_unreadable",
    "time_zone_unknown",
    "opponent_missing",
    "opponent_too_long",
    "venue_ambiguous",
    "formula_error",
]


class RowError(Exception):
    """One row cannot be read. The rest of the file is still imported."""

    def __init__(self, cause: RowErrorCause) -> None:
        super().__init__(cause)
        self.cause = cause


class FileError(FieldError):
    """The whole file is refused. `message` is shown to the organiser."""

    def __init__(self, message: str, code: str = "file_unreadable") -> None:
        super().__init__("file", message, code)


class TooManyRowsError(FileError):
    def __init__(self) -> None:
        message = f"That has more than the limit of {MAX_ROW_COUNT:,} rows. Keep just this season."
        super().__init__(message, "too_many_rows")
