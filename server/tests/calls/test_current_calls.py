from perron.models.call import CallState
from tests.support.calls import load_call_row, start_call


async def list_statuses(client, login):
    response = await client.get("/me/calls/current", headers=login.headers)
    return [call["status"] for call in response.json()]


async def test_a_ringing_call_is_listed_for_its_residents(client, ringing_call, resident):
    assert await list_statuses(client, resident) == ["ringing"]


async def test_a_call_is_not_listed_for_another_unit(client, factory, building, ringing_call):
    neighbour = await factory.create_resident(building)

    assert await list_statuses(client, neighbour) == []


async def test_an_answered_call_says_where_it_was_answered(
    client, connected_call, resident, roommate
):
    assert await list_statuses(client, resident) == ["answered_here"]
    assert await list_statuses(client, roommate) == ["answered_elsewhere"]


async def test_a_call_from_a_second_kiosk_rings_beside_a_connected_one(
    client, clock, factory, building, connect_socket, connected_call, resident
):
    garage_kiosk = await factory.create_kiosk(
        await factory.create_entry_point(building, name="Garage")
    )
    clock.advance(seconds=1)

    await start_call(await connect_socket(garage_kiosk), resident.unit)

    assert await list_statuses(client, resident) == ["answered_here", "ringing"]


async def test_a_declined_call_does_not_ring_again(client, ringing_call, resident_socket, resident):
    await resident_socket.request_data("call:decline", ringing_call)

    assert await list_statuses(client, resident) == []


async def test_a_read_after_the_deadline_ends_the_call_without_a_worker(
    client, factory, clock, ringing_call, resident
):
    clock.advance(seconds=61)

    assert await list_statuses(client, resident) == []
    assert (await load_call_row(factory, ringing_call)).state == CallState.MISSED


async def test_a_kiosk_that_missed_the_answer_can_read_it(client, connected_call, kiosk, resident):
    response = await client.get("/kiosk/calls/current", headers=kiosk.headers)

    assert response.json()["answeringPeerId"] == str(resident.user_session.id)


async def test_an_idle_kiosk_has_no_current_call(client, kiosk):
    response = await client.get("/kiosk/calls/current", headers=kiosk.headers)

    assert response.json() is None
