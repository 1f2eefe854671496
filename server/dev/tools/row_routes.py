"""Direct access to stored rows, for Playwright. Query parameters filter by column value."""

from fastapi import APIRouter, Request
from sqlalchemy import ColumnElement, String, Table

from perron.auth.dependencies import Context
from perron.models import load_metadata

Row = dict[str, object]

TABLES = load_metadata().tables

router = APIRouter(prefix="/rows/{table_name}")


def build_conditions(table: Table, request: Request) -> list[ColumnElement[bool]]:
    return [table.c[name].cast(String) == value for name, value in request.query_params.items()]


@router.get("")
async def list_rows(context: Context, table_name: str, request: Request) -> list[Row]:
    table = TABLES[table_name]
    async with context.database.engine.connect() as connection:
        result = await connection.execute(table.select().where(*build_conditions(table, request)))
    return [dict(row) for row in result.mappings()]


@router.post("")
async def insert_rows(context: Context, table_name: str, rows: list[Row]) -> None:
    async with context.database.engine.begin() as connection:
        for row in rows:
            await connection.execute(TABLES[table_name].insert().values(row))


@router.patch("")
async def update_rows(context: Context, table_name: str, request: Request, values: Row) -> None:
    table = TABLES[table_name]
    statement = table.update().where(*build_conditions(table, request)).values(values)
    async with context.database.engine.begin() as connection:
        await connection.execute(statement)
