"""Early wake-up of a periodic loop."""

import asyncio
from contextlib import suppress


class Trigger:
    def __init__(self) -> None:
        self._event = asyncio.Event()

    def fire(self) -> None:
        self._event.set()

    async def wait(self, timeout_seconds: float) -> None:
        """Return once fired since the previous wait, or after `timeout_seconds`."""
        with suppress(TimeoutError):
            async with asyncio.timeout(timeout_seconds):
                await self._event.wait()
        self._event.clear()
