"""Periodic reauthorization of open sockets.

A removal closes sockets through Redis, and that message is lost in an outage or with its process.
"""

import asyncio
from collections.abc import Awaitable, Callable, Mapping
from contextlib import suppress
from typing import NoReturn

from perron.context import AppContext
from perron.core.error_mapping import log_error
from perron.core.errors import UnauthorizedError
from perron.realtime.connection import SocketConnection
from perron.realtime.signal_bus import RESUBSCRIBED_TOPIC
from perron.realtime.socket_router import SocketPeer

# Spreads the queries out, so that they do not delay unlocks and calls.
CHECK_DELAY_SECONDS = 0.02

RoomLoader = Callable[[AppContext, SocketPeer], Awaitable[list[str]]]
"""Returns the rooms that a peer may be in now, or raises `UnauthorizedError`."""


async def repeat_peer_checks(
    context: AppContext,
    connections: Mapping[str, SocketConnection],
    load_rooms: RoomLoader,
    close_socket: Callable[[str], Awaitable[None]],
) -> NoReturn:
    """Close outdated sockets after each Redis outage, and every `peer_check_interval_seconds`."""
    outage_ended = asyncio.Event()

    async def report_outage_end(_payload: str) -> None:
        outage_ended.set()

    async def is_outdated(connection: SocketConnection) -> bool:
        try:
            return set(await load_rooms(context, connection.peer)) != set(connection.rooms)
        except UnauthorizedError:
            return True

    context.signals.subscribe(RESUBSCRIBED_TOPIC, report_outage_end)
    while True:
        with suppress(TimeoutError):
            async with asyncio.timeout(context.settings.peer_check_interval_seconds):
                await outage_ended.wait()
        outage_ended.clear()
        for socket_id, connection in list(connections.items()):
            try:
                if await is_outdated(connection):
                    await close_socket(socket_id)
            except Exception as error:  # noqa: BLE001 - Nothing restarts this task.
                log_error(error)
            await asyncio.sleep(CHECK_DELAY_SECONDS)
