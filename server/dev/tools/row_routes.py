"""Direct access to stored rows, for Playwright. Query parameters filter by column value."""

from datetime import datetime

from fastapi import APIRouter, Request
from sqlalchemy import ColumnElement, String, Table
from sqlmodel import UTCDateTime

from perron.auth.dependencies import Context
from perron.models import load_metadata

Row = dict[str, object]

TABLES = load_metadata().tables

router = APIRouter(prefix="/rows/{table_name}")


def build_conditions(table: Table, request: Request) -> list[ColumnElement[bool]]:
    return [table.c[name].cast(String) == value for name, value in request.query_params.items()]


def parse_timestamps(table: Table, row: Row) -> Row:
    return row | {
        name: datetime.fromisoformat(value)
        for name, value in row.items()
        if isinstance(value, str) and isinstance(table.c[name].type, UTCDateTime)
    }


@router.get("")
async def list_rows(context: Context, table_name: str, request: Request) -> list[Row]:
    table = TABLES[table_name]
    async with context.database.engine.connect() as connection:
        result = await connection.execute(table.select().where(*build_conditions(table, request)))
    return [dict(row) for row in result.mappings()]


@router.post("")
async def insert_rows(context: Context, table_name: str, rows: list[Row]) -> None:
    table = TABLES[table_name]
    async with context.database.engine.begin() as connection:
        for row in rows:
            await connection.execute(table.insert().values(parse_timestamps(table, row)))


@router.patch("")
async def update_rows(context: Context, table_name: str, request: Request, values: Row) -> None:
    table = TABLES[table_name]
    statement = (
        table.update()
        .where(*build_conditions(table, request))
        .values(parse_timestamps(table, values))
    )
    async with context.database.engine.begin() as connection:
        await connection.execute(statement)
