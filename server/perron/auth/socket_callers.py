"""Caller loaders for socket handlers, which check the peer in the database again."""

from uuid import UUID

from perron.auth.callers import ControllerCaller, KioskCaller, UserCaller
from perron.auth.device_authentication import authenticate_controller, authenticate_kiosk
from perron.auth.user_authentication import load_session_caller
from perron.context import AppContext
from perron.core.errors import ForbiddenError
from perron.realtime.socket_router import PeerKind, SocketPeer


def _require_kind(peer: SocketPeer, expected_kind: PeerKind) -> None:
    if peer.kind != expected_kind:
        raise ForbiddenError(f"A {peer.kind} cannot send this event")


async def get_session_id(_context: AppContext, peer: SocketPeer) -> UUID:
    """For a handler that checks the session in a query of its own."""
    _require_kind(peer, PeerKind.USER)
    return peer.id


async def get_controller_id(_context: AppContext, peer: SocketPeer) -> UUID:
    """For a handler that checks the controller in a query of its own."""
    _require_kind(peer, PeerKind.CONTROLLER)
    return peer.id


async def load_user_caller(context: AppContext, peer: SocketPeer) -> UserCaller:
    _require_kind(peer, PeerKind.USER)
    return await load_session_caller(context, peer.id)


async def load_kiosk_caller(context: AppContext, peer: SocketPeer) -> KioskCaller:
    _require_kind(peer, PeerKind.KIOSK)
    return await authenticate_kiosk(context, peer.id)


async def load_controller_caller(context: AppContext, peer: SocketPeer) -> ControllerCaller:
    _require_kind(peer, PeerKind.CONTROLLER)
    return await authenticate_controller(context, peer.id)


async def load_user_or_kiosk_caller(
    context: AppContext, peer: SocketPeer
) -> UserCaller | KioskCaller:
    if peer.kind == PeerKind.KIOSK:
        return await load_kiosk_caller(context, peer)
    return await load_user_caller(context, peer)
