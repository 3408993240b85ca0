from datetime import datetime
from typing import Literal

from pydantic import Field

from eighty.entitlements.receipts import Product
from eighty.schemas import RequestModel, ResponseModel

MAX_RECEIPT_LENGTH = 100_000

EntitlementStatus = Literal["trial", "active", "expired"]


class Entitlement(ResponseModel):
    product: Product
    status: EntitlementStatus
    expires_at: datetime


class ReceiptSubmission(RequestModel):
    receipt: str = Field(min_length=1, max_length=MAX_RECEIPT_LENGTH)
