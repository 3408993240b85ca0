from functools import partial
from typing import Any
from uuid import uuid4

import pytest
from apiflask import APIFlask

from eighty.realtime import socketio
from tests.support import Player, read_json, run_concurrently
from tests.teams.support import HOLT_AWAY, Json, get_team_versions, pull_fixtures, put_fixture

FIXTURE_ID = str(uuid4())


def test_member_pulls_the_organisers_fixture(organiser: Player, member: Player, team: Json) -> None:
    put_fixture(organiser, team, FIXTURE_ID)

    records = pull_fixtures(member, team)["records"]

    assert records == [{"id": FIXTURE_ID, "data": {"id": FIXTURE_ID, **HOLT_AWAY}}]


def test_retried_creation_stores_one_fixture(organiser: Player, team: Json) -> None:
    put_fixture(organiser, team, FIXTURE_ID)

    response = put_fixture(organiser, team, FIXTURE_ID)

    assert response.status_code == 200
    assert len(pull_fixtures(organiser, team)["records"]) == 1


def test_same_game_under_another_id_is_refused(organiser: Player, team: Json) -> None:
    put_fixture(organiser, team, kickoffTime=None)

    response = put_fixture(organiser, team, kickoffTime=None, opponent="HOLT")

    assert read_json(response)["fields"] == {"opponent": "This game is already in the list."}


def test_pull_returns_only_changes_after_the_cursor(organiser: Player, team: Json) -> None:
    put_fixture(organiser, team, FIXTURE_ID)
    put_fixture(organiser, team, opponent="Ely")
    cursor = pull_fixtures(organiser, team)["cursor"]
    put_fixture(organiser, team, FIXTURE_ID, status="postponed")

    records = pull_fixtures(organiser, team, cursor)["records"]

    assert [record["data"]["status"] for record in records] == ["postponed"]


def test_final_cursor_equals_the_teams_version(organiser: Player, team: Json) -> None:
    put_fixture(organiser, team)

    assert pull_fixtures(organiser, team)["cursor"] == get_team_versions(organiser)[team["id"]]


def test_deleted_fixture_is_pulled_as_a_tombstone(organiser: Player, team: Json) -> None:
    put_fixture(organiser, team, FIXTURE_ID)
    cursor = pull_fixtures(organiser, team)["cursor"]

    organiser.client.delete(f"/teams/{team['id']}/fixtures/{FIXTURE_ID}")

    assert pull_fixtures(organiser, team, cursor)["records"] == [{"id": FIXTURE_ID, "data": None}]


def test_late_edit_does_not_restore_a_deleted_fixture(organiser: Player, team: Json) -> None:
    put_fixture(organiser, team, FIXTURE_ID)
    organiser.client.delete(f"/teams/{team['id']}/fixtures/{FIXTURE_ID}")

    response = put_fixture(organiser, team, FIXTURE_ID)

    assert read_json(response)["code"] == "fixture_deleted"


def test_pages_continue_from_the_cursor(
    organiser: Player, team: Json, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr("eighty.teams.fixtures.MAX_PAGE_SIZE", 2)
    for opponent in ("Holt", "Ely", "Diss"):
        put_fixture(organiser, team, opponent=opponent)

    first_page = pull_fixtures(organiser, team)
    second_page = pull_fixtures(organiser, team, first_page["cursor"])

    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert [record["data"]["opponent"] for record in second_page["records"]] == ["Diss"]


def test_concurrent_writes_get_distinct_versions(organiser: Player, team: Json) -> None:
    version = get_team_versions(organiser)[team["id"]]

    run_concurrently(partial(put_fixture, organiser, team, opponent=f"Side {n}") for n in range(8))

    # Each write takes one version for its row and one for the commit.
    assert get_team_versions(organiser)[team["id"]] == version + 16


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("opponent", "  "),
        ("opponent", "x" * 121),
        ("opponent", "Holt\x00"),
        ("date", "2026-02-30"),
        ("kickoffTime", "25:00"),
        ("status", "abandoned"),
    ],
)
def test_invalid_value_is_reported_at_its_field(
    organiser: Player, team: Json, field: str, value: Any
) -> None:
    response = put_fixture(organiser, team, **{field: value})

    assert list(read_json(response)["fields"]) == [field]


@pytest.mark.parametrize(("role", "expected_events"), [("member", ["changed"]), ("outsider", [])])
def test_change_is_announced_to_members_only(
    request: pytest.FixtureRequest,
    app: APIFlask,
    organiser: Player,
    team: Json,
    role: str,
    expected_events: list[str],
) -> None:
    socket = socketio.test_client(app, auth={"token": request.getfixturevalue(role).token})

    put_fixture(organiser, team)

    assert [event["name"] for event in socket.get_received()] == expected_events
