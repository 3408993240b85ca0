from datetime import date

import pytest
from flask import Flask
from sqlalchemy import func, select

from eighty.accounts.models import User
from eighty.cleanup import delete_expired_rows, forget_former_parents
from eighty.database import Base, db
from tests.support import BORN_14_YEARS_AGO, ManualClock, PlayerFactory

EXPIRING_TABLES = ("passkey_nonces", "passcodes", "parent_links", "device_tokens")


def count_rows(app: Flask, table_name: str) -> int | None:
    with app.app_context():
        return db.session.scalar(select(func.count()).select_from(Base.metadata.tables[table_name]))


@pytest.mark.parametrize(
    ("elapsed_days", "expected_counts"),
    [(0, [1, 1, 1, 1]), (1, [0, 0, 1, 1]), (7, [0, 0, 0, 1]), (90, [0, 0, 0, 0])],
)
def test_deletes_each_row_once_it_has_expired(
    app: Flask,
    make_player: PlayerFactory,
    clock: ManualClock,
    elapsed_days: int,
    expected_counts: list[int],
) -> None:
    minor = make_player(date_of_birth=BORN_14_YEARS_AGO)
    minor.client.post("/passkeys/tickets")
    minor.client.post("/auth/code", json={"email": minor.email})
    minor.client.post("/parent/request", json={"parentEmail": "parent@example.com"})
    clock.advance(days=elapsed_days)

    delete_expired_rows.delay().get()

    assert [count_rows(app, name) for name in EXPIRING_TABLES] == expected_counts


def test_forgets_the_parents_address_at_16(app: Flask, make_player: PlayerFactory) -> None:
    make_player(email="16@example.com", date_of_birth=date(2010, 10, 12), approval="approved")
    make_player(email="15@example.com", date_of_birth=date(2010, 10, 13), approval="approved")

    forget_former_parents.delay().get()

    with app.app_context():
        parent_emails = set(db.session.scalars(select(User.parent_email)))
    assert parent_emails == {None, "parent-of-15@example.com"}


def test_beat_schedules_both_tasks(app: Flask) -> None:
    schedule = app.extensions["celery"].conf.beat_schedule

    assert {entry["task"] for entry in schedule.values()} == {
        "eighty.cleanup.delete_expired_rows",
        "eighty.cleanup.forget_former_parents",
    }
