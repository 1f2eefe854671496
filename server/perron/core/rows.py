"""Lookup by primary key for the unlock and call paths."""

from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import SQLModel, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

RowT = TypeVar("RowT", bound=SQLModel)


@cache
def _build_statement(model: type[SQLModel], for_update: bool) -> SelectOfScalar[Any]:
    statement = select(model).filter_by(id=bindparam("row_id"))
    return statement.with_for_update() if for_update else statement


async def find_row(
    session: AsyncSession, model: type[RowT], row_id: UUID, *, for_update: bool = False
) -> RowT | None:
    """Like `session.get`, which spends more time building its statement than running it."""
    result = await session.exec(_build_statement(model, for_update), params={"row_id": row_id})
    return result.one_or_none()
