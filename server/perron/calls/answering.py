"""A resident's response to a ringing call."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select, update

from perron.auth.callers import UserCaller
from perron.auth.user_authentication import CALLER_UNITS, load_session_caller
from perron.calls.errors import CallEndedError, CallTakenError
from perron.calls.events import CallAnsweredEvent, CallDeclinedEvent, CallEndedEvent, CallTakenEvent
from perron.calls.participants import (
    list_callee_ids,
    list_ringing_user_ids,
    load_call,
)
from perron.calls.schemas import CallAnswerReply, ExpireCallJob
from perron.calls.serializers import build_kiosk_call, get_remaining_ms
from perron.calls.termination import expire_overdue_calls, finish_call
from perron.context import AppContext, Transaction
from perron.core.metrics import CALL_ANSWER_SECONDS
from perron.core.rows import find_row
from perron.models.call import Call, CallEndReason, CallState
from perron.models.user_session import UserSession
from perron.realtime import rooms
from perron.realtime.events import FeedUpdateEvent
from perron.unlocks.notices import notify_visitor_activity

# One conditional update, so that simultaneous answers have one winner.
_CLAIM_CALL = (
    update(Call)
    .where(
        col(Call.id) == bindparam("call_id"),
        col(Call.unit_id) == CALLER_UNITS.c.unit_id,
        col(Call.state) == CallState.RINGING,
        col(Call.deadline_at) > bindparam("now"),
    )
    .values(
        state=CallState.CONNECTED,
        answered_by=CALLER_UNITS.c.user_id,
        answered_by_name=CALLER_UNITS.c.display_name,
        answering_session_id=bindparam("session_id"),
        answered_at=bindparam("now"),
        deadline_at=bindparam("deadline"),
    )
    .returning(Call)
    .execution_options(synchronize_session=False)
)


async def answer_call(context: AppContext, session_id: UUID, call_id: UUID) -> CallAnswerReply:
    """The reply lets the device send audio, so it does not wait for the others to be told."""
    call = await _claim_call(context, session_id, call_id)
    if call is None:
        call = await _load_previous_claim(context, session_id, call_id)
    else:
        context.background_tasks.start_task(_announce_answer(context, call))
        CALL_ANSWER_SECONDS.observe((context.clock.get_time() - call.started_at).total_seconds())
    return CallAnswerReply(remaining_ms=get_remaining_ms(context, call))


async def _claim_call(context: AppContext, session_id: UUID, call_id: UUID) -> Call | None:
    parameters = {
        "call_id": call_id,
        "session_id": session_id,
        "now": context.clock.get_time(),
        "deadline": context.clock.get_time_after(context.settings.max_call_seconds),
    }
    async with context.begin(autocommit=True) as transaction:
        result = await transaction.session.exec(_CLAIM_CALL, params=parameters)
        return result.scalar_one_or_none()


async def _announce_answer(context: AppContext, call: Call) -> None:
    # The kiosk sends audio on this event, so it precedes the queries below.
    if call.kiosk_id is not None:
        event = CallAnsweredEvent(call=build_kiosk_call(context, call))
        await context.events.emit(event, [rooms.get_kiosk_room(call.kiosk_id)])
    async with context.begin() as transaction:
        # The lock keeps these notices ahead of those of the call's end, which supersede them.
        current_call = await find_row(transaction.session, Call, call.id, for_update=True)
        if current_call is None or current_call.ended_at is not None:
            return
        callee_ids = await list_callee_ids(transaction.session, call)
        user_rooms = [rooms.get_user_room(user_id) for user_id in callee_ids]
        transaction.emit(CallTakenEvent(call_id=call.id), *user_rooms)
        transaction.emit(FeedUpdateEvent(building_id=call.building_id), *user_rooms)
        transaction.enqueue(ExpireCallJob(call_id=call.id), context.settings.max_call_seconds)
        await notify_visitor_activity(
            transaction, call.entry_point_id, call.deadline_at - context.clock.get_time()
        )


async def _load_previous_claim(context: AppContext, session_id: UUID, call_id: UUID) -> Call:
    """Accept a retry by the device that won, whose first reply was lost. Refuse the others."""
    caller = await load_session_caller(context, session_id)
    await expire_overdue_calls(context, col(Call.id) == call_id)
    async with context.open_read_session() as session:
        call = await load_call(session, caller, call_id)
    if call.state != CallState.CONNECTED:
        raise CallEndedError(f"Call {call_id} has ended")
    if call.answering_session_id != session_id:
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
