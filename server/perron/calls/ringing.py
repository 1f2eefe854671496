"""The start of a call."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.exc import IntegrityError

from perron.alerts.service import raise_arrival_alert
from perron.auth.callers import KioskCaller
from perron.auth.members import list_resident_ids
from perron.calls.events import CallRingEvent
from perron.calls.schemas import CallStartRequest, ExpireCallJob, KioskCall, ResidentCallStatus
from perron.calls.serializers import build_kiosk_call, build_resident_call
from perron.calls.termination import end_kiosk_calls
from perron.context import AppContext, Transaction
from perron.core.errors import ConflictError, NotFoundError
from perron.core.metrics import CALL_RINGS
from perron.core.rows import find_row
from perron.devices.notifications import push_incoming_call
from perron.models.call import Call, CallEndReason, CallState
from perron.models.unit import Unit
from perron.realtime import rooms
from perron.unlocks.notices import notify_visitor_activity


async def start_call(
    context: AppContext, caller: KioskCaller, request: CallStartRequest
) -> KioskCall:
    async with context.begin() as transaction:
        resident_ids = await _list_callable_resident_ids(transaction, caller, request.unit_id)
        # A kiosk makes one call at a time, so an open one was interrupted by a restart.
        await end_kiosk_calls(transaction, caller.kiosk.id, CallEndReason.CONNECTION_LOST)
        call = await _insert_call(transaction, caller, request)
        resident_call = build_resident_call(
            context, call, caller.kiosk, caller.building, ResidentCallStatus.RINGING
        )
        transaction.emit(CallRingEvent(call=resident_call), *map(rooms.get_user_room, resident_ids))
        transaction.enqueue(ExpireCallJob(call_id=call.id), context.settings.ring_timeout_seconds)
        await push_incoming_call(transaction, resident_ids, call_id=call.id)
        await raise_arrival_alert(transaction, caller.entry_point, call, request.unit_id)
        await notify_visitor_activity(
            transaction, call.entry_point_id, call.deadline_at - call.started_at
        )
    CALL_RINGS.inc()
    return build_kiosk_call(context, call)


async def _list_callable_resident_ids(
    transaction: Transaction, caller: KioskCaller, unit_id: UUID
) -> Sequence[UUID]:
    unit = await find_row(transaction.session, Unit, unit_id)
    is_listed = unit and unit.building_id == caller.building.id and not unit.hidden_from_kiosk
    resident_ids = await list_resident_ids(transaction.session, unit_id) if is_listed else []
    if not resident_ids:
        raise NotFoundError(f"Unit {unit_id} is not in the kiosk's directory")
    return resident_ids


async def _insert_call(
    transaction: Transaction, caller: KioskCaller, request: CallStartRequest
) -> Call:
    context = transaction.context
    call = Call(
        id=request.call_id,
        building_id=caller.building.id,
        kiosk_id=caller.kiosk.id,
        entry_point_id=caller.entry_point.id,
        unit_id=request.unit_id,
        room_name=f"call-{request.call_id}",
        kiosk_public_key=request.public_key,
        kiosk_signature=request.signature,
        state=CallState.RINGING,
        started_at=context.clock.get_time(),
        deadline_at=context.clock.get_time_after(context.settings.ring_timeout_seconds),
    )
    transaction.session.add(call)
    try:
        await transaction.session.flush()
    except IntegrityError as error:
        raise ConflictError(f"Call {request.call_id} conflicts with another call") from error
    return call
