from perron.auth.callers import ControllerCaller
from perron.auth.socket_callers import load_controller_caller
from perron.context import AppContext
from perron.controllers.schemas import CommandAcknowledgement
from perron.core.schemas import EmptyPayload
from perron.models.unlock_event import UnlockReason
from perron.realtime.socket_router import SocketRouter
from perron.unlocks.acknowledgements import record_acknowledgement

REASONS_BY_COMMAND_RESULT = {
    "opened": None,
    "expired": UnlockReason.REQUEST_EXPIRED,
    "clock_unknown": UnlockReason.CONTROLLER_OFFLINE,
}

socket_router = SocketRouter()


@socket_router.on_event("controller:acknowledge", load_controller_caller)
async def acknowledge_command(
    context: AppContext, caller: ControllerCaller, payload: CommandAcknowledgement
) -> EmptyPayload:
    reason = REASONS_BY_COMMAND_RESULT[payload.result]
    await record_acknowledgement(context, caller.entry_point.id, payload.command_id, reason)
    return EmptyPayload()
