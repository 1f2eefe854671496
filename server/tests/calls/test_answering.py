import asyncio

import pytest

from perron.models.call import CallState
from tests.support.calls import SIGNAL, load_call_row


async def test_two_simultaneous_answers_give_one_winner(
    factory, connect_socket, second_server, ringing_call, resident_socket, resident, roommate
):
    roommate_socket = await connect_socket(roommate, second_server)

    replies = await asyncio.gather(
        resident_socket.send_event("call:answer", ringing_call),
        roommate_socket.send_event("call:answer", ringing_call),
    )

    winner = resident if replies[0]["ok"] else roommate
    assert [reply["error"]["code"] for reply in replies if not reply["ok"]] == ["call_taken"]
    assert (await load_call_row(factory, ringing_call)).answered_by == winner.user.id


async def test_an_answer_stops_the_other_phones(connected_call, roommate_socket):
    assert await roommate_socket.wait_for_event("call:taken") == connected_call


async def test_the_kiosk_learns_which_device_answered(connected_call, kiosk_socket, resident):
    event = await kiosk_socket.wait_for_event("call:answered")

    assert event["call"]["answeringPeerId"] == str(resident.user_session.id)
    assert event["call"]["residentName"] == "Maya Chen"


async def test_an_answer_is_not_announced_after_the_call_has_ended(
    context, ringing_call, resident_socket, roommate_socket, monkeypatch
):
    delayed_operations = []
    monkeypatch.setattr(context.background_tasks, "start_task", delayed_operations.append)
    await resident_socket.request_data("call:answer", ringing_call)
    await resident_socket.request_data("call:end", ringing_call | {"reason": "hung_up"})

    await asyncio.gather(*delayed_operations)

    await roommate_socket.flush_events()
    assert roommate_socket.get_payloads("call:taken") == []


async def test_the_winner_can_repeat_its_answer(connected_call, resident_socket):
    reply = await resident_socket.send_event("call:answer", connected_call)

    assert reply["ok"]


async def test_a_second_device_of_the_winner_is_refused(
    factory, connect_socket, connected_call, resident
):
    second_device_socket = await connect_socket(await factory.sign_in_user(resident.user))

    reply = await second_device_socket.send_event("call:answer", connected_call)

    assert reply["error"]["code"] == "call_taken"


async def test_an_answer_at_61_seconds_is_refused(factory, clock, ringing_call, resident_socket):
    clock.advance(seconds=61)

    reply = await resident_socket.send_event("call:answer", ringing_call)

    assert reply["error"]["code"] == "call_ended"
    assert (await load_call_row(factory, ringing_call)).state == CallState.MISSED


@pytest.mark.parametrize(
    ("event_name", "fields"),
    [
        ("call:answer", {}),
        ("call:decline", {}),
        ("call:signal", {"signal": SIGNAL}),
        ("call:end", {"reason": "verification_failed"}),
    ],
)
async def test_a_member_of_another_building_cannot_join(
    factory, connect_socket, ringing_call, event_name, fields
):
    non_member = await factory.create_resident(await factory.create_building())
    non_member_socket = await connect_socket(non_member)

    reply = await non_member_socket.send_event(event_name, ringing_call | fields)

    assert reply["error"]["code"] == "not_found"
    assert (await load_call_row(factory, ringing_call)).state == CallState.RINGING


async def test_a_manager_cannot_answer_for_a_unit(connect_socket, ringing_call, manager):
    manager_socket = await connect_socket(manager)

    reply = await manager_socket.send_event("call:answer", ringing_call)

    assert reply["error"]["code"] == "not_found"


async def test_a_decline_stops_only_that_residents_devices(
    factory, ringing_call, resident_socket, roommate_socket
):
    await resident_socket.request_data("call:decline", ringing_call)

    await roommate_socket.flush_events()
    assert (await resident_socket.wait_for_event("call:ended"))["reason"] == "declined"
    assert roommate_socket.get_payloads("call:ended") == []
    assert (await load_call_row(factory, ringing_call)).state == CallState.RINGING


async def test_a_decline_tells_the_kiosk_which_previews_to_close(
    ringing_call, kiosk_socket, resident_socket, resident
):
    await resident_socket.request_data("call:decline", ringing_call)

    event = await kiosk_socket.wait_for_event("call:declined")
    assert event["peerIds"] == [str(resident.user_session.id)]


async def test_the_call_is_declined_when_every_resident_has_declined(
    factory, ringing_call, resident_socket, roommate_socket
):
    await asyncio.gather(
        resident_socket.request_data("call:decline", ringing_call),
        roommate_socket.request_data("call:decline", ringing_call),
    )

    assert (await load_call_row(factory, ringing_call)).state == CallState.DECLINED


async def test_a_late_decline_leaves_a_connected_call_alone(
    factory, connected_call, roommate_socket
):
    await roommate_socket.request_data("call:decline", connected_call)

    assert (await load_call_row(factory, connected_call)).state == CallState.CONNECTED
