from datetime import date

import pytest

from tests.fixture_import.support import join_lines, list_row_errors, list_ticked_games

HOLT_AWAY = "2026-09-12 15:00 Holt (A)"


@pytest.mark.parametrize(
    "text",
    [
        "Sat 12th Sept - Holt (A) 3pm",
        "🏉 *Sat 12 Sep* vs Holt away, meet 1pm, KO 3.00",
        "[03/08/2026, 19:02] Sam: 12/9 away to Holt 15:00",
        "12 September @ Holt 3pm",
        "Holt (A) - County Cup - 12 Sept - 3pm - W 24-17",
        "12.09.2026   Holt   A   15:00",
        "12/09/2026,Holt,A,1500",
        "Sat\t12/09/26\tHolt\tv\t1st XV\t15.00",
        "12 Sept Holt - 1st XV 3pm",
        "12 Sept 1st XV v Holt (A) 3pm",
        "12 Sept A Holt 3pm",
        "12 Sept Holt (A) KO 3",
        "12 Sept Holt (A) k/o 300",
        "12 Sept Holt (A) 3 o'clock kick off",
        "12 Sept Holt (A) bus leaves 9am, 3pm",
        "Sept 12 ...... Holt ...... A 3pm",
        "12 Sept [League] Holt 5 v 10 1st XV 3pm",
        "12 Sept Holt (A) 10am EST",
        "Updated 3 May 2026\n12 Sept Holt (A) 3pm",
        "Sat 12 Sep Holt (A)\nKO 3pm\nBar opens at 5pm",
        "Fixtures 2026/27\nSEPTEMBER\n12th Holt (A) 3pm",
        "Sat 12 Sep\n15:00\nHolt\nA\nLeague",
        "Saturday, 12 Sep 2026\n15:00\nHolt\n17 - 24\n1st XV\nMatch info",
        "Saturday 12 September\n2nd XV v Ely (H) 1pm\n1st XV away at Holt 3pm",
        "2nd XV\n12 Sept Ely (H)\n1st XV\n12 Sept Holt (A) 3pm",
        "12 Sept Holt (A) 3pm\nPlease pay your subs by 30 Sept",
    ],
)
def test_reads_a_game_as_people_type_it(text: str) -> None:
    assert list_ticked_games(text.encode()) == [HOLT_AWAY]


def test_reads_a_result_with_a_score_after_each_name() -> None:
    games = list_ticked_games(b"12 Sept Holt 17 Riverside 24", team_names=("Riverside",))

    assert games == ["2026-09-12 TBC Holt (A)"]


def test_dates_without_a_year_run_through_the_current_season() -> None:
    games = list_ticked_games(join_lines("9 Jan Ely (H)", "12 Sept Holt (A)"))

    assert games == ["2026-09-12 TBC Holt (A)", "2027-01-09 TBC Ely (H)"]


def test_weekdays_identify_next_season() -> None:
    content = join_lines("Sat 12 Sept Holt (A)", "Sat 9 Jan Ely (H)")

    games = list_ticked_games(content, today=date(2026, 4, 1))

    assert games == ["2026-09-12 TBC Holt (A)", "2027-01-09 TBC Ely (H)"]


def test_season_bounds_give_the_year_in_the_southern_hemisphere() -> None:
    content = join_lines("3 April Eastwood (A)", "7 August Manly (H)")

    games = list_ticked_games(content, start_date=date(2027, 2, 1), end_date=date(2027, 9, 1))

    assert games == ["2027-04-03 TBC Eastwood (A)", "2027-08-07 TBC Manly (H)"]


def test_a_game_without_a_date_does_not_take_the_one_above() -> None:
    content = join_lines("12 Sept Holt (A)", "Ely (H) date to follow")

    assert list_row_errors(content) == [(2, "date_missing")]


def test_a_line_with_two_dates_is_unreadable() -> None:
    assert list_row_errors(b"12 Sept Holt (A) now 19 Sept") == [(1, "date_ambiguous")]


@pytest.mark.parametrize("text", ["NO GAME", "Holt (A) POSTPONED", "Holt (A) P-P", "TBC (H)"])
def test_does_not_tick_a_game_that_is_not_on(text: str) -> None:
    assert list_ticked_games(f"12 Sept - {text}".encode()) == []


@pytest.mark.parametrize("opponent", ["Easter Ross", "Bury Fitness RFC"])
def test_a_club_may_be_named_like_a_holiday_or_an_event(opponent: str) -> None:
    games = list_ticked_games(f"12 Sept {opponent} (A)".encode())

    assert games == [f"2026-09-12 TBC {opponent} (A)"]


@pytest.mark.parametrize("text", ["Easter (H)", "Easter weekend (H)", "Easter egg hunt"])
def test_a_holiday_is_unticked(text: str) -> None:
    assert list_ticked_games(f"27 March {text}".encode()) == []


def test_a_game_against_the_own_team_is_unticked() -> None:
    content = b"19 Sep 15:00 Counties 2 Diss vs Riverside"

    assert list_ticked_games(content, team_names=("Riverside",)) == []


def test_a_month_with_two_days_is_ambiguous() -> None:
    assert list_row_errors(b"Oct 24/25 Holt (A)") == [(1, "date_ambiguous")]


def test_the_day_of_a_second_date_is_not_a_year() -> None:
    assert list_row_errors(b"12 Sept Holt (A) moved to 28 Nov") == [(1, "date_ambiguous")]


def test_a_duration_after_ko_is_not_a_time() -> None:
    assert list_ticked_games(b"12 Sept Holt (A) KO 2 hours later") == ["2026-09-12 TBC Holt (A)"]
