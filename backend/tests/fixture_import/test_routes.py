from uuid import uuid4

import pytest
from flask.testing import FlaskClient

from eighty.errors import MEGABYTE
from tests.fixture_import.support import post_confirmation, post_preview
from tests.support import Player, read_json, run_concurrently
from tests.teams.support import Json, post_code, post_team, pull_fixtures, put_fixture

ROWS = "17/10/2026 Holt (A) 15:00\n24/10/2026 Ely (H) 14:30"


@pytest.fixture
def preview(organiser: Player, team: Json) -> Json:
    body: Json = read_json(post_preview(organiser, team, text=ROWS))
    return body


def list_opponents(player: Player, team: Json) -> list[str]:
    records = pull_fixtures(player, team)["records"]
    return sorted(record["data"]["opponent"] for record in records if record["data"])


@pytest.mark.usefixtures("preview")
def test_a_preview_changes_nothing(organiser: Player, team: Json) -> None:
    assert list_opponents(organiser, team) == []


def test_members_get_the_confirmed_games(
    organiser: Player, member: Player, team: Json, preview: Json
) -> None:
    post_confirmation(organiser, team, preview)

    assert list_opponents(member, team) == ["Ely", "Holt"]


def test_a_second_import_finds_nothing_new(organiser: Player, team: Json, preview: Json) -> None:
    post_confirmation(organiser, team, preview)

    changes = read_json(post_preview(organiser, team, file=ROWS.encode()))["changes"]

    assert [change["kind"] for change in changes] == ["unchanged", "unchanged"]


def test_a_confirmation_removes_a_game_that_is_gone(organiser: Player, team: Json) -> None:
    put_fixture(organiser, team)
    put_fixture(organiser, team, date="2026-10-31", opponent="Diss")
    preview = read_json(post_preview(organiser, team, text=ROWS))

    post_confirmation(organiser, team, preview)

    assert list_opponents(organiser, team) == ["Ely", "Holt"]


def test_a_retry_succeeds_and_writes_nothing(organiser: Player, team: Json, preview: Json) -> None:
    post_confirmation(organiser, team, preview)
    cursor = pull_fixtures(organiser, team)["cursor"]

    response = post_confirmation(organiser, team, preview)

    assert (response.status_code, pull_fixtures(organiser, team)["cursor"]) == (204, cursor)


def test_a_confirmation_is_refused_whole_after_another_edit(
    organiser: Player, team: Json, preview: Json
) -> None:
    put_fixture(organiser, team, opponent="Diss")

    response = post_confirmation(organiser, team, preview)

    assert read_json(response)["code"] == "fixtures_changed"
    assert list_opponents(organiser, team) == ["Diss"]


def test_a_new_member_does_not_outdate_a_preview(
    organiser: Player, player: Player, team: Json, preview: Json
) -> None:
    post_code(player, team["inviteCode"])

    assert post_confirmation(organiser, team, preview).status_code == 204


def test_one_of_two_concurrent_imports_wins(organiser: Player, team: Json) -> None:
    first, second = (read_json(post_preview(organiser, team, text=ROWS)) for _ in range(2))

    responses = run_concurrently(
        [
            lambda: post_confirmation(organiser, team, first),
            lambda: post_confirmation(organiser, team, second),
        ]
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_a_confirmation_may_not_repeat_an_id(organiser: Player, team: Json, preview: Json) -> None:
    response = post_confirmation(organiser, team, preview | {"changes": preview["changes"] * 2})

    assert response.status_code == 422


@pytest.mark.parametrize("role", ["member", "outsider"])
def test_only_an_organiser_may_import(
    role: str, request: pytest.FixtureRequest, team: Json, preview: Json
) -> None:
    caller = request.getfixturevalue(role)

    responses = [post_preview(caller, team, text=ROWS), post_confirmation(caller, team, preview)]

    assert [response.status_code for response in responses] == [403, 403]


def test_a_preview_needs_a_token(client: FlaskClient) -> None:
    assert client.post(f"/teams/{uuid4()}/fixture-import/preview").status_code == 401


def test_dates_are_month_first_in_the_usa(player: Player) -> None:
    club = {"name": "Denver RFC", "town": None, "country": "usa"}
    team = read_json(post_team(player, club=club, timeZone="America/Denver"))

    [change] = read_json(post_preview(player, team, text="10/03/2026 Boulder (A)"))["changes"]

    assert change["fixture"]["date"] == "2026-10-03"


def test_the_organiser_may_choose_the_date_order(organiser: Player, team: Json) -> None:
    response = post_preview(organiser, team, text="10/17/2026 Holt (A)", isMonthFirst="true")

    assert read_json(response)["changes"][0]["fixture"]["date"] == "2026-10-17"


def test_a_preview_quotes_an_unreadable_row(organiser: Player, team: Json) -> None:
    response = post_preview(organiser, team, text="Date,Opponent\n31/09/2026,Holt")

    assert read_json(response)["rowErrors"] == [
        {"rowNumber": 2, "sheet": None, "cause": "date_unreadable", "text": "31/09/2026 · Holt"}
    ]


def test_an_oversized_upload_is_refused_with_the_limit(organiser: Player, team: Json) -> None:
    response = post_preview(organiser, team, file=b"a" * 3 * MEGABYTE)

    assert read_json(response)["message"] == "That is larger than the limit of 2 MB."


@pytest.mark.parametrize(
    ("text", "is_month_first", "expected_order"),
    [
        ("03/10/2026 Holt (A)\n07/11/2026 Ely (H)", "false", "day_first"),
        ("03/10/2026 Holt (A)\n07/11/2026 Ely (H)", "true", "month_first"),
        ("03/10/2026 Holt (A)\n14/11/2026 Ely (H)", "false", None),
        ("10/10/2026 Holt (A)", "false", None),
        ("3 Oct Holt (A)", "false", None),
    ],
)
def test_a_preview_names_the_date_order_only_if_either_would_fit(
    organiser: Player, team: Json, text: str, is_month_first: str, expected_order: str | None
) -> None:
    response = post_preview(organiser, team, text=text, isMonthFirst=is_month_first)

    assert read_json(response)["assumedDateOrder"] == expected_order
