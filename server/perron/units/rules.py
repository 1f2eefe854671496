"""Rules for unit labels, directory names and the number of units."""

import re

from natsort import natsort_keygen, ns

from perron.core.schemas import MAX_NAME_LENGTH
from perron.units.errors import UnitLimitError

MAX_UNITS = 5000
TYPOGRAPHIC_DASH_PATTERN = re.compile(r"[\u2010-\u2015]")

get_natural_sort_key = natsort_keygen(alg=ns.IGNORECASE)
"""Sorts `2` before `10`."""


def get_label_key(label: str) -> str:
    """Return a value that is equal for labels of the same unit, such as `12b` and `12B`."""
    return TYPOGRAPHIC_DASH_PATTERN.sub("-", label.casefold())


def derive_directory_name(label: str, resident_name: str | None) -> str:
    """Return `M. Chen` for `Maya Chen`, which keeps first names off a public screen."""
    if resident_name is None:
        return label
    first_name, _, last_name = resident_name.partition(" ")
    if not last_name or first_name.endswith(","):
        return first_name.rstrip(",") or label
    return f"{first_name[0]}. {last_name}"[:MAX_NAME_LENGTH]


def require_unit_capacity(unit_count: int) -> None:
    if unit_count > MAX_UNITS:
        raise UnitLimitError(
            f"A building has at most {MAX_UNITS} units, not {unit_count}", {"limit": MAX_UNITS}
        )
