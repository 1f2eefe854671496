"""Conversion of a requested validity window to instants."""

from datetime import datetime, timedelta

from perron.access_codes.errors import (
    CodeWindowEndedError,
    CodeWindowReversedError,
    CodeWindowTooLongError,
)
from perron.access_codes.schemas import MAX_WINDOW_MINUTES, DurationWindow, WallClockWindow
from perron.core.time_zones import from_wall_clock


def resolve_window(
    window: DurationWindow | WallClockWindow, time_zone: str, now: datetime
) -> tuple[datetime, datetime]:
    """Return the start and end of `window` for a building in `time_zone`."""
    if isinstance(window, DurationWindow):
        return now, now + timedelta(minutes=window.duration_minutes)

    valid_from = from_wall_clock(window.valid_from, time_zone) if window.valid_from else now
    valid_until = from_wall_clock(window.valid_until, time_zone)
    if valid_until <= now:
        raise CodeWindowEndedError("validUntil is in the past")
    if valid_until <= valid_from:
        raise CodeWindowReversedError("validUntil must be later than validFrom")
    if valid_until - valid_from > timedelta(minutes=MAX_WINDOW_MINUTES):
        raise CodeWindowTooLongError(
            f"validUntil must be at most {MAX_WINDOW_MINUTES} minutes after validFrom"
        )
    return valid_from, valid_until
