"""Reads who plays, and where, from text such as "Holt (A) 3pm" or "Riverside v Holt"."""

import re
from dataclasses import dataclass
from functools import lru_cache

from eighty.fixture_import.text.names import PLACEHOLDER, is_not_a_game, is_placeholder, is_squad
from eighty.fixture_import.text.times import KICKOFF_WORD, split_times
from eighty.sync.records.fixtures import FixtureStatus

# Each recognised part is replaced by this, which splits the remaining text into names.
BREAK = " | "

STATUS_PATTERNS: dict[FixtureStatus, re.Pattern[str]] = {
    "postponed": re.compile(r"\b(postponed(?! from)|ppd?|p ?[-–v] ?p)\b|\(p\)|^p$", re.IGNORECASE),
    "cancelled": re.compile(
        r"\b(cancell?ed|canx|called off|(home |away )?walkover|[ha]wo|conceded|void)\b"
        r"|^((match|game) )?off\W*$",
        re.IGNORECASE,
    ),
}
VENUE_CELL = re.compile(
    r"^\W*(?:([ha])\W*$|(home|away)\b(?! park| farm))|\((h|a|home|away)\)", re.IGNORECASE
)
VENUE_IN_TEXT = re.compile(
    r"[(\[] ?(h|a|home|away) ?\*?[)\]]"
    r"|\b(?:at )?(home|away)\b(?! (?:park|farm|guard|office))"
    r"(?: (?:match|game|fixture))?(?: to| at)?\b"
    r"|(?:^|(?<=[|,;])|(?<=\s[-–—])) ?([ha])\*? ?(?=$|[|,;]|[-–—]\s)",
    re.IGNORECASE,
)
# Tried last, since "Huddersfield A" is a team's name where the venue is given elsewhere.
BARE_VENUE = re.compile(r" ([ha])\*? *(?=\||$)|^[ |]*([ha]) (?=\w)", re.IGNORECASE)
LEADING_AT = re.compile(r"^[\s|:,–-]*(?:@|at )", re.IGNORECASE)
SCORE = re.compile(
    r"(?:\b(?:[wld]|won|lost|drew|drawn?) )?(?<!\w)\d{1,3} ?[-–] ?\d{1,3}(?!\w)(?: [wld]\b)?", re.I
)
# "Holt 5 v 10 Ely" and "Holt 5 Ely 10". The groups are the two names.
SCORED_PAIRINGS = [
    re.compile(r"(\S) \d{1,3} vs? \d{1,3} (\S)", re.IGNORECASE),
    re.compile(r"^[ |:–-]*([^\d|(]+) \d{1,3},? (?!vs?\b)([a-z][^\d|(]+) \d{1,3}[ |]*$", re.I),
]
# A bracketed competition, a neutral venue, or a note that the kick-off is not known.
REMARK = re.compile(
    rf"[(\[](?:n|neutral|[^()\[\]]*(?:{PLACEHOLDER.pattern})[^()\[\]]*)[)\]]"
    rf"|(?:{KICKOFF_WORD}|\btime)[ :]*tb[acd]\b|(?<=\w) tb[acd]\b(?<! v tb.)(?<! vs tb.)",
    re.IGNORECASE,
)
VERSUS = re.compile(r"(?:^|(?<=[\s|]))(?:vs?\.?|versus|against|-v-)(?=[\s|]|$)", re.IGNORECASE)
AT_SIGN = re.compile(r"(?<=\w) @ ")
PUNCTUATION_BREAK = re.compile(r"[,;•·]|:\s|\s[-–—]+\s")
DOT_LEADER = re.compile(r"\.{3,}|…+")
NAME = re.compile(r"[\w(\"'\u2018“#].*[\w).\"'’”!?]|\w")


@dataclass(frozen=True)
class Title:
    # One name is an opponent. Two are the home and away teams, if `is_pairing`; otherwise the
    # second may equally be a ground or a remark.
    names: tuple[str, ...] = ()
    is_pairing: bool = False
    # Whether the team that keeps the list is at home.
    home: bool | None = None
    has_conflicting_venues: bool = False
    # True for "v Holt", which is a game even with no venue.
    has_versus: bool = False
    squad: str | None = None
    status: FixtureStatus | None = None
    time_text: str = ""

    @property
    def looks_like_game(self) -> bool:
        return bool(self.names) and (self.has_versus or self.home is not None)


def parse_venue(cell: str) -> bool | None:
    """Return True for a cell such as "H*" or "Home match", False for away, else None."""
    match = VENUE_CELL.search(cell)
    return None if match is None else _is_home(match)


def parse_status(text: str) -> FixtureStatus | None:
    return next((name for name, pattern in STATUS_PATTERNS.items() if pattern.search(text)), None)


@lru_cache(maxsize=4096)
def parse_title(text: str, *, is_name_cell: bool = False, has_venue_cell: bool = False) -> Title:
    """Parse `text`. In a name cell, commas, colons and dashes belong to the name."""
    time_text, text = split_times(DOT_LEADER.sub(BREAK, text))
    status = parse_status(text)
    for pattern in (*STATUS_PATTERNS.values(), SCORE, REMARK):
        text = pattern.sub(BREAK, text)

    venues = {_is_home(match) for match in VENUE_IN_TEXT.finditer(text)}
    text = VENUE_IN_TEXT.sub(BREAK, text)
    if LEADING_AT.match(text):
        venues.add(False)
        text = LEADING_AT.sub(BREAK, text)
    if not is_name_cell:
        for pattern in SCORED_PAIRINGS:
            text = pattern.sub(r"\1 v \2", text)
        text = PUNCTUATION_BREAK.sub(BREAK, text)

    sides = VERSUS.split(text, maxsplit=1)
    if len(sides) == 1 and not venues and AT_SIGN.search(text):
        # "Riverside @ Holt" names the away team first.
        sides = AT_SIGN.split(text, maxsplit=1)[::-1]
    before = _split_names(sides[0]) if len(sides) == 2 else []
    opponent_text = AT_SIGN.sub(BREAK, sides[-1])
    bare_venue = BARE_VENUE.search(opponent_text)
    if bare_venue and not (venues or before or has_venue_cell):
        venues.add(_is_home(bare_venue))
        opponent_text = BARE_VENUE.sub(BREAK, opponent_text)
    after = _split_names(opponent_text)

    names, squad = _select_names(before, after)
    return Title(
        names=names,
        is_pairing=bool(before) and len(names) == 2,
        home=next(iter(venues), None),
        has_conflicting_venues=len(venues) > 1,
        has_versus=len(sides) == 2,
        squad=squad,
        status=status,
        time_text=time_text,
    )


def _is_home(match: re.Match[str]) -> bool:
    return next(group for group in match.groups() if group).lower().startswith("h")


def _split_names(text: str) -> list[str]:
    parts = [NAME.search(re.sub(r"\(\s*$|^\s*\)", "", part)) for part in text.split("|")]
    return [part[0] for part in parts if part and re.search(r"[^\W\d_]", part[0])]


def _select_names(before: list[str], after: list[str]) -> tuple[tuple[str, ...], str | None]:
    """Return the team names and the squad label among the names before and after a "v"."""
    home_names = [name for name in before if not is_placeholder(name) or is_not_a_game(name)]
    if home_names and after:
        return (home_names[-1], after[0]), next(filter(is_squad, home_names[:-1]), None)
    squad = after[0] if len(after) > 1 and is_squad(after[0]) else None
    names = after[1:] if squad else after
    team_names = [name for name in names if not is_placeholder(name) or is_not_a_game(name)]
    return tuple(team_names[:2] or names[:1]), squad
