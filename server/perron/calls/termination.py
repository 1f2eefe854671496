"""Every way in which a call ends."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select

from perron.auth.callers import KioskCaller, UserCaller
from perron.calls.events import CallEndedEvent
from perron.calls.participants import list_callee_ids, list_ringing_user_ids, load_call
from perron.context import AppContext, Transaction
from perron.core.errors import ForbiddenError
from perron.devices.notifications import push_missed_call
from perron.models.alert import Alert
from perron.models.call import Call, CallEndReason, CallState
from perron.realtime import rooms
from perron.realtime.events import FeedUpdateEvent
from perron.unlocks.notices import notify_visitor_activity


def _get_final_state(call: Call, reason: CallEndReason) -> CallState:
    if call.state == CallState.CONNECTED:
        return CallState.ENDED
    return CallState.DECLINED if reason == CallEndReason.DECLINED else CallState.MISSED


def _get_expiry_reason(call: Call) -> CallEndReason:
    is_ringing = call.state == CallState.RINGING
    return CallEndReason.NO_ANSWER if is_ringing else CallEndReason.TIME_LIMIT


async def finish_call(transaction: Transaction, call: Call, reason: CallEndReason) -> None:
    """End `call`, whose row must be locked. An overdue call ended at its deadline instead."""
    now = transaction.context.clock.get_time()
    call.end_reason = reason if now < call.deadline_at else _get_expiry_reason(call)
    call.state = _get_final_state(call, call.end_reason)
    call.ended_at = min(now, call.deadline_at)

    callee_ids = await list_callee_ids(transaction.session, call)
    user_rooms = [rooms.get_user_room(user_id) for user_id in callee_ids]
    kiosk_rooms = [rooms.get_kiosk_room(call.kiosk_id)] if call.kiosk_id else []
    transaction.emit(
        CallEndedEvent(call_id=call.id, reason=call.end_reason), *kiosk_rooms, *user_rooms
    )
    transaction.emit(FeedUpdateEvent(building_id=call.building_id), *user_rooms)
    await notify_visitor_activity(transaction, call.entry_point_id)
    if call.state == CallState.MISSED:
        await _push_missed_call(transaction, call)


async def _push_missed_call(transaction: Transaction, call: Call) -> None:
    alert_ids = await transaction.session.exec(
        select(Alert.id).where(Alert.audience_id == call.unit_id, Alert.call_id == call.id)
    )
    user_ids = await list_ringing_user_ids(transaction.session, call)
    await push_missed_call(
        transaction, user_ids, building_id=call.building_id, alert_id=alert_ids.first()
    )


async def _lock_open_calls(
    transaction: Transaction, *conditions: ColumnElement[bool]
) -> Sequence[Call]:
    statement = select(Call).where(col(Call.ended_at).is_(None), *conditions)
    # A fixed lock order prevents a deadlock between concurrent sweeps.
    return (
        await transaction.session.exec(statement.order_by(col(Call.id)).with_for_update())
    ).all()


async def end_call(
    context: AppContext, caller: UserCaller | KioskCaller, call_id: UUID, reason: CallEndReason
) -> None:
    async with context.begin() as transaction:
        call = await load_call(transaction.session, caller, call_id, for_update=True)
        if call.ended_at is not None:
            return
        if isinstance(caller, UserCaller) and not _can_device_end_call(caller, call, reason):
            raise ForbiddenError(f"Call {call_id} was not answered on this device")
        await finish_call(transaction, call, reason)


def _can_device_end_call(caller: UserCaller, call: Call, reason: CallEndReason) -> bool:
    if call.state == CallState.RINGING:
        return reason == CallEndReason.VERIFICATION_FAILED
    return call.answering_session_id == caller.user_session.id


async def expire_overdue_calls(context: AppContext, *conditions: ColumnElement[bool]) -> None:
    is_overdue = col(Call.deadline_at) <= context.clock.get_time()
    async with context.begin() as transaction:
        for call in await _lock_open_calls(transaction, is_overdue, *conditions):
            await finish_call(transaction, call, _get_expiry_reason(call))


async def end_kiosk_calls(
    transaction: Transaction, kiosk_id: UUID, reason: CallEndReason = CallEndReason.ACCESS_REVOKED
) -> None:
    for call in await _lock_open_calls(transaction, col(Call.kiosk_id) == kiosk_id):
        await finish_call(transaction, call, reason)


async def end_user_calls(transaction: Transaction, user_id: UUID, building_id: UUID) -> None:
    """End the building's calls that the user answered, and those that ring nobody else."""
    for call in await _lock_open_calls(transaction, col(Call.building_id) == building_id):
        if call.state == CallState.CONNECTED:
            is_abandoned = call.answered_by == user_id
        else:
            is_abandoned = await list_ringing_user_ids(transaction.session, call) <= {user_id}
        if is_abandoned:
            await finish_call(transaction, call, CallEndReason.ACCESS_REVOKED)
