import pytest

from perron.devices.service import TEST_RING_DELAY_SECONDS
from perron.devices.tasks import RING_RETRY_POLICY
from perron.gateways.push import DeadTokenError, PushUnavailableError
from perron.models.call import CallState
from perron.models.device_token import DeviceToken
from tests.support.devices import push_ringing_call, update_preferences

pytestmark = pytest.mark.usefixtures("iphone")


async def request_test_ring(client, login):
    return await client.post("/me/device/test-ring", headers=login.headers)


async def test_a_call_is_pushed_to_the_voip_token(context, gateways, resident):
    call = await push_ringing_call(context, resident)

    await gateways.jobs.run_jobs(context)

    [(token, payload)] = gateways.push.sends
    assert (token, payload.data["callId"]) == ("voip-token", str(call.id))


async def test_starting_a_call_does_not_wait_for_the_relay(context, gateways, resident):
    await push_ringing_call(context, resident)

    assert gateways.push.sends == []


async def test_calls_switched_off_are_not_pushed(client, context, gateways, resident, iphone):
    await update_preferences(client, iphone, calls=False)

    await push_ringing_call(context, resident)

    assert gateways.jobs.pending == []


async def test_a_relay_failure_is_raised_for_a_retry(context, gateways, resident):
    gateways.push.error = PushUnavailableError()
    await push_ringing_call(context, resident)

    with pytest.raises(RING_RETRY_POLICY.error_types):
        await gateways.jobs.run_jobs(context)


@pytest.mark.parametrize("state", [CallState.CONNECTED, CallState.ENDED, CallState.DECLINED])
async def test_an_attempt_after_the_call_stopped_ringing_sends_nothing(
    context, factory, gateways, resident, state
):
    call = await push_ringing_call(context, resident)
    await factory.update_row(call, state=state)

    await gateways.jobs.run_jobs(context)

    assert gateways.push.sends == []


async def test_an_attempt_after_the_ring_deadline_sends_nothing(context, clock, gateways, resident):
    await push_ringing_call(context, resident)
    clock.advance(seconds=61)

    await gateways.jobs.run_jobs(context)

    assert gateways.push.sends == []


async def test_an_attempt_after_sign_out_sends_nothing(client, context, gateways, resident, iphone):
    await push_ringing_call(context, resident)
    await client.post("/auth/sign-out", headers=iphone.headers)

    await gateways.jobs.run_jobs(context)

    assert gateways.push.sends == []


async def test_only_the_dead_token_is_removed(context, factory, gateways, resident):
    gateways.push.error = DeadTokenError()
    await push_ringing_call(context, resident)

    await gateways.jobs.run_jobs(context)

    [device] = await factory.list_rows(DeviceToken)
    assert (device.token, device.voip_token) == ("notification-token", None)


async def test_a_test_ring_reaches_an_iphone_through_the_relay(client, context, gateways, iphone):
    await request_test_ring(client, iphone)

    await gateways.jobs.run_jobs(context, TEST_RING_DELAY_SECONDS)

    [(token, payload)] = gateways.push.sends
    assert (token, payload.data["type"]) == ("voip-token", "test_ring")


async def test_a_test_ring_reaches_only_the_android_phone_that_asked(
    client, context, gateways, resident, android_socket
):
    await request_test_ring(client, resident)

    await gateways.jobs.run_jobs(context, TEST_RING_DELAY_SECONDS)

    await android_socket.wait_for_event("call:test")
    assert gateways.push.sends == []


async def test_an_overdue_test_ring_is_dropped(client, context, clock, gateways, iphone):
    await request_test_ring(client, iphone)
    clock.advance(minutes=5)

    await gateways.jobs.run_jobs(context, TEST_RING_DELAY_SECONDS)

    assert gateways.push.sends == []


async def test_the_eleventh_test_ring_is_rate_limited(client, iphone):
    responses = [await request_test_ring(client, iphone) for _ in range(11)]

    assert [response.status_code for response in responses] == [202] * 10 + [429]
