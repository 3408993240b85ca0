from flask import Flask

from tests.records import make_record, make_set, pull_records, push_records
from tests.support import ManualClock, Player, read_json


def mark_restored(app: Flask) -> None:
    app.test_cli_runner().invoke(args=["sync", "mark-restored"], catch_exceptions=False)


def get_restore_time(player: Player) -> int:
    return int(read_json(player.client.get("/versions"))["restoredAt"])


def test_the_restore_time_is_zero_before_any_restore(player: Player) -> None:
    assert get_restore_time(player) == 0


def test_versions_report_the_latest_restore(app: Flask, player: Player, clock: ManualClock) -> None:
    mark_restored(app)
    clock.advance(seconds=1)

    mark_restored(app)

    assert get_restore_time(player) == 1_791_792_001_000


def test_a_resent_record_does_not_undo_a_later_edit(app: Flask, player: Player) -> None:
    push_records(player, "sets", make_record(make_set(kg=105), updated_at=2000))
    mark_restored(app)

    push_records(player, "sets", make_record(make_set(kg=100), updated_at=1000))

    assert pull_records(player, "sets")["records"][0]["data"]["kg"] == 105
