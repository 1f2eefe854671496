import pytest

from perron.models.user_session import DevicePlatform
from tests.support.devices import IPHONE_TOKENS, register_device


@pytest.fixture
async def android_socket(client, connect_socket, resident):
    """The socket of `resident`, whose Android phone is registered."""
    await register_device(client, resident)
    return await connect_socket(resident)


@pytest.fixture
async def iphone(client, factory, resident):
    """A second login of `resident`, on a registered iPhone."""
    login = await factory.sign_in_user(resident.user, DevicePlatform.IOS)
    await register_device(client, login, IPHONE_TOKENS)
    return login
