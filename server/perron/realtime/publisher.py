"""Delivery of events to sockets on any API process."""

import json
from collections.abc import AsyncIterator, Sequence

import socketio

from perron.core.messaging import ServerEvent
from perron.realtime.signal_bus import RedisSignalBus

NAMESPACE = "/"
CLOSE_SOCKETS_TOPIC = "close-sockets"


class SharedRedisManager(socketio.AsyncRedisManager):  # type: ignore[misc]  # Untyped base class.
    """python-socketio's Redis manager, on the signal bus's connections.

    The stock listener backs off for up to 60 s after an outage, and unlocks fail meanwhile.
    """

    def __init__(self, signals: RedisSignalBus, key_prefix: str) -> None:
        super().__init__(channel=f"{key_prefix}:socketio")
        self._signals = signals

    async def _publish(self, data: object) -> None:
        self._signals.outbox.queue_message(self.channel, json.dumps(data))

    def _listen(self) -> AsyncIterator[bytes]:
        return self._signals.receive_messages(self.channel)


class SocketEventPublisher:
    def __init__(self, signals: RedisSignalBus, key_prefix: str) -> None:
        self.signals = signals
        self.manager = SharedRedisManager(signals, key_prefix)

    async def emit(self, event: ServerEvent, rooms: Sequence[str]) -> None:
        # python-socketio treats an empty room list as a broadcast to every socket.
        if rooms:
            await self.manager.emit(
                event.event_name, event.model_dump(mode="json"), NAMESPACE, room=list(rooms)
            )

    async def close_sockets(self, room: str) -> None:
        await self.signals.publish(CLOSE_SOCKETS_TOPIC, room)
