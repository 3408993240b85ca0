"""Partner clubs, whose link gives an adult who joins through it a free month."""

from sqlalchemy import select

from eighty.accounts.models import User
from eighty.database import db
from eighty.entitlements.service import grant_club_month
from eighty.services import get_settings
from eighty.teams.codes import PARTNER_CODE_LENGTH, generate_unused_code, normalize_code
from eighty.teams.models import Club


def find_partner_club(code_text: str) -> Club | None:
    return db.session.scalar(select(Club).where(Club.partner_code == normalize_code(code_text)))


def apply_partner_code(club: Club, code_text: str | None, user: User) -> None:
    """Grant the free month if `code_text` is the code of `club`. Joining goes ahead either way.

    The caller has locked `user`, and commits the grant with the membership.
    """
    if code_text is not None and normalize_code(code_text) == club.partner_code:
        grant_club_month(user)


def start_partnership(club: Club) -> str:
    """Make `club` a partner and return its link. An existing partner keeps its link."""
    if club.partner_code is None:
        club.partner_code = generate_unused_code(Club.partner_code, PARTNER_CODE_LENGTH)
        db.session.commit()
    return f"{get_settings().public_url}/club/{club.partner_code}"


def end_partnership(club: Club) -> None:
    club.partner_code = None
    db.session.commit()
