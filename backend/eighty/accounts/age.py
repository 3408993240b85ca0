"""Age rules. Age is derived on each read, so a restriction ends on the birthday."""

from datetime import date

from eighty.accounts.models import User
from eighty.services import get_now

MINIMUM_AGE = 13
INDEPENDENT_AGE = 16
ADULT_AGE = 18


def calculate_age(date_of_birth: date, today: date) -> int:
    """Return whole years. A 29 February birthday falls on 1 March in other years."""
    is_before_birthday = (today.month, today.day) < (date_of_birth.month, date_of_birth.day)
    return today.year - date_of_birth.year - is_before_birthday


def get_age(user: User) -> int | None:
    if user.date_of_birth is None:
        return None
    return calculate_age(user.date_of_birth, get_now().date())


def is_adult(user: User) -> bool:
    age = get_age(user)
    return age is not None and age >= ADULT_AGE


def needs_parent(user: User) -> bool:
    age = get_age(user)
    return age is not None and age < INDEPENDENT_AGE


def is_awaiting_approval(user: User) -> bool:
    """An account with no date of birth may be a child's, so it waits too."""
    return user.date_of_birth is None or (needs_parent(user) and user.approval != "approved")
