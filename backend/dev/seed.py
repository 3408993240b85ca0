"""Seeds the development database."""

from dev.logins import LOGINS
from dev.players import PlayerOptions, create_player
from eighty.accounts.service import find_user


def seed_database() -> None:
    for login in LOGINS:
        if find_user(login.email) is None:
            create_player(PlayerOptions(email=login.email))
