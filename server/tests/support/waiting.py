import asyncio
import inspect

WAIT_TIMEOUT_SECONDS = 20


async def wait_until(get_value, timeout_seconds=WAIT_TIMEOUT_SECONDS, poll_interval_seconds=0.01):
    """Poll the sync or async `get_value` and return its first truthy result."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            value = get_value()
            if inspect.isawaitable(value):
                value = await value
            if value:
                return value
            await asyncio.sleep(poll_interval_seconds)
