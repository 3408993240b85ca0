import re
from random import Random
from typing import Any, cast

import pytest
from apiflask import APIFlask

from bench.route_scenario import run_route_scenario
from dev.outbox import Outbox

PATH_PARAMETER = re.compile(r"<(?:\w+:)?(\w+)>")

pytestmark = pytest.mark.usefixtures("without_rate_limits")


def count_queries(app: APIFlask, outbox: Outbox, day_count: int) -> dict[str, int]:
    costs = run_route_scenario(app, outbox, Random(day_count), day_count)
    return {route: cost.query_count for route, cost in costs.items()}


def test_the_scenario_calls_every_api_route(app: APIFlask, outbox: Outbox) -> None:
    paths = cast(dict[str, Any], app.spec)["paths"]
    api_routes = {f"{method.upper()} {path}" for path in paths for method in paths[path]}

    called_routes = {PATH_PARAMETER.sub(r"{\1}", route) for route in count_queries(app, outbox, 9)}

    assert api_routes - called_routes == set()


def test_no_routes_query_count_grows_with_the_data(app: APIFlask, outbox: Outbox) -> None:
    assert count_queries(app, outbox, day_count=9) == count_queries(app, outbox, day_count=900)


def test_an_idle_sync_takes_three_queries(app: APIFlask, outbox: Outbox) -> None:
    assert count_queries(app, outbox, day_count=9)["GET /versions"] == 3
