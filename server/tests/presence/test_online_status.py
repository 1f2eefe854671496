from unittest.mock import AsyncMock

import pytest
import sqlalchemy.exc

from perron.models.kiosk import KioskStatus
from perron.presence import sweep
from perron.presence.socket_handlers import handle_controller_disconnect
from perron.presence.sweep import mark_silent_devices_offline
from perron.realtime.socket_router import PeerKind, SocketPeer
from perron.settings import Settings
from tests.support.controllers import connect_fake_controller, start_fake_controller
from tests.support.waiting import wait_until


@pytest.fixture
def connect_controller(factory, connect_socket, entry_point):
    return lambda: connect_fake_controller(factory, connect_socket, entry_point)


def test_default_settings_detect_silence_within_20_seconds():
    timeout_seconds = Settings.model_fields["presence_timeout_seconds"].default
    interval_seconds = Settings.model_fields["presence_sweep_interval_seconds"].default

    assert timeout_seconds + interval_seconds < 20


async def test_members_are_notified_that_a_controller_is_online(
    connect_controller, connect_socket, resident
):
    phone = await connect_socket(resident)

    await connect_controller()

    assert (await phone.wait_for_event("entry:update"))["status"]["online"] is True


async def test_members_are_notified_that_a_controller_disconnected(
    connect_controller, connect_socket, resident
):
    controller = await connect_controller()
    phone = await connect_socket(resident)

    await controller.socket.disconnect()

    status = (await phone.wait_for_event("entry:update"))["status"]
    assert (status["online"], status["doorPosition"]) == (False, "unknown")


async def test_only_managers_are_notified_of_each_door_movement(
    connect_controller, connect_socket, resident, manager
):
    controller = await connect_controller()
    resident_phone, manager_phone = await connect_socket(resident), await connect_socket(manager)

    await controller.send_heartbeat("open")

    assert (await manager_phone.wait_for_event("entry:update"))["status"]["doorPosition"] == "open"
    await resident_phone.flush_events()
    assert resident_phone.events == []


async def test_closing_of_a_superseded_socket_leaves_the_controller_online(
    connect_controller, connect_socket, context, factory, entry_point
):
    first = await connect_controller()
    await start_fake_controller(first.login, await connect_socket(first.login))
    controller_id, socket_id = first.login.entry_point.controller_id, first.socket.client.get_sid()

    await handle_controller_disconnect(
        context, SocketPeer(PeerKind.CONTROLLER, controller_id, socket_id)
    )

    assert (await factory.reload_row(entry_point)).online


@pytest.mark.parametrize(("silent_seconds", "expected"), [(0, True), (15, False)])
async def test_sweep_marks_only_a_silent_controller_offline(
    connect_controller, context, clock, factory, entry_point, silent_seconds, expected
):
    await connect_controller()
    clock.advance(seconds=silent_seconds)

    await mark_silent_devices_offline(context)

    assert (await factory.reload_row(entry_point)).online is expected


@pytest.mark.settings(presence_sweep_interval_seconds=0.05)
async def test_members_are_notified_of_a_silent_controller_while_no_worker_runs(
    connect_controller, connect_socket, resident, clock
):
    await connect_controller()
    phone = await connect_socket(resident)

    clock.advance(seconds=15)

    assert (await phone.wait_for_event("entry:update"))["status"]["online"] is False


@pytest.mark.settings(presence_sweep_interval_seconds=0.05)
async def test_sweep_continues_after_a_database_error(server, monkeypatch):
    failing_sweep = AsyncMock(side_effect=sqlalchemy.exc.TimeoutError)

    monkeypatch.setattr(sweep, "mark_silent_devices_offline", failing_sweep)

    await wait_until(lambda: failing_sweep.await_count >= 2)


async def test_sweep_marks_a_silent_kiosk_offline(
    kiosk, context, clock, factory, connect_socket, manager
):
    phone = await connect_socket(manager)
    clock.advance(seconds=15)

    await mark_silent_devices_offline(context)

    await phone.wait_for_event("kiosk:update")
    assert (await factory.reload_row(kiosk.kiosk)).status == "offline"


async def test_heartbeat_brings_a_kiosk_back_online(kiosk, context, clock, factory, connect_socket):
    await factory.update_row(kiosk.kiosk, status=KioskStatus.OFFLINE)
    clock.advance(minutes=1)
    tablet = await connect_socket(kiosk)

    await tablet.request_data("kiosk:heartbeat")
    await mark_silent_devices_offline(context)

    assert (await factory.reload_row(kiosk.kiosk)).status == "active"


@pytest.mark.parametrize(("kind", "expected"), [("garage", 1), ("door", 4), ("mailroom", 4)])
async def test_passage_limit_follows_the_entry_point_kind(
    connect_controller, factory, entry_point, kind, expected
):
    controller = await connect_controller()
    await factory.update_row(entry_point, kind=kind)

    assert (await controller.send_heartbeat())["passageLimit"] == expected
