"""Server time, anchored to the monotonic clock.

The wall clock is never read: a Raspberry Pi has no battery-backed clock and can boot with any date.
"""

import sqlite3
import time
from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path

from pydantic import BaseModel

from perron_controller.database import read_document, write_document

BOOT_ID_PATH = Path("/proc/sys/kernel/random/boot_id")
ANCHOR_DOCUMENT = "clock_anchor"
# Smaller corrections stay in memory, since a write on every heartbeat wears out an SD card.
ANCHOR_WRITE_THRESHOLD_MS = 500


def read_monotonic_ms() -> int:
    return time.monotonic_ns() // 1_000_000


@dataclass(frozen=True)
class HostClock:
    """A monotonic clock whose readings are comparable only under the same `boot_id`."""

    boot_id: str
    read_ms: Callable[[], int] = read_monotonic_ms


def create_linux_clock() -> HostClock:
    return HostClock(boot_id=BOOT_ID_PATH.read_text().strip())


class ClockAnchor(BaseModel):
    boot_id: str
    offset_ms: int


class ServerClock:
    """An upper bound of server time. It survives a process restart, but not a reboot."""

    def __init__(self, database: sqlite3.Connection, host: HostClock) -> None:
        self.host = host
        self._database = database
        self._offset_ms = self._read_stored_offset_ms()

    def synchronize(self, server_time_ms: int, requested_at_ms: int) -> None:
        """Anchor `server_time_ms` to the monotonic time at which it was requested.

        The server read its clock after `requested_at_ms`, so network delay can only make a
        deadline expire early, never late.
        """
        self._offset_ms = server_time_ms - requested_at_ms
        stored_ms = self._read_stored_offset_ms()
        if stored_ms is None or abs(stored_ms - self._offset_ms) > ANCHOR_WRITE_THRESHOLD_MS:
            anchor = ClockAnchor(boot_id=self.host.boot_id, offset_ms=self._offset_ms)
            with self._database:
                write_document(self._database, ANCHOR_DOCUMENT, anchor)

    def read_ms(self) -> int | None:
        """Return server time in epoch milliseconds, or None if it is unknown since boot."""
        return self.convert_monotonic_ms(self.host.read_ms())

    def convert_monotonic_ms(self, monotonic_ms: int) -> int | None:
        return None if self._offset_ms is None else monotonic_ms + self._offset_ms

    def _read_stored_offset_ms(self) -> int | None:
        anchor = read_document(self._database, ANCHOR_DOCUMENT, ClockAnchor)
        return anchor.offset_ms if anchor and anchor.boot_id == self.host.boot_id else None
