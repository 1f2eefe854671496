import pytest

from tests.support.controllers import connect_fake_controller


@pytest.fixture
async def controller(factory, connect_socket, entry_point):
    return await connect_fake_controller(factory, connect_socket, entry_point)


@pytest.fixture
async def phone(connect_socket, resident):
    return await connect_socket(resident)
