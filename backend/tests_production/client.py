"""The app's sync requests, over real HTTP."""

from collections.abc import Iterator
from contextlib import contextmanager
from threading import Event

import requests
import socketio

from tests.records import Json
from tests_production.deployment import REQUEST_TIMEOUT_SECONDS, WebServer


def send_request(
    server: WebServer, token: str, method: str, path: str, body: Json | None = None
) -> requests.Response:
    with requests.Session() as session:
        # The server is on loopback, so a proxy from the environment must not apply.
        session.trust_env = False
        return session.request(
            method,
            server.url + path,
            json=body,
            headers={"Authorization": f"Bearer {token}"},
            timeout=REQUEST_TIMEOUT_SECONDS,
        )


def push_records(
    server: WebServer, token: str, collection: str, records: list[Json]
) -> requests.Response:
    return send_request(server, token, "PUT", f"/records/{collection}", {"records": records})


def pull_all_records(server: WebServer, token: str, collection: str) -> list[Json]:
    records: list[Json] = []
    page: Json = {"cursor": 0, "hasMore": True}
    while page["hasMore"]:
        path = f"/records/{collection}?since={page['cursor']}"
        page = send_request(server, token, "GET", path).json()
        records += page["records"]
    return records


@contextmanager
def connect_socket(server: WebServer, token: str) -> Iterator[Event]:
    """Yield an event that is set when the socket receives `changed`."""
    has_changed = Event()
    client = socketio.Client(reconnection=False, handle_sigint=False)
    client.on("changed", has_changed.set)
    client.connect(
        server.url,
        auth={"token": token},
        transports=["websocket"],
        wait_timeout=REQUEST_TIMEOUT_SECONDS,
    )
    try:
        yield has_changed
    finally:
        client.disconnect()
