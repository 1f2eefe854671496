from uuid import uuid4

import pytest

from perron.core.clock import to_epoch_ms
from perron.models.alert import Alert
from tests.support.access_codes import CodesApi, KeypadApi
from tests.support.calls import start_call
from tests.support.controllers import connect_fake_controller
from tests.support.unlocks import list_outcomes


@pytest.fixture
async def socket(factory, connect_socket, entry_point):
    return (await connect_fake_controller(factory, connect_socket, entry_point)).socket


def build_anomaly(**fields):
    return {"anomalyId": str(uuid4()), "kind": "loitering", "occurredAtMs": None} | fields


def build_opening(code):
    return {
        "requestId": str(uuid4()),
        "codeId": code.id,
        "refusalReason": None,
        "occurredAtMs": None,
    }


async def test_replayed_anomaly_raises_one_alert(socket, factory):
    report = build_anomaly()

    await socket.request_data("controller:anomaly", report)
    await socket.request_data("controller:anomaly", report)

    assert len(await factory.list_rows(Alert)) == 1


async def test_anomaly_is_never_dated_in_the_future(socket, factory, clock):
    report = build_anomaly(occurredAtMs=to_epoch_ms(clock.get_time_after(3600)))

    await socket.request_data("controller:anomaly", report)

    [alert] = await factory.list_rows(Alert)
    assert alert.at <= clock.get_time()


async def test_replayed_opening_spends_one_use(socket, codes, factory):
    code = await codes.create_code(maxUses=3)
    report = build_opening(code)

    await socket.request_data("controller:offline-entry", report)
    await socket.request_data("controller:offline-entry", report)

    assert (await codes.get_code(code))["uses"] == 1
    assert await list_outcomes(factory) == [("success", None)]


async def test_opening_with_a_code_spent_meanwhile_is_still_logged(socket, codes, factory):
    code = await codes.create_code(maxUses=1)

    await socket.request_data("controller:offline-entry", build_opening(code))
    await socket.request_data("controller:offline-entry", build_opening(code))

    assert await list_outcomes(factory) == [("success", None)] * 2


async def test_controller_cannot_spend_a_code_of_another_building(socket, factory, client):
    building = await factory.create_building()
    resident = await factory.create_resident(building)
    other_codes = CodesApi(client, resident, await factory.create_entry_point(building))
    code = await other_codes.create_code()

    await socket.request_data("controller:offline-entry", build_opening(code))

    assert (await other_codes.get_code(code))["uses"] == 0


async def test_controller_is_told_of_a_code_entered_at_the_kiosk(socket, client, kiosk, clock):
    await KeypadApi(client, kiosk, clock).enter_unknown_codes(1)

    assert await socket.wait_for_event("controller:visitor-activity") == {"durationMs": 0}


async def test_controller_is_told_of_a_call(socket, connect_socket, kiosk, resident):
    await start_call(await connect_socket(kiosk), resident.unit)

    activity = await socket.wait_for_event("controller:visitor-activity")

    assert activity["durationMs"] > 0
