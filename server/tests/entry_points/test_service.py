import asyncio

import pytest

from perron.entry_points import service
from tests.support.console import ConsoleClient
from tests.support.controllers import connect_fake_controller, start_fake_controller
from tests.support.factory import Login
from tests.support.socket_client import HandshakeRefusedError


async def add_entry_point(console, name):
    return await console.send_request("POST", "entry-points", json={"name": name, "kind": "door"})


async def change_entry_point(console, entry_point, **changes):
    return await console.send_request("PATCH", f"entry-points/{entry_point.id}", json=changes)


async def test_a_resident_receives_only_enabled_entry_points(client, factory, building, resident):
    await factory.create_entry_point(building, name="Front lobby")
    await factory.create_entry_point(building, name="Roof terrace", enabled=False)

    entry_points = await ConsoleClient(client, building, resident).get_json("entry-points")

    assert [entry_point["name"] for entry_point in entry_points] == ["Front lobby"]


async def test_a_manager_also_receives_a_disabled_entry_point(console, entry_point):
    await change_entry_point(console, entry_point, enabled=False)

    [summary] = await console.get_json("entry-points")

    assert (summary["name"], summary["enabled"]) == ("Front lobby", False)


async def test_adding_an_entry_point_notifies_residents(console, connect_socket, resident):
    socket = await connect_socket(resident)

    response = await add_entry_point(console, "Front lobby")

    assert (await socket.wait_for_event("entry:update"))["entryPointId"] == response.json()["id"]


async def test_concurrent_requests_add_a_name_once(console):
    responses = await asyncio.gather(
        add_entry_point(console, "Entrée"), add_entry_point(console, "ENTRÉE")
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_renaming_to_the_name_of_another_is_refused(console, factory, building, entry_point):
    await factory.create_entry_point(building, name="Garage")

    response = await change_entry_point(console, entry_point, name="garage")

    assert response.json()["code"] == "entry_point_name_taken"


async def test_renaming_can_change_only_the_letter_case(console, entry_point):
    response = await change_entry_point(console, entry_point, name="Front Lobby")

    assert response.json()["name"] == "Front Lobby"


async def test_an_entry_point_beyond_the_limit_is_refused(console, entry_point, monkeypatch):
    monkeypatch.setattr(service, "MAX_ENTRY_POINTS", 1)

    response = await add_entry_point(console, "Garage")

    assert response.json()["code"] == "entry_point_limit_reached"


async def test_an_enrolled_controller_reports_its_status(console, connect_socket, entry_point):
    response = await console.send_request("POST", f"entry-points/{entry_point.id}/controller")
    login = Login(response.json()["credential"])

    await start_fake_controller(login, await connect_socket(login))

    [summary] = await console.get_json("entry-points")
    assert (summary["online"], summary["doorPosition"]) == (True, "closed")


async def test_a_replaced_credential_is_refused(console, factory, connect_socket, entry_point):
    controller = await connect_fake_controller(factory, connect_socket, entry_point)

    await console.send_request("POST", f"entry-points/{entry_point.id}/controller")

    await controller.socket.wait_for_disconnect()
    with pytest.raises(HandshakeRefusedError):
        await connect_socket(controller.login)
