from collections.abc import Sequence
from dataclasses import replace
from datetime import date
from io import BytesIO
from typing import Any
from zoneinfo import ZoneInfo

from openpyxl import Workbook
from werkzeug.test import TestResponse

from eighty.fixture_import.games import ParsedFile, parse_file
from eighty.fixture_import.options import ImportOptions
from tests.support import Player
from tests.teams.support import Json

OPTIONS = ImportOptions(("1st XV",), ZoneInfo("Europe/London"), today=date(2026, 10, 12))


def join_lines(*lines: str) -> bytes:
    return "\n".join(lines).encode()


def create_workbook(**sheets: Sequence[Sequence[Any]]) -> bytes:
    workbook = Workbook(write_only=True)
    for name, rows in sheets.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    content = BytesIO()
    workbook.save(content)
    return content.getvalue()


def create_calendar(*events: Sequence[str]) -> bytes:
    lines = [line for event in events for line in ("BEGIN:VEVENT", *event, "END:VEVENT")]
    return "\r\n".join(["BEGIN:VCALENDAR", "VERSION:2.0", *lines, "END:VCALENDAR"]).encode()


def parse_content(content: bytes, **options: Any) -> ParsedFile:
    return parse_file(content, replace(OPTIONS, **options))


def list_ticked_games(content: bytes, **options: Any) -> list[str]:
    """Return each game that would be ticked, as "2026-09-12 15:00 Holt (A)"."""
    return [
        f"{game.date} {game.kickoff_time or 'TBC'} {game.opponent} ({'H' if game.home else 'A'})"
        for game in parse_content(content, **options).games
        if game.is_playable
    ]


def list_row_errors(content: bytes) -> list[tuple[int, str]]:
    return [(error.row.number, error.cause) for error in parse_content(content).unreadable_rows]


def post_preview(
    player: Player, team: Json, file: bytes | None = None, **fields: str
) -> TestResponse:
    data: Json = fields if file is None else {**fields, "file": (BytesIO(file), "fixtures")}
    path = f"/teams/{team['id']}/fixture-import/preview"
    return player.client.post(path, data=data, content_type="multipart/form-data")


def post_confirmation(player: Player, team: Json, preview: Json) -> TestResponse:
    """Confirm the changes that `preview` ticks."""
    ticked = [change for change in preview["changes"] if change["isTicked"]]
    body = {
        "listVersion": preview["listVersion"],
        "fixtures": [change["fixture"] for change in ticked if change["kind"] != "removed"],
        "removedIds": [change["fixture"]["id"] for change in ticked if change["kind"] == "removed"],
    }
    return player.client.post(f"/teams/{team['id']}/fixture-import", json=body)
