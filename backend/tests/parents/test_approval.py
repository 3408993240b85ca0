import re
from datetime import date
from functools import partial

import pytest
from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from dev.outbox import Outbox
from tests.records import make_head_injury_event, make_record, make_set, push_records
from tests.support import (
    BORN_14_YEARS_AGO,
    ManualClock,
    Player,
    PlayerFactory,
    read_json,
    run_concurrently,
)

PLAN_COLLECTIONS = ["sessions", "sets", "oneRms", "checkIns"]
OPEN_COLLECTIONS = ["profile", "seasons", "headInjuryEvents", "painReports", "illnessReports"]


def ask_parent(player: Player, parent_email: str = "parent@example.com") -> TestResponse:
    return player.client.post("/parent/request", json={"parentEmail": parent_email})


def get_latest_link(outbox: Outbox) -> str:
    return str(re.findall(r"https://eighty\.example\.com(/parent/\S+)", outbox.messages[0].text)[0])


def submit_decision(client: FlaskClient, link: str, decision: str) -> TestResponse:
    return client.post(link, data={"decision": decision}, follow_redirects=True)


def get_approval(player: Player) -> str:
    return str(read_json(player.client.get("/account"))["approval"])


@pytest.fixture
def link(minor: Player, outbox: Outbox) -> str:
    ask_parent(minor)
    return get_latest_link(outbox)


@pytest.mark.parametrize("method", ["GET", "PUT"])
@pytest.mark.parametrize("collection", PLAN_COLLECTIONS)
def test_plan_data_is_forbidden_before_approval(
    minor: Player, collection: str, method: str
) -> None:
    response = minor.client.open(f"/records/{collection}", method=method, json={"records": []})

    assert (response.status_code, read_json(response)["code"]) == (403, "approval_required")


@pytest.mark.parametrize("collection", OPEN_COLLECTIONS)
def test_profile_and_safety_records_sync_before_approval(minor: Player, collection: str) -> None:
    assert minor.client.put(f"/records/{collection}", json={"records": []}).status_code == 200


@pytest.mark.parametrize(
    ("date_of_birth", "expected_status"), [(date(2010, 10, 13), 403), (date(2010, 10, 12), 200)]
)
def test_the_block_ends_on_the_16th_birthday(
    make_player: PlayerFactory, date_of_birth: date, expected_status: int
) -> None:
    player = make_player(date_of_birth=date_of_birth, approval="declined")

    assert player.client.get("/records/sets").status_code == expected_status


@pytest.mark.parametrize("address", ["alex@example.com", "ALEX+mum@Example.com"])
def test_the_childs_own_address_is_refused(minor: Player, address: str) -> None:
    assert list(read_json(ask_parent(minor, address))["fields"]) == ["parentEmail"]


def test_an_adult_cannot_send_a_request(player: Player) -> None:
    assert read_json(ask_parent(player))["code"] == "approval_not_needed"


def test_a_sixth_request_in_an_hour_is_refused(minor: Player) -> None:
    assert [ask_parent(minor).status_code for _ in range(6)] == [200] * 5 + [429]


def test_the_page_shows_the_childs_name_and_age(client: FlaskClient, link: str) -> None:
    assert "Alex, 14, would like to train" in client.get(link).text


def test_opening_the_link_decides_nothing(client: FlaskClient, minor: Player, link: str) -> None:
    client.get(link, query_string={"decision": "approved"})

    assert get_approval(minor) == "pending"


def test_approval_opens_plan_data(client: FlaskClient, minor: Player, link: str) -> None:
    submit_decision(client, link, "approved")

    assert minor.client.get("/records/sets").status_code == 200


def test_declining_shows_its_page(client: FlaskClient, minor: Player, link: str) -> None:
    response = submit_decision(client, link, "declined")

    assert "You’ve declined" in response.text
    assert get_approval(minor) == "declined"


def test_a_declined_link_cannot_approve(client: FlaskClient, minor: Player, link: str) -> None:
    submit_decision(client, link, "declined")

    submit_decision(client, link, "approved")

    assert get_approval(minor) == "declined"


def test_a_double_tap_sends_one_confirmation(
    client: FlaskClient, link: str, outbox: Outbox
) -> None:
    run_concurrently([partial(client.post, link, data={"decision": "approved"})] * 4)

    assert [message.subject for message in outbox.messages] == [
        "You approved Alex to use Eighty",
        "Alex is asking for your approval to use Eighty",
    ]


def test_a_parent_can_withdraw_months_later(
    client: FlaskClient, minor: Player, link: str, clock: ManualClock
) -> None:
    submit_decision(client, link, "approved")
    clock.advance(days=80)

    response = submit_decision(client, link, "withdrawn")

    assert "Approval withdrawn" in response.text
    assert minor.client.get("/records/sets").status_code == 403


def test_a_link_expires_after_seven_days(
    client: FlaskClient, minor: Player, link: str, clock: ManualClock
) -> None:
    clock.advance(days=7)

    response = submit_decision(client, link, "approved")

    assert (response.status_code, get_approval(minor)) == (410, "pending")
    assert "This link has expired" in response.text


def test_a_change_of_address_revokes_the_first_link(
    client: FlaskClient, minor: Player, link: str
) -> None:
    ask_parent(minor, "other-parent@example.com")

    assert client.get(link).status_code == 410


def test_both_links_of_a_resent_request_show_the_decision(
    client: FlaskClient, minor: Player, link: str, outbox: Outbox
) -> None:
    ask_parent(minor)
    resent_link = get_latest_link(outbox)

    submit_decision(client, link, "approved")

    assert "You’ve approved Alex" in client.get(resent_link).text


def test_an_approved_child_cannot_replace_the_parent(
    client: FlaskClient, minor: Player, link: str
) -> None:
    submit_decision(client, link, "approved")

    assert read_json(ask_parent(minor, "friend@example.com"))["code"] == "already_approved"


def test_a_name_containing_html_stays_text(
    client: FlaskClient, make_player: PlayerFactory, outbox: Outbox
) -> None:
    ask_parent(make_player(first_name="<b>Al</b>", date_of_birth=BORN_14_YEARS_AGO))

    documents = [outbox.messages[0].html, client.get(get_latest_link(outbox)).text]

    assert all("&lt;b&gt;Al&lt;/b&gt;" in html and "<b>" not in html for html in documents)


def test_plan_data_is_forbidden_before_a_date_of_birth_is_given(make_player: PlayerFactory) -> None:
    player = make_player(date_of_birth=None)

    response = player.client.put("/records/sets", json={"records": [make_record(make_set())]})

    assert (response.status_code, read_json(response)["code"]) == (403, "approval_required")


def test_approval_tells_the_parent_of_a_case_that_is_already_open(
    client: FlaskClient, minor: Player, link: str, outbox: Outbox
) -> None:
    push_records(minor, "headInjuryEvents", make_record(make_head_injury_event()))

    submit_decision(client, link, "approved")

    assert outbox.messages[0].subject == "Alex has reported a possible head injury"


def test_approval_does_not_mention_a_case_that_has_closed(
    client: FlaskClient, minor: Player, link: str, outbox: Outbox
) -> None:
    events = [make_head_injury_event(), make_head_injury_event(id="event-2", kind="ruledOut")]
    push_records(minor, "headInjuryEvents", *map(make_record, events))

    submit_decision(client, link, "approved")

    assert outbox.messages[0].subject == "You approved Alex to use Eighty"
