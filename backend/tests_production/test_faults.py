from collections.abc import Iterator
from contextlib import contextmanager
from threading import Event, Thread
from uuid import uuid4

import requests

from tests.records import make_record, make_set
from tests_production.client import pull_all_records, push_records, send_request
from tests_production.deployment import Deployment, WebServer
from tests_production.processes import wait_until

WRITERS_PER_SERVER = 2

WRITE_INTERVAL_SECONDS = 0.05
MAX_WRITES_PER_WRITER = 2000


class WriteLoad:
    """Pushes sets from several threads, and notes which the server acknowledged."""

    def __init__(self, token: str) -> None:
        self.token = token
        self.acknowledged_ids: list[str] = []
        self.failure_statuses: set[int | None] = set()
        self.should_stop = Event()

    def write_sets(self, server: WebServer) -> None:
        for _ in range(MAX_WRITES_PER_WRITER):
            if self.should_stop.wait(WRITE_INTERVAL_SECONDS):
                return
            self.write_set(server)

    def write_set(self, server: WebServer) -> None:
        record = make_record(make_set(id=str(uuid4())))
        try:
            response = push_records(server, self.token, "sets", [record])
        except requests.RequestException:
            self.failure_statuses.add(None)
            return
        if response.ok:
            self.acknowledged_ids.append(record["id"])
        else:
            self.failure_statuses.add(response.status_code)

    def wait_for_writes(self, count: int) -> None:
        target_count = len(self.acknowledged_ids) + count
        wait_until(lambda: len(self.acknowledged_ids) >= target_count, f"{count} writes succeed")


@contextmanager
def run_write_load(deployment: Deployment) -> Iterator[WriteLoad]:
    load = WriteLoad(deployment.sign_in())
    servers = deployment.servers * WRITERS_PER_SERVER
    threads = [Thread(target=load.write_sets, args=(server,)) for server in servers]
    for thread in threads:
        thread.start()
    try:
        yield load
    finally:
        load.should_stop.set()
        for thread in threads:
            thread.join()


def test_every_acknowledged_write_survives_a_killed_worker_and_a_database_crash(
    deployment: Deployment,
) -> None:
    with run_write_load(deployment) as load:
        load.wait_for_writes(40)
        deployment.servers[0].kill_worker()
        deployment.servers[0].wait_until_ready()
        load.wait_for_writes(40)
        deployment.cluster.crash()
        wait_until(lambda: 503 in load.failure_statuses, "a write meets the outage")
        deployment.cluster.start()
        load.wait_for_writes(40)

    stored_records = pull_all_records(deployment.servers[0], load.token, "sets")
    assert set(load.acknowledged_ids) <= {record["id"] for record in stored_records}
    # A 401 would sign the player out, and a 500 would be an unhandled error.
    assert load.failure_statuses <= {None, 429, 503}


def test_a_server_without_its_database_is_alive_but_not_ready(deployment: Deployment) -> None:
    server = deployment.servers[0]
    deployment.cluster.crash()

    statuses = (server.get_status("/health"), server.get_status("/ready"))

    deployment.cluster.start()
    assert statuses == (200, 503)


def test_a_write_is_acknowledged_while_redis_is_down(deployment: Deployment) -> None:
    token = deployment.sign_in()
    deployment.redis.kill()

    response = push_records(deployment.servers[0], token, "sets", [make_record(make_set())])

    deployment.redis.start()
    assert response.status_code == 200


def test_a_passcode_request_reports_that_redis_is_down(deployment: Deployment) -> None:
    deployment.redis.kill()

    response = send_request(
        deployment.servers[0], "", "POST", "/auth/code", {"email": "outage@example.com"}
    )

    deployment.redis.start()
    assert response.status_code == 503
