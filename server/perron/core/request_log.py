"""One log line and one latency sample for each HTTP request and socket event.

Only the operation's name is recorded. Paths, headers and payloads can hold codes, tokens,
PINs and signalling.
"""

import time
from http import HTTPStatus
from typing import ClassVar, Literal
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from perron.core.metrics import REQUEST_SECONDS

logger = structlog.stdlib.get_logger(__name__)

# Clients choose unknown names freely, so those must not become metric labels.
UNKNOWN_OPERATION = "unknown"


class RequestLog:
    in_progress_count: ClassVar[int] = 0
    """The number of requests that this process has started and not finished."""

    def __init__(self, transport: Literal["http", "socket"]) -> None:
        self.request_id = uuid4().hex
        self._transport = transport
        self._started_at = time.perf_counter()
        structlog.contextvars.bind_contextvars(request_id=self.request_id)
        RequestLog.in_progress_count += 1

    def record_outcome(self, operation: str, outcome: str) -> None:
        RequestLog.in_progress_count -= 1
        duration_seconds = time.perf_counter() - self._started_at
        REQUEST_SECONDS.labels(self._transport, operation, outcome).observe(duration_seconds)
        logger.info(
            "request",
            transport=self._transport,
            operation=operation,
            outcome=outcome,
            duration_ms=round(duration_seconds * 1000, 1),
        )


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        request_log = RequestLog("http")
        status = HTTPStatus.INTERNAL_SERVER_ERROR.value

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = int(message["status"])
                MutableHeaders(scope=message)["X-Request-ID"] = request_log.request_id
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            route = scope.get("route")
            request_log.record_outcome(route.name if route else UNKNOWN_OPERATION, str(status))
