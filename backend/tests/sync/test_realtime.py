import pytest
from flask import Flask
from flask_socketio import SocketIOTestClient

from eighty.realtime import notify_users, socketio
from tests.records import make_record, make_set, push_records
from tests.support import Player, PlayerFactory


def connect_socket(app: Flask, player: Player) -> SocketIOTestClient:
    return socketio.test_client(app, auth={"token": player.token})


def list_events(socket: SocketIOTestClient) -> list[str]:
    return [event["name"] for event in socket.get_received()]


def test_a_push_notifies_the_players_socket(app: Flask, player: Player) -> None:
    socket = connect_socket(app, player)

    push_records(player, "sets", make_record(make_set()))

    assert list_events(socket) == ["changed"]


def test_a_repeated_push_notifies_nobody(app: Flask, player: Player) -> None:
    push_records(player, "sets", make_record(make_set()))
    socket = connect_socket(app, player)

    push_records(player, "sets", make_record(make_set()))

    assert list_events(socket) == []


def test_another_players_socket_is_not_notified(app: Flask, make_player: PlayerFactory) -> None:
    socket = connect_socket(app, make_player())

    push_records(make_player(), "sets", make_record(make_set()))

    assert list_events(socket) == []


def test_notifying_no_users_is_not_a_broadcast(app: Flask, player: Player) -> None:
    socket = connect_socket(app, player)

    notify_users([])

    assert list_events(socket) == []


@pytest.mark.parametrize("auth", [None, {"token": "not-a-jwt"}, {"token": 1}])
def test_a_socket_needs_a_token(app: Flask, auth: dict[str, object] | None) -> None:
    assert not socketio.test_client(app, auth=auth).is_connected()


def test_a_revoked_token_cannot_connect(app: Flask, player: Player) -> None:
    player.client.post("/auth/sign-out")

    assert not connect_socket(app, player).is_connected()
