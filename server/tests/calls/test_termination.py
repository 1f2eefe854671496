from perron.calls.tasks import sweep_overdue_calls
from perron.calls.termination import end_kiosk_calls, end_user_calls
from perron.models.call import CallEndReason, CallState
from tests.support.calls import load_call_row, start_call

HANG_UP = {"reason": "hung_up"}


async def test_the_job_marks_an_unanswered_call_as_missed(
    context, factory, gateways, clock, ringing_call, kiosk_socket, resident_socket
):
    clock.advance(seconds=60)

    await gateways.jobs.run_jobs(context, max_delay_seconds=60)

    assert (await load_call_row(factory, ringing_call)).state == CallState.MISSED
    assert (await kiosk_socket.wait_for_event("call:ended"))["reason"] == "no_answer"
    assert (await resident_socket.wait_for_event("call:ended"))["reason"] == "no_answer"


async def test_the_ring_job_leaves_an_answered_call_alone(
    context, factory, gateways, clock, connected_call
):
    clock.advance(seconds=60)

    await gateways.jobs.run_jobs(context, max_delay_seconds=60)

    assert (await load_call_row(factory, connected_call)).state == CallState.CONNECTED


async def test_the_job_ends_a_connected_call_after_five_minutes(
    context, factory, gateways, clock, connected_call
):
    clock.advance(seconds=300)

    await gateways.jobs.run_jobs(context, max_delay_seconds=300)

    assert (await load_call_row(factory, connected_call)).end_reason == "time_limit"


async def test_the_sweep_ends_a_connected_call_after_five_minutes(
    context, factory, clock, connected_call
):
    clock.advance(minutes=5)

    await sweep_overdue_calls(context)

    row = await load_call_row(factory, connected_call)
    assert (row.state, row.end_reason) == (CallState.ENDED, CallEndReason.TIME_LIMIT)


async def test_a_call_that_the_visitor_cancels_is_missed(factory, ringing_call, kiosk_socket):
    await kiosk_socket.request_data("call:end", ringing_call | HANG_UP)

    assert (await load_call_row(factory, ringing_call)).state == CallState.MISSED


async def test_ending_a_call_twice_announces_it_once(connected_call, kiosk_socket, resident_socket):
    await resident_socket.request_data("call:end", connected_call | HANG_UP)
    await kiosk_socket.request_data("call:end", connected_call | HANG_UP)

    assert kiosk_socket.get_payloads("call:ended") == [connected_call | HANG_UP]


async def test_a_device_that_did_not_answer_cannot_hang_up(connected_call, roommate_socket):
    reply = await roommate_socket.send_event("call:end", connected_call | HANG_UP)

    assert reply["error"]["code"] == "forbidden"


async def test_a_ringing_device_that_detects_tampering_ends_the_call(
    ringing_call, kiosk_socket, resident_socket
):
    await resident_socket.request_data("call:end", ringing_call | {"reason": "verification_failed"})

    assert (await kiosk_socket.wait_for_event("call:ended"))["reason"] == "verification_failed"


async def test_ending_a_users_calls_ends_the_one_they_answered(
    context, factory, building, connected_call, resident
):
    async with context.begin() as transaction:
        await end_user_calls(transaction, resident.user.id, building.id)

    assert (await load_call_row(factory, connected_call)).state == CallState.ENDED


async def test_ending_a_users_calls_keeps_their_roommate_ringing(
    context, factory, building, ringing_call, resident
):
    async with context.begin() as transaction:
        await end_user_calls(transaction, resident.user.id, building.id)

    assert (await load_call_row(factory, ringing_call)).state == CallState.RINGING


async def test_ending_a_users_calls_ends_one_that_rings_nobody_else(
    context, factory, building, kiosk_socket, resident
):
    call = await start_call(kiosk_socket, resident.unit)

    async with context.begin() as transaction:
        await end_user_calls(transaction, resident.user.id, building.id)

    assert (await load_call_row(factory, call)).state == CallState.MISSED


async def test_ending_a_kiosks_calls_stops_the_ring(context, ringing_call, resident_socket, kiosk):
    async with context.begin() as transaction:
        await end_kiosk_calls(transaction, kiosk.kiosk.id)

    assert (await resident_socket.wait_for_event("call:ended"))["reason"] == "access_revoked"
