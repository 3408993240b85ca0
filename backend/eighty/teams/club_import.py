"""Loads the club directory from a CSV file."""

import csv
from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from typing import get_args

from pydantic import ValidationError

from eighty.accounts.models import Country
from eighty.database import db
from eighty.teams.clubs import insert_new_clubs
from eighty.teams.names import create_natural_key
from eighty.teams.schemas import NewClub

# Accepted headers of each column, as natural keys, in order of preference.
NAME_HEADERS = ("name", "clubname", "club", "fullname")
COUNTRY_HEADERS = ("country", "nation", "nations")
TOWN_HEADERS = ("town", "city", "location", "locations")
NULL_MARKERS = {"", "na", "n/a", "null", "-"}
COUNTRIES_BY_KEY = {create_natural_key(country): country for country in get_args(Country)} | {
    "unitedstates": "usa",
    "us": "usa",
    "republicofireland": "ireland",
}


class ClubFileError(ValueError):
    """The file as a whole cannot be read."""


@dataclass
class ClubImportReport:
    added_count: int = 0
    existing_count: int = 0
    filtered_count: int = 0
    row_errors: list[str] = field(default_factory=list)


def import_clubs(lines: Iterable[str], filters: Mapping[str, str]) -> ClubImportReport:
    """Add each new club in the CSV `lines` whose row has every column value of `filters`."""
    reader = csv.DictReader(lines, restval="")
    headers = {create_natural_key(header): header for header in reader.fieldnames or []}
    name_header = _require_header(headers, NAME_HEADERS)
    country_header = _require_header(headers, COUNTRY_HEADERS)
    town_header = _find_header(headers, TOWN_HEADERS)
    expected_cells = {
        _require_header(headers, (create_natural_key(column),)): value
        for column, value in filters.items()
    }

    report = ClubImportReport()
    clubs: list[NewClub] = []
    for row in reader:
        if any(row[header].strip() != value for header, value in expected_cells.items()):
            report.filtered_count += 1
            continue
        try:
            town = row[town_header] if town_header else ""
            clubs.append(_parse_club(row[name_header], town, row[country_header]))
        except ValidationError as error:
            problem = error.errors()[0]
            report.row_errors.append(
                f"Line {reader.line_num}, {problem['loc'][0]}: {problem['msg']}"
            )

    report.added_count = insert_new_clubs(clubs)
    db.session.commit()
    report.existing_count = len(clubs) - report.added_count
    return report


def _find_header(headers: Mapping[str, str], keys: tuple[str, ...]) -> str | None:
    return next((headers[key] for key in keys if key in headers), None)


def _require_header(headers: Mapping[str, str], keys: tuple[str, ...]) -> str:
    header = _find_header(headers, keys)
    if header is None:
        raise ClubFileError(f"The header row has no column named {' or '.join(keys)}.")
    return header


def _read_first_value(cell: str) -> str | None:
    """Return the first of the semicolon-separated values in `cell`, or None for a null marker."""
    value = cell.split(";")[0].strip()
    return None if value.lower() in NULL_MARKERS else value


def _parse_club(name: str, town_cell: str, country_cell: str) -> NewClub:
    town = _read_first_value(town_cell)
    country_name = _read_first_value(country_cell)
    country = country_name and COUNTRIES_BY_KEY.get(create_natural_key(country_name))
    if country_name and not country:
        # Every other country shares one directory, so the town carries the country's name.
        country = "other"
        town = f"{town}, {country_name}" if town else country_name
    return NewClub.model_validate({"name": name, "town": town, "country": country})
