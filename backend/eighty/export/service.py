"""A player's own data. It stays available to an unpaid or unapproved player."""

from collections.abc import Iterable, Iterator
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import select

from eighty.accounts.models import User
from eighty.accounts.service import build_account
from eighty.database import db
from eighty.export.csv_files import generate_csv
from eighty.export.schemas import ExportedMembership, ExportHeader
from eighty.passkeys.schemas import Passkey
from eighty.passkeys.service import list_passkeys
from eighty.services import get_now
from eighty.sync.collections import COLLECTIONS
from eighty.sync.store import stream_live_data
from eighty.teams.models import Club, Membership, Team

SET_COLUMNS = (
    "date",
    "exerciseId",
    "setNumber",
    "kg",
    "reps",
    "seconds",
    "metres",
    "rpe",
    "skipped",
    "loggedAt",
    "sessionId",
    "slotId",
)
CHECK_IN_COLUMNS = (
    "date",
    "sleep",
    "soreness",
    "energy",
    "mood",
    "jumpsCm",
    "score",
    "colour",
    "lowSignals",
    "overridden",
    "recordedAt",
)


def build_export_header(user: User) -> ExportHeader:
    return ExportHeader(
        exported_at=get_now(),
        account_created_at=user.created_at,
        account=build_account(user),
        teams=list_memberships(user),
        passkeys=[Passkey.model_validate(passkey) for passkey in list_passkeys(user)],
    )


def generate_export(header: ExportHeader) -> Iterator[str]:
    """Yield a `DataExport` as JSON text, one record to a line.

    Built whole, a history of 75,000 sets would take 180 MB of a worker's memory.
    """
    yield header.model_dump_json(by_alias=True, indent=2).removesuffix("\n}")
    yield ',\n  "records": {'
    for index, collection in enumerate(COLLECTIONS):
        separator = "," if index else ""
        yield f'{separator}\n    "{collection.name}": ['
        yield from generate_array_items(stream_live_data(header.account.id, collection.name))
        yield "]"
    yield "\n  }\n}\n"


def generate_array_items(batches: Iterable[Iterable[object]]) -> Iterator[str]:
    for index, batch in enumerate(batches):
        separator = "," if index else ""
        yield separator + ",".join(f"\n      {to_json(item).decode()}" for item in batch)


def list_memberships(user: User) -> list[ExportedMembership]:
    rows = db.session.execute(
        select(Club.name.label("club_name"), Team.name.label("team_name"), Membership.is_organiser)
        .join_from(Membership, Team)
        .join(Club)
        .where(Membership.user_id == user.id)
        .order_by(Club.name, Team.name)
    )
    return [ExportedMembership.model_validate(row) for row in rows]


def generate_sets_csv(user_id: UUID) -> Iterator[str]:
    yield from generate_csv(SET_COLUMNS, stream_live_data(user_id, "sets", "loggedAt"))


def generate_check_ins_csv(user_id: UUID) -> Iterator[str]:
    yield from generate_csv(CHECK_IN_COLUMNS, stream_live_data(user_id, "checkIns", "date"))
