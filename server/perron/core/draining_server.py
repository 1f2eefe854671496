"""A Uvicorn server that finishes its requests before it closes its sockets."""

import asyncio
import socket
import time

import uvicorn

from perron.core.request_log import RequestLog

POLL_INTERVAL_SECONDS = 0.05


class DrainingServer(uvicorn.Server):
    """Uvicorn closes WebSockets first, which would lose the reply to an unlock in progress."""

    def __init__(self, config: uvicorn.Config, drain_timeout_seconds: float) -> None:
        super().__init__(config)
        self._drain_timeout_seconds = drain_timeout_seconds

    async def shutdown(self, sockets: list[socket.socket] | None = None) -> None:
        for listener in self.servers:
            listener.close()
        deadline = time.monotonic() + self._drain_timeout_seconds
        while time.monotonic() < deadline:
            if RequestLog.in_progress_count == 0:
                break
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
        await super().shutdown(sockets)
