import pytest

from perron.models.alert import Alert
from perron.presence.tasks import notify_managers_of_outages
from tests.support.controllers import connect_fake_controller


@pytest.fixture
def list_alerts_after(context, clock, factory):
    async def run_task(minutes):
        clock.advance(minutes=minutes)
        await notify_managers_of_outages(context)
        return [(alert.anomaly_kind, alert.audience) for alert in await factory.list_rows(Alert)]

    return run_task


@pytest.fixture
async def controller(factory, connect_socket, entry_point):
    return await connect_fake_controller(factory, connect_socket, entry_point)


async def test_short_outage_notifies_nobody(controller, kiosk, list_alerts_after):
    assert await list_alerts_after(minutes=4) == []


async def test_controller_offline_for_5_minutes_notifies_managers(controller, list_alerts_after):
    assert await list_alerts_after(minutes=5) == [("controller_offline", "managers")]


async def test_kiosk_offline_for_5_minutes_notifies_managers(kiosk, list_alerts_after):
    assert await list_alerts_after(minutes=5) == [("kiosk_offline", "managers")]


async def test_one_outage_notifies_once(controller, list_alerts_after):
    await list_alerts_after(minutes=5)

    assert len(await list_alerts_after(minutes=60)) == 1


async def test_next_outage_notifies_again(controller, list_alerts_after):
    await list_alerts_after(minutes=5)

    await controller.send_heartbeat()

    assert len(await list_alerts_after(minutes=5)) == 2


async def test_controller_that_never_connected_notifies_nobody(
    factory, entry_point, list_alerts_after
):
    await factory.enrol_controller(entry_point)

    assert await list_alerts_after(minutes=5) == []
