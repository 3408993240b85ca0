import os
import subprocess
import sys
from pathlib import Path

import pytest
from flask import Flask
from sqlalchemy import func, select

from dev.logins import LOGINS
from dev.seed import seed_database
from dev.settings import BACKEND_DIRECTORY
from eighty.accounts.models import User
from eighty.database import db
from eighty.sync.models import StoredRecord
from tests.support import ManualClock


@pytest.mark.parametrize("weekday", [0, 6])
def test_the_seed_creates_every_test_login(app: Flask, clock: ManualClock, weekday: int) -> None:
    clock.advance(days=weekday)

    with app.app_context():
        seed_database()
        emails = set(db.session.scalars(select(User.email)))

    assert emails == {login.email for login in LOGINS}


def test_a_second_seed_adds_nothing(app: Flask) -> None:
    count_query = select(func.count()).select_from(StoredRecord)
    with app.app_context():
        seed_database()
        record_count = db.session.scalar(count_query)

        seed_database()

        assert db.session.scalar(count_query) == record_count


def test_an_unreachable_database_is_reported_in_one_line(tmp_path: Path) -> None:
    environment = os.environ | {"DATABASE_URL": f"postgresql:///eighty?host={tmp_path}"}

    result = subprocess.run(
        [sys.executable, "-m", "dev"],
        cwd=BACKEND_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
        timeout=60,
    )

    [line] = result.stderr.splitlines()
    assert line.startswith("Error: cannot use PostgreSQL at DATABASE_URL=")
    assert result.returncode == 1
