import pytest
from flask.testing import FlaskClient

from tests.passkeys.authenticator import USER_PRESENT, Authenticator
from tests.passkeys.flows import (
    build_sign_in_url,
    create_registration_url,
    exchange_code,
    get_authorization_code,
    prepare_assertion,
    register_passkey,
    submit_assertion,
)
from tests.records import Json
from tests.support import ManualClock, Player, PlayerFactory, read_json


@pytest.fixture
def authenticator(player: Player) -> Authenticator:
    """An authenticator that holds a passkey of `player`."""
    registered_authenticator = Authenticator()
    register_passkey(player, registered_authenticator)
    return registered_authenticator


def list_passkeys(player: Player) -> list[Json]:
    passkeys: list[Json] = read_json(player.client.get("/passkeys"))["passkeys"]
    return passkeys


def test_registration_returns_to_the_app_with_its_state(player: Player) -> None:
    response = register_passkey(player, Authenticator())

    assert "eighty://passkey?result=registered&amp;state=state-1" in response.text


def test_a_passkey_is_listed_by_its_device(player: Player, authenticator: Authenticator) -> None:
    assert [passkey["name"] for passkey in list_passkeys(player)] == ["iPhone"]


def test_a_passkey_signs_its_owner_in(
    client: FlaskClient, player: Player, authenticator: Authenticator
) -> None:
    response = exchange_code(client, get_authorization_code(client, authenticator))

    assert read_json(response)["account"]["id"] == str(player.id)


def test_a_ticket_works_once(client: FlaskClient, player: Player) -> None:
    url = create_registration_url(player)

    assert [client.get(url).status_code for _ in range(2)] == [200, 410]


def test_a_ticket_expires_after_five_minutes(
    client: FlaskClient, player: Player, clock: ManualClock
) -> None:
    url = create_registration_url(player)
    clock.advance(minutes=5)

    assert client.get(url).status_code == 410


def test_a_ticket_is_not_an_authorization_code(client: FlaskClient, player: Player) -> None:
    ticket = read_json(player.client.post("/passkeys/tickets"))["ticket"]

    assert exchange_code(client, ticket).status_code == 422


def test_registration_requires_user_verification(player: Player) -> None:
    unverified_authenticator = Authenticator()
    unverified_authenticator.flags = USER_PRESENT

    register_passkey(player, unverified_authenticator)

    assert list_passkeys(player) == []


def test_a_credential_cannot_be_registered_to_a_second_account(
    make_player: PlayerFactory, authenticator: Authenticator
) -> None:
    assert register_passkey(make_player(), authenticator).status_code == 422


def test_an_11th_passkey_is_refused_with_the_limit(player: Player) -> None:
    for _ in range(10):
        register_passkey(player, Authenticator())

    response = player.client.post("/passkeys/tickets")

    assert read_json(response)["message"] == "You can have up to 10 passkeys. Remove one first."


def test_sign_in_requires_user_verification(
    client: FlaskClient, authenticator: Authenticator
) -> None:
    authenticator.flags = USER_PRESENT

    assert submit_assertion(client, authenticator).status_code == 422


def test_an_assertion_for_another_origin_is_refused(
    client: FlaskClient, authenticator: Authenticator
) -> None:
    authenticator.origin = "https://other.example.com"

    assert submit_assertion(client, authenticator).status_code == 422


def test_an_assertion_signed_with_another_key_is_refused(
    client: FlaskClient, authenticator: Authenticator
) -> None:
    authenticator.private_key = Authenticator().private_key

    assert submit_assertion(client, authenticator).status_code == 422


def test_an_assertion_works_once(client: FlaskClient, authenticator: Authenticator) -> None:
    form = prepare_assertion(client, authenticator)

    responses = [client.post(build_sign_in_url(), data=form) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 422]


@pytest.mark.parametrize("credential", ["", "{", "[]", '{"id": 1}', "[" * 19_000], ids=range(5))
def test_a_malformed_credential_offers_another_try(
    client: FlaskClient, authenticator: Authenticator, credential: str
) -> None:
    form = prepare_assertion(client, authenticator) | {"credential": credential}

    assert "That passkey didn’t sign you in" in client.post(build_sign_in_url(), data=form).text


def test_a_code_needs_its_pkce_verifier(client: FlaskClient, authenticator: Authenticator) -> None:
    code = get_authorization_code(client, authenticator)

    assert exchange_code(client, code, verifier="x" * 43).status_code == 422


def test_a_code_works_once(client: FlaskClient, authenticator: Authenticator) -> None:
    code = get_authorization_code(client, authenticator)

    assert [exchange_code(client, code).status_code for _ in range(2)] == [200, 422]


@pytest.mark.parametrize(
    ("redirect_uri", "expected_status"),
    [
        ("http://localhost:8081/passkey", 200),
        ("https://other.example.com/passkey", 422),
        ("eighty://passkey/other", 422),
        ("http://localhost:80@other.example.com/passkey", 422),
        ("javascript:void(0)", 422),
    ],
)
def test_only_an_allowed_redirect_uri_gets_the_page(
    client: FlaskClient, redirect_uri: str, expected_status: int
) -> None:
    assert client.get(build_sign_in_url(redirect_uri=redirect_uri)).status_code == expected_status


def test_a_removed_passkey_no_longer_signs_in(
    client: FlaskClient, player: Player, authenticator: Authenticator
) -> None:
    player.client.delete(f"/passkeys/{list_passkeys(player)[0]['id']}")

    assert submit_assertion(client, authenticator).status_code == 422


def test_another_player_cannot_list_a_passkey(
    make_player: PlayerFactory, authenticator: Authenticator
) -> None:
    assert list_passkeys(make_player()) == []


def test_another_player_cannot_remove_a_passkey(
    player: Player, make_player: PlayerFactory, authenticator: Authenticator
) -> None:
    response = make_player().client.delete(f"/passkeys/{list_passkeys(player)[0]['id']}")

    assert (response.status_code, len(list_passkeys(player))) == (404, 1)
