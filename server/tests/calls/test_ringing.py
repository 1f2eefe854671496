import base64
import hmac

import pytest

from perron.models.alert import Alert, AlertType
from perron.models.call import Call, CallState
from perron.models.membership import MembershipStatus
from tests.support.calls import build_start_request, load_call_row, start_call
from tests.support.controllers import connect_fake_controller

TURN_SECRET = "0123456789abcdef0123456789abcdef"


async def test_a_call_rings_every_resident_of_the_unit(
    ringing_call, resident_socket, roommate_socket
):
    for socket in (resident_socket, roommate_socket):
        event = await socket.wait_for_event("call:ring")

        assert event["call"]["callId"] == ringing_call["callId"]


async def test_a_call_does_not_ring_another_unit(
    factory, building, connect_socket, kiosk_socket, resident
):
    neighbour_socket = await connect_socket(await factory.create_resident(building))

    await start_call(kiosk_socket, resident.unit)

    await neighbour_socket.flush_events()
    assert neighbour_socket.get_payloads("call:ring") == []


async def test_a_resident_of_two_buildings_is_rung_by_both(
    factory, connect_socket, kiosk_socket, resident, resident_socket
):
    second_building = await factory.create_building(name="The Birch")
    second_unit = await factory.create_unit(second_building)
    await factory.create_membership(resident.user, second_building, unit_id=second_unit.id)
    second_kiosk = await factory.create_kiosk(await factory.create_entry_point(second_building))

    await start_call(kiosk_socket, resident.unit)
    await start_call(await connect_socket(second_kiosk), second_unit)

    await resident_socket.flush_events()
    rings = resident_socket.get_payloads("call:ring")
    assert [ring["call"]["buildingName"] for ring in rings] == ["The Alder", "The Birch"]


async def test_the_ring_carries_the_identity_key_stored_at_pairing(
    ringing_call, resident_socket, kiosk
):
    event = await resident_socket.wait_for_event("call:ring")

    assert event["call"]["kioskKey"]["identityKey"] == kiosk.kiosk.identity_public_key


async def test_a_hidden_unit_cannot_be_called(factory, kiosk_socket, resident):
    await factory.update_row(resident.unit, hidden_from_kiosk=True)

    reply = await kiosk_socket.send_event("call:start", build_start_request(resident.unit))

    assert reply["error"]["code"] == "not_found"


async def test_a_unit_without_an_active_resident_cannot_be_called(factory, kiosk_socket, resident):
    await factory.update_row(resident.membership, status=MembershipStatus.INVITED)

    reply = await kiosk_socket.send_event("call:start", build_start_request(resident.unit))

    assert reply["error"]["code"] == "not_found"


async def test_a_unit_of_another_building_cannot_be_called(factory, kiosk_socket):
    non_member = await factory.create_resident(await factory.create_building())

    reply = await kiosk_socket.send_event("call:start", build_start_request(non_member.unit))

    assert reply["error"]["code"] == "not_found"
    assert await factory.list_rows(Call) == []


async def test_a_call_id_cannot_be_reused(ringing_call, kiosk_socket, resident):
    reply = await kiosk_socket.send_event(
        "call:start", build_start_request(resident.unit) | ringing_call
    )

    assert reply["error"]["code"] == "conflict"


async def test_a_new_call_ends_the_one_that_the_kiosk_abandoned(
    factory, ringing_call, kiosk_socket, resident
):
    new_call = await start_call(kiosk_socket, resident.unit)

    assert (await load_call_row(factory, ringing_call)).state == CallState.MISSED
    assert (await load_call_row(factory, new_call)).state == CallState.RINGING


async def test_no_ice_server_is_offered_without_a_turn_setting(ringing_call, resident_socket):
    event = await resident_socket.wait_for_event("call:ring")

    assert event["call"]["mediaSettings"]["iceServers"] == []


@pytest.mark.settings(turn_urls=["turn:127.0.0.1:3478"], turn_secret=TURN_SECRET)
async def test_turn_credentials_are_signed_and_short_lived(ringing_call, resident_socket, clock):
    event = await resident_socket.wait_for_event("call:ring")

    [ice_server] = event["call"]["mediaSettings"]["iceServers"]
    expected_digest = hmac.digest(TURN_SECRET.encode(), ice_server["username"].encode(), "sha1")
    expiry_timestamp = int(ice_server["username"].split(":")[0])
    assert base64.b64decode(ice_server["credential"]) == expected_digest
    assert expiry_timestamp == pytest.approx(clock.get_time_after(900).timestamp(), abs=60)


async def test_a_call_raises_an_arrival_alert(factory, ringing_call):
    [alert] = await factory.list_rows(Alert)

    assert (alert.type, str(alert.call_id)) == (AlertType.ARRIVAL, ringing_call["callId"])


async def test_the_controller_is_told_that_a_caller_is_not_loitering(
    factory, connect_socket, entry_point, kiosk_socket, resident
):
    controller = await connect_fake_controller(factory, connect_socket, entry_point)

    await start_call(kiosk_socket, resident.unit)

    event = await controller.socket.wait_for_event("controller:visitor-activity")
    assert event["durationMs"] == 60_000
