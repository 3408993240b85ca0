"""Merges a phone's writes into the stored records: last write wins, per record."""

from collections.abc import Sequence
from typing import Literal, TypedDict

from eighty.accounts.age import is_awaiting_approval
from eighty.accounts.locking import lock_user
from eighty.accounts.models import User
from eighty.database import db
from eighty.errors import ApiError
from eighty.parents.head_injury_mail import mail_head_injury_events
from eighty.realtime import notify_users
from eighty.sync.collections import COLLECTIONS, HEAD_INJURY_EVENTS, Collection
from eighty.sync.schemas import Versions
from eighty.sync.store import (
    PageJson,
    RecordJson,
    read_collection_versions,
    read_page,
    read_records,
    write_records,
)
from eighty.sync.validation import Rejection, validate_record
from eighty.teams.changes import get_team_versions


class ResultJson(TypedDict):
    id: str
    status: Literal["stored", "stale", "rejected"]
    record: RecordJson | None
    fields: dict[str, str]


def get_versions(user: User) -> Versions:
    stored_versions = read_collection_versions(user.id)
    return Versions(
        account=user.account_version,
        collections={
            collection.name: stored_versions.get(collection.name, 0) for collection in COLLECTIONS
        },
        teams=get_team_versions(user.id),
        restored_at=user.restored_at,
    )


def pull_records(user: User, collection: Collection, since: int) -> PageJson:
    require_access(user, collection)
    return read_page(user.id, collection.name, since)


def push_records(
    user: User, collection: Collection, candidates: Sequence[object]
) -> list[ResultJson]:
    """Store each valid candidate that supersedes the stored record, and answer each in order."""
    require_access(user, collection)
    outcomes = [validate_record(collection, candidate) for candidate in candidates]
    valid_records = [outcome for outcome in outcomes if not isinstance(outcome, Rejection)]

    lock_user(user)
    winners = read_records(user.id, collection.name, [record["id"] for record in valid_records])
    changes: dict[str, RecordJson] = {}
    for record in valid_records:
        if should_replace(collection, winners.get(record["id"]), record):
            winners[record["id"]] = changes[record["id"]] = record
    if changes:
        write_records(user.id, collection.name, list(changes.values()))
    if collection is HEAD_INJURY_EVENTS:
        # Before the commit: if the queue is down the phone retries, and the mail is not lost.
        mail_head_injury_events(
            user, [event["data"] for event in changes.values() if event["data"]]
        )
    db.session.commit()

    if changes:
        notify_users([user.id])
    return [build_result(outcome, winners) for outcome in outcomes]


def require_access(user: User, collection: Collection) -> None:
    if collection.requires_approval and is_awaiting_approval(user):
        raise ApiError(403, "approval_required", "A parent needs to approve your account first.")


def should_replace(collection: Collection, stored: RecordJson | None, incoming: RecordJson) -> bool:
    if not is_change_allowed(collection, stored, incoming):
        return False
    if stored is None:
        return True
    return (incoming["updatedAt"], incoming["deviceId"]) > (stored["updatedAt"], stored["deviceId"])


def is_change_allowed(
    collection: Collection, stored: RecordJson | None, incoming: RecordJson
) -> bool:
    """Keep last-write-wins from undoing a safety record."""
    if collection.mutable_fields is None:
        return True
    if incoming["data"] is None:
        return False
    if stored is None or stored["data"] is None:
        return True
    stored_data = stored["data"]
    return all(
        field in collection.mutable_fields or stored_data.get(field) == value
        for field, value in incoming["data"].items()
    )


def build_result(outcome: RecordJson | Rejection, winners: dict[str, RecordJson]) -> ResultJson:
    if isinstance(outcome, Rejection):
        return ResultJson(
            id=outcome.record_id, status="rejected", record=None, fields=outcome.fields
        )
    winner = winners.get(outcome["id"])
    if winner is None:
        fields = {"data": "Records of this collection cannot be deleted"}
        return ResultJson(id=outcome["id"], status="rejected", record=None, fields=fields)
    if winner == outcome:
        return ResultJson(id=outcome["id"], status="stored", record=None, fields={})
    return ResultJson(id=outcome["id"], status="stale", record=winner, fields={})
