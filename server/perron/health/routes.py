from http import HTTPStatus

from fastapi import APIRouter
from sqlmodel import select

from perron.auth.dependencies import Context
from perron.core.errors import ServiceUnavailableError

router = APIRouter(tags=["health"])


@router.get("/health", status_code=HTTPStatus.NO_CONTENT)
async def check_health() -> None:
    """Succeeds while the process serves requests."""


@router.get("/ready", status_code=HTTPStatus.NO_CONTENT)
async def check_readiness(context: Context) -> None:
    """Succeeds while the process reaches PostgreSQL and receives events through Redis."""
    # A Redis ping is not enough: a process can publish before it listens again.
    if not context.signals.is_listening:
        raise ServiceUnavailableError("The process is not subscribed to Redis")
    async with context.open_read_session() as session:
        await session.exec(select(1))
