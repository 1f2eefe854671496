import asyncio

import pytest

from perron.models.alert import Alert
from perron.models.unlock_event import UnlockEvent
from perron_controller.connection import ConnectionLostError
from perron_controller.synchronizer import Synchronizer
from tests.support.unlocks import list_outcomes
from tests.support.waiting import wait_until


@pytest.fixture
async def code(door, codes):
    """A one-use code that the controller has cached."""
    issued_code = await codes.create_code(maxUses=1)
    await wait_until(door.list_remaining_uses)
    return issued_code


async def test_online_keypad_asks_the_server(door, code, factory):
    await door.wiring.type_code(code.digits)

    [event] = await wait_until(
        lambda: factory.list_rows(UnlockEvent, UnlockEvent.result == "success")
    )
    assert (event.method, event.was_offline, door.wiring.pulse_count) == ("code", False, 1)


async def test_entry_that_never_reaches_the_server_is_logged(door, code, factory, monkeypatch):
    send_request = door.link.send_request

    async def drop_code_entry(event_name, payload):
        if event_name == "controller:code-entry":
            raise ConnectionLostError(f"no reply to {event_name}")
        return await send_request(event_name, payload)

    monkeypatch.setattr(door.link, "send_request", drop_code_entry)

    await door.wiring.type_code(code.digits)

    assert await wait_until(lambda: list_outcomes(factory)) == [("failed", "controller_offline")]
    assert door.wiring.pulse_count == 0


async def test_code_spent_offline_is_refused_before_the_journal_replay(
    door, code, factory, monkeypatch
):
    await door.drop_connection()
    await door.wiring.type_code(code.digits)
    monkeypatch.setattr(Synchronizer, "run", lambda _self: asyncio.Event().wait())
    door.link.outage.set_active(False)
    await wait_until(lambda: door.is_online)

    await door.wiring.type_code(code.digits)

    await wait_until(lambda: factory.list_rows(UnlockEvent, UnlockEvent.reason == "code_used"))
    assert door.wiring.pulse_count == 1


async def test_one_use_code_works_once_offline_across_a_restart(door, code, factory):
    await door.drop_connection()

    await door.wiring.type_code(code.digits)
    await door.restart()
    await door.wiring.type_code(code.digits)

    await door.restore_connection()
    assert door.wiring.pulse_count == 1
    assert await list_outcomes(factory) == [("success", None), ("denied", "code_used")]


async def test_code_spent_offline_is_used_after_reconnection(door, code, codes):
    await door.drop_connection()
    await door.wiring.type_code(code.digits)

    await door.restore_connection()

    assert (await codes.get_code(code))["status"] == "used"


async def test_offline_opening_raises_an_arrival_at_its_original_time(
    door, code, factory, clock, resident
):
    await door.drop_connection()
    await door.wiring.type_code(code.digits)
    clock.advance(hours=1)

    await door.restore_connection()

    [alert] = await factory.list_rows(Alert)
    assert (alert.type, alert.audience_id) == ("arrival", resident.unit.id)
    assert alert.at < clock.get_time_after(-3000)


@pytest.mark.settings(keypad_short_lock_failures=1)
async def test_reconnection_does_not_lift_an_offline_lockout(door, code, factory):
    await door.drop_connection()
    await door.wiring.type_code(f"{(int(code.digits) + 1) % 1_000_000:06d}")
    await door.restore_connection()

    await door.wiring.type_code(code.digits)

    await wait_until(lambda: factory.list_rows(UnlockEvent, UnlockEvent.reason == "keypad_locked"))
    assert door.wiring.pulse_count == 0


async def test_no_code_works_offline_once_the_setting_is_off(
    door, code, factory, client, building, manager
):
    changes = {"offlineCodesEnabled": False}
    await client.patch(f"/buildings/{building.id}/settings", headers=manager.headers, json=changes)
    await wait_until(lambda: door.read_cache() is None)
    await door.drop_connection()

    await door.wiring.type_code(code.digits)

    await door.restore_connection()
    assert door.wiring.pulse_count == 0
    assert await list_outcomes(factory) == [("failed", "controller_offline")]
