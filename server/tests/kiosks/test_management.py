import hashlib
from base64 import b64decode

import pytest

from perron.core.clock import to_epoch_ms
from perron.kiosks.unpairing import unpair_entry_point_kiosks
from perron.models.keypad_state import KeypadState
from perron.models.kiosk import Kiosk
from tests.support.socket_client import HandshakeRefusedError

DEVICE_REPORT = {"lockState": "pinned", "cameraAllowed": True, "microphoneAllowed": False}


@pytest.fixture
def kiosk_url(building, kiosk):
    return f"/buildings/{building.id}/kiosks/{kiosk.kiosk.id}"


@pytest.fixture
async def locked_keypad(factory, entry_point, clock):
    return await factory.insert_row(
        KeypadState(
            entry_point_id=entry_point.id, failure_times=[], locked_until=clock.get_time_after(900)
        )
    )


async def get_configuration(client, kiosk):
    return (await client.get("/kiosk", headers=kiosk.headers)).json()


async def list_kiosks(client, building, manager):
    return (await client.get(f"/buildings/{building.id}/kiosks", headers=manager.headers)).json()


async def test_list_holds_only_the_kiosks_of_the_building(
    client, factory, building, manager, kiosk
):
    await factory.create_kiosk(await factory.create_entry_point(await factory.create_building()))

    kiosks = await list_kiosks(client, building, manager)

    assert [item["id"] for item in kiosks] == [str(kiosk.kiosk.id)]


async def test_list_shows_the_state_that_the_tablet_reported(
    client, connect_socket, building, manager, kiosk
):
    socket = await connect_socket(kiosk)

    await socket.request_data("kiosk:report", DEVICE_REPORT)

    [item] = await list_kiosks(client, building, manager)
    assert {key: item[key] for key in DEVICE_REPORT} == DEVICE_REPORT


async def test_rename_reaches_the_tablet(client, connect_socket, manager, kiosk, kiosk_url):
    socket = await connect_socket(kiosk)

    await client.patch(kiosk_url, headers=manager.headers, json={"name": "East vestibule"})

    await socket.wait_for_event("kiosk:update")
    assert (await get_configuration(client, kiosk))["name"] == "East vestibule"


async def test_tablet_can_verify_a_changed_pin(client, manager, kiosk, kiosk_url):
    await client.put(f"{kiosk_url}/pin", headers=manager.headers, json={"pin": "004217"})

    verifier = (await get_configuration(client, kiosk))["pinVerifier"]

    expected_hash = hashlib.pbkdf2_hmac(
        "sha256", b"004217", b64decode(verifier["salt"]), verifier["iterationCount"]
    )
    assert b64decode(verifier["hash"]) == expected_hash


async def test_configuration_gives_the_end_of_a_keypad_lock(client, kiosk, locked_keypad):
    configuration = await get_configuration(client, kiosk)

    assert configuration["keypadLockedUntilMs"] == to_epoch_ms(locked_keypad.locked_until)


@pytest.mark.usefixtures("locked_keypad")
async def test_manager_clears_a_keypad_lock(client, manager, kiosk, kiosk_url):
    await client.delete(f"{kiosk_url}/keypad-lock", headers=manager.headers)

    assert (await get_configuration(client, kiosk))["keypadLockedUntilMs"] is None


async def test_unpaired_tablet_is_refused_at_once(client, manager, kiosk, kiosk_url):
    await client.delete(kiosk_url, headers=manager.headers)

    response = await client.get("/kiosk/directory", headers=kiosk.headers)

    assert response.status_code == 401


async def test_unpairing_closes_the_socket_for_good(
    client, connect_socket, manager, kiosk, kiosk_url
):
    socket = await connect_socket(kiosk)

    await client.delete(kiosk_url, headers=manager.headers)

    await socket.wait_for_disconnect()
    with pytest.raises(HandshakeRefusedError, match="unauthorized"):
        await connect_socket(kiosk)


async def test_tablet_can_unpair_itself(client, building, manager, kiosk):
    await client.delete("/kiosk/pairing", headers=kiosk.headers)

    assert await list_kiosks(client, building, manager) == []


@pytest.mark.usefixtures("kiosk")
async def test_unpairing_an_entry_point_keeps_other_kiosks(context, factory, building, entry_point):
    other_kiosk = await factory.create_kiosk(await factory.create_entry_point(building, name="P1"))

    async with context.begin() as transaction:
        await unpair_entry_point_kiosks(transaction, entry_point.id)

    assert [row.id for row in await factory.list_rows(Kiosk)] == [other_kiosk.kiosk.id]


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        ("PATCH", "", {"name": "Renamed"}),
        ("PUT", "/pin", {"pin": "123456"}),
        ("DELETE", "/keypad-lock", None),
        ("DELETE", "", None),
    ],
)
async def test_kiosk_of_another_building_is_not_found(client, factory, kiosk, method, suffix, body):
    other_building = await factory.create_building()
    other_manager = await factory.create_manager(other_building)
    url = f"/buildings/{other_building.id}/kiosks/{kiosk.kiosk.id}{suffix}"

    response = await client.request(method, url, headers=other_manager.headers, json=body)

    assert response.status_code == 404
