from unittest.mock import AsyncMock

import pytest

from perron.models.access_code import AccessCode
from perron.models.device_token import DeviceToken
from tests.support.access_codes import CodesApi
from tests.support.calls import start_call
from tests.support.controllers import connect_fake_controller
from tests.support.unlocks import build_unlock_payload


async def test_removal_ends_sessions_with_a_reason(client, console, resident):
    await console.remove_resident(resident.membership.id)

    response = await client.get("/me", headers=resident.headers)

    assert response.status_code == 401
    assert response.json()["details"] == {"reason": "membership_removed"}


async def test_removal_closes_sockets_on_another_process(
    console, connect_socket, second_server, resident
):
    socket = await connect_socket(resident, second_server)

    await console.remove_resident(resident.membership.id)

    await socket.wait_for_disconnect()


async def test_a_socket_that_stays_open_cannot_unlock(
    console, context, factory, connect_socket, clock, entry_point, resident, monkeypatch
):
    controller = await connect_fake_controller(factory, connect_socket, entry_point)
    socket = await connect_socket(resident)
    monkeypatch.setattr(context.events, "close_sockets", AsyncMock())
    await console.remove_resident(resident.membership.id)

    reply = await socket.send_event("unlock", build_unlock_payload(clock, entry_point))

    await controller.socket.flush_events()
    assert (reply["ok"], controller.commands) == (False, [])


async def test_removal_revokes_codes(client, console, factory, clock, entry_point, resident):
    await CodesApi(client, resident, entry_point).create_code()

    await console.remove_resident(resident.membership.id)

    [code] = await factory.list_rows(AccessCode)
    assert code.get_status(clock.get_time()) == "revoked"


async def test_removal_ends_a_connected_call(console, connect_socket, kiosk, resident):
    kiosk_socket = await connect_socket(kiosk)
    resident_socket = await connect_socket(resident)
    call = await start_call(kiosk_socket, resident.unit)
    await resident_socket.request_data("call:answer", call)

    await console.remove_resident(resident.membership.id)

    assert (await kiosk_socket.wait_for_event("call:ended"))["callId"] == call["callId"]


async def test_removal_deletes_push_registrations(console, factory, resident):
    await factory.insert_row(
        DeviceToken(
            user_id=resident.user.id,
            session_id=resident.user_session.id,
            platform="ios",
            time_zone="UTC",
        )
    )

    await console.remove_resident(resident.membership.id)

    assert await factory.list_rows(DeviceToken) == []


async def test_removal_leaves_the_other_resident_of_the_unit(
    client, console, factory, building, resident
):
    other_resident = await factory.create_resident(building, resident.unit)

    await console.remove_resident(resident.membership.id)

    assert (await client.get("/me", headers=other_resident.headers)).json()["buildings"]


@pytest.fixture
async def second_building(factory, resident):
    """Another building in which `resident` also lives."""
    building = await factory.create_building()
    unit = await factory.create_unit(building)
    await factory.create_membership(resident.user, building, unit_id=unit.id)
    return building


async def test_removal_keeps_the_session_for_another_building(
    client, console, resident, second_building
):
    await console.remove_resident(resident.membership.id)

    profile = (await client.get("/me", headers=resident.headers)).json()
    assert [access["id"] for access in profile["buildings"]] == [str(second_building.id)]


async def test_removal_closes_the_sockets_of_a_session_that_is_kept(
    console, connect_socket, resident, second_building
):
    socket = await connect_socket(resident)

    await console.remove_resident(resident.membership.id)

    await socket.wait_for_disconnect()
