from datetime import datetime
from typing import Any

from pydantic import Field

from eighty.accounts.schemas import Account
from eighty.passkeys.schemas import Passkey
from eighty.schemas import ResponseModel


class ExportedMembership(ResponseModel):
    club_name: str
    team_name: str
    is_organiser: bool


class ExportHeader(ResponseModel):
    exported_at: datetime
    account_created_at: datetime
    account: Account
    teams: list[ExportedMembership]
    passkeys: list[Passkey]


class DataExport(ExportHeader):
    records: dict[str, list[dict[str, Any]]] = Field(description="Every record, by collection.")
