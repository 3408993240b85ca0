"""Tells the approving parent when a head-injury case opens or closes."""

from datetime import date
from typing import Any

from eighty.accounts.age import needs_parent
from eighty.accounts.models import User
from eighty.mail.service import queue_mail
from eighty.sync.collections import HEAD_INJURY_EVENTS
from eighty.sync.records.safety import HeadInjuryEvent
from eighty.sync.store import stream_live_data

# The signs that the app's own emergency check lists.
EMERGENCY_SIGNS = (
    "Hard to wake, or can’t stay awake",
    "A fit or seizure",
    "A severe or worsening headache",
    "Being sick more than once",
    "Neck pain or tenderness",
    "Weak, numb or tingling arms or legs",
    "Double vision or trouble seeing",
    "Trouble speaking, understanding, walking or balancing",
    "Getting more confused or agitated",
    "Clear fluid from the nose or ear, a bleeding ear, or bruising behind it",
)
CLOSING_STATEMENTS = {
    "doctorCleared": "a doctor has cleared them to return",
    "ruledOut": "a doctor examined them and ruled out concussion",
}


def mail_head_injury_events(user: User, new_events: list[dict[str, Any]]) -> None:
    """Mail about the latest opening and the latest closing among `new_events`, oldest first."""
    if not needs_parent(user) or user.approval != "approved" or user.parent_email is None:
        return
    events = [HeadInjuryEvent.model_validate(data) for data in new_events]
    events.sort(key=lambda event: event.recorded_at)
    openings = [event for event in events if event.kind == "opened"]
    closings = [event for event in events if event.kind in CLOSING_STATEMENTS]

    for event in sorted(openings[-1:] + closings[-1:], key=events.index):
        if event.kind == "opened":
            mail_case_opened(user, user.parent_email, event)
        else:
            mail_case_closed(user, user.parent_email, event)


def mail_open_case(user: User) -> None:
    """Mail about the latest case that is still open, to a parent who has only now approved."""
    batches = stream_live_data(user.id, HEAD_INJURY_EVENTS.name)
    events = [event for batch in batches for event in batch]
    closed_case_ids = {event["caseId"] for event in events if event["kind"] in CLOSING_STATEMENTS}
    mail_head_injury_events(
        user, [event for event in events if event["caseId"] not in closed_case_ids]
    )


def mail_case_opened(user: User, parent_email: str, event: HeadInjuryEvent) -> None:
    queue_mail(
        parent_email,
        f"{user.first_name} has reported a possible head injury",
        "head_injury_opened",
        first_name=user.first_name,
        event_date=format_date(event.injury_date or event.date),
        emergency_signs=EMERGENCY_SIGNS,
    )


def mail_case_closed(user: User, parent_email: str, event: HeadInjuryEvent) -> None:
    queue_mail(
        parent_email,
        f"{user.first_name} has closed their head-injury case",
        "head_injury_closed",
        first_name=user.first_name,
        event_date=format_date(event.date),
        statement=CLOSING_STATEMENTS[event.kind],
    )


def format_date(day: date) -> str:
    return f"{day:%A} {day.day} {day:%B %Y}"
