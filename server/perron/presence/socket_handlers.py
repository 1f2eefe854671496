from dataclasses import dataclass

from sqlmodel import col

from perron.auth.callers import ControllerCaller, KioskCaller
from perron.auth.socket_callers import load_controller_caller, load_kiosk_caller
from perron.context import AppContext
from perron.core.schemas import EmptyPayload
from perron.models.entry_point import EntryPoint
from perron.presence.controllers import mark_controllers_offline, record_controller_heartbeat
from perron.presence.kiosks import record_kiosk_heartbeat
from perron.presence.schemas import ControllerHeartbeat, ControllerHeartbeatReply
from perron.realtime.socket_router import PeerKind, SocketPeer, SocketRouter

socket_router = SocketRouter()


@dataclass(frozen=True)
class ControllerSocket:
    controller: ControllerCaller
    socket_id: str


async def load_controller_socket(context: AppContext, peer: SocketPeer) -> ControllerSocket:
    return ControllerSocket(await load_controller_caller(context, peer), peer.socket_id)


@socket_router.on_event("controller:heartbeat", load_controller_socket)
async def handle_controller_heartbeat(
    context: AppContext, caller: ControllerSocket, payload: ControllerHeartbeat
) -> ControllerHeartbeatReply:
    return await record_controller_heartbeat(
        context, caller.controller, caller.socket_id, payload.door_position
    )


@socket_router.on_disconnect(PeerKind.CONTROLLER)
async def handle_controller_disconnect(context: AppContext, peer: SocketPeer) -> None:
    await mark_controllers_offline(
        context,
        col(EntryPoint.controller_id) == peer.id,
        col(EntryPoint.controller_socket_id) == peer.socket_id,
    )


@socket_router.on_event("kiosk:heartbeat", load_kiosk_caller)
async def handle_kiosk_heartbeat(
    context: AppContext, caller: KioskCaller, payload: EmptyPayload
) -> EmptyPayload:
    await record_kiosk_heartbeat(context, caller)
    return EmptyPayload()
