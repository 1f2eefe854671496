import pytest

from tests.support.calls import start_call


@pytest.fixture
async def roommate(factory, building, resident):
    return await factory.create_resident(building, resident.unit, display_name="Sam Chen")


@pytest.fixture
async def kiosk_socket(connect_socket, kiosk):
    return await connect_socket(kiosk)


@pytest.fixture
async def resident_socket(connect_socket, resident):
    return await connect_socket(resident)


@pytest.fixture
async def roommate_socket(connect_socket, roommate):
    return await connect_socket(roommate)


@pytest.fixture
async def ringing_call(kiosk_socket, resident_socket, roommate_socket, resident):
    return await start_call(kiosk_socket, resident.unit)


@pytest.fixture
async def connected_call(context, ringing_call, resident_socket):
    await resident_socket.request_data("call:answer", ringing_call)
    await context.background_tasks.wait_for_tasks()
    return ringing_call
