"""Factories for sync records, and the calls that move them."""

from typing import Any

from tests.support import Player, read_json

Json = dict[str, Any]


def make_set(**overrides: Any) -> Json:
    return {
        "id": "set-1",
        "sessionId": "session-1",
        "slotId": "main",
        "exerciseId": "backSquat",
        "date": "2026-10-12",
        "setNumber": 1,
        "skipped": False,
        "kg": 100,
        "reps": 5,
        "seconds": None,
        "metres": None,
        "rpe": 7,
        "loggedAt": "2026-10-12T07:30:00.000Z",
    } | overrides


def make_check_in(**overrides: Any) -> Json:
    return {
        "id": "2026-10-12",
        "date": "2026-10-12",
        "jumpsCm": [31.5, 32],
        "sleep": 3,
        "soreness": 4,
        "energy": 3,
        "mood": 5,
        "score": -0.25,
        "colour": "green",
        "lowSignals": [],
        "overridden": False,
        "recordedAt": "2026-10-12T07:00:00.000Z",
    } | overrides


def make_head_injury_event(**overrides: Any) -> Json:
    return {
        "id": "event-1",
        "caseId": "case-1",
        "kind": "opened",
        "date": "2026-10-12",
        "recordedAt": "2026-10-12T07:30:00.000Z",
        "injuryDate": "2026-10-10",
        "country": "england",
        "stage": None,
        "symptoms": [],
        "knownSymptomEventIds": [],
    } | overrides


def make_pain_report(**overrides: Any) -> Json:
    return {
        "id": "pain-1",
        "area": "knee",
        "score": 7,
        "redFlags": [],
        "reportedAt": "2026-10-12T07:30:00.000Z",
        "replacedReportIds": [],
        "assessedAt": None,
        "resolvedAt": None,
    } | overrides


def make_record(data: Json, updated_at: int = 1000, device_id: str = "phone-a") -> Json:
    return {
        "id": data["id"],
        "month": None,
        "updatedAt": updated_at,
        "deviceId": device_id,
        "data": data,
    }


def make_tombstone(record_id: str, updated_at: int) -> Json:
    return make_record({"id": record_id}, updated_at) | {"data": None}


def push_records(player: Player, collection: str, *records: object) -> list[Json]:
    response = player.client.put(f"/records/{collection}", json={"records": records})
    assert response.status_code == 200
    results: list[Json] = read_json(response)["results"]
    return results


def pull_records(player: Player, collection: str, since: int = 0) -> Json:
    response = player.client.get(f"/records/{collection}", query_string={"since": since})
    assert response.status_code == 200
    page: Json = read_json(response)
    return page
