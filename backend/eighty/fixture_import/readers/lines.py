"""Reads text with no header row: a chat message, a web page's text, or bare rows."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field, replace

from eighty.fixture_import.entries import Entry, Row
from eighty.fixture_import.text.dates import ORDINAL, WEEKDAY, split_date
from eighty.fixture_import.text.headings import Section, apply_heading
from eighty.fixture_import.text.names import is_squad
from eighty.fixture_import.text.titles import BREAK, SCORE, VERSUS, parse_title

# "[03/08/2026, 19:02] Sam: " and "03/08/2026, 19:02 - Sam: ", which a chat app adds when copying.
CHAT_PREFIX = re.compile(r"^(\[[\d/.,: apm]+\]|[\d/.]+, [\d:]+( [ap]m)? -) [^:]+: ", re.IGNORECASE)
LEADING_DAY = re.compile(rf"\W*(({WEEKDAY},? )?\d\d?{ORDINAL})(?![\w:./]| xv| team)", re.IGNORECASE)
# More words than this may be a sentence, such as "Subs are due by 30 Sept".
MAX_NAME_WORD_COUNT = 3
# How far below a game its time, venue or status may be.
MAX_DETAIL_LINE_COUNT = 6


@dataclass
class Block:
    """A line with a date, and the lines without one that follow it."""

    date_text: str
    section: Section
    # Each row, with its text apart from the date.
    lines: list[tuple[Row, str]] = field(default_factory=list)


def read_lines(rows: list[Row]) -> Iterator[Entry]:
    for block in _split_blocks(_join_split_pairings(rows)):
        yield from _read_block(block)


def _get_text(row: Row) -> str:
    return CHAT_PREFIX.sub("", BREAK.join(filter(None, row.cells))).replace('"', "")


def _join_split_pairings(rows: list[Row]) -> list[Row]:
    """Join the home team, "v" or score, and away team that a web page copies as three lines."""
    joined: list[Row] = []
    remaining = iter(rows)
    for row in remaining:
        text = _get_text(row)
        is_separator = VERSUS.fullmatch(text) or SCORE.fullmatch(text)
        if joined and is_separator and not parse_title(_get_text(joined[-1])).looks_like_game:
            away_cells = next(remaining, Row(row.number, [])).cells
            joined[-1] = replace(joined[-1], cells=[*joined[-1].cells, "v", *away_cells])
        else:
            joined.append(row)
    return joined


def _split_blocks(rows: list[Row]) -> list[Block]:
    blocks = [Block("", Section())]
    for row in rows:
        text = _get_text(row)
        section = blocks[-1].section
        if heading := apply_heading(section, text):
            # A team's name under a date introduces that team's game on the date.
            blocks.append(Block(blocks[-1].date_text if _is_bare_date(blocks[-1]) else "", heading))
            continue
        date_text, remainder = split_date(text)
        if not date_text and section.month and (day := LEADING_DAY.match(text)):
            date_text, remainder = day[1], text[day.end() :]
        if date_text:
            if second_date := split_date(remainder)[0]:
                date_text = BREAK.join([date_text, second_date])
            blocks.append(Block(date_text, section))
        blocks[-1].lines.append((row, remainder))
    return [block for block in blocks if block.lines]


def _is_bare_date(block: Block) -> bool:
    return not any(parse_title(text).names for _, text in block.lines)


def _read_block(block: Block) -> Iterator[Entry]:
    first_row, first_text = block.lines[0]
    has_game_on_date_line = bool(block.date_text and parse_title(first_text).names)
    game_indexes = [
        index
        for index, (_, text) in enumerate(block.lines)
        if parse_title(text).looks_like_game or (index == 0 and has_game_on_date_line)
    ]
    if block.date_text and not has_game_on_date_line and len(game_indexes) <= 1:
        yield from _read_single_game(block, first_row, game_indexes)
        return

    for index, next_index in zip(game_indexes, [*game_indexes[1:], None], strict=False):
        row, text = block.lines[index]
        details = _select_details(block.lines[index + 1 : next_index])
        entry = _create_entry(block, row, BREAK.join([text, *details]))
        # Below another game's line, only a second squad's game shares the date.
        names_squad = entry.title.squad or any(map(is_squad, entry.title.names))
        is_dated = index == 0 or not has_game_on_date_line or names_squad
        yield entry if is_dated else replace(entry, date_text="")


def _read_single_game(block: Block, row: Row, game_indexes: list[int]) -> Iterator[Entry]:
    """Read a date heading whose one game is spread over the lines below it."""
    if game_indexes:
        row, game_text = block.lines[game_indexes[0]]
        texts = [game_text, *_select_details(block.lines)]
    else:
        texts = [text for _, text in block.lines[:MAX_DETAIL_LINE_COUNT]]
    yield _create_entry(block, row, BREAK.join(texts))


def _select_details(lines: list[tuple[Row, str]]) -> list[str]:
    """Return the lines that hold only a time, venue or status. Other lines are conversation."""
    return [text for _, text in lines[:MAX_DETAIL_LINE_COUNT] if not parse_title(text).names]


def _create_entry(block: Block, row: Row, text: str) -> Entry:
    title = parse_title(text)
    return Entry(
        row=row,
        title=title,
        date_text=block.date_text,
        time_text=title.time_text,
        team=title.squad or block.section.team,
        section=block.section,
        is_event=any(len(name.split()) > MAX_NAME_WORD_COUNT for name in title.names[:1]),
    )
