"""Recognition of column titles in English and French."""

import re
import unicodedata
from enum import StrEnum


class Column(StrEnum):
    UNIT_LABEL = "unit_label"
    FIRST_NAME = "first_name"
    NAME = "name"
    EMAIL = "email"
    DIRECTORY_NAME = "directory_name"


REQUIRED_COLUMNS = {Column.UNIT_LABEL, Column.EMAIL}

TITLES = {
    Column.UNIT_LABEL: (
        *("unit", "unit number", "unit no", "suite", "suite number", "apartment", "apt"),
        *("unité", "numéro d'unité", "no d'unité", "logement", "appartement", "app"),
    ),
    Column.FIRST_NAME: ("first name", "given name", "prénom"),
    Column.NAME: (
        *("name", "full name", "last name", "surname", "resident", "resident name"),
        *("tenant", "tenant name", "nom", "nom complet", "nom de famille", "locataire"),
    ),
    Column.EMAIL: (
        *("email", "email address"),
        *("courriel", "adresse courriel", "adresse e-mail", "adresse électronique"),
    ),
    Column.DIRECTORY_NAME: (
        *("directory name", "directory", "display name"),
        *("nom au répertoire", "nom dans le répertoire", "répertoire", "nom affiché"),
    ),
}


def _normalize_title(title: str) -> str:
    """Drop letter case, accents, spaces and punctuation."""
    return re.sub(r"[^a-z0-9]", "", unicodedata.normalize("NFKD", title).lower())


_COLUMNS_BY_TITLE = {
    _normalize_title(title): column for column, titles in TITLES.items() for title in titles
}


def find_column(title: str) -> Column | None:
    return _COLUMNS_BY_TITLE.get(_normalize_title(title))
