"""Work that no request waits for."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Coroutine
from contextlib import asynccontextmanager

from perron.core.error_mapping import log_error


class BackgroundTasks:
    """A task is lost with its process, so it may send notices but must store nothing."""

    def __init__(self) -> None:
        self._tasks: set[asyncio.Task[None]] = set()

    def start_task(self, operation: Awaitable[None]) -> None:
        task = asyncio.create_task(_run_and_log_error(operation))
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)

    async def wait_for_tasks(self) -> None:
        await asyncio.gather(*self._tasks)


async def _run_and_log_error(operation: Awaitable[None]) -> None:
    try:
        await operation
    except Exception as error:  # noqa: BLE001 - No caller remains to receive the error.
        log_error(error)


@asynccontextmanager
async def run_until_exit(coroutine: Coroutine[object, object, object]) -> AsyncIterator[None]:
    """Run the non-terminating `coroutine` as a task, and cancel it when the block exits."""
    task = asyncio.create_task(coroutine)
    try:
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])
