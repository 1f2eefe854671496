from uuid import uuid4

from perron.core.clock import to_epoch_ms
from perron.models.unlock_event import UnlockEvent
from tests.support.waiting import wait_until


def build_unlock_payload(clock, entry_point, timeout_seconds=8):
    return {
        "requestId": str(uuid4()),
        "entryPointId": str(entry_point.id),
        "deadlineMs": to_epoch_ms(clock.get_time_after(timeout_seconds)),
    }


async def list_settled_events(factory):
    """Return the access log, oldest first. A row is settled just after its reply is sent."""

    async def is_log_settled():
        return not await factory.list_rows(UnlockEvent, UnlockEvent.pending_until.is_not(None))

    await wait_until(is_log_settled)
    return sorted(await factory.list_rows(UnlockEvent), key=lambda event: event.at)


async def list_outcomes(factory):
    return [(event.result, event.reason) for event in await list_settled_events(factory)]
