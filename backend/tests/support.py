"""Helpers shared by the tests."""

from collections.abc import Callable, Iterable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from threading import Barrier
from typing import Any, TypeVar
from uuid import UUID

from flask import Flask
from flask.testing import FlaskClient
from werkzeug.test import TestResponse

START_TIME = datetime(2026, 10, 12, 8, 0, tzinfo=UTC)
BORN_14_YEARS_AGO = date(2012, 6, 1)

ResultT = TypeVar("ResultT")


class ManualClock:
    def __init__(self) -> None:
        self.now = START_TIME

    def __call__(self) -> datetime:
        return self.now

    def advance(self, **duration: float) -> None:
        self.now += timedelta(**duration)


@dataclass(frozen=True)
class Player:
    """A signed-in player. `client` sends their token with every request."""

    id: UUID
    email: str
    token: str
    client: FlaskClient


PlayerFactory = Callable[..., Player]


def create_authorized_client(app: Flask, token: str) -> FlaskClient:
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return client


def read_json(response: TestResponse) -> Any:
    """Return the JSON body, typed so that a test can index it."""
    return response.get_json()


def run_concurrently(actions: Iterable[Callable[[], ResultT]]) -> list[ResultT]:
    """Start every action at the same moment, each in its own thread."""
    action_list = list(actions)
    barrier = Barrier(len(action_list))

    def run_action(action: Callable[[], ResultT]) -> ResultT:
        barrier.wait()
        return action()

    with ThreadPoolExecutor(len(action_list)) as executor:
        return list(executor.map(run_action, action_list))
