"""Operator commands: `flask sync ...`."""

import click
from flask.cli import AppGroup
from sqlalchemy import literal, select, update
from sqlalchemy.dialects.postgresql import insert

from eighty.accounts.models import User
from eighty.database import db
from eighty.services import get_now
from eighty.sync.collections import COLLECTIONS
from eighty.sync.models import CollectionVersion, StoredRecord
from eighty.teams.models import Team, TeamFixture

commands = AppGroup("sync", help="Maintain the sync counters.")


@commands.command("advance-versions")
def advance_versions() -> None:
    """Run once after restoring a backup, before the web processes start.

    A restore rewinds the counters, and a phone whose cursor is ahead of them would miss changes.
    """
    # The time in milliseconds exceeds any count of writes, and any earlier restore's offset.
    offset = int(get_now().timestamp() * 1000)
    for collection in COLLECTIONS:
        empty_counters = select(User.id, literal(collection.name), literal(0))
        db.session.execute(
            insert(CollectionVersion)
            .from_select(["user_id", "collection", "version"], empty_counters)
            .on_conflict_do_nothing()
        )
    for model in (CollectionVersion, StoredRecord, Team, TeamFixture):
        db.session.execute(update(model).values(version=model.version + offset))
    db.session.execute(update(User).values(account_version=User.account_version + offset))
    db.session.commit()
    click.echo(f"Advanced every version by {offset}.")
