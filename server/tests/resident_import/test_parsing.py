import unicodedata

import pytest

from perron.core.errors import InvalidInputError
from perron.resident_import.reader import MAX_FILE_BYTES, MAX_ROW_COUNT
from perron.resident_import.validation import parse_file

HEADER = "unit,name,email,directory name\n"
ROWS = (
    "0101,Émile Côté,emile@example.com,É. Côté\n"
    '12B,Siobhán O’Neill,siobhan@example.com,"O’Neill, S."\n'
)
TEXT = HEADER + ROWS
FRENCH_TEXT = (
    "Courriel;Nom au répertoire;Prénom;Nom;Unité\r\n"
    "emile@example.com;É. Côté;Émile;Côté;0101\r\n"
    "siobhan@example.com;O’Neill, S.;Siobhán;O’Neill;12B\r\n"
)
EXPECTED_VALUES = [
    ("0101", "Émile Côté", "emile@example.com", "É. Côté"),
    ("12B", "Siobhán O’Neill", "siobhan@example.com", "O’Neill, S."),
]


def join_cells(delimiter):
    records = [("unit", "name", "email", "directory name"), *EXPECTED_VALUES]
    return "\n".join(delimiter.join(f'"{cell}"' for cell in record) for record in records)


EQUIVALENT_FILES = {
    "UTF-8": TEXT.encode(),
    "byte order mark": TEXT.encode("utf-8-sig"),
    "Windows-1252": TEXT.encode("windows-1252"),
    "UTF-16 with tabs": join_cells("\t").encode("utf-16"),
    "French Excel": FRENCH_TEXT.encode("windows-1252"),
    "Excel for Mac": FRENCH_TEXT.encode("mac_roman"),
    "text formula": TEXT.replace("0101", '="0101"').encode(),
    "text prefix": TEXT.replace("0101", "'0101").encode(),
    "invisible characters": TEXT.replace("emile@", "\u200bemile@").encode(),
    "decomposed accents": unicodedata.normalize("NFD", TEXT).encode(),
    "carriage returns": TEXT.replace("\n", "\r").encode(),
    "space after the delimiter": join_cells(", ").encode(),
    "no-break spaces": TEXT.replace(" ", "\u00a0").encode(),
    "title rows": f'"Residents; 2027",,,\n\n{TEXT}'.encode(),
    "delimiter declaration": f"sep=;\n{FRENCH_TEXT}".encode(),
    "empty rows": f"{HEADER}\n  \n{ROWS},,,\n,,,\n".encode(),
    "header spelling": f"UNIT #, Name ,E-mail,Directory_Name\n{ROWS}".encode(),
    "unknown column": TEXT.replace("\n", ",parking\n").encode(),
    "trailing delimiters": (HEADER + ROWS.replace("\n", ",\n")).encode(),
    "upper-case email": TEXT.replace("emile@example", "Emile@EXAMPLE").encode(),
    "line break in a cell": TEXT.replace("Émile Côté", '"Émile\nCôté"').encode(),
}

REFUSED_FILES = {
    "empty": (b"", "import_header_missing"),
    "no header": (ROWS.encode(), "import_header_missing"),
    "workbook": (b"PK\x03\x04\x14\x00\x81\x8d\xff", "import_header_missing"),
    "one long line": (b"x" * 200_000, "import_header_missing"),
    "header only": (HEADER.encode(), "import_empty"),
    "two email columns": (b"unit,email,courriel\n1,,", "import_column_repeated"),
    "numbered email columns": (b"unit,email,email 2\n1,,", "import_column_repeated"),
    "unclosed quote": (f'{HEADER}1,"Maya,maya@example.com\n2,,'.encode(), "import_malformed"),
    "too many rows": (b"unit,email\n" + b"1,\n" * (MAX_ROW_COUNT + 1), "import_too_large"),
    "too many bytes": (b"\n" * (MAX_FILE_BYTES + 1), "import_too_large"),
}


@pytest.mark.parametrize("content", EQUIVALENT_FILES.values(), ids=EQUIVALENT_FILES)
def test_equivalent_files_give_the_same_rows(content):
    rows, problems = parse_file(content)

    values = [(row.unit_label, row.name, row.email, row.directory_name) for row in rows]
    assert (values, problems) == (EXPECTED_VALUES, [])


@pytest.mark.parametrize(("content", "expected_code"), REFUSED_FILES.values(), ids=REFUSED_FILES)
def test_an_unusable_file_is_refused_with_its_cause(content, expected_code):
    with pytest.raises(InvalidInputError) as raised:
        parse_file(content)

    assert raised.value.code == expected_code


@pytest.mark.parametrize(
    ("row", "expected_kind", "expected_value"),
    [
        (",Maya,maya@example.com,", "unit_missing", ""),
        (f"{'1' * 21},Maya,maya@example.com,", "unit_invalid", "1" * 21),
        ("1,Maya\0,maya@example.com,", "name_invalid", "Maya\0"),
        ("1,Maya,maya@,", "email_invalid", "maya@"),
        (f"1,Maya,maya@example.com,{'x' * 61}", "directory_name_invalid", "x" * 61),
        ("1,Maya,maya@example.com,Chen, M.", "extra_cell", "M."),
        ("```", "unexpected_text", "```"),
        ("Total: 6,,,", "unexpected_text", "Total: 6"),
    ],
)
def test_an_invalid_cell_is_reported_with_its_value(row, expected_kind, expected_value):
    _, [problem] = parse_file((HEADER + row).encode())

    assert (problem.kind, problem.value) == (expected_kind, expected_value)


def test_row_numbers_count_title_and_empty_rows():
    _, [problem] = parse_file(f"Residents\n\n{TEXT}\n1,Maya,maya@,".encode())

    assert problem.row_number == 7


def test_an_ms_dos_file_keeps_its_accents():
    [row], _ = parse_file("Unité;Nom;Courriel\n1;Émile Côté;".encode("cp850"))

    assert row.name == "Émile Côté"


@pytest.mark.parametrize(
    "header",
    [
        "N° d'unité;Nom du résident;Courriel",
        "No de logement;Nom du locataire;Adresse de courriel",
        "Numéro d’appartement;Nom et prénom;Adresse électronique",
        "Nº app.;Copropriétaire;Courrier électronique",
        "Apartment Number;Tenant;Tenant Email",
        "Suite No.;Owner Name;Primary E-mail",
        "Apt/Suite;Resident(s);Email(s)",
        "UnitNumber;FullName;EmailAddress",
        "Unit / Unité;Name / Nom;Email / Courriel",
    ],
)
def test_usual_column_titles_are_recognized(header):
    [row], _ = parse_file(f"{header}\n0101;Émile Côté;emile@example.com".encode())

    assert (row.unit_label, row.name, row.email) == ("0101", "Émile Côté", "emile@example.com")


@pytest.mark.parametrize(
    "title", ["Unit type", "Tenant phone", "Emergency contact email", "Nombre de résidents"]
)
def test_a_similar_column_title_is_ignored(title):
    [row], _ = parse_file(f"{title},unit,email\nx,1,maya@example.com".encode())

    assert (row.unit_label, row.name, row.email) == ("1", None, "maya@example.com")


@pytest.mark.parametrize(
    ("titles", "cells"),
    [
        ("first name,last name", "Maya,Chen"),
        ("name,surname", "Maya,Chen"),
        ("name,first name", "Maya Chen,Maya"),
        ("name,last name", "Maya Chen,Chen"),
        ("full name,first name,last name", "Maya Chen,Maya,Chen"),
    ],
)
def test_name_columns_give_one_full_name(titles, cells):
    [row], _ = parse_file(f"unit,email,{titles}\n1,maya@example.com,{cells}".encode())

    assert row.name == "Maya Chen"
