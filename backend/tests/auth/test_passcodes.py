import re
from collections import Counter
from functools import partial

import pytest
from flask import Flask
from flask.testing import FlaskClient
from sqlalchemy import select
from werkzeug.test import TestResponse

from dev.outbox import Outbox
from eighty.auth.models import Passcode
from eighty.database import db
from tests.support import ManualClock, Player, read_json, run_concurrently

EMAIL = "jo@example.com"


def request_code(client: FlaskClient, outbox: Outbox, email: str = EMAIL) -> str:
    client.post("/auth/code", json={"email": email})
    return str(re.findall(r"\d{6}", outbox.messages[0].text)[0])


def verify_code(client: FlaskClient, code: str, email: str = EMAIL) -> TestResponse:
    return client.post("/auth/verify", json={"email": email, "code": code})


def make_wrong_code(code: str) -> str:
    return "000001" if code == "000000" else "000000"


def test_the_emailed_code_signs_a_new_player_in(client: FlaskClient, outbox: Outbox) -> None:
    token = read_json(verify_code(client, request_code(client, outbox)))["token"]

    response = client.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert read_json(response)["email"] == "jo@example.com"


def test_addresses_are_trimmed_and_compared_without_case(
    client: FlaskClient, outbox: Outbox, player: Player
) -> None:
    code = request_code(client, outbox, f"  {player.email.upper()} ")

    response = verify_code(client, code, player.email)

    assert read_json(response)["account"]["id"] == str(player.id)


def test_the_reply_does_not_show_whether_an_account_exists(
    client: FlaskClient, player: Player
) -> None:
    responses = [client.post("/auth/code", json={"email": to}) for to in (player.email, EMAIL)]

    assert [(response.status_code, response.data) for response in responses] == [(204, b"")] * 2


@pytest.mark.parametrize("email", ["", "jo", "jo@example", "a@example.com\nBcc: b@example.com"])
def test_an_invalid_address_gets_a_message_at_its_field(client: FlaskClient, email: str) -> None:
    response = client.post("/auth/code", json={"email": email})

    assert read_json(response)["fields"] == {
        "email": "Enter an email address, like name@example.com."
    }


def test_the_code_is_stored_as_an_argon2_hash(
    app: Flask, client: FlaskClient, outbox: Outbox
) -> None:
    request_code(client, outbox)

    with app.app_context():
        code_hash = db.session.scalars(select(Passcode.code_hash)).one()

    assert code_hash.startswith("$argon2id$v=19$m=19456,t=2,p=1$")


def test_a_code_expires_after_ten_minutes(
    client: FlaskClient, outbox: Outbox, clock: ManualClock
) -> None:
    code = request_code(client, outbox)
    clock.advance(minutes=10)

    assert read_json(verify_code(client, code))["code"] == "code_expired"


def test_a_code_does_not_work_for_another_address(client: FlaskClient, outbox: Outbox) -> None:
    code = request_code(client, outbox)

    assert verify_code(client, code, "other@example.com").status_code == 422


@pytest.mark.parametrize(("wrong_guess_count", "expected_status"), [(4, 200), (5, 422)])
def test_a_code_allows_five_attempts(
    client: FlaskClient, outbox: Outbox, wrong_guess_count: int, expected_status: int
) -> None:
    code = request_code(client, outbox)
    for _ in range(wrong_guess_count):
        verify_code(client, make_wrong_code(code))

    assert verify_code(client, code).status_code == expected_status


def test_a_new_code_has_five_attempts_of_its_own(client: FlaskClient, outbox: Outbox) -> None:
    first_code = request_code(client, outbox)
    for _ in range(5):
        verify_code(client, make_wrong_code(first_code))

    assert verify_code(client, request_code(client, outbox)).status_code == 200


def test_concurrent_guesses_stop_at_five(client: FlaskClient, outbox: Outbox) -> None:
    wrong_code = make_wrong_code(request_code(client, outbox))

    responses = run_concurrently([partial(verify_code, client, wrong_code)] * 20)

    assert Counter(read_json(response)["code"] for response in responses) == {
        "code_incorrect": 5,
        "code_expired": 15,
    }


def test_concurrent_uses_of_the_right_code_sign_in_once(
    client: FlaskClient, outbox: Outbox
) -> None:
    code = request_code(client, outbox)

    responses = run_concurrently([partial(verify_code, client, code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


def test_a_sixth_code_for_one_address_is_refused_with_the_limit(client: FlaskClient) -> None:
    responses = [client.post("/auth/code", json={"email": EMAIL}) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]
    assert read_json(responses[5])["message"] == "Too many tries. The limit is 5 every 15 minutes."


def test_a_rate_limited_response_says_when_to_retry(client: FlaskClient) -> None:
    responses = [client.post("/auth/code", json={"email": EMAIL}) for _ in range(6)]

    assert "Retry-After" in responses[5].headers


def test_one_addresses_limit_does_not_affect_another(client: FlaskClient) -> None:
    for _ in range(6):
        client.post("/auth/code", json={"email": EMAIL})

    assert client.post("/auth/code", json={"email": "other@example.com"}).status_code == 204


def test_guesses_from_one_ip_address_are_limited(client: FlaskClient) -> None:
    responses = [verify_code(client, "000000", f"{index}@example.com") for index in range(121)]

    assert [response.status_code for response in responses[-2:]] == [422, 429]
