"""The codes that players pass to each other. The app tells the kinds apart by length."""

import re
import secrets

from sqlalchemy import exists, select
from sqlalchemy.orm import InstrumentedAttribute

from eighty.database import db

# Omits the look-alikes 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V.
CODE_ALPHABET = "34679ACDEFGHJKMNPRTWXY"
INVITE_CODE_LENGTH = 6
PARTNER_CODE_LENGTH = 8
ORGANISER_CODE_LENGTH = 10


def generate_unused_code(
    column: InstrumentedAttribute[str] | InstrumentedAttribute[str | None], length: int
) -> str:
    """Return a random code of `length` characters that no row holds in `column`."""
    while True:
        code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(length))
        if not db.session.scalar(select(exists().where(column == code))):
            return code


def normalize_code(text: str) -> str:
    """Return the letters and digits of `text` in upper case."""
    return re.sub(r"[^A-Z0-9]", "", text.upper())
