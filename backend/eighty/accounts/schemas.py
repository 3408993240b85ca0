from datetime import date
from uuid import UUID

from eighty.accounts.models import Approval, Country
from eighty.entitlements.schemas import Entitlement
from eighty.schemas import CalendarDate, Name, RequestModel, ResponseModel


class Account(ResponseModel):
    """`firstName`, `dateOfBirth` and `country` are null until onboarding's first step."""

    id: UUID
    email: str
    first_name: str | None
    date_of_birth: date | None
    country: Country | None
    parent_email: str | None
    approval: Approval
    entitlement: Entitlement | None
    has_used_trial: bool


class AccountUpdate(RequestModel):
    first_name: Name
    date_of_birth: CalendarDate
    country: Country
