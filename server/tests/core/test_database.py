from contextlib import suppress

import psycopg
from sqlmodel import func, select, update

from perron.core.errors import ConflictError
from perron.models.building import Building


async def get_backend_id(context):
    async with context.open_read_session() as session:
        return (await session.exec(select(func.pg_backend_pid()))).one()


async def test_connection_closed_by_the_server_is_replaced_without_an_error(context, database_url):
    backend_id = await get_backend_id(context)

    with psycopg.connect(database_url) as connection:
        connection.execute("SELECT pg_terminate_backend(%s, 10000)", [backend_id])

    assert await get_backend_id(context) != backend_id


async def test_transaction_rolls_back_on_a_connection_that_a_read_used(context, factory):
    building = await factory.create_building(name="Original")
    await get_backend_id(context)

    with suppress(ConflictError):
        async with context.begin() as transaction:
            await transaction.session.exec(update(Building).values(name="Changed"))
            raise ConflictError("The transaction must roll back")

    async with context.open_read_session() as session:
        assert (await session.get_one(Building, building.id)).name == "Original"


async def test_read_opens_no_transaction_on_a_connection_that_a_transaction_used(context):
    async with context.begin() as transaction:
        await transaction.session.exec(select(1))

    async with context.open_read_session() as session:
        first_id = (await session.exec(select(func.txid_current()))).one()
        second_id = (await session.exec(select(func.txid_current()))).one()

    assert first_id != second_id
