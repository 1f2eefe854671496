"""The relay of encrypted signalling between a kiosk and the devices that it rings."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from perron.auth.callers import KioskCaller, UserCaller
from perron.calls.errors import CallEndedError, CallTakenError
from perron.calls.events import CallSignalEvent
from perron.calls.participants import list_callee_ids, load_call
from perron.calls.schemas import CallSignalRequest
from perron.context import AppContext
from perron.core.errors import NotFoundError
from perron.core.rows import find_row
from perron.models.call import Call
from perron.models.user_session import UserSession
from perron.realtime import rooms


async def relay_signal(
    context: AppContext, caller: UserCaller | KioskCaller, request: CallSignalRequest
) -> None:
    async with context.open_read_session() as session:
        call = await load_call(session, caller, request.call_id)
        if call.kiosk_id is None or not call.is_in_progress(context.clock.get_time()):
            raise CallEndedError(f"Call {call.id} has ended")
        if isinstance(caller, UserCaller):
            peer = caller.user_session
            recipient_room = rooms.get_kiosk_room(call.kiosk_id)
        else:
            peer = await _load_peer(session, call, request.peer_id)
            recipient_room = rooms.get_session_room(peer.id)
    if call.answering_session_id not in (None, peer.id):
        raise CallTakenError(f"Call {call.id} was answered on another device")
    event = CallSignalEvent(call_id=call.id, peer_id=peer.id, signal=request.signal)
    await context.events.emit(event, [recipient_room])


async def _load_peer(session: AsyncSession, call: Call, peer_id: UUID | None) -> UserSession:
    peer = await find_row(session, UserSession, peer_id) if peer_id else None
    if peer is None or peer.user_id not in await list_callee_ids(session, call):
        raise NotFoundError(f"Peer {peer_id} is not part of call {call.id}")
    return peer
