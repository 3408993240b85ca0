from functools import partial
from threading import Event, Thread

import pytest

from tests.records import (
    make_head_injury_event,
    make_pain_report,
    make_record,
    make_set,
    make_tombstone,
    pull_records,
    push_records,
)
from tests.support import Player, PlayerFactory, run_concurrently


def test_returns_a_pushed_record_exactly_as_sent(player: Player) -> None:
    record = make_record(make_set(kg=102.5)) | {"month": "2026-10"}

    push_records(player, "sets", record)

    assert pull_records(player, "sets") == {"records": [record], "cursor": 1, "hasMore": False}


def test_a_later_write_replaces_an_earlier_one(player: Player) -> None:
    push_records(player, "sets", make_record(make_set(kg=100), updated_at=1000))

    push_records(player, "sets", make_record(make_set(kg=105), updated_at=1001))

    assert [record["data"]["kg"] for record in pull_records(player, "sets")["records"]] == [105]


def test_a_stale_write_gets_the_winning_record_back(player: Player) -> None:
    winner = make_record(make_set(kg=105), updated_at=2000)
    push_records(player, "sets", winner)

    results = push_records(player, "sets", make_record(make_set(kg=100), updated_at=1000))

    assert results == [{"id": "set-1", "status": "stale", "record": winner, "fields": {}}]


@pytest.mark.parametrize("device_ids", [("phone-a", "phone-b"), ("phone-b", "phone-a")])
def test_a_tie_goes_to_the_greater_device_id(player: Player, device_ids: tuple[str, str]) -> None:
    for device_id in device_ids:
        push_records(player, "sets", make_record(make_set(), device_id=device_id))

    assert pull_records(player, "sets")["records"][0]["deviceId"] == "phone-b"


def test_a_timestamp_from_a_fast_clock_is_not_clamped(player: Player) -> None:
    push_records(player, "sets", make_record(make_set(), updated_at=4_000_000_000_000))

    assert pull_records(player, "sets")["records"][0]["updatedAt"] == 4_000_000_000_000


def test_a_repeated_write_is_acknowledged_without_a_new_version(player: Player) -> None:
    push_records(player, "sets", make_record(make_set()))

    results = push_records(player, "sets", make_record(make_set()))

    assert results[0]["status"] == "stored"
    assert pull_records(player, "sets")["cursor"] == 1


def test_an_id_repeated_in_one_batch_keeps_its_latest_write(player: Player) -> None:
    later = make_record(make_set(kg=105), updated_at=2000)

    results = push_records(player, "sets", later, make_record(make_set(kg=100), updated_at=1000))

    assert [result["status"] for result in results] == ["stored", "stale"]
    assert pull_records(player, "sets")["records"] == [later]


def test_a_deleted_record_does_not_come_back(player: Player) -> None:
    push_records(player, "sets", make_tombstone("set-1", updated_at=2000))

    push_records(player, "sets", make_record(make_set(), updated_at=1000))

    assert [record["data"] for record in pull_records(player, "sets")["records"]] == [None]


def test_another_players_id_does_not_overwrite_a_record(make_player: PlayerFactory) -> None:
    owner, other = make_player(), make_player()
    push_records(owner, "sets", make_record(make_set(kg=100), updated_at=1000))

    push_records(other, "sets", make_record(make_set(kg=20), updated_at=2000))

    assert pull_records(owner, "sets")["records"][0]["data"]["kg"] == 100


def test_a_cursor_skips_no_record_under_four_writers(
    player: Player, without_rate_limits: None
) -> None:
    pulled_ids: set[str] = set()
    writers_finished = Event()

    def write_sets(writer_index: int) -> None:
        for index in range(50):
            push_records(player, "sets", make_record(make_set(id=f"{writer_index}-{index}")))

    def follow_cursor() -> None:
        cursor = 0
        is_last_pull = False
        while not is_last_pull:
            is_last_pull = writers_finished.is_set()
            page = pull_records(player, "sets", cursor)
            pulled_ids.update(record["id"] for record in page["records"])
            cursor = page["cursor"]

    reader = Thread(target=follow_cursor, daemon=True)
    reader.start()
    try:
        run_concurrently(partial(write_sets, writer_index) for writer_index in range(4))
    finally:
        writers_finished.set()
    reader.join()

    assert len(pulled_ids) == 200


def test_a_head_injury_event_cannot_be_overwritten(player: Player) -> None:
    opened = make_record(make_head_injury_event())
    push_records(player, "headInjuryEvents", opened)

    results = push_records(
        player, "headInjuryEvents", make_record(make_head_injury_event(kind="ruledOut"), 2000)
    )

    assert (results[0]["status"], results[0]["record"]) == ("stale", opened)


def test_a_head_injury_event_cannot_be_deleted(player: Player) -> None:
    opened = make_record(make_head_injury_event())
    push_records(player, "headInjuryEvents", opened)

    push_records(player, "headInjuryEvents", make_tombstone("event-1", updated_at=2000))

    assert pull_records(player, "headInjuryEvents")["records"] == [opened]


def test_a_tombstone_cannot_block_a_head_injury_event_that_arrives_later(player: Player) -> None:
    push_records(player, "headInjuryEvents", make_tombstone("event-1", updated_at=2000))

    results = push_records(player, "headInjuryEvents", make_record(make_head_injury_event(), 1000))

    assert results[0]["status"] == "stored"


def test_head_injury_events_from_two_phones_merge_by_union(player: Player) -> None:
    symptoms = make_head_injury_event(id="event-2", kind="symptoms")
    push_records(player, "headInjuryEvents", make_record(make_head_injury_event(), 2000, "phone-a"))

    push_records(player, "headInjuryEvents", make_record(symptoms, 1000, "phone-b"))

    records = pull_records(player, "headInjuryEvents")["records"]
    assert [record["id"] for record in records] == ["event-1", "event-2"]


def test_a_pain_report_can_be_resolved(player: Player) -> None:
    push_records(player, "painReports", make_record(make_pain_report()))
    resolved = make_pain_report(resolvedAt="2026-10-13T07:30:00.000Z")

    results = push_records(player, "painReports", make_record(resolved, updated_at=2000))

    assert results[0]["status"] == "stored"


def test_a_pain_reports_score_cannot_be_changed(player: Player) -> None:
    push_records(player, "painReports", make_record(make_pain_report(score=7)))

    results = push_records(
        player, "painReports", make_record(make_pain_report(score=1), updated_at=2000)
    )

    assert results[0]["status"] == "stale"
