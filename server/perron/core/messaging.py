"""Interfaces for messages to clients, to other API processes and to the worker."""

from collections.abc import Awaitable, Callable, Sequence
from typing import ClassVar, Protocol

from pydantic import BaseModel

from perron.core.schemas import WireModel

SignalHandler = Callable[[str], Awaitable[None]]


class ServerEvent(WireModel):
    """A socket event sent to clients. Every subclass is exported in the OpenAPI file."""

    event_name: ClassVar[str]


class Job(BaseModel):
    """The arguments of a background job. They pass through Redis: use ids, never secrets."""

    job_name: ClassVar[str]


class EventPublisher(Protocol):
    async def emit(self, event: ServerEvent, rooms: Sequence[str]) -> None:
        """Send `event` once to each socket that is in any of `rooms`, on any API process."""

    async def close_sockets(self, room: str) -> None:
        """Disconnect each socket in `room`, on any API process."""


class SignalBus(Protocol):
    """Best-effort messages between processes. The database remains the source of truth."""

    @property
    def is_listening(self) -> bool:
        """Whether this process currently receives messages from other processes."""

    async def publish(self, topic: str, payload: str) -> None:
        """Call the handlers of `topic` in this process, then in the other API processes."""

    def subscribe(self, topic: str, handler: SignalHandler) -> Callable[[], None]:
        """Register `handler` and return a function that removes it."""


class JobQueue(Protocol):
    def enqueue(self, job: Job, delay_seconds: float = 0) -> None:
        """Hand `job` to the worker without blocking. A job is lost if the broker is down."""
