"""Authentication of a Socket.IO handshake, and the rooms that each kind of peer joins."""

import asyncio

from pydantic import ValidationError

from perron.auth.callers import KioskCaller, UserCaller
from perron.auth.device_authentication import (
    CONTROLLER_CREDENTIAL_PREFIX,
    KIOSK_CREDENTIAL_PREFIX,
    authenticate_controller,
    authenticate_kiosk,
)
from perron.auth.schemas import HandshakeAuth
from perron.auth.user_authentication import authenticate_access_token, load_session_caller
from perron.context import AppContext
from perron.core.errors import ServiceUnavailableError, UnauthorizedError
from perron.realtime import rooms
from perron.realtime.socket_router import PeerKind, SocketPeer


def _list_user_rooms(caller: UserCaller) -> list[str]:
    members = caller.members_by_building_id.values()
    return [
        rooms.get_user_room(caller.user.id),
        rooms.get_session_room(caller.user_session.id),
        *(rooms.get_members_room(member.building.id) for member in members),
        *(rooms.get_managers_room(member.building.id) for member in members if member.is_manager),
    ]


def _list_kiosk_rooms(caller: KioskCaller) -> list[str]:
    return [
        rooms.get_kiosk_room(caller.kiosk.id),
        rooms.get_building_kiosks_room(caller.building.id),
        rooms.get_entry_point_kiosks_room(caller.entry_point.id),
    ]


async def _authenticate_phone(
    context: AppContext, token: str, phone_semaphore: asyncio.Semaphore
) -> UserCaller:
    """Hold `phone_semaphore`, since thousands of reconnecting phones would exhaust the pool."""
    try:
        # Without a timeout, the queue fills with handshakes that their clients have abandoned.
        async with asyncio.timeout(context.settings.handshake_queue_timeout_seconds):
            await phone_semaphore.acquire()
    except TimeoutError as error:
        raise ServiceUnavailableError("Too many phones are connecting") from error
    try:
        return await authenticate_access_token(context, token)
    finally:
        phone_semaphore.release()


async def authenticate_handshake(
    context: AppContext, socket_id: str, auth: object, *, phone_semaphore: asyncio.Semaphore
) -> tuple[SocketPeer, list[str]]:
    try:
        token = HandshakeAuth.model_validate(auth).token
    except ValidationError as error:
        raise UnauthorizedError("The handshake needs auth.token") from error

    if token.startswith(KIOSK_CREDENTIAL_PREFIX):
        kiosk_caller = await authenticate_kiosk(context, token)
        peer = SocketPeer(PeerKind.KIOSK, kiosk_caller.kiosk.id, socket_id)
        return peer, _list_kiosk_rooms(kiosk_caller)
    if token.startswith(CONTROLLER_CREDENTIAL_PREFIX):
        controller_caller = await authenticate_controller(context, token)
        peer = SocketPeer(PeerKind.CONTROLLER, controller_caller.controller_id, socket_id)
        return peer, [rooms.get_controller_room(controller_caller.controller_id)]
    user_caller = await _authenticate_phone(context, token, phone_semaphore)
    peer = SocketPeer(PeerKind.USER, user_caller.user_session.id, socket_id)
    return peer, _list_user_rooms(user_caller)


async def load_peer_rooms(context: AppContext, peer: SocketPeer) -> list[str]:
    """Return the rooms that a new handshake of `peer` would join."""
    match peer.kind:
        case PeerKind.USER:
            return _list_user_rooms(await load_session_caller(context, peer.id))
        case PeerKind.KIOSK:
            return _list_kiosk_rooms(await authenticate_kiosk(context, peer.id))
        case PeerKind.CONTROLLER:
            await authenticate_controller(context, peer.id)
            return [rooms.get_controller_room(peer.id)]
