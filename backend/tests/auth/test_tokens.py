import jwt
import pytest
from flask import Flask

from tests.support import ManualClock, Player, PlayerFactory, create_authorized_client, read_json


@pytest.mark.parametrize("token", ["", "not-a-jwt", "a.b.c", "é.é.é"])
def test_a_malformed_token_is_unauthenticated(app: Flask, token: str) -> None:
    response = create_authorized_client(app, token).get("/account")

    assert (response.status_code, read_json(response)["code"]) == (401, "unauthenticated")


def test_a_token_signed_with_another_key_is_unauthenticated(app: Flask, player: Player) -> None:
    claims = jwt.decode(player.token, options={"verify_signature": False})
    token = jwt.encode(claims, "another-key-of-at-least-32-characters")

    assert create_authorized_client(app, token).get("/account").status_code == 401


def test_signing_out_revokes_the_token(player: Player) -> None:
    player.client.post("/auth/sign-out")

    assert read_json(player.client.get("/account"))["code"] == "unauthenticated"


def test_signing_out_leaves_other_devices_signed_in(make_player: PlayerFactory) -> None:
    first_phone = make_player()
    second_phone = make_player(email=first_phone.email)

    first_phone.client.post("/auth/sign-out")

    assert second_phone.client.get("/account").status_code == 200


def test_an_unused_token_expires_after_90_days(player: Player, clock: ManualClock) -> None:
    clock.advance(days=90)

    assert player.client.get("/account").status_code == 401


def test_a_token_in_use_is_renewed(player: Player, clock: ManualClock) -> None:
    clock.advance(days=89)
    player.client.get("/versions")
    clock.advance(days=89)

    assert player.client.get("/account").status_code == 200


def test_a_deleted_accounts_token_says_so(player: Player) -> None:
    player.client.delete("/account")

    response = player.client.get("/versions")

    assert (response.status_code, read_json(response)["code"]) == (401, "account_deleted")
