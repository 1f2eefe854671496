"""The server's source of time."""

from datetime import UTC, datetime, timedelta


class Clock:
    def get_time(self) -> datetime:
        return datetime.now(UTC)

    def get_time_after(self, seconds: float) -> datetime:
        return self.get_time() + timedelta(seconds=seconds)


def to_epoch_ms(time: datetime) -> int:
    return round(time.timestamp() * 1000)


def from_epoch_ms(epoch_ms: int) -> datetime:
    return datetime.fromtimestamp(epoch_ms / 1000, UTC)
