import asyncio
from dataclasses import replace

from perron.access_codes.revocation import remove_entry_point_from_codes, revoke_member_codes
from tests.support.unlocks import list_outcomes
from tests.support.waiting import wait_until


async def test_revocation_returns_the_revoked_code(codes):
    code = await codes.create_code()

    detail = await codes.revoke_code(code)

    assert detail["status"] == "revoked"


async def test_revoked_code_is_refused_at_once(codes, keypad, controller, factory):
    code = await codes.create_code()
    await codes.revoke_code(code)

    await keypad.enter_code(code.digits)

    assert await list_outcomes(factory) == [("denied", "code_revoked")]


async def test_repeated_revocation_changes_nothing(codes):
    code = await codes.create_code()
    first_detail = await codes.revoke_code(code)

    assert await codes.revoke_code(code) == first_detail


async def test_code_revoked_during_an_unlock_stays_revoked_when_its_use_returns(
    codes, keypad, controller
):
    controller.is_silent = True
    code = await codes.create_code(maxUses=1)
    entry = asyncio.create_task(keypad.enter_code(code.digits))
    await wait_until(lambda: controller.commands)

    await codes.revoke_code(code)
    await controller.acknowledge_last_command("expired")
    await entry

    assert (await codes.get_code(code))["status"] == "revoked"


async def test_revoking_a_member_leaves_the_codes_of_others(
    codes, context, factory, building, resident
):
    neighbour_codes = replace(codes, login=await factory.create_resident(building))
    code = await codes.create_code()
    neighbour_code = await neighbour_codes.create_code()

    async with context.begin() as transaction:
        await revoke_member_codes(transaction, building.id, resident.user.id)

    assert (await codes.get_code(code))["status"] == "revoked"
    assert (await neighbour_codes.get_code(neighbour_code))["status"] == "active"


async def test_removing_its_only_entry_point_revokes_a_code(codes, context, entry_point):
    code = await codes.create_code()

    async with context.begin() as transaction:
        await remove_entry_point_from_codes(transaction, entry_point)

    assert (await codes.get_code(code))["status"] == "revoked"


async def test_removing_one_of_two_entry_points_keeps_a_code_active(
    codes, context, factory, building, entry_point
):
    garage = await factory.create_entry_point(building, name="Parking P1")
    code = await codes.create_code(entryPointIds=[str(entry_point.id), str(garage.id)])

    async with context.begin() as transaction:
        await remove_entry_point_from_codes(transaction, entry_point)

    detail = await codes.get_code(code)
    assert detail["status"] == "active"
    assert [item["name"] for item in detail["entryPoints"]] == ["Parking P1"]
