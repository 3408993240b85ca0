from collections.abc import Iterator

import pytest

from tests_production.deployment import Deployment, run_deployment


@pytest.fixture(scope="session")
def shared_deployment(tmp_path_factory: pytest.TempPathFactory) -> Iterator[Deployment]:
    with run_deployment(tmp_path_factory.mktemp("release")) as deployment:
        yield deployment


@pytest.fixture
def deployment(shared_deployment: Deployment) -> Deployment:
    for server in shared_deployment.servers:
        server.wait_until_ready()
    return shared_deployment
