"""Single-row statements for the unlock and call paths.

They are built once, because building a statement takes longer than running it.
"""

from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Insert, bindparam, true
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import SQLModel, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

RowT = TypeVar("RowT", bound=SQLModel)


@cache
def _build_select(model: type[SQLModel], for_update: bool) -> SelectOfScalar[Any]:
    statement = select(model).filter_by(id=bindparam("row_id"))
    return statement.with_for_update() if for_update else statement


@cache
def _build_insert(model: type[SQLModel]) -> Insert:
    return insert(model).on_conflict_do_nothing().returning(true())


async def find_row(
    session: AsyncSession, model: type[RowT], row_id: UUID, *, for_update: bool = False
) -> RowT | None:
    result = await session.exec(_build_select(model, for_update), params={"row_id": row_id})
    return result.one_or_none()


async def get_row(session: AsyncSession, model: type[RowT], row_id: UUID) -> RowT:
    """Return a row that a foreign key guarantees."""
    statement: SelectOfScalar[RowT] = _build_select(model, for_update=False)
    return (await session.exec(statement, params={"row_id": row_id})).one()


async def insert_new_row(session: AsyncSession, row: SQLModel) -> bool:
    """Insert `row` without adding it to `session`. Return False if a unique index refuses it."""
    connection = await session.connection()
    result = await connection.execute(_build_insert(type(row)), row.model_dump())
    return result.first() is not None
