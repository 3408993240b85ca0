import json
from dataclasses import replace
from datetime import date

import pytest
from flask import Flask
from werkzeug.test import TestResponse

from eighty.accounts.models import User
from eighty.database import db
from eighty.entitlements.receipts import UnavailableReceiptVerifier
from eighty.entitlements.service import grant_club_month
from eighty.services import EXTENSION_NAME
from tests.records import Json, make_record, make_set, push_records
from tests.support import ManualClock, Player, PlayerFactory, read_json


@pytest.fixture
def unpaid_player(make_player: PlayerFactory) -> Player:
    return make_player(entitlement=None)


def submit_receipt(player: Player, **overrides: str) -> TestResponse:
    receipt = {"id": "purchase-1", "product": "yearly", "status": "trial"} | overrides
    return player.client.post("/entitlements", json={"receipt": json.dumps(receipt)})


def get_entitlement(player: Player) -> Json | None:
    entitlement: Json | None = read_json(player.client.get("/account"))["entitlement"]
    return entitlement


def get_status(player: Player) -> str:
    return str(read_json(player.client.get("/account"))["entitlement"]["status"])


def join_by_partner_link(app: Flask, player: Player) -> bool:
    with app.app_context():
        was_granted = grant_club_month(db.session.get_one(User, player.id))
        db.session.commit()
    return was_granted


def test_a_verified_trial_lasts_14_days(unpaid_player: Player) -> None:
    submit_receipt(unpaid_player)

    assert get_entitlement(unpaid_player) == {
        "product": "yearly",
        "status": "trial",
        "expiresAt": "2026-10-26T08:00:00Z",
    }


def test_an_entitlement_expires_by_itself(unpaid_player: Player, clock: ManualClock) -> None:
    submit_receipt(unpaid_player)

    clock.advance(days=14)

    assert get_status(unpaid_player) == "expired"


def test_a_receipt_that_does_not_verify_grants_nothing(unpaid_player: Player) -> None:
    response = unpaid_player.client.post("/entitlements", json={"receipt": "I paid"})

    assert read_json(response)["code"] == "invalid_receipt"
    assert get_entitlement(unpaid_player) is None


def test_a_second_trial_is_refused(unpaid_player: Player) -> None:
    submit_receipt(unpaid_player)

    response = submit_receipt(unpaid_player, id="purchase-2")

    assert (response.status_code, read_json(response)["code"]) == (409, "trial_already_used")


def test_restoring_a_trial_does_not_extend_it(unpaid_player: Player, clock: ManualClock) -> None:
    submit_receipt(unpaid_player)
    clock.advance(days=10)

    response = submit_receipt(unpaid_player)

    assert read_json(response)["entitlement"]["expiresAt"] == "2026-10-26T08:00:00Z"


def test_a_trial_converts_to_a_paid_subscription(unpaid_player: Player) -> None:
    submit_receipt(unpaid_player)

    submit_receipt(unpaid_player, status="active")

    assert get_status(unpaid_player) == "active"


@pytest.mark.parametrize("status", ["expired", "active", "trial"])
def test_a_receipt_of_another_subscription_does_not_shorten_a_paid_year(
    unpaid_player: Player, status: str
) -> None:
    submit_receipt(unpaid_player, status="active")

    response = submit_receipt(unpaid_player, id="purchase-2", product="monthly", status=status)

    assert read_json(response)["entitlement"]["expiresAt"] == "2027-10-12T08:00:00Z"


def test_a_refunded_subscription_ends(unpaid_player: Player) -> None:
    submit_receipt(unpaid_player, status="active")

    submit_receipt(unpaid_player, status="expired")

    assert get_status(unpaid_player) == "expired"


def test_one_purchase_cannot_unlock_two_accounts(
    unpaid_player: Player, make_player: PlayerFactory
) -> None:
    submit_receipt(make_player(), status="active")

    response = submit_receipt(unpaid_player, status="active")

    assert read_json(response)["code"] == "receipt_in_use"
    assert get_entitlement(unpaid_player) is None


def test_the_production_verifier_grants_nothing(
    app: Flask, unpaid_player: Player, monkeypatch: pytest.MonkeyPatch
) -> None:
    services = replace(
        app.extensions[EXTENSION_NAME], receipt_verifier=UnavailableReceiptVerifier()
    )
    monkeypatch.setitem(app.extensions, EXTENSION_NAME, services)

    assert read_json(submit_receipt(unpaid_player))["code"] == "purchases_unavailable"


def test_an_adult_gets_a_club_month(app: Flask, unpaid_player: Player) -> None:
    join_by_partner_link(app, unpaid_player)

    assert get_entitlement(unpaid_player) == {
        "product": "clubMonth",
        "status": "active",
        "expiresAt": "2026-11-12T08:00:00Z",
    }


def test_the_club_month_is_granted_once(
    app: Flask, unpaid_player: Player, clock: ManualClock
) -> None:
    join_by_partner_link(app, unpaid_player)
    clock.advance(days=60)

    assert join_by_partner_link(app, unpaid_player) is False


def test_a_17_year_old_gets_no_club_month(app: Flask, make_player: PlayerFactory) -> None:
    assert join_by_partner_link(app, make_player(date_of_birth=date(2008, 10, 13))) is False


def test_a_club_month_does_not_shorten_a_subscription(app: Flask, unpaid_player: Player) -> None:
    submit_receipt(unpaid_player, status="active")

    join_by_partner_link(app, unpaid_player)

    assert read_json(unpaid_player.client.get("/account"))["entitlement"]["product"] == "yearly"


def test_an_operator_can_grant_access(app: Flask, unpaid_player: Player) -> None:
    app.test_cli_runner().invoke(args=["entitlements", "grant", unpaid_player.email, "--days", "7"])

    assert get_entitlement(unpaid_player) == {
        "product": "monthly",
        "status": "active",
        "expiresAt": "2026-10-19T08:00:00Z",
    }


def test_an_operator_can_end_access(app: Flask, player: Player) -> None:
    app.test_cli_runner().invoke(args=["entitlements", "end", player.email])

    assert get_status(player) == "expired"


def test_the_operator_command_names_an_unknown_address(app: Flask) -> None:
    result = app.test_cli_runner().invoke(args=["entitlements", "end", "nobody@example.com"])

    assert "no account has the address nobody@example.com" in result.output


def test_sync_stays_open_after_expiry(make_player: PlayerFactory) -> None:
    results = push_records(make_player(entitlement="expired"), "sets", make_record(make_set()))

    assert results[0]["status"] == "stored"
