"""Waiting for an acknowledgement that any API process may receive."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import datetime
from uuid import UUID

from perron.context import AppContext
from perron.core.error_mapping import OUTAGE_ERRORS
from perron.models.unlock_event import UnlockEvent, UnlockReason
from perron.unlocks.outcomes import settle_event

# Bounds the delay when the signal is lost, as during a Redis outage.
ROW_POLL_INTERVAL_SECONDS = 1

OutcomeQueue = asyncio.Queue[UnlockReason | None]


async def publish_outcome(
    context: AppContext, controller_id: UUID, event_id: UUID, reason: UnlockReason | None
) -> None:
    await context.signals.publish(_get_topic(controller_id, event_id), reason or "")


@contextmanager
def subscribe_to_outcome(
    context: AppContext, controller_id: UUID, event_id: UUID
) -> Iterator[OutcomeQueue]:
    outcomes = OutcomeQueue()

    async def queue_outcome(reason: str) -> None:
        outcomes.put_nowait(UnlockReason(reason) if reason else None)

    unsubscribe = context.signals.subscribe(_get_topic(controller_id, event_id), queue_outcome)
    try:
        yield outcomes
    finally:
        unsubscribe()


async def wait_for_outcome(
    context: AppContext, outcomes: OutcomeQueue, event_id: UUID, deadline: datetime
) -> UnlockReason | None:
    """Return why the door did not open, or None if it opened."""
    while (remaining_seconds := (deadline - context.clock.get_time()).total_seconds()) > 0:
        with suppress(TimeoutError):
            async with asyncio.timeout(min(remaining_seconds, ROW_POLL_INTERVAL_SECONDS)):
                return await outcomes.get()
        # The command is still valid during a database outage, so the wait must continue.
        with suppress(*OUTAGE_ERRORS):
            async with context.open_read_session() as session:
                event = await session.get_one(UnlockEvent, event_id)
            if event.pending_until is None:
                return event.reason
    if not outcomes.empty():
        return outcomes.get_nowait()
    return await settle_timeout(context, event_id)


async def settle_timeout(context: AppContext, event_id: UUID) -> UnlockReason | None:
    """Fail the request unless its acknowledgement is already stored, and return its reason."""
    async with context.begin() as transaction:
        event = await transaction.session.get_one(UnlockEvent, event_id, with_for_update=True)
        await settle_event(transaction, event, UnlockReason.NO_ACKNOWLEDGEMENT)
    return event.reason


def _get_topic(controller_id: UUID, event_id: UUID) -> str:
    # It names the controller, so that only the command's recipient can answer for it.
    return f"unlock:{controller_id}:{event_id}"
