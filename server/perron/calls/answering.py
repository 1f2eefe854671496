"""A resident's response to a ringing call."""

from uuid import UUID

from sqlmodel import col, select, update

from perron.auth.callers import UserCaller
from perron.calls.errors import CallEndedError, CallTakenError
from perron.calls.events import CallAnsweredEvent, CallDeclinedEvent, CallEndedEvent, CallTakenEvent
from perron.calls.participants import (
    list_callee_ids,
    list_ringing_user_ids,
    list_unit_ids,
    load_call,
)
from perron.calls.schemas import CallAnswerReply, ExpireCallJob
from perron.calls.serializers import build_kiosk_call, get_remaining_ms
from perron.calls.termination import expire_overdue_calls, finish_call
from perron.context import AppContext, Transaction
from perron.core.metrics import CALL_ANSWER_SECONDS
from perron.models.call import Call, CallEndReason, CallState
from perron.models.user_session import UserSession
from perron.realtime import rooms
from perron.realtime.events import FeedUpdateEvent
from perron.unlocks.notices import notify_visitor_activity


async def answer_call(context: AppContext, caller: UserCaller, call_id: UUID) -> CallAnswerReply:
    async with context.begin() as transaction:
        call = await _claim_call(transaction, caller, call_id)
        if call is not None:
            await _announce_answer(transaction, call)
    if call is None:
        call = await _load_previous_claim(context, caller, call_id)
    else:
        CALL_ANSWER_SECONDS.observe((context.clock.get_time() - call.started_at).total_seconds())
    return CallAnswerReply(remaining_ms=get_remaining_ms(context, call))


async def _claim_call(transaction: Transaction, caller: UserCaller, call_id: UUID) -> Call | None:
    """Take the call in one conditional update, so that simultaneous answers have one winner."""
    context = transaction.context
    now = context.clock.get_time()
    result = await transaction.session.exec(
        update(Call)
        .where(
            col(Call.id) == call_id,
            col(Call.unit_id).in_(list_unit_ids(caller)),
            col(Call.state) == CallState.RINGING,
            col(Call.deadline_at) > now,
        )
        .values(
            state=CallState.CONNECTED,
            answered_by=caller.user.id,
            answered_by_name=caller.user.display_name,
            answering_session_id=caller.user_session.id,
            answered_at=now,
            deadline_at=context.clock.get_time_after(context.settings.max_call_seconds),
        )
        .returning(Call)
    )
    return result.scalar_one_or_none()


async def _announce_answer(transaction: Transaction, call: Call) -> None:
    context = transaction.context
    if call.kiosk_id is not None:
        event = CallAnsweredEvent(call=build_kiosk_call(context, call))
        transaction.emit(event, rooms.get_kiosk_room(call.kiosk_id))
    callee_ids = await list_callee_ids(transaction.session, call)
    user_rooms = [rooms.get_user_room(user_id) for user_id in callee_ids]
    transaction.emit(CallTakenEvent(call_id=call.id), *user_rooms)
    transaction.emit(FeedUpdateEvent(building_id=call.building_id), *user_rooms)
    transaction.enqueue(ExpireCallJob(call_id=call.id), context.settings.max_call_seconds)
    await notify_visitor_activity(
        transaction, call.entry_point_id, call.deadline_at - context.clock.get_time()
    )


async def _load_previous_claim(context: AppContext, caller: UserCaller, call_id: UUID) -> Call:
    """Accept a retry by the device that won, whose first reply was lost. Refuse the others."""
    await expire_overdue_calls(context, col(Call.id) == call_id)
    async with context.open_read_session() as session:
        call = await load_call(session, caller, call_id)
    if call.state != CallState.CONNECTED:
        raise CallEndedError(f"Call {call_id} has ended")
    if call.answering_session_id != caller.user_session.id:
        raise CallTakenError(f"Call {call_id} was answered on another device")
    return call


async def decline_call(context: AppContext, caller: UserCaller, call_id: UUID) -> None:
    """Stop the caller's devices. The call ends once every resident has declined."""
    user_id = caller.user.id
    async with context.begin() as transaction:
        call = await load_call(transaction.session, caller, call_id, for_update=True)
        if call.state != CallState.RINGING or user_id in call.declined_by:
            return
        call.declined_by = [*call.declined_by, user_id]
        if await list_ringing_user_ids(transaction.session, call):
            await _announce_decline(transaction, call, user_id)
        else:
            await finish_call(transaction, call, CallEndReason.DECLINED)


async def _announce_decline(transaction: Transaction, call: Call, user_id: UUID) -> None:
    transaction.emit(
        CallEndedEvent(call_id=call.id, reason=CallEndReason.DECLINED), rooms.get_user_room(user_id)
    )
    if call.kiosk_id is not None:
        session_ids = await transaction.session.exec(
            select(UserSession.id).where(
                UserSession.user_id == user_id, col(UserSession.ended_at).is_(None)
            )
        )
        event = CallDeclinedEvent(call_id=call.id, peer_ids=list(session_ids))
        transaction.emit(event, rooms.get_kiosk_room(call.kiosk_id))
