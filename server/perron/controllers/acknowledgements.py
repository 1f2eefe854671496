"""Recording of a controller's answer to a command, by the process that holds its socket."""

from uuid import UUID

from perron.auth.device_authentication import authenticate_controller
from perron.context import AppContext
from perron.controllers.schemas import CommandAcknowledgement
from perron.core.rows import find_row
from perron.models.unlock_event import UnlockEvent, UnlockReason
from perron.unlocks.outcomes import settle_event
from perron.unlocks.waiting import publish_outcome

REASONS_BY_COMMAND_RESULT = {
    "opened": None,
    "expired": UnlockReason.REQUEST_EXPIRED,
    "clock_unknown": UnlockReason.CONTROLLER_OFFLINE,
}


async def record_acknowledgement(
    context: AppContext, controller_id: UUID, acknowledgement: CommandAcknowledgement
) -> None:
    """Settle the command's row. A command of another entry point is ignored."""
    command_id = acknowledgement.command_id
    reason = REASONS_BY_COMMAND_RESULT[acknowledgement.result]
    # The waiter is told first, so a slow or unreachable database cannot hide an open door from
    # the user. The controller repeats the acknowledgement until the row below has committed.
    await publish_outcome(context, controller_id, command_id, reason)

    caller = await authenticate_controller(context, controller_id)
    async with context.begin() as transaction:
        event = await find_row(transaction.session, UnlockEvent, command_id, for_update=True)
        if event is not None and event.entry_point_id == caller.entry_point.id:
            await settle_event(transaction, event, reason)
