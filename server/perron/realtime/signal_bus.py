"""The Redis subscription through which an API process receives messages from the others."""

import asyncio
import json
from collections.abc import AsyncIterator, Callable
from typing import Any
from uuid import uuid4

import structlog
from redis.asyncio import Redis
from redis.asyncio.client import PubSub
from redis.exceptions import RedisError

from perron.core.messaging import SignalHandler
from perron.realtime.redis_outbox import RedisOutbox

logger = structlog.stdlib.get_logger(__name__)

RESUBSCRIBE_DELAY_SECONDS = 0.25
READ_TIMEOUT_SECONDS = 3
# A stalled Redis must not delay what the publisher stores next.
MAX_PUBLISH_WAIT_SECONDS = 0.1
RESUBSCRIBED_TOPIC = "redis-resubscribed"


async def _read_message(pubsub: PubSub) -> dict[str, Any]:
    """Return a message or a pong. The client's own health check never waits for its reply."""
    message: dict[str, Any] | None = await pubsub.get_message(timeout=READ_TIMEOUT_SECONDS)
    if message is None:
        await pubsub.ping()
        message = await pubsub.get_message(timeout=READ_TIMEOUT_SECONDS)
    if message is None:
        raise RedisError(f"Redis did not answer a ping in {READ_TIMEOUT_SECONDS} s")
    return message


class RedisSignalBus:
    def __init__(self, redis: Redis, key_prefix: str) -> None:
        self.outbox = RedisOutbox(redis)
        self._redis = redis
        self._channel = f"{key_prefix}:signals"
        self._process_id = uuid4().hex
        self._handlers: dict[str, list[SignalHandler]] = {}
        self._subscribed = asyncio.Event()

    @property
    def is_listening(self) -> bool:
        return self._subscribed.is_set()

    async def wait_until_listening(self) -> None:
        await self._subscribed.wait()

    def subscribe(self, topic: str, handler: SignalHandler) -> Callable[[], None]:
        self._handlers.setdefault(topic, []).append(handler)

        def unsubscribe() -> None:
            self._handlers[topic].remove(handler)
            if not self._handlers[topic]:
                del self._handlers[topic]

        return unsubscribe

    async def publish(self, topic: str, payload: str) -> None:
        await self._call_handlers(topic, payload)
        self.outbox.queue_message(self._channel, json.dumps([self._process_id, topic, payload]))
        # The tasks that the handlers woke run meanwhile, ahead of the publisher's remaining work.
        await self.outbox.wait_until_sent(MAX_PUBLISH_WAIT_SECONDS)

    async def receive_messages(self, channel: str) -> AsyncIterator[bytes]:
        """Yield the messages of `channel` forever, dispatching signals in the order received."""
        was_interrupted = False
        while True:
            try:
                async for message in self._read_subscription(channel, was_interrupted):
                    yield message
            except RedisError:
                if self.is_listening:
                    logger.warning("redis_subscription_lost")
                was_interrupted = True
                self._subscribed.clear()
                await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    async def _read_subscription(self, channel: str, was_interrupted: bool) -> AsyncIterator[bytes]:
        async with self._redis.pubsub() as pubsub:
            await pubsub.subscribe(channel, self._channel)
            while True:
                message = await _read_message(pubsub)
                is_signal_channel = message["channel"] == self._channel.encode()
                if message["type"] == "message" and not is_signal_channel:
                    yield message["data"]
                elif message["type"] == "message":
                    await self._dispatch_signal(message["data"])
                elif is_signal_channel:
                    # A repeated confirmation means that the client reconnected by itself.
                    has_missed_messages = was_interrupted or self.is_listening
                    self._subscribed.set()
                    if has_missed_messages:
                        await self._call_handlers(RESUBSCRIBED_TOPIC, "")

    async def _dispatch_signal(self, message: bytes) -> None:
        process_id, topic, payload = json.loads(message)
        if process_id != self._process_id:
            await self._call_handlers(topic, payload)

    async def _call_handlers(self, topic: str, payload: str) -> None:
        for handler in list(self._handlers.get(topic, [])):
            await handler(payload)
