import asyncio
from contextlib import suppress

import psycopg
import pytest

from perron.models.kiosk import KioskStatus
from perron.realtime.events import MembershipUpdateEvent
from perron.realtime.rooms import get_user_room
from perron.runtime import open_context
from tests.support.factory import Login
from tests.support.socket_client import HandshakeRefusedError
from tests.support.waiting import wait_until


@pytest.mark.parametrize("token", ["", "garbage", "kiosk_unknown", "controller_unknown", 7, None])
async def test_handshake_with_an_invalid_token_is_refused(connect_socket, token):
    with pytest.raises(HandshakeRefusedError, match="unauthorized"):
        await connect_socket(Login(token))


async def test_handshake_of_an_unpaired_kiosk_is_refused(connect_socket, factory, kiosk):
    await factory.update_row(kiosk.kiosk, status=KioskStatus.UNPAIRED)

    with pytest.raises(HandshakeRefusedError, match="unauthorized"):
        await connect_socket(kiosk)


async def test_kiosk_connects_while_more_phones_wait_than_the_pool_holds(
    connect_socket, context, database_url, kiosk, resident, settings
):
    async with await psycopg.AsyncConnection.connect(database_url) as connection:
        await connection.execute("LOCK TABLE user_sessions")
        phones = asyncio.gather(
            *(connect_socket(resident) for _ in range(settings.database_pool_size * 2))
        )
        await wait_until(lambda: context.database.engine.pool.checkedout() > 1)

        kiosk_socket = await connect_socket(kiosk)

    assert all(socket.client.connected for socket in [kiosk_socket, *await phones])


@pytest.mark.settings(database_pool_size=2, handshake_queue_timeout_seconds=0.05)
async def test_phone_is_refused_after_the_queue_timeout(
    connect_socket, context, database_url, resident
):
    async with await psycopg.AsyncConnection.connect(database_url) as connection:
        await connection.execute("LOCK TABLE user_sessions")
        first_phone = asyncio.create_task(connect_socket(resident))
        await wait_until(context.database.engine.pool.checkedout)

        with pytest.raises(HandshakeRefusedError, match="service_unavailable"):
            await asyncio.wait_for(connect_socket(resident), 5)

    await first_phone


async def test_clock_sync_returns_the_server_time(connect_socket, kiosk, clock):
    socket = await connect_socket(kiosk)
    clock.advance(days=3)

    reply = await socket.request_data("clock:sync")

    assert reply["serverTimeMs"] / 1000 == pytest.approx(clock.get_time().timestamp(), abs=60)


@pytest.mark.parametrize("payload", ["text", 7, [1]])
async def test_malformed_payload_gets_an_error_reply(connect_socket, resident, payload):
    socket = await connect_socket(resident)

    reply = await socket.send_event("clock:sync", payload)

    assert (reply["ok"], reply["error"]["code"]) == (False, "invalid_input")


async def test_unknown_event_gets_an_error_reply(connect_socket, resident):
    socket = await connect_socket(resident)

    reply = await socket.send_event("no:such:event")

    assert reply["error"]["code"] == "not_found"


@pytest.mark.settings(max_socket_events_per_second=2)
async def test_events_past_the_rate_limit_are_refused(connect_socket, resident):
    socket = await connect_socket(resident)

    replies = await asyncio.gather(*(socket.send_event("clock:sync") for _ in range(20)))

    assert "rate_limited" in [reply["error"]["code"] for reply in replies if not reply["ok"]]


async def test_event_reaches_a_socket_on_another_instance(
    context, second_server, connect_socket, resident
):
    socket = await connect_socket(resident, second_server)

    await context.events.emit(MembershipUpdateEvent(), [get_user_room(resident.user.id)])

    assert await socket.wait_for_event("membership:update") == {}


async def test_event_for_no_rooms_reaches_nobody(context, connect_socket, resident):
    socket = await connect_socket(resident)

    await context.events.emit(MembershipUpdateEvent(), [])

    await socket.flush_events()
    assert socket.events == []


async def test_rolled_back_transaction_publishes_nothing(context, connect_socket, resident):
    socket = await connect_socket(resident)

    with suppress(RuntimeError):
        async with context.begin() as transaction:
            transaction.emit(MembershipUpdateEvent(), get_user_room(resident.user.id))
            raise RuntimeError

    await socket.flush_events()
    assert socket.events == []


async def test_event_emitted_just_before_a_script_exits_is_delivered(
    connect_socket, gateways, resident, settings
):
    socket = await connect_socket(resident)

    async def run_script():
        async with open_context(settings, gateways) as context:
            await context.events.emit(MembershipUpdateEvent(), [get_user_room(resident.user.id)])

    await asyncio.to_thread(asyncio.run, run_script())

    assert await socket.wait_for_event("membership:update") == {}
