"""A front-row player's training history. The exercises and loads are in seed_slots.csv."""

import csv
from collections import Counter
from dataclasses import dataclass
from datetime import date, timedelta
from pathlib import Path
from uuid import uuid4

from dev.seed_records import Json, format_instant, store_records
from eighty.accounts.models import User

HISTORY_WEEKS = 12
# Indexes into the history's weeks, so that done differs from planned.
WEEKS_WITHOUT_POWER = {4, 9}
# For each time that a strength template is performed: the load steps added so far, and the effort.
STRENGTH_PROGRESS = ((0, 7), (1, 7), (2, 8), (2, 7), (3, 9), (3, 7), (4, 8))

SESSION_TYPES = {
    "strengthA": "strength",
    "strengthB": "strength",
    "powerPrimer": "power",
    "recovery": "recovery",
}
SESSION_MINUTES = {"strength": 56, "power": 28, "recovery": 25}
START_HOURS = {"strength": 18, "power": 7, "recovery": 10}
PROTECTED_EFFORT = 8
EASY_EFFORT = 6


@dataclass(frozen=True)
class PlannedSession:
    key: str
    day: date
    template: str

    @property
    def type(self) -> str:
        return SESSION_TYPES[self.template]


def seed_training(user: User, today: date, match_dates: list[date]) -> None:
    this_week_start = today - timedelta(days=today.weekday())
    performed_counts: Counter[str] = Counter()
    for week_index in range(HISTORY_WEEKS + 1):
        week_start = this_week_start - timedelta(weeks=HISTORY_WEEKS - week_index)
        planned_sessions = plan_week(week_start, week_index, match_dates)
        if week_start < this_week_start:
            summary = build_week_summary(week_start, planned_sessions, match_dates)
            store_records(user, "weekSummaries", [summary])

        for planned in planned_sessions:
            is_missed = planned.type == "power" and week_index in WEEKS_WITHOUT_POWER
            if planned.day < today and not is_missed:
                store_session(user, planned, performed_counts[planned.template])
                performed_counts[planned.template] += 1


def plan_week(week_start: date, week_index: int, match_dates: list[date]) -> list[PlannedSession]:
    strength_template = "strengthB" if week_index % 2 else "strengthA"
    sessions = [
        PlannedSession(f"{week_start}:strength:0", week_start, strength_template),
        PlannedSession(f"{week_start}:power:0", week_start + timedelta(days=3), "powerPrimer"),
    ]
    if week_start + timedelta(days=5) in match_dates:
        sunday = week_start + timedelta(days=6)
        sessions.append(PlannedSession(f"{week_start}:recovery:6", sunday, "recovery"))
    return sessions


def build_week_summary(
    week_start: date, planned_sessions: list[PlannedSession], match_dates: list[date]
) -> Json:
    return {
        "id": str(week_start),
        "weekStart": str(week_start),
        "sessions": [
            {"key": planned.key, "type": planned.type, "date": str(planned.day)}
            for planned in planned_sessions
        ],
        "matchDates": [str(day) for day in match_dates if -4 <= (day - week_start).days <= 9],
        "changes": [],
    }


def store_session(user: User, planned: PlannedSession, performed_count: int) -> None:
    is_strength = planned.type == "strength"
    step_count, effort = STRENGTH_PROGRESS[performed_count] if is_strength else (0, EASY_EFFORT)
    hour, minutes = START_HOURS[planned.type], SESSION_MINUTES[planned.type]
    slots = [build_slot(row, step_count) for row in read_slot_rows(planned.template)]
    session = {
        "id": str(uuid4()),
        "planKey": planned.key,
        "date": str(planned.day),
        "type": planned.type,
        "template": planned.template,
        "equipment": "gym",
        "minutes": minutes,
        "slots": slots,
        "startedAt": format_instant(planned.day, hour),
        "finishedAt": format_instant(planned.day, hour, minutes),
    }

    slot_sets = [(slot, number) for slot in slots for number in range(1, slot["targetSets"] + 1)]
    sets = [
        {
            "id": str(uuid4()),
            "sessionId": session["id"],
            "slotId": slot["id"],
            "exerciseId": slot["exerciseId"],
            "date": str(planned.day),
            "setNumber": set_number,
            "skipped": False,
            "kg": slot["targetKg"],
            "reps": slot["targetReps"],
            "seconds": slot["targetSeconds"],
            "metres": slot["targetMetres"],
            "rpe": PROTECTED_EFFORT if is_strength and slot["protectedCategory"] else effort,
            "loggedAt": format_instant(planned.day, hour, minutes * index // len(slot_sets)),
        }
        for index, (slot, set_number) in enumerate(slot_sets, start=1)
    ]
    store_records(user, "sessions", [session])
    store_records(user, "sets", sets)


def read_slot_rows(template: str) -> list[dict[str, str]]:
    with Path(__file__).with_name("seed_slots.csv").open(newline="") as file:
        return [row for row in csv.DictReader(file) if template in row["template"].split()]


def build_slot(row: dict[str, str], step_count: int) -> Json:
    target_kg = (
        float(row["firstKg"]) + step_count * float(row["stepKg"]) if row["firstKg"] else None
    )
    return {
        "id": row["id"],
        "exerciseId": row["exerciseId"],
        "block": row["block"],
        "groupId": row["groupId"] or None,
        "protectedCategory": row["id"] if row["block"] == "protected" else None,
        "targetSets": int(row["sets"]),
        "targetReps": parse_optional_integer(row["reps"]),
        "targetSeconds": parse_optional_integer(row["seconds"]),
        "targetMetres": parse_optional_integer(row["metres"]),
        "targetKg": target_kg,
        "percentOneRm": 80 if row["id"] == "main" else None,
        "rpeCap": None,
        "restSeconds": int(row["restSeconds"]),
        "reasons": [],
    }


def parse_optional_integer(text: str) -> int | None:
    return int(text) if text else None
