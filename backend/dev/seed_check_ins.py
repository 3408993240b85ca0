"""Eight weeks of check-ins: ordinary mornings, and a sore one after each match."""

from datetime import date, timedelta
from random import Random

from dev.seed_records import Json, format_instant, store_records
from eighty.accounts.models import User

HISTORY_DAYS = 56
BASELINE_COUNT = 7
CHECK_IN_PROBABILITY = 0.85


def seed_check_ins(user: User, today: date, match_dates: list[date]) -> None:
    """Today has no check-in, so that the app prompts for one."""
    random = Random(80)
    past_days = [today - timedelta(days=offset) for offset in range(HISTORY_DAYS, 0, -1)]
    check_ins = [
        build_check_in(day, day - timedelta(days=1) in match_dates, random)
        for day in past_days
        if random.random() < CHECK_IN_PROBABILITY
    ]
    for check_in in check_ins[:BASELINE_COUNT]:
        check_in.update(score=None, colour="green", lowSignals=[])
    store_records(user, "checkIns", check_ins)


def build_check_in(day: date, is_after_match: bool, random: Random) -> Json:
    """The scores are plausible values. The scoring rule itself is the app's."""
    if is_after_match:
        jump_cm = random.uniform(28, 30)
        answers: Json = {"sleep": 3, "soreness": 2, "energy": 2, "mood": 4}
        score = random.uniform(-1.3, -0.8)
    else:
        jump_cm = random.uniform(31, 34)
        answers = {
            name: random.choice((3, 4, 4)) for name in ("sleep", "soreness", "energy", "mood")
        }
        score = (sum(answers.values()) / 4 - 3.5) / 1.2
    return {
        "id": str(day),
        "date": str(day),
        "jumpsCm": [round(jump_cm + random.uniform(-0.8, 0.8), 1) for _ in range(3)],
        **answers,
        "score": round(score, 2),
        "colour": "amber" if is_after_match else "green",
        "lowSignals": ["soreness", "energy", "jump"] if is_after_match else [],
        "overridden": False,
        "recordedAt": format_instant(day, 6, 45),
    }
