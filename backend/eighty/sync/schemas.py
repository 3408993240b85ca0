"""The sync protocol's messages, generic over a collection's record data."""

from typing import Annotated, Generic, Literal, TypeVar
from uuid import UUID

from pydantic import Field, SkipValidation

from eighty.schemas import QueryModel, RequestModel, ResponseModel, Version
from eighty.sync.records.base import Key

MAX_BATCH_SIZE = 500
MAX_PAGE_SIZE = 1000

DataT = TypeVar("DataT")
RecordT = TypeVar("RecordT")

Month = Annotated[str, Field(pattern=r"^[0-9]{4}-(0[1-9]|1[0-2])$")]


class SyncRecord(RequestModel, Generic[DataT]):
    id: Key
    month: Month | None = Field(description="The phone's storage partition, opaque to the server.")
    updated_at: Version = Field(description="Milliseconds since the Unix epoch.")
    device_id: Key
    data: DataT | None = Field(description="Null for a tombstone.")


class RecordBatch(RequestModel, Generic[RecordT]):
    # Validated one by one later, so that an invalid record does not block the others.
    records: list[SkipValidation[RecordT]] = Field(max_length=MAX_BATCH_SIZE)


class RecordResult(ResponseModel, Generic[RecordT]):
    id: str
    status: Literal["stored", "stale", "rejected"]
    record: RecordT | None = Field(description="The winning record, when the write was stale.")
    fields: dict[str, str] = Field(description="Messages by field, when it was rejected.")


class BatchResults(ResponseModel, Generic[RecordT]):
    results: list[RecordResult[RecordT]] = Field(description="One per record sent, in order.")


class RecordPage(ResponseModel, Generic[RecordT]):
    records: list[RecordT]
    cursor: int
    has_more: bool


class PageQuery(QueryModel):
    since: Version = 0


class Versions(ResponseModel):
    account: int
    collections: dict[str, int]
    teams: dict[UUID, int]
    restored_at: int = Field(
        description="Rises when the server is restored from a backup, which voids every cursor."
    )
