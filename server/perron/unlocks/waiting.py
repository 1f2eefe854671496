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

OutcomeFuture = asyncio.Future[UnlockReason | None]


async def publish_outcome(
    context: AppContext, controller_id: UUID, event_id: UUID, reason: UnlockReason | None
) -> None:
    await context.signals.publish(_get_topic(controller_id, event_id), reason or "")


@contextmanager
def subscribe_to_outcome(
    context: AppContext, controller_id: UUID, event_id: UUID
) -> Iterator[OutcomeFuture]:
    outcome = OutcomeFuture()

    async def set_outcome(reason: str) -> None:
        if not outcome.done():
            outcome.set_result(UnlockReason(reason) if reason else None)

    unsubscribe = context.signals.subscribe(_get_topic(controller_id, event_id), set_outcome)
    try:
        yield outcome
    finally:
        unsubscribe()


async def wait_for_outcome(
    context: AppContext, outcome: OutcomeFuture, event_id: UUID, deadline: datetime
) -> UnlockReason | None:
    """Return why the door did not open, or None if it opened."""
    # A task of its own, so that a stalled database cannot delay `outcome`.
    polling = asyncio.create_task(poll_outcome(context, event_id, deadline))
    try:
        await asyncio.wait([outcome, polling], return_when=asyncio.FIRST_COMPLETED)
        return outcome.result() if outcome.done() else polling.result()
    finally:
        polling.cancel()


async def poll_outcome(
    context: AppContext, event_id: UUID, deadline: datetime
) -> UnlockReason | None:
    """Return the row's reason once it is settled, by an acknowledgement or at `deadline`."""
    while (remaining_seconds := (deadline - context.clock.get_time()).total_seconds()) > 0:
        await asyncio.sleep(min(remaining_seconds, ROW_POLL_INTERVAL_SECONDS))
        # The command is still valid during a database outage, so the wait must continue.
        with suppress(*OUTAGE_ERRORS):
            async with context.open_read_session() as session:
                event = await session.get_one(UnlockEvent, event_id)
            if event.pending_until is None:
                return event.reason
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
