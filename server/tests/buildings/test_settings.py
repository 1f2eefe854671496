from tests.support.controllers import connect_fake_controller

SETTINGS = {"language": "fr", "privacyContact": "privacy@example.com", "offlineCodesEnabled": True}


async def test_offline_codes_are_off_by_default(console):
    assert (await console.get_json("settings"))["offlineCodesEnabled"] is False


async def test_saved_settings_are_returned(console):
    await console.send_request("PATCH", "settings", json=SETTINGS)

    assert await console.get_json("settings") == SETTINGS


async def test_an_empty_privacy_contact_removes_only_the_contact(console):
    await console.send_request("PATCH", "settings", json=SETTINGS)

    await console.send_request("PATCH", "settings", json={"privacyContact": " "})

    assert await console.get_json("settings") == SETTINGS | {"privacyContact": None}


async def test_saving_settings_notifies_kiosks(console, connect_socket, kiosk):
    socket = await connect_socket(kiosk)

    await console.send_request("PATCH", "settings", json=SETTINGS)

    assert await socket.wait_for_event("kiosk:update")


async def test_allowing_offline_codes_notifies_controllers(
    console, factory, connect_socket, entry_point
):
    controller = await connect_fake_controller(factory, connect_socket, entry_point)

    await console.send_request("PATCH", "settings", json=SETTINGS)

    assert await controller.socket.wait_for_event("controller:codes-changed") == {}
