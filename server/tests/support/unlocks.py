from uuid import uuid4

from perron.core.clock import to_epoch_ms
from perron.models.unlock_event import UnlockEvent


def build_unlock_payload(clock, entry_point, timeout_seconds=8):
    return {
        "requestId": str(uuid4()),
        "entryPointId": str(entry_point.id),
        "deadlineMs": to_epoch_ms(clock.get_time_after(timeout_seconds)),
    }


async def list_outcomes(factory):
    """Return the `(result, reason)` of each access log row, oldest first."""
    events = sorted(await factory.list_rows(UnlockEvent), key=lambda event: event.at)
    return [(event.result, event.reason) for event in events]
