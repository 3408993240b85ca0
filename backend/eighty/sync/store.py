"""Reads and writes records as plain dictionaries, which is much faster than ORM objects."""

from collections.abc import Iterable, Iterator, Sequence
from typing import Any, TypedDict
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.dialects.postgresql import insert

from eighty.database import db
from eighty.sync.models import CollectionVersion, StoredRecord
from eighty.sync.schemas import MAX_PAGE_SIZE


class RecordJson(TypedDict):
    id: str
    month: str | None
    updatedAt: int
    deviceId: str
    data: dict[str, Any] | None


class PageJson(TypedDict):
    records: list[RecordJson]
    cursor: int
    hasMore: bool


RECORD_COLUMNS = (
    StoredRecord.id,
    StoredRecord.month,
    StoredRecord.updated_at,
    StoredRecord.device_id,
    StoredRecord.data,
    StoredRecord.version,
)


def convert_row(row: Row[*tuple[Any, ...]]) -> RecordJson:
    record_id, month, updated_at, device_id, data, _version = row
    return RecordJson(
        id=record_id, month=month, updatedAt=updated_at, deviceId=device_id, data=data
    )


def read_page(user_id: UUID, collection_name: str, since: int) -> PageJson:
    # Read first, so that every record up to this version is visible to the next query.
    latest_version = read_collection_versions(user_id).get(collection_name, 0)
    rows = db.session.execute(
        select(*RECORD_COLUMNS)
        .filter_by(user_id=user_id, collection=collection_name)
        .where(StoredRecord.version > since, StoredRecord.version <= latest_version)
        .order_by(StoredRecord.version)
        .limit(MAX_PAGE_SIZE + 1)
    ).all()
    page_rows = rows[:MAX_PAGE_SIZE]
    has_more = len(rows) > MAX_PAGE_SIZE
    return PageJson(
        records=[convert_row(row) for row in page_rows],
        cursor=page_rows[-1].version if has_more else latest_version,
        hasMore=has_more,
    )


def read_records(
    user_id: UUID, collection_name: str, record_ids: Iterable[str]
) -> dict[str, RecordJson]:
    rows = db.session.execute(
        select(*RECORD_COLUMNS)
        .filter_by(user_id=user_id, collection=collection_name)
        .where(StoredRecord.id.in_(record_ids))
    )
    return {row.id: convert_row(row) for row in rows}


def stream_live_data(
    user_id: UUID, collection_name: str, sort_field: str | None = None
) -> Iterator[Sequence[Any]]:
    """Yield the data of every record but the tombstones, in batches, so that memory stays flat.

    The order is that of the text in the JSON field `sort_field`, or else the order stored.
    """
    return db.session.scalars(
        select(StoredRecord.data)
        .filter_by(user_id=user_id, collection=collection_name)
        .where(StoredRecord.data.is_not(None))
        .order_by(StoredRecord.data[sort_field].astext if sort_field else StoredRecord.version)
        .execution_options(yield_per=MAX_PAGE_SIZE)
    ).partitions()


def read_collection_versions(user_id: UUID) -> dict[str, int]:
    rows = db.session.execute(
        select(CollectionVersion.collection, CollectionVersion.version).filter_by(user_id=user_id)
    )
    return {row.collection: row.version for row in rows}


def write_records(user_id: UUID, collection_name: str, records: list[RecordJson]) -> None:
    """Upsert `records`, each under a new version. The caller holds the user's row lock."""
    first_version = reserve_versions(user_id, collection_name, len(records))
    statement = insert(StoredRecord)
    replaced_columns = ("version", "month", "updated_at", "device_id", "data")
    db.session.connection().execute(
        statement.on_conflict_do_update(
            constraint="pk_records",
            set_={column: statement.excluded[column] for column in replaced_columns},
        ),
        [
            {
                "user_id": user_id,
                "collection": collection_name,
                "id": record["id"],
                "version": version,
                "month": record["month"],
                "updated_at": record["updatedAt"],
                "device_id": record["deviceId"],
                "data": record["data"],
            }
            for version, record in enumerate(records, start=first_version)
        ],
    )


def reserve_versions(user_id: UUID, collection_name: str, count: int) -> int:
    """Advance the collection's counter by `count`, and return the first version reserved."""
    last_version = db.session.scalars(
        insert(CollectionVersion)
        .values(user_id=user_id, collection=collection_name, version=count)
        .on_conflict_do_update(
            constraint="pk_collection_versions", set_={"version": CollectionVersion.version + count}
        )
        .returning(CollectionVersion.version)
    ).one()
    return last_version - count + 1
