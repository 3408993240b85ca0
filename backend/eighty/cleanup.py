"""Scheduled removal of expired rows. Queries check expiry too, so a late run is harmless."""

from celery import shared_task
from dateutil.relativedelta import relativedelta
from sqlalchemy import delete, update

from eighty.accounts.age import INDEPENDENT_AGE
from eighty.accounts.models import User
from eighty.auth.models import DeviceToken, Passcode
from eighty.database import db
from eighty.parents.models import ParentLink
from eighty.passkeys.models import PasskeyNonce
from eighty.services import get_now


@shared_task
def delete_expired_rows() -> None:
    for model in (Passcode, DeviceToken, ParentLink, PasskeyNonce):
        db.session.execute(delete(model).where(model.expires_at <= get_now()))
    db.session.commit()


@shared_task
def forget_former_parents() -> None:
    """Remove the parent's address of each player who has turned 16, which also updates phones."""
    latest_date_of_birth = get_now().date() - relativedelta(years=INDEPENDENT_AGE)
    db.session.execute(
        update(User)
        .where(User.parent_email.is_not(None), User.date_of_birth <= latest_date_of_birth)
        .values(parent_email=None, approval="none", account_version=User.account_version + 1)
    )
    db.session.commit()
