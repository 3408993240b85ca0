from typing import Any
from uuid import uuid4

from werkzeug.test import TestResponse

from tests.support import Player, read_json

Json = dict[str, Any]

RIVERSIDE = {"name": "Riverside RFC", "town": "Norwich", "country": "england"}
HOLT_AWAY = {
    "date": "2026-10-17",
    "kickoffTime": "15:00",
    "opponent": "Holt",
    "home": False,
    "importance": "normal",
    "status": "scheduled",
}


def post_team(player: Player, **overrides: Any) -> TestResponse:
    body = {"id": str(uuid4()), "club": RIVERSIDE, "name": "1st XV", "timeZone": "Europe/London"}
    return player.client.post("/teams", json=body | overrides)


def post_code(player: Player, code: str) -> TestResponse:
    return player.client.post("/teams/join", json={"code": code})


def put_fixture(
    player: Player, team: Json, fixture_id: str | None = None, **overrides: Any
) -> TestResponse:
    path = f"/teams/{team['id']}/fixtures/{fixture_id or uuid4()}"
    return player.client.put(path, json=HOLT_AWAY | overrides)


def pull_fixtures(player: Player, team: Json, since: int = 0) -> Json:
    page: Json = read_json(player.client.get(f"/teams/{team['id']}/fixtures?since={since}"))
    return page


def leave_team(player: Player, team: Json) -> TestResponse:
    return player.client.delete(f"/teams/{team['id']}/membership")


def get_team_versions(player: Player) -> Json:
    versions: Json = read_json(player.client.get("/versions"))["teams"]
    return versions
