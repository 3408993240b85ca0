import json

import pytest

from tests.records import Json, make_record, make_set, pull_records, push_records
from tests.support import Player, read_json


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"slotId": "a\x00b"}, "data.slotId"),
        ({"slotId": "\ud800"}, "data.slotId"),
        ({"reps": 2**70}, "data.reps"),
        ({"reps": "5"}, "data.reps"),
        ({"kg": float("nan")}, "data.kg"),
        ({"kg": -1}, "data.kg"),
        ({"rpe": 11}, "data.rpe"),
        ({"date": "2026-02-30"}, "data.date"),
        ({"date": 1_760_227_200}, "data.date"),
        ({"date": "2026-10-12T00:00:00Z"}, "data.date"),
        ({"loggedAt": "2026-10-12T07:30:00"}, "data.loggedAt"),
        ({"note": "felt good"}, "data.note"),
        ({"set_number": 1}, "data.set_number"),
    ],
)
def test_an_invalid_record_is_rejected_at_its_field(
    player: Player, overrides: Json, expected_field: str
) -> None:
    results = push_records(player, "sets", make_record(make_set(**overrides)))

    assert (results[0]["status"], list(results[0]["fields"])) == ("rejected", [expected_field])


@pytest.mark.parametrize(
    "invalid_record",
    [
        None,
        "set",
        {},
        make_record(make_set(id="\x00")),
        make_record(make_set(id="\ud800")),
        make_record(make_set(**{"\ud800": 1})),
        make_record(make_set(), updated_at=2**63),
        make_record(make_set()) | {"id": "another-id"},
    ],
)
def test_an_invalid_record_does_not_block_its_batch(player: Player, invalid_record: object) -> None:
    results = push_records(player, "sets", invalid_record, make_record(make_set(id="valid")))

    assert [result["status"] for result in results] == ["rejected", "stored"]
    assert [record["id"] for record in pull_records(player, "sets")["records"]] == ["valid"]


def test_a_batch_of_501_records_is_refused_with_the_limit(player: Player) -> None:
    response = player.client.put("/records/sets", json={"records": [make_record(make_set())] * 501})

    assert response.status_code == 422
    assert "at most 500" in read_json(response)["fields"]["records"]


def test_a_body_over_one_megabyte_is_refused_with_the_limit(player: Player) -> None:
    response = player.client.put("/records/sets", json={"records": ["x" * 1024 * 1024]})

    assert response.status_code == 413
    assert read_json(response)["message"] == "That is larger than the limit of 1 MB."


@pytest.mark.parametrize("body", ["", "{", "[" * 100_000, b"\xff\xfe\xfd"], ids=range(4))
def test_malformed_json_is_a_bad_request(player: Player, body: str | bytes) -> None:
    response = player.client.put("/records/sets", data=body, content_type="application/json")

    assert (response.status_code, read_json(response)["code"]) == (400, "bad_request")


def test_a_body_that_is_not_an_object_is_refused(player: Player) -> None:
    response = player.client.put("/records/sets", data=json.dumps([]))

    assert response.status_code == 422
