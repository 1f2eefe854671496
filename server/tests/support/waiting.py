import asyncio
import inspect

WAIT_TIMEOUT_SECONDS = 20
POLL_INTERVAL_SECONDS = 0.01


async def wait_until(get_value, timeout_seconds=WAIT_TIMEOUT_SECONDS):
    """Poll the sync or async `get_value` and return its first truthy result."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            value = get_value()
            if inspect.isawaitable(value):
                value = await value
            if value:
                return value
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
