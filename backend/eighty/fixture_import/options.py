from dataclasses import dataclass
from datetime import date
from zoneinfo import ZoneInfo


@dataclass(frozen=True)
class ImportOptions:
    # The names that the team may have in the file, most specific first.
    team_names: tuple[str, ...]
    time_zone: ZoneInfo
    today: date
    is_month_first: bool = False
    start_date: date | None = None
    end_date: date | None = None
    shift_minutes: int = 0

    def is_in_season(self, day: date) -> bool:
        return (self.start_date or date.min) <= day <= (self.end_date or date.max)
