from datetime import date
from typing import Any
from uuid import uuid4

import pytest

from eighty.fixture_import.changes import list_changes
from eighty.fixture_import.schemas import ImportChange
from eighty.sync.records.fixtures import Fixture
from tests.fixture_import.support import OPTIONS, create_calendar, join_lines, parse_content
from tests.teams.support import HOLT_AWAY

HOLT_ROW = "17/10/2026 Holt (A) 15:00"


def create_fixture(**overrides: Any) -> Fixture:
    """Return Holt away on 17 October 2026 at 15:00, with `overrides` in camelCase."""
    return Fixture.model_validate({"id": str(uuid4()), **HOLT_AWAY, **overrides})


def compare_rows(fixtures: list[Fixture], *rows: str) -> list[ImportChange]:
    return list_changes(parse_content(join_lines(*rows)), fixtures, OPTIONS)


def list_kinds(changes: list[ImportChange]) -> list[tuple[str, bool]]:
    return [(change.kind, change.is_ticked) for change in changes]


@pytest.mark.parametrize("row", [HOLT_ROW, "17/10/2026 HOLT R.F.C. (A) 3pm", "17/10/2026 Holt"])
def test_the_same_game_is_unchanged(row: str) -> None:
    assert list_kinds(compare_rows([create_fixture()], row)) == [("unchanged", False)]


@pytest.mark.parametrize(
    ("row", "update"),
    [
        ("31/10/2026 Holt (A) 15:00", {"date": date(2026, 10, 31)}),
        ("17/10/2026 Holt (H) 15:00", {"home": True}),
        ("17/10/2026 Holt (A) 14:15", {"kickoff_time": "14:15"}),
        ("17/10/2026 Holt (A) postponed", {"status": "postponed"}),
        ("17/10/2026 Holt Vikings (A)", {"opponent": "Holt Vikings"}),
    ],
)
def test_a_changed_game_keeps_its_id_and_importance(row: str, update: dict[str, Any]) -> None:
    stored = create_fixture(importance="big")

    [change] = compare_rows([stored], row)

    assert (change.kind, change.fixture) == ("changed", stored.model_copy(update=update))


def test_swapped_venues_keep_their_dates() -> None:
    first, second = create_fixture(), create_fixture(date="2027-01-09", home=True)

    changes = compare_rows([first, second], "17/10/2026 Holt (H)", "09/01/2027 Holt (A)")

    assert [(change.fixture.id, change.fixture.home) for change in changes] == [
        (first.id, True),
        (second.id, False),
    ]


def test_a_postponed_game_takes_its_new_date_and_is_back_on() -> None:
    stored = create_fixture(status="postponed")

    [change] = compare_rows([stored], "06/03/2027 Holt (A)")

    assert (change.fixture.id, change.fixture.status) == (stored.id, "scheduled")


def test_a_game_listed_as_postponed_and_again_later_moves() -> None:
    stored = create_fixture()

    changes = compare_rows([stored], "17/10/2026 Holt (A) P-P", "06/03/2027 Holt (A)")

    assert [change.fixture.id for change in changes if change.is_ticked] == [stored.id]


def test_an_old_file_does_not_undo_a_cancellation() -> None:
    changes = compare_rows([create_fixture(status="cancelled")], HOLT_ROW)

    assert list_kinds(changes) == [("unchanged", False)]


def test_last_seasons_game_is_not_moved() -> None:
    changes = compare_rows([create_fixture(date="2025-10-18")], HOLT_ROW)

    assert list_kinds(changes) == [("added", True)]


def test_removes_only_within_the_months_that_the_file_covers() -> None:
    others = [
        create_fixture(date=day, opponent="Ely")
        for day in ("2026-09-30", "2026-10-01", "2026-11-01")
    ]

    changes = compare_rows([create_fixture(), *others], HOLT_ROW)

    removed_dates = [change.fixture.date for change in changes if change.is_ticked]
    assert removed_dates == [date(2026, 10, 1)]


def test_an_unreadable_row_unticks_removals() -> None:
    fixtures = [create_fixture(), create_fixture(date="2026-10-24", opponent="Ely")]

    changes = compare_rows(fixtures, HOLT_ROW, "42/10/2026 Ely (A)")

    assert list_kinds(changes) == [("unchanged", False), ("removed", False)]


def test_pasting_an_extra_game_does_not_tick_the_removal_of_the_rest() -> None:
    changes = compare_rows([create_fixture()], "28/10/2026 University (H)")

    assert list_kinds(changes) == [("removed", False), ("added", True)]


def test_an_empty_calendar_removes_nothing() -> None:
    assert list_changes(parse_content(create_calendar()), [create_fixture()], OPTIONS) == []
