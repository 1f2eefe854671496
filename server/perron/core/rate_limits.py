"""Request rate limits, counted in Redis so that all API processes share them."""

import time
from typing import Annotated

import limits
from limits.aio.storage import RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter
from pydantic import AfterValidator
from redis.asyncio import Redis

from perron.core.errors import RateLimitedError


def validate_rate_limit(rate_limit: str) -> str:
    limits.parse(rate_limit)
    return rate_limit


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]
"""A rate such as `5 per 15 minutes`."""


class RateLimiter:
    def __init__(self, redis: Redis, key_prefix: str) -> None:
        storage = RedisStorage(
            "async+redis://",
            implementation="redispy",
            key_prefix=f"{key_prefix}:rate-limits",
            connection_pool=redis.connection_pool,  # type: ignore[arg-type]  # Documented option that the annotation omits.
        )
        self._strategy = MovingWindowRateLimiter(storage)

    async def count_request(self, rate_limit: RateLimit, scope: str, key: object) -> None:
        """Count one request by `key` in `scope`; raise `RateLimitedError` past `rate_limit`."""
        item = limits.parse(rate_limit)
        if await self._strategy.hit(item, scope, str(key)):
            return
        window = await self._strategy.get_window_stats(item, scope, str(key))
        raise RateLimitedError(
            f"Rate limit of {rate_limit} exceeded for {scope}", window.reset_time - time.time()
        )
