"""Works out what each column of a table holds, from its header row."""

import re
from dataclasses import dataclass
from functools import lru_cache
from typing import Literal

from eighty.fixture_import.text.dates import split_date

Role = Literal[
    "date", "date_part", "time", "zone", "home", "away", "opponent", "event", "team", "venue",
    "status", "description", "ignored", "unknown",
]  # fmt: skip

# Each pattern must match a whole normalised heading. The first match wins.
ROLE_PATTERNS: dict[Role, str] = {
    "date": r"((start|match|game|fixture|event|ko|kick ?off|day)( and)? ?)?dates?( ?(and )?time)?"
    r"|when",
    "date_part": r"day|weekday|month|year",
    "zone": r"time ?zone|tz",
    "status": r"(.* )?(status|result|score|points|pts)s?|cancell?ed|postponed",
    "ignored": r"(.* )?(meet|end|finish|arriv|bus\b|depart|duration|ref\b|referee|contact).*"
    r"|(.* )?(id|no|number|round|rd|week|wk|season|competition|comp|league"
    r"|division|kit|pitch|url|date)|",
    "time": r"(.* )?(time|ko|k o|kick ?off|starts?)|(start|kickoff|ko)time",
    "venue": r"(.* )?(venue|h ?a|h or a|home ?(or )?away|location|ground|place|where|address)"
    r"|v|(match |game |event |fixture )?type|home game|is home",
    "home": r"home ?(team|side|club)?|hosts?|team (1|a)",
    "away": r"away ?(team|side|club)?|visitors?|team (2|b)",
    "opponent": r"(opponents?|opposition|oppo?|opposing)( team| club)?|against|versus|vs",
    "event": r"fixtures?|match|game|event|title|subject|summary|teams",
    "team": r"(our )?(team|squad|side|xv)|group",
    "description": r"description|notes?|comments?|details|info|remarks",
}


@dataclass(frozen=True)
class OpponentColumn:
    index: int
    # The team whose games the column holds, in a table with one column per team.
    team: str | None
    venue_indexes: list[int]
    time_indexes: list[int]
    is_event: bool = False


@dataclass(frozen=True)
class Layout:
    indexes: dict[Role, list[int]]
    opponent_columns: list[OpponentColumn]


@lru_cache(maxsize=1024)
def get_role(heading: str) -> Role:
    """Return the role of a column. "Start date*" and "startDate (dd/mm)" both give "date"."""
    if len(heading) > 60:
        return "ignored"
    spaced = re.sub(r"(?<=[a-z])(?=[A-Z])", " ", re.sub(r"(?<=\w) ?\(.*\)", "", heading))
    words = " ".join(re.findall(r"[^\W_]+", spaced.casefold())).removesuffix(" name")
    roles = (role for role, pattern in ROLE_PATTERNS.items() if re.fullmatch(pattern, words))
    return next(roles, "unknown")


def find_layout(cells: list[str], cells_above: list[str]) -> Layout | None:
    """Return the layout that the header row `cells` describes, or None if it is not a header."""
    indexes: dict[Role, list[int]] = {role: [] for role in (*ROLE_PATTERNS, "unknown")}
    for index, cell in enumerate(cells):
        indexes[get_role(cell)].append(index)
    if not indexes["date"] and any(indexes[role] for role in ("opponent", "event", "home")):
        # A column such as "Start" or "Kick-off" then holds the date as well.
        indexes["date"] = indexes["date_part"] or indexes["time"][:1]
        indexes["time"] = [index for index in indexes["time"] if index not in indexes["date"]]
    if not indexes["date"] or any(split_date(cell[:60])[0] for cell in cells):
        return None

    columns = _find_opponent_columns(indexes, cells, cells_above)
    return Layout(indexes, columns) if columns or (indexes["home"] and indexes["away"]) else None


def _find_opponent_columns(
    indexes: dict[Role, list[int]], cells: list[str], cells_above: list[str]
) -> list[OpponentColumn]:
    named_indexes = indexes["opponent"] or indexes["event"]
    if len(indexes["opponent"]) > 1:
        teams = {index: _find_team_above(cells_above, index) for index in indexes["opponent"]}
    elif not indexes["opponent"] and indexes["home"] and indexes["away"]:
        return []
    elif named_indexes:
        is_event = not indexes["opponent"]
        return [OpponentColumn(named_indexes[0], None, indexes["venue"], indexes["time"], is_event)]
    elif indexes["unknown"]:
        teams = {index: _remove_fixture_word(cells[index]) for index in indexes["unknown"]}
    else:
        return [
            OpponentColumn(index, None, indexes["venue"], indexes["time"], is_event=True)
            for index in (indexes["team"] or indexes["description"])[:1]
        ]
    return [
        OpponentColumn(
            index,
            team,
            venue_indexes=_select_own_indexes(indexes["venue"], index, list(teams)),
            time_indexes=_select_own_indexes(indexes["time"], index, list(teams)),
        )
        for index, team in teams.items()
    ]


def _select_own_indexes(candidates: list[int], team_index: int, all_teams: list[int]) -> list[int]:
    """Return the venue or time columns, among `candidates`, of the team at `team_index`."""
    if len(candidates) == 1 or len(all_teams) == 1:
        return candidates
    if len(candidates) == len(all_teams):
        return [candidates[all_teams.index(team_index)]]
    following = [index for index in candidates if index > team_index]
    return [
        index
        for index in following[:1]
        if not any(team_index < other < index for other in all_teams)
    ]


def _find_team_above(cells_above: list[str], index: int) -> str:
    """Return the heading that spans column `index`. A merged cell's text is in its first column."""
    headings = [cell for cell in cells_above[: index + 1] if cell]
    return headings[-1] if headings else f"Column {index + 1}"


def _remove_fixture_word(heading: str) -> str:
    pattern = r"[ _](fixtures?|opponents?|opposition|games?|match(es)?)\W*$"
    return re.sub(pattern, "", heading, flags=re.IGNORECASE).strip(" -:*")
