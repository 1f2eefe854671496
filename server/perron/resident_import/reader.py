"""Reading of a CSV file as English and French spreadsheets save it."""

import csv
import io
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from bs4.dammit import UnicodeDammit

from perron.resident_import.columns import REQUIRED_COLUMNS, Column, find_column
from perron.resident_import.errors import (
    ImportColumnRepeatedError,
    ImportEmptyError,
    ImportHeaderMissingError,
    ImportMalformedError,
    ImportTooLargeError,
)

MAX_FILE_BYTES = 2 * 1024 * 1024
MAX_ROW_COUNT = 5000
MAX_HEADER_ROW_NUMBER = 20
ENCODINGS = ["utf-8", "windows-1252"]
DELIMITERS = (",", ";", "\t")


@dataclass(frozen=True)
class Header:
    row_number: int
    delimiter: str
    titles: list[str]


@dataclass(frozen=True)
class RawRow:
    row_number: int
    """Counts from the top of the file, as a spreadsheet does."""
    cells: dict[Column, str]
    """The non-empty cells of the recognized columns."""
    extra_cells: list[str]
    """The non-empty cells to the right of the last column."""


def read_rows(content: bytes) -> list[RawRow]:
    if len(content) > MAX_FILE_BYTES:
        raise _build_too_large_error()
    text = UnicodeDammit(content, user_encodings=ENCODINGS).unicode_markup or ""
    lines = io.StringIO(text, newline=None)
    header = _read_header(lines)
    rows = list(islice(_iterate_rows(lines, header), MAX_ROW_COUNT + 1))
    if not rows:
        raise ImportEmptyError(f"The file has no rows below its header in row {header.row_number}")
    if len(rows) > MAX_ROW_COUNT:
        raise _build_too_large_error()
    return rows


def _build_too_large_error() -> ImportTooLargeError:
    return ImportTooLargeError(
        f"A file has at most {MAX_ROW_COUNT} rows and {MAX_FILE_BYTES} bytes",
        {"limit": MAX_ROW_COUNT},
    )


def _read_header(lines: Iterator[str]) -> Header:
    """Consume `lines` up to the first one that names the required columns."""
    for row_number, line in enumerate(islice(lines, MAX_HEADER_ROW_NUMBER), start=1):
        if len(line) > csv.field_size_limit():
            continue
        for delimiter in DELIMITERS:
            [titles] = csv.reader([line], delimiter=delimiter, skipinitialspace=True)
            if REQUIRED_COLUMNS.issubset(map(find_column, titles)):
                return Header(row_number, delimiter, titles)
    raise ImportHeaderMissingError(
        f"None of the first {MAX_HEADER_ROW_NUMBER} rows has the columns 'unit' and 'email'; "
        "add a header row and save the file as CSV"
    )


def _index_columns(header: Header) -> dict[Column, int]:
    indexes: dict[Column, int] = {}
    for index, title in enumerate(header.titles):
        column = find_column(title)
        if column in indexes:
            raise ImportColumnRepeatedError(
                f"Column {title!r} has the same meaning as an earlier column; keep only one",
                {"column": title.strip()},
            )
        if column is not None:
            indexes[column] = index
    return indexes


def _iterate_rows(lines: Iterator[str], header: Header) -> Iterator[RawRow]:
    indexes = _index_columns(header)
    # Without `strict`, an unclosed quote would silently absorb every later row.
    records = csv.reader(lines, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    row_number = header.row_number
    try:
        for record in records:
            row_number += 1
            values = [value.strip() for value in record]
            cells = {
                column: values[index]
                for column, index in indexes.items()
                if index < len(values) and values[index]
            }
            if cells:
                yield RawRow(row_number, cells, list(filter(None, values[len(header.titles) :])))
    except csv.Error as error:
        raise ImportMalformedError(
            f"Row {row_number + 1} is not valid CSV; check its quotation marks ({error})",
            {"rowNumber": row_number + 1},
        ) from error
