"""An entitlement comes only from a verified receipt, a partner link or an operator."""

from datetime import UTC, timedelta

from dateutil.relativedelta import relativedelta
from sqlalchemy import select, update
from sqlalchemy.exc import IntegrityError

from eighty.accounts.age import is_adult
from eighty.accounts.locking import commit_account_change, lock_user
from eighty.accounts.models import User
from eighty.database import db
from eighty.entitlements.models import EntitlementGrant
from eighty.entitlements.receipts import Product
from eighty.entitlements.schemas import Entitlement, EntitlementStatus
from eighty.errors import ApiError, FieldError
from eighty.services import get_now, get_services


def get_entitlement(user: User) -> Entitlement | None:
    grant = db.session.scalar(
        select(EntitlementGrant)
        .filter_by(user_id=user.id)
        .order_by(EntitlementGrant.expires_at.desc())
        .limit(1)
    )
    if grant is None:
        return None
    return Entitlement(
        product=grant.product,
        status=get_grant_status(grant),
        expires_at=grant.expires_at.astimezone(UTC),
    )


def get_grant_status(grant: EntitlementGrant) -> EntitlementStatus:
    if grant.expires_at <= get_now():
        return "expired"
    return "trial" if grant.is_trial else "active"


def redeem_receipt(user: User, receipt: str) -> None:
    verified = get_services().receipt_verifier.verify(receipt)
    if verified is None:
        raise FieldError("receipt", "We couldn't confirm that purchase.", "invalid_receipt")

    lock_user(user)
    grant = db.session.get(EntitlementGrant, (user.id, "store"))
    is_same_subscription = grant is not None and grant.subscription_id == verified.subscription_id
    if verified.is_trial and user.has_used_trial:
        if is_same_subscription:
            # A restore of the trial, which must not extend it.
            return
        raise ApiError(409, "trial_already_used", "You've already had your free trial.")
    if grant is not None and not is_same_subscription and verified.expires_at < grant.expires_at:
        # An older purchase, restored on a second phone, must not end the current one.
        return

    user.has_used_trial = user.has_used_trial or verified.is_trial
    db.session.merge(
        EntitlementGrant(
            user_id=user.id,
            source="store",
            product=verified.product,
            is_trial=verified.is_trial,
            expires_at=verified.expires_at,
            subscription_id=verified.subscription_id,
        )
    )
    try:
        commit_account_change(user)
    except IntegrityError:
        message = "That purchase belongs to another Eighty account."
        raise ApiError(409, "receipt_in_use", message) from None


def can_receive_club_month(user: User) -> bool:
    return is_adult(user) and db.session.get(EntitlementGrant, (user.id, "partnerLink")) is None


def grant_club_month(user: User) -> bool:
    """Give an adult one free month, once, and return whether it was granted.

    This locks the user's row, so call it before locking a team. The caller commits and notifies.
    """
    lock_user(user)
    if not can_receive_club_month(user):
        return False
    expires_at = get_now() + relativedelta(months=1)
    db.session.add(
        EntitlementGrant(
            user_id=user.id, source="partnerLink", product="clubMonth", expires_at=expires_at
        )
    )
    user.account_version += 1
    return True


def grant_operator_entitlement(user: User, product: Product, duration: timedelta) -> None:
    lock_user(user)
    db.session.merge(
        EntitlementGrant(
            user_id=user.id, source="operator", product=product, expires_at=get_now() + duration
        )
    )
    commit_account_change(user)


def end_entitlement(user: User) -> None:
    lock_user(user)
    now = get_now()
    db.session.execute(
        update(EntitlementGrant)
        .where(EntitlementGrant.user_id == user.id, EntitlementGrant.expires_at > now)
        .values(expires_at=now)
    )
    commit_account_change(user)
