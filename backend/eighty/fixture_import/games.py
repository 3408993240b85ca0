"""Turns a file into one team's games. Needs no database."""

import re
from collections import Counter
from dataclasses import dataclass, field, replace
from datetime import date, time, timedelta
from typing import Literal

from eighty.fixture_import.entries import Row
from eighty.fixture_import.errors import RowError, RowErrorCause
from eighty.fixture_import.options import ImportOptions
from eighty.fixture_import.readers.files import read_entries
from eighty.fixture_import.schedule import DateOrder, Schedule
from eighty.fixture_import.sides import (
    FileTeam,
    Side,
    choose_team,
    list_sides,
    list_teams,
    select_sides,
)
from eighty.fixture_import.text.names import (
    create_team_key,
    is_not_a_game,
    is_placeholder,
    mentions_holiday,
)
from eighty.fixture_import.text.times import find_labelled_kickoff
from eighty.schemas import MAX_NAME_LENGTH
from eighty.sync.records.fixtures import FixtureStatus

# The longest time by which a postponed game is put back within one season.
MAX_POSTPONEMENT = timedelta(days=240)
FORMULA_ERROR = re.compile(r"#(REF!|N/A|VALUE!|NAME\?|DIV/0!|NUM!|NULL!)")

# Why a row is offered unticked.
Doubt = Literal["not_a_game", "no_opponent", "repeats", "rearranged"]


@dataclass(frozen=True)
class Game:
    row: Row
    date: date
    kickoff_time: str | None
    opponent: str
    home: bool
    # False where the file gives no venue, and `home` is a guess.
    is_venue_stated: bool = True
    # None where the file does not say.
    status: FixtureStatus | None = None
    doubt: Doubt | None = None

    @property
    def is_playable(self) -> bool:
        return self.doubt is None and self.status is None


@dataclass(frozen=True)
class UnreadableRow:
    row: Row
    cause: RowErrorCause


@dataclass
class ParsedFile:
    teams: list[FileTeam]
    team: str | None
    games: list[Game] = field(default_factory=list)
    unreadable_rows: list[UnreadableRow] = field(default_factory=list)
    outside_season_count: int = 0
    # The shift that would match the kick-offs written in the events' descriptions.
    suggested_shift_minutes: int | None = None
    assumed_date_order: DateOrder | None = None

    @property
    def needs_team(self) -> bool:
        return self.team is None and bool(self.teams)


def parse_file(content: bytes, options: ImportOptions) -> ParsedFile:
    """Return the team's games in date order, or only `teams` if the team has to be chosen."""
    entries = read_entries(content)
    schedule = Schedule(entries, options)
    all_sides = list_sides(entries, options.team_names)
    teams = list_teams(all_sides)
    parsed = ParsedFile(teams, choose_team(all_sides, teams, options.team_names))
    if parsed.needs_team:
        return parsed

    parsed.assumed_date_order = schedule.find_assumed_order()
    own_keys = set(map(create_team_key, options.team_names))
    sides = select_sides(all_sides, parsed.team)
    home_ground = _find_home_ground(sides)
    has_marked_games = any(side.entry.title.looks_like_game for side in sides)
    shifts: Counter[int] = Counter()
    for side in sides:
        doubt = _find_doubt(side, has_marked_games, own_keys)
        try:
            _check_side(side)
            day, kickoff = schedule.read_start(side.entry)
        except RowError as error:
            if doubt != "not_a_game":
                parsed.unreadable_rows.append(UnreadableRow(side.entry.row, error.cause))
            continue
        if not options.is_in_season(day):
            parsed.outside_season_count += doubt is None
            continue
        parsed.games.append(_create_game(side, day, kickoff, home_ground, doubt))
        if kickoff and (stated := find_labelled_kickoff(side.entry.description)):
            shifts[_count_minutes(stated) - _count_minutes(kickoff)] += 1

    parsed.games = _mark_rearranged(_remove_duplicates(parsed.games))
    if shifts and (shift := shifts.most_common(1)[0][0]):
        parsed.suggested_shift_minutes = options.shift_minutes + shift
    return parsed


def _check_side(side: Side) -> None:
    if FORMULA_ERROR.search(f"{side.opponent} {side.entry.date_text}"):
        raise RowError("formula_error")
    if not side.opponent:
        raise RowError("opponent_missing")
    if len(side.opponent) > MAX_NAME_LENGTH:
        raise RowError("opponent_too_long")
    if side.entry.title.has_conflicting_venues:
        raise RowError("venue_ambiguous")


def _find_doubt(side: Side, has_marked_games: bool, own_keys: set[str]) -> Doubt | None:
    entry = side.entry
    is_unmarked = side.home is None and not entry.title.has_versus
    if is_not_a_game(side.opponent) or (is_unmarked and mentions_holiday(side.opponent)):
        return "not_a_game"
    if is_placeholder(side.opponent) or create_team_key(side.opponent) in own_keys:
        return "no_opponent"
    if entry.is_repeating:
        return "repeats"
    # Among events such as "Holt (A)", one with no "v" and no venue is something else.
    if entry.is_event and has_marked_games and is_unmarked:
        return "no_opponent"
    return None


def _find_home_ground(sides: list[Side]) -> str | None:
    """Return the location that recurs most, if any does."""
    counts = Counter(side.entry.location for side in sides if side.home is None)
    return next((name for name, count in counts.most_common(2) if name and count > 1), None)


def _create_game(
    side: Side, day: date, kickoff: time | None, home_ground: str | None, doubt: Doubt | None
) -> Game:
    return Game(
        row=side.entry.row,
        date=day,
        kickoff_time=None if kickoff is None else f"{kickoff:%H:%M}",
        opponent=side.opponent,
        home=_guess_home(side, home_ground) if side.home is None else side.home,
        is_venue_stated=side.home is not None,
        status=side.entry.title.status,
        doubt=doubt,
    )


def _guess_home(side: Side, home_ground: str | None) -> bool:
    location = side.entry.location
    if location and home_ground:
        return location == home_ground
    return not location or create_team_key(side.opponent) not in create_team_key(location)


def _remove_duplicates(games: list[Game]) -> list[Game]:
    """Return `games` in date order, with the last copy of a game that is listed twice."""
    unique_games = {
        (game.date, game.kickoff_time or "", create_team_key(game.opponent)): game for game in games
    }
    return [unique_games[key] for key in sorted(unique_games)]


def _mark_rearranged(games: list[Game]) -> list[Game]:
    """Mark each postponed game that the file lists again on a later date."""
    next_dates: dict[tuple[str, bool], date] = {}
    marked_games = []
    for game in reversed(games):
        key = (create_team_key(game.opponent), game.home)
        is_replayed = next_dates.get(key, date.max) - game.date <= MAX_POSTPONEMENT
        is_rearranged = game.status == "postponed" and is_replayed
        marked_games.append(replace(game, doubt="rearranged") if is_rearranged else game)
        next_dates[key] = game.date
    return marked_games[::-1]


def _count_minutes(kickoff: time) -> int:
    return kickoff.hour * 60 + kickoff.minute
