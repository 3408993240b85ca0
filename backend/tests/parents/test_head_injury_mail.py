from datetime import date

import pytest

from dev.outbox import Outbox
from tests.records import make_head_injury_event, make_record, push_records
from tests.support import BORN_14_YEARS_AGO, Player, PlayerFactory


@pytest.fixture
def approved_minor(make_player: PlayerFactory) -> Player:
    return make_player(email="al@example.com", date_of_birth=BORN_14_YEARS_AGO, approval="approved")


def push_event(player: Player, **overrides: str) -> None:
    push_records(player, "headInjuryEvents", make_record(make_head_injury_event(**overrides)))


def test_the_parent_is_told_when_a_case_opens(approved_minor: Player, outbox: Outbox) -> None:
    push_event(approved_minor)

    [message] = outbox.find_messages("parent-of-al@example.com")
    assert message.subject == "Sam has reported a possible head injury"
    assert "Saturday 10 October 2026" in message.text


@pytest.mark.parametrize(
    ("kind", "expected_text"),
    [("doctorCleared", "a doctor has cleared them"), ("ruledOut", "ruled out concussion")],
)
def test_the_parent_is_told_when_a_case_closes(
    approved_minor: Player, outbox: Outbox, kind: str, expected_text: str
) -> None:
    push_event(approved_minor, kind=kind)

    assert expected_text in outbox.messages[0].text


def test_a_repeated_push_sends_no_second_mail(approved_minor: Player, outbox: Outbox) -> None:
    push_event(approved_minor)

    push_event(approved_minor)

    assert len(outbox.messages) == 1


def test_a_batch_of_many_openings_sends_one_mail(approved_minor: Player, outbox: Outbox) -> None:
    events = [make_record(make_head_injury_event(id=f"event-{index}")) for index in range(50)]

    push_records(approved_minor, "headInjuryEvents", *events)

    assert len(outbox.messages) == 1


def test_a_daily_check_sends_no_mail(approved_minor: Player, outbox: Outbox) -> None:
    push_event(approved_minor, kind="clearCheck")

    assert outbox.messages == []


@pytest.mark.parametrize(
    ("date_of_birth", "approval"),
    [
        (BORN_14_YEARS_AGO, "pending"),
        (BORN_14_YEARS_AGO, "declined"),
        (date(2010, 1, 1), "approved"),
    ],
)
def test_only_the_approving_parent_of_an_under_16_is_told(
    make_player: PlayerFactory, outbox: Outbox, date_of_birth: date, approval: str
) -> None:
    push_event(make_player(date_of_birth=date_of_birth, approval=approval))

    assert outbox.messages == []
