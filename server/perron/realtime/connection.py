"""Per-socket state."""

import time
from dataclasses import dataclass

from perron.core.errors import RateLimitedError
from perron.realtime.socket_router import SocketPeer


@dataclass(slots=True)
class SocketConnection:
    peer: SocketPeer
    rooms: list[str]
    window_started_at: float = 0
    window_event_count: int = 0

    def count_event(self, max_events_per_second: int) -> None:
        now = time.monotonic()
        if now - self.window_started_at >= 1:
            self.window_started_at = now
            self.window_event_count = 0
        self.window_event_count += 1
        if self.window_event_count > max_events_per_second:
            raise RateLimitedError(
                f"A socket may send {max_events_per_second} events a second", retry_after_seconds=1
            )
