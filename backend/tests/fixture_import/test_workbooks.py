from datetime import date, time

import pytest

from tests.fixture_import.support import create_workbook, list_ticked_games

HEADER = ["Date", "Opponent", "Venue", "KO"]
SATURDAY = date(2026, 9, 12)


@pytest.mark.parametrize("kickoff", [time(14, 30), time(2, 30), 14.3, 1430, "2.30pm"])
def test_reads_each_kind_of_time_cell(kickoff: object) -> None:
    content = create_workbook(Fixtures=[HEADER, [SATURDAY, "Holt", "A", kickoff]])

    assert list_ticked_games(content) == ["2026-09-12 14:30 Holt (A)"]


def test_reads_an_opponent_and_a_venue_column_per_team_below_a_title() -> None:
    content = create_workbook(
        League=[["Merit table"], ["Holt 2"]],
        Fixtures=[
            ["Riverside fixtures v3 03/08/26"],
            [],
            ["Date", "Otters", "V", "1st", "V", "Comments"],
            [SATURDAY, "Ely", "H*", "Holt", "A*"],
            [date(2026, 9, 19), "Diss", "A", "RESERVE"],
            ["KO is 3pm until November"],
        ],
    )

    assert list_ticked_games(content) == ["2026-09-12 TBC Holt (A)"]


def test_takes_a_sheet_per_team() -> None:
    content = create_workbook(
        Vets=[HEADER, [SATURDAY, "Ely", "H"]], Firsts=[HEADER, [SATURDAY, "Holt", "A"]]
    )

    assert list_ticked_games(content) == ["2026-09-12 TBC Holt (A)"]


def test_joins_a_sheet_per_month() -> None:
    content = create_workbook(
        September=[HEADER, [SATURDAY, "Holt", "A"]], Oct=[HEADER, [date(2026, 10, 3), "Ely", "H"]]
    )

    assert list_ticked_games(content) == ["2026-09-12 TBC Holt (A)", "2026-10-03 TBC Ely (H)"]


def test_reads_a_sheet_without_a_header() -> None:
    content = create_workbook(Sheet1=[[SATURDAY, "Holt", "A", time(15)]])

    assert list_ticked_games(content) == ["2026-09-12 15:00 Holt (A)"]
