"""The Socket.IO server: handshake, event validation and replies."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Sequence
from contextlib import asynccontextmanager, suppress
from typing import NoReturn

import socketio
from pydantic import ValidationError
from starlette.types import Receive, Scope, Send

from perron.context import AppContext
from perron.core.error_mapping import log_error, to_perron_error
from perron.core.errors import NotFoundError, UnauthorizedError, build_invalid_input_error
from perron.core.request_log import UNKNOWN_OPERATION, RequestLog
from perron.core.schemas import WireModel
from perron.realtime.connection import SocketConnection
from perron.realtime.events import StateStaleEvent
from perron.realtime.peer_checks import RoomLoader, repeat_peer_checks
from perron.realtime.publisher import CLOSE_SOCKETS_TOPIC, NAMESPACE, SocketEventPublisher
from perron.realtime.signal_bus import RESUBSCRIBED_TOPIC
from perron.realtime.socket_router import SocketPeer, SocketRouter

FIRST_SUBSCRIPTION_TIMEOUT_SECONDS = 5

HandshakeAuthenticator = Callable[
    [AppContext, str, object], Awaitable[tuple[SocketPeer, list[str]]]
]
"""Maps a socket id and the handshake's `auth` value to the peer and the rooms that it joins."""


class SocketServer:
    def __init__(
        self,
        context: AppContext,
        publisher: SocketEventPublisher,
        authenticate_handshake: HandshakeAuthenticator,
        routers: Sequence[SocketRouter],
    ) -> None:
        self._context = context
        self._signals = publisher.signals
        self._authenticate_handshake = authenticate_handshake
        self._routes = {route.event_name: route for router in routers for route in router.routes}
        self._disconnect_handlers = [
            entry for router in routers for entry in router.disconnect_handlers
        ]
        self._connections: dict[str, SocketConnection] = {}
        self._server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=publisher.manager,
            transports=["websocket"],
            # The handshake needs a bearer token and reads no cookie, so its origin proves nothing.
            cors_allowed_origins="*",
            ping_interval=context.settings.socket_ping_interval_seconds,
            ping_timeout=context.settings.socket_ping_timeout_seconds,
            max_http_buffer_size=context.settings.max_socket_message_bytes,
        )
        self._server.on("connect", self._handle_connect)
        self._server.on("disconnect", self._handle_disconnect)
        self._server.on("*", self._handle_event)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        await self._server.handle_request(scope, receive, send)

    @asynccontextmanager
    async def listen_to_redis(self) -> AsyncIterator[None]:
        self._signals.subscribe(CLOSE_SOCKETS_TOPIC, self._close_local_sockets)
        self._signals.subscribe(RESUBSCRIBED_TOPIC, self._report_stale_state)
        # By default the manager starts at the first connection, and a process without one
        # would miss the acknowledgements that its HTTP routes wait for.
        self._server.manager_initialized = True
        self._server.manager.initialize()
        # A process that cannot subscribe still starts; it reports itself as not ready.
        with suppress(TimeoutError):
            async with asyncio.timeout(FIRST_SUBSCRIPTION_TIMEOUT_SECONDS):
                await self._signals.wait_until_listening()
        try:
            yield
        finally:
            await self._server.shutdown()
            self._server.manager.thread.cancel()
            await asyncio.wait([self._server.manager.thread])

    async def repeat_peer_checks(self, load_rooms: RoomLoader) -> NoReturn:
        await repeat_peer_checks(self._context, self._connections, load_rooms, self._close_socket)

    async def _handle_connect(self, socket_id: str, _environ: object, auth: object = None) -> None:
        try:
            peer, rooms = await self._authenticate_handshake(self._context, socket_id, auth)
        except Exception as error:
            body = to_perron_error(error).to_body()
            raise socketio.exceptions.ConnectionRefusedError(
                body.code, body.model_dump()
            ) from error
        self._connections[socket_id] = SocketConnection(peer, rooms)
        for room in rooms:
            await self._server.enter_room(socket_id, room)

    async def _handle_disconnect(self, socket_id: str, _reason: str) -> None:
        connection = self._connections.pop(socket_id, None)
        if connection is None:
            return
        for kind, handler in self._disconnect_handlers:
            if kind == connection.peer.kind:
                try:
                    await handler(self._context, connection.peer)
                except Exception as error:  # noqa: BLE001 - python-socketio would leak the socket's rooms.
                    log_error(error)

    async def _handle_event(
        self, event_name: str, socket_id: str, *arguments: object
    ) -> dict[str, object]:
        request_log = RequestLog("socket")
        operation = event_name if event_name in self._routes else UNKNOWN_OPERATION
        try:
            reply = await self._dispatch_event(
                event_name, socket_id, arguments[0] if arguments else {}
            )
        except Exception as error:  # noqa: BLE001 - A handler that raises sends no acknowledgement.
            body = to_perron_error(error).to_body()
            request_log.record_outcome(operation, body.code)
            return {"ok": False, "error": body.model_dump()}
        request_log.record_outcome(operation, "ok")
        return {"ok": True, "data": reply.model_dump(mode="json")}

    async def _dispatch_event(self, event_name: str, socket_id: str, data: object) -> WireModel:
        connection = self._connections.get(socket_id)
        if connection is None:
            raise UnauthorizedError("The socket is not authenticated")
        connection.count_event(self._context.settings.max_socket_events_per_second)
        route = self._routes.get(event_name)
        if route is None:
            raise NotFoundError(f"Unknown event {event_name!r}")
        try:
            payload = route.payload_type.model_validate(data)
        except ValidationError as error:
            raise build_invalid_input_error(error.errors()) from error
        caller = await route.load_caller(self._context, connection.peer)
        reply: WireModel = await route.handler(self._context, caller, payload)
        return reply

    async def _close_local_sockets(self, room: str) -> None:
        for socket_id, _ in list(self._server.manager.get_participants(NAMESPACE, room)):
            await self._close_socket(socket_id)

    async def _close_socket(self, socket_id: str) -> None:
        await self._server.disconnect(socket_id, ignore_queue=True)

    async def _report_stale_state(self, _payload: str) -> None:
        await self._server.emit(StateStaleEvent.event_name, {}, ignore_queue=True)
