"""The PostgreSQL connection pool."""

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

CONNECT_TIMEOUT_SECONDS = 5


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


class Database:
    def __init__(self, database_url: str, pool_size: int) -> None:
        self.engine = create_async_engine(
            parse_database_url(database_url),
            pool_size=pool_size,
            max_overflow=0,
            pool_timeout=CONNECT_TIMEOUT_SECONDS,
            pool_pre_ping=True,
            # Bound parameters hold personal data and would appear in logged exceptions.
            hide_parameters=True,
            connect_args={
                "connect_timeout": CONNECT_TIMEOUT_SECONDS,
                "tcp_user_timeout": CONNECT_TIMEOUT_SECONDS * 1000,
                "options": "-c timezone=UTC",
            },
        )
        self._autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")

    def create_session(self) -> AsyncSession:
        return AsyncSession(self.engine, expire_on_commit=False)

    def create_read_session(self) -> AsyncSession:
        """Return a session for queries only, without the BEGIN and ROLLBACK round trips."""
        return AsyncSession(self._autocommit_engine, autoflush=False)
