"""Compares a file's games with a team's fixtures. Needs no database."""

from collections import defaultdict
from collections.abc import Callable
from datetime import date
from uuid import uuid4

from dateutil.relativedelta import relativedelta

from eighty.fixture_import.games import MAX_POSTPONEMENT, Game, ParsedFile
from eighty.fixture_import.options import ImportOptions
from eighty.fixture_import.schemas import ImportChange
from eighty.fixture_import.text.names import create_team_key
from eighty.sync.records.fixtures import Fixture


def list_changes(
    parsed: ParsedFile, fixtures: list[Fixture], options: ImportOptions
) -> list[ImportChange]:
    """Return one change for each game, and one for each fixture that the file no longer lists."""
    games = parsed.games
    covered_ids = _find_covered_ids(games, fixtures, options)
    matches = _match_games(games, fixtures, covered_ids)
    changes = [
        _compare_game(game, matches[index]) if index in matches else _add_game(game)
        for index, game in enumerate(games)
    ]

    gone_ids = covered_ids - {fixture.id for fixture in matches.values()}
    # An unreadable row may be the missing game, and a few extra games are not the whole list.
    is_complete = not parsed.unreadable_rows and len(gone_ids) <= len(matches)
    changes += [
        ImportChange(key=fixture.id, kind="removed", fixture=fixture, is_ticked=is_complete)
        for fixture in fixtures
        if fixture.id in gone_ids
    ]
    return sorted(changes, key=lambda change: change.fixture.date)


def _find_covered_ids(
    games: list[Game], fixtures: list[Fixture], options: ImportOptions
) -> set[str]:
    """Return the ids of the fixtures from the month of the first game to that of the last."""
    dates = [game.date for game in games if game.doubt in (None, "rearranged")]
    if not dates:
        return set()
    start, end = min(dates) + relativedelta(day=1), max(dates) + relativedelta(day=31)
    return {
        fixture.id
        for fixture in fixtures
        if start <= fixture.date <= end and options.is_in_season(fixture.date)
    }


def _match_games(
    games: list[Game], fixtures: list[Fixture], covered_ids: set[str]
) -> dict[int, Fixture]:
    """Map the index of each game to the fixture that it updates. Surer rules are applied first."""
    matches: dict[int, Fixture] = {}
    matched_ids: set[str] = set()

    def apply_rule(
        get_key: Callable[[Game | Fixture], object], accepts: Callable[[Game, Fixture], bool]
    ) -> None:
        unmatched: defaultdict[object, list[Fixture]] = defaultdict(list)
        for fixture in fixtures:
            if fixture.id not in matched_ids:
                unmatched[get_key(fixture)].append(fixture)
        for index, game in enumerate(games):
            if index in matches:
                continue
            candidates = unmatched[get_key(game)]
            if match := next((fixture for fixture in candidates if accepts(game, fixture)), None):
                matches[index] = match
                matched_ids.add(match.id)
                candidates.remove(match)

    def is_moved(game: Game, fixture: Fixture) -> bool:
        # Outside the file's months, a fixture against the same team is another game.
        awaits_date = fixture.status == "postponed" and _is_same_season(game.date, fixture.date)
        is_same_venue = game.home == fixture.home or not game.is_venue_stated
        return game.doubt is None and is_same_venue and (fixture.id in covered_ids or awaits_date)

    apply_rule(lambda item: (item.date, item.kickoff_time, _get_opponent_key(item)), _is_current)
    apply_rule(lambda item: (item.date, _get_opponent_key(item)), _is_current)
    apply_rule(_get_opponent_key, is_moved)
    apply_rule(lambda item: item.date, _is_respelled)
    return matches


def _get_opponent_key(item: Game | Fixture) -> str:
    return create_team_key(item.opponent)


def _is_current(game: Game, _fixture: Fixture) -> bool:
    """A rearranged game's fixture belongs to its new date, not to the postponed row."""
    return game.doubt != "rearranged"


def _is_respelled(game: Game, fixture: Fixture) -> bool:
    shorter, longer = sorted([_get_opponent_key(game), _get_opponent_key(fixture)], key=len)
    return game.doubt is None and shorter in longer


def _is_same_season(first: date, second: date) -> bool:
    return abs(first - second) <= MAX_POSTPONEMENT


def _add_game(game: Game) -> ImportChange:
    fixture = Fixture(
        id=str(uuid4()),
        date=game.date,
        kickoff_time=game.kickoff_time,
        opponent=game.opponent,
        home=game.home,
        importance="normal",
        status=game.status or "scheduled",
    )
    return ImportChange(
        key=_create_key(game),
        kind="added",
        fixture=fixture,
        is_ticked=game.is_playable,
        doubt=game.doubt,
        is_venue_guessed=not game.is_venue_stated,
    )


def _compare_game(game: Game, previous: Fixture) -> ImportChange:
    """What the file leaves unsaid keeps the value that an organiser gave it."""
    is_same_date = game.date == previous.date
    is_same_name = _get_opponent_key(game) == _get_opponent_key(previous)
    fixture = previous.model_copy(
        update={
            "date": game.date,
            "kickoff_time": game.kickoff_time or (previous.kickoff_time if is_same_date else None),
            "opponent": previous.opponent if is_same_name else game.opponent,
            "home": game.home if game.is_venue_stated else previous.home,
            "status": game.status or (previous.status if is_same_date else "scheduled"),
        }
    )
    key = _create_key(game)
    if fixture == previous:
        return ImportChange(key=key, kind="unchanged", fixture=fixture, is_ticked=False)
    return ImportChange(key=key, kind="changed", fixture=fixture, previous=previous, is_ticked=True)


def _create_key(game: Game) -> str:
    return f"{game.row.sheet or ''}:{game.row.number}:{game.opponent}"
