"""Work that follows a request, and that the reply does not wait for."""

import asyncio
from collections.abc import Awaitable

from perron.core.error_mapping import to_perron_error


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
        to_perron_error(error)
