"""The interface to the app stores' receipt verification."""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal, Protocol

from eighty.errors import ApiError

Product = Literal["monthly", "yearly", "clubMonth"]


@dataclass(frozen=True)
class VerifiedReceipt:
    """A subscription's current state, as its store reports it."""

    subscription_id: str
    product: Product
    is_trial: bool
    expires_at: datetime


class ReceiptVerifier(Protocol):
    def verify(self, receipt: str) -> VerifiedReceipt | None:
        """Return the subscription behind `receipt`, or None if the store does not accept it."""


class UnavailableReceiptVerifier:
    """The production verifier while no store is integrated. It grants nothing."""

    def verify(self, receipt: str) -> VerifiedReceipt | None:
        raise ApiError(501, "purchases_unavailable", "Subscriptions aren't on sale yet.")
