"""A player's own data. It stays available to an unpaid or unapproved player."""

from sqlalchemy import select

from eighty.accounts.models import User
from eighty.accounts.service import build_account
from eighty.database import db
from eighty.export.csv_files import write_csv
from eighty.export.schemas import DataExport, ExportedMembership
from eighty.passkeys.schemas import Passkey
from eighty.passkeys.service import list_passkeys
from eighty.services import get_now
from eighty.sync.collections import COLLECTIONS
from eighty.sync.store import read_live_data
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


def build_export(user: User) -> DataExport:
    return DataExport(
        exported_at=get_now(),
        account_created_at=user.created_at,
        account=build_account(user),
        teams=list_memberships(user),
        passkeys=[Passkey.model_validate(passkey) for passkey in list_passkeys(user)],
        records={
            collection.name: read_live_data(user.id, collection.name) for collection in COLLECTIONS
        },
    )


def list_memberships(user: User) -> list[ExportedMembership]:
    rows = db.session.execute(
        select(Club.name.label("club_name"), Team.name.label("team_name"), Membership.is_organiser)
        .join_from(Membership, Team)
        .join(Club)
        .where(Membership.user_id == user.id)
        .order_by(Club.name, Team.name)
    )
    return [ExportedMembership.model_validate(row) for row in rows]


def build_sets_csv(user: User) -> str:
    sets = read_live_data(user.id, "sets")
    sets.sort(key=lambda set_log: set_log["loggedAt"])
    return write_csv(SET_COLUMNS, sets)


def build_check_ins_csv(user: User) -> str:
    check_ins = read_live_data(user.id, "checkIns")
    check_ins.sort(key=lambda check_in: check_in["date"])
    return write_csv(CHECK_IN_COLUMNS, check_ins)
