from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from eighty.errors import MEGABYTE
from eighty.fixture_import.errors import FileError
from tests.fixture_import.support import (
    create_calendar,
    create_workbook,
    join_lines,
    list_ticked_games,
    parse_content,
)

HEADER = "Date,Opponent"
ROW = "12/09/2026,Holt (A)"


def create_archive(unpacked_bytes: int) -> bytes:
    content = BytesIO()
    with ZipFile(content, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", b" " * unpacked_bytes)
    return content.getvalue()


REFUSALS = {
    "oversized file": (b"a" * (2 * MEGABYTE + 1), "limit of 2 MB"),
    "zip bomb": (create_archive(20 * MEGABYTE + 1), "limit of 20 MB"),
    "long table": (join_lines(HEADER, *[ROW] * 5001), "limit of 5,000 rows"),
    "long list": (join_lines(*[ROW] * 6000), "limit of 5,000 rows"),
    "long sheet": (create_workbook(Sheet=[["Holt"]] * 5100), "limit of 5,000 rows"),
    "long calendar": (create_calendar(*[["UID:1"]] * 5001), "limit of 5,000 rows"),
    "other zip file": (create_archive(1), "can't open that spreadsheet"),
    "truncated calendar": (create_calendar(["SUMMARY:Holt"])[:-30], "cut short"),
    "unclosed quote": (join_lines(HEADER, ROW, '19/09/2026,"Ely', ROW), "Row 3 has a stray quot"),
    "Windows-1252": ("12/09/2026 Béziers (A)".encode("cp1252"), "CSV UTF-8"),
    "UTF-16": (ROW.encode("utf-16-le"), "CSV UTF-8"),
    "PDF": (b"%PDF-1.7", "can't read a PDF"),
    "month-first dates": (join_lines(HEADER, ROW, "09/19/2026,Ely"), "Row 3 has the date 09/19"),
}


@pytest.mark.parametrize("case", REFUSALS)
def test_a_refusal_names_its_cause(case: str) -> None:
    content, expected = REFUSALS[case]

    with pytest.raises(FileError) as refusal:
        parse_content(content)

    assert expected in refusal.value.message


def test_accepts_exactly_the_row_limit() -> None:
    assert list_ticked_games(join_lines(HEADER, *[ROW] * 5000)) == ["2026-09-12 TBC Holt (A)"]
