"""Team names, and the words that mark a row as something other than a game."""

import re
from functools import lru_cache

from eighty.teams.names import create_natural_key

CLUB_WORDS = {"rfc", "rufc", "fc", "rugby", "football", "club", "the", "and", "xv", "team"}
SQUAD_NUMBERS = {
    spelling: str(number)
    for number, spellings in enumerate(
        [
            "1st 1s 1sts 1xv first firsts i",
            "2nd 2s 2nds 2xv second seconds ii",
            "3rd 3s 3rds 3xv third thirds iii",
            "4th 4s 4ths 4xv fourth fourths iv",
        ],
        start=1,
    )
    for spelling in spellings.split()
}

SQUAD = re.compile(
    r"((wo)?men['’]?s )?"
    r"(\d(st|nd|rd|th)?s? ?(xv|team)|\d(st|nd|rd|th)?s|(first|second|third|fourth)(s| xv| team)"
    r"|(vets|veterans|colts|ladies|women|u\d\ds?)( xv| team)?)",
    re.IGNORECASE,
)
HOLIDAY = re.compile(r"\b(christmas|xmas|new year(['’]?s)?|easter)\b", re.IGNORECASE)
CLUB_SUFFIX = re.compile(r"\w r\.?(u\.?)?f\.?c\.?$", re.IGNORECASE)
NOT_A_GAME = re.compile(
    r"\b(bye|break|reserved?|training|fitness|holidays?|shutdown"
    r"|no (game|match|fixture|rugby)s?|(free|rest|spare|blank|off) (week|weekend|date|day)"
    r"|week(end)? off|social|dinner|lunch|party|awards|presentation|agm|meeting|quiz"
    r"|updated|printed|as (of|at)|six nations|6 nations|internationals?)\b"
    r"|^(free|rest|off|spare|blank|none|n/a|x)$"
    # Before any other word a holiday may be part of a club's name, as in "Easter Ross".
    rf"|{HOLIDAY.pattern}( (week(end)?|\w*day|eve))?\W*$",
    re.IGNORECASE,
)
# A competition or a round, which stands where the opponent is not yet known.
PLACEHOLDER = re.compile(
    r"\b(cup|plate|vase|shield|trophy|league|merit|division|friendly|pre-?season|semis?|finals?"
    r"|play[- ]?offs?|(round|rd|r|week|wk|counties|regional) ?\d+|festival|tournament|tour"
    r"|tb[acd]|to be (confirmed|arranged|decided))\b|^(match|game|fixture)$",
    re.IGNORECASE,
)


@lru_cache(maxsize=4096)
def create_team_key(name: str) -> str:
    """Return a key that is equal for "Holt", "HOLT R.F.C." and "Holt 1st XV", but not "Holt II"."""
    words = [create_natural_key(word) for word in re.findall(r"[\w.'’]+", name)]
    words = [SQUAD_NUMBERS.get(word, word) for word in words if word not in CLUB_WORDS]
    if len(words) > 1 and words[-1] == "1":
        words.pop()
    return "".join(words) or create_natural_key(name)


def is_squad(name: str) -> bool:
    return SQUAD.fullmatch(name) is not None


@lru_cache(maxsize=4096)
def is_not_a_game(name: str) -> bool:
    name = _remove_brackets(name)
    return NOT_A_GAME.search(name) is not None and CLUB_SUFFIX.search(name) is None


def mentions_holiday(name: str) -> bool:
    return HOLIDAY.search(_remove_brackets(name)) is not None


@lru_cache(maxsize=4096)
def is_placeholder(name: str) -> bool:
    return PLACEHOLDER.search(_remove_brackets(name)) is not None


def _remove_brackets(name: str) -> str:
    """Remove remarks such as "(Christmas lunch)", unless they are the whole of `name`."""
    return re.sub(r"\(.*?\)", "", name).strip() or name
