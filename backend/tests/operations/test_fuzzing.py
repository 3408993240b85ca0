"""Schemathesis generates valid and invalid requests from docs/openapi.json, with a fixed seed."""

import os
from typing import Any

import pytest
import schemathesis
from flask import Flask
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from dev.settings import BACKEND_DIRECTORY
from tests.support import PlayerFactory

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "10"))

config = schemathesis.Config.from_dict({"seed": 80, "phases": {"coverage": {"enabled": False}}})
schema = schemathesis.openapi.from_path(
    BACKEND_DIRECTORY.parent / "docs/openapi.json", config=config
)


@schema.parametrize()
@settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
@pytest.mark.usefixtures("without_rate_limits")
def test_no_request_causes_a_server_error(
    case: "schemathesis.Case[Any]", app: Flask, make_player: PlayerFactory
) -> None:
    # A new player each time, since a request may sign out or delete the account.
    token = make_player().token
    # The WSGI transport does not decompress responses.
    headers = {"Authorization": f"Bearer {token}", "Accept-Encoding": "identity"}

    response = case.call(app=app, headers=headers)

    case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])
