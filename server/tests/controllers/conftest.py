import pytest

from perron.core.clock import to_epoch_ms
from perron_controller.config import MonitorConfig
from tests.support.access_codes import CodesApi
from tests.support.doors import InspectableDoor
from tests.support.waiting import wait_until


@pytest.fixture
async def building(factory):
    return await factory.create_building(offline_codes_enabled=True)


@pytest.fixture
async def door(server, factory, entry_point, clock, tmp_path):
    """The real controller program, online. Its monotonic clock advances with `clock`."""
    login = await factory.enrol_controller(entry_point)
    started_at_ms = to_epoch_ms(clock.get_time())
    door = InspectableDoor(
        server.url,
        login.token,
        tmp_path,
        MonitorConfig(),
        read_clock_ms=lambda: to_epoch_ms(clock.get_time()) - started_at_ms,
    )
    await wait_until(lambda: door.is_online)
    yield door
    await door.stop()


@pytest.fixture
def codes(client, resident, entry_point):
    return CodesApi(client, resident, entry_point)
