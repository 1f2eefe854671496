import pytest

from tests.support.access_codes import CodesApi, KeypadApi
from tests.support.controllers import connect_fake_controller


@pytest.fixture
def codes(client, resident, entry_point):
    return CodesApi(client, resident, entry_point)


@pytest.fixture
def keypad(client, kiosk, clock):
    return KeypadApi(client, kiosk, clock)


@pytest.fixture
async def controller(factory, connect_socket, entry_point):
    return await connect_fake_controller(factory, connect_socket, entry_point)


@pytest.fixture
def stub_generated_digits(monkeypatch):
    def stub_digits(*values):
        monkeypatch.setattr(
            "perron.access_codes.creation.generate_six_digit_code", iter(values).__next__
        )

    return stub_digits
