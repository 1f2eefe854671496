"""Conversions between instants and wall-clock time, using the tzdata package only."""

import zoneinfo
from datetime import UTC, datetime, timedelta
from functools import cache
from typing import Annotated

from pydantic import AfterValidator, NaiveDatetime, WithJsonSchema

# Time zone conversion overflows near the years 1 and 9999.
SUPPORTED_YEARS = range(2000, 3000)

# zoneinfo prefers the host's files, which can predate the 2026 Canadian rule changes.
zoneinfo.reset_tzpath([])
zoneinfo.ZoneInfo.clear_cache()


@cache
def _get_zone_names_by_lower_case() -> dict[str, str]:
    return {name.lower(): name for name in zoneinfo.available_timezones()}


def parse_time_zone(name: str) -> str:
    """Return the canonical spelling of the IANA zone `name`, in any letter case."""
    canonical_name = _get_zone_names_by_lower_case().get(name.strip().lower())
    if canonical_name is None:
        raise ValueError(f"{name!r} is not an IANA time zone such as America/Toronto")
    return canonical_name


TimeZoneName = Annotated[str, AfterValidator(parse_time_zone)]


def require_supported_year(wall_clock: datetime) -> datetime:
    if wall_clock.year not in SUPPORTED_YEARS:
        raise ValueError(f"year must be from {SUPPORTED_YEARS[0]} to {SUPPORTED_YEARS[-1]}")
    return wall_clock


WallClock = Annotated[
    NaiveDatetime,
    AfterValidator(require_supported_year),
    WithJsonSchema({"type": "string", "pattern": r"^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}$"}),
]


def to_local_time(instant: datetime, time_zone: str) -> datetime:
    """Return `instant` with the UTC offset that `time_zone` has at that instant."""
    return instant.astimezone(zoneinfo.ZoneInfo(time_zone))


def from_wall_clock(wall_clock: datetime, time_zone: str) -> datetime:
    """Return the UTC instant at which clocks in `time_zone` show the naive `wall_clock`."""
    return wall_clock.replace(tzinfo=zoneinfo.ZoneInfo(time_zone)).astimezone(UTC)


def get_utc_offset_minutes(instant: datetime, time_zone: str) -> int:
    wall_clock = to_local_time(instant, time_zone).replace(tzinfo=UTC)
    return (wall_clock - instant) // timedelta(minutes=1)
