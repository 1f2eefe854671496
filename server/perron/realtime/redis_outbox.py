"""Ordered publication to Redis that does not make the publisher wait."""

import asyncio

import structlog
from redis.asyncio import Redis
from redis.exceptions import RedisError

logger = structlog.stdlib.get_logger(__name__)


class RedisOutbox:
    """Sends the messages queued since the last write in one round trip. An outage drops them."""

    def __init__(self, redis: Redis) -> None:
        self._redis = redis
        self._messages: list[tuple[str, str]] = []
        self._sender_task: asyncio.Task[None] | None = None

    def queue_message(self, channel: str, message: str) -> None:
        self._messages.append((channel, message))
        if self._sender_task is None or self._sender_task.done():
            self._sender_task = asyncio.create_task(self._send_messages())

    async def wait_until_sent(self) -> None:
        if self._sender_task is not None:
            await asyncio.shield(self._sender_task)

    async def _send_messages(self) -> None:
        while self._messages:
            batch, self._messages = self._messages, []
            pipeline = self._redis.pipeline(transaction=False)
            for channel, message in batch:
                pipeline.publish(channel, message)
            try:
                await pipeline.execute()
            except RedisError:
                logger.warning("redis_publish_failed", message_count=len(batch))
