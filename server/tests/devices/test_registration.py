import asyncio
from dataclasses import replace

import pytest

from perron.models.device_token import DeviceToken
from perron.models.user_session import DevicePlatform
from tests.support.devices import IPHONE_TOKENS, register_device, update_preferences

NIGHT = {"start": "22:00", "end": "07:00"}


async def test_a_resident_starts_with_anomalies_off(client, resident):
    response = await register_device(client, resident)

    assert response.json()["preferences"] == {
        "calls": True,
        "arrivals": True,
        "anomalies": False,
        "doNotDisturb": None,
    }


async def test_a_manager_starts_with_anomalies_on(client, manager):
    response = await register_device(client, manager)

    assert response.json()["preferences"]["anomalies"] is True


async def test_registering_again_keeps_the_preferences(client, iphone):
    await update_preferences(client, iphone, arrivals=False)

    response = await register_device(client, iphone, IPHONE_TOKENS)

    assert response.json()["preferences"]["arrivals"] is False


async def test_registering_without_tokens_keeps_the_stored_tokens(client, iphone):
    response = await register_device(client, iphone, tokens=None)

    assert response.json()["deliveryStatus"] == "ready"


async def test_concurrent_registrations_all_succeed(client, resident):
    responses = await asyncio.gather(*(register_device(client, resident) for _ in range(4)))

    assert [response.status_code for response in responses] == [200] * 4


@pytest.mark.usefixtures("iphone")
async def test_a_token_moves_to_the_next_user_of_the_phone(client, factory, manager):
    next_login = await factory.sign_in_user(manager.user, DevicePlatform.IOS)

    await register_device(client, next_login, IPHONE_TOKENS)

    devices = await factory.list_rows(DeviceToken, DeviceToken.voip_token == "voip-token")
    assert [device.user_id for device in devices] == [manager.user.id]


async def test_sign_out_deletes_the_device_token(client, factory, iphone):
    await client.post("/auth/sign-out", headers=iphone.headers)

    assert await factory.list_rows(DeviceToken) == []


async def test_changing_a_toggle_keeps_the_schedule(client, iphone):
    await update_preferences(client, iphone, doNotDisturb=NIGHT)

    response = await update_preferences(client, iphone, calls=False)

    assert response.json()["preferences"]["doNotDisturb"] == NIGHT


async def test_a_null_schedule_turns_do_not_disturb_off(client, iphone):
    await update_preferences(client, iphone, doNotDisturb=NIGHT)

    response = await update_preferences(client, iphone, doNotDisturb=None)

    assert response.json()["preferences"]["doNotDisturb"] is None


@pytest.mark.parametrize(
    "schedule",
    [{"start": "22:00", "end": "22:00"}, {"start": "24:00", "end": "07:00"}, {"start": "22:00"}],
)
async def test_an_invalid_schedule_is_refused(client, iphone, schedule):
    response = await update_preferences(client, iphone, doNotDisturb=schedule)

    assert response.status_code == 422


async def test_an_unknown_time_zone_is_refused(client, resident):
    response = await register_device(client, resident, time_zone="Canada/Nowhere")

    assert response.status_code == 422


async def test_an_iphone_without_tokens_is_reported(client, factory, resident):
    login = await factory.sign_in_user(resident.user, DevicePlatform.IOS)

    response = await register_device(client, login, tokens=None)

    assert response.json()["deliveryStatus"] == "no_token"


class TestWithoutRelay:
    @pytest.fixture
    def gateways(self, gateways):
        return replace(gateways, push=None)

    async def test_an_iphone_is_told_that_there_is_no_relay(self, client, iphone):
        response = await register_device(client, iphone, IPHONE_TOKENS)

        assert response.json()["deliveryStatus"] == "no_relay"

    async def test_an_android_phone_is_ready(self, client, resident):
        response = await register_device(client, resident)

        assert response.json()["deliveryStatus"] == "ready"
