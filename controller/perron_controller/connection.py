"""The Socket.IO link to the server."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Iterator, Mapping
from contextlib import asynccontextmanager, contextmanager
from typing import NoReturn

import socketio
from pydantic import BaseModel, JsonValue

EventHandler = Callable[[JsonValue], Awaitable[None]]

CONNECT_TIMEOUT_SECONDS = 10
REQUEST_TIMEOUT_SECONDS = 10
CREDENTIAL_REFUSAL_CODE = "unauthorized"


class ConnectionLostError(Exception):
    """The server is unreachable, closed the connection, or did not reply in time."""


class CredentialRefusedError(ConnectionLostError):
    """The server does not recognize the configured credential."""


class RequestRefusedError(Exception):
    def __init__(self, event_name: str, code: str) -> None:
        super().__init__(f"the server refused {event_name} with {code}")
        self.code = code


class ReplyError(BaseModel):
    code: str


class Reply(BaseModel):
    data: JsonValue = None
    error: ReplyError | None = None


class ServerConnection:
    def __init__(self, server_url: str, credential: str) -> None:
        self._server_url = server_url
        self._credential = credential
        self._client: socketio.AsyncClient | None = None
        self._closed = asyncio.Event()

    @asynccontextmanager
    async def connect(self, handlers: Mapping[str, EventHandler]) -> AsyncIterator[None]:
        # The library's own reconnection stops after a server-side disconnect, so it is off.
        client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        closed = self._closed = asyncio.Event()
        client.on("disconnect", lambda _reason: closed.set())
        for event_name, handler in handlers.items():
            client.on(event_name, handler)
        try:
            with _propagate_cancellation():
                await self._perform_handshake(client)
            self._client = client
            yield
        finally:
            self._client = None
            with _propagate_cancellation():
                await client.disconnect()

    async def raise_on_close(self) -> NoReturn:
        await self._closed.wait()
        raise ConnectionLostError("the connection closed")

    async def send_request(self, event_name: str, payload: Mapping[str, JsonValue]) -> JsonValue:
        if self._client is None:
            raise ConnectionLostError(f"no connection for {event_name}")
        try:
            with _propagate_cancellation():
                raw_reply = await self._client.call(
                    event_name, payload, timeout=REQUEST_TIMEOUT_SECONDS
                )
        except socketio.exceptions.SocketIOError as error:
            raise ConnectionLostError(f"no reply to {event_name}") from error
        reply = Reply.model_validate(raw_reply)
        if reply.error:
            raise RequestRefusedError(event_name, reply.error.code)
        return reply.data

    async def _perform_handshake(self, client: socketio.AsyncClient) -> None:
        refusals: list[JsonValue] = []
        client.on("connect_error", refusals.append)
        try:
            async with asyncio.timeout(CONNECT_TIMEOUT_SECONDS):
                await client.connect(
                    self._server_url,
                    auth={"token": self._credential},
                    transports=["websocket"],
                    wait_timeout=CONNECT_TIMEOUT_SECONDS,
                )
        except (socketio.exceptions.ConnectionError, TimeoutError) as error:
            if any(_is_credential_refusal(refusal) for refusal in refusals):
                raise CredentialRefusedError("the server refused the credential") from error
            raise ConnectionLostError(f"cannot connect to {self._server_url}") from error


@contextmanager
def _propagate_cancellation() -> Iterator[None]:
    """Raise a cancellation that was dropped, which would block shutdown and reconnection.

    Python 3.11 drops one that coincides with a result in `asyncio.wait_for`, which python-socketio
    uses, or with an error in a `TaskGroup`.
    """
    yield
    task = asyncio.current_task()
    if task and task.cancelling():
        raise asyncio.CancelledError


def _is_credential_refusal(refusal: JsonValue) -> bool:
    return isinstance(refusal, dict) and refusal.get("message") == CREDENTIAL_REFUSAL_CODE
