import csv
import gzip
import io
import json

import pytest

from eighty.sync.collections import COLLECTIONS
from tests.records import make_check_in, make_record, make_set, make_tombstone, push_records
from tests.support import BORN_14_YEARS_AGO, Player, PlayerFactory, read_json


def download_rows(player: Player, path: str) -> list[dict[str, str]]:
    return list(csv.DictReader(io.StringIO(player.client.get(path).data.decode("utf-8-sig"))))


def test_the_export_holds_the_account_and_every_collection(player: Player) -> None:
    push_records(player, "sets", make_record(make_set()))

    export = read_json(player.client.get("/export"))

    assert export["account"]["email"] == player.email
    assert export["records"] == {collection.name: [] for collection in COLLECTIONS} | {
        "sets": [make_set()]
    }


def test_a_compressed_export_of_several_batches_is_valid_json(player: Player) -> None:
    for batch_index in range(3):
        sets = [make_set(id=f"{batch_index}-{index}") for index in range(400)]
        push_records(player, "sets", *map(make_record, sets))

    response = player.client.get("/export", headers={"Accept-Encoding": "gzip"})

    assert len(json.loads(gzip.decompress(response.data))["records"]["sets"]) == 1200


def test_the_export_leaves_out_deleted_records(player: Player) -> None:
    push_records(player, "sets", make_record(make_set()), make_tombstone("set-1", updated_at=2000))

    assert read_json(player.client.get("/export"))["records"]["sets"] == []


def test_an_unapproved_minor_can_export(make_player: PlayerFactory) -> None:
    assert (
        make_player(date_of_birth=BORN_14_YEARS_AGO)
        .client.get("/export", buffered=True)
        .status_code
        == 200
    )


def test_sets_are_exported_in_the_order_logged(player: Player) -> None:
    later = make_set(id="later", kg=102.5, loggedAt="2026-10-12T07:35:00.000Z")
    push_records(player, "sets", make_record(later), make_record(make_set()))

    rows = download_rows(player, "/export/sets.csv")

    assert [(row["kg"], row["reps"], row["metres"]) for row in rows] == [
        ("100", "5", ""),
        ("102.5", "5", ""),
    ]


def test_a_check_ins_negative_score_stays_a_number(player: Player) -> None:
    push_records(player, "checkIns", make_record(make_check_in()))

    [row] = download_rows(player, "/export/check-ins.csv")

    assert (row["score"], row["jumpsCm"], row["overridden"]) == ("-0.25", "31.5 32", "false")


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", ' =HYPERLINK("x","y")'])
def test_text_that_looks_like_a_formula_stays_text(player: Player, text: str) -> None:
    push_records(player, "sets", make_record(make_set(slotId=text)))

    assert download_rows(player, "/export/sets.csv")[0]["slotId"] == f"'{text}"
