from uuid import uuid4

import httpx2
import psycopg
import pytest

from dev.database import create_database, drop_database, generate_database_url, migrate_database
from dev.fake_push_sender import FakePushSender
from dev.settings import create_development_settings
from perron.gateways import Gateways
from perron.gateways.snapshot_storage import SnapshotStorage
from perron.models import load_metadata
from tests.support.api_server import run_api_server
from tests.support.clock import AdjustableClock
from tests.support.factory import Factory
from tests.support.fakes import FakeEmailSender, FakeJobQueue
from tests.support.socket_client import RecordingSocket

pytest_plugins = ["tests.support.console"]


@pytest.fixture(scope="session")
def migrated_database_url():
    url = generate_database_url(create_development_settings().database_url, "perron_test")
    create_database(url)
    try:
        migrate_database(url)
        yield url
    finally:
        drop_database(url)


@pytest.fixture
async def database_url(migrated_database_url):
    """The address of a migrated database with no rows."""
    tables = reversed(load_metadata().sorted_tables)
    # A blocking call would deadlock with a socket handler that the previous test left running.
    async with await psycopg.AsyncConnection.connect(migrated_database_url) as connection:
        await connection.execute(";".join(f"DELETE FROM {table.name}" for table in tables))
    return migrated_database_url


@pytest.fixture
def settings(request, database_url, tmp_path):
    """Development settings, with the overrides of `@pytest.mark.settings(name=value)`."""
    values = {
        "database_url": database_url,
        "database_pool_size": 5,
        # A background sweep would mark a test's devices offline after `clock.advance`.
        "presence_sweep_interval_seconds": 3600,
        "redis_key_prefix": f"perron-test-{uuid4().hex}",
        "snapshot_storage_url": (tmp_path / "snapshots").as_uri(),
    }
    for marker in reversed(list(request.node.iter_markers("settings"))):
        values |= marker.kwargs
    return create_development_settings(**values)


@pytest.fixture
def clock():
    return AdjustableClock()


@pytest.fixture
def gateways(settings, clock):
    return Gateways(
        clock=clock,
        email=FakeEmailSender(),
        jobs=FakeJobQueue(),
        push=FakePushSender(),
        snapshots=SnapshotStorage(settings.snapshot_storage_url),
    )


@pytest.fixture
async def server(settings, gateways):
    async with run_api_server(settings, gateways) as api_server:
        yield api_server


@pytest.fixture
async def second_server(settings, gateways):
    """Another API instance on the same database and Redis."""
    async with run_api_server(settings, gateways) as api_server:
        yield api_server


@pytest.fixture
def context(server):
    return server.app.state.context


@pytest.fixture
async def client(server):
    # verify=False skips loading the certificate store, which plain HTTP does not use.
    async with httpx2.AsyncClient(base_url=server.url, timeout=30, verify=False) as http_client:
        yield http_client


@pytest.fixture
async def connect_socket(server):
    """Return a function that opens a socket for a login, on `server` unless another is given."""
    sockets = []

    async def open_socket(login, api_server=server):
        socket = RecordingSocket()
        sockets.append(socket)
        await socket.connect(api_server.url, login.token)
        return socket

    yield open_socket
    for socket in sockets:
        await socket.disconnect()


@pytest.fixture
def factory(context):
    return Factory(context)


@pytest.fixture
async def building(factory):
    return await factory.create_building()


@pytest.fixture
async def entry_point(factory, building):
    return await factory.create_entry_point(building)


@pytest.fixture
async def resident(factory, building):
    return await factory.create_resident(building)


@pytest.fixture
async def manager(factory, building):
    return await factory.create_manager(building, display_name="Dana Roy")


@pytest.fixture
async def kiosk(factory, entry_point):
    return await factory.create_kiosk(entry_point)
