import gzip
import json

from tests.records import make_check_in, make_record, make_set, pull_records, push_records
from tests.support import Player, read_json


def push_sets(player: Player, count: int) -> None:
    records = [make_record(make_set(id=f"set-{index}")) for index in range(count)]
    for start in range(0, count, 500):
        push_records(player, "sets", *records[start : start + 500])


def test_a_page_holds_at_most_1000_records(player: Player) -> None:
    push_sets(player, 1001)

    page = pull_records(player, "sets")

    assert (len(page["records"]), page["cursor"], page["hasMore"]) == (1000, 1000, True)


def test_a_cursor_returns_only_later_changes(player: Player) -> None:
    push_sets(player, 3)

    page = pull_records(player, "sets", since=2)

    assert [record["id"] for record in page["records"]] == ["set-2"]


def test_an_empty_page_keeps_the_cursor(player: Player) -> None:
    push_sets(player, 3)

    assert pull_records(player, "sets", since=3) == {"records": [], "cursor": 3, "hasMore": False}


def test_a_negative_cursor_is_refused(player: Player) -> None:
    response = player.client.get("/records/sets?since=-1")

    assert list(read_json(response)["fields"]) == ["since"]


def test_a_page_is_compressed_on_request(player: Player) -> None:
    push_sets(player, 10)

    response = player.client.get("/records/sets", headers={"Accept-Encoding": "gzip"})

    assert len(json.loads(gzip.decompress(response.data))["records"]) == 10


def test_versions_tell_which_collections_changed(player: Player) -> None:
    push_sets(player, 2)
    push_records(player, "checkIns", make_record(make_check_in()))

    collections = read_json(player.client.get("/versions"))["collections"]

    assert {name: version for name, version in collections.items() if version} == {
        "sets": 2,
        "checkIns": 1,
    }
