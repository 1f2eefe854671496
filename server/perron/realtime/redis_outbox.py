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
        self._latest_write: asyncio.Task[None] | None = None

    def queue_message(self, channel: str, message: str) -> None:
        if not self._messages:
            self._latest_write = asyncio.create_task(self._write_batch(self._latest_write))
        self._messages.append((channel, message))

    async def wait_until_sent(self, timeout_seconds: float | None = None) -> None:
        """Wait for the messages queued so far, and not for later ones."""
        if self._latest_write is not None:
            await asyncio.wait([self._latest_write], timeout=timeout_seconds)

    async def _write_batch(self, previous_write: asyncio.Task[None] | None) -> None:
        if previous_write is not None and not previous_write.done():
            await asyncio.wait([previous_write])
        batch, self._messages = self._messages, []
        pipeline = self._redis.pipeline(transaction=False)
        for channel, message in batch:
            pipeline.publish(channel, message)
        try:
            await pipeline.execute()
        except RedisError:
            logger.warning("redis_publish_failed", message_count=len(batch))
