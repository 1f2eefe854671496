"""Authorization of an unlock from a call."""

from perron.auth.callers import UserCaller
from perron.calls.events import CallUnlockedEvent
from perron.calls.participants import load_call
from perron.calls.schemas import CallUnlockRequest
from perron.context import AppContext
from perron.core.clock import from_epoch_ms
from perron.core.errors import NotFoundError
from perron.core.rows import find_row
from perron.models.entry_point import EntryPoint
from perron.models.unlock_event import UnlockMethod, UnlockReason, UnlockResult
from perron.realtime import rooms
from perron.unlocks.requests import UnlockRequest
from perron.unlocks.schemas import UnlockReply
from perron.unlocks.service import execute_request, record_refusal, record_request


async def unlock_from_call(
    context: AppContext, caller: UserCaller, payload: CallUnlockRequest
) -> UnlockReply:
    async with context.begin() as transaction:
        call = await load_call(transaction.session, caller, payload.call_id)
        entry_point = await find_row(transaction.session, EntryPoint, call.entry_point_id)
        if entry_point is None:
            raise NotFoundError(f"Entry point {call.entry_point_id} not found")
        request = UnlockRequest(
            request_id=payload.request_id,
            entry_point=entry_point,
            method=UnlockMethod.CALL,
            deadline=from_epoch_ms(payload.deadline_ms),
            user=caller.user,
            unit=caller.require_member(call.building_id).unit,
        )
        is_answered_here = call.answering_session_id == caller.user_session.id
        if is_answered_here and call.is_in_progress(context.clock.get_time()):
            recorded = await record_request(transaction, request)
        else:
            recorded = await record_refusal(transaction, request, UnlockReason.CALL_NOT_CONNECTED)

    reply = await execute_request(context, recorded)
    if reply.result == UnlockResult.SUCCESS and not recorded.is_repeat and call.kiosk_id:
        event = CallUnlockedEvent(call_id=call.id, open_duration_ms=reply.open_duration_ms)
        await context.events.emit(event, [rooms.get_kiosk_room(call.kiosk_id)])
    return reply
