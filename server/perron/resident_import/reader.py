"""Reading of a CSV file as English and French spreadsheets save it."""

import csv
import io
import re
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
DELIMITERS = (",", ";", "\t")
INVISIBLE_CHARACTER_PATTERN = re.compile(r"[\u200b\u200e\u200f\u202a-\u202e\ufeff]")
"""Text pasted from an email or a web page carries these."""
TEXT_MARKER_PATTERN = re.compile(r"""^(?:="(.*)"|'(\d+))$""")
"""`="0101"` and `'0101` are how a file tells a spreadsheet to keep leading zeros."""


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
    encodings = ["utf-8", _detect_legacy_encoding(content)]
    text = UnicodeDammit(content, user_encodings=encodings).unicode_markup or ""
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


def _detect_legacy_encoding(content: bytes) -> str:
    """Recognize Excel's Macintosh and MS-DOS formats by their byte for `é` inside a word."""
    for encoding in ("mac_roman", "cp850"):
        if re.search(rb"[A-Za-z]" + "é".encode(encoding), content):
            return encoding
    return "windows-1252"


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


def _clean_cell(value: str) -> str:
    visible_text = INVISIBLE_CHARACTER_PATTERN.sub("", value).strip()
    return TEXT_MARKER_PATTERN.sub(r"\1\2", visible_text)


def _iterate_rows(lines: Iterator[str], header: Header) -> Iterator[RawRow]:
    indexes = _index_columns(header)
    # Without `strict`, an unclosed quote would silently absorb every later row.
    records = csv.reader(lines, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    row_number = header.row_number
    try:
        for record in records:
            row_number += 1
            values = [_clean_cell(value) for value in record]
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
