"""Recognition of column titles in English and French."""

import re
import unicodedata
from dataclasses import dataclass
from enum import StrEnum


class Column(StrEnum):
    UNIT_LABEL = "unit_label"
    FIRST_NAME = "first_name"
    LAST_NAME = "last_name"
    NAME = "name"
    EMAIL = "email"
    DIRECTORY_NAME = "directory_name"


@dataclass(frozen=True)
class TitleRule:
    """Matches a title that has one of `keywords`, and otherwise only optional words."""

    keywords: set[str]
    optional_words: set[str]


REQUIRED_COLUMNS = {Column.UNIT_LABEL, Column.EMAIL}

WORD_PATTERN = re.compile(r"[A-Z]?[a-z]+|[A-Z]+(?![a-z])")
STOP_WORDS = {"of", "and", "s", "de", "du", "d", "le", "la", "l", "au", "dans", "et", "e"}
PERSON_WORDS = {
    *("resident", "residents", "tenant", "tenants", "occupant", "owner"),
    *("locataire", "locataires", "proprietaire", "coproprietaire"),
}

# The first match wins: "Resident email" is an email, and "Nom de famille" a last name.
TITLE_RULES = {
    Column.UNIT_LABEL: TitleRule(
        {"unit", "suite", "apartment", "apt", "unite", "logement", "appartement", "app", "appt"},
        {"number", "numero", "num", "no", "n"},
    ),
    Column.EMAIL: TitleRule(
        {"email", "mail", "courriel", "electronique"},
        {"address", "adresse", "courrier", "primary", "principal", "principale"},
    ),
    Column.DIRECTORY_NAME: TitleRule(
        {"directory", "display", "repertoire", "affiche"}, {"name", "nom"}
    ),
    Column.FIRST_NAME: TitleRule({"first", "firstname", "given", "prenom"}, {"name"}),
    Column.LAST_NAME: TitleRule(
        {"last", "lastname", "surname", "family", "famille"}, {"name", "nom"}
    ),
    Column.NAME: TitleRule(
        {"name", "fullname", "nom", *PERSON_WORDS}, {"full", "complet", "first", "last", "prenom"}
    ),
}


def _split_words(title: str) -> set[str]:
    """Drop letter case, accents, digits and punctuation. `UnitNo` is two words."""
    unaccented_title = re.sub(r"[\u0300-\u036f]", "", unicodedata.normalize("NFKD", title))
    return {word.lower() for word in WORD_PATTERN.findall(unaccented_title)}


def find_column(title: str) -> Column | None:
    words = _split_words(title) - STOP_WORDS
    for column, rule in TITLE_RULES.items():
        if words & rule.keywords and words <= rule.keywords | rule.optional_words | PERSON_WORDS:
            return column
    return None
