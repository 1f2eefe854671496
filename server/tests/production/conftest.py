import httpx2
import pytest

from dev.door_simulator.simulated_door import SimulatedDoor
from perron_controller.config import MonitorConfig
from tests.production.cluster import Cluster
from tests.production.entrance import Entrance, wait_for_recovery


@pytest.fixture(scope="module")
async def module_cluster(migrated_database_url, tmp_path_factory):
    # Not session-scoped: its worker would act on the rows of unrelated tests.
    cluster = Cluster(migrated_database_url, tmp_path_factory.mktemp("cluster"))
    yield cluster
    cluster.stop_services()


@pytest.fixture
async def cluster(module_cluster):
    await module_cluster.start_stopped_services()
    return module_cluster


@pytest.fixture
async def client(cluster):
    async with httpx2.AsyncClient(base_url=cluster.phone_api.url, timeout=30) as http_client:
        yield http_client


@pytest.fixture
async def entrance(cluster, factory, connect_socket, entry_point, resident, kiosk, tmp_path):
    controller = await factory.enrol_controller(entry_point)
    entrance = Entrance(
        factory,
        entry_point,
        resident,
        phone=await connect_socket(resident, cluster.phone_api),
        kiosk=await connect_socket(kiosk, cluster.kiosk_api),
        door=SimulatedDoor(cluster.controller_api.url, controller.token, tmp_path, MonitorConfig()),
    )
    await wait_for_recovery(entrance.is_door_ready)
    yield entrance
    await entrance.door.stop()
