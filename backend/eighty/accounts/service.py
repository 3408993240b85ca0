from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from eighty.accounts.age import MINIMUM_AGE, calculate_age, needs_parent
from eighty.accounts.locking import commit_account_change, lock_user
from eighty.accounts.models import User
from eighty.accounts.schemas import Account, AccountUpdate
from eighty.auth.models import Passcode
from eighty.database import db
from eighty.entitlements.service import get_entitlement
from eighty.errors import ApiError, FieldError
from eighty.realtime import notify_users
from eighty.services import get_now
from eighty.teams.memberships import leave_all_teams


def find_user(email: str) -> User | None:
    return db.session.scalar(select(User).filter_by(email=email))


def get_or_create_user(email: str) -> User:
    db.session.execute(
        insert(User).values(email=email, created_at=get_now()).on_conflict_do_nothing()
    )
    return db.session.scalars(select(User).filter_by(email=email)).one()


def build_account(user: User) -> Account:
    return Account(
        id=user.id,
        email=user.email,
        first_name=user.first_name,
        date_of_birth=user.date_of_birth,
        country=user.country,
        parent_email=user.parent_email if needs_parent(user) else None,
        approval=user.approval if needs_parent(user) else "none",
        entitlement=get_entitlement(user),
        has_used_trial=user.has_used_trial,
    )


def update_account(user: User, details: AccountUpdate) -> None:
    """Store `details`. The date of birth is write-once, and under 13 the account is deleted."""
    lock_user(user)
    today = get_now().date()
    if user.date_of_birth not in (None, details.date_of_birth):
        raise FieldError("dateOfBirth", "Your date of birth can't be changed.")
    if details.date_of_birth > today:
        raise FieldError("dateOfBirth", "Enter a date of birth that isn't in the future.")
    if calculate_age(details.date_of_birth, today) < MINIMUM_AGE:
        delete_account(user)
        message = f"Eighty is for players aged {MINIMUM_AGE} and over."
        raise ApiError(403, "under_minimum_age", message)

    user.first_name = details.first_name
    user.date_of_birth = details.date_of_birth
    user.country = details.country
    commit_account_change(user)


def delete_account(user: User) -> None:
    leave_all_teams(user.id)
    lock_user(user)
    # A passcode can precede its account, so it has no foreign key to cascade along.
    db.session.execute(delete(Passcode).filter_by(email=user.email))
    db.session.execute(delete(User).filter_by(id=user.id))
    db.session.commit()
    notify_users([user.id])
