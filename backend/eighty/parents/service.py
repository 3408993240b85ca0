"""A parent's approval of a player aged 13 to 15."""

import secrets
from datetime import timedelta

from dateutil.relativedelta import relativedelta
from sqlalchemy import delete, select, update

from eighty.accounts.age import INDEPENDENT_AGE, MINIMUM_AGE, get_age, needs_parent
from eighty.accounts.locking import commit_account_change, lock_user
from eighty.accounts.models import User
from eighty.database import db
from eighty.errors import ApiError, FieldError
from eighty.hashing import hash_text
from eighty.mail.service import queue_mail
from eighty.parents.head_injury_mail import mail_open_case
from eighty.parents.models import LinkStatus, ParentDecision, ParentLink
from eighty.services import get_now, get_settings

LINK_LIFETIME_DAYS = 7
# An approved link is how a parent withdraws, so it must last until the youngest player is 16.
APPROVED_LINK_LIFETIME = relativedelta(years=INDEPENDENT_AGE - MINIMUM_AGE)

STATUS_BEFORE_DECISION: dict[ParentDecision, LinkStatus] = {
    "approved": "pending",
    "declined": "pending",
    "withdrawn": "approved",
}


def request_approval(user: User, parent_email: str) -> None:
    """Mail a new link to `parent_email`. Links sent to a different address stop working."""
    lock_user(user)
    if not needs_parent(user):
        raise ApiError(409, "approval_not_needed", "You don't need a parent's approval.")
    if user.approval == "approved":
        raise ApiError(409, "already_approved", "A parent has already approved your account.")
    if remove_plus_tag(parent_email) == remove_plus_tag(user.email):
        raise FieldError("parentEmail", "Use a parent's or guardian's address, not your own.")

    if parent_email != user.parent_email:
        db.session.execute(delete(ParentLink).filter_by(user_id=user.id))
    token = secrets.token_urlsafe(32)
    expires_at = get_now() + timedelta(days=LINK_LIFETIME_DAYS)
    db.session.add(ParentLink(token_hash=hash_text(token), user_id=user.id, expires_at=expires_at))
    user.parent_email = parent_email
    user.approval = "pending"
    commit_account_change(user)

    queue_mail(
        parent_email,
        f"{user.first_name} is asking for your approval to use Eighty",
        "parent_request",
        first_name=user.first_name,
        age=get_age(user),
        url=build_link_url(token),
        lifetime_days=LINK_LIFETIME_DAYS,
    )


def remove_plus_tag(email: str) -> str:
    local_part, _, domain = email.rpartition("@")
    return f"{local_part.partition('+')[0]}@{domain}"


def build_link_url(token: str) -> str:
    return f"{get_settings().public_url}/parent/{token}"


def find_live_link(token: str) -> ParentLink | None:
    link = db.session.scalar(
        select(ParentLink)
        .where(ParentLink.token_hash == hash_text(token), ParentLink.expires_at > get_now())
        .execution_options(populate_existing=True)
    )
    return link if link is not None and needs_parent(link.user) else None


def record_decision(token: str, decision: ParentDecision) -> None:
    """Apply `decision` if the link's status allows it. A repeated or late one changes nothing."""
    link = find_live_link(token)
    if link is None:
        return
    user = link.user
    lock_user(user)
    # Read again under the lock: a concurrent decision or change of address may have come first.
    link = find_live_link(token)
    if link is None or link.status != STATUS_BEFORE_DECISION[decision]:
        return

    is_approved = decision == "approved"
    lifetime = APPROVED_LINK_LIFETIME if is_approved else timedelta(days=LINK_LIFETIME_DAYS)
    # A resent request leaves several links, which must all show the same outcome.
    db.session.execute(
        update(ParentLink)
        .filter_by(user_id=user.id, status=link.status)
        .values(status=decision, expires_at=get_now() + lifetime)
    )
    user.approval = "approved" if is_approved else "declined"
    commit_account_change(user)

    if is_approved and user.parent_email is not None:
        queue_mail(
            user.parent_email,
            f"You approved {user.first_name} to use Eighty",
            "parent_approved",
            first_name=user.first_name,
            url=build_link_url(token),
        )
        mail_open_case(user)
