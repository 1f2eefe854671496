"""Construction of the context that the API, the worker and the command line share."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from redis.asyncio import BlockingConnectionPool, Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from perron.context import AppContext
from perron.core.background_tasks import BackgroundTasks
from perron.core.database import Database
from perron.core.rate_limits import RateLimiter
from perron.gateways import Gateways
from perron.realtime.publisher import SocketEventPublisher
from perron.realtime.signal_bus import RedisSignalBus
from perron.settings import Settings

REDIS_TIMEOUT_SECONDS = 2
REDIS_HEALTH_CHECK_INTERVAL_SECONDS = 10


def create_redis_client(redis_url: str) -> Redis:
    pool = BlockingConnectionPool.from_url(
        redis_url,
        timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        health_check_interval=REDIS_HEALTH_CHECK_INTERVAL_SECONDS,
        # One immediate retry replaces a pooled connection that a Redis restart closed.
        retry=Retry(NoBackoff(), retries=1),
    )
    return Redis.from_pool(pool)


class Runtime:
    """Owns the connection pools behind a context. Connections open on first use."""

    def __init__(self, settings: Settings, gateways: Gateways) -> None:
        self._redis = create_redis_client(settings.redis_url)
        signals = RedisSignalBus(self._redis, settings.redis_key_prefix)
        self.publisher = SocketEventPublisher(signals, settings.redis_key_prefix)
        self.context = AppContext(
            settings=settings,
            gateways=gateways,
            database=Database(
                settings.database_url,
                settings.database_pool_size,
                settings.database_lock_timeout_seconds,
            ),
            events=self.publisher,
            signals=signals,
            rate_limiter=RateLimiter(self._redis, settings.redis_key_prefix),
            background_tasks=BackgroundTasks(),
        )

    async def close_connections(self) -> None:
        await self.context.background_tasks.wait_for_tasks()
        await self.context.database.engine.dispose()
        await self.publisher.signals.outbox.wait_until_sent()
        await self._redis.aclose()


@asynccontextmanager
async def open_context(settings: Settings, gateways: Gateways) -> AsyncIterator[AppContext]:
    """Yield a context for a script. It can emit events, but holds no sockets."""
    runtime = Runtime(settings, gateways)
    try:
        yield runtime.context
    finally:
        await runtime.close_connections()
