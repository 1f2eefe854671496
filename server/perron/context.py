"""The dependencies that services receive, and the transaction in which they work."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from functools import partial

from sqlmodel.ext.asyncio.session import AsyncSession

from perron.core.background_tasks import BackgroundTasks
from perron.core.clock import Clock
from perron.core.database import Database
from perron.core.messaging import EventPublisher, Job, ServerEvent, SignalBus
from perron.core.rate_limits import RateLimiter
from perron.gateways import Gateways
from perron.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    gateways: Gateways
    database: Database
    events: EventPublisher
    signals: SignalBus
    rate_limiter: RateLimiter
    background_tasks: BackgroundTasks

    @property
    def clock(self) -> Clock:
        return self.gateways.clock

    @asynccontextmanager
    async def begin(self, *, autocommit: bool = False) -> AsyncIterator["Transaction"]:
        """Commit on exit, then publish. An exception rolls back and publishes nothing.

        `autocommit` saves two round trips and cannot roll back. It is only for a single write
        that needs no row lock.
        """
        async with self.database.create_session(autocommit=autocommit) as session:
            transaction = Transaction(self, session)
            yield transaction
            await session.commit()
        await transaction.publish_pending_messages()

    def open_read_session(self) -> AsyncSession:
        """Return a session for queries only, without the BEGIN and ROLLBACK round trips."""
        return self.database.create_session(autocommit=True)


class Transaction:
    """A database session whose events and jobs are held until it commits.

    A client or job that ran before the commit would read the previous state.
    """

    def __init__(self, context: AppContext, session: AsyncSession) -> None:
        self.context = context
        self.session = session
        self._socket_operations: list[Callable[[], Awaitable[None]]] = []
        self._jobs: list[tuple[Job, float]] = []

    def emit(self, event: ServerEvent, *rooms: str) -> None:
        self._socket_operations.append(partial(self.context.events.emit, event, rooms))

    def close_sockets(self, room: str) -> None:
        self._socket_operations.append(partial(self.context.events.close_sockets, room))

    def enqueue(self, job: Job, delay_seconds: float = 0) -> None:
        self._jobs.append((job, delay_seconds))

    async def publish_pending_messages(self) -> None:
        for run_operation in self._socket_operations:
            await run_operation()
        for job, delay_seconds in self._jobs:
            self.context.gateways.jobs.enqueue(job, delay_seconds)
