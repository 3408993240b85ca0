"""Reads rows that have a header, from a CSV file, a worksheet or pasted cells."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import replace

from eighty.fixture_import.entries import Entry, Row
from eighty.fixture_import.errors import MAX_HEADER_ROW_COUNT
from eighty.fixture_import.readers.columns import Layout, OpponentColumn, find_layout
from eighty.fixture_import.text.dates import split_date
from eighty.fixture_import.text.headings import Section, apply_heading
from eighty.fixture_import.text.names import is_not_a_game
from eighty.fixture_import.text.titles import BREAK, Title, parse_status, parse_title, parse_venue

MOVED_TO = re.compile(r"(moved|re-?arranged|rescheduled) (to|for) ", re.IGNORECASE)


def has_header(rows: list[Row]) -> bool:
    return any(find_layout(row.cells, []) for row in rows[:MAX_HEADER_ROW_COUNT])


def read_table(rows: list[Row], team: str | None = None) -> Iterator[Entry]:
    """Yield the entries of `rows`. A later header row starts another table."""
    layout: Layout | None = None
    section = Section(team=team)
    cells_above: list[str] = []
    for row in rows:
        filled_cells = [cell for cell in row.cells if cell]
        if len(filled_cells) == 1 and (heading := apply_heading(section, filled_cells[0])):
            section = heading
        elif layout and any(character.isdigit() for character in _get_date_text(row, layout)):
            yield from _read_row(row, layout, section)
        elif header := find_layout(row.cells, cells_above):
            layout = header
        elif layout:
            yield from _read_row(row, layout, section)
        cells_above = row.cells


def _read_row(row: Row, layout: Layout, section: Section) -> Iterator[Entry]:
    # A table of home and away teams has no opponent column.
    columns: Sequence[OpponentColumn | None] = layout.opponent_columns or (None,)
    for column in columns:
        venue_indexes = column.venue_indexes if column else layout.indexes["venue"]
        time_indexes = column.time_indexes if column else layout.indexes["time"]
        venue_cells = _get_cells(row, venue_indexes)
        time_text = _get_first_cell(row, time_indexes)
        title = _read_title(row, layout, column, venue_cells)
        is_shared_row = column is not None and column.team is not None
        # A blank cell is a free week, unless the rest of the row describes a game.
        describes_game = (venue_cells or time_text) and not any(map(is_not_a_game, venue_cells))
        if not title.names and (is_shared_row or not describes_game):
            continue

        status_cells = [*_get_cells(row, layout.indexes["status"]), time_text, *venue_cells]
        date_text = _get_date_text(row, layout)
        if not is_shared_row:
            # Later words of a note may be about another game, as in "Moved after postponed tie".
            note = _get_first_cell(row, layout.indexes["description"])
            status_cells.append(" ".join(note.split()[:2]))
            # With both dates the row is reported as ambiguous.
            if MOVED_TO.match(note) and (new_date_text := split_date(note)[0]):
                date_text = BREAK.join([date_text, new_date_text])
        statuses = map(parse_status, status_cells)
        own_team = _get_first_cell(row, layout.indexes["team"])
        if column and column.index in layout.indexes["team"]:
            own_team = ""
        yield Entry(
            row=row,
            title=replace(title, status=title.status or next(filter(None, statuses), None)),
            date_text=date_text,
            time_text=title.time_text or ("" if parse_status(time_text) else time_text),
            zone_text=_get_first_cell(row, layout.indexes["zone"]),
            location=" ".join(venue_cells),
            team=(column and column.team) or own_team or title.squad or section.team,
            section=section,
            is_event=column is not None and column.is_event,
        )


def _read_title(
    row: Row, layout: Layout, column: OpponentColumn | None, venue_cells: list[str]
) -> Title:
    home_cell = _get_first_cell(row, layout.indexes["home"])
    away_cell = _get_first_cell(row, layout.indexes["away"])
    if column is None:
        return _read_home_and_away(home_cell, away_cell)

    if column.team is None:
        # These two words give the venue under any heading.
        venue_cells = venue_cells + [cell for cell in row.cells if cell.lower() in ("home", "away")]
    home = next((venue for venue in map(parse_venue, venue_cells) if venue is not None), None)
    if home is None:
        home = _read_venue_marks(home_cell, away_cell)
    title = parse_title(
        _get_first_cell(row, [column.index]),
        is_name_cell=not column.is_event,
        has_venue_cell=home is not None,
    )
    if title.home is None:
        return replace(title, home=home)
    return title if home in (None, title.home) else replace(title, has_conflicting_venues=True)


def _read_home_and_away(home_cell: str, away_cell: str) -> Title:
    home_title, away_title = (
        parse_title(cell, is_name_cell=True, has_venue_cell=True) for cell in (home_cell, away_cell)
    )
    names = home_title.names[:1] + away_title.names[:1]
    status = home_title.status or away_title.status
    if len(names) == 2:
        return Title(names, is_pairing=True, has_versus=True, status=status)
    # Some clubs write only the opponent, in the column of the venue.
    return Title(names, home=bool(home_title.names), status=status)


def _read_venue_marks(home_cell: str, away_cell: str) -> bool | None:
    """Read a "Home?" column of yes and no, or "Home" and "Away" columns with a mark in one."""
    answers = {"yes": True, "y": True, "true": True, "1": True, "h": True, "home": True}
    answers |= {"no": False, "n": False, "false": False, "0": False, "a": False, "away": False}
    if home_cell.casefold() in answers:
        return answers[home_cell.casefold()]
    return bool(home_cell) if bool(home_cell) != bool(away_cell) else None


def _get_date_text(row: Row, layout: Layout) -> str:
    date_indexes = {*layout.indexes["date"][:1], *layout.indexes["date_part"]}
    return " ".join(_get_cells(row, sorted(date_indexes)))


def _get_cells(row: Row, indexes: list[int]) -> list[str]:
    return [row.cells[index] for index in indexes if index < len(row.cells) and row.cells[index]]


def _get_first_cell(row: Row, indexes: list[int]) -> str:
    return next(iter(_get_cells(row, indexes)), "")
