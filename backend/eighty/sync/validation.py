"""Validates one record of a batch."""

from dataclasses import dataclass
from typing import Any, cast

from pydantic import ValidationError

from eighty.errors import get_field_messages
from eighty.sync.collections import Collection
from eighty.sync.schemas import SyncRecord
from eighty.sync.store import RecordJson


@dataclass(frozen=True)
class Rejection:
    record_id: str
    fields: dict[str, str]


def get_record_model(collection: Collection) -> type[SyncRecord[Any]]:
    return SyncRecord[collection.data_model]  # type: ignore[name-defined]


def validate_record(collection: Collection, candidate: object) -> RecordJson | Rejection:
    """Return a valid `candidate` unchanged, so that phones get back exactly what was sent."""
    try:
        record = get_record_model(collection).model_validate(candidate, by_name=False)
    except ValidationError as error:
        return Rejection(get_claimed_id(candidate), get_field_messages(error))

    if record.data is not None and record.data.id != record.id:
        return Rejection(record.id, {"data.id": "data.id must equal the record's id"})
    return cast(RecordJson, candidate)


def get_claimed_id(candidate: object) -> str:
    record_id = candidate.get("id") if isinstance(candidate, dict) else None
    return record_id if isinstance(record_id, str) else ""
