from uuid import UUID

from perron.auth.callers import KioskCaller, UserCaller
from perron.auth.socket_callers import (
    get_session_id,
    load_kiosk_caller,
    load_user_caller,
    load_user_or_kiosk_caller,
)
from perron.calls import answering, ringing, signalling, termination, unlocking
from perron.calls.schemas import (
    CallAnswerReply,
    CallEndRequest,
    CallReference,
    CallSignalRequest,
    CallStartRequest,
    CallUnlockRequest,
    KioskCall,
)
from perron.context import AppContext
from perron.core.schemas import EmptyPayload
from perron.models.call import CallEndReason
from perron.realtime.socket_router import SocketRouter
from perron.unlocks.schemas import UnlockReply

socket_router = SocketRouter()


@socket_router.on_event("call:start", load_kiosk_caller)
async def start_call(
    context: AppContext, caller: KioskCaller, payload: CallStartRequest
) -> KioskCall:
    return await ringing.start_call(context, caller, payload)


@socket_router.on_event("call:signal", load_user_or_kiosk_caller)
async def relay_signal(
    context: AppContext, caller: UserCaller | KioskCaller, payload: CallSignalRequest
) -> EmptyPayload:
    await signalling.relay_signal(context, caller, payload)
    return EmptyPayload()


@socket_router.on_event("call:answer", get_session_id)
async def answer_call(
    context: AppContext, session_id: UUID, payload: CallReference
) -> CallAnswerReply:
    return await answering.answer_call(context, session_id, payload.call_id)


@socket_router.on_event("call:decline", load_user_caller)
async def decline_call(
    context: AppContext, caller: UserCaller, payload: CallReference
) -> EmptyPayload:
    await answering.decline_call(context, caller, payload.call_id)
    return EmptyPayload()


@socket_router.on_event("call:end", load_user_or_kiosk_caller)
async def end_call(
    context: AppContext, caller: UserCaller | KioskCaller, payload: CallEndRequest
) -> EmptyPayload:
    await termination.end_call(context, caller, payload.call_id, CallEndReason(payload.reason))
    return EmptyPayload()


@socket_router.on_event("call:unlock", load_user_caller)
async def unlock_from_call(
    context: AppContext, caller: UserCaller, payload: CallUnlockRequest
) -> UnlockReply:
    return await unlocking.unlock_from_call(context, caller, payload)
