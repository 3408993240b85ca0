"""Decides which teams a file lists, and whom each of them plays in each entry."""

from collections import Counter
from dataclasses import dataclass

from eighty.fixture_import.entries import Entry
from eighty.fixture_import.text.names import (
    create_team_key,
    is_not_a_game,
    is_placeholder,
    is_squad,
)


@dataclass(frozen=True)
class Side:
    """An entry from one team's point of view. `team` is None where the file leaves it unsaid."""

    entry: Entry
    team: str | None
    opponent: str
    home: bool | None


@dataclass(frozen=True)
class FileTeam:
    name: str
    game_count: int


def list_sides(entries: list[Entry], team_names: tuple[str, ...]) -> list[Side]:
    """Return one side for an entry that names only an opponent, and two for "A v B"."""
    pairs = [entry.title.names for entry in entries if len(entry.title.names) == 2]
    first_counts = Counter(create_team_key(names[0]) for names in pairs)
    second_counts = Counter(create_team_key(names[1]) for names in pairs)
    counts = first_counts + second_counts
    # "A - B" is a pairing if one name is a team: it is ours, alternates, or leads most rows.
    team_keys = {
        *map(create_team_key, team_names),
        *(first_counts.keys() & second_counts.keys()),
        *(key for key, count in first_counts.items() if count > max(2, len(entries) / 2)),
    }

    sides: list[Side] = []
    for entry in entries:
        names = entry.title.names
        has_known_team = not team_keys.isdisjoint(map(create_team_key, names))
        if len(names) == 2 and (entry.title.is_pairing or has_known_team):
            sides += _list_pairing_sides(entry, counts)
        else:
            sides.append(Side(entry, entry.team, names[0] if names else "", entry.title.home))
    return sides


def list_teams(sides: list[Side]) -> list[FileTeam]:
    """Return the teams that have a game, those with the most games first."""
    names: dict[str, str] = {}
    counts: Counter[str] = Counter()
    for side in sides:
        if side.team and _is_game(side):
            key = create_team_key(side.team)
            names.setdefault(key, side.team)
            counts[key] += 1
    return [FileTeam(names[key], count) for key, count in counts.most_common()]


def choose_team(sides: list[Side], teams: list[FileTeam], names: tuple[str, ...]) -> str | None:
    """Return the team that has one of `names`, or else the only team that is in every game."""
    teams_by_key = {create_team_key(team.name): team.name for team in teams}
    for name in names:
        if team_name := teams_by_key.get(create_team_key(name)):
            return team_name

    games = {id(side.entry) for side in sides if side.team and _is_game(side)}
    ever_present = [team.name for team in teams if team.game_count >= len(games)]
    if len(ever_present) != 1:
        return None
    # A nickname may be any squad's, but a list headed "Vets" is not the 1st XV's.
    is_other_squad = is_squad(ever_present[0]) and any(map(is_squad, names))
    return None if is_other_squad else ever_present[0]


def select_sides(sides: list[Side], team: str | None) -> list[Side]:
    key = team and create_team_key(team)
    return [side for side in sides if side.team is None or create_team_key(side.team) == key]


def _list_pairing_sides(entry: Entry, counts: Counter[str]) -> list[Side]:
    first, second = entry.title.names
    sides = []
    for team, opponent in ((first, second), (second, first)):
        # The list's own team is the one named more often. A team label and the "(A)" of
        # "1st XV v Holt (A)" are both about that team.
        lead = counts[create_team_key(team)] - counts[create_team_key(opponent)]
        stated_home = entry.title.home
        home = team == first if stated_home is None else stated_home == (lead >= 0)
        if entry.team and lead > 0:
            return [Side(entry, entry.team, opponent, home)]
        sides.append(Side(entry, team, opponent, home))
    return sides


def _is_game(side: Side) -> bool:
    return _is_team(side.opponent) and (side.team == side.entry.team or _is_team(side.team or ""))


def _is_team(name: str) -> bool:
    return bool(name) and not is_not_a_game(name) and not is_placeholder(name)
