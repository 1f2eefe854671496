import pytest

from perron.controllers.enrolment import enrol_controller
from perron.models.entry_point import EntryPoint
from tests.support.access_codes import KeypadApi
from tests.support.controllers import connect_fake_controller
from tests.support.waiting import wait_until


@pytest.fixture
async def garage(factory, building, connect_socket):
    entry_point = await factory.create_entry_point(building, name="Garage")
    return await connect_fake_controller(factory, connect_socket, entry_point)


async def fetch_cache(controller):
    return (await controller.socket.request_data("controller:code-cache"))["cache"]


async def test_new_code_reaches_the_cache(door, codes):
    await codes.create_code(maxUses=3)

    await wait_until(lambda: door.list_remaining_uses() == [3])


async def test_revoked_code_leaves_the_cache(door, codes):
    code = await codes.create_code()
    await wait_until(door.list_remaining_uses)

    await codes.revoke_code(code)

    await wait_until(lambda: door.list_remaining_uses() == [])


async def test_use_at_another_entry_point_updates_the_cache(
    door, garage, codes, entry_point, factory, client, clock
):
    entry_point_ids = [str(entry_point.id), str(garage.login.entry_point.id)]
    code = await codes.create_code(maxUses=3, entryPointIds=entry_point_ids)
    await wait_until(door.list_remaining_uses)
    keypad = KeypadApi(client, await factory.create_kiosk(garage.login.entry_point), clock)

    await keypad.enter_code(code.digits)

    await wait_until(lambda: door.list_remaining_uses() == [2])


async def test_cache_omits_the_codes_of_other_entry_points(garage, codes):
    await codes.create_code()

    assert (await fetch_cache(garage))["codes"] == []


async def test_each_entry_point_has_its_own_key(door, garage):
    lobby_cache = await wait_until(door.read_cache)

    assert (await fetch_cache(garage))["key"] != lobby_cache.key


async def test_disabled_entry_point_has_no_cache(garage, factory):
    await factory.update_row(garage.login.entry_point, enabled=False)

    assert await fetch_cache(garage) is None


async def test_building_has_no_cache_by_default(factory, connect_socket):
    entry_point = await factory.create_entry_point(await factory.create_building())

    controller = await connect_fake_controller(factory, connect_socket, entry_point)

    assert await fetch_cache(controller) is None


async def test_replaced_controller_erases_its_cache(door, context, entry_point):
    await wait_until(door.read_cache)

    async with context.begin() as transaction:
        enrol_controller(transaction, await transaction.session.get(EntryPoint, entry_point.id))

    await wait_until(lambda: door.read_cache() is None)
    assert not door.is_online
