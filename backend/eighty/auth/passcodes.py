"""Emailed six-digit passcodes."""

import secrets
from datetime import timedelta

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from eighty.auth.models import Passcode
from eighty.database import db
from eighty.errors import FieldError
from eighty.mail.service import queue_mail
from eighty.services import get_now

LIFETIME_MINUTES = 10
MAX_ATTEMPTS = 5

hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)


class ExpiredPasscodeError(FieldError):
    def __init__(self) -> None:
        super().__init__("code", "That code no longer works. Ask for a new one.", "code_expired")


def send_passcode(email: str) -> None:
    """Mail a new passcode to `email`, replacing any earlier one."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": hasher.hash(code),
        "attempt_count": 0,
        "expires_at": get_now() + timedelta(minutes=LIFETIME_MINUTES),
    }
    db.session.execute(
        insert(Passcode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[Passcode.email], set_=values)
    )
    db.session.commit()
    subject = f"{code} is your Eighty code"
    queue_mail(email, subject, "passcode", code=code, lifetime_minutes=LIFETIME_MINUTES)


def consume_passcode(email: str, code: str) -> None:
    """Use up the passcode of `email`, or raise a `FieldError`. The caller commits."""
    code_hash = claim_attempt(email)
    try:
        hasher.verify(code_hash, code)
    except VerifyMismatchError:
        message = "That code isn't right. Check the email and try again."
        raise FieldError("code", message, "code_incorrect") from None

    # Of several concurrent requests with the right code, only one deletes the row.
    consumed_email = db.session.scalar(
        delete(Passcode).filter_by(email=email, code_hash=code_hash).returning(Passcode.email)
    )
    if consumed_email is None:
        raise ExpiredPasscodeError


def claim_attempt(email: str) -> str:
    """Count one attempt and return the hash to compare with.

    The count is committed before the slow comparison, so concurrent guesses share the limit.
    """
    code_hash = db.session.scalar(
        update(Passcode)
        .where(
            Passcode.email == email,
            Passcode.attempt_count < MAX_ATTEMPTS,
            Passcode.expires_at > get_now(),
        )
        .values(attempt_count=Passcode.attempt_count + 1)
        .returning(Passcode.code_hash)
    )
    db.session.commit()
    if code_hash is None:
        raise ExpiredPasscodeError
    return code_hash
