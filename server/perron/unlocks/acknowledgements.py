"""Recording of a controller's answer, by the process that holds its socket."""

from uuid import UUID

from perron.context import AppContext
from perron.models.unlock_event import UnlockEvent, UnlockReason
from perron.unlocks.outcomes import settle_event
from perron.unlocks.waiting import publish_outcome


async def record_acknowledgement(
    context: AppContext, entry_point_id: UUID, command_id: UUID, reason: UnlockReason | None
) -> None:
    """Settle the row of `command_id`. A command of another entry point is ignored."""
    async with context.begin() as transaction:
        event = await transaction.session.get(UnlockEvent, command_id, with_for_update=True)
        if event is None or event.entry_point_id != entry_point_id:
            return
        await settle_event(transaction, event, reason)
    await publish_outcome(context, event)
