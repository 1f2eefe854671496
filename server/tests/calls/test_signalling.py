from tests.support.calls import SIGNAL


async def test_a_device_cannot_signal_under_another_peer_id(
    ringing_call, kiosk_socket, resident_socket, resident, roommate
):
    request = ringing_call | {"signal": SIGNAL, "peerId": str(roommate.user_session.id)}

    await resident_socket.request_data("call:signal", request)

    event = await kiosk_socket.wait_for_event("call:signal")
    assert event == request | {"peerId": str(resident.user_session.id)}


async def test_a_kiosk_signal_reaches_only_the_named_device(
    ringing_call, kiosk_socket, resident_socket, roommate_socket, resident
):
    request = ringing_call | {"signal": SIGNAL, "peerId": str(resident.user_session.id)}

    await kiosk_socket.request_data("call:signal", request)

    await roommate_socket.flush_events()
    assert await resident_socket.wait_for_event("call:signal") == request
    assert roommate_socket.get_payloads("call:signal") == []


async def test_a_kiosk_cannot_signal_a_device_outside_the_unit(ringing_call, kiosk_socket, manager):
    request = ringing_call | {"signal": SIGNAL, "peerId": str(manager.user_session.id)}

    reply = await kiosk_socket.send_event("call:signal", request)

    assert reply["error"]["code"] == "not_found"


async def test_a_device_that_did_not_answer_can_no_longer_signal(connected_call, roommate_socket):
    reply = await roommate_socket.send_event("call:signal", connected_call | {"signal": SIGNAL})

    assert reply["error"]["code"] == "call_taken"


async def test_a_signal_after_the_deadline_is_refused(clock, ringing_call, resident_socket):
    clock.advance(seconds=61)

    reply = await resident_socket.send_event("call:signal", ringing_call | {"signal": SIGNAL})

    assert reply["error"]["code"] == "call_ended"


async def test_a_plaintext_description_is_refused(ringing_call, resident_socket):
    signal = SIGNAL | {"ciphertext": "v=0\r\na=fingerprint:sha-256"}

    reply = await resident_socket.send_event("call:signal", ringing_call | {"signal": signal})

    assert reply["error"]["code"] == "invalid_input"
