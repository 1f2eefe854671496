"""The default directory name of a unit, which keeps first names off a public screen."""

import re

from perron.core.schemas import MAX_NAME_LENGTH

VACANCY_PATTERN = re.compile(r"vacante?|libre|inoccupée?|n/a|\W*", re.IGNORECASE)
HONORIFIC_PATTERN = re.compile(
    r"\b(?:mrs?|ms|miss|dre?|mme|mlle)\.? (?:(?:&|and|et) )?", re.IGNORECASE
)
CONJUNCTION_PATTERN = re.compile(r" (?:&|and|et|/) ", re.IGNORECASE)
MAX_INITIALS_LENGTH = 2


def derive_directory_name(label: str, resident_name: str | None) -> str:
    """Return `M. Chen` for `Maya Chen`, `Chen` for `Chen, Maya`, and `label` for no name."""
    if resident_name is None or VACANCY_PATTERN.fullmatch(resident_name):
        return label
    name = HONORIFIC_PATTERN.sub("", resident_name)
    last_name, comma, _ = name.partition(",")
    if comma:
        return last_name.strip() or label
    # In `Maya & Daniel Chen`, only the second person has a last name.
    full_names = [part for part in CONJUNCTION_PATTERN.split(name) if " " in part]
    return _abbreviate_full_name(full_names[0]) if full_names else name


def _abbreviate_full_name(full_name: str) -> str:
    first_name, last_name = full_name.split(" ", maxsplit=1)
    # French lists put the last name first, in capitals: `CÔTÉ Émile`.
    is_capitalized_word = first_name.isalpha() and first_name.isupper()
    if is_capitalized_word and len(first_name) > MAX_INITIALS_LENGTH and not last_name.isupper():
        first_name, last_name = last_name, first_name
    return f"{first_name[0]}. {last_name}"[:MAX_NAME_LENGTH]
