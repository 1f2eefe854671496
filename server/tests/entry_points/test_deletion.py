import pytest

from tests.support.access_codes import CodesApi
from tests.support.controllers import connect_fake_controller
from tests.support.unlocks import build_unlock_payload, list_settled_events


@pytest.fixture
def codes(client, resident, entry_point):
    return CodesApi(client, resident, entry_point)


@pytest.fixture
async def garage(factory, building):
    return await factory.create_entry_point(building, name="Garage")


async def delete_entry_point(console, entry_point):
    (await console.send_request("DELETE", f"entry-points/{entry_point.id}")).raise_for_status()


async def test_usage_counts_active_codes_and_kiosks(console, codes, entry_point, garage, kiosk):
    for entry_points in ([entry_point], [entry_point], [entry_point, garage], [garage]):
        await codes.create_code(entryPointIds=[str(item.id) for item in entry_points])
    await codes.revoke_code(await codes.create_code())

    usage = await console.get_json(f"entry-points/{entry_point.id}/usage")

    assert usage == {"exclusiveCodeCount": 2, "sharedCodeCount": 1, "kioskCount": 1}


async def test_a_code_keeps_its_other_entry_points(console, codes, entry_point, garage):
    code = await codes.create_code(entryPointIds=[str(entry_point.id), str(garage.id)])

    await delete_entry_point(console, entry_point)

    detail = await codes.get_code(code)
    assert detail["status"] == "active"
    assert [item["name"] for item in detail["entryPoints"]] == ["Garage"]


async def test_a_code_left_without_entry_points_is_revoked(console, codes, entry_point):
    code = await codes.create_code()

    await delete_entry_point(console, entry_point)

    assert (await codes.get_code(code))["status"] == "revoked"


async def test_the_access_log_keeps_the_name(
    console, factory, connect_socket, clock, entry_point, resident
):
    await connect_fake_controller(factory, connect_socket, entry_point)
    socket = await connect_socket(resident)
    await socket.request_data("unlock", build_unlock_payload(clock, entry_point))
    await list_settled_events(factory)

    await delete_entry_point(console, entry_point)

    [entry] = (await console.get_json("access-log"))["items"]
    assert (entry["entryPointName"], entry["result"]) == ("Front lobby", "success")


async def test_its_kiosks_are_refused_at_once(client, console, entry_point, kiosk):
    await delete_entry_point(console, entry_point)

    assert (await client.get("/kiosk", headers=kiosk.headers)).status_code == 401


async def test_its_controller_is_disconnected(console, factory, connect_socket, entry_point):
    controller = await connect_fake_controller(factory, connect_socket, entry_point)

    await delete_entry_point(console, entry_point)

    await controller.socket.wait_for_disconnect()
