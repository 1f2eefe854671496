"""Declaration of a feature's socket event handlers."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from enum import StrEnum
from typing import Any, TypeVar, get_type_hints
from uuid import UUID

from perron.context import AppContext
from perron.core.schemas import WireModel


class PeerKind(StrEnum):
    USER = "user"
    KIOSK = "kiosk"
    CONTROLLER = "controller"


@dataclass(frozen=True, slots=True)
class SocketPeer:
    """The identity proven at the handshake. `id` is a session, kiosk or controller id."""

    kind: PeerKind
    id: UUID
    socket_id: str


CallerT = TypeVar("CallerT")
PayloadT = TypeVar("PayloadT", bound=WireModel)
ReplyT = TypeVar("ReplyT", bound=WireModel)

CallerLoader = Callable[[AppContext, SocketPeer], Awaitable[CallerT]]
EventHandler = Callable[[AppContext, CallerT, PayloadT], Awaitable[ReplyT]]
DisconnectHandler = Callable[[AppContext, SocketPeer], Awaitable[None]]


@dataclass(frozen=True)
class SocketRoute:
    event_name: str
    load_caller: CallerLoader[Any]
    handler: EventHandler[Any, Any, Any]
    payload_type: type[WireModel]
    reply_type: type[WireModel]


class SocketRouter:
    def __init__(self) -> None:
        self.routes: list[SocketRoute] = []
        self.disconnect_handlers: list[tuple[PeerKind, DisconnectHandler]] = []

    def on_event(
        self, event_name: str, load_caller: CallerLoader[CallerT]
    ) -> Callable[
        [EventHandler[CallerT, PayloadT, ReplyT]], EventHandler[CallerT, PayloadT, ReplyT]
    ]:
        """Register a `(context, caller, payload)` handler, typed by its annotations.

        `load_caller` checks the peer in the database before every event.
        """

        def register_handler(
            handler: EventHandler[CallerT, PayloadT, ReplyT],
        ) -> EventHandler[CallerT, PayloadT, ReplyT]:
            hints = get_type_hints(handler)
            self.routes.append(
                SocketRoute(event_name, load_caller, handler, hints["payload"], hints["return"])
            )
            return handler

        return register_handler

    def on_disconnect(self, kind: PeerKind) -> Callable[[DisconnectHandler], DisconnectHandler]:
        """Register a best-effort handler: it does not run when the process is killed."""

        def register_handler(handler: DisconnectHandler) -> DisconnectHandler:
            self.disconnect_handlers.append((kind, handler))
            return handler

        return register_handler
