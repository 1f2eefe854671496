"""Rules for unit labels and the number of units."""

import re

from natsort import natsort_keygen, ns

from perron.units.errors import UnitLimitError

MAX_UNITS = 5000
TYPOGRAPHIC_DASH_PATTERN = re.compile(r"[\u2010-\u2015]")

get_natural_sort_key = natsort_keygen(alg=ns.IGNORECASE)
"""Sorts `2` before `10`."""


def get_label_key(label: str) -> str:
    """Return a value that is equal for labels of the same unit, such as `12b` and `12B`."""
    return TYPOGRAPHIC_DASH_PATTERN.sub("-", label.casefold())


def require_unit_capacity(unit_count: int) -> None:
    if unit_count > MAX_UNITS:
        raise UnitLimitError(
            f"A building has at most {MAX_UNITS} units, not {unit_count}", {"limit": MAX_UNITS}
        )
