"""The PostgreSQL connection pool."""

import select

from sqlalchemy import URL, AdaptedConnection, event, make_url
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

CONNECT_TIMEOUT_SECONDS = 5
KEEPALIVE_IDLE_SECONDS = 10
# Releases the locks of a process that froze or lost its network inside a transaction.
IDLE_TRANSACTION_TIMEOUT_SECONDS = 30


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def reject_closed_connection(connection: AdaptedConnection, *_pool_state: object) -> None:
    """Make the pool replace a dead connection, without the round trip of `pool_pre_ping`.

    An idle connection is readable only when the server closed it or a keepalive failed.
    """
    poller = select.poll()
    poller.register(connection.driver_connection.fileno(), select.POLLIN)
    if poller.poll(0):
        raise DisconnectionError("The pooled connection was closed")


class Database:
    def __init__(self, database_url: str, pool_size: int, lock_timeout_seconds: float) -> None:
        # Most checkouts are single statements, so pooled connections default to autocommit.
        self._autocommit_engine = create_async_engine(
            parse_database_url(database_url),
            isolation_level="AUTOCOMMIT",
            skip_autocommit_rollback=True,
            pool_size=pool_size,
            max_overflow=0,
            # Reusing the latest connection keeps its prepared statements in use.
            pool_use_lifo=True,
            pool_timeout=CONNECT_TIMEOUT_SECONDS,
            # Bound parameters hold personal data and would appear in logged exceptions.
            hide_parameters=True,
            connect_args={
                "connect_timeout": CONNECT_TIMEOUT_SECONDS,
                "tcp_user_timeout": CONNECT_TIMEOUT_SECONDS * 1000,
                "keepalives_idle": KEEPALIVE_IDLE_SECONDS,
                "options": (
                    f"-c timezone=UTC -c lock_timeout={lock_timeout_seconds}s "
                    f"-c idle_in_transaction_session_timeout={IDLE_TRANSACTION_TIMEOUT_SECONDS}s"
                ),
            },
        )
        event.listen(self._autocommit_engine.sync_engine, "checkout", reject_closed_connection)
        self.engine = self._autocommit_engine.execution_options(isolation_level="READ COMMITTED")

    def create_session(self, *, autocommit: bool) -> AsyncSession:
        engine = self._autocommit_engine if autocommit else self.engine
        return AsyncSession(engine, autoflush=not autocommit, expire_on_commit=False)
