"""Validation of an import's rows, one by one and against each other."""

import re
from collections.abc import Iterable, Iterator

from pydantic import ValidationError

from perron.resident_import.columns import Column
from perron.resident_import.reader import RawRow, read_rows
from perron.resident_import.schemas import ImportProblem, ImportProblemKind, ResidentRow
from perron.units.rules import get_label_key

MAX_REPORTED_VALUE_LENGTH = 80
LEADING_ZEROS_PATTERN = re.compile(r"^0+(?=\d)")
UNIT_NUMBER_PATTERN = re.compile(r"[A-Za-z-]*\d[\w-]*")

INVALID_CELL_KINDS = {
    Column.UNIT_LABEL: ImportProblemKind.UNIT_INVALID,
    Column.NAME: ImportProblemKind.NAME_INVALID,
    Column.EMAIL: ImportProblemKind.EMAIL_INVALID,
    Column.DIRECTORY_NAME: ImportProblemKind.DIRECTORY_NAME_INVALID,
}


def _build_problem(row_number: int, kind: ImportProblemKind, value: str) -> ImportProblem:
    return ImportProblem(row_number=row_number, kind=kind, value=value[:MAX_REPORTED_VALUE_LENGTH])


def parse_file(content: bytes) -> tuple[list[ResidentRow], list[ImportProblem]]:
    """Return the file's valid rows, and the problems of the others."""
    rows: list[ResidentRow] = []
    problems: list[ImportProblem] = []
    for raw_row in read_rows(content):
        if problem := _find_layout_problem(raw_row):
            problems.append(problem)
            continue
        try:
            rows.append(_validate_row(raw_row))
        except ValidationError as error:
            problems.extend(_iterate_cell_problems(raw_row.row_number, error))
    return rows, problems


def _find_layout_problem(row: RawRow) -> ImportProblem | None:
    if row.extra_cells:
        return _build_problem(row.row_number, ImportProblemKind.EXTRA_CELL, row.extra_cells[0])
    # A note or a total below the table would otherwise become a unit.
    label = row.cells.get(Column.UNIT_LABEL)
    if label and len(row.cells) == 1 and not UNIT_NUMBER_PATTERN.fullmatch(label):
        return _build_problem(row.row_number, ImportProblemKind.UNEXPECTED_TEXT, label)
    return None


def _build_full_name(cells: dict[Column, str]) -> str:
    """Beside a first or last name column, `name` is either the other half or the whole."""
    first_name = cells.get(Column.FIRST_NAME, "")
    last_name = cells.get(Column.LAST_NAME, "")
    if first_name and last_name:
        return f"{first_name} {last_name}"
    name = cells.get(Column.NAME, "").removeprefix(f"{first_name} ").removesuffix(f" {last_name}")
    return f"{first_name} {name} {last_name}".strip()


def _validate_row(raw_row: RawRow) -> ResidentRow:
    values = {column.value: value for column, value in raw_row.cells.items()}
    if name := _build_full_name(raw_row.cells):
        values[Column.NAME] = name
    return ResidentRow.model_validate(
        {"row_number": raw_row.row_number, **values}, by_alias=False, by_name=True
    )


def _iterate_cell_problems(row_number: int, error: ValidationError) -> Iterator[ImportProblem]:
    for details in error.errors():
        if details["type"] == "missing":
            yield _build_problem(row_number, ImportProblemKind.UNIT_MISSING, "")
        else:
            kind = INVALID_CELL_KINDS[Column(str(details["loc"][0]))]
            yield _build_problem(row_number, kind, details["input"])


def iterate_conflicts(
    rows: list[ResidentRow], existing_label_keys: Iterable[str]
) -> Iterator[ImportProblem]:
    yield from _iterate_repeated_emails(rows)
    yield from _iterate_directory_name_conflicts(rows)
    yield from _iterate_ambiguous_units(rows, set(existing_label_keys))


def _iterate_repeated_emails(rows: list[ResidentRow]) -> Iterator[ImportProblem]:
    """Report an address that an earlier row puts in another unit."""
    label_keys_by_email: dict[str, str] = {}
    for row in rows:
        label_key = get_label_key(row.unit_label)
        if row.email and label_keys_by_email.setdefault(row.email, label_key) != label_key:
            yield _build_problem(row.row_number, ImportProblemKind.EMAIL_REPEATED, row.email)


def _iterate_directory_name_conflicts(rows: list[ResidentRow]) -> Iterator[ImportProblem]:
    names_by_label_key: dict[str, str] = {}
    for row in rows:
        name = row.directory_name
        if name and names_by_label_key.setdefault(get_label_key(row.unit_label), name) != name:
            yield _build_problem(row.row_number, ImportProblemKind.DIRECTORY_NAME_CONFLICT, name)


def _iterate_ambiguous_units(
    rows: list[ResidentRow], label_keys: set[str]
) -> Iterator[ImportProblem]:
    """Report a new unit `101` beside `0101`, since spreadsheets drop leading zeros."""
    unpadded_keys = {LEADING_ZEROS_PATTERN.sub("", label_key) for label_key in label_keys}
    for row in rows:
        label_key = get_label_key(row.unit_label)
        unpadded_key = LEADING_ZEROS_PATTERN.sub("", label_key)
        if label_key not in label_keys and unpadded_key in unpadded_keys:
            yield _build_problem(row.row_number, ImportProblemKind.UNIT_AMBIGUOUS, row.unit_label)
        else:
            label_keys.add(label_key)
            unpadded_keys.add(unpadded_key)
