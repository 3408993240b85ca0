import io
from uuid import uuid4

import pytest
from flask import Flask
from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from eighty.errors import MEGABYTE
from eighty.settings import Settings
from tests.support import Player, create_authorized_client, read_json

MP4_HEADER = b"\x00\x00\x00\x18ftypisom"


@pytest.fixture
def operator(app: Flask, settings: Settings) -> FlaskClient:
    assert settings.operator_token is not None
    return create_authorized_client(app, settings.operator_token.get_secret_value())


def upload_clip(client: FlaskClient, content: bytes = MP4_HEADER + b"frames") -> TestResponse:
    file = (io.BytesIO(content), "../clip.mp4", "video/mp4")
    return client.post("/media", data={"exerciseId": "backSquat", "file": file})


def test_an_uploaded_clip_is_listed_for_players(operator: FlaskClient, player: Player) -> None:
    clip_id = read_json(upload_clip(operator))["id"]

    response = player.client.get("/media")

    assert read_json(response) == {"clips": [{"id": clip_id, "exerciseId": "backSquat"}]}


def test_a_clip_is_served_by_range(operator: FlaskClient, client: FlaskClient) -> None:
    clip_id = read_json(upload_clip(operator))["id"]

    response = client.get(f"/media/{clip_id}", headers={"Range": "bytes=12-14"})

    assert (response.status_code, response.mimetype, response.data) == (206, "video/mp4", b"fra")


def test_a_new_upload_deletes_the_exercises_earlier_clip(
    operator: FlaskClient, client: FlaskClient
) -> None:
    earlier_id = read_json(upload_clip(operator))["id"]

    upload_clip(operator)

    assert client.get(f"/media/{earlier_id}").status_code == 404


def test_an_unknown_clip_is_not_found(client: FlaskClient) -> None:
    assert read_json(client.get(f"/media/{uuid4()}"))["code"] == "not_found"


def test_a_player_cannot_upload(player: Player) -> None:
    assert upload_clip(player.client).status_code == 401


def test_nobody_can_upload_while_the_operator_token_is_unset(
    operator: FlaskClient, settings: Settings, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(settings, "operator_token", None)

    assert upload_clip(operator).status_code == 401


@pytest.mark.parametrize("content", [b"", b"<html></html>", b"\x00\x00\x00\x18ftypheic"])
def test_a_file_that_is_not_mp4_is_refused(operator: FlaskClient, content: bytes) -> None:
    response = upload_clip(operator, content)

    assert read_json(response)["fields"] == {"file": "A clip must be an MP4 video."}


def test_a_missing_file_is_a_field_error(operator: FlaskClient) -> None:
    response = operator.post("/media", data={"exerciseId": "backSquat"})

    assert list(read_json(response)["fields"]) == ["file"]


def test_a_clip_of_20_megabytes_is_accepted(operator: FlaskClient) -> None:
    assert upload_clip(operator, MP4_HEADER.ljust(20 * MEGABYTE)).status_code == 201


@pytest.mark.parametrize("byte_count", [20 * MEGABYTE + 1, 21 * MEGABYTE])
def test_a_larger_clip_is_refused_with_the_limit(operator: FlaskClient, byte_count: int) -> None:
    response = upload_clip(operator, MP4_HEADER.ljust(byte_count))

    assert read_json(response)["message"] == "That is larger than the limit of 20 MB."
