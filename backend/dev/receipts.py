"""Verifies the receipts of the app's fake billing: JSON with an id, a product and a status."""

from datetime import timedelta

from pydantic import BaseModel, ValidationError

from eighty.entitlements.receipts import Product, VerifiedReceipt
from eighty.entitlements.schemas import EntitlementStatus
from eighty.services import get_now
from eighty.sync.records.base import Key


class FakeReceipt(BaseModel):
    id: Key
    product: Product
    status: EntitlementStatus

    @property
    def remaining_days(self) -> int:
        if self.status == "expired":
            return -1
        if self.status == "trial":
            return 14
        return 365 if self.product == "yearly" else 30


class FakeReceiptVerifier:
    def verify(self, receipt: str) -> VerifiedReceipt | None:
        try:
            parsed = FakeReceipt.model_validate_json(receipt)
        except ValidationError:
            return None
        return VerifiedReceipt(
            subscription_id=parsed.id,
            product=parsed.product,
            is_trial=parsed.status == "trial",
            expires_at=get_now() + timedelta(days=parsed.remaining_days),
        )
