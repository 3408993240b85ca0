from zoneinfo import ZoneInfo

import pytest

from tests.fixture_import.support import (
    create_calendar,
    list_row_errors,
    list_ticked_games,
    parse_content,
)

HOLT = "SUMMARY:Holt (A)"
START = "DTSTART:20260912T140000Z"
MEET_TIME_EVENT = ["DTSTART:20260912T120000Z", HOLT, r"DESCRIPTION:Meet: 13:00\nKick Off: 15:00pm"]


@pytest.mark.parametrize(
    "start",
    [
        START,
        "DTSTART:20260912T150000",
        "DTSTART;TZID=Europe/Paris:20260912T160000",
        "DTSTART;TZID=America/New_York:20260912T100000",
        "DTSTART;TZID=GMT Standard Time:20260912T150000",
    ],
)
def test_converts_the_start_to_the_teams_zone(start: str) -> None:
    assert list_ticked_games(create_calendar([start, HOLT])) == ["2026-09-12 15:00 Holt (A)"]


def test_a_conversion_can_change_the_date() -> None:
    content = create_calendar(["DTSTART:20260913T010000Z", HOLT])

    games = list_ticked_games(content, time_zone=ZoneInfo("America/Denver"))

    assert games == ["2026-09-12 19:00 Holt (A)"]


def test_an_all_day_event_is_one_game_with_no_kickoff() -> None:
    content = create_calendar(["DTSTART;VALUE=DATE:20260912", "DTEND;VALUE=DATE:20260914", HOLT])

    assert list_ticked_games(content) == ["2026-09-12 TBC Holt (A)"]


def test_takes_the_team_that_is_in_every_game() -> None:
    content = create_calendar(
        [START, "SUMMARY:Holt RFC v River\r\n side RFC (A)"],
        ["DTSTART:20260919T140000Z", "SUMMARY:Riverside – Ely"],
    )

    assert list_ticked_games(content) == [
        "2026-09-12 15:00 Holt RFC (A)",
        "2026-09-19 15:00 Ely (H)",
    ]


@pytest.mark.parametrize(
    "properties",
    [
        ["SUMMARY:Kit collection"],
        ["SUMMARY:Ely (H)", "STATUS:CANCELLED"],
        ["SUMMARY:Touch (H)", "RRULE:FREQ=WEEKLY"],
    ],
)
def test_does_not_tick_other_events(properties: list[str]) -> None:
    content = create_calendar([START, HOLT], ["DTSTART:20260919T140000Z", *properties])

    assert list_ticked_games(content) == ["2026-09-12 15:00 Holt (A)"]


def test_suggests_the_shift_that_the_descriptions_imply() -> None:
    assert parse_content(create_calendar(MEET_TIME_EVENT)).suggested_shift_minutes == 120


def test_shifts_every_kickoff() -> None:
    games = list_ticked_games(create_calendar(MEET_TIME_EVENT), shift_minutes=120)

    assert games == ["2026-09-12 15:00 Holt (A)"]


@pytest.mark.parametrize(
    ("start", "cause"),
    [
        ("DTSTART;TZID=Clubhouse:20260912T150000", "time_zone_unknown"),
        ("DTSTART:soon", "date_unreadable"),
        ("UID:1", "date_missing"),
    ],
)
def test_names_an_event_whose_start_is_unreadable(start: str, cause: str) -> None:
    assert list_row_errors(create_calendar([START, HOLT], [start, HOLT])) == [(2, cause)]
