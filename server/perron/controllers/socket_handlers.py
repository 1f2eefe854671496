from uuid import UUID

from perron.access_codes.redemption import redeem_code
from perron.access_codes.schemas import CodeEntry, CodeEntryResult
from perron.auth.callers import ControllerCaller
from perron.auth.socket_callers import get_controller_id, load_controller_caller
from perron.context import AppContext
from perron.controllers.acknowledgements import record_acknowledgement
from perron.controllers.code_cache import build_code_cache
from perron.controllers.reports import record_anomaly, record_door_closed, record_offline_entry
from perron.controllers.schemas import (
    AnomalyReport,
    CodeCacheReply,
    CommandAcknowledgement,
    DoorClosedReport,
    OfflineEntryReport,
)
from perron.core.schemas import EmptyPayload
from perron.realtime.socket_router import SocketRouter

socket_router = SocketRouter()


@socket_router.on_event("controller:acknowledge", get_controller_id)
async def acknowledge_command(
    context: AppContext, controller_id: UUID, payload: CommandAcknowledgement
) -> EmptyPayload:
    await record_acknowledgement(context, controller_id, payload)
    return EmptyPayload()


@socket_router.on_event("controller:anomaly", load_controller_caller)
async def report_anomaly(
    context: AppContext, caller: ControllerCaller, payload: AnomalyReport
) -> EmptyPayload:
    await record_anomaly(context, caller.entry_point, payload)
    return EmptyPayload()


@socket_router.on_event("controller:door-closed", load_controller_caller)
async def report_door_closed(
    context: AppContext, caller: ControllerCaller, payload: DoorClosedReport
) -> EmptyPayload:
    await record_door_closed(context, caller.entry_point, payload)
    return EmptyPayload()


@socket_router.on_event("controller:offline-entry", load_controller_caller)
async def report_offline_entry(
    context: AppContext, caller: ControllerCaller, payload: OfflineEntryReport
) -> EmptyPayload:
    await record_offline_entry(context, caller.entry_point, payload)
    return EmptyPayload()


@socket_router.on_event("controller:code-entry", load_controller_caller)
async def submit_keypad_code(
    context: AppContext, caller: ControllerCaller, payload: CodeEntry
) -> CodeEntryResult:
    return await redeem_code(context, caller.entry_point, payload)


@socket_router.on_event("controller:code-cache", load_controller_caller)
async def get_code_cache(
    context: AppContext, caller: ControllerCaller, payload: EmptyPayload
) -> CodeCacheReply:
    return CodeCacheReply(cache=await build_code_cache(context, caller))
