import pytest

from tests.support.controllers import connect_fake_controller
from tests.support.unlocks import build_unlock_payload, list_outcomes, list_settled_events


@pytest.fixture
async def controller(factory, connect_socket, entry_point):
    return await connect_fake_controller(factory, connect_socket, entry_point)


@pytest.fixture
def send_unlock(clock, entry_point, controller):
    return lambda socket, call: socket.send_event(
        "call:unlock", call | build_unlock_payload(clock, entry_point)
    )


async def test_an_unlock_in_a_call_is_logged_with_its_method(
    factory, connected_call, resident_socket, send_unlock
):
    await send_unlock(resident_socket, connected_call)

    [event] = await list_settled_events(factory)
    assert (event.method, event.result) == ("call", "success")


async def test_the_kiosk_is_told_that_the_door_is_open(
    connected_call, kiosk_socket, resident_socket, send_unlock
):
    await send_unlock(resident_socket, connected_call)

    assert (await kiosk_socket.wait_for_event("call:unlocked"))["openDurationMs"] == 5000


@pytest.mark.settings(unlock_timeout_seconds=0.2)
async def test_the_kiosk_is_not_told_of_a_door_that_did_not_respond(
    connected_call, controller, kiosk_socket, resident_socket, send_unlock
):
    controller.is_silent = True

    await send_unlock(resident_socket, connected_call)

    await kiosk_socket.flush_events()
    assert kiosk_socket.get_payloads("call:unlocked") == []


async def test_an_unlock_before_the_answer_is_denied(
    factory, ringing_call, resident_socket, send_unlock
):
    await send_unlock(resident_socket, ringing_call)

    assert await list_outcomes(factory) == [("denied", "call_not_connected")]


async def test_an_unlock_by_a_device_that_did_not_answer_is_denied(
    factory, connected_call, roommate_socket, send_unlock
):
    await send_unlock(roommate_socket, connected_call)

    assert await list_outcomes(factory) == [("denied", "call_not_connected")]


async def test_an_unlock_after_the_time_limit_is_denied(
    factory, clock, connected_call, resident_socket, send_unlock
):
    clock.advance(minutes=5)

    await send_unlock(resident_socket, connected_call)

    assert await list_outcomes(factory) == [("denied", "call_not_connected")]


async def test_a_member_of_another_building_cannot_unlock(
    factory, connect_socket, connected_call, controller, send_unlock
):
    non_member = await factory.create_resident(await factory.create_building())

    reply = await send_unlock(await connect_socket(non_member), connected_call)

    assert reply["error"]["code"] == "not_found"
    assert controller.commands == []
