import psycopg
from sqlmodel import func, select


async def get_backend_id(context):
    async with context.open_read_session() as session:
        return (await session.exec(select(func.pg_backend_pid()))).one()


async def test_connection_closed_by_the_server_is_replaced_without_an_error(context, database_url):
    backend_id = await get_backend_id(context)

    with psycopg.connect(database_url) as connection:
        connection.execute("SELECT pg_terminate_backend(%s, 10000)", [backend_id])

    assert await get_backend_id(context) != backend_id
