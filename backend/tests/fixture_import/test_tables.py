from datetime import date

import pytest

from tests.fixture_import.support import (
    join_lines,
    list_row_errors,
    list_ticked_games,
    parse_content,
)

HEADER = "Date,Opponent,Venue,Kick-off"
HOLT_AWAY = "2026-09-12 15:00 Holt (A)"
COLUMN_PER_TEAM = join_lines(
    "Date,1st XV Fixture,Vets Fixture",
    "05/09/2026,Holt (H),Holt 3 (A)",
    "12/09/2026,Diss  (A),",
    "19/09/2026,Bye,Training",
    "26/09/2026,County Cup Semi,Ely Vets (H)",
)
HOME_AND_AWAY = join_lines(
    "\ufeffStart date*,Start time,Meet up,End date,Match type*,Home team*,Away team*",
    "12/09/2026,15:00,13:00,,Away match,Holt,Otters",
    "12/09/2026,15:00,13:00,,Home match,Badgers,Ely",
    "19/09/2026,14:15,12:15,,Home match,Otters,Diss",
    "26/09/2026,15:00,13:00,,Home match,Otters,League Reserve Date",
)


@pytest.mark.parametrize(
    "text",
    [
        f"{HEADER}\n12/09/2026,Holt,A,15:00",
        f"{HEADER}\r\n\r\n,,,\r\n 12/09/2026 , Holt\u00a0, away ,15:00\r\n",
        "DATE;OPPOSITION;H/A;KO\n12/09/2026;Holt;A;15:00",
        "ko_time\topponent_name\thome_away\tmatch_date\n15:00\tHolt\tA*\t12/09/2026",
        f"Riverside RFC\nPrinted 03/08/2026\n\n{HEADER}\n12/09/2026,Holt,A,15:00",
        "| Date | Opponent | Venue | KO |\n|---|---|---|---|\n| 12/09/2026 | Holt | A | 3pm |",
        "Day,Date,Opponent,Home?,Meet time,Time\nSat,12/09/2026,Holt,No,13:30,15:00",
        "Date,Opponent,Playing,Start\n12/09/2026,Holt,Away,15:00",
        "Date,Home,Away,Time\n12/09/2026,,Holt,15:00",
        "Subject,Start\nHolt (A),2026-09-12T14:00:00.000Z",
        "Date,Opponent,Venue,Time\nSeptember 2026\n12th,Holt,Bridge Road (A),15:00",
        f"{HEADER}\n12/09/2026,Holt,A,15:00\n{HEADER}\n12/09/2026,Holt,A,15:00",
    ],
)
def test_reads_a_table_however_it_was_saved(text: str) -> None:
    assert list_ticked_games(text.encode()) == [HOLT_AWAY]


@pytest.mark.parametrize(
    "cell",
    [
        "12/9/26",
        "12.09.2026",
        "2026-09-12",
        "12-Sep-26",
        "Sat 12th Sept",
        "Saturday 12 September 2026",
        '"September 12, 2026"',
        "20260912",
        "46277",
    ],
)
def test_reads_each_spelling_of_a_date(cell: str) -> None:
    assert list_ticked_games(join_lines(HEADER, f"{cell},Holt,A,15:00")) == [HOLT_AWAY]


@pytest.mark.parametrize(
    "cell",
    [
        "3pm",
        "3:00 PM",
        "3.00",
        "1500",
        "15h00",
        "15:00:00",
        "0.625",
        "Meet 1pm KO 3pm",
        "15:00-17:00",
    ],
)
def test_reads_each_spelling_of_a_time(cell: str) -> None:
    assert list_ticked_games(join_lines(HEADER, f"12/09/2026,Holt,A,{cell}")) == [HOLT_AWAY]


@pytest.mark.parametrize("cell", ["", "TBC", "-", "00:00"])
def test_leaves_the_kickoff_unknown(cell: str) -> None:
    content = join_lines(HEADER, f"12/09/2026,Holt,A,{cell}")

    assert list_ticked_games(content) == ["2026-09-12 TBC Holt (A)"]


@pytest.mark.parametrize("name", ["Huddersfield A", "Holt Reserves", "Sidcup", "March Bears"])
def test_keeps_a_name_that_resembles_a_marker(name: str) -> None:
    content = join_lines(HEADER, f"12/09/2026,{name},H,15:00")

    assert list_ticked_games(content) == [f"2026-09-12 15:00 {name} (H)"]


@pytest.mark.parametrize(
    ("row", "cause"),
    [
        (",Holt,A,15:00", "date_missing"),
        ("31/09/2026,Holt,A,15:00", "date_unreadable"),
        ("12/09/206,Holt,A,15:00", "date_unreadable"),
        ("5/6 Sept,Holt,A,15:00", "date_ambiguous"),
        ("Sun 12/09/2026,Holt,A,15:00", "weekday_mismatch"),
        ("12/09/2026,Holt,A,25:00", "time_unreadable"),
        ("12/09/2026,Holt,A,after dark", "time_unreadable"),
        ("12/09/2026,,A,15:00", "opponent_missing"),
        (f"12/09/2026,{'n' * 121},A,15:00", "opponent_too_long"),
        ("12/09/2026,Holt (H),A,15:00", "venue_ambiguous"),
        ("12/09/2026,#REF!,A,15:00", "formula_error"),
    ],
)
def test_names_the_row_and_cause_of_an_unreadable_row(row: str, cause: str) -> None:
    assert list_row_errors(join_lines(HEADER, "", row)) == [(3, cause)]


def test_reads_the_column_of_the_named_team() -> None:
    games = list_ticked_games(COLUMN_PER_TEAM, team_names=("vets",))

    assert games == ["2026-09-05 TBC Holt 3 (A)", "2026-09-26 TBC Ely Vets (H)"]


def test_doubts_byes_and_unnamed_cup_games() -> None:
    doubts = [game.doubt for game in parse_content(COLUMN_PER_TEAM).games]

    assert doubts == [None, None, "not_a_game", "no_opponent"]


def test_takes_team_names_from_the_row_above_repeated_headings() -> None:
    content = join_lines(
        ",2nd XV,,1st XV,", "Date,Opponent,H/A,Opponent,H/A", "12/9/26,Ely,H,Holt,A"
    )

    assert list_ticked_games(content) == ["2026-09-12 TBC Holt (A)"]


def test_selects_rows_by_a_team_column() -> None:
    content = join_lines(
        "Team,Date,Opposition,H/A", "First XV,12/09/2026,Holt,A", "2nd XV,12/09/2026,Ely,H"
    )

    assert list_ticked_games(content) == ["2026-09-12 TBC Holt (A)"]


def test_reads_home_and_away_columns_from_the_named_team() -> None:
    games = list_ticked_games(HOME_AND_AWAY, team_names=("Otters",))

    assert games == [HOLT_AWAY, "2026-09-19 14:15 Diss (H)"]


def test_asks_for_the_team_when_no_name_matches() -> None:
    parsed = parse_content(HOME_AND_AWAY)

    assert (parsed.needs_team, parsed.teams[0].name, parsed.games) == (True, "Otters", [])


def test_asks_before_taking_another_squads_list() -> None:
    assert parse_content(join_lines("Date,Vets Fixture", "12/09/2026,Holt (A)")).needs_team


def test_converts_a_time_zone_column() -> None:
    content = join_lines("Date,Opponent,Time,Time Zone", "12/09/2026,Holt (A),16:00,Europe/Paris")

    assert list_ticked_games(content) == [HOLT_AWAY]


def test_ticks_only_the_new_date_of_a_postponed_game() -> None:
    content = join_lines(
        "Date,Home,Away,Home Score,Away Score",
        "05/09/2026,Holt,1st XV,P,P",
        "12/09/2026,Holt,1st XV,10,24",
    )

    assert list_ticked_games(content) == ["2026-09-12 TBC Holt (A)"]


def test_counts_games_outside_the_season() -> None:
    content = join_lines(HEADER, "13/09/2025,Ely,H,15:00", "12/09/2026,Holt,A,15:00")

    parsed = parse_content(content, start_date=date(2026, 8, 1), end_date=date(2027, 5, 1))

    assert (len(parsed.games), parsed.outside_season_count) == (1, 1)


def test_guesses_the_venue_from_the_ground_that_recurs() -> None:
    content = join_lines(
        "Date,Opponent,Ground",
        "5/9/26,Ely,The Meadow",
        "12/9/26,Holt,Bridge Rd",
        "19/9/26,Diss,The Meadow",
    )

    venues = [(game.home, game.is_venue_stated) for game in parse_content(content).games]

    assert venues == [(True, False), (False, False), (True, False)]


@pytest.mark.parametrize("note", ["OFF - pitch waterlogged", "Match off"])
def test_a_note_calls_a_game_off(note: str) -> None:
    content = join_lines("Date,Opponent,H/A,Notes", f"12 Sept,Holt,A,{note}")

    assert list_ticked_games(content) == []


def test_a_note_that_moves_a_game_makes_its_date_ambiguous() -> None:
    content = join_lines("Date,Opponent,H/A,Notes", "12 Sept,Holt,A,Moved to 28 Nov")

    assert list_row_errors(content) == [(2, "date_ambiguous")]
