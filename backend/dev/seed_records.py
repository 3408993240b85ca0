"""Stores seeded records through the sync service, so that they pass the same validation."""

from datetime import date
from typing import Any

from eighty.accounts.models import User
from eighty.services import get_now
from eighty.sync.collections import COLLECTIONS
from eighty.sync.service import push_records

Json = dict[str, Any]

# The field whose month is the phone's storage partition.
MONTH_FIELDS = {
    "sessions": "date",
    "sets": "date",
    "checkIns": "date",
    "weekSummaries": "weekStart",
}


def format_instant(day: date, hour: int, minute: int = 0) -> str:
    return f"{day}T{hour:02d}:{minute:02d}:00.000Z"


def store_records(user: User, collection_name: str, all_data: list[Json]) -> None:
    collection = next(each for each in COLLECTIONS if each.name == collection_name)
    month_field = MONTH_FIELDS.get(collection_name)
    records = [
        {
            "id": data["id"],
            "month": data[month_field][:7] if month_field else None,
            "updatedAt": int(get_now().timestamp() * 1000),
            "deviceId": "seed",
            "data": data,
        }
        for data in all_data
    ]
    for result in push_records(user, collection, records):
        if result["status"] == "rejected":
            raise ValueError(f"Invalid seeded {collection_name} record: {result['fields']}")
