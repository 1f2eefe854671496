from contextlib import suppress

import psycopg
import pytest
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


@pytest.mark.settings(database_lock_timeout_seconds=0.1)
async def test_request_fails_instead_of_waiting_for_a_held_lock(
    client, database_url, building, manager
):
    body = {"label": "101", "directoryName": "M. Chen"}

    async with await psycopg.AsyncConnection.connect(database_url) as connection:
        await connection.execute("SELECT FROM buildings FOR UPDATE")
        response = await client.post(
            f"/buildings/{building.id}/units", headers=manager.headers, json=body
        )

    assert response.status_code == 503
