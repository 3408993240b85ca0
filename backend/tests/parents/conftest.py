import pytest

from tests.support import BORN_14_YEARS_AGO, Player, PlayerFactory


@pytest.fixture
def minor(make_player: PlayerFactory) -> Player:
    return make_player(email="alex@example.com", first_name="Alex", date_of_birth=BORN_14_YEARS_AGO)
