import asyncio

import pytest

from perron.models.entry_point import EntryPoint
from perron.models.unlock_event import UnlockEvent
from tests.support.unlocks import build_unlock_payload, list_outcomes
from tests.support.waiting import wait_until


@pytest.fixture
async def send_unlock(connect_socket, resident, clock, entry_point):
    phone = await connect_socket(resident)
    return lambda payload=None: asyncio.create_task(
        phone.request_data("unlock", payload or build_unlock_payload(clock, entry_point))
    )


async def test_unlock_pulses_the_relay_once(door, send_unlock, clock):
    reply = await send_unlock()

    clock.advance(seconds=5)

    await wait_until(lambda: not door.wiring.is_relay_on)
    assert (reply["result"], door.wiring.pulse_count) == ("success", 1)


async def test_unlock_stalled_15_seconds_on_the_phone_link_opens_nothing(
    door, send_unlock, clock, entry_point, factory
):
    payload = build_unlock_payload(clock, entry_point)
    clock.advance(seconds=15)

    await send_unlock(payload)

    assert await list_outcomes(factory) == [("failed", "request_expired")]
    assert door.wiring.pulse_count == 0


async def test_unlock_stalled_15_seconds_on_the_controller_link_opens_nothing(
    door, send_unlock, clock, factory
):
    door.link.command_stall.set_active(True)
    reply = send_unlock()
    await wait_until(lambda: factory.list_rows(UnlockEvent))
    clock.advance(seconds=15)
    await reply

    door.link.command_stall.set_active(False)

    await wait_until(
        lambda: factory.list_rows(UnlockEvent, UnlockEvent.reason == "request_expired")
    )
    assert door.wiring.pulse_count == 0


async def test_unlock_sent_to_an_offline_controller_opens_nothing_on_reconnection(
    door, send_unlock, factory
):
    await door.drop_connection()
    await wait_until(lambda: factory.list_rows(EntryPoint, ~EntryPoint.online))
    await send_unlock()

    await door.restore_connection()

    assert await list_outcomes(factory) == [("failed", "controller_offline")]
    assert door.wiring.pulse_count == 0


async def test_acknowledgement_at_9_seconds_corrects_the_log_row(door, send_unlock, clock, factory):
    door.link.acknowledgement_stall.set_active(True)
    reply = send_unlock()
    await wait_until(lambda: door.wiring.pulse_count)
    clock.advance(seconds=9)
    assert (await reply)["result"] == "failed"

    door.link.acknowledgement_stall.set_active(False)

    await wait_until(lambda: door.count_journal_entries() == 0)
    assert await list_outcomes(factory) == [("success", None)]


async def test_opening_interrupted_by_a_restart_is_still_logged(door, send_unlock, factory):
    door.link.acknowledgement_stall.set_active(True)
    reply = send_unlock()
    await wait_until(lambda: door.wiring.pulse_count)

    await door.restart()
    door.link.acknowledgement_stall.set_active(False)

    await reply
    await wait_until(lambda: door.count_journal_entries() == 0)
    assert await list_outcomes(factory) == [("success", None)]
    assert (door.wiring.pulse_count, door.wiring.is_relay_on) == (1, False)
