"""Serialises the writes to one account. Lock order everywhere: the user's row, then a team's."""

from sqlalchemy import select

from eighty.accounts.models import User
from eighty.auth.errors import AccountDeletedError
from eighty.database import db
from eighty.realtime import notify_users


def lock_user(user: User) -> None:
    """Lock the row of `user` until the transaction ends, and reload its attributes."""
    locked_user = db.session.scalar(
        select(User)
        .filter_by(id=user.id)
        # FOR NO KEY UPDATE, which does not block inserts that refer to the user.
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if locked_user is None:
        raise AccountDeletedError


def commit_account_change(user: User) -> None:
    """Commit a change made under `lock_user`, and tell the player's phones to fetch it."""
    user.account_version += 1
    db.session.commit()
    notify_users([user.id])
