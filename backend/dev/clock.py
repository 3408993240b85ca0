from datetime import datetime

from eighty.services import Clock, read_system_clock


def create_clock(start: datetime | None) -> Clock:
    """Return a clock that runs at normal speed from `start`, or the system clock."""
    if start is None:
        return read_system_clock
    offset = start - read_system_clock()
    return lambda: read_system_clock() + offset
