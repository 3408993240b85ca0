"""The processes of docs/deployment.md, run from a copy of the server that has no dev/."""

import os
import re
import secrets
import shutil
import signal
import subprocess
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

import requests

from dev.settings import BACKEND_DIRECTORY
from tests.smtp_server import Mailbox, find_free_port, run_smtp_server
from tests_production.processes import (
    TIMEOUT_SECONDS,
    PostgresqlCluster,
    RedisServer,
    run_postgresql,
    run_process,
    wait_until,
)

REQUEST_TIMEOUT_SECONDS = 30
BACKGROUND_COMMANDS = {
    "worker": ["celery", "--app", "eighty.worker", "worker", "--concurrency=1", "--loglevel=INFO"],
    "beat": ["celery", "--app", "eighty.worker", "beat", "--loglevel=INFO"],
}


@dataclass(frozen=True)
class WebServer:
    """A gunicorn with one worker, so that a test decides which worker gets a request."""

    url: str
    log_path: Path

    def get_status(self, path: str, headers: dict[str, str] | None = None) -> int | None:
        try:
            response = requests.get(
                self.url + path, headers=headers, timeout=REQUEST_TIMEOUT_SECONDS
            )
        except requests.RequestException:
            return None
        return response.status_code

    def wait_until_ready(self) -> None:
        wait_until(lambda: self.get_status("/ready") == 200, f"{self.log_path} is ready")

    def get_worker_pid(self) -> int:
        return int(re.findall(r"Booting worker with pid: (\d+)", self.log_path.read_text())[-1])

    def read_worker_memory_mb(self) -> float:
        resident_kilobytes = subprocess.check_output(
            ["ps", "-o", "rss=", str(self.get_worker_pid())]
        )
        return int(resident_kilobytes) / 1024

    def kill_worker(self) -> None:
        os.kill(self.get_worker_pid(), signal.SIGKILL)


@dataclass(frozen=True)
class Deployment:
    directory: Path
    environment: dict[str, str]
    cluster: PostgresqlCluster
    redis: RedisServer
    mailbox: Mailbox
    servers: list[WebServer]

    def request_passcode(self, email: str) -> str:
        """Return the code that the Celery worker delivers to `email` over SMTP."""
        url = f"{self.servers[0].url}/auth/code"
        requests.post(
            url, json={"email": email}, timeout=REQUEST_TIMEOUT_SECONDS
        ).raise_for_status()

        def list_subjects() -> list[str]:
            return [
                message["Subject"] for message in self.mailbox.messages if message["To"] == email
            ]

        wait_until(list_subjects, "the passcode is delivered")
        return list_subjects()[0][:6]

    def sign_in(self, email: str | None = None) -> str:
        """Sign a new adult player in, and return their token."""
        email = email or f"{uuid4().hex}@example.com"
        response = requests.post(
            f"{self.servers[1].url}/auth/verify",
            json={"email": email, "code": self.request_passcode(email)},
            timeout=REQUEST_TIMEOUT_SECONDS,
        )
        response.raise_for_status()
        token = str(response.json()["token"])
        # The server refuses training data until it knows the player's age.
        requests.put(
            f"{self.servers[1].url}/account",
            json={"firstName": "Player", "dateOfBirth": "2000-01-01", "country": "england"},
            headers={"Authorization": f"Bearer {token}"},
            timeout=REQUEST_TIMEOUT_SECONDS,
        ).raise_for_status()
        return token

    def run_command(self, *command: str) -> None:
        subprocess.run(
            [sys.executable, "-m", *command],
            cwd=self.directory,
            env=self.environment,
            timeout=TIMEOUT_SECONDS,
            check=True,
        )

    def read_logs(self) -> str:
        return "".join(path.read_text() for path in sorted(self.directory.glob("*.log")))


def copy_release(directory: Path) -> None:
    for name in ("eighty", "migrations"):
        shutil.copytree(BACKEND_DIRECTORY / name, directory / name)
    for name in ("alembic.ini", "gunicorn.conf.py"):
        shutil.copy(BACKEND_DIRECTORY / name, directory)


@contextmanager
def run_deployment(directory: Path) -> Iterator[Deployment]:
    copy_release(directory)
    with ExitStack() as stack:
        cluster = stack.enter_context(run_postgresql())
        redis = RedisServer(directory)
        stack.callback(redis.kill)
        redis.start()
        mailbox = stack.enter_context(run_smtp_server())
        environment = {
            "PATH": os.environ["PATH"],
            "DATABASE_URL": cluster.url,
            "REDIS_URL": redis.url,
            "SECRET_KEY": secrets.token_hex(32),
            "PUBLIC_URL": "https://eighty.example.com",
            "MEDIA_DIRECTORY": str(directory / "media"),
            "TRUSTED_PROXY_COUNT": "1",
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(mailbox.port),
            "SMTP_SECURITY": "none",
            "SMTP_SENDER": "Eighty <hello@eighty.example.com>",
        }
        deployment = Deployment(directory, environment, cluster, redis, mailbox, servers=[])
        deployment.run_command("alembic", "upgrade", "head")

        def start_process(name: str, command: list[str], **variables: str) -> Path:
            log_path = directory / f"{name}.log"
            full_command = [sys.executable, "-m", *command]
            stack.enter_context(run_process(full_command, log_path, environment | variables))
            return log_path

        for name, command in BACKGROUND_COMMANDS.items():
            start_process(name, command)
        for name in ("web-1", "web-2"):
            address = f"127.0.0.1:{find_free_port()}"
            log_path = start_process(name, ["gunicorn"], BIND=address)
            deployment.servers.append(WebServer(f"http://{address}", log_path))
        for server in deployment.servers:
            server.wait_until_ready()
        yield deployment
