"""Creates a player directly, for the seed and for tests."""

from datetime import date
from uuid import uuid4

from dateutil.relativedelta import relativedelta
from pydantic import Field

from dev.receipts import FakeReceipt
from eighty.accounts.locking import commit_account_change
from eighty.accounts.models import Approval, Country, User
from eighty.accounts.service import get_or_create_user
from eighty.entitlements.schemas import EntitlementStatus
from eighty.entitlements.service import redeem_receipt
from eighty.schemas import CalendarDate, Email, Name, RequestModel
from eighty.services import get_now


def calculate_date_of_birth(age: int) -> date:
    return get_now().date() - relativedelta(years=age, months=3)


class PlayerOptions(RequestModel):
    """The default is an adult in England on a trial."""

    email: Email = Field(default_factory=lambda: f"player-{uuid4().hex[:12]}@example.com")
    first_name: Name | None = "Sam"
    date_of_birth: CalendarDate | None = Field(default_factory=lambda: calculate_date_of_birth(25))
    country: Country | None = "england"
    approval: Approval = "none"
    entitlement: EntitlementStatus | None = "trial"


def create_player(options: PlayerOptions) -> User:
    user = get_or_create_user(options.email)
    user.first_name = options.first_name
    user.date_of_birth = options.date_of_birth
    user.country = options.country
    user.approval = options.approval
    user.parent_email = None if options.approval == "none" else f"parent-of-{options.email}"
    user.has_used_trial = options.entitlement == "expired"
    commit_account_change(user)
    if options.entitlement is not None:
        receipt = FakeReceipt(id=str(user.id), product="yearly", status=options.entitlement)
        redeem_receipt(user, receipt.model_dump_json())
    return user
