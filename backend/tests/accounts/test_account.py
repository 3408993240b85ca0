from datetime import date

import pytest
from flask import Flask
from sqlalchemy import select
from werkzeug.test import TestResponse

from eighty.accounts.age import calculate_age
from eighty.accounts.models import User
from eighty.database import db
from tests.support import Player, PlayerFactory, read_json


@pytest.fixture
def new_player(make_player: PlayerFactory) -> Player:
    return make_player(first_name=None, date_of_birth=None, country=None, entitlement=None)


def put_account(player: Player, **overrides: str) -> TestResponse:
    details = {"firstName": "Jo", "dateOfBirth": "2000-03-01", "country": "wales"}
    return player.client.put("/account", json=details | overrides)


def test_onboarding_details_are_stored(new_player: Player) -> None:
    put_account(new_player, firstName=" Siân ")

    assert read_json(new_player.client.get("/account")) == {
        "id": str(new_player.id),
        "email": new_player.email,
        "firstName": "Siân",
        "dateOfBirth": "2000-03-01",
        "country": "wales",
        "parentEmail": None,
        "approval": "none",
        "entitlement": None,
        "hasUsedTrial": False,
    }


def test_a_change_raises_the_account_version(new_player: Player) -> None:
    version = read_json(new_player.client.get("/versions"))["account"]

    put_account(new_player)

    assert read_json(new_player.client.get("/versions"))["account"] == version + 1


def test_the_date_of_birth_cannot_be_changed(new_player: Player) -> None:
    put_account(new_player, dateOfBirth="2012-03-01")

    response = put_account(new_player, dateOfBirth="2000-03-01")

    assert read_json(response)["fields"] == {"dateOfBirth": "Your date of birth can't be changed."}


def test_a_future_date_of_birth_is_a_field_error(new_player: Player) -> None:
    response = put_account(new_player, dateOfBirth="2026-10-13")

    assert list(read_json(response)["fields"]) == ["dateOfBirth"]


def test_a_player_is_accepted_on_their_13th_birthday(new_player: Player) -> None:
    assert put_account(new_player, dateOfBirth="2013-10-12").status_code == 200


def test_under_13_is_refused_and_nothing_is_kept(app: Flask, new_player: Player) -> None:
    response = put_account(new_player, dateOfBirth="2013-10-13")

    assert (response.status_code, read_json(response)["code"]) == (403, "under_minimum_age")
    with app.app_context():
        assert db.session.scalars(select(User)).all() == []


def test_a_name_of_121_characters_is_refused_with_the_limit(new_player: Player) -> None:
    response = put_account(new_player, firstName="a" * 121)

    assert "at most 120 characters" in read_json(response)["fields"]["firstName"]


@pytest.mark.parametrize("first_name", [" ", "Jo\x00", "Jo\r\nBcc: x@example.com"])
def test_a_blank_name_or_control_character_is_refused(new_player: Player, first_name: str) -> None:
    response = put_account(new_player, firstName=first_name)

    assert list(read_json(response)["fields"]) == ["firstName"]


@pytest.mark.parametrize("field", ["approval", "entitlement", "email"])
def test_a_client_cannot_set_a_server_owned_field(new_player: Player, field: str) -> None:
    assert put_account(new_player, **{field: "approved"}).status_code == 422


@pytest.mark.parametrize(
    ("today", "expected_age"), [(date(2025, 2, 28), 12), (date(2025, 3, 1), 13)]
)
def test_a_leap_day_birthday_falls_on_1_march(today: date, expected_age: int) -> None:
    assert calculate_age(date(2012, 2, 29), today) == expected_age
